import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { EMPTY_LIBRARY, launchConnectedApp } from '../../support/launchApp';
import { tap, typeInField } from '../../support/userActions';
import { SONGS } from '../songs/support';

const backListeners: (() => boolean | null | undefined)[] = [];

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    backListeners.unshift(listener);
    return { remove: () => void backListeners.splice(backListeners.indexOf(listener) >>> 0, 1) };
  });
});

/** Asks the newest listener first, as Android does. Returns false when the app would close. */
export function pressAndroidBack() {
  let isHandled = false;
  act(() => void (isHandled = [...backListeners].some((listener) => listener())));
  return isHandled;
}

export async function launchSettings(
  ...[protocol, options]: Parameters<typeof launchConnectedApp>
) {
  const app = await launchConnectedApp(protocol, { ...EMPTY_LIBRARY, songs: SONGS, ...options });
  await tap('Settings');
  return app;
}

export async function typeAddress(desktop, protocol) {
  await typeInField('Host', desktop.getHost());
  await typeInField('Port', String(desktop.getPort(protocol)));
}

export function getAddressFields() {
  return ['Host', 'Port'].map((label) => screen.getByLabelText(label).props.value);
}
