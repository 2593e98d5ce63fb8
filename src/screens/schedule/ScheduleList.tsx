import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { RefreshControl } from 'react-native-gesture-handler';
import { useScheduleStore } from '../../hooks/stores';
import { useIsAvailable } from '../../hooks/useConnection';
import { colors } from '../../theme/colors';
import { commonStyles, sizes, spacing } from '../../theme/layout';
import type { Schedule, ScheduleItem } from '../../types/schedule';
import { getMovedItemIds, sortByItemIds } from '../../utils/scheduleOrder';
import { ScheduleRow } from './ScheduleRow';
import { useHandleDrag } from './useHandleDrag';
import { useSwipedRow } from './useSwipedRow';

// Below the thresholds of scrolling and pull-to-refresh (8 dp on Android), so that a drag wins.
const DRAG_ACTIVATION_DISTANCE = 4;
const LIST_PADDING = 10;

interface ScheduleListProps {
  schedule: Schedule;
  refreshing: boolean;
  onRefresh: () => void;
}

export function ScheduleList({ schedule, refreshing, onRefresh }: ScheduleListProps): ReactElement {
  const pendingOrder = useScheduleStore((store) => store.pendingOrder);
  const reorderItems = useScheduleStore((store) => store.reorderItems);
  const latestSchedule = useMemo(
    () =>
      pendingOrder ? { ...schedule, items: sortByItemIds(schedule.items, pendingOrder) } : schedule,
    [schedule, pendingOrder],
  );
  // A drag keeps the list and revision that it began with: a change meanwhile ends as a conflict.
  const [draggedSchedule, setDraggedSchedule] = useState<Schedule>();
  const { items, revision } = draggedSchedule ?? latestSchedule;
  const canReorder = useIsAvailable('canReorderItems');
  const setSwipedRow = useSwipedRow();
  const { listKey, onAnimValInit, setPendingDrag, resetActiveIndex } = useHandleDrag(() =>
    setDraggedSchedule(undefined),
  );

  const moveItem = useCallback(
    (fromIndex: number, toIndex: number) =>
      void reorderItems(getMovedItemIds(items, fromIndex, toIndex), revision),
    [items, revision, reorderItems],
  );

  // Stable while the rows are, so that the start of a drag renders one row and not all of them.
  const renderRow = useCallback(
    ({ item, drag, isActive }: RenderItemParams<ScheduleItem>) => {
      const index = items.indexOf(item);
      return (
        <ScheduleRow
          item={item}
          isDragged={isActive}
          onTouchHandle={() => setPendingDrag(drag)}
          registerOpenRow={setSwipedRow}
          onMoveUp={index > 0 ? () => moveItem(index, index - 1) : undefined}
          onMoveDown={index < items.length - 1 ? () => moveItem(index, index + 1) : undefined}
        />
      );
    },
    [items, moveItem, setPendingDrag, setSwipedRow],
  );

  /** Runs before a handle receives the same touch, and claims no touch itself. */
  function clearPendingDrag(): boolean {
    setPendingDrag(undefined);
    return false;
  }

  function beginDrag(): void {
    setSwipedRow(null);
    setDraggedSchedule(latestSchedule);
  }

  function endDrag({ from, to }: DragEndParams<ScheduleItem>): void {
    if (from === to) resetActiveIndex();
    else moveItem(from, to);
    setDraggedSchedule(undefined);
  }

  return (
    <View onStartShouldSetResponderCapture={clearPendingDrag} style={commonStyles.fill}>
      <DraggableFlatList
        key={listKey}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        // The pan covers the column of handles only, so everywhere else a touch scrolls or pulls.
        dragHitSlop={{ right: -LIST_PADDING, width: canReorder ? sizes.touchTarget : 0 }}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        onAnimValInit={onAnimValInit}
        onDragBegin={beginDrag}
        onDragEnd={endDrag}
        refreshControl={
          <RefreshControl
            refreshing={refreshing}
            onRefresh={onRefresh}
            tintColor={colors.secondaryForeground}
          />
        }
        initialNumToRender={15}
        windowSize={5}
        containerStyle={commonStyles.fill}
        style={commonStyles.fill}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: LIST_PADDING, paddingBottom: spacing.lg },
});
