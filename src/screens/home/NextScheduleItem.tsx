import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { GroupHeading } from '../../components/GroupHeading';
import { KindIcon } from '../../components/KindIcon';
import { RowText } from '../../components/RowText';
import { stateSurfaces } from '../../components/itemState';
import { useScheduleStore } from '../../hooks/stores';
import { useScheduleRow } from '../../hooks/useScheduleRow';
import { commonStyles, spacing } from '../../theme/layout';
import type { ScheduleItem } from '../../types/schedule';
import { findNextScheduleItem } from '../../utils/scheduleCursor';
import { getContentItems } from '../../utils/scheduleOrder';

function NextItemPanel({ item }: { item: ScheduleItem }): ReactElement {
  const { t } = useTranslation();
  const { state, detail, projectRow } = useScheduleRow(item);
  return (
    <View style={[commonStyles.panel, styles.panel, stateSurfaces[state]]}>
      <View style={styles.item}>
        <KindIcon kind={item.kind} unsupportedType={item.unsupportedType} />
        <RowText title={item.title} detail={detail} />
      </View>
      <ActionButton
        label={t('common.project')}
        accessibilityLabel={t('common.projectItem', { title: item.title })}
        icon="play"
        isBusy={state === 'pending' || state === 'waiting'}
        onPress={projectRow}
      />
    </View>
  );
}

export function NextScheduleItem(): ReactElement | null {
  const { t } = useTranslation();
  const items = useScheduleStore((store) => store.schedule?.items);
  const cursorItemId = useScheduleStore((store) => store.cursorItemId);
  const nextItem = items && findNextScheduleItem(items, cursorItemId);
  if (!nextItem) return null;

  const contentItems = getContentItems(items);
  const position = t('common.position', {
    position: contentItems.indexOf(nextItem) + 1,
    total: contentItems.length,
  });
  return (
    <DoubleTapGuard contentKey={nextItem.id} style={styles.group}>
      <GroupHeading title={t('home.upNext')} detail={position} />
      <NextItemPanel item={nextItem} />
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: spacing.xs },
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: 10,
  },
  item: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
