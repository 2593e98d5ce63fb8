import { screen } from '@testing-library/react-native';
import { pressAndroidBack } from '../../support/androidBack';
import { launchConnectedApp } from '../../support/launchApp';
import { openDrawer, waitForDrawerState } from '../../support/scheduleDrawer';
import { findButton, tap } from '../../support/userActions';

test('the drawer opens from every header, and Android’s back button closes it alone', async () => {
  await launchConnectedApp('revision', { schedule: [] });

  for (const name of ['Songs', 'Bible', 'Pictures', 'Presentations', 'Quick find', 'Settings']) {
    await tap(name);
    await openDrawer();
    pressAndroidBack();
    await waitForDrawerState('closed');
    expect(await findButton('Back')).toBeOnTheScreen();
    pressAndroidBack();
  }

  expect(await findButton('Quick find')).toBeOnTheScreen();
});

test('the closed drawer leaves the screen edge to the iOS back swipe', async () => {
  await launchConnectedApp('revision', { schedule: [] });

  expect(screen.UNSAFE_queryAllByProps({ swipeEdgeWidth: 0 })).not.toHaveLength(0);
});
