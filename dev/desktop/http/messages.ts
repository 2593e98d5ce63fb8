import { readFileSync } from 'node:fs';
import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { URLSearchParams } from 'node:url';
import type { Protocol } from '../options';

export interface DesktopRequest {
  protocol: Protocol;
  /** `WS` for a WebSocket command. A socket upgrade is `GET /ws`. */
  method: string;
  /** Percent-encoded as sent, without the query. For a WebSocket command, its type. */
  path: string;
  query: Record<string, string>;
  /** Names are in lower case. A WebSocket command has those of its upgrade request. */
  headers: IncomingHttpHeaders;
  /** Parsed when it is JSON, otherwise the text; undefined when empty. */
  body: unknown;
}

export interface DesktopResponse {
  status: number;
  headers: Record<string, string>;
  body: string | Buffer;
}

export function parseBody(bodyText: string): unknown {
  if (bodyText === '') return undefined;
  try {
    return JSON.parse(bodyText);
  } catch {
    return bodyText;
  }
}

export function parseRequestHead(protocol: Protocol, message: IncomingMessage): DesktopRequest {
  const [path = '', ...queryParts] = (message.url ?? '').split('?');
  const query = Object.fromEntries(new URLSearchParams(queryParts.join('?')));
  const { method = 'GET', headers } = message;
  return { protocol, method, path, query, headers: { ...headers }, body: undefined };
}

export async function readRequest(
  protocol: Protocol,
  message: IncomingMessage,
): Promise<DesktopRequest> {
  return { ...parseRequestHead(protocol, message), body: parseBody(await text(message)) };
}

export function createResponse(
  status: number,
  type: string,
  body: string | Buffer,
): DesktopResponse {
  return { status, headers: { 'Content-Type': type }, body };
}

export function createJsonResponse(value: unknown, status = 200): DesktopResponse {
  return createResponse(status, 'application/json', JSON.stringify(value));
}

export function createTextResponse(status: number, body: string): DesktopResponse {
  return createResponse(status, 'text/plain; charset=UTF-8', body);
}

export function createImageResponse(imagePath: string): DesktopResponse {
  return createResponse(200, 'image/jpeg', readFileSync(imagePath));
}

export function writeHead(
  target: ServerResponse,
  { status, headers, body }: DesktopResponse,
): void {
  target.setHeader('Content-Length', Buffer.byteLength(body));
  target.writeHead(status, headers);
}

export function writeResponse(target: ServerResponse, response: DesktopResponse): void {
  writeHead(target, response);
  target.end(response.body);
}
