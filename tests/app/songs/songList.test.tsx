import { screen, waitFor } from '@testing-library/react-native';
import { buildSong } from '../../../dev/fixtures/builders';
import {
  EMPTY_LIBRARY,
  getCommandPaths,
  launchConfiguredApp,
  PROTOCOLS,
  startDesktop,
  waitForPolls,
} from '../../support/launchApp';
import {
  findButton,
  findConnectedStatus,
  findNowShowing,
  getButtonLabels,
  tap,
  typeSearch,
  waitForButtonLabels,
} from '../../support/userActions';
import { launchSongList, SONG_LABELS, SONG_ROW, SONGS } from './support';

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('a failed first load names the cause, and Try again shows the songs', async () => {
    const desktop = await startDesktop({ ...EMPTY_LIBRARY, songs: SONGS });
    const fault = desktop.faults.add({ type: 'respond', status: 500, path: /^\/api\/song/ });
    await launchConfiguredApp(desktop, protocol);
    await findConnectedStatus();
    await tap('Songs');
    await waitForPolls(desktop);
    await screen.findByText('Couldn’t load this');
    expect(screen.getByText('The computer reported an error.')).toBeOnTheScreen();

    fault.remove();
    await tap('Try again');

    await waitForButtonLabels(SONG_ROW, SONG_LABELS);
  });

  test('browsing, searching and filtering send no command', async () => {
    const { desktop } = await launchSongList(protocol);
    desktop.operator.showSong('Alpha', 1);
    await findNowShowing('Alpha');

    await tap('Gospel');
    await typeSearch('gam');
    await tap(/^3, Gamma/);
    await findButton(/^Verse 2, .*Gamma/);
    await tap(/^Now showing/);
    await findButton(/^Verse 2, .*Alpha/);
    await waitForPolls(desktop);

    expect(getCommandPaths(desktop)).toEqual([]);
  });

  test('punctuation, markup, placeholders, emoji and right-to-left text stay text', async () => {
    const title = '<b>"50%" / $t(common.back) {{title}} ? # &amp;</b> 🙏';
    const songbook = 'שירים / 100%?&#';
    const songs = [...SONGS, buildSong({ number: '9', title, songbook, lyrics: 'הללו יה' })];
    const { desktop } = await launchSongList(protocol, { songs });

    await tap(songbook);
    await waitForButtonLabels(SONG_ROW, [`9, ${title}, ${songbook}`]);
    await tap(SONG_ROW);
    await tap(/הללו יה/);

    expect((await findNowShowing('')).props.accessibilityLabel).toContain(title);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByText('הללו יה')).toHaveStyle({ textAlign: 'right' });
    expect(desktop.getScreen()).toMatchObject({ title, songbook });
  });
});

test('an empty library says so, and Refresh shows a song that was added since', async () => {
  const { desktop } = await launchSongList('revision', { songs: [] });
  await waitForPolls(desktop);
  await screen.findByText('No songs yet');

  desktop.operator.addSong(SONGS[0]);
  await tap('Refresh');

  await waitForButtonLabels(SONG_ROW, ['1, Alpha, Hymnal']);
});

test('each visit fetches the list again', async () => {
  const { desktop } = await launchSongList('revision');
  await waitForButtonLabels(SONG_ROW, SONG_LABELS);
  await tap('Back');
  await waitForPolls(desktop);

  desktop.operator.addSong(buildSong({ number: '4', title: 'Delta', songbook: 'Youth' }));
  await tap('Songs');

  await waitForButtonLabels(SONG_ROW, [...SONG_LABELS, '4, Delta, Youth']);
});

test('a song that is added on a Companion desktop becomes searchable without a refresh', async () => {
  const { desktop } = await launchSongList('companion');
  await typeSearch('delta');
  await screen.findByText('No songs match');

  desktop.operator.addSong(buildSong({ number: '4', title: 'Delta', songbook: 'Youth' }), 0);

  await waitForButtonLabels(SONG_ROW, ['4, Delta, Youth']);
});

test('Clear filters resets both the query and the songbook when no song matches', async () => {
  await launchSongList('revision');
  await tap('Gospel');
  await typeSearch('alpha');
  await screen.findByText('No songs match');

  await tap('Clear filters');

  await waitForButtonLabels(SONG_ROW, SONG_LABELS);
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  expect(await findButton('All')).toBeSelected();
});

test('the filter of a songbook that the desktop removed hides no song', async () => {
  const { desktop } = await launchSongList('companion');
  await tap('Gospel');
  await waitForButtonLabels(SONG_ROW, ['3, Gamma, Gospel']);

  desktop.operator.removeSong('Gamma');

  await waitForButtonLabels(SONG_ROW, SONG_LABELS.slice(0, 2));
});

// The Revision API has integer song numbers, so only the Companion API has these.
test('a number search ranks the exact number first and matches only prefixes', async () => {
  const songs = ['120', '0012', '112', '12a'].map((number) => buildSong({ number, title: 'Hymn' }));
  await launchSongList('companion', { songs });
  const getNumbers = () => getButtonLabels(SONG_ROW).map((label) => label.split(',')[0]);

  await typeSearch('12');
  await waitFor(() => expect(getNumbers()[0]).toBe('0012'));
  expect(getNumbers().sort()).toEqual(['0012', '120', '12a']);

  await typeSearch('12A');
  await waitFor(() => expect(getNumbers()[0]).toBe('12a'));
});

test('a title search ignores case, accents and punctuation in every alphabet', async () => {
  const titlesByQuery = {
    viata: 'Viață nouă',
    coeur: 'Mon cœur',
    duc: 'Đức Chúa Trời',
    slamanya: 'S’lamanya',
    'alas and did': 'Alas! And Did My Savior Bleed',
    все: 'Всё для Тебя',
  };
  const songs = Object.values(titlesByQuery).map((title) => buildSong({ title, lyrics: 'La' }));
  await launchSongList('revision', { songs });

  for (const [query, title] of Object.entries(titlesByQuery)) {
    await typeSearch(query);
    await waitForButtonLabels(SONG_ROW, [`1, ${title}, Hymnal`]);
  }
});

test('a skeleton stands in for the list until its first load ends', async () => {
  const desktop = await startDesktop({ ...EMPTY_LIBRARY, songs: SONGS });
  const stall = desktop.faults.add({ type: 'holdResponse', path: '/api/songs' });
  await launchConfiguredApp(desktop, 'revision');
  await tap('Songs');
  await stall.matched;
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  stall.release();

  await waitForButtonLabels(SONG_ROW, SONG_LABELS);
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  expect(screen.getByText('3 songs')).toBeOnTheScreen();
});
