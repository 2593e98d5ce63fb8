import { screen, waitFor } from '@testing-library/react-native';
import { launchConnectedApp, PROTOCOLS } from '../../support/launchApp';
import { openDrawer, performRowAction } from '../../support/scheduleDrawer';
import { openSong, tap, typeSearch } from '../../support/userActions';
import {
  buildSongRows,
  CONFLICT_MESSAGE,
  expectRowTitles,
  FIRST,
  getActionLabels,
  launchWithOpenDrawer,
  SECOND,
  THIRD,
  TITLES,
  WITHOUT_POLL,
} from './support';

async function addToSchedule(title: string) {
  await tap('Add to schedule');
  expect(await screen.findByText(`Added to schedule: ${title}`)).toBeOnTheScreen();
}

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('each kind is appended with a toast, also as a duplicate', async () => {
    await launchConnectedApp(protocol, { schedule: buildSongRows([FIRST]) });

    await tap('Quick find');
    await typeSearch(FIRST);
    await tap(/^12, Amazing Grace/);
    await addToSchedule(FIRST);
    await tap('Back');
    await typeSearch('John 3:16');
    await addToSchedule('John 3:16');
    await typeSearch('Welcome and');
    await tap(/^Welcome and Notices/);
    await addToSchedule('Welcome and Notices');
    await tap('Back');
    await tap('Back');
    await tap('Pictures');
    await tap('Twilight.jpg');
    await addToSchedule('Twilight.jpg');
    await openDrawer();

    await expectRowTitles([FIRST, FIRST, 'John 3:16', 'Welcome and Notices', 'Twilight.jpg']);
  });

  test('two quick Remove actions remove both rows without a conflict', async () => {
    const { desktop, device } = await launchWithOpenDrawer(protocol);

    await Promise.all([performRowAction(0, 'remove'), performRowAction(2, 'remove')]);

    await expectRowTitles([SECOND]);
    expect(desktop.getSchedule()).toMatchObject([{ title: SECOND }]);
    expect(device.playedHaptics).not.toContain('failure');
  });
});

describe('revision protocol', () => {
  test('Move up and Move down are offered where the row can move', async () => {
    await launchWithOpenDrawer('revision');

    expect([0, 1, 2].map(getActionLabels)).toEqual([
      ['Remove', 'Move down'],
      ['Remove', 'Move up', 'Move down'],
      ['Remove', 'Move up'],
    ]);
  });

  test('edits made before the first is answered all apply, in order', async () => {
    const { desktop } = await launchWithOpenDrawer('revision');
    const fault = desktop.faults.add({ type: 'holdResponse', method: 'PUT', once: true });

    await performRowAction(0, 'moveDown');
    await expectRowTitles([SECOND, FIRST, THIRD]);
    await performRowAction(2, 'moveUp');
    await expectRowTitles([SECOND, THIRD, FIRST]);
    await performRowAction(0, 'remove');
    fault.release();

    await expectRowTitles([THIRD, FIRST]);
    expect(desktop.getSchedule()).toMatchObject([{ title: THIRD }, { title: FIRST }]);
    expect(screen.queryByText(CONFLICT_MESSAGE)).not.toBeOnTheScreen();
  });

  test.each(['remove', 'moveDown'] as const)('a failed %s restores the list', async (action) => {
    const { desktop } = await launchWithOpenDrawer('revision');
    desktop.faults.add({ type: 'respond', status: 500, path: /^\/api\/schedule\/./ });

    await performRowAction(0, action);

    expect(await screen.findByText('The computer reported an error.')).toBeOnTheScreen();
    await expectRowTitles(TITLES);
    await waitFor(() => expect(getActionLabels(0)).toContain('Remove'));
  });

  test('a stale removal is refused, refetched and not sent again', async () => {
    const { desktop } = await launchWithOpenDrawer('revision', { timing: WITHOUT_POLL });
    desktop.operator.removeScheduleRow(2);

    await performRowAction(0, 'remove');

    expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
    await expectRowTitles([FIRST, SECOND]);
    expect(desktop.getCommands()).toHaveLength(1);
  });

  test('a stale add is refused, and a second tap adds one row', async () => {
    const { desktop } = await launchConnectedApp('revision', {
      schedule: buildSongRows([SECOND]),
      timing: WITHOUT_POLL,
    });
    await openSong(FIRST, /^12, Amazing Grace/);
    desktop.operator.bumpRevision();

    await tap('Add to schedule');
    await screen.findByText(CONFLICT_MESSAGE);
    await addToSchedule(FIRST);

    expect(desktop.getSchedule()).toMatchObject([{ title: SECOND }, { title: FIRST }]);
  });
});
