import { act } from '@testing-library/react-native';
import { randomBytes } from 'node:crypto';
import { useEffect } from 'react';
import { View } from 'react-native';

import type {
  CameraPermission,
  DeviceServices,
  QrScannerProps,
} from '../../src/services/device/DeviceServices';

/** A test may assign to any field at any time. */
interface MockDeviceState {
  localIpAddress: string | null;
  cameraPermission: CameraPermission;
  /** The user's answer when the app prompts for an undetermined permission. */
  cameraPromptResult: CameraPermission;
}

/** Returns the `deviceServices` prop for `App`, with controls and a record of the app's calls. */
export function createMockDeviceServices(initialState: Partial<MockDeviceState> = {}) {
  const networkListeners = new Set<(isConnected: boolean) => void>();
  const scanListeners = new Set<QrScannerProps['onScan']>();

  function QrScanner({ onScan }: QrScannerProps) {
    useEffect(() => {
      scanListeners.add(onScan);
      return () => void scanListeners.delete(onScan);
    }, [onScan]);
    return <View testID="qr-scanner" />;
  }

  const device = {
    localIpAddress: '127.0.0.1' as string | null,
    cameraPermission: 'undetermined' as CameraPermission,
    cameraPromptResult: 'granted' as CameraPermission,
    ...initialState,
    secureItems: new Map<string, string>(),
    playedHaptics: [] as string[],
    /** The number of keep-awake requests that have not been released. */
    keepAwakeCount: 0,
    openSettingsCount: 0,
    setNetworkConnected(isConnected: boolean) {
      act(() => networkListeners.forEach((listener) => listener(isConnected)));
    },
    emitScannedCode(text: string) {
      if (scanListeners.size === 0) throw new Error(`No QrScanner is mounted for text=${text}`);
      act(() => [...scanListeners].forEach((listener) => listener(text)));
    },
  };

  const deviceServices: DeviceServices = {
    subscribeToNetwork(listener) {
      networkListeners.add(listener);
      return () => void networkListeners.delete(listener);
    },
    getLocalIpAddress: async () => device.localIpAddress,
    secureStorage: {
      getItem: async (key) => device.secureItems.get(key) ?? null,
      async setItem(key, value) {
        // expo-secure-store rejects any other key.
        if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure storage key=${key}`);
        device.secureItems.set(key, value);
      },
      removeItem: async (key) => void device.secureItems.delete(key),
    },
    getCameraPermission: async () => device.cameraPermission,
    async requestCameraPermission() {
      if (device.cameraPermission === 'undetermined') {
        device.cameraPermission = device.cameraPromptResult;
      }
      return device.cameraPermission;
    },
    QrScanner,
    openSystemSettings: async () => void device.openSettingsCount++,
    playHaptic: (feedback) => void device.playedHaptics.push(feedback),
    keepDisplayAwake() {
      device.keepAwakeCount++;
      return () => void device.keepAwakeCount--;
    },
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  };

  return Object.assign(device, { deviceServices });
}
