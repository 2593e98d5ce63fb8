import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppErrorBoundary } from '../components/AppErrorBoundary';
import { NoticeToast } from '../components/NoticeToast';
import { ApprovalBanners } from '../components/projectionBar/ApprovalBanners';
import { ProjectionBar } from '../components/projectionBar/ProjectionBar';
import { DesktopSessionContext } from '../hooks/appContexts';
import { useSettingsStore } from '../hooks/stores';
import { useConnectionLifecycle } from '../hooks/useConnectionLifecycle';
import { useContentPrefetch } from '../hooks/useContentPrefetch';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import type { DesktopSession } from '../store/desktopSession';
import { commonStyles } from '../theme/layout';
import { navigatorTheme } from '../theme/libraryThemes';
import { RemoteNavigator } from './RemoteNavigator';

/** A component of its own, so that the state that these hooks read re-renders nothing else. */
function SessionEffects(): null {
  useConnectionLifecycle();
  useContentPrefetch();
  return null;
}

function BottomArea(): ReactElement | null {
  const isConfigured = useSettingsStore((store) => store.settings !== null);
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isConfigured) return <ProjectionBar />;
  return isKeyboardVisible ? null : <SafeAreaView edges={['bottom']} />;
}

/** Everything that shows one desktop. It is mounted again when the address changes. */
export function SessionRoot({ session }: { session: DesktopSession }): ReactElement {
  return (
    <DesktopSessionContext value={session}>
      <QueryClientProvider client={session.library.queryClient}>
        <AppErrorBoundary>
          <SessionEffects />
          <NavigationContainer theme={navigatorTheme} documentTitle={{ enabled: false }}>
            {/* Android needs the padding too: an edge-to-edge window is not resized. */}
            <KeyboardAvoidingView behavior="padding" style={commonStyles.fill}>
              <View style={commonStyles.fill}>
                <RemoteNavigator />
                <NoticeToast />
              </View>
              <ApprovalBanners />
              <BottomArea />
            </KeyboardAvoidingView>
          </NavigationContainer>
        </AppErrorBoundary>
      </QueryClientProvider>
    </DesktopSessionContext>
  );
}
