import { createPhone, SETTINGS } from './storageHarness';

// Rows as release 1.0 stores them. Never edit them: installed phones hold these.
const CONNECTION_ROW =
  '{"host":"127.0.0.5","port":8765,"deviceId":"verger-1a2b","lastConnectedAt":"2026-01-04T09:30:00.000Z","serverName":"Sanctuary"}';
const CREDENTIAL_ROW = '{"host":"127.0.0.5","apiKey":"key-for-first-host"}';
const MANIFEST_ROW =
  '{"formatVersion":1,"desktopId":"127.0.0.5:8765","fetchedAt":"2026-01-04T09:30:00.000Z","generation":2,"pages":[["2.0.0","2.0.1"]]}';
const PAGES = {
  songbooks: '[{"id":"hymns","name":"Hymns"}]',
  songs:
    '[{"id":"s1","number":"012","title":"Amazing Grace","songbookId":"hymns","author":"John Newton","sections":[{"index":0,"label":"Verse 1","text":"Amazing grace"}]},{"id":"s2","number":null,"title":"Doxology","songbookId":"","sections":null}]',
  translations:
    '[{"id":"kjv","name":"King James","abbreviation":"KJV","books":[{"id":"43","name":"John","testament":"NT","chapterCount":21}]},{"id":"web","name":"World English","abbreviation":"WEB","books":null}]',
  pictures:
    '[{"id":"p1","folderId":"f1","folder":"Advent","fileName":"star.png","width":640,"height":null,"thumbUrl":"/thumbs/p1"}]',
  presentations:
    '[{"id":"d1","title":"Notices","slideCount":1,"slides":[{"index":0,"thumbUrl":"/thumbs/d1/0"}],"isPreparing":false}]',
  lyrics: '[{"songId":"s2","sections":[{"index":0,"label":"","text":"Praise God"}]}]',
};

test('connection settings of format version 1 can be read', async () => {
  const { asyncStorage, secureRows, secureStorage, launchApp } = createPhone();
  asyncStorage.rows.set('verger:connection:v1', CONNECTION_ROW);
  secureRows.set('verger.credential.v1', CREDENTIAL_ROW);
  expect(await launchApp().readConnectionSettings(secureStorage)).toEqual(SETTINGS);
});

test.each(Object.entries(PAGES))('%s of format version 1 can be read', async (listName, page) => {
  const { asyncStorage, launchApp } = createPhone();
  asyncStorage.rows.set(`verger:cache:${listName}:manifest`, MANIFEST_ROW);
  asyncStorage.rows.set(`verger:cache:${listName}:2.0.0`, page.slice(0, 10));
  asyncStorage.rows.set(`verger:cache:${listName}:2.0.1`, page.slice(10));
  expect(await launchApp().readCachedList('127.0.0.5:8765', listName)).toEqual({
    items: JSON.parse(page),
    fetchedAt: '2026-01-04T09:30:00.000Z',
  });
});
