import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { GroupHeading } from '../../components/GroupHeading';
import { showToast } from '../../hooks/toasts';
import { useSettingsStore } from '../../hooks/stores';
import { commonStyles, spacing } from '../../theme/layout';
import { ConfirmationDialog } from './ConfirmationDialog';

function LabeledValue({
  label,
  value,
}: {
  label: string;
  value: string | undefined;
}): ReactElement {
  return (
    <View>
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="body" selectable>
        {value}
      </AppText>
    </View>
  );
}

function ForgetButton(): ReactElement {
  const { t } = useTranslation();
  const forgetDesktop = useSettingsStore((store) => store.forgetDesktop);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmForget(): void {
    setIsConfirming(false);
    forgetDesktop().catch(() => showToast('error', t('settings.storageFailed')));
  }

  return (
    <>
      <ActionButton
        label={t('settings.forget')}
        variant="destructive"
        icon="trash-can-outline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={t('settings.forgetTitle')}
          message={t('settings.forgetHint')}
          confirmLabel={t('settings.forgetConfirm')}
          onConfirm={confirmForget}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function AboutSection(): ReactElement {
  const { t, i18n } = useTranslation();
  const settings = useSettingsStore((store) => store.settings);
  const deviceId = useSettingsStore((store) => store.deviceId);
  const connectionTime =
    settings?.lastConnectedAt &&
    new Date(settings.lastConnectedAt).toLocaleString(i18n.language, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    });
  const lastConnection = connectionTime
    ? `${settings.serverName} · ${connectionTime}`
    : t('settings.neverConnected');
  return (
    <View>
      <GroupHeading title={t('settings.about')} />
      <View style={styles.group}>
        <View style={[commonStyles.panel, styles.values]}>
          <LabeledValue label={t('settings.lastConnection')} value={lastConnection} />
          <LabeledValue label={t('settings.deviceId')} value={deviceId} />
          <LabeledValue label={t('settings.appVersion')} value={Constants.expoConfig?.version} />
        </View>
        <AppText variant="secondary">{t('settings.privacy')}</AppText>
        {settings && <ForgetButton />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.lg },
  values: { gap: spacing.md, padding: 14 },
});
