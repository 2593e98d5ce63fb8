import { advanceTime } from '../../../tests/property/simulation/clock';
import { PROTOCOLS, startSimulation } from '../../../tests/property/simulation/startSimulation';
import { createScheduleItem } from '../../utils/projectedItem';

const SCHEDULE_READ = { method: 'GET', path: '/api/schedule' };

async function startEditing(protocol) {
  const simulation = await startSimulation(protocol);
  const { session, items, getSchedule } = simulation;
  const shownRowCounts = [simulation.getRowIds().length];
  session.scheduleStore.subscribe(({ schedule }) => {
    if (schedule.items.length !== shownRowCounts.at(-1)) shownRowCounts.push(schedule.items.length);
  });
  const addVerse = (position) =>
    void getSchedule().addItem(createScheduleItem(items.bible(0, position)));
  return { ...simulation, shownRowCounts, addVerse };
}

describe.each(PROTOCOLS)('the schedule over the %s API', (protocol) => {
  test('two quick adds both arrive, in order and without a conflict', async () => {
    const { addVerse, getSchedule, notices } = await startEditing(protocol);
    addVerse(1);
    addVerse(2);
    await advanceTime(1_000);
    const titles = getSchedule().schedule.items.map(({ title }) => title);
    expect(titles.slice(-2)).toEqual(['John 1:2', 'John 1:3']);
    expect(notices).toMatchObject([{ type: 'itemAdded' }, { type: 'itemAdded' }]);
  });

  test('a repeated tap on a pending add sends nothing', async () => {
    const { addVerse, network } = await startEditing(protocol);
    addVerse(1);
    addVerse(1);
    await advanceTime(1_000);
    expect(network.getCommands()).toHaveLength(1);
  });

  test('an add whose response is lost is not repeated, and its row appears once', async () => {
    const { addVerse, network, notices, shownRowCounts } = await startEditing(protocol);
    network.faults.push({ method: 'POST', resetPhase: 'response' });
    addVerse(1);
    await advanceTime(15_000);
    expect(notices).toEqual([{ type: 'failed', failure: 'outcomeUnknown' }]);
    expect(shownRowCounts).toEqual([7, 8]);
  });

  test('an edit that waits when the app goes offline is never sent', async () => {
    const { addVerse, network, notices, getConnection } = await startEditing(protocol);
    network.faults.push({ method: 'POST', responseDelayMs: 400 });
    addVerse(1);
    addVerse(2);
    await advanceTime(100);
    getConnection().pausePolling();
    getConnection().resumePolling();
    await advanceTime(5_000);
    expect(network.getCommands()).toHaveLength(1);
    expect(notices).toContainEqual({ type: 'failed', failure: 'timeout' });
  });

  test("a refresh that an edit overtook does not remove the edit's row", async () => {
    const { addVerse, network, getSchedule, shownRowCounts } = await startEditing(protocol);
    network.faults.push({ ...SCHEDULE_READ, responseDelayMs: 500 });
    void getSchedule().refreshSchedule();
    await advanceTime(100);
    addVerse(1);
    await advanceTime(3_000);
    expect(shownRowCounts).toEqual([7, 8]);
  });

  test('a later refresh with an earlier answer does not bring a removed row back', async () => {
    const { desktop, network, getSchedule, shownRowCounts } = await startEditing(protocol);
    network.faults.push({ ...SCHEDULE_READ, requestDelayMs: 200 });
    network.faults.push({ ...SCHEDULE_READ, responseDelayMs: 500 });
    void getSchedule().refreshSchedule();
    void getSchedule().refreshSchedule();
    await advanceTime(100);
    desktop.operator.removeScheduleRow(0);
    await advanceTime(3_000);
    expect(shownRowCounts).toEqual([7, 6]);
  });

  test('a restarted desktop with a lower revision replaces the schedule', async () => {
    const { desktop, network, getRowIds } = await startEditing(protocol);
    network.stopDesktop();
    desktop.operator.removeScheduleRow(0);
    await advanceTime(5_000);
    desktop.start();
    await advanceTime(10_000);
    expect(getRowIds()).toEqual(desktop.getRowIds());
  });

  test('a load that keeps stalling is repeated one request at a time', async () => {
    const { desktop, network, getRowIds } = await startEditing(protocol);
    const stall = { ...SCHEDULE_READ, requestDelayMs: Infinity, count: Infinity };
    network.faults.push(stall);
    network.requests.length = 0;
    desktop.operator.removeScheduleRow(0);
    for (let second = 0; second < 60; second += 1) {
      desktop.operator.showSong('Alpha', second % 2);
      await advanceTime(1_000);
    }
    expect(network.getRequests(SCHEDULE_READ).length).toBeLessThanOrEqual(12);
    stall.count = 0;
    await advanceTime(8_000);
    expect(getRowIds()).toEqual(desktop.getRowIds());
  });

  test('the cursor finds a live row that arrives after the status', async () => {
    const { desktop, getSchedule } = await startEditing(protocol);
    const row = desktop.operator.addScheduleRow({ type: 'song', song: 'Gamma' });
    desktop.operator.showScheduleRow(row.id);
    await advanceTime(3_000);
    expect(getSchedule().cursorItemId).toBe(row.id);
  });

  test('the cursor stays when the live song is added at the end', async () => {
    const { desktop, getSchedule } = await startEditing(protocol);
    desktop.operator.showSong('Gamma');
    await advanceTime(3_000);
    desktop.operator.addScheduleRow({ type: 'song', song: 'Gamma' });
    await advanceTime(3_000);
    expect(getSchedule().cursorItemId).toBeNull();
  });
});

test('a late push does not replace the newer schedule of a refresh', async () => {
  const { desktop, network, getSchedule, shownRowCounts } = await startEditing('companion');
  desktop.operator.removeScheduleRow(0);
  network.sockets.forEach((socket) => socket.delayEvents(300));
  desktop.operator.removeScheduleRow(0);
  network.sockets.forEach((socket) => socket.delayEvents(900));
  desktop.operator.removeScheduleRow(0);
  void getSchedule().refreshSchedule();
  await advanceTime(3_000);
  expect(shownRowCounts).toEqual([...shownRowCounts].sort((first, second) => second - first));
  expect(shownRowCounts.at(-1)).toBe(4);
});
