import { screen, waitFor } from '@testing-library/react-native';
import { TITLED_ROW_TYPES, type ScheduleRowInput } from '../../../dev/fixtures/types';
import { PROTOCOLS } from '../../support/launchApp';
import {
  getDrawer,
  getScheduleLabels,
  getScheduleRows,
  IN_DRAWER,
} from '../../support/scheduleDrawer';
import { findNowShowing } from '../../support/userActions';
import {
  buildSongRows,
  expectLiveRowIndexes,
  expectRowTitles,
  FIRST,
  launchWithOpenDrawer,
  SECOND,
  tapRow,
  THIRD,
  TITLES,
} from './support';

const ONE_OF_EACH_KIND: ScheduleRowInput[] = [
  { type: 'song', song: FIRST },
  { type: 'bible', reference: 'John 3:16-17' },
  { type: 'picture', folder: 'Harvest', fileName: 'Orchard.jpg' },
  { type: 'presentation', deck: 'The Good Shepherd' },
];

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('a tap projects a row of each kind and highlights that row alone', async () => {
    const { desktop } = await launchWithOpenDrawer(protocol, { schedule: ONE_OF_EACH_KIND });

    for (const [index, { title }] of desktop.getSchedule().entries()) {
      tapRow(index);
      await expectLiveRowIndexes([index]);
      expect(desktop.getScreen()).toMatchObject({ title });
    }
  });

  test('projecting a row twice adds no row and shows no error', async () => {
    const { desktop, device } = await launchWithOpenDrawer(protocol);

    tapRow(1);
    await waitFor(() => expect(device.playedHaptics).toHaveLength(1));
    tapRow(1);

    await waitFor(() => expect(device.playedHaptics).toEqual(['confirmation', 'confirmation']));
    expect(desktop.getSchedule()).toHaveLength(3);
    await expectRowTitles(TITLES);
  });

  test('of the same song in rows 2 and 6, only the tapped row is highlighted', async () => {
    const schedule = buildSongRows([FIRST, SECOND, THIRD, 'Doxology', 'Rock of Ages', SECOND]);
    await launchWithOpenDrawer(protocol, { schedule });

    tapRow(5);
    await expectLiveRowIndexes([5]);
    tapRow(1);
    await expectLiveRowIndexes([1]);
  });

  test('the highlight follows the desktop and ends when it clears', async () => {
    const { desktop } = await launchWithOpenDrawer(protocol);

    desktop.operator.showScheduleRow(2);
    await expectLiveRowIndexes([2]);
    desktop.operator.clearScreen();
    await expectLiveRowIndexes([]);
  });

  test('a row that is added for the live song is highlighted', async () => {
    const { desktop } = await launchWithOpenDrawer(protocol);
    desktop.operator.showSong('Doxology');
    await findNowShowing('Doxology');

    desktop.operator.addScheduleRow({ type: 'song', song: 'Doxology' });

    await expectLiveRowIndexes([3]);
  });

  test('a row whose song was deleted reports that and shows nothing', async () => {
    const { desktop } = await launchWithOpenDrawer(protocol);
    desktop.operator.removeSong(SECOND);

    tapRow(1);

    expect(await screen.findByText('Item no longer exists on the computer')).toBeOnTheScreen();
    expect(desktop.getScreenHistory()).toEqual([]);
  });
});

describe('companion row types', () => {
  const titledRows = TITLED_ROW_TYPES.map((type) => ({ type, title: `Row ${type}` }));

  test('every type is listed: labels as headings, and the unprojectable ones as inert', async () => {
    await launchWithOpenDrawer('companion', { schedule: [...ONE_OF_EACH_KIND, ...titledRows] });

    await waitFor(() =>
      expect(getScheduleLabels()).toEqual([
        'Amazing Grace, Hymnal 12',
        'John 3:16–17, Bible reading',
        'Orchard.jpg, Harvest',
        'The Good Shepherd, 12 slides',
        'Row media, Video or audio',
        'Row announcement, Announcement',
        'Row website, Website',
        'Row dictionary (G26), Dictionary entry',
        'Row lower_third, Lower third · Computer only',
        'Scene: Row scene, Scene · Computer only',
        'Row cue, Cue · Computer only',
        'Row ministry, Ministry time · Computer only',
        'Row unknown, Other content · Computer only',
      ]),
    );
    getScheduleRows()
      .slice(8)
      .forEach((row) => expect(row).toBeDisabled());
    expect(getDrawer().getByLabelText('Row label', IN_DRAWER)).toHaveProp('role', 'heading');
  });

  test('an announcement, a video, a website and a dictionary entry project', async () => {
    const types = ['announcement', 'media', 'website', 'dictionary'] as const;
    const schedule = types.map((type) => ({ type, title: `Row ${type}` }));
    const { desktop } = await launchWithOpenDrawer('companion', { schedule });

    for (const [index, { title }] of schedule.entries()) {
      tapRow(index);
      await expectLiveRowIndexes([index]);
      expect(Object.values(desktop.getScreen() ?? {})).toContain(title);
    }
  });

  test('a song stays highlighted under an announcement', async () => {
    const { desktop, device } = await launchWithOpenDrawer('companion', {
      schedule: [...buildSongRows([FIRST]), { type: 'announcement', title: 'Lights on' }],
    });
    desktop.operator.showScheduleRow(0);
    await expectLiveRowIndexes([0]);

    tapRow(1);
    await waitFor(() => expect(device.playedHaptics).toEqual(['confirmation']));

    await waitFor(() =>
      expect(getScheduleLabels()).toEqual([
        'Amazing Grace, Hymnal 12, Live',
        'Lights on, Announcement',
      ]),
    );
  });
});
