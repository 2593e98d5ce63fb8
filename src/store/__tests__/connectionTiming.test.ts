import { advanceTime } from '../../../tests/property/simulation/clock';
import {
  openSimulation,
  PROTOCOLS,
  startSimulation,
} from '../../../tests/property/simulation/startSimulation';

function getPollTimes(network) {
  return network.getRequests({ path: '/api/status' }).map(({ sentAt }) => sentAt);
}

describe.each(PROTOCOLS)('the connection over the %s API, in simulated time', (protocol) => {
  test('an unanswered first status call ends offline after 3 s', async () => {
    const faults = [{ path: '/api/status', requestDelayMs: Infinity }];
    const { getConnection } = openSimulation(protocol, { faults });
    await advanceTime(2_950);
    expect(getConnection().state).toBe('connecting');
    await advanceTime(100);
    expect(getConnection()).toMatchObject({ state: 'offline', failure: 'timeout' });
  });

  test('any other call times out after 5 s', async () => {
    const { network, getSchedule } = await startSimulation(protocol);
    network.faults.push({ path: '/api/schedule', requestDelayMs: Infinity });
    void getSchedule().refreshSchedule();
    await advanceTime(4_999);
    expect(getSchedule().loadFailure).toBeNull();
    await advanceTime(2);
    expect(getSchedule().loadFailure).toBe('timeout');
  });

  test('the status is polled every 2 s', async () => {
    const { network } = await startSimulation(protocol);
    await advanceTime(6_000);
    expect(getPollTimes(network).slice(-3)).toEqual([2_000, 4_000, 6_000]);
  });

  test('failed polls that are not consecutive keep the app online', async () => {
    const { network, session } = await startSimulation(protocol);
    const states = new Set();
    session.connectionStore.subscribe(({ state }) => states.add(state));
    for (let round = 0; round < 3; round += 1) {
      network.faults.push({ path: '/api/status', status: 500 });
      await advanceTime(4_000);
    }
    expect([...states]).toEqual(['online']);
  });

  test('two consecutive failed polls take the app offline', async () => {
    const { network, getConnection } = await startSimulation(protocol);
    network.faults.push({ path: '/api/status', status: 500, count: 2 });
    await advanceTime(2_000);
    expect(getConnection().state).toBe('online');
    await advanceTime(2_000);
    expect(getConnection().state).toBe('offline');
  });

  test('the app is offline within 5 s of the desktop stopping just after a poll', async () => {
    const { network, getConnection } = await startSimulation(protocol);
    await advanceTime(1_100);
    network.stopDesktop();
    await advanceTime(5_000);
    expect(getConnection().state).toBe('offline');
  });

  test('an offline app retries every 10 s, and connects when the desktop is back', async () => {
    const { desktop, network, getConnection } = openSimulation(protocol);
    network.latencyMs = 0;
    network.stopDesktop();
    await advanceTime(25_000);
    expect(getPollTimes(network).map((time) => Math.round(time / 100) * 100)).toEqual([
      0, 10_000, 20_000,
    ]);
    desktop.start();
    await advanceTime(5_100);
    expect(getConnection().state).toBe('online');
  });

  test('a change just after a poll reaches the phone within 3 s', async () => {
    const { desktop, getLiveItem, getRowIds } = await startSimulation(protocol);
    await advanceTime(1_100);
    desktop.operator.removeScheduleRow(0);
    desktop.operator.showSong('Beta');
    await advanceTime(3_000);
    expect(getRowIds()).toEqual(desktop.getRowIds());
    expect(getLiveItem().title).toBe('Beta');
  });

  test('the background sends nothing, and the foreground connects at once', async () => {
    const { network, getConnection } = await startSimulation(protocol);
    const requestCount = network.requests.length;
    getConnection().pausePolling();
    await advanceTime(60_000);
    expect(network.requests).toHaveLength(requestCount);
    getConnection().resumePolling();
    await advanceTime(200);
    expect(getConnection().state).toBe('online');
  });
});

test('a socket that closes after each reopening is reopened at the pace of the poll', async () => {
  const { network } = await startSimulation('companion');
  setInterval(() => network.dropSockets(), 150);
  await advanceTime(20_000);
  expect(network.getRequests({ path: '/ws' }).length).toBeLessThanOrEqual(21);
});
