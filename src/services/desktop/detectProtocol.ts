import { z } from 'zod/v3';

import type { DesktopIdentity } from '../../types/status';
import { DesktopError } from './DesktopError';
import { parseResponse, parseValue, type Schema } from './parseResponse';
import type { TextResponse } from './responseBody';

export type DesktopProtocol = 'revision' | 'companion';

export interface IdentifiedDesktop extends DesktopIdentity {
  protocol: DesktopProtocol;
}

/** No Companion route reports the computer's name. */
export const COMPANION_DESKTOP_NAME = 'ChurchPresenter';

const identitySchema = z.union([
  z
    .object({ name: z.string(), version: z.string(), scheduleRevision: z.number() })
    .transform(({ name, version }) => ({ protocol: 'revision' as const, name, version })),
  z.object({ appVersion: z.string() }).transform(({ appVersion }) => ({
    protocol: 'companion' as const,
    name: COMPANION_DESKTOP_NAME,
    version: appVersion,
  })),
]);

/** Reads a response of `GET /api/status`. */
export function detectProtocol(response: TextResponse): IdentifiedDesktop & { body: unknown } {
  const isRouteRefused = response.status >= 400 && response.status < 500 && response.status !== 401;
  const body = isRouteRefused ? null : parseResponse(response, z.unknown());
  const identity = identitySchema.safeParse(body);
  if (identity.success) return { ...identity.data, body };
  throw new DesktopError(
    'notPresentationProgram',
    `The response with status=${response.status} is in neither protocol`,
  );
}

/** Rejects with `notPresentationProgram` when the other protocol now answers at the address. */
export function parseStatusResponse<T>(
  response: TextResponse,
  expectedProtocol: DesktopProtocol,
  schema: Schema<T>,
): T {
  // Only the Companion API has an access key.
  const { protocol, body } =
    response.status === 401 && expectedProtocol === 'revision'
      ? { protocol: 'companion', body: null }
      : detectProtocol(response);
  if (protocol === expectedProtocol) return parseValue(body, schema);
  throw new DesktopError(
    'notPresentationProgram',
    `Expected protocol=${expectedProtocol}; received ${protocol}`,
  );
}
