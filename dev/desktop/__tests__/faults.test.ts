import { once } from 'node:events';
import { connectSocket, fetchJson, sendRequest, startDesktop, waitUntil } from './support';

const sendClear = (desktop) => sendRequest(desktop, 'revision', 'POST /api/clear');

async function startWithLiveSong() {
  const desktop = await startDesktop();
  desktop.operator.showSong('Amazing Grace');
  return desktop;
}

test('a fault added with once affects one request', async () => {
  const desktop = await startDesktop();
  desktop.faults.add({ type: 'respond', status: 500, path: '/api/clear', once: true });
  expect([(await sendClear(desktop)).status, (await sendClear(desktop)).status]).toEqual([
    500, 200,
  ]);
});

test.each([
  ['refuse', false],
  ['dropResponse', true],
])('%s fails the request, with applied=%s', async (type, isApplied) => {
  const desktop = await startWithLiveSong();
  desktop.faults.add({ type });
  await expect(sendClear(desktop)).rejects.toThrow('fetch failed');
  expect(desktop.getScreen() === null).toBe(isApplied);
});

test('a held request is applied on release', async () => {
  const desktop = await startWithLiveSong();
  const fault = desktop.faults.add({ type: 'hold' });
  const response = sendClear(desktop);
  await fault.matched;
  expect(desktop.getScreen()).not.toBeNull();
  fault.release();
  expect(await (await response).json()).toMatchObject({ projecting: false });
});

test('a held response reports the state from before it was held', async () => {
  const desktop = await startWithLiveSong();
  const fault = desktop.faults.add({ type: 'holdResponse' });
  const status = fetchJson(desktop, 'revision', 'GET /api/status');
  await fault.matched;
  desktop.operator.clearScreen();
  fault.release();
  expect(await status).toMatchObject({ projecting: true });
});

test('a truncated body is a complete response that is not JSON', async () => {
  const desktop = await startDesktop();
  desktop.faults.add({ type: 'truncateBody' });
  const text = await (await sendClear(desktop)).text();
  expect(() => JSON.parse(text)).toThrow(/JSON/);
});

test('an oversized response declares its length in the headers', async () => {
  const desktop = await startDesktop();
  desktop.faults.add({ type: 'oversized', contentLength: 1e9 });
  expect((await sendClear(desktop)).headers.get('content-length')).toBe('1000000000');
});

test('a fault on /ws refuses the upgrade', async () => {
  const desktop = await startDesktop();
  desktop.faults.add({ type: 'respond', status: 502, path: '/ws' });
  const [error] = await once(
    new WebSocket(`ws://127.0.0.1:${desktop.getPort('companion')}/ws`),
    'error',
  );
  expect(error.message).toContain('502');
});

test('a silenced socket stays open and misses events', async () => {
  const desktop = await startDesktop();
  const silenced = await connectSocket(desktop);
  desktop.faults.silenceSockets();
  const working = await connectSocket(desktop);
  desktop.operator.showSong('Amazing Grace');
  await waitUntil(() => working.getPayloads('live_state_changed').length === 2);
  expect([silenced.socket.readyState, silenced.getPayloads('live_state_changed')]).toEqual([
    WebSocket.OPEN,
    [],
  ]);
});
