import { screen, waitFor } from '@testing-library/react-native';
import { launchConnectedApp, PROTOCOLS } from '../support/launchApp';
import {
  getDrawer,
  getScheduleLabels,
  IN_DRAWER,
  openDrawer,
  performRowAction,
} from '../support/scheduleDrawer';
import { longPress, openChapter, tap } from '../support/userActions';

const schedule = [
  { type: 'song', song: 'Amazing Grace' },
  { type: 'song', song: 'Abide with Me' },
  { type: 'song', song: 'Be Thou My Vision' },
] as const;

const [FIRST, SECOND, THIRD] = [
  'Amazing Grace, Hymnal 12',
  'Abide with Me, Hymnal 125',
  'Be Thou My Vision, Hymnal 121',
];

async function expectSchedule(labels: string[]) {
  await waitFor(() => expect(getScheduleLabels()).toEqual(labels));
}

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('Acceptance 8: a selected range becomes the last item of the schedule', async () => {
    await launchConnectedApp(protocol, { schedule: [...schedule] });
    await openChapter('John', 3);

    await longPress(/^Verse 16,/);
    await tap(/^Verse 18,/);
    await tap('Add to schedule');
    await openDrawer();

    await waitFor(() =>
      expect(getScheduleLabels()).toEqual([FIRST, SECOND, THIRD, 'John 3:16–18, Bible reading']),
    );
  });

  test('Acceptance 9: an item removed on the computer disappears without any action', async () => {
    const { desktop } = await launchConnectedApp(protocol, { schedule: [...schedule] });
    await openDrawer();
    await expectSchedule([FIRST, SECOND, THIRD]);

    desktop.operator.removeScheduleRow(1);

    await waitFor(() => expect(getScheduleLabels()).toEqual([FIRST, THIRD]));
  });

  test('Acceptance 12: an empty schedule shows the empty-state text', async () => {
    await launchConnectedApp(protocol, { schedule: [] });

    await openDrawer();

    const emptyText = 'Schedule is empty — add items from Songs, Bible, Pictures or Presentations.';
    expect(await getDrawer().findByText(emptyText, IN_DRAWER)).toBeOnTheScreen();
  });
});

test('Acceptance 10: a reorder on a stale revision shows the conflict and the desktop order', async () => {
  // No poll runs, so the phone does not learn of the new revision first.
  const { desktop } = await launchConnectedApp('revision', {
    schedule: [...schedule],
    timing: { pollIntervalMs: 60_000 },
  });
  await openDrawer();
  await expectSchedule([FIRST, SECOND, THIRD]);
  desktop.operator.moveScheduleRow(2, 0);

  await performRowAction(0, 'moveDown');

  expect(
    await screen.findByText('Schedule changed on the computer — refreshed.'),
  ).toBeOnTheScreen();
  await expectSchedule([THIRD, FIRST, SECOND]);
});
