import type { Protocol } from '../../dev/desktop/options';
import { createEnvironmentActions } from './createEnvironmentActions';
import { createTapActions } from './createTapActions';
import { describePosition, getReportedPosition } from './positions';
import { isScheduleEdit, ScheduleOracle } from './ScheduleOracle';
import { ScreenOracle } from './ScreenOracle';
import { advanceTime } from './simulation/clock';
import { isCommand } from './simulation/SimulatedNetwork';
import { startSimulation, type Simulation } from './simulation/startSimulation';
import { watchShownState } from './watchShownState';

// Covers the longest fault, a timeout, the retry interval and a poll.
const RECOVERY_DURATION_MS = 24_000;
const MAX_RECOVERY_ROUND_COUNT = 3;

function assertConverged(simulation: Simulation) {
  const { desktop, session, getConnection, getProjection, getSchedule } = simulation;
  expect(getConnection().state).toBe('online');
  expect(describePosition(simulation.getLiveItem())).toBe(getReportedPosition(desktop));
  expect(simulation.getRowIds()).toEqual(desktop.getRowIds());
  expect(getProjection().pendingCommand).toBeNull();
  expect(session.statusStore.getState().approvals).toEqual([]);
  expect(getSchedule()).toMatchObject({
    loadFailure: null,
    addingRefIds: [],
    removingItemIds: [],
    pendingOrder: null,
  });
}

/** Throws when the session breaks a rule during the scenario, or does not recover after it. */
export async function runScenario(protocol: Protocol, { steps, seed, latencyMs, delays }) {
  const simulation = await startSimulation(protocol, { seed, delays });
  const { desktop, network, notices, session } = simulation;
  const violations: string[] = [];
  const report = (violation) => void violations.push(`At ${Date.now()} ms: ${violation}`);
  const screenOracle = new ScreenOracle(simulation, report);
  const scheduleOracle = new ScheduleOracle(simulation, report);
  const tapActions = createTapActions(simulation, screenOracle, scheduleOracle);
  const environmentActions = createEnvironmentActions(simulation);
  let pendingTapCount = 0;
  let settledTapCount = 0;

  watchShownState(simulation, report);
  network.latencyMs = latencyMs;
  network.onArrival = (request) => screenOracle.checkArrival(request);
  network.onSend = (request) => {
    if (!isCommand(request)) return;
    (isScheduleEdit(request) ? scheduleOracle : screenOracle).checkSend(request);
  };

  function checkNotices() {
    if (notices.length > settledTapCount) report(`One tap caused ${JSON.stringify(notices)}`);
    settledTapCount = 0;
    for (const notice of notices.splice(0)) {
      if (notice.type === 'commandConfirmed') screenOracle.checkConfirmation();
      if (notice.type === 'itemAdded') scheduleOracle.checkAddedNotice(notice.title);
    }
  }

  async function runTap(action) {
    if (simulation.getConnection().state !== 'online') return;
    pendingTapCount += 1;
    await tapActions[action.type](action);
    pendingTapCount -= 1;
    settledTapCount += 1;
  }

  for (const [action, pauseMs] of steps) {
    if (action.type in tapActions) void runTap(action);
    else environmentActions[action.type](action);
    await advanceTime(pauseMs, checkNotices);
  }

  network.faults = [];
  desktop.access.setApprovalRequired(false);
  desktop.access.getPendingApprovals().forEach(({ id }) => desktop.access.allow(id));
  for (let round = 0; round < MAX_RECOVERY_ROUND_COUNT; round += 1) {
    await advanceTime(RECOVERY_DURATION_MS, checkNotices);
    // A deck load that the operator cancelled without an event ends only with its timeout.
    if (pendingTapCount === 0 && simulation.getLiveItem()?.kind !== 'unsupported') break;
  }
  expect(violations).toEqual([]);
  expect(pendingTapCount).toBe(0);
  assertConverged(simulation);

  session.close();
  await advanceTime(1_000);
  expect(jest.getTimerCount()).toBe(0);
  expect(desktop.sockets.openSockets.size).toBe(0);
}
