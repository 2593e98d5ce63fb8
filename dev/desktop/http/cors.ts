import type { DesktopRequest, DesktopResponse } from './messages';

export const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Expose-Headers': 'X-Server-Version',
};

const ALLOWED_METHODS = {
  revision: ['GET', 'POST', 'PUT', 'DELETE'],
  companion: ['GET', 'HEAD', 'POST', 'DELETE'],
};

const ALLOWED_HEADERS = ['accept', 'content-type', 'x-api-key', 'x-device-id', 'x-app-version'];

export function createPreflightResponse({ protocol, headers }: DesktopRequest): DesktopResponse {
  const methods = ALLOWED_METHODS[protocol];
  const requestedHeaders = headers['access-control-request-headers']?.match(/[^, ]+/g) ?? [];
  const isAllowed =
    methods.includes(headers['access-control-request-method'] ?? '') &&
    requestedHeaders.every((name) => ALLOWED_HEADERS.includes(name.toLowerCase()));
  if (!isAllowed) return { status: 403, headers: {}, body: '' };
  return {
    status: 200,
    headers: {
      ...CORS_HEADERS,
      'Access-Control-Allow-Methods': methods.join(', '),
      'Access-Control-Allow-Headers': ALLOWED_HEADERS.join(', '),
      'Access-Control-Max-Age': '86400',
    },
    body: '',
  };
}
