import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConnectionStore, useStatusStore } from '../hooks/stores';
import { useIsOnline } from '../hooks/useConnection';
import { useRouteNavigation } from '../hooks/useRouteNavigation';
import { commonStyles } from '../theme/layout';
import type { FailureKind } from '../types/failure';
import { isNetworkFailure } from '../utils/isNetworkFailure';
import { ActionButton } from './ActionButton';
import { IconButton } from './IconButton';
import { MessageBanner } from './MessageBanner';

function OfflineBanner({ failure }: { failure: FailureKind }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRouteNavigation();
  const reconnect = useConnectionStore((store) => store.reconnect);
  const isReconnecting = useConnectionStore((store) => store.isManualReconnect);
  return (
    <MessageBanner
      tone="warning"
      icon="wifi-off"
      title={t('connection.offlineTitle')}
      detail={isNetworkFailure(failure) ? t('connection.offlineHint') : t(`failure.${failure}`)}
      link={{
        label: t('help.title'),
        onPress: () => navigation.navigate('ConnectionHelp', { address: null }, { pop: true }),
      }}
    >
      <ActionButton label={t('connection.reconnect')} isBusy={isReconnecting} onPress={reconnect} />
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
  const failure = useConnectionStore((store) => store.failure);
  const unsupportedVersion = useStatusStore(({ status, isVersionWarningDismissed }) =>
    isOnline && !isVersionWarningDismissed && status?.isVersionSupported === false
      ? status.version
      : null,
  );
  if (!failure && unsupportedVersion === null) return null;
  return (
    <View style={commonStyles.toolbar}>
      {failure && <OfflineBanner failure={failure} />}
      {unsupportedVersion !== null && <VersionBanner version={unsupportedVersion} />}
    </View>
  );
}
