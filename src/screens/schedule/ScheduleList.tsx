import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { RefreshControl } from 'react-native-gesture-handler';
import { useScheduleStore } from '../../hooks/stores';
import { colors } from '../../theme/colors';
import { commonStyles, spacing } from '../../theme/layout';
import type { StepDirection } from '../../types/projection';
import type { Schedule, ScheduleItem } from '../../types/schedule';
import { getMovedItemIds, sortByItemIds } from '../../utils/scheduleOrder';
import { ScheduleRow } from './ScheduleRow';

// Larger than a scroll's or a swipe's own threshold, so that those start first.
const IDLE_ACTIVATION_DISTANCE = 20;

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

  function moveItem(fromIndex: number, toIndex: number): void {
    if (toIndex === fromIndex || toIndex < 0 || toIndex >= items.length) return;
    void reorderItems(getMovedItemIds(items, fromIndex, toIndex), revision);
  }

  function endDrag({ from, to }: DragEndParams<ScheduleItem>): void {
    moveItem(from, to);
    setDraggedSchedule(undefined);
  }

  function renderRow({ item, drag, isActive }: RenderItemParams<ScheduleItem>): ReactElement {
    function moveBy(direction: StepDirection): void {
      const index = items.findIndex(({ id }) => id === item.id);
      moveItem(index, index + direction);
    }
    return <ScheduleRow item={item} isDragged={isActive} onStartDrag={drag} onMove={moveBy} />;
  }

  return (
    <DraggableFlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      activationDistance={IDLE_ACTIVATION_DISTANCE}
      onDragBegin={() => setDraggedSchedule(latestSchedule)}
      onDragEnd={endDrag}
      refreshControl={
        <RefreshControl
          enabled={!draggedSchedule}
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
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 10, paddingBottom: spacing.lg } });
