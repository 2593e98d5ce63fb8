import { screen, waitFor } from '@testing-library/react-native';
import { buildSong } from '../../../dev/fixtures/builders';
import { GOSPEL_ASSURANCE } from '../../../dev/fixtures/songs/gospelAssurance';
import { launchApp, PROTOCOLS, waitForPolls } from '../../support/launchApp';
import { expectProjected } from '../../support/projectorState';
import { launchWithSmallLibrary } from '../../support/smallLibrary';
import { waitForStoredText } from '../../support/storedText';
import { findButton, getButtonLabels, openSong, tap, typeSearch } from '../../support/userActions';

const LYRICS_ROUTE = { method: 'GET', path: /^\/api\/songs\/[^/]+$/ };
const STORY_MATCH = '120, Blessed Assurance, Gospel Songs, This is my story, this is my song,';

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('a line of a scheduled song is found below title matches, in Songs and in Quick find', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol, {
      songs: [...GOSPEL_ASSURANCE, buildSong({ number: '900', title: 'This Is My Story' })],
      schedule: [{ type: 'song', song: 'Blessed Assurance' }],
    });
    await tap('Songs');
    await typeSearch('this is my story');
    await findButton(STORY_MATCH);
    await tap('Back');

    await tap('Quick find');
    await typeSearch('this is my story');

    await waitFor(() =>
      expect(getButtonLabels(/^\d/)).toEqual(['900, This Is My Story, Hymnal', STORY_MATCH]),
    );
    await tap('Project Blessed Assurance');
    await expectProjected(desktop, { title: 'Blessed Assurance', sectionLabel: 'Chorus' });
  });

  test('a song is fetched again each time that it is opened', async () => {
    // The list is unchanged, as after an edit that the desktop does not announce.
    const song = buildSong({ title: 'Alpha', lyrics: '[Verse 1]\nOld words' });
    await launchWithSmallLibrary(protocol, { songs: [song] });
    await openSong('alpha', /^1, Alpha/);
    await findButton('Verse 1, Old words');
    await tap('Back');

    song.lyrics = '[Verse 1]\nNew words';
    await tap(/^1, Alpha/);

    expect(await findButton('Verse 1, New words')).toBeOnTheScreen();
  });
});

test('a desktop that lists lyrics with its songs needs no download', async () => {
  await launchWithSmallLibrary('revision');
  await tap('Quick find');

  await typeSearch('second verse of beta');

  await findButton(/^8, Beta/);
  expect(screen.queryByLabelText('Download all lyrics')).toBeNull();
});

describe('Download all lyrics', () => {
  const songs = ['Alpha', 'Beta', 'Gamma', 'Delta'].map((title, index) =>
    buildSong({ title, number: String(index + 1) }),
  );
  const LAST_MATCH = /^4, Delta, Hymnal, Second verse of Delta/;

  async function searchMissingLyrics() {
    const app = await launchWithSmallLibrary('companion', { songs });
    await tap('Quick find');
    await typeSearch('second verse of delta');
    await screen.findByText(/^The lyrics of 4 songs aren’t on this phone yet/);
    return app;
  }

  /** Starts the download, and resolves while the request for the third song is held. */
  async function downloadUntilThirdRequest(desktop) {
    const thirdRequest = desktop.faults.add({ type: 'hold', path: '/api/songs/3' });
    await tap('Download all lyrics');
    await thirdRequest.matched;
    return thirdRequest;
  }

  function getRequestedNumbers(desktop) {
    return desktop.getRequests(LYRICS_ROUTE).map(({ path }) => Number(path.split('/').at(-1)));
  }

  test('it sends one request at a time with progress, and then finds the line', async () => {
    const { desktop } = await searchMissingLyrics();
    expect(getRequestedNumbers(desktop)).toEqual([]);

    const thirdRequest = await downloadUntilThirdRequest(desktop);
    await waitForPolls(desktop);

    expect(getRequestedNumbers(desktop)).toEqual([1, 2, 3]);
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });

    thirdRequest.release();

    await findButton(LAST_MATCH);
    expect(screen.queryByLabelText('Download all lyrics')).toBeNull();
  });

  test('it stops on Cancel without an error, and resumes with the missing songs', async () => {
    const { desktop, device } = await searchMissingLyrics();
    const thirdRequest = await downloadUntilThirdRequest(desktop);

    await tap('Cancel');
    await screen.findByText(/^The lyrics of 2 songs/);
    thirdRequest.remove();
    await tap('Download all lyrics');

    await findButton(LAST_MATCH);
    expect(getRequestedNumbers(desktop)).toEqual([1, 2, 3, 3, 4]);
    expect(device.playedHaptics).toEqual([]);
  });

  test('lyrics fetched before the connection dropped are found and opened offline after a relaunch', async () => {
    const { desktop, device } = await searchMissingLyrics();
    await downloadUntilThirdRequest(desktop);
    await desktop.stop();
    await screen.findByText('You’re offline');
    expect(await screen.findByLabelText('Download all lyrics')).toBeDisabled();
    await waitForStoredText('Chorus of Beta');
    screen.unmount();

    launchApp({ device });
    await openSong('second verse of beta', /^2, Beta/);

    expect(await screen.findByText('First verse of Beta in Hymnal')).toBeOnTheScreen();
  });

  test('a song that is added to the schedule later has its lyrics fetched without it', async () => {
    const { desktop } = await searchMissingLyrics();

    desktop.operator.addScheduleRow({ type: 'song', song: 'Delta' });

    await findButton(LAST_MATCH);
    expect(getRequestedNumbers(desktop)).toEqual([4]);
  });
});
