import { createScheduleItem, isSamePosition } from '../../src/utils/projectedItem';
import { BLANK, describePosition } from './positions';
import type { ScheduleOracle } from './ScheduleOracle';
import type { ScreenOracle } from './ScreenOracle';
import type { Simulation } from './simulation/startSimulation';

/** What the user can tap while online. Each returns the store's promise, or nothing if disabled. */
export function createTapActions(
  { items, getProjection, getSchedule, getLiveItem, session }: Simulation,
  screenOracle: ScreenOracle,
  scheduleOracle: ScheduleOracle,
) {
  const getRows = () => getSchedule().schedule.items;
  const findRow = (rowIndex) => getRows()[rowIndex % getRows().length];

  return {
    tapItem({ kind, itemIndex, position }) {
      const item = items[kind](itemIndex, position);
      const pending = getProjection().pendingCommand;
      const isRepeat = pending?.type === 'projectItem' && isSamePosition(pending.item, item);
      if (!isRepeat) screenOracle.recordTap({ kind, target: describePosition(item) });
      return getProjection().projectItem(item);
    },
    tapRow({ rowIndex }) {
      const row = findRow(rowIndex);
      if (!row) return;
      const pending = getProjection().pendingCommand;
      const isRepeat = pending?.type === 'projectScheduleItem' && pending.itemId === row.id;
      if (!isRepeat) screenOracle.recordTap({ kind: row.kind, target: describePosition(row) });
      return getProjection().projectScheduleItem(row);
    },
    tapStep({ direction }) {
      if (getLiveItem()?.kind !== 'presentation') return;
      screenOracle.recordTap({ kind: 'step', target: null });
      return getProjection().stepSlide(direction);
    },
    tapClear() {
      screenOracle.recordTap({ kind: 'clear', target: BLANK });
      return getProjection().clearScreen();
    },
    tapAdd({ kind, itemIndex, position }) {
      const item = createScheduleItem(items[kind](itemIndex, position));
      const isRepeat = getSchedule().addingRefIds.includes(item.refId);
      if (!isRepeat) scheduleOracle.recordTap({ type: 'add', title: item.title });
      return getSchedule().addItem(item);
    },
    tapRemove({ rowIndex }) {
      const row = findRow(rowIndex);
      if (!row) return;
      const isRepeat = getSchedule().removingItemIds.includes(row.id);
      if (!isRepeat) scheduleOracle.recordTap({ type: 'remove', rowId: row.id });
      return getSchedule().removeItem(row.id);
    },
    dragRow({ rowIndex }) {
      const row = findRow(rowIndex);
      if (!row || !session.statusStore.getState().status.capabilities.canReorderItems) return;
      const itemIds = [...new Set([row, ...getRows()])].map(({ id }) => id);
      scheduleOracle.recordTap({ type: 'reorder' });
      return getSchedule().reorderItems(itemIds, getSchedule().schedule.revision);
    },
  };
}
