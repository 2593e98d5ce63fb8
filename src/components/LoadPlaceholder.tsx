import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { LoadState } from '../hooks/useLoadState';
import { ActionButton } from './ActionButton';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Skeleton, type SkeletonShape } from './Skeleton';

interface LoadPlaceholderProps {
  loadState: LoadState<unknown>;
  shape: SkeletonShape;
}

/** Shown instead of data that is loading, failed to load or needs the connection. */
export function LoadPlaceholder({ loadState, shape }: LoadPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const { loadError } = loadState;
  const failureText = loadError && loadError !== 'offline' ? t(`failure.${loadError}`) : null;
  useAnnouncement(failureText);

  if (loadError === 'offline') {
    return (
      <EmptyState
        icon="lan-disconnect"
        title={t('common.needsComputer')}
        hint={t('common.needsComputerHint')}
      />
    );
  }
  if (!failureText) return <Skeleton shape={shape} />;
  return (
    <EmptyState icon="alert-circle-outline" title={t('common.loadFailed')} hint={failureText}>
      <ActionButton
        label={t('common.retry')}
        icon="refresh"
        onPress={() => void loadState.reload()}
      />
    </EmptyState>
  );
}

/** Shown instead of a list that loaded and has no items. */
export function EmptyListState({
  loadState,
  ...props
}: EmptyStateProps & { loadState: LoadState<unknown> }): ReactElement {
  const { t } = useTranslation();
  const isOffline = loadState.loadError === 'offline';
  return (
    <EmptyState {...props}>
      <ActionButton
        label={t('common.refresh')}
        icon="refresh"
        onPress={isOffline ? undefined : () => void loadState.reload()}
      />
    </EmptyState>
  );
}
