import { generateSongs } from '../../dev/fixtures/generateLibrary';
import { PROTOCOLS, SHORT_TIMEOUT_MS, connect, getOutcome } from './support';

const SONGS_FILTER = { path: '/api/songs' };

function createSongListBody(protocol, songs) {
  return JSON.stringify(
    protocol === 'revision' ? songs : { 'song-book': [{ 'book-name': 'A', songs }] },
  );
}

describe.each(PROTOCOLS)('responses over the %s API', (protocol) => {
  test.each([
    [{ type: 'truncateBody' }, 'invalidResponse'],
    [{ type: 'loginPage' }, 'invalidResponse'],
    [{ type: 'respond', status: 200, body: '{"songs":[]}' }, 'invalidResponse'],
    [{ type: 'respond', status: 200, body: 'Internal server error' }, 'serverError'],
    [{ type: 'respond', status: 503 }, 'serverError'],
    [{ type: 'oversized' }, 'responseTooLarge'],
    [{ type: 'refuse' }, 'unreachable'],
  ] as const)('reports %j as %s, and recovers with the same list', async (fault, expectedKind) => {
    const { desktop, client } = await connect(protocol);
    const songs = await client.fetchSongs();
    desktop.faults.add({ ...fault, ...SONGS_FILTER, once: true });
    expect(await getOutcome(client.fetchSongs())).toBe(expectedKind);
    expect(await client.fetchSongs()).toBe(songs);
  });

  test('times out when the body stalls after its headers', async () => {
    const { desktop, client } = await connect(protocol, {
      timing: { requestTimeoutMs: SHORT_TIMEOUT_MS },
    });
    desktop.faults.add({ type: 'stallBody', ...SONGS_FILTER });
    expect(await getOutcome(client.fetchSongs())).toBe('timeout');
  });

  test('gives a large body more time than a small one', async () => {
    const { desktop, client } = await connect(protocol, {
      timing: { requestTimeoutMs: SHORT_TIMEOUT_MS },
    });
    const large = desktop.faults.add({ type: 'oversized', contentLength: 60e6, ...SONGS_FILTER });
    const largeOutcome = getOutcome(client.fetchSongs()).then(() => 'large');
    await large.matched;
    desktop.faults.add({ type: 'stallBody', path: '/api/pictures' });
    const smallOutcome = getOutcome(client.fetchPictures()).then(() => 'small');
    expect(await Promise.race([largeOutcome, smallOutcome])).toBe('small');
  });

  test('follows no redirect', async () => {
    const { desktop, client } = await connect(protocol);
    desktop.faults.add({ type: 'redirect', ...SONGS_FILTER });
    expect(await getOutcome(client.fetchSongs())).toBe('invalidResponse');
    expect(desktop.getRequests({ path: '/redirected' })).toEqual([]);
  });

  test('does not take a login page for the success of a command', async () => {
    const { desktop, client } = await connect(protocol);
    desktop.faults.add({ type: 'loginPage', path: '/api/clear' });
    expect(await getOutcome(client.clearScreen())).toBe('invalidResponse');
  });

  test.each(['fetchTranslations', 'fetchPictures', 'fetchPresentations', 'fetchSchedule'])(
    "%s does not take a proxy's 503 for an empty list",
    async (methodName) => {
      const { desktop, client } = await connect(protocol);
      desktop.faults.add({ type: 'respond', status: 503 });
      expect(await getOutcome(client[methodName]())).toBe('serverError');
    },
  );

  test('omits a malformed song and keeps the rest', async () => {
    const { desktop, client } = await connect(protocol);
    const id = protocol === 'revision' ? 's1' : 1;
    const song = { id, number: '1', title: 'Kept', songbookId: 'a', sections: [], tempo: 90 };
    const body = createSongListBody(protocol, [null, { ...song, title: 7 }, song]);
    desktop.faults.add({ type: 'respond', status: 200, body, ...SONGS_FILTER });
    expect(await client.fetchSongs()).toMatchObject([{ title: 'Kept' }]);
  });

  test.each([
    [3, 'invalidResponse'],
    [100_001, 'tooManySongs'],
  ])('reports a list of %i malformed songs as %s', async (songCount, expectedKind) => {
    const { desktop, client } = await connect(protocol);
    const body = createSongListBody(protocol, Array(songCount).fill({}));
    desktop.faults.add({ type: 'respond', status: 200, body, ...SONGS_FILTER });
    expect(await getOutcome(client.fetchSongs())).toBe(expectedKind);
  });

  test('lets timers run while it validates a large library', async () => {
    const timing = { requestTimeoutMs: 20_000 };
    const { client } = await connect(protocol, { songs: generateSongs(5_000), timing });
    // Slices are measured in time, so each reading of the clock counts as a millisecond.
    let nowMs = 0;
    const clockSpy = jest.spyOn(performance, 'now').mockImplementation(() => ++nowMs);
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
    const songs = await client.fetchSongs();
    const yieldCount = setTimeoutSpy.mock.calls.filter(([, delayMs]) => delayMs === 0).length;
    setTimeoutSpy.mockRestore();
    clockSpy.mockRestore();
    expect(new Set(songs.map(({ id }) => id)).size).toBe(5_000);
    expect(yieldCount).toBeGreaterThanOrEqual(10);
  });
});
