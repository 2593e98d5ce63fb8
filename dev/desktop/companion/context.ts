import type { AccessControl, Permission } from '../AccessControl';
import {
  createJsonResponse,
  createTextResponse,
  type DesktopRequest,
  type DesktopResponse,
} from '../http/messages';
import type { RouteHandler } from '../http/router';
import type { DesktopState } from '../state/DesktopState';

export interface CompanionContext {
  state: DesktopState;
  access: AccessControl;
  getPort(): number;
}

export const OK_RESPONSE = createJsonResponse({ ok: true });

/** Errors are JSON text served as `text/plain`. */
export function createErrorResponse(status: number, error: string): DesktopResponse {
  return createTextResponse(status, JSON.stringify({ error }));
}

export function createRefusalResponse(reason: string): DesktopResponse {
  return createTextResponse(403, JSON.stringify({ ok: false, reason }));
}

/** HTTP reads the header only; a socket also accepts the query parameter. */
export function getDeviceId({ headers, query, path, method }: DesktopRequest): string {
  const isSocket = method === 'WS' || path === '/ws';
  return String(headers['x-device-id'] ?? (isSocket ? query['X-Device-Id'] : null) ?? '');
}

export function requirePermission(
  access: AccessControl,
  permission: Permission,
  handle: RouteHandler,
): RouteHandler {
  return (request, ...parameters) => {
    const reason = access.getRefusalReason(getDeviceId(request), permission);
    return reason ? createRefusalResponse(reason) : handle(request, ...parameters);
  };
}

export function parseInteger(value: string | undefined): number | undefined {
  return value !== undefined && /^[+-]?\d+$/.test(value) ? Number(value) : undefined;
}
