import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../../App';
import type { MockDesktopServer } from '../../../dev/desktop/MockDesktopServer';
import type { Protocol } from '../../../dev/desktop/options';
import type { TimingSettings } from '../../../src/types/connection';
import { createMockDeviceServices } from '../../support/createMockDeviceServices';
import { saveDesktopAddress } from '../../support/saveDesktopAddress';

/** The keys of all AsyncStorage writes so far. */
export function getWrittenKeys() {
  return jest.mocked(AsyncStorage.setItem).mock.calls.map(([key]) => key);
}

/** Renders the app with the desktop's address saved, and calls `onCommit` on each React commit. */
export async function launchProfiledApp(
  desktop: Pick<MockDesktopServer, 'getHost' | 'getPort'>,
  protocol: Protocol,
  timing: TimingSettings,
  onCommit = () => {},
) {
  const { deviceServices } = createMockDeviceServices();
  await saveDesktopAddress(deviceServices, desktop, protocol);
  return render(
    <Profiler id="app" onRender={onCommit}>
      <App deviceServices={deviceServices} timing={timing} />
    </Profiler>,
  );
}
