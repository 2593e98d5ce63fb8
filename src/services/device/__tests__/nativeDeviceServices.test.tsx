import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';

import { nativeDeviceServices } from '../nativeDeviceServices';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn().mockResolvedValue(),
  notificationAsync: jest.fn().mockResolvedValue(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn().mockResolvedValue(),
  deactivateKeepAwake: jest.fn().mockResolvedValue(),
}));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
])('the camera permission is %s for the response %j', async (expectedPermission, response) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);
  Camera.requestCameraPermissionsAsync.mockResolvedValue(response);

  expect(await nativeDeviceServices.getCameraPermission()).toBe(expectedPermission);
  expect(await nativeDeviceServices.requestCameraPermission()).toBe(expectedPermission);
});

test('the scanner passes on the text of a QR code', () => {
  const onScan = jest.fn();
  render(<nativeDeviceServices.QrScanner onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'scanned text' });

  expect(onScan).toHaveBeenCalledWith('scanned text');
});

test('a secret is stored for this device only', async () => {
  await nativeDeviceServices.secureStorage.setItem('key', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'secret', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

test('a confirmation plays a light impact', () => {
  nativeDeviceServices.playHaptic('confirmation');

  expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
});

test('a failure plays the error pattern', () => {
  nativeDeviceServices.playHaptic('failure');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('error');
});

test('releasing one keep-awake request leaves another one active', () => {
  const releaseFirstRequest = nativeDeviceServices.keepDisplayAwake();
  nativeDeviceServices.keepDisplayAwake();

  releaseFirstRequest();

  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(secondTag).not.toBe(firstTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});
