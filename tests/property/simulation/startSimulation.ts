import { advanceTime, resetClock } from './clock';
import type { Delays, Protocol } from '../../../dev/desktop/options';
import {
  buildBook,
  buildDeck,
  buildPictureFolder,
  buildSong,
  buildTranslation,
} from '../../../dev/fixtures/builders';
import { DEFAULT_TIMING } from '../../../src/services/desktop/defaultTiming';
import type { DesktopClient } from '../../../src/services/desktop/DesktopClient';
import { openDesktopSession } from '../../../src/store/desktopSession';
import type { Notice } from '../../../src/store/Notice';
import { createBibleRef } from '../../../src/utils/bibleRange';
import { createPictureRef, createSlideRef, createSongRef } from '../../../src/utils/projectedItem';
import { SimulatedDesktop } from './SimulatedDesktop';
import { SimulatedNetwork, type NetworkFault } from './SimulatedNetwork';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

export const PROTOCOLS: Protocol[] = ['revision', 'companion'];
/** Every song, deck, folder and chapter has at least this many parts. */
export const POSITION_COUNT = 4;
export const SONG_TITLES = ['Alpha', 'Beta', 'Gamma'];
export const DECK_TITLES = ['Sermon', 'Notices', 'Welcome'];
export const FILE_NAMES = ['a.jpg', 'b.jpg', 'c.jpg', 'd.jpg'];

const LIBRARY = {
  songs: SONG_TITLES.map((title, index) => buildSong({ title, number: `${index + 1}` })),
  translations: [buildTranslation({ books: [buildBook({ verseCounts: [POSITION_COUNT] })] })],
  folders: [buildPictureFolder({ name: 'Photos', fileNames: FILE_NAMES })],
  // Two decks have the same length, which the Companion API loads without a slide event.
  decks: DECK_TITLES.map((title, index) => buildDeck({ title, slideCount: index === 0 ? 6 : 4 })),
  schedule: [
    { type: 'song', song: 'Alpha' },
    { type: 'song', song: 'Beta' },
    { type: 'bible', reference: 'John 1:1' },
    { type: 'picture', folder: 'Photos', fileName: 'b.jpg' },
    ...DECK_TITLES.map((deck) => ({ type: 'presentation', deck })),
  ] as never[],
};

const SETTINGS = {
  host: '127.0.0.1',
  port: 8080,
  apiKey: null,
  deviceId: 'test-phone',
  lastConnectedAt: null,
  serverName: null,
};

interface SimulationOptions {
  seed?: number;
  delays?: Partial<Delays>;
  /** In effect from the first request. */
  faults?: NetworkFault[];
}

/** A real session with the app's real timing. No simulated time has passed, so it is connecting. */
export function openSimulation(protocol: Protocol, options: SimulationOptions = {}) {
  const { seed = 1, delays, faults = [] } = options;
  resetClock();
  const desktop = new SimulatedDesktop(protocol, { ...LIBRARY, delays });
  const network = new SimulatedNetwork(desktop, seed);
  network.faults = faults;
  const notices: Notice[] = [];
  const session = openDesktopSession({
    settings: SETTINGS,
    timing: DEFAULT_TIMING,
    onNotice: (notice) => notices.push(notice),
    onConnected: () => {},
  });
  return {
    desktop,
    network,
    notices,
    session,
    getConnection: session.connectionStore.getState,
    getProjection: session.projectionStore.getState,
    getSchedule: session.scheduleStore.getState,
    getLiveItem: () => session.statusStore.getState().status?.current,
    getRowIds: () => session.scheduleStore.getState().schedule?.items.map(({ id }) => id),
  };
}

/** Makes the references that the screens make from the lists. */
async function fetchItems(client: DesktopClient) {
  const [songs, [translation], pictures, decks] = await Promise.all([
    client.fetchSongs(),
    client.fetchTranslations(),
    client.fetchPictures(),
    client.fetchPresentations(),
  ]);
  const chapterRef = { translationId: translation.id, book: '43', chapter: 1 };
  return {
    song: (itemIndex: number, position = 0) => createSongRef(songs[itemIndex], position),
    bible: (_itemIndex: number, position = 0) =>
      createBibleRef('John', { ...chapterRef, fromVerse: position + 1, toVerse: position + 1 }),
    picture: (_itemIndex: number, position = 0) => createPictureRef(pictures[position]),
    presentation: (itemIndex: number, position = 0) => createSlideRef(decks[itemIndex], position),
  };
}

/** Resolves one simulated second after the launch, online and with the lists loaded. */
export async function startSimulation(protocol: Protocol, options: SimulationOptions = {}) {
  const simulation = openSimulation(protocol, options);
  await advanceTime(500);
  const items = fetchItems(simulation.getConnection().client);
  await advanceTime(500);
  return { ...simulation, items: await items };
}

export type Simulation = Awaited<ReturnType<typeof startSimulation>>;
