import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { launchConnectedApp } from '../../support/launchApp';
import { IN_DRAWER, openDrawer } from '../../support/scheduleDrawer';
import { findButton, tap } from '../../support/userActions';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const backListeners: BackListener[] = [];

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.unshift(listener);
    return { remove: () => void backListeners.splice(backListeners.indexOf(listener), 1) };
  });
});

/** As on Android: the newest listener runs first, and the first that returns true ends the event. */
async function pressBackButton() {
  act(() => void backListeners.some((listener) => listener()));
  await waitFor(() =>
    expect(screen.getByTestId('schedule-drawer', IN_DRAWER)).toHaveProp('aria-hidden', true),
  );
}

test('the drawer opens from every header, and Android’s back button closes it alone', async () => {
  await launchConnectedApp('revision', { schedule: [] });

  for (const name of ['Songs', 'Bible', 'Pictures', 'Presentations', 'Quick find', 'Settings']) {
    await tap(name);
    await openDrawer();
    await pressBackButton();
    expect(await findButton('Back')).toBeOnTheScreen();
    await pressBackButton();
  }

  expect(await findButton('Quick find')).toBeOnTheScreen();
});

test('the closed drawer leaves the screen edge to the iOS back swipe', async () => {
  await launchConnectedApp('revision', { schedule: [] });

  expect(screen.UNSAFE_queryAllByProps({ swipeEdgeWidth: 0 })).not.toHaveLength(0);
});
