import { createJsonResponse, createResponse, type DesktopResponse } from '../http/messages';
import type { ActiveFault } from './FaultInjector';

/** One request on any transport: HTTP, a socket upgrade or a WebSocket command. */
export interface Exchange {
  /** Applies the request. Returns null if it has answered by itself. */
  apply(): Promise<DesktopResponse | null>;
  send(response: DesktopResponse): void;
  /** Sends the headers and `byteCount` bytes of the body, and leaves the response open. */
  sendPartially(response: DesktopResponse, byteCount: number): void;
  reset(): void;
}

const LOGIN_PAGE = '<!doctype html><title>Guest Wi-Fi</title><h1>Sign in to continue</h1>';
const OVERSIZED_LENGTH = 65 * 1024 * 1024;

function createFaultResponse({ fault }: ActiveFault): DesktopResponse | null {
  if (fault.type === 'loginPage') return createResponse(200, 'text/html', LOGIN_PAGE);
  if (fault.type === 'redirect') {
    return { status: 302, headers: { Location: fault.location ?? '/redirected' }, body: '' };
  }
  if (fault.type !== 'respond') return null;
  const defaults = createJsonResponse({ error: `Injected status ${fault.status}` }, fault.status);
  const { headers = defaults.headers, body = defaults.body } = fault;
  return { status: fault.status, headers, body };
}

export async function runExchange(exchange: Exchange, activeFault?: ActiveFault): Promise<void> {
  const fault = activeFault?.fault;
  const type = fault?.type;
  const faultResponse = activeFault && createFaultResponse(activeFault);
  if (faultResponse) return exchange.send(faultResponse);
  if (type === 'stall') return;
  if (type === 'refuse') return exchange.reset();
  if (fault?.type === 'oversized') {
    const response = createResponse(200, 'application/json', '[');
    response.headers['Content-Length'] = String(fault.contentLength ?? OVERSIZED_LENGTH);
    return exchange.sendPartially(response, 1);
  }
  if (type === 'hold' || type === 'delay') await activeFault?.wait();

  const response = await exchange.apply();
  if (type === 'dropResponse') return exchange.reset();
  if (!response) return;
  if (type === 'holdResponse' || type === 'delayResponse') await activeFault?.wait();
  const halfLength = Math.floor(Buffer.byteLength(response.body) / 2);
  if (type === 'stallBody') return exchange.sendPartially(response, halfLength);
  if (type !== 'truncateBody') return exchange.send(response);
  exchange.send({ ...response, body: Buffer.from(response.body).subarray(0, halfLength) });
}
