import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyListState, LoadPlaceholder } from '../../components/LoadPlaceholder';
import { PresentationRow } from '../../components/PresentationRow';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useVisitedList } from '../../hooks/useVisitedList';
import { useListSubtitle } from '../../hooks/useListSubtitle';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { commonStyles } from '../../theme/layout';

export function PresentationListScreen(): ReactElement {
  const { t } = useTranslation();
  const presentations = useVisitedList('presentations');
  const refreshProps = useRefreshControl(presentations.reload);
  const count = presentations.data?.length ?? 0;
  const subtitle = useListSubtitle('presentations', t('presentations.count', { count }));

  function renderContent(): ReactElement {
    if (!presentations.data) return <LoadPlaceholder loadState={presentations} shape="rows" />;
    if (count === 0) {
      return (
        <EmptyListState
          loadState={presentations}
          icon="presentation"
          title={t('presentations.empty')}
          hint={t('presentations.emptyHint')}
        />
      );
    }
    return (
      <FlashList
        data={presentations.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PresentationRow presentation={item} />}
        contentContainerStyle={commonStyles.listContent}
        {...refreshProps}
      />
    );
  }

  return (
    <ScreenFrame header={<ScreenHeader title={t('presentations.title')} subtitle={subtitle} />}>
      {renderContent()}
    </ScreenFrame>
  );
}
