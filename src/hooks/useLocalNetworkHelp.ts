import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';
import type { DesktopAddress } from '../types/connection';
import type { FailureKind } from '../types/failure';
import { useAppEnvironment } from './appContexts';
import { useSettingsStore } from './stores';
import { useRouteNavigation } from './useRouteNavigation';

/**
 * Opens the local network screen, once, when a first connection fails as a denial does. iOS reports
 * no denial: it looks like an immediate network error although Wi-Fi is up.
 */
export function useLocalNetworkHelp(
  failure: FailureKind | null,
  address: DesktopAddress | null,
): void {
  const { deviceServices } = useAppEnvironment();
  const navigation = useRouteNavigation();
  const hasConnected = useSettingsStore((store) => Boolean(store.settings?.lastConnectedAt));
  const hasOpenedRef = useRef(false);
  const resemblesDenial = Platform.OS === 'ios' && failure === 'unreachable' && !hasConnected;

  const openHelp = useEffectEvent(async () => {
    const isOnWifi = (await deviceServices.getLocalIpAddress()) !== null;
    if (!isOnWifi || hasOpenedRef.current || !navigation.isFocused()) return;
    hasOpenedRef.current = true;
    navigation.navigate('LocalNetworkPermission', { address });
  });
  useEffect(() => {
    if (resemblesDenial) void openHelp();
  }, [resemblesDenial]);
}
