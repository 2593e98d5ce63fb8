import { DesktopError } from '../desktop/DesktopError';
import type { HttpClient } from '../desktop/HttpClient';
import { parseResponse } from '../desktop/parseResponse';
import { acceptanceSchema } from './schemas';

/** Resolves when the desktop has accepted the command, which is before it shows anything. */
export async function postCommand(http: HttpClient, path: string, body?: object): Promise<void> {
  parseResponse(await http.sendCommand({ method: 'POST', path, body }), acceptanceSchema);
}

/** Posts an item that needs the operator's approval. */
export async function postItem(
  http: HttpClient,
  path: '/api/project' | '/api/schedule/add',
  item: object,
  timeoutMs: number,
): Promise<void> {
  const response = await http.sendCommand({ method: 'POST', path, body: { item }, timeoutMs });
  // The desktop reports an id that it does not know as an invalid body.
  if (response.status === 400) throw new DesktopError('notFound', `${path} found no such item`);
  parseResponse(response, acceptanceSchema);
}
