import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useScheduleStore } from '../hooks/stores';
import { useIsAvailable, useIsForbidden } from '../hooks/useConnection';
import { usePendingItem } from '../hooks/useLiveItem';
import { useProjectItem } from '../hooks/useProjectItem';
import { commonStyles, spacing } from '../theme/layout';
import type { ProjectedItemRef } from '../types/projection';
import { createScheduleItem, isSamePosition } from '../utils/projectedItem';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

interface ItemActionsProps {
  /** Null disables the buttons. */
  item: ProjectedItemRef | null;
  onAction?: () => void;
}

export function AddToScheduleButton(
  props: ItemActionsProps & { style?: StyleProp<ViewStyle> },
): ReactElement {
  const { t } = useTranslation();
  const { item, onAction, style } = props;
  const canAddItem = useIsAvailable('canAddItem');
  const addItem = useScheduleStore((store) => store.addItem);
  const isAdding = useScheduleStore(
    (store) => item !== null && store.addingRefIds.includes(item.refId),
  );

  function addToSchedule(itemRef: ProjectedItemRef): void {
    void addItem(createScheduleItem(itemRef));
    onAction?.();
  }

  return (
    <ActionButton
      label={t('common.addToSchedule')}
      icon="playlist-plus"
      isBusy={isAdding}
      onPress={item && canAddItem ? () => addToSchedule(item) : undefined}
      style={style}
    />
  );
}

/** The reason that Add to schedule is disabled, when it is the desktop's decision. */
export function AddRestrictionNote(): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsForbidden('canAddItem')) return null;
  return <AppText variant="secondary">{t('permission.canAddItem')}</AppText>;
}

export function ItemActions({ item, onAction }: ItemActionsProps): ReactElement {
  const { t } = useTranslation();
  const projectItem = useProjectItem(item);
  const pendingItem = usePendingItem();
  const isProjecting = item !== null && pendingItem !== null && isSamePosition(pendingItem, item);

  function handleProject(): void {
    projectItem?.();
    onAction?.();
  }

  return (
    <View style={styles.actions}>
      <View style={commonStyles.buttonRow}>
        <ActionButton
          label={t('common.project')}
          variant="primary"
          icon="play"
          isBusy={isProjecting}
          onPress={projectItem && handleProject}
          style={styles.project}
        />
        <AddToScheduleButton item={item} onAction={onAction} style={styles.add} />
      </View>
      <AddRestrictionNote />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  project: { flex: 4, paddingHorizontal: spacing.xs },
  add: { flex: 5, paddingHorizontal: spacing.xs },
});
