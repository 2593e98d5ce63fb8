import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoadState } from '../hooks/useLoadState';
import { useRouteNavigation } from '../hooks/useRouteNavigation';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';
import { LoadPlaceholder } from './LoadPlaceholder';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

interface MissingItemScreenProps {
  title: string;
  /** The list that should contain the item. */
  loadState: LoadState<unknown>;
}

/** Replaces a detail screen whose item is not in its list, or not yet. */
export function MissingItemScreen({ title, loadState }: MissingItemScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRouteNavigation();
  return (
    <ScreenFrame header={<ScreenHeader title={title} />}>
      {loadState.data ? (
        <EmptyState
          icon="file-question-outline"
          title={t('common.missingItem')}
          hint={t('common.missingItemHint')}
        >
          <ActionButton label={t('common.backToList')} onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <LoadPlaceholder loadState={loadState} shape="text" />
      )}
    </ScreenFrame>
  );
}
