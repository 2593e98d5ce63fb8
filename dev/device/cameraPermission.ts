import type { CameraPermission } from '../../src/services/device/DeviceServices';

/** The localStorage key of the simulated permission. Set it to `granted` or `denied`. */
export const CAMERA_PERMISSION_KEY = 'verger-dev.cameraPermission';

export function readCameraPermission(): CameraPermission {
  const storedValue = localStorage.getItem(CAMERA_PERMISSION_KEY);
  return storedValue === 'granted' || storedValue === 'denied' ? storedValue : 'undetermined';
}

/** Simulates a user who accepts the prompt. As on a phone, a denial suppresses the prompt. */
export function requestCameraPermission(): CameraPermission {
  if (readCameraPermission() === 'undetermined') {
    localStorage.setItem(CAMERA_PERMISSION_KEY, 'granted');
  }
  return readCameraPermission();
}
