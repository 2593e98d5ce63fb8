import { PROTOCOLS, SHORT_TIMEOUT_MS, connect, getOutcome, waitUntil } from './support';

const COMMAND_FILTER = { method: 'POST', once: true };

async function connectWithLiveSong(protocol, options = {}) {
  const phone = await connect(protocol, options);
  phone.desktop.operator.showSong('Amazing Grace');
  await phone.waitForLiveItem({ kind: 'song' });
  phone.desktop.clearScreenHistory();
  const song = phone.getLiveItem();
  const tapSection = (sectionIndex, signal?) =>
    getOutcome(phone.project({ ...song, sectionIndex }, signal));
  const getShownIndexes = () =>
    phone.desktop.getScreenHistory().map((screen) => screen?.sectionIndex);
  return { ...phone, tapSection, getShownIndexes };
}

describe.each(PROTOCOLS)('screen commands over the %s API', (protocol) => {
  test('Clear reports an empty screen before resolving', async () => {
    const { desktop, client, getStatus } = await connectWithLiveSong(protocol, {
      delays: { clearFadeMs: 30 },
    });
    await client.clearScreen();
    expect(desktop.getScreen()).toBeNull();
    expect(getStatus()).toMatchObject({ projecting: false, current: null });
  });

  test('Clear succeeds on an empty screen', async () => {
    const { client } = await connect(protocol);
    expect(await getOutcome(client.clearScreen())).toBe('succeeded');
  });

  test('a tap during the fade-out of Clear ends on screen', async () => {
    const { desktop, client, tapSection } = await connectWithLiveSong(protocol, {
      delays: { clearFadeMs: 30 },
    });
    await Promise.all([client.clearScreen(), tapSection(1)]);
    expect(desktop.isIdle()).toBe(true);
    expect(desktop.getScreen()).toMatchObject({ sectionIndex: 1 });
  });

  test('commands arrive in tap order when the first is delayed', async () => {
    const { desktop, tapSection, getShownIndexes } = await connectWithLiveSong(protocol);
    desktop.faults.add({ type: 'delay', delayMs: 50, ...COMMAND_FILTER });
    await Promise.all([tapSection(1), tapSection(2)]);
    expect(getShownIndexes()).toEqual([1, 2]);
  });

  test('a waiting command is dropped when its signal aborts', async () => {
    const { desktop, tapSection, getShownIndexes } = await connectWithLiveSong(protocol);
    const hold = desktop.faults.add({ type: 'hold', ...COMMAND_FILTER });
    const controller = new AbortController();
    const outcomes = Promise.all([tapSection(1), tapSection(2, controller.signal), tapSection(3)]);
    await hold.matched;
    controller.abort();
    hold.release();
    expect(await outcomes).toEqual(['succeeded', 'cancelled', 'succeeded']);
    expect(getShownIndexes()).toEqual([1, 3]);
  });

  test('waiting commands are never sent after a connection failure', async () => {
    const { desktop, client, tapSection, getCommands } = await connectWithLiveSong(protocol);
    desktop.faults.add({ type: 'refuse', ...COMMAND_FILTER });
    expect(await Promise.all([1, 2, 3].map((index) => tapSection(index)))).toEqual(
      Array(3).fill('unreachable'),
    );
    await client.refreshStatus();
    expect(getCommands()).toHaveLength(1);
  });

  test('an unanswered command has an unknown outcome, and its waiter is not sent late', async () => {
    const timing = { requestTimeoutMs: SHORT_TIMEOUT_MS };
    const { desktop, tapSection, getCommands } = await connectWithLiveSong(protocol, { timing });
    desktop.faults.add({ type: 'stall', ...COMMAND_FILTER });
    expect(await Promise.all([tapSection(1), tapSection(2)])).toEqual([
      'outcomeUnknown',
      'timeout',
    ]);
    expect(getCommands()).toHaveLength(1);
  });

  test('a refused command does not stop the next one', async () => {
    const { desktop, tapSection } = await connectWithLiveSong(protocol);
    desktop.faults.add({ type: 'respond', status: 500, ...COMMAND_FILTER });
    expect(await Promise.all([tapSection(1), tapSection(2)])).toEqual(['serverError', 'succeeded']);
  });

  test('Clear and the poll wait for neither a stalled command nor stalled reads', async () => {
    const { desktop, client, tapSection, waitForLiveItem } = await connectWithLiveSong(protocol);
    const stall = desktop.faults.add({ type: 'stall', ...COMMAND_FILTER });
    desktop.faults.add({ type: 'stall', path: '/api/pictures' });
    const stalled = [
      tapSection(1),
      ...Array.from({ length: 6 }, () => getOutcome(client.fetchPictures())),
    ];
    await stall.matched;
    void getOutcome(client.clearScreen());
    const urgent = getOutcome(waitForLiveItem(null));
    expect(await Promise.race([urgent, ...stalled])).toBe('succeeded');
    expect(desktop.getRequests({ path: '/api/pictures' })).toHaveLength(2);
  });

  test('a poll that started before a command does not bring back the older state', async () => {
    const { desktop, client, tapSection, getLiveItem } = await connectWithLiveSong(protocol);
    const hold = desktop.faults.add({ type: 'holdResponse', path: '/api/status', once: true });
    const poll = client.refreshStatus();
    await hold.matched;
    await tapSection(2);
    hold.release();
    await poll;
    expect(getLiveItem().sectionIndex).toBe(2);
  });

  test("a command's late response does not undo a Clear", async () => {
    const { desktop, client, tapSection, getLiveItem } = await connectWithLiveSong(protocol, {
      timing: { confirmationTimeoutMs: SHORT_TIMEOUT_MS },
    });
    const hold = desktop.faults.add({ type: 'holdResponse', ...COMMAND_FILTER });
    const outcome = tapSection(1);
    await hold.matched;
    const cleared = client.clearScreen();
    await waitUntil(() => expect(desktop.getScreen()).toBeNull());
    hold.release();
    await Promise.all([outcome, cleared]);
    expect(getLiveItem()).toBeNull();
  });

  test('Clear is not confirmed when the command that it overtook arrives after it', async () => {
    const { desktop, client, tapSection, getLiveItem } = await connectWithLiveSong(protocol, {
      timing: { confirmationTimeoutMs: SHORT_TIMEOUT_MS },
    });
    const hold = desktop.faults.add({ type: 'hold', ...COMMAND_FILTER });
    void tapSection(1);
    await hold.matched;
    const outcome = getOutcome(client.clearScreen());
    await waitUntil(() => expect(desktop.getScreen()).toBeNull());
    hold.release();
    expect(await outcome).toBe('outcomeUnknown');
    expect(getLiveItem()).toMatchObject({ sectionIndex: 1 });
  });
});
