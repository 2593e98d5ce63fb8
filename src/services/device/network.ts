import {
  addNetworkStateListener,
  getIpAddressAsync,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';

const UNASSIGNED_IP_ADDRESS = '0.0.0.0';

// The state describes the default route, so losing Wi-Fi with mobile data on leaves `isConnected`
// true. `isInternetReachable` is ignored: a Wi-Fi network without internet access is normal.
function hasLocalLink({ isConnected, type }: NetworkState): boolean {
  return isConnected === true && type !== NetworkStateType.CELLULAR;
}

/**
 * Reports transitions only. Android emits on every signal strength change, and iOS emits once on
 * subscription, when a phone that is itself the hotspot reads as cellular but reaches the desktop.
 */
export function subscribeToNetwork(listener: (isConnected: boolean) => void): () => void {
  let wasConnected: boolean | undefined;

  void getNetworkStateAsync().then((initialState) => {
    wasConnected ??= hasLocalLink(initialState);
  });
  const subscription = addNetworkStateListener((state) => {
    const isConnected = hasLocalLink(state);
    const hasChanged = wasConnected !== undefined && wasConnected !== isConnected;
    wasConnected = isConnected;
    if (hasChanged) listener(isConnected);
  });
  return () => subscription.remove();
}

/** Both platforms read the Wi-Fi interface, also while mobile data is the default route. */
export async function getLocalIpAddress(): Promise<string | null> {
  // Android rejects on a device without a Wi-Fi service.
  const ipAddress = await getIpAddressAsync().catch(() => UNASSIGNED_IP_ADDRESS);
  return ipAddress === UNASSIGNED_IP_ADDRESS ? null : ipAddress;
}
