import { createPhone, createSongs } from './storageHarness';

const MANIFEST_KEY = 'verger:cache:songs:manifest';

async function createPhoneWithSongs(songs = createSongs(600)) {
  const phone = createPhone();
  const app = phone.launchApp();
  await app.writeCachedList('desktop', 'songs', songs);
  phone.asyncStorage.writtenKeys = [];
  return { ...phone, app, songs };
}

afterEach(() => jest.restoreAllMocks());

test('a list that was never written reads as null', async () => {
  expect(await createPhone().launchApp().readCachedList('desktop', 'songs')).toBeNull();
});

test.each([0, 1, 250, 251])('a list of %i songs survives a relaunch', async (songCount) => {
  const { launchApp, songs } = await createPhoneWithSongs(createSongs(songCount));
  expect(await launchApp().readCachedList('desktop', 'songs')).toEqual({
    items: songs,
    fetchedAt: expect.stringMatching(/^\d{4}-.*Z$/),
  });
});

test('the list of another desktop reads as null and is dropped', async () => {
  const { app, asyncStorage } = await createPhoneWithSongs();
  expect(await app.readCachedList('other desktop', 'songs')).toBeNull();
  expect(asyncStorage.rows.size).toBe(0);
});

test('writing one list leaves the others', async () => {
  const { app, songs } = await createPhoneWithSongs();
  await app.writeCachedList('desktop', 'songbooks', [{ id: 'hymns', name: 'Hymns' }]);
  expect((await app.readCachedList('desktop', 'songs'))?.items).toEqual(songs);
});

test('an equal list updates only its manifest, also after a relaunch', async () => {
  const { launchApp, asyncStorage } = await createPhoneWithSongs();
  await launchApp().writeCachedList('desktop', 'songs', createSongs(600));
  expect(asyncStorage.writtenKeys).toEqual([MANIFEST_KEY]);
});

test('an unchanged list gets a new fetchedAt', async () => {
  const { app, songs } = await createPhoneWithSongs();
  jest.spyOn(Date.prototype, 'toISOString').mockReturnValue('2040-01-01T00:00:00.000Z');
  await app.writeCachedList('desktop', 'songs', songs);
  expect((await app.readCachedList('desktop', 'songs'))?.fetchedAt).toMatch(/^2040/);
});

test('the same array is not serialized again', async () => {
  const { app, songs } = await createPhoneWithSongs();
  const stringify = jest.spyOn(JSON, 'stringify');
  await app.writeCachedList('desktop', 'songs', songs);
  expect(stringify.mock.calls.filter(([value]) => Array.isArray(value))).toEqual([]);
});

test('appending to a list that was read serializes and writes only its last page', async () => {
  const { launchApp, asyncStorage } = await createPhoneWithSongs();
  const app = launchApp();
  const items = (await app.readCachedList('desktop', 'songs'))?.items ?? [];
  const stringify = jest.spyOn(JSON, 'stringify');
  await app.writeCachedList('desktop', 'songs', [...items, ...createSongs(1)]);
  expect(stringify.mock.calls.filter(([value]) => Array.isArray(value))).toHaveLength(1);
  expect(asyncStorage.writtenKeys).toEqual([expect.any(String), MANIFEST_KEY]);
});

test('the same array is written in full when its rows are gone', async () => {
  const { app, asyncStorage, songs } = await createPhoneWithSongs();
  asyncStorage.rows.clear();
  await app.writeCachedList('desktop', 'songs', songs);
  expect((await app.readCachedList('desktop', 'songs'))?.items).toEqual(songs);
});

test('a shorter list leaves no rows of the longer one', async () => {
  const { app, asyncStorage } = await createPhoneWithSongs();
  await app.writeCachedList('desktop', 'songs', createSongs(1));
  expect(asyncStorage.rows.size).toBe(2);
});

test('the last of two concurrent writes wins', async () => {
  const { app } = await createPhoneWithSongs();
  const lastSongs = createSongs(2, 'Last');
  await Promise.all([
    app.writeCachedList('desktop', 'songs', createSongs(900, 'First')),
    app.writeCachedList('desktop', 'songs', lastSongs),
  ]);
  expect((await app.readCachedList('desktop', 'songs'))?.items).toEqual(lastSongs);
});

test('a write in flight does not bring a list back after erasing', async () => {
  const { app, asyncStorage } = await createPhoneWithSongs();
  await Promise.all([
    app.writeCachedList('desktop', 'songs', createSongs(900, 'New')),
    app.writeCachedList('other desktop', 'lyrics', [{ songId: 's1', sections: [] }]),
    app.eraseCachedLists(),
  ]);
  expect(asyncStorage.rows.size).toBe(0);
});

test('a timer runs while a long list is read', async () => {
  const { app } = await createPhoneWithSongs();
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);
  await app.readCachedList('desktop', 'songs');
  expect(onTimer).toHaveBeenCalled();
});

test('a timer runs while a long list is written', async () => {
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);
  await createPhoneWithSongs();
  expect(onTimer).toHaveBeenCalled();
});
