import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from './App';
import { nativeDeviceServices } from './src/services/device/nativeDeviceServices';

function ProductionApp(): ReactElement {
  return createElement(App, { deviceServices: nativeDeviceServices });
}

registerRootComponent(ProductionApp);
