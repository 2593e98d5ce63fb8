import { screen, waitFor } from '@testing-library/react-native';
import { launchConnectedApp, PROTOCOLS } from '../../support/launchApp';
import { openDrawer, performRowAction } from '../../support/scheduleDrawer';
import { launchWithSmallLibrary } from '../../support/smallLibrary';
import { addToSchedule, openSong, tap, typeSearch } from '../../support/userActions';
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

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('Add to schedule appends each kind with a toast, and projects nothing', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol, { schedule: [] });
    await tap('Quick find');

    await typeSearch('jn 1 2-3');
    await addToSchedule('John 1:2–3');
    await typeSearch('beta');
    await tap(/^8, Beta/);
    await addToSchedule('Beta');
    await tap('Back');
    await typeSearch('sermon');
    await tap('Sermon, 7 slides');
    await addToSchedule('Sermon');
    await tap('Back');
    await tap('Back');
    await tap('Pictures');
    await tap('b.jpg');
    await addToSchedule('b.jpg');

    expect(desktop.getSchedule()).toMatchObject([
      { type: 'bible', fields: { bookName: 'John', chapter: 1, verseRange: '2-3' } },
      { type: 'song', title: 'Beta' },
      { type: 'presentation', title: 'Sermon' },
      { type: 'picture', fields: { imagePath: 'D:\\Media\\Harvest\\b.jpg' } },
    ]);
    expect(desktop.getScreenHistory()).toEqual([]);
    await openDrawer();
    await expectRowTitles([expect.stringMatching(/^John 1:2[-–]3$/), 'Beta', 'Sermon', 'b.jpg']);
  });

  test('a song that is already scheduled is appended again', async () => {
    const schedule = buildSongRows(['Alpha']);
    await launchWithSmallLibrary(protocol, { schedule });
    await openSong('alpha', /^7, Alpha/);

    await addToSchedule('Alpha');

    await openDrawer();
    await expectRowTitles(['Alpha', 'Alpha']);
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
