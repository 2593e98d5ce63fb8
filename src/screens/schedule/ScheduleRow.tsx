import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { GroupHeading } from '../../components/GroupHeading';
import { KindIcon } from '../../components/KindIcon';
import { RowText } from '../../components/ListRow';
import { describeItem, StateBadge, stateSurfaces } from '../../components/StateBadge';
import { TapTarget } from '../../components/TapTarget';
import { useScheduleStore, useStatusStore } from '../../hooks/stores';
import { useIsAvailable } from '../../hooks/useConnection';
import { useScheduleRow } from '../../hooks/useScheduleRow';
import { colors } from '../../theme/colors';
import { commonStyles, radii, sizes, spacing } from '../../theme/layout';
import type { StepDirection } from '../../types/projection';
import type { ScheduleItem } from '../../types/schedule';
import { DragHandle } from './DragHandle';
import { SwipeToRemove } from './SwipeToRemove';

interface ScheduleRowProps {
  item: ScheduleItem;
  isDragged: boolean;
  onStartDrag: () => void;
  onMove: (direction: StepDirection) => void;
}

export function ScheduleRow({
  item,
  isDragged,
  onStartDrag,
  onMove,
}: ScheduleRowProps): ReactElement {
  const { t } = useTranslation();
  const { state, detail, projectRow } = useScheduleRow(item);
  const removeItem = useScheduleStore((store) => store.removeItem);
  const isRemoving = useScheduleStore((store) => store.removingItemIds.includes(item.id));
  const canRemove = useIsAvailable('canRemoveItem') && !isRemoving;
  const canReorder = useIsAvailable('canReorderItems');
  // Offline the handle stays, disabled, so that the row keeps its layout.
  const hasHandle = useStatusStore((store) => store.status?.capabilities.canReorderItems ?? false);
  const removeRow = canRemove ? () => void removeItem(item.id) : undefined;

  const actions = [
    { name: 'remove', label: t('schedule.remove'), run: removeRow },
    { name: 'moveUp', label: t('schedule.moveUp'), run: canReorder ? () => onMove(-1) : undefined },
    {
      name: 'moveDown',
      label: t('schedule.moveDown'),
      run: canReorder ? () => onMove(1) : undefined,
    },
  ].filter((action) => action.run);
  const actionProps: AccessibilityProps = {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.run?.(),
  };

  if (item.kind === 'heading') {
    return (
      <SwipeToRemove title={item.title} onRemove={removeRow}>
        <View
          accessible
          role="heading"
          aria-label={item.title}
          {...actionProps}
          style={styles.heading}
        >
          <GroupHeading title={item.title} />
        </View>
      </SwipeToRemove>
    );
  }

  const inertDetail = item.isProjectable ? detail : `${detail} · ${t('schedule.computerOnly')}`;
  const rowDetail = isRemoving ? t('schedule.removing') : inertDetail;
  return (
    <SwipeToRemove title={item.title} onRemove={removeRow}>
      <View style={[styles.row, stateSurfaces[state], isDragged && styles.draggedRow]}>
        <TapTarget
          accessibilityLabel={describeItem(t, [item.title, rowDetail], state)}
          {...actionProps}
          onPress={isRemoving ? undefined : projectRow}
          style={[commonStyles.row, styles.target, hasHandle && styles.targetBesideHandle]}
        >
          <KindIcon kind={item.kind} unsupportedType={item.unsupportedType} />
          <RowText title={item.title} detail={rowDetail} isMuted={!projectRow || isRemoving} />
          <StateBadge state={state} />
        </TapTarget>
        {hasHandle && <DragHandle onStartDrag={canReorder ? onStartDrag : undefined} />}
      </View>
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.touchTarget + spacing.xs,
    justifyContent: 'flex-end',
    paddingHorizontal: 10,
    backgroundColor: colors.drawerBackground,
  },
  row: {
    flexDirection: 'row',
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.drawerBackground,
    backgroundColor: colors.drawerBackground,
  },
  draggedRow: { borderColor: colors.inputOutline, backgroundColor: colors.controlBackground },
  target: {
    flex: 1,
    minHeight: sizes.row - 2,
    gap: 10,
    paddingHorizontal: 9,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
  },
  targetBesideHandle: { paddingRight: 0 },
});
