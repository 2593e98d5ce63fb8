import { CompanionClient } from '../companionApi/CompanionClient';
import { RevisionClient } from '../revisionApi/RevisionClient';
import type { DesktopClient, DesktopClientOptions } from './DesktopClient';
import { identifyDesktop } from './identifyDesktop';

/** Selects the protocol from one status response. Events start with the first `refreshStatus`. */
export async function createDesktopClient(options: DesktopClientOptions): Promise<DesktopClient> {
  const { address, deviceId, timing } = options;
  const timeoutMs = timing.statusTimeoutMs;
  const { protocol } = await identifyDesktop(address, { deviceId, timeoutMs });
  return protocol === 'revision' ? new RevisionClient(options) : new CompanionClient(options);
}
