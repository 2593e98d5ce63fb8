import type { DesktopAddress, TimingSettings } from '../../types/connection';
import type { FailureKind } from '../../types/failure';
import type { DesktopIdentity } from '../../types/status';
import { createDesktopClient } from '../desktop/createDesktopClient';
import { getFailureKind } from '../desktop/DesktopError';
import { identifyDesktop } from '../desktop/identifyDesktop';

export const DEFAULT_PORT = 8080;
export const CHURCH_PRESENTER_PORT = 8765;

export type ConnectionTestResult =
  | { identity: DesktopIdentity; failure: null; suggestedPort: null }
  | { identity: null; failure: FailureKind; suggestedPort: number | null };

interface TestOptions {
  deviceId: string;
  timing: TimingSettings;
  signal: AbortSignal;
}

async function isChurchPresenterListening(
  host: string,
  { timing, signal }: TestOptions,
): Promise<boolean> {
  // The user did not enter this port, so it gets neither the key nor the device id.
  const address = { host, port: CHURCH_PRESENTER_PORT, apiKey: null };
  try {
    const { protocol } = await identifyDesktop(address, {
      deviceId: null,
      timeoutMs: timing.statusTimeoutMs,
      signal,
    });
    return protocol === 'companion';
  } catch (error) {
    return getFailureKind(error) === 'invalidKey';
  }
}

/** Connects as Save would, because a blocked phone is refused only when the push channel opens. */
async function connectOnce(
  address: DesktopAddress,
  { deviceId, timing, signal }: TestOptions,
): Promise<DesktopIdentity> {
  const identity = await identifyDesktop(address, {
    deviceId,
    timeoutMs: timing.statusTimeoutMs,
    signal,
  });
  const client = await createDesktopClient({ address, deviceId, timing, onEvent: () => undefined });
  try {
    await client.refreshStatus();
    return identity;
  } finally {
    client.close();
  }
}

/** When the prefilled port fails, also asks ChurchPresenter's port on the same host. */
export async function testConnection(
  address: DesktopAddress,
  options: TestOptions,
): Promise<ConnectionTestResult> {
  try {
    return {
      identity: await connectOnce(address, options),
      failure: null,
      suggestedPort: null,
    };
  } catch (error) {
    const hasOtherPort =
      address.port === DEFAULT_PORT && (await isChurchPresenterListening(address.host, options));
    return {
      identity: null,
      failure: getFailureKind(error),
      suggestedPort: hasOtherPort ? CHURCH_PRESENTER_PORT : null,
    };
  }
}
