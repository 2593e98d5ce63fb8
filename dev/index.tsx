import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import { nativeDeviceServices } from '../src/services/device/nativeDeviceServices';
import { browserDeviceServices } from './device/browserDeviceServices';
import { simulateFontScale } from './device/simulateFontScale';
import { simulateNativeMeasureLayout } from './device/simulateNativeMeasureLayout';

if (Platform.OS === 'web') {
  simulateFontScale();
  simulateNativeMeasureLayout();
}

const deviceServices = Platform.OS === 'web' ? browserDeviceServices : nativeDeviceServices;

function DevelopmentApp(): ReactElement {
  return <App deviceServices={deviceServices} />;
}

registerRootComponent(DevelopmentApp);
