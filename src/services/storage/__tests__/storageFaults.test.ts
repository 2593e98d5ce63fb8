import * as fc from 'fast-check';

import { createPhone, createSongs, SETTINGS } from './storageHarness';

const OLD_SONGS = createSongs(600, 'Old words');
const NEW_SONGS = createSongs(700, 'New words');

let phone: ReturnType<typeof createPhone>;
let app: ReturnType<typeof phone.launchApp>;

async function readSongsAfterRelaunch() {
  app = phone.launchApp();
  return (await app.readCachedList('desktop', 'songs'))?.items ?? null;
}

function getCacheKeys() {
  return [...phone.asyncStorage.rows.keys()].filter((key) => key.startsWith('verger:cache:'));
}

beforeEach(async () => {
  phone = createPhone();
  app = phone.launchApp();
  await app.writeConnectionSettings(phone.secureStorage, SETTINGS);
  await app.writeCachedList('desktop', 'songs', OLD_SONGS);
});

// The connection settings survive every fault in this file.
afterEach(async () => {
  expect(await app.readConnectionSettings(phone.secureStorage)).toEqual(SETTINGS);
});

test.each([
  ['truncated JSON', '1.1.0', '[{"id":'],
  ['JSON of another shape', '1.1.0', '[{"id":5}]'],
  ['an oversized row', '1.1.0', `[${' '.repeat(3_000_000)}]`],
  ['a corrupt manifest', 'manifest', '{'],
])('a list with %s reads as null and is dropped', async (_, rowId, text) => {
  phone.asyncStorage.rows.set(`verger:cache:songs:${rowId}`, text);
  expect(await readSongsAfterRelaunch()).toBeNull();
  expect(getCacheKeys()).toEqual([]);
});

test('a list with a missing row reads as null', async () => {
  phone.asyncStorage.rows.delete('verger:cache:songs:1.2.0');
  expect(await readSongsAfterRelaunch()).toBeNull();
});

test('a list of another format version reads as null and is dropped', async () => {
  const { rows } = phone.asyncStorage;
  rows.forEach((text, key) =>
    rows.set(key, text.replace('"formatVersion":1', '"formatVersion":99')),
  );
  expect(await readSongsAfterRelaunch()).toBeNull();
  expect(getCacheKeys()).toEqual([]);
});

test('writing an equal list repairs a corrupt row', async () => {
  phone.asyncStorage.rows.set('verger:cache:songs:1.1.0', '[{"id":');
  await phone.launchApp().writeCachedList('desktop', 'songs', OLD_SONGS);
  expect(await readSongsAfterRelaunch()).toEqual(OLD_SONGS);
});

test('a write that fills the disk resolves false and changes no row', async () => {
  const rowsBefore = new Map(phone.asyncStorage.rows);
  phone.asyncStorage.databaseLimitBytes = phone.asyncStorage.getUsedBytes() * 1.5;
  expect(await app.writeCachedList('desktop', 'songs', NEW_SONGS)).toBe(false);
  expect(phone.asyncStorage.rows).toEqual(rowsBefore);
});

test('a list that failed to be written is stored once there is space', async () => {
  phone.asyncStorage.databaseLimitBytes = phone.asyncStorage.getUsedBytes() * 1.5;
  await app.writeCachedList('desktop', 'songs', NEW_SONGS);
  phone.asyncStorage.databaseLimitBytes = Infinity;
  await app.writeCachedList('desktop', 'songs', NEW_SONGS);
  expect(await readSongsAfterRelaunch()).toEqual(NEW_SONGS);
});

// The write makes five changes: three pages, the manifest, and the removal of the old pages.
test.each([0, 1, 2, 3, 4])('a kill after change %i leaves one whole list', async (changeCount) => {
  phone.asyncStorage.remainingChangeCount = changeCount;
  await app.writeCachedList('desktop', 'songs', NEW_SONGS);
  expect(await readSongsAfterRelaunch()).toEqual(changeCount < 4 ? OLD_SONGS : NEW_SONGS);
  expect(getCacheKeys()).toHaveLength(4);
});

test('after any series of interrupted writes, the last committed list is stored', async () => {
  const writeArbitrary = fc.record({
    songCount: fc.nat(600),
    changeCount: fc.nat(6),
    isEdited: fc.boolean(),
  });
  let committedSongs = OLD_SONGS;
  await fc.assert(
    fc.asyncProperty(fc.array(writeArbitrary, { maxLength: 4 }), async (writes) => {
      for (const { songCount, changeCount, isEdited } of writes) {
        const songs = (isEdited ? NEW_SONGS : OLD_SONGS).slice(0, songCount);
        phone.asyncStorage.remainingChangeCount = changeCount;
        if (await app.writeCachedList('desktop', 'songs', songs)) committedSongs = songs;
      }
      expect((await app.readCachedList('desktop', 'songs'))?.items).toEqual(committedSongs);
    }),
    { seed: 1, numRuns: 30, endOnFailure: true },
  );
});

test('20,000 songs with Cyrillic lyrics fit the limits, and can be replaced', async () => {
  const verse = 'О благодать, спасён тобой я из пучины бед\n';
  await app.writeCachedList('desktop', 'songs', createSongs(20_000, verse.repeat(25)));
  const songs = createSongs(20_000, verse.repeat(26));
  expect(await app.writeCachedList('desktop', 'songs', songs)).toBe(true);
  // A deep comparison of this size is slow, and so is printing its difference.
  expect(JSON.stringify(await readSongsAfterRelaunch()) === JSON.stringify(songs)).toBe(true);
});

test.each([
  ['three-byte characters', '恩'.repeat(1_200_000)],
  ['surrogate pairs at even offsets', '🎵'.repeat(600_000)],
  ['surrogate pairs at odd offsets', `a${'🎵'.repeat(600_000)}`],
])('one song of %s that exceeds the row limit is stored', async (_, lyrics) => {
  await app.writeCachedList('desktop', 'songs', createSongs(1, lyrics));
  expect((await readSongsAfterRelaunch())?.[0]?.sections?.[0]?.text === lyrics).toBe(true);
});
