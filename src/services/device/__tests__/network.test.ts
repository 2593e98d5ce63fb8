import * as Network from 'expo-network';

import { getLocalIpAddress, subscribeToNetwork } from '../network';

jest.mock('expo-network', () => ({
  NetworkStateType: { CELLULAR: 'CELLULAR' },
  addNetworkStateListener: jest.fn(),
  getIpAddressAsync: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const WIFI_WITHOUT_INTERNET = { ...WIFI, isInternetReachable: false };
const CELLULAR = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };
const NONE = { type: 'NONE', isConnected: false, isInternetReachable: false };

async function collectReports(initialState, laterStates) {
  const initialRead = Promise.resolve(initialState);
  Network.getNetworkStateAsync.mockReturnValue(initialRead);
  const reports = [];
  subscribeToNetwork((isConnected) => reports.push(isConnected));
  await initialRead;
  const [emitState] = Network.addNetworkStateListener.mock.lastCall;
  laterStates.forEach((state) => emitState(state));
  return reports;
}

test('losing and regaining Wi-Fi are both reported', async () => {
  expect(await collectReports(WIFI, [NONE, WIFI])).toEqual([false, true]);
});

test('falling back to mobile data is reported as a lost link', async () => {
  expect(await collectReports(WIFI, [CELLULAR, WIFI])).toEqual([false, true]);
});

test('a Wi-Fi network without internet access counts as connected', async () => {
  expect(await collectReports(NONE, [WIFI_WITHOUT_INTERNET])).toEqual([true]);
});

test('repeated events for the same link are not reported', async () => {
  expect(await collectReports(WIFI, [WIFI, WIFI_WITHOUT_INTERNET, WIFI])).toEqual([]);
});

test('a phone that is itself the hotspot reports no lost link', async () => {
  expect(await collectReports(CELLULAR, [CELLULAR, NONE, CELLULAR])).toEqual([]);
});

test('unsubscribing removes the native listener', () => {
  const subscription = { remove: jest.fn() };
  Network.getNetworkStateAsync.mockResolvedValue(WIFI);
  Network.addNetworkStateListener.mockReturnValue(subscription);

  subscribeToNetwork(jest.fn())();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test('the local address is the address of the Wi-Fi interface', async () => {
  Network.getIpAddressAsync.mockResolvedValue('127.0.0.5');

  expect(await getLocalIpAddress()).toBe('127.0.0.5');
});

test('a phone that is not on Wi-Fi has no local address', async () => {
  Network.getIpAddressAsync.mockResolvedValue('0.0.0.0');

  expect(await getLocalIpAddress()).toBeNull();
});

test('a device without a Wi-Fi service has no local address', async () => {
  Network.getIpAddressAsync.mockRejectedValue(new Error('Wi-Fi information could not be acquired'));

  expect(await getLocalIpAddress()).toBeNull();
});
