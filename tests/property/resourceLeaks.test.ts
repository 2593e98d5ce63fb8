import { createScheduleItem } from '../../src/utils/projectedItem';
import { advanceTime } from './simulation/clock';
import { PROTOCOLS, startSimulation, type Simulation } from './simulation/startSimulation';

const ROUND_DURATION_MS = 120_000;
const ROUND_COUNT = (3 * 60 * 60_000) / ROUND_DURATION_MS;
const PAUSE_MS = 8_000;

/** Listeners of a signal that has aborted are released with it, so only the others count. */
function trackAbortListeners() {
  const listenersBySignal = new Map<AbortSignal, Set<unknown>>();
  const { prototype } = AbortSignal;
  const { addEventListener, removeEventListener } = prototype;
  prototype.addEventListener = function (type, listener) {
    listenersBySignal.set(this, (listenersBySignal.get(this) ?? new Set()).add(listener));
    addEventListener.call(this, type, listener);
  };
  prototype.removeEventListener = function (type, listener) {
    listenersBySignal.get(this)?.delete(listener);
    removeEventListener.call(this, type, listener);
  };
  return () =>
    [...listenersBySignal].flatMap(([signal, listeners]) => (signal.aborted ? [] : [...listeners]))
      .length;
}

afterEach(() => {
  // Both methods are inherited from EventTarget.
  delete AbortSignal.prototype.addEventListener;
  delete AbortSignal.prototype.removeEventListener;
});

/** Two minutes of a service: every kind of command, and every kind of interruption. */
async function runRound(simulation: Simulation) {
  const { desktop, network, items, getConnection, getProjection, getSchedule } = simulation;
  const actions = [
    () => getProjection().projectItem(items.song(1, 2)),
    () => network.dropSockets(),
    () => getProjection().projectItem(items.presentation(1, 1)),
    () => getProjection().stepSlide(1),
    () => network.sockets.forEach((socket) => socket.silence()),
    () => getSchedule().addItem(createScheduleItem(items.song(2))),
    () => getSchedule().removeItem(desktop.getRowIds().at(-1)),
    () => getConnection().pausePolling(),
    () => getConnection().resumePolling(),
    () => getProjection().projectItem(items.picture(0, 1)),
    () => getProjection().projectItem(items.bible(0, 1)),
    () => getProjection().clearScreen(),
    () => (network.outageEndsAt = Date.now() + 10_000),
  ];
  for (const action of actions) {
    void action();
    await advanceTime(PAUSE_MS);
  }
  await advanceTime(ROUND_DURATION_MS - actions.length * PAUSE_MS);
  // Counts are taken between two polls.
  getConnection().checkConnection();
  await advanceTime(500);
}

test.each(PROTOCOLS)(
  'three simulated hours over the %s API leak no timer, listener or socket',
  async (protocol) => {
    const countAbortListeners = trackAbortListeners();
    const simulation = await startSimulation(protocol);
    const { desktop, network, session, notices } = simulation;
    const countResources = () => ({
      timerCount: jest.getTimerCount(),
      listenerCount: countAbortListeners(),
      requestCount: network.openRequests.size,
      phoneSocketCount: network.sockets.size,
      desktopSocketCount: desktop.sockets.openSockets.size,
    });
    const socketCount = protocol === 'companion' ? 1 : 0;
    const noResources = { timerCount: 0, listenerCount: 0, requestCount: 0 };

    for (let round = 0; round < ROUND_COUNT; round += 1) await runRound(simulation);
    expect(notices.filter(({ type }) => type !== 'failed')).toHaveLength(ROUND_COUNT * 7);
    // The one timer is the next poll.
    expect(countResources()).toEqual({
      ...noResources,
      timerCount: 1,
      phoneSocketCount: socketCount,
      desktopSocketCount: socketCount,
    });

    session.close();
    await advanceTime(100);
    expect(countResources()).toEqual({
      ...noResources,
      phoneSocketCount: 0,
      desktopSocketCount: 0,
    });
  },
  120_000,
);
