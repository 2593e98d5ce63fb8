import type { DesktopAddress } from '../../types/connection';
import { DesktopError, getFailureKind } from './DesktopError';
import { detectProtocol, type IdentifiedDesktop } from './detectProtocol';
import { HttpClient } from './HttpClient';
import { OperationScope } from './OperationScope';

interface IdentifyOptions {
  /** Null sends no device id. */
  deviceId: string | null;
  timeoutMs: number;
  signal?: AbortSignal;
}

/**
 * Sends one status request. Rejects with `invalidKey`, `notPresentationProgram`, `unreachable`,
 * `timeout`, `serverError` or `cancelled`.
 */
export async function identifyDesktop(
  address: DesktopAddress,
  { deviceId, timeoutMs, signal }: IdentifyOptions,
): Promise<IdentifiedDesktop> {
  const timing = { statusTimeoutMs: timeoutMs, requestTimeoutMs: timeoutMs };
  const http = new HttpClient({ address, deviceId, timing }, new OperationScope());
  try {
    const { protocol, name, version } = detectProtocol(await http.getStatus(signal));
    return { protocol, name, version };
  } catch (cause) {
    const failureKind = getFailureKind(cause);
    if (failureKind !== 'invalidResponse' && failureKind !== 'responseTooLarge') throw cause;
    throw new DesktopError('notPresentationProgram', 'The response is not a status', { cause });
  }
}
