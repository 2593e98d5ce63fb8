import type { DesktopAddress } from '../../types/connection';
import type { ImageRequest } from '../../types/media';

// Android's HTTP stack throws on other characters, and every stack trims outer spaces.
const HEADER_VALUE_PATTERN = /^[!-~]([ -~]*[!-~])?$/;
// A second slash, a backslash or white space could make a URL parser read another host.
const DESKTOP_PATH_PATTERN = /^\/(?!\/)[^\\\t\n\r]*$/;

export function appendQuery(path: string, query: Record<string, string>): string {
  return `${path}${path.includes('?') ? '&' : '?'}${new URLSearchParams(query).toString()}`;
}

export function isDesktopPath(path: string): boolean {
  return DESKTOP_PATH_PATTERN.test(path);
}

/** An access key that cannot be a header value goes in the query, which the desktop also reads. */
export function createRequestTarget(
  { host, port, apiKey }: DesktopAddress,
  deviceId: string | null,
  path: string,
): ImageRequest {
  const uri = `http://${host}:${port}${path}`;
  const headers: Record<string, string> = deviceId === null ? {} : { 'X-Device-Id': deviceId };
  if (!apiKey) return { uri, headers };
  return HEADER_VALUE_PATTERN.test(apiKey)
    ? { uri, headers: { ...headers, 'X-Api-Key': apiKey } }
    : { uri: appendQuery(uri, { apiKey }), headers };
}
