import { PROTOCOLS, connect, createPhone, getOutcome, startDesktop, waitUntil } from './support';

test('a video over the Revision API is live content without a name', async () => {
  const { desktop, client, getLiveItem } = await connect('revision');
  desktop.operator.showVideo('Welcome');
  await client.refreshStatus();
  expect(getLiveItem()).toMatchObject({ kind: 'unsupported', title: '' });
});

describe.each(PROTOCOLS)('status over the %s API', (protocol) => {
  test('reports an empty screen and sends no command on connecting', async () => {
    const { getStatus, getCommands } = await connect(protocol);
    expect(getStatus()).toMatchObject({
      projecting: false,
      current: null,
      isVersionSupported: true,
      capabilities: { canControlScreen: true, canReorderItems: protocol === 'revision' },
    });
    expect(getCommands()).toEqual([]);
  });

  test('reports what was live before the phone connected in its first status', async () => {
    const desktop = await startDesktop();
    desktop.operator.showSong('Amazing Grace', 2);
    const { client, getStatuses, findSong } = await createPhone(desktop, protocol);
    await client.refreshStatus();
    const { refId } = await findSong('Amazing Grace');
    expect(getStatuses()).toMatchObject([
      { projecting: true, current: { refId, sectionIndex: 2 } },
    ]);
  });

  test('flags an unsupported version and still works', async () => {
    const { getStatus, client } = await connect(protocol, {
      revisionVersion: '30.1',
      companionVersion: '26.9.200',
    });
    expect(getStatus().isVersionSupported).toBe(false);
    expect(await client.fetchSongs()).not.toEqual([]);
  });

  test('ignores unknown fields', async () => {
    const { desktop, client, getStatus } = await connect(protocol);
    const status =
      protocol === 'revision'
        ? { name: 'PC', version: '3.9', projecting: false, current: null, scheduleRevision: 1 }
        : { appVersion: '27.0.1' };
    desktop.faults.add({
      type: 'respond',
      status: 200,
      path: '/api/status',
      body: JSON.stringify({ ...status, theme: {} }),
    });
    await client.refreshStatus();
    expect(getStatus()).toMatchObject({
      version: status.version ?? status.appVersion,
      isVersionSupported: true,
    });
  });

  test('rejects when the other protocol answers at the address', async () => {
    const { desktop, client } = await connect(protocol);
    const [revisionPort, companionPort] = [
      desktop.getPort('companion'),
      desktop.getPort('revision'),
    ];
    await desktop.stop();
    await desktop.start({ revisionPort, companionPort });
    await waitUntil(async () =>
      expect(await getOutcome(client.refreshStatus())).toBe('notPresentationProgram'),
    );
  });

  test('recovers after an outage with the true state and sends no command', async () => {
    const { desktop, client, waitForLiveItem, getCommands } = await connect(protocol);
    await desktop.stop();
    expect(await getOutcome(client.refreshStatus())).toBe('unreachable');
    client.suspend();
    desktop.operator.showVerse('John 3:16');
    await desktop.start();
    await waitForLiveItem({ title: 'John 3:16' });
    expect(getCommands()).toEqual([]);
  });

  test('discards a status that was requested before a suspension', async () => {
    const { desktop, client, events } = await connect(protocol);
    const hold = desktop.faults.add({ type: 'holdResponse', path: '/api/status' });
    const outcome = getOutcome(client.refreshStatus());
    await hold.matched;
    client.suspend();
    events.length = 0;
    hold.release();
    expect(await outcome).toBe('cancelled');
    expect(events).toEqual([]);
  });

  test('forgets the live item when the desktop restarts', async () => {
    const { desktop, waitForLiveItem, getStatus } = await connect(protocol);
    desktop.operator.showVerse('John 3:16');
    await waitForLiveItem({ kind: 'bible' });
    await desktop.restart();
    await waitForLiveItem(null);
    expect(getStatus().projecting).toBe(false);
  });

  test('close cancels requests, closes the socket and emits nothing more', async () => {
    const { desktop, client, events } = await connect(protocol);
    const stall = desktop.faults.add({ type: 'stall', path: '/api/songs' });
    const outcome = getOutcome(client.fetchSongs());
    await stall.matched;
    events.length = 0;
    client.close();
    client.close();
    expect(await outcome).toBe('cancelled');
    expect(await getOutcome(client.refreshStatus())).toBe('cancelled');
    await waitUntil(() => expect(desktop.getOpenSocketCount()).toBe(0));
    expect(events).toEqual([]);
  });
});
