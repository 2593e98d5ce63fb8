import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConnectionStore, useStatusStore } from '../hooks/stores';
import { useIsOnline } from '../hooks/useConnection';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { useRouteNavigation } from '../hooks/useRouteNavigation';
import { commonStyles } from '../theme/layout';
import type { FailureKind } from '../types/failure';
import { ActionButton } from './ActionButton';
import { IconButton } from './IconButton';
import { MessageBanner } from './MessageBanner';

interface OfflineBannerProps {
  failure: FailureKind;
  onReconnect: () => void;
}

function OfflineBanner({ failure, onReconnect }: OfflineBannerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRouteNavigation();
  const isReconnecting = useConnectionStore((store) => store.isManualReconnect);
  const isSilent = failure === 'unreachable' || failure === 'timeout';
  return (
    <MessageBanner
      tone="warning"
      icon="wifi-off"
      title={t('connection.offlineTitle')}
      detail={isSilent ? t('connection.offlineHint') : t(`failure.${failure}`)}
      link={{
        label: t('help.title'),
        onPress: () => navigation.navigate('ConnectionHelp', { address: null }, { pop: true }),
      }}
    >
      <ActionButton
        label={t('connection.reconnect')}
        isBusy={isReconnecting}
        onPress={onReconnect}
      />
    </MessageBanner>
  );
}

function VersionBanner({ version }: { version: string }): ReactElement {
  const { t } = useTranslation();
  const dismissWarning = useStatusStore((store) => store.dismissVersionWarning);
  return (
    <MessageBanner
      tone="warning"
      icon="alert-outline"
      title={t('connection.versionTitle', { version })}
      detail={t('connection.versionHint')}
    >
      <IconButton icon="close" label={t('common.close')} onPress={dismissWarning} />
    </MessageBanner>
  );
}

export function ConnectionBanners(): ReactElement | null {
  const isOnline = useIsOnline();
  const reconnect = useConnectionStore((store) => store.reconnect);
  // The banner outlasts a double tap on Reconnect, because a command moves into its position.
  const { isGuarding, startGuard } = useDoubleTapGuard();
  const failure = useConnectionStore(
    (store) => store.failure ?? (isGuarding ? 'unreachable' : null),
  );
  const unsupportedVersion = useStatusStore(({ status, isVersionWarningDismissed }) =>
    isOnline && !isVersionWarningDismissed && status?.isVersionSupported === false
      ? status.version
      : null,
  );
  if (!failure && unsupportedVersion === null) return null;

  function handleReconnect(): void {
    startGuard();
    reconnect();
  }

  return (
    <View style={commonStyles.toolbar}>
      {failure && <OfflineBanner failure={failure} onReconnect={handleReconnect} />}
      {unsupportedVersion !== null && <VersionBanner version={unsupportedVersion} />}
    </View>
  );
}
