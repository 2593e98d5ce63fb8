import type { IncomingHttpHeaders } from 'node:http';

const LOOPBACK_ADDRESS = /^(::ffff:)?127(\.\d+){3}$|^::1$/;
const LOOPBACK_HOST = /^(127(\.\d+){3}|localhost|\[::1\])(:\d+)?$/;

/** Checks `Host` as well, because another site's name can be made to resolve to loopback. */
export function isLocalRequest(
  remoteAddress: string,
  { host = '', origin }: IncomingHttpHeaders,
): boolean {
  const isSameOrigin = origin === undefined || origin === `http://${host}`;
  return LOOPBACK_ADDRESS.test(remoteAddress) && LOOPBACK_HOST.test(host) && isSameOrigin;
}
