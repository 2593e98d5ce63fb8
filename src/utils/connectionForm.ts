import type { DesktopAddress } from '../types/connection';
import { parseConnectionAddress, parsePort, type ConnectionAddress } from './connectionAddress';
import { removeInvisibleCharacters } from './normalizeInput';

export type ConnectionFieldName = 'host' | 'port' | 'apiKey';
export type ConnectionFields = Record<ConnectionFieldName, string>;

// Android's HTTP client throws on any other character in a header value.
const HEADER_VALUE_PATTERN = /^[\x20-\x7e]*$/;

export function formatFields({ host, port, apiKey }: DesktopAddress): ConnectionFields {
  return { host, port: String(port), apiKey: apiKey ?? '' };
}

/** Moves a port or key that was entered in the host field to its own field. */
export function normalizeFields(fields: ConnectionFields): ConnectionFields {
  const address = parseConnectionAddress(fields.host);
  if (!address) return fields;
  return {
    host: address.host,
    port: address.port === null ? fields.port : String(address.port),
    apiKey: address.apiKey ?? fields.apiKey,
  };
}

/** A key belongs to the host that it was entered for, so editing the host empties it. */
export function editHost(fields: ConnectionFields, host: string): ConnectionFields {
  const editedFields = { ...fields, host, apiKey: '' };
  // Typed text is left alone until it is complete, or ":87" would be taken as the port.
  const isPaste = host.length - fields.host.length > 1 && host.includes(':');
  return isPaste ? normalizeFields(editedFields) : editedFields;
}

export function validateFields(fields: ConnectionFields): {
  address: DesktopAddress | null;
  invalidFields: ConnectionFieldName[];
} {
  const normalized = normalizeFields(fields);
  const host = parseConnectionAddress(normalized.host)?.host ?? null;
  const port = parsePort(normalized.port);
  const apiKey = removeInvisibleCharacters(normalized.apiKey).trim();
  const invalidFields: ConnectionFieldName[] = [];
  if (host === null) invalidFields.push('host');
  if (port === null) invalidFields.push('port');
  if (!HEADER_VALUE_PATTERN.test(apiKey)) invalidFields.push('apiKey');
  const isValid = host !== null && port !== null && invalidFields.length === 0;
  return { address: isValid ? { host, port, apiKey: apiKey || null } : null, invalidFields };
}

/** Only the desktop's own link counts: any web address or single word would parse as a host. */
export function parseScannedCode(text: string): ConnectionAddress | null {
  return /^\s*churchpresenter:\/\/connect/i.test(text) ? parseConnectionAddress(text) : null;
}
