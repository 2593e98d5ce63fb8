import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { presentNotice } from './src/hooks/toasts';
import { AppEnvironmentContext, type AppEnvironment } from './src/hooks/appContexts';
import { i18n, selectLanguage } from './src/i18n';
import { SessionRoot } from './src/navigation/SessionRoot';
import { DEFAULT_TIMING } from './src/services/desktop/defaultTiming';
import type { DeviceServices } from './src/services/device/DeviceServices';
import { createSettingsStore } from './src/store/settingsStore';
import { colors } from './src/theme/colors';
import { paperTheme } from './src/theme/libraryThemes';
import { fontAssets } from './src/theme/typography';
import type { TimingSettings } from './src/types/connection';

// The splash screen stays until the fonts and the saved connection are loaded.
void SplashScreen.preventAutoHideAsync();

interface AppProps {
  deviceServices: DeviceServices;
  timing?: TimingSettings;
}

function createEnvironment({ deviceServices, timing = DEFAULT_TIMING }: AppProps): AppEnvironment {
  const settingsStore = createSettingsStore({
    deviceServices,
    timing,
    onNotice: (notice) => presentNotice(notice, deviceServices),
  });
  return { deviceServices, timing, settingsStore };
}

export function App(props: AppProps): ReactElement {
  const [environment] = useState(() => createEnvironment(props));
  const { settingsStore } = environment;
  const session = useStore(settingsStore, (store) => store.session);
  const sessionNumber = useStore(settingsStore, (store) => store.sessionNumber);
  const language = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = session !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    void settingsStore.getState().loadSettings();
    return () => settingsStore.getState().session?.close();
  }, [settingsStore]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <AppEnvironmentContext value={environment}>
            <PaperProvider theme={paperTheme}>
              {isReady && <SessionRoot key={sessionNumber} session={session} />}
            </PaperProvider>
          </AppEnvironmentContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.screenBackground } });
