import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { showToast } from '../../hooks/toasts';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useConnectionStore, useSettingsStore } from '../../hooks/stores';
import { useLocalNetworkHelp } from '../../hooks/useLocalNetworkHelp';
import type { ScreenProps } from '../../hooks/useRouteNavigation';
import { colors } from '../../theme/colors';
import { commonStyles, spacing } from '../../theme/layout';
import { maxFontScale } from '../../theme/typography';
import { validateFields } from '../../utils/connectionForm';
import { AboutSection } from './AboutSection';
import { AccessKeyPanel } from './AccessKeyPanel';
import { AddressFields } from './AddressFields';
import { DiscardGuard } from './DiscardGuard';
import { TestResultBanner } from './TestResultBanner';
import { useConnectionForm } from './useConnectionForm';
import { useConnectionTest } from './useConnectionTest';
import { useFormScroll } from './useFormScroll';

function FirstRunHeading(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <AppText variant="heading" role="heading">
        {t('settings.title')}
      </AppText>
      <AppText variant="display" maxFontSizeMultiplier={maxFontScale.bar}>
        {t('settings.heading')}
      </AppText>
      <AppText variant="description">{t('settings.introduction')}</AppText>
    </View>
  );
}

export function ConnectionSettingsScreen({
  navigation,
  route,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const isConfigured = useSettingsStore((store) => store.settings !== null);
  const saveAddress = useSettingsStore((store) => store.saveAddress);
  const isKeyRejected = useConnectionStore((store) => store.failure === 'invalidKey');
  const form = useConnectionForm(route.params?.address);
  const { testedAddress } = form;
  const { scrollRef, getGroupProps } = useFormScroll(form.invalidFields);
  const result = useConnectionTest(testedAddress);
  useLocalNetworkHelp(result?.suggestedPort === null ? result.failure : null, testedAddress);

  function startTest(): void {
    Keyboard.dismiss();
    const address = form.submitForm();
    if (address) form.testAddress(address);
  }

  async function saveForm(): Promise<void> {
    Keyboard.dismiss();
    const address = form.submitForm();
    if (!address) return;
    try {
      // A changed address starts a new session, whose navigator opens on Home by itself.
      if ((await saveAddress(address)) === 'unchanged') navigation.popTo('Home');
    } catch {
      showToast('error', t('settings.storageFailed'));
    }
  }

  return (
    <ScreenFrame header={isConfigured && <ScreenHeader title={t('settings.title')} />}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={commonStyles.scrollContent}
      >
        {!isConfigured && <FirstRunHeading />}
        <View style={commonStyles.buttonRow}>
          <ActionButton
            label={t('scan.title')}
            icon="qrcode-scan"
            onPress={() => navigation.navigate('ScanCode')}
            style={commonStyles.rowButton}
          />
          <ActionButton
            label={t('find.title')}
            icon="radar"
            onPress={() => navigation.navigate('FindComputer')}
            style={commonStyles.rowButton}
          />
        </View>
        <AddressFields form={form} {...getGroupProps('address')} />
        <AccessKeyPanel
          {...getGroupProps('apiKey')}
          form={form}
          isRequired={isKeyRejected || result?.failure === 'invalidKey'}
        />
        <ActionButton
          label={t('help.title')}
          variant="plain"
          icon="help-circle-outline"
          onPress={() =>
            navigation.navigate('ConnectionHelp', { address: validateFields(form.fields).address })
          }
        />
        <AboutSection />
      </ScrollView>
      {/* Outside the scroll view, so that neither the keyboard nor a small screen hides the result. */}
      <View style={styles.footer}>
        {testedAddress && (
          <TestResultBanner
            result={result}
            onUsePort={(port) => form.testAddress({ ...testedAddress, port })}
          />
        )}
        <View style={commonStyles.buttonRow}>
          <ActionButton
            label={t('settings.test')}
            onPress={startTest}
            style={commonStyles.rowButton}
          />
          <ActionButton
            label={t('settings.save')}
            variant="primary"
            onPress={() => void saveForm()}
            style={commonStyles.rowButton}
          />
        </View>
      </View>
      <DiscardGuard hasUnsavedText={isConfigured && form.isEdited} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingTop: spacing.xl, paddingBottom: spacing.xs },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.panelOutline,
  },
});
