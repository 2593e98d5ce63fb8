import { getRandomBytes } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';

import { getCameraPermission, QrScanner, requestCameraPermission } from './camera';
import type { DeviceServices } from './DeviceServices';
import { getLocalIpAddress, subscribeToNetwork } from './network';

// Keeps the access key out of iOS backups that are restored to another phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

let keepAwakeCount = 0;

function logFailure(error: unknown): void {
  console.warn('An optional device call failed:', error);
}

function playHaptic(feedback: 'confirmation' | 'failure'): void {
  const playback =
    feedback === 'confirmation'
      ? Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)
      : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
  playback.catch(logFailure);
}

function keepDisplayAwake(): () => void {
  // The display stays on until every tag is released, so each caller gets its own.
  const tag = `verger-${++keepAwakeCount}`;
  // Android rejects both calls while the app has no activity.
  activateKeepAwakeAsync(tag).catch(logFailure);
  return () => {
    deactivateKeepAwake(tag).catch(logFailure);
  };
}

export const nativeDeviceServices: DeviceServices = {
  subscribeToNetwork,
  getLocalIpAddress,
  secureStorage: {
    getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
  },
  getCameraPermission,
  requestCameraPermission,
  QrScanner,
  openSystemSettings: () => Linking.openSettings(),
  playHaptic,
  keepDisplayAwake,
  getRandomBytes,
};
