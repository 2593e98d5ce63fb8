import type { DeviceServices } from '../../src/services/device/DeviceServices';
import { readCameraPermission, requestCameraPermission } from './cameraPermission';
import { MockQrScanner } from './MockQrScanner';

const SECURE_STORAGE_PREFIX = 'verger-dev.secureStorage.';

function subscribeToNetwork(listener: (isConnected: boolean) => void): () => void {
  const subscription = new AbortController();
  window.addEventListener('online', () => listener(true), { signal: subscription.signal });
  window.addEventListener('offline', () => listener(false), { signal: subscription.signal });
  return () => subscription.abort();
}

/**
 * Replaces the phone's services in the browser preview, where Expo's own versions are missing
 * (secure storage) or contact a public host (IP address lookup, QR decoder download).
 */
export const browserDeviceServices: DeviceServices = {
  subscribeToNetwork,
  getLocalIpAddress: () => Promise.resolve('127.0.0.1'),
  secureStorage: {
    getItem: (key) => Promise.resolve(localStorage.getItem(SECURE_STORAGE_PREFIX + key)),
    setItem: (key, value) =>
      Promise.resolve(localStorage.setItem(SECURE_STORAGE_PREFIX + key, value)),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(SECURE_STORAGE_PREFIX + key)),
  },
  getCameraPermission: () => Promise.resolve(readCameraPermission()),
  requestCameraPermission: () => Promise.resolve(requestCameraPermission()),
  QrScanner: MockQrScanner,
  openSystemSettings: () =>
    Promise.resolve(window.alert('On a phone, this opens Verger’s page in the system settings.')),
  playHaptic: () => undefined,
  keepDisplayAwake: () => () => undefined,
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
};
