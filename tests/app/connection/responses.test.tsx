import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { buildSong } from '../../../dev/fixtures/builders';
import {
  EMPTY_LIBRARY,
  launchConfiguredApp,
  PROTOCOLS,
  startDesktop,
  waitForPolls,
} from '../../support/launchApp';
import {
  findNowShowing,
  getButtonLabels,
  tap,
  waitForButtonLabels,
  waitUntilOnline,
} from '../../support/userActions';
import { launchSongList, SONG_LABELS, SONG_ROW, SONGS } from '../songs/support';
import { fireManualTimers, MANUAL_DELAY_MS, OFFLINE_TITLE } from './support';

const SONG_LIST_ROUTE = { path: '/api/songs' };
const UNREADABLE_MESSAGE = /^The answer couldn’t be read/;
const SERVER_ERROR_MESSAGE = 'The computer reported an error.';
const TIMEOUT_MESSAGE = 'The computer took too long to answer.';
const ADDED_SONG = buildSong({ number: '4', title: 'Delta' });

/** Resolves once no load is running, so that the next request for the list is the test's. */
async function launchLoadedList(protocol) {
  const app = await launchSongList(protocol, { timing: { requestTimeoutMs: MANUAL_DELAY_MS } });
  await waitForButtonLabels(SONG_ROW, SONG_LABELS);
  await waitForPolls(app.desktop);
  return app;
}

function pullToRefresh() {
  fireEvent(screen.getAllByLabelText(SONG_ROW)[0], 'refresh');
}

function createSongListFault(protocol, songs) {
  const list = protocol === 'revision' ? songs : { 'song-book': [{ 'book-name': 'A', songs }] };
  return { type: 'respond', status: 200, body: JSON.stringify(list), ...SONG_LIST_ROUTE } as const;
}

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('each bad answer to a reload names its cause and keeps the saved list', async () => {
    const { desktop } = await launchLoadedList(protocol);
    // Adjacent cases differ in their message, so that a toast cannot be the previous one.
    const cases = [
      [{ type: 'truncateBody' }, UNREADABLE_MESSAGE],
      [{ type: 'respond', status: 200, body: 'Internal server error' }, SERVER_ERROR_MESSAGE],
      [{ type: 'loginPage' }, UNREADABLE_MESSAGE],
      [{ type: 'oversized' }, /more than 64 MB/],
      [{ type: 'redirect' }, UNREADABLE_MESSAGE],
      [createSongListFault(protocol, Array(100_001).fill({})), /more than 100,000 songs/],
    ] as const;

    for (const [fault, message] of cases) {
      desktop.faults.removeAll();
      desktop.faults.add({ ...fault, ...SONG_LIST_ROUTE });
      pullToRefresh();
      expect(await screen.findByText(message)).toBeOnTheScreen();
      expect(getButtonLabels(SONG_ROW)).toEqual(SONG_LABELS);
    }
    expect(screen.getByText('Saved just now')).toBeOnTheScreen();
  });

  test('a stalled load that times out after a newer one succeeded shows no error', async () => {
    const { desktop } = await launchLoadedList(protocol);
    const stall = desktop.faults.add({ type: 'stall', ...SONG_LIST_ROUTE, once: true });
    pullToRefresh();
    await stall.matched;
    desktop.operator.addSong(ADDED_SONG);
    pullToRefresh();
    await waitForButtonLabels(/^4/, ['4, Delta, Hymnal']);

    fireManualTimers();
    await waitForPolls(desktop);

    expect(screen.queryByText(TIMEOUT_MESSAGE)).not.toBeOnTheScreen();
    expect(screen.getByText('4 songs')).toBeOnTheScreen();
    expect(getButtonLabels(SONG_ROW)).toHaveLength(4);
  });

  test('another version shows a warning and blocks nothing', async () => {
    await launchSongList(protocol, { revisionVersion: '2.9.0', companionVersion: '2.9.0' });
    await tap(/^1, Alpha/);

    await tap('Project');

    await findNowShowing('Alpha');
    expect(screen.getByText('The computer runs version 2.9.0')).toBeOnTheScreen();
  });
});

test('a new visit replaces a load that stalled on the previous one', async () => {
  const { desktop } = await launchLoadedList('revision');
  const stall = desktop.faults.add({ type: 'stall', ...SONG_LIST_ROUTE, once: true });
  await tap('Back');
  await tap('Songs');
  await stall.matched;
  desktop.operator.addSong(ADDED_SONG);

  await tap('Back');
  await tap('Songs');
  await waitForPolls(desktop);

  await waitForButtonLabels(/^4/, ['4, Delta, Hymnal']);
});

test('a visit whose load succeeds does not repeat the error of the previous visit', async () => {
  const { desktop } = await launchLoadedList('revision');
  desktop.faults.add({ type: 'respond', status: 500, ...SONG_LIST_ROUTE, once: true });
  pullToRefresh();
  await screen.findByText(SERVER_ERROR_MESSAGE);
  await tap('Back');
  Toast.hide();
  await waitFor(() => expect(screen.queryByText(SERVER_ERROR_MESSAGE)).not.toBeOnTheScreen());

  await tap('Songs');

  await screen.findByText('3 songs');
  expect(screen.queryByText(SERVER_ERROR_MESSAGE)).not.toBeOnTheScreen();
});

test('one malformed song and unknown fields do not hide the library', async () => {
  const { desktop } = await launchLoadedList('revision');
  const song = { id: 'x', number: 7, title: 'Kept', songbookId: 'a', sections: [], tempo: 90 };
  desktop.faults.add(createSongListFault('revision', [{ ...song, id: 'y', title: null }, song]));

  pullToRefresh();

  await waitForButtonLabels(SONG_ROW, ['7, Kept']);
});

test('a half-open socket is replaced, and the strip catches up', async () => {
  const { desktop } = await launchSongList('companion', {
    timing: { statusTimeoutMs: MANUAL_DELAY_MS },
  });
  desktop.faults.silenceSockets();
  desktop.operator.showSong('Beta');

  await waitFor(() => {
    if (desktop.getOpenSocketCount() === 0) fireManualTimers();
    expect(screen.getByLabelText(/^Now showing: Beta/)).toBeOnTheScreen();
  });
});

test.each([
  ['a changed key', ({ access }) => access.setApiKey('other'), /^The access key is missing or/],
  ['a blocked phone', ({ access }) => access.setBlocked(true), /^This phone is blocked/],
  [
    'a refused socket upgrade',
    ({ faults }) => faults.add({ type: 'respond', status: 403, path: '/ws' }),
    /^The network is blocking live updates/,
  ],
  [
    'another program',
    ({ faults }) => faults.add({ type: 'respond', status: 404 }),
    /isn’t a presentation program/,
  ],
])('the banner names %s as the cause', async (_cause, applyCause, message) => {
  const desktop = await startDesktop({ ...EMPTY_LIBRARY, songs: SONGS });
  applyCause(desktop);

  await launchConfiguredApp(desktop, 'companion');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Clear screen')).toBeDisabled();
});

test('a body that stalls after its headers times out and keeps the saved list', async () => {
  const { desktop } = await launchLoadedList('companion');
  const stall = desktop.faults.add({ type: 'stallBody', ...SONG_LIST_ROUTE });

  pullToRefresh();
  await stall.matched;
  fireManualTimers();

  expect(await screen.findByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
  expect(getButtonLabels(SONG_ROW)).toEqual(SONG_LABELS);
});

test('a sign-in page in place of the status goes offline and keeps the list', async () => {
  const { desktop } = await launchLoadedList('revision');

  const fault = desktop.faults.add({ type: 'loginPage' });

  await screen.findByText(OFFLINE_TITLE);
  expect(screen.getByText(UNREADABLE_MESSAGE)).toBeOnTheScreen();
  expect(getButtonLabels(SONG_ROW)).toEqual(SONG_LABELS);
  fault.remove();
  await waitUntilOnline();
});
