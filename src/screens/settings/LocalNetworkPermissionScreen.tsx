import {
  StackActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { MessageBanner } from '../../components/MessageBanner';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppEnvironment } from '../../hooks/appContexts';
import { useSettingsStore } from '../../hooks/stores';
import { useIsOnline } from '../../hooks/useConnection';
import { useOnAppActive } from '../../hooks/useOnAppActive';
import type { ScreenProps } from '../../hooks/useRouteNavigation';
import { colors } from '../../theme/colors';
import { commonStyles, radii, spacing } from '../../theme/layout';
import type { DesktopAddress } from '../../types/connection';
import { isNetworkFailure } from '../../utils/isNetworkFailure';
import { useConnectionTest } from './useConnectionTest';

const STEPS = [
  'openStep',
  Platform.OS === 'android' ? 'androidStep' : 'iosStep',
  'returnStep',
] as const;

function closeHelpScreens(state: NavigationState): NavigationAction {
  const helpRoutes = state.routes.filter(
    ({ name }) => name === 'ConnectionHelp' || name === 'LocalNetworkPermission',
  );
  return { ...StackActions.pop(helpRoutes.length), target: state.key };
}

/** `address` is the one in the settings form; null means the saved one. */
export function LocalNetworkPermissionScreen({
  navigation,
  route,
}: ScreenProps<'LocalNetworkPermission'>): ReactElement {
  const { t } = useTranslation();
  const { deviceServices } = useAppEnvironment();
  const formAddress = route.params.address;
  const address = useSettingsStore((store) => formAddress ?? store.settings);
  const [recheckedAddress, setRecheckedAddress] = useState<DesktopAddress | null>(null);
  const isOnline = useIsOnline();
  const [wasOnline] = useState(isOnline);
  const result = useConnectionTest(recheckedAddress);
  useOnAppActive(() => setRecheckedAddress(address && { ...address }));

  // Any response, even a refusal, proves that the phone may use the network.
  const hasResponse =
    result !== null && (!isNetworkFailure(result.failure) || result.suggestedPort !== null);
  const hasAccess = hasResponse || (!formAddress && isOnline && !wasOnline);
  useEffect(() => {
    if (!hasAccess) return;
    if (formAddress) navigation.popTo('Settings', { address: { ...formAddress } });
    else navigation.dispatch(closeHelpScreens);
  }, [hasAccess, formAddress, navigation]);

  return (
    <ScreenFrame header={<ScreenHeader title={t('localNetwork.title')} />}>
      <ScrollView contentContainerStyle={commonStyles.scrollContent}>
        {result && !hasAccess && (
          <MessageBanner
            tone="error"
            icon="alert-circle"
            title={t('localNetwork.stillFailing')}
            detail={t('localNetwork.stillFailingHint')}
          />
        )}
        <AppText variant="subtitle">{t('localNetwork.heading')}</AppText>
        <AppText variant="description">{t('localNetwork.introduction')}</AppText>
        <View style={[commonStyles.panel, styles.steps]}>
          {STEPS.map((step, index) => (
            <View key={step} accessible style={styles.step}>
              <View style={[commonStyles.centered, styles.stepNumber]}>
                <AppText variant="labelSmall">{index + 1}</AppText>
              </View>
              <AppText variant="body" style={commonStyles.fill}>
                {t(`localNetwork.${step}`)}
              </AppText>
            </View>
          ))}
        </View>
        <ActionButton
          label={t('localNetwork.openSettings')}
          variant="primary"
          icon="open-in-new"
          onPress={() => void deviceServices.openSystemSettings()}
        />
        <ActionButton
          label={t('localNetwork.otherCauses')}
          onPress={() => navigation.navigate('ConnectionHelp', route.params, { pop: true })}
        />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.lg, padding: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepNumber: {
    minWidth: 32,
    minHeight: 32,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBackground,
  },
});
