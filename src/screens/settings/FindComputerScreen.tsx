import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { GroupHeading } from '../../components/GroupHeading';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ProgressPanel } from '../../components/ProgressPanel';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSettingsStore } from '../../hooks/stores';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRouteNavigation, type ScreenProps } from '../../hooks/useRouteNavigation';
import { COMPANION_DESKTOP_NAME } from '../../services/desktop/detectProtocol';
import type { DiscoveredDesktop } from '../../services/discovery/findDesktops';
import { commonStyles, spacing } from '../../theme/layout';

import { useDesktopDiscovery } from './useDesktopDiscovery';

function DesktopRow({ host, port, name, version }: DiscoveredDesktop): ReactElement {
  const { t } = useTranslation();
  const navigation = useRouteNavigation();
  const apiKey = useSettingsStore(({ settings }) =>
    settings?.host === host ? settings.apiKey : null,
  );
  const description = version === null ? t('find.needsKey') : t('settings.version', { version });
  return (
    <ListRow
      leading={<IconTile icon="monitor" />}
      title={name ?? COMPANION_DESKTOP_NAME}
      detail={`${description} · ${host}:${port}`}
      onPress={() => navigation.popTo('Settings', { address: { host, port, apiKey } })}
    />
  );
}

export function FindComputerScreen({ navigation }: ScreenProps<'FindComputer'>): ReactElement {
  const { t } = useTranslation();
  const { phase, fraction, desktops, restartSearch, cancelSearch } = useDesktopDiscovery();
  const isSearching = phase === 'searching';
  const searchAgainButton = (
    <ActionButton label={t('find.searchAgain')} icon="radar" onPress={restartSearch} />
  );
  const outcome = t(
    phase === 'noNetwork' ? 'find.noWifi' : desktops.length > 0 ? 'find.found' : 'find.notFound',
  );
  useAnnouncement(isSearching ? null : outcome);

  function renderContent(): ReactElement {
    if (phase === 'noNetwork') {
      return (
        <EmptyState icon="wifi-off" title={outcome} hint={t('find.noWifiHint')}>
          {searchAgainButton}
        </EmptyState>
      );
    }
    if (!isSearching && desktops.length === 0) {
      return (
        <EmptyState icon="monitor-off" title={outcome} hint={t('find.notFoundHint')}>
          {searchAgainButton}
          <ActionButton
            label={t('help.title')}
            variant="plain"
            onPress={() => navigation.navigate('ConnectionHelp', { address: null })}
          />
        </EmptyState>
      );
    }
    // The progress is below the rows, so that they do not move when it ends.
    return (
      <>
        {desktops.length === 0 ? (
          <EmptyState icon="radar" hint={t('settings.introduction')} />
        ) : (
          <ScrollView contentContainerStyle={commonStyles.listContent}>
            <GroupHeading title={t('find.found')} />
            {desktops.map((desktop) => (
              <DesktopRow key={`${desktop.host}:${desktop.port}`} {...desktop} />
            ))}
          </ScrollView>
        )}
        <View style={styles.footer}>
          {isSearching ? (
            <ProgressPanel
              title={t('find.searching')}
              fraction={fraction}
              onCancel={desktops.length > 0 ? cancelSearch : () => navigation.goBack()}
            />
          ) : (
            searchAgainButton
          )}
        </View>
      </>
    );
  }

  return (
    <ScreenFrame header={<ScreenHeader title={t('find.title')} />}>{renderContent()}</ScreenFrame>
  );
}

const styles = StyleSheet.create({ footer: { padding: spacing.lg } });
