import type { MockDesktopServer } from '../../dev/desktop/MockDesktopServer';
import type { Protocol } from '../../dev/desktop/options';
import type { DeviceServices } from '../../src/services/device/DeviceServices';
import { writeConnectionSettings } from '../../src/services/storage/connectionSettings';

/** Stores the settings of a phone that has connected to `desktop` before. */
export function saveDesktopAddress(
  { secureStorage }: DeviceServices,
  desktop: Pick<MockDesktopServer, 'getHost' | 'getPort'>,
  protocol: Protocol,
  apiKey: string | null = null,
) {
  return writeConnectionSettings(secureStorage, {
    host: desktop.getHost(),
    port: desktop.getPort(protocol),
    apiKey,
    deviceId: 'verger-test',
    lastConnectedAt: '2027-01-03T09:30:00.000Z',
    serverName: 'Sanctuary PC',
  });
}
