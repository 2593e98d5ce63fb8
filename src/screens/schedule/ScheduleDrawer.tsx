import { useDrawerStatus } from '@react-navigation/drawer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LoadPlaceholder } from '../../components/LoadPlaceholder';
import { showToast } from '../../hooks/toasts';
import { HeaderBar, HeaderTitle } from '../../components/ScreenHeader';
import { useDesktopSession } from '../../hooks/appContexts';
import { useScheduleStore, useStatusStore } from '../../hooks/stores';
import { useIsOffline, useIsOnline } from '../../hooks/useConnection';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useIsDrawerPermanent } from '../../hooks/useContentWidth';
import { colors } from '../../theme/colors';
import { commonStyles, spacing } from '../../theme/layout';
import { maxFontScale } from '../../theme/typography';
import { getContentItems } from '../../utils/scheduleOrder';
import { ScheduleList } from './ScheduleList';

const SCHEDULE_CAPABILITIES = ['canProjectItem', 'canRemoveItem', 'canReorderItems'] as const;

/** Says why an action of the list is missing or disabled. */
function RestrictionNotes(): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const capabilities = useStatusStore((store) => store.status?.capabilities);
  const restrictions = SCHEDULE_CAPABILITIES.filter((name) => capabilities?.[name] === false);
  const notes = isOffline
    ? [t('schedule.offline')]
    : restrictions.map((name) => t(`permission.${name}`));
  if (notes.length === 0) return null;
  return (
    <AppText variant="secondary" maxFontSizeMultiplier={maxFontScale.bar} style={styles.notes}>
      {notes.join(' ')}
    </AppText>
  );
}

function ScheduleContent(): ReactElement {
  const { t } = useTranslation();
  const { scheduleStore } = useDesktopSession();
  const isOnline = useIsOnline();
  const isOffline = useIsOffline();
  const schedule = useScheduleStore((store) => store.schedule);
  const loadFailure = useScheduleStore((store) => store.loadFailure);
  const refreshProps = useRefreshControl(reloadSchedule);
  const count = getContentItems(schedule?.items ?? []).length;

  async function reloadSchedule(): Promise<void> {
    await scheduleStore.getState().refreshSchedule();
    const failure = scheduleStore.getState().loadFailure;
    if (failure && schedule) showToast('error', t(`failure.${failure}`));
  }

  function renderContent(): ReactElement {
    if (!schedule) {
      const loadError = isOffline ? 'offline' : loadFailure;
      return (
        <LoadPlaceholder
          loadState={{ data: undefined, loadError, reload: reloadSchedule }}
          shape="rows"
        />
      );
    }
    if (schedule.items.length === 0)
      return <EmptyState icon="playlist-plus" hint={t('schedule.empty')} />;
    return (
      <DoubleTapGuard contentKey={schedule.items.length} style={commonStyles.fill}>
        <ScheduleList schedule={schedule} {...refreshProps} />
        <RestrictionNotes />
      </DoubleTapGuard>
    );
  }

  return (
    <>
      <View style={styles.header}>
        <HeaderBar>
          <HeaderTitle
            title={t('schedule.title')}
            subtitle={count ? t('schedule.count', { count }) : undefined}
          />
          <IconButton
            icon="refresh"
            label={t('schedule.refresh')}
            isBusy={refreshProps.refreshing}
            onPress={isOnline ? refreshProps.onRefresh : undefined}
          />
        </HeaderBar>
      </View>
      {renderContent()}
    </>
  );
}

export function ScheduleDrawer(): ReactElement {
  const insets = useSafeAreaInsets();
  const isPermanent = useIsDrawerPermanent();
  const isOpen = useDrawerStatus() === 'open' || isPermanent;
  // Mounted at the first opening, so that a long schedule does not slow the launch.
  const [wasOpened, setWasOpened] = useState(isOpen);
  if (isOpen && !wasOpened) setWasOpened(true);
  return (
    <View
      testID="schedule-drawer"
      aria-hidden={!isOpen}
      style={[commonStyles.fill, { paddingTop: insets.top, paddingLeft: insets.left }]}
    >
      {wasOpened && <ScheduleContent />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.sm },
  notes: {
    paddingHorizontal: 20,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.panelOutline,
  },
});
