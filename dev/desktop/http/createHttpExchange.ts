import type { ServerResponse } from 'node:http';
import type { Exchange } from '../faults/runExchange';
import { CORS_HEADERS } from './cors';
import { writeHead, writeResponse, type DesktopResponse } from './messages';

export function createHttpExchange(
  target: ServerResponse,
  apply: () => Promise<DesktopResponse>,
): Exchange {
  for (const [name, value] of Object.entries(CORS_HEADERS)) target.setHeader(name, value);
  return {
    apply,
    send: (response) => writeResponse(target, response),
    sendPartially: (response, byteCount) => {
      writeHead(target, response);
      target.write(Buffer.from(response.body).subarray(0, byteCount));
    },
    reset: () => target.destroy(),
  };
}
