import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppEnvironment, useDesktopSession } from './appContexts';
import { useIsOnline } from './useConnection';

/** Ties the connection to the app state and the network link, and the display to the connection. */
export function useConnectionLifecycle(): void {
  const { deviceServices } = useAppEnvironment();
  const { connectionStore } = useDesktopSession();
  const isOnline = useIsOnline();

  useEffect(() => {
    const connection = connectionStore.getState();
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      // `inactive` is a system dialog or the notification shade; the app is still visible then.
      if (appState === 'background') connection.pausePolling();
      if (appState === 'active') connection.resumePolling();
    });
    const unsubscribeFromNetwork = deviceServices.subscribeToNetwork((isConnected) =>
      isConnected ? connection.checkConnection() : connection.reportLinkLost(),
    );
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }, [connectionStore, deviceServices]);

  useEffect(
    () => (isOnline ? deviceServices.keepDisplayAwake() : undefined),
    [isOnline, deviceServices],
  );
}
