import type { ComponentType } from 'react';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface QrScannerProps {
  onScan: (text: string) => void;
}

/** What the app needs from the phone's hardware. Each entry point supplies an implementation. */
export interface DeviceServices {
  /** Reports link changes. A Wi-Fi network without internet access counts as connected. */
  subscribeToNetwork(listener: (isConnected: boolean) => void): () => void;
  /** The phone's IPv4 address on Wi-Fi or Ethernet, or null without such a link. */
  getLocalIpAddress(): Promise<string | null>;
  secureStorage: SecureStorage;
  getCameraPermission(): Promise<CameraPermission>;
  requestCameraPermission(): Promise<CameraPermission>;
  /** A camera preview that fills its parent. */
  QrScanner: ComponentType<QrScannerProps>;
  openSystemSettings(): Promise<void>;
  playHaptic(feedback: 'confirmation' | 'failure'): void;
  /** Keeps the display on until the returned function is called. */
  keepDisplayAwake(): () => void;
  getRandomBytes(byteCount: number): Uint8Array;
}
