import { buildSong } from '../../../dev/fixtures/builders';
import { connect, createPhone, getOutcome, startDesktop, waitUntil } from '../support';

const CHANNEL_CLOSED = { type: 'channelClosed' };

test('emits a pushed change without a poll', async () => {
  const { desktop, getLiveItem } = await connect('companion');
  desktop.operator.showVerse('John 3:16');
  await waitUntil(() => expect(getLiveItem()).toMatchObject({ title: 'John 3:16' }));
});

test('emits nothing for media ticks and unknown events', async () => {
  const { desktop, client, events, waitForLiveItem } = await connect('companion');
  desktop.operator.showVideo('Welcome');
  await waitForLiveItem({ kind: 'unsupported', unsupportedType: 'media', title: 'Welcome.mp4' });
  events.length = 0;
  desktop.operator.emitMediaState();
  desktop.faults.sendRawFrame('{"type":"verse_split_changed","payload":"{}"}');
  await client.refreshStatus();
  expect(events).toHaveLength(1);
});

test.each([
  ['songs', (operator) => operator.addSong(buildSong())],
  ['translations', (operator) => operator.setTranslations([])],
  ['pictures', (operator) => operator.openFolder('Harvest')],
  ['pictures', (operator) => operator.addScheduleRow({ type: 'picture', folder: 'Harvest' })],
  ['presentations', (operator) => operator.openDeck('The Good Shepherd')],
  ['presentations', (operator) => operator.removeScheduleRow(0)],
])('announces a change of %s (case %#)', async (listName, changeDesktop) => {
  const { desktop, events } = await connect('companion');
  expect(events).toHaveLength(1);
  changeDesktop(desktop.operator);
  await waitUntil(() => expect(events).toContainEqual({ type: 'listChanged', listName }));
});

test('keeps one socket through concurrent polls', async () => {
  const { desktop, client } = await createPhone(await startDesktop(), 'companion');
  await Promise.all([client.refreshStatus(), client.refreshStatus()]);
  await client.refreshStatus();
  expect(desktop.getRequests({ path: '/ws' })).toHaveLength(1);
});

test('reports a dropped socket, and announces every list after reopening it', async () => {
  const { desktop, client, events } = await connect('companion');
  desktop.faults.dropSockets();
  await waitUntil(() => expect(events).toContainEqual(CHANNEL_CLOSED));
  await client.refreshStatus();
  expect(events.filter(({ type }) => type === 'listChanged')).toHaveLength(5);
});

test('replaces a half-open socket within one poll', async () => {
  const { desktop, client, getLiveItem } = await connect('companion', {
    timing: { statusTimeoutMs: 1_000 },
  });
  desktop.faults.silenceSockets();
  desktop.operator.showVerse('John 3:16');
  await client.refreshStatus();
  expect(getLiveItem()).toMatchObject({ title: 'John 3:16' });
});

test('resynchronises after a malformed live state', async () => {
  const { desktop, events } = await connect('companion');
  desktop.faults.sendRawFrame('{"type":"live_state_changed","payload":""}');
  await waitUntil(() => expect(events).toContainEqual(CHANNEL_CLOSED));
});

test('reports a refused upgrade and emits no status', async () => {
  const { desktop, client, events } = await createPhone(await startDesktop(), 'companion');
  desktop.faults.add({ type: 'respond', status: 502, path: '/ws' });
  expect(await getOutcome(client.refreshStatus())).toBe('liveUpdatesRefused');
  expect(events).toEqual([]);
});

test('reports a blocked phone on an open socket and on a new one', async () => {
  const { desktop, client } = await connect('companion');
  desktop.access.setBlocked(true);
  expect(await getOutcome(client.refreshStatus())).toBe('blocked');
  expect(await getOutcome(client.refreshStatus())).toBe('blocked');
});

test('reports a key that was changed on the desktop', async () => {
  const { desktop, client } = await connect('companion', { apiKey: 'old' });
  desktop.access.setApiKey('new');
  expect(await getOutcome(client.refreshStatus())).toBe('invalidKey');
});

test('suspend closes the socket silently, and a poll in flight does not reopen it', async () => {
  const { desktop, client, events } = await connect('companion');
  const outcome = getOutcome(client.refreshStatus());
  client.suspend();
  expect(await outcome).toBe('cancelled');
  await waitUntil(() => expect(desktop.getOpenSocketCount()).toBe(0));
  expect(events).toHaveLength(1);
});

test('sends no command that depends on the live state while suspended', async () => {
  const { client, findSong, project, getCommands } = await connect('companion');
  const song = await findSong('Amazing Grace');
  client.suspend();
  expect(await getOutcome(project(song))).toBe('unreachable');
  expect(getCommands()).toEqual([]);
});

test('reports missing permissions as capabilities and as refusals', async () => {
  const { desktop, client, getStatus } = await connect('companion');
  desktop.access.setPermission('canPresent', false);
  desktop.access.setPermission('canRemoveFromSchedule', false);
  await client.refreshStatus();
  expect(getStatus().capabilities).toMatchObject({
    canControlScreen: false,
    canProjectItem: true,
    canAddItem: true,
    canRemoveItem: false,
  });
  const { items, revision } = await client.fetchSchedule();
  expect(await getOutcome(client.clearScreen())).toBe('notPermitted');
  expect(await getOutcome(client.removeScheduleItem(items[0].id, revision))).toBe('notPermitted');
});
