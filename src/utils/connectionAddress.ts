import { normalizeInput, removeInvisibleCharacters } from './normalizeInput';

export interface ConnectionAddress {
  host: string;
  port: number | null;
  apiKey: string | null;
}

const MAX_INPUT_LENGTH = 2048;
const MAX_HOSTNAME_LENGTH = 253;
const MAX_PORT = 65535;

// The desktop writes the key last and does not URL-encode it, so it may contain `&`, `%` or `+`.
const QR_LINK =
  /^churchpresenter:\/\/connect\/?\?host=([^&]*)(?:&port=([^&]*))?(?:&apikey=(.*))?$/i;
const HTTP_URL =
  /^(?:(?:http|ws):\/\/)?([^:/?#]+)(?::(?!\/)([^/?#]*))?(?:\/[^?#]*)?(\?[^#]*)?(?:#.*)?$/i;
// Number pads type a comma, an Arabic decimal separator or an ideographic full stop for a dot.
const IPV4_SEPARATOR = /[.,\u060c\u066b\u3002]/;
const HOSTNAME_LABEL = /^[a-z\d](?:[a-z\d-]{0,61}[a-z\d])?$/;
// HTTP stacks read a host that ends in a number as IPv4 shorthand: `1.2.3` is 1.2.0.3.
const NUMERIC_LAST_LABEL = /(?:^|\.)(?:\d+|0x[\da-f]*)$/;

export function parsePort(text: string): number | null {
  const digits = normalizeInput(text);
  const port = Number(digits);
  return /^\d+$/.test(digits) && port >= 1 && port <= MAX_PORT ? port : null;
}

function parseIpv4Address(text: string): string | null {
  const parts = text.split(IPV4_SEPARATOR).map((part) => part.trim());
  const isValid =
    parts.length === 4 && parts.every((part) => /^\d{1,3}$/.test(part) && Number(part) <= 255);
  // Leading zeros are removed, because HTTP stacks read `010` as octal.
  return isValid ? parts.map(Number).join('.') : null;
}

function parseHostname(text: string): string | null {
  const isValid =
    text.length <= MAX_HOSTNAME_LENGTH &&
    !NUMERIC_LAST_LABEL.test(text) &&
    text.split('.').every((label) => HOSTNAME_LABEL.test(label));
  return isValid ? text : null;
}

function parseHttpUrl(text: string): ConnectionAddress | null {
  const [, hostText = '', portText = '', query] = HTTP_URL.exec(normalizeInput(text)) ?? [];
  const hostWithoutRoot = hostText.trim().toLowerCase().replace(/\.$/, '');
  const host = parseIpv4Address(hostWithoutRoot) ?? parseHostname(hostWithoutRoot);
  const port = parsePort(portText);
  if (host === null || (port === null && portText !== '')) return null;
  return { host, port, apiKey: new URLSearchParams(query).get('apiKey') || null };
}

/** Reads a host, `host:port`, an http URL or the desktop's QR link. An omitted part is null. */
export function parseConnectionAddress(text: string): ConnectionAddress | null {
  if (text.length > MAX_INPUT_LENGTH) return null;
  const [, host, port, apiKey] = QR_LINK.exec(removeInvisibleCharacters(text)) ?? [];
  if (host === undefined) return parseHttpUrl(text);
  const address = parseHttpUrl(port ? `${host}:${port}` : host);
  return address && { ...address, apiKey: apiKey || null };
}
