import { getFailureKind } from '../desktop/DesktopError';
import { identifyDesktop } from '../desktop/identifyDesktop';
import { isScannableAddress, listSubnetHosts } from './subnet';

export interface DiscoveredDesktop {
  host: string;
  port: number;
  /** Null, like `version`, when the desktop reveals nothing without its key. */
  name: string | null;
  version: string | null;
  needsKey: boolean;
}

interface DiscoveryOptions {
  localIpAddress: string;
  signal: AbortSignal;
  /** Receives the finished share of all probes, from above 0 to 1. */
  onProgress: (fraction: number) => void;
  onFound: (desktop: DiscoveredDesktop) => void;
  /** Each port is probed on every host before the next port. */
  ports?: readonly number[];
}

const DEFAULT_PORTS = [8765, 8080];
// Android's HTTP client runs 64 requests at once and queues the rest, where a probe would time out
// unsent. The remaining slots are for the status poll and Clear.
const MAX_CONCURRENT_PROBES = 60;
// 508 silent probes take 9 rounds of this timeout: 8.1 s.
const PROBE_TIMEOUT_MS = 900;

async function probeAddress(
  host: string,
  port: number,
  signal: AbortSignal,
): Promise<DiscoveredDesktop | null> {
  try {
    // Any device may be listening, so a probe carries neither the key nor the device id.
    const { name, version } = await identifyDesktop(
      { host, port, apiKey: null },
      { deviceId: null, timeoutMs: PROBE_TIMEOUT_MS, signal },
    );
    return { host, port, name, version, needsKey: false };
  } catch (error) {
    if (getFailureKind(error) !== 'invalidKey') return null;
    return { host, port, name: null, version: null, needsKey: true };
  }
}

/**
 * Asks every address of the phone's /24 for its status. Once `signal` aborts, the promise resolves
 * and no callback is called. Rejects unless `isScannableAddress(localIpAddress)`.
 */
export async function findDesktops({
  localIpAddress,
  signal,
  onProgress,
  onFound,
  ports = DEFAULT_PORTS,
}: DiscoveryOptions): Promise<void> {
  if (!isScannableAddress(localIpAddress)) {
    throw new RangeError(`localIpAddress=${localIpAddress} is not a private IPv4 address`);
  }
  const hosts = listSubnetHosts(localIpAddress);
  const pendingAddresses = ports.flatMap((port) => hosts.map((host) => ({ host, port })));
  const probeCount = pendingAddresses.length;
  let finishedCount = 0;

  async function runProbes(workerController: AbortController): Promise<void> {
    while (!signal.aborted) {
      const address = pendingAddresses.shift();
      if (!address) return;
      const desktop = await probeAddress(address.host, address.port, workerController.signal);
      if (signal.aborted) return;
      if (desktop) onFound(desktop);
      onProgress(++finishedCount / probeCount);
    }
  }

  // One controller per worker keeps `signal` at a single listener.
  const controllers = Array.from({ length: MAX_CONCURRENT_PROBES }, () => new AbortController());
  signal.addEventListener('abort', () => controllers.forEach((controller) => controller.abort()));
  await Promise.all(controllers.map(runProbes));
}
