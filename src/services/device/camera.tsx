import { Camera, CameraView, type BarcodeSettings, type PermissionResponse } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPermission, QrScannerProps } from './DeviceServices';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

// Android prompts again after a first refusal, so only a final refusal needs the system settings.
function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export async function getCameraPermission(): Promise<CameraPermission> {
  return toCameraPermission(await Camera.getCameraPermissionsAsync());
}

export async function requestCameraPermission(): Promise<CameraPermission> {
  return toCameraPermission(await Camera.requestCameraPermissionsAsync());
}

/** Calls `onScan` repeatedly for as long as a code is in view. */
export function QrScanner({ onScan }: QrScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
