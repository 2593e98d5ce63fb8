import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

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
