import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildSong } from '../../../dev/fixtures/builders';
import { getCommandPaths, PROTOCOLS, waitForPolls } from '../../support/launchApp';
import {
  findButton,
  findNowShowing,
  getButtonLabels,
  tap,
  waitForButtonLabels,
} from '../../support/userActions';
import { launchSongList, SONG_LABELS, SONG_ROW } from './support';

const CARD_LABEL = /^(Verse \d|Chorus|Bridge), /;
const CHORD_SONG = buildSong({
  title: 'Tide',
  lyrics:
    '[Verse 1]\n[G]Light on [D/F#]water\n[---]\nWind\n{Chorus}\n[C]Carry us\n[Verse 2]\nStars',
  order: ['[Verse 1]', '{Chorus}', '[Verse 2]', '{Chorus}'],
});
const CHORD_SONG_CARDS = [
  'Verse 1, Light on water',
  'Verse 1, Wind',
  'Chorus, Carry us',
  'Verse 2, Stars',
  'Chorus, Carry us',
];

async function openChordSong(protocol) {
  const app = await launchSongList(protocol, { songs: [CHORD_SONG] });
  await tap(SONG_ROW);
  await waitForLiveCard(null);
  return app;
}

function waitForLiveCard(liveIndex: number | null) {
  return waitForButtonLabels(
    CARD_LABEL,
    CHORD_SONG_CARDS.map((label, index) => (index === liveIndex ? `${label}, Live` : label)),
  );
}

function tapCard(index: number) {
  fireEvent.press(screen.getAllByLabelText(CARD_LABEL)[index]);
}

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('a tap on another song’s chorus ends on it and never shows the live song’s', async () => {
    const { desktop } = await launchSongList(protocol);
    desktop.operator.showSong('Alpha');
    await findNowShowing('Alpha');
    await tap(/^2, Beta/);
    await findButton(/^Verse 2/);
    desktop.clearScreenHistory();

    tapCard(1);

    await findButton('Chorus, Chorus of Beta in Hymnal, Live');
    expect(desktop.getScreen()).toMatchObject({ title: 'Beta', sectionIndex: 1 });
    expect(desktop.getScreenHistory().filter((shown) => shown?.title !== 'Beta')).toEqual([]);
  });

  test('each of five cards without chords shows its own slide', async () => {
    const { desktop } = await openChordSong(protocol);

    for (const index of [4, 1, 2, 0, 3]) {
      tapCard(index);
      await waitForLiveCard(index);
      expect(desktop.getScreen()).toMatchObject({ sectionIndex: index });
    }
  });

  test('the highlight follows the desktop’s steps, also from a title slide', async () => {
    const { desktop } = await openChordSong(protocol);

    desktop.operator.showSong('Tide', 3);
    await waitForLiveCard(3);
    desktop.operator.step();
    await waitForLiveCard(4);
    desktop.operator.showTitleSlide();
    await waitForLiveCard(null);
    desktop.operator.step();
    await waitForLiveCard(desktop.getScreen().sectionIndex);
  });

  test('a tap shows its own card while a title slide is on', async () => {
    const { desktop } = await openChordSong(protocol);
    desktop.operator.showSong('Tide');
    desktop.operator.showTitleSlide();
    await findNowShowing('Tide');

    tapCard(3);

    await waitForLiveCard(3);
    expect(desktop.getScreen()).toMatchObject({ text: 'Stars' });
  });

  test('each namesake opens and projects itself, also after the list is reordered', async () => {
    const songs = [
      buildSong({ songbook: 'Hymns', number: '5', title: 'Alpha' }),
      buildSong({ songbook: 'Hymns', number: '5', title: 'Beta' }),
      buildSong({ songbook: 'Gospel', number: '5', title: 'Beta' }),
    ];
    const { desktop } = await launchSongList(protocol, { songs });

    for (const { title, songbook } of [songs[1], songs[2], songs[0]]) {
      await tap(`5, ${title}, ${songbook}`);
      const text = `Second verse of ${title} in ${songbook}`;
      await findButton(`Verse 2, ${text}`);
      desktop.operator.reverseSongs();
      await tap(`Verse 2, ${text}`);
      await findButton(`Verse 2, ${text}, Live`);
      expect(desktop.getScreen()).toMatchObject({ text });
      await tap('Back');
      await waitForButtonLabels(/^\d.*Live$/, [`5, ${title}, ${songbook}, Live`]);
    }
  });

  test('a section labelled Bridge is shown as Bridge', async () => {
    await launchSongList(protocol, { songs: [buildSong({ lyrics: '[Bridge]\nOver the water' })] });

    await tap(SONG_ROW);

    await waitForButtonLabels(CARD_LABEL, ['Bridge, Over the water']);
  });

  test('a tap is pending until the desktop confirms it, and a repeat sends nothing', async () => {
    const { desktop } = await launchSongList(protocol, {
      timing: { approvalNoticeDelayMs: 60_000 },
    });
    const hold = desktop.faults.add({ type: 'hold', path: '/api/project' });
    await tap(/^1, Alpha/);

    await tap(/^Verse 1/);
    expect(getButtonLabels(/^Verse 1/)[0]).toMatch(/, Sending$/);
    await hold.matched;
    await tap(/^Verse 1/);
    expect(screen.getByText('Nothing on screen.')).toBeOnTheScreen();
    hold.release();

    await findButton(/^Verse 1.*, Live$/);
    expect(getCommandPaths(desktop)).toEqual(['/api/project']);
  });

  test('the strip does not claim an empty screen while the desktop shows a video', async () => {
    const { desktop } = await launchSongList(protocol);

    desktop.operator.showVideo('Countdown');

    await findNowShowing('');
    expect(screen.queryByText('Nothing on screen.')).not.toBeOnTheScreen();
  });
});

test('a 404 answer to Project says that the song is gone and reloads the list', async () => {
  const { desktop } = await launchSongList('revision');
  await tap(/^1, Alpha/);
  await waitForPolls(desktop);
  desktop.operator.removeSong('Alpha');

  await tap('Project');

  expect(await screen.findByText('Item no longer exists on the computer')).toBeOnTheScreen();
  await tap('Go back');
  await waitForButtonLabels(SONG_ROW, SONG_LABELS.slice(1));
});

test('an open song that a Companion desktop removes can no longer be projected', async () => {
  const { desktop } = await launchSongList('companion');
  await tap(/^1, Alpha/);
  await findButton(/^Verse 2/);

  desktop.operator.removeSong('Alpha');

  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Project')).not.toBeOnTheScreen();
});

test('lyrics that fail to load name the cause, and Try again shows them', async () => {
  const { desktop } = await launchSongList('companion');
  const fault = desktop.faults.add({ type: 'respond', status: 500, path: /^\/api\/songs\/./ });
  await tap(/^1, Alpha/);
  await screen.findByText('The computer reported an error.');

  fault.remove();
  await tap('Try again');

  await waitFor(() => expect(getButtonLabels(CARD_LABEL)).toHaveLength(4));
});

test('a 5xx answer to Project is reported once, and the app stays online', async () => {
  const { desktop } = await launchSongList('revision');
  desktop.faults.add({ type: 'respond', status: 500, path: '/api/project' });
  await tap(/^1, Alpha/);

  await tap('Project');

  expect(await screen.findByText('The computer reported an error.')).toBeOnTheScreen();
  await waitForPolls(desktop);
  expect(screen.getByText('Nothing on screen.')).toBeOnTheScreen();
  expect(getCommandPaths(desktop)).toEqual(['/api/project']);
});
