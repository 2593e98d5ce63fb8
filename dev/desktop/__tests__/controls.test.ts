import { isLocalRequest } from '../control/isLocalRequest';
import { sendRequest, startDesktop } from './support';

const VERSE = { type: 'bible', reference: 'John 3:16' };
const SHOW_ITEM = 'POST /control/actions/showItem';

test.each([
  ['127.0.0.1', { host: '127.0.0.1:8080' }, true],
  ['::ffff:127.0.0.1', { host: 'localhost:8080', origin: 'http://localhost:8080' }, true],
  ['192.168.1.20', { host: '127.0.0.1:8080' }, false],
  ['127.0.0.1', { host: '127.0.0.1.site.example:8080' }, false],
  ['127.0.0.1', { host: '127.0.0.1:8080', origin: 'null' }, false],
])('a request from %s with %j has isLocal=%s', (remoteAddress, headers, expected) => {
  expect(isLocalRequest(remoteAddress, headers)).toBe(expected);
});

test('a control works while every API request stalls', async () => {
  const desktop = await startDesktop();
  desktop.faults.add({ type: 'stall' });
  await sendRequest(desktop, 'companion', SHOW_ITEM, VERSE);
  expect(desktop.getScreen().title).toBe('John 3:16');
});

test('a control refuses another origin', async () => {
  const desktop = await startDesktop();
  const headers = { Origin: 'http://127.0.0.1:8081' };
  const response = await sendRequest(desktop, 'revision', SHOW_ITEM, VERSE, { headers });
  expect([response.status, desktop.getScreen()]).toEqual([403, null]);
});

test('a control names a reference that does not exist', async () => {
  const desktop = await startDesktop();
  const response = await sendRequest(desktop, 'revision', SHOW_ITEM, {
    ...VERSE,
    reference: 'Jon 3',
  });
  expect([response.status, await response.text()]).toEqual([400, 'No book matches "Jon 3"']);
});
