import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { GroupHeading } from '../../components/GroupHeading';
import { KindIcon } from '../../components/KindIcon';
import { RowText } from '../../components/RowText';
import { describeItem, stateSurfaces } from '../../components/itemState';
import { TapTarget } from '../../components/TapTarget';
import { useScheduleStore, useStatusStore } from '../../hooks/stores';
import { useIsAvailable } from '../../hooks/useConnection';
import { useScheduleRow } from '../../hooks/useScheduleRow';
import { colors } from '../../theme/colors';
import { commonStyles, radii, sizes, spacing } from '../../theme/layout';
import type { ScheduleItem } from '../../types/schedule';
import { DragHandle } from './DragHandle';
import { SwipeToRemove } from './SwipeToRemove';

interface ScheduleRowProps {
  item: ScheduleItem;
  isDragged: boolean;
  onTouchHandle: () => void;
  registerOpenRow: (row: SwipeableMethods | null) => void;
  /** Undefined for the first row. */
  onMoveUp: (() => void) | undefined;
  /** Undefined for the last row. */
  onMoveDown: (() => void) | undefined;
}

export function ScheduleRow(props: ScheduleRowProps): ReactElement {
  const { t } = useTranslation();
  const { item, isDragged, onTouchHandle, registerOpenRow, onMoveUp, onMoveDown } = props;
  const { state, detail, projectRow } = useScheduleRow(item);
  const removeItem = useScheduleStore((store) => store.removeItem);
  const isRemoving = useScheduleStore((store) => store.removingItemIds.includes(item.id));
  const canRemove = useIsAvailable('canRemoveItem') && !isRemoving;
  const canReorder = useIsAvailable('canReorderItems');
  // Offline the handle stays, disabled, so that the row keeps its layout.
  const hasHandle = useStatusStore((store) => store.status?.capabilities.canReorderItems ?? false);
  const removeRow = canRemove ? () => void removeItem(item.id) : undefined;
  const [isSwiped, setIsSwiped] = useState(false);
  const swipeProps = {
    title: item.title,
    isOpen: isSwiped,
    onOpenChange: setIsSwiped,
    registerOpenRow,
    onRemove: removeRow,
  };

  const actions = [
    { name: 'remove', label: t('schedule.remove'), run: removeRow },
    { name: 'moveUp', label: t('schedule.moveUp'), run: canReorder ? onMoveUp : undefined },
    { name: 'moveDown', label: t('schedule.moveDown'), run: canReorder ? onMoveDown : undefined },
  ].filter((action) => action.run);
  const actionProps: AccessibilityProps = {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.run?.(),
  };

  if (item.kind === 'heading') {
    return (
      <SwipeToRemove {...swipeProps}>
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

  const itemDetail = item.isProjectable ? detail : `${detail} · ${t('schedule.computerOnly')}`;
  const rowDetail = isRemoving ? t('schedule.removing') : itemDetail;
  return (
    <SwipeToRemove {...swipeProps}>
      <View style={[styles.row, stateSurfaces[state], isDragged && styles.draggedRow]}>
        <TapTarget
          accessibilityLabel={describeItem(t, [item.title, rowDetail], state)}
          {...actionProps}
          // Neither a swipe nor the tap that closes the row may project it.
          onPress={isRemoving || isSwiped ? undefined : projectRow}
          style={[commonStyles.row, styles.target, hasHandle && styles.targetBesideHandle]}
        >
          <KindIcon kind={item.kind} unsupportedType={item.unsupportedType} />
          <RowText
            state={state}
            title={item.title}
            detail={rowDetail}
            isMuted={!projectRow || isRemoving}
          />
        </TapTarget>
        {hasHandle && <DragHandle onTouch={canReorder ? onTouchHandle : undefined} />}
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
