import { existsSync } from 'node:fs';
import { DEFAULT_DECKS } from '../../fixtures/decks';
import { DEFAULT_FOLDERS } from '../../fixtures/pictureFolders';
import { TITLED_ROW_TYPES } from '../../fixtures/types';
import { fetchJson, sendRequest, startDesktop } from './support';

test('a start after a stop keeps the port and the state', async () => {
  const desktop = await startDesktop();
  const port = desktop.getPort('revision');
  desktop.operator.showSong('Amazing Grace');
  await desktop.stop();
  await desktop.start();
  const status = await fetchJson(desktop, 'revision', 'GET /api/status');
  expect([desktop.getPort('revision'), status.current.title]).toEqual([port, 'Amazing Grace']);
});

test('a restart clears the screen and lowers the revision', async () => {
  const desktop = await startDesktop();
  desktop.operator.showSong('Amazing Grace');
  const before = await fetchJson(desktop, 'revision', 'GET /api/status');
  await desktop.restart();
  const after = await fetchJson(desktop, 'revision', 'GET /api/status');
  expect(after.projecting).toBe(false);
  expect(after.scheduleRevision).toBeLessThan(before.scheduleRevision);
});

test('a restart forgets the id of an opened folder', async () => {
  const desktop = await startDesktop();
  const folder = await fetchJson(desktop, 'companion', 'GET /api/pictures');
  await desktop.restart();
  const response = await sendRequest(
    desktop,
    'companion',
    `GET /api/pictures/${folder['folder-id']}`,
  );
  expect(response.status).toBe(404);
});

test('an edit with a stale revision is a conflict and changes nothing', async () => {
  const desktop = await startDesktop();
  const rows = desktop.getSchedule();
  const route = `DELETE /api/schedule/items/${rows[0].id}?revision=${desktop.getScheduleRevision()}`;
  desktop.operator.bumpRevision();
  const response = await sendRequest(desktop, 'revision', route);
  expect([response.status, desktop.getSchedule()]).toEqual([409, rows]);
});

test('a reorder keeps the rows that the Revision API does not list', async () => {
  const schedule = [
    { type: 'song', song: 'Doxology' },
    { type: 'label', title: 'Sermon' },
    { type: 'bible', reference: 'John 3:16' },
  ];
  const desktop = await startDesktop({ schedule });
  const { revision, items } = await fetchJson(desktop, 'revision', 'GET /api/schedule');
  const itemIds = items.map(({ id }) => id).reverse();
  await sendRequest(desktop, 'revision', 'PUT /api/schedule/order', { revision, itemIds });
  expect(desktop.getSchedule().map(({ title }) => title)).toEqual([
    'John 3:16',
    'Sermon',
    'Doxology',
  ]);
});

test('Companion rows of every type have the same keys', async () => {
  const desktop = await startDesktop();
  for (const type of TITLED_ROW_TYPES) desktop.operator.addScheduleRow({ type, title: 'Row' });
  const { items } = await fetchJson(desktop, 'companion', 'GET /api/schedule');
  const keyLists = items.map(({ imagePath, ...row }) => Object.keys(row).sort().join());
  expect(new Set(keyLists).size).toBe(1);
});

test('every default picture and slide has its JPEG', () => {
  const images = [
    ...DEFAULT_FOLDERS.flatMap(({ pictures }) => pictures),
    ...DEFAULT_DECKS.flatMap(({ slides }) => slides),
  ];
  expect(images.filter(({ imagePath }) => !existsSync(imagePath))).toEqual([]);
});
