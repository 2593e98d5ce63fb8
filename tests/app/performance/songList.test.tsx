import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { buildSong } from '../../../dev/fixtures/builders';
import { generateSongs } from '../../../dev/fixtures/generateLibrary';
import * as songSearch from '../../../src/utils/songSearch';
import { launchApp, launchConnectedApp, PROTOCOLS } from '../../support/launchApp';
import { findButton, tap, typeSearch } from '../../support/userActions';
import { getWrittenKeys } from './launchProfiledApp';

const MANIFEST_KEY = 'verger:cache:songs:manifest';
const PAGE_KEY = /^verger:cache:songs:\d/;
// More than one page of the cache.
const songs = generateSongs(600);

const buildIndex = jest.spyOn(songSearch, 'buildSongSearchIndex');
const getPageWrites = () => getWrittenKeys().filter((key) => PAGE_KEY.test(key));

/** The manifest is written after each load, because it holds the time of the fetch. */
async function waitForLoad() {
  await waitFor(() => expect(getWrittenKeys()).toContain(MANIFEST_KEY));
}

async function launchWithCachedSongs(protocol: (typeof PROTOCOLS)[number]) {
  jest.mocked(AsyncStorage.setItem).mockClear();
  const launch = await launchConnectedApp(protocol, { songs, schedule: [] });
  await waitForLoad();
  await waitFor(() => expect(buildIndex).toHaveBeenCalled());
  jest.mocked(AsyncStorage.setItem).mockClear();
  buildIndex.mockClear();
  return launch;
}

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('a visit to an unchanged list neither indexes nor writes its songs', async () => {
    await launchWithCachedSongs(protocol);

    await tap('Songs');
    await waitForLoad();
    await screen.findAllByLabelText(/^1, /);

    expect(buildIndex).not.toHaveBeenCalled();
    expect(getPageWrites()).toEqual([]);
  });

  test('a relaunch indexes the cached list, and not the equal fetched one', async () => {
    const { device } = await launchWithCachedSongs(protocol);
    screen.unmount();

    launchApp({ device });
    await waitForLoad();
    await tap('Songs');
    await screen.findAllByLabelText(/^1, /);

    expect(buildIndex).toHaveBeenCalledTimes(1);
    expect(getPageWrites()).toEqual([]);
  });

  test('an appended song is found, and only its page is written', async () => {
    const { desktop } = await launchWithCachedSongs(protocol);

    desktop.operator.addSong(buildSong({ title: 'Newcomer', songbook: 'Supplement' }));
    await tap('Songs');
    await typeSearch('newcomer');

    expect(await findButton(/^1, Newcomer/)).toBeOnTheScreen();
    await waitForLoad();
    expect(getPageWrites()).toHaveLength(1);
  });
});

test('opening a song during the refetch of the list starts no second download', async () => {
  const { desktop } = await launchWithCachedSongs('revision');
  const stall = desktop.faults.add({ type: 'stall', path: '/api/songs' });
  await tap('Songs');
  await stall.matched;
  desktop.clearRequests();

  await typeSearch('600');
  await tap(/^600, /);
  await screen.findByText('Verse 1');
  await waitFor(() =>
    expect(desktop.getRequests({ path: '/api/status' }).length).toBeGreaterThan(1),
  );

  expect(desktop.getRequests({ path: '/api/songs' })).toEqual([]);
});

test('Home appears while the cached songs are still being read', async () => {
  const { desktop, device } = await launchWithCachedSongs('revision');
  screen.unmount();
  await desktop.stop();
  const getItem = jest.mocked(AsyncStorage.getItem);
  const readRow = getItem.getMockImplementation()!;
  let releasePages = () => {};
  const pagesReleased = new Promise<void>((resolve) => (releasePages = resolve));
  getItem.mockImplementation(async (key) => {
    if (PAGE_KEY.test(key)) await pagesReleased;
    return readRow(key);
  });

  launchApp({ device });

  try {
    expect(await findButton('Songs')).toBeOnTheScreen();
    expect(screen.queryByText('600 songs')).toBeNull();
  } finally {
    getItem.mockImplementation(readRow);
    releasePages();
  }
  expect(await screen.findByText('600 songs')).toBeOnTheScreen();
});
