import { describePosition, getReportedPosition } from './positions';
import type { Simulation } from './simulation/startSimulation';

type Report = (violation: string) => void;

/** Returns the check that each shown value was the desktop's, and no older than the last one. */
function createHistoryCheck({ desktop }: Simulation, getValue: () => string, report: Report) {
  const history = [getValue()];
  desktop.state.addListener(() => history.push(getValue()));
  let shownIndex = 0;
  return (shownValue: string) => {
    const index = history.indexOf(shownValue, shownIndex);
    if (index >= 0) shownIndex = index;
    else report(`The phone shows ${shownValue}, which is outdated or was never reported`);
  };
}

/** Checks rules 4 to 6: reported state only, never older, and unchanged data keeps its identity. */
export function watchShownState(simulation: Simulation, report: Report) {
  const { desktop, session } = simulation;
  const checkLive = createHistoryCheck(simulation, () => getReportedPosition(desktop), report);
  const checkRows = createHistoryCheck(simulation, () => desktop.getRowIds().join(), report);

  function checkIdentity(name: string, value: unknown, previousValue: unknown) {
    if (value === previousValue || JSON.stringify(value) !== JSON.stringify(previousValue)) return;
    report(`${name} was replaced by an equal object`);
  }

  session.statusStore.subscribe(({ status }, previous) => {
    checkIdentity('status', status, previous.status);
    checkIdentity('status.current', status.current, previous.status.current);
    // An item whose lookup is slow is named without a position.
    const isLocated = status.current?.kind !== 'unsupported';
    if (isLocated) checkLive(describePosition(status.current));
  });
  session.scheduleStore.subscribe(({ schedule }, previous) => {
    checkIdentity('schedule', schedule, previous.schedule);
    checkIdentity('schedule.items', schedule.items, previous.schedule.items);
    checkRows(schedule.items.map(({ id }) => id).join());
  });
}
