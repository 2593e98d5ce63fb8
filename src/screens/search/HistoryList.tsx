import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { GroupHeading } from '../../components/GroupHeading';
import { KindIcon } from '../../components/KindIcon';
import { ListRow } from '../../components/ListRow';
import { useStatusStore } from '../../hooks/stores';
import { useItemPosition } from '../../hooks/useItemPosition';
import { useItemState } from '../../hooks/useLiveItem';
import { useProjectItem } from '../../hooks/useProjectItem';
import { useRouteNavigation } from '../../hooks/useRouteNavigation';
import { getLiveItemRef } from '../../store/statusStore';
import { commonStyles } from '../../theme/layout';
import type { ProjectedItemRef } from '../../types/projection';
import { isSameItem } from '../../utils/projectedItem';
import { getHistoryKey } from '../../utils/projectionHistory';

function HistoryRow({ item }: { item: ProjectedItemRef }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRouteNavigation();
  const position = useItemPosition(item);
  const projectItem = useProjectItem(item);

  // The list reorders once the item is live, so staying would put another row under the thumb.
  function showAgain(): void {
    projectItem?.();
    navigation.goBack();
  }

  return (
    <ListRow
      accessibilityLabel={t('search.showAgain', { title: item.title })}
      accessibilityHint={position}
      leading={<KindIcon kind={item.kind} />}
      title={item.title}
      detail={position}
      state={useItemState((other) => isSameItem(other, item))}
      trailingIcon="restore"
      onPress={projectItem && showAgain}
    />
  );
}

export function HistoryList(): ReactElement {
  const { t } = useTranslation();
  const projectionHistory = useStatusStore((store) => store.projectionHistory);
  const liveItem = useStatusStore((store) => getLiveItemRef(store.status));
  const items = projectionHistory.filter((item) => !liveItem || !isSameItem(item, liveItem));
  if (items.length === 0) {
    return <EmptyState icon="text-search" title={t('search.empty')} hint={t('search.emptyHint')} />;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={commonStyles.listContent}
    >
      <GroupHeading title={t('search.shownEarlier')} />
      {items.map((item) => (
        <HistoryRow key={getHistoryKey(item)} item={item} />
      ))}
    </ScrollView>
  );
}
