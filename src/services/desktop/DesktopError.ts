import type { FailureKind } from '../../types/failure';

/** The only error that a `DesktopClient` rejects with. `message` is for developers. */
export class DesktopError extends Error {
  readonly kind: FailureKind;

  constructor(kind: FailureKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'DesktopError';
    this.kind = kind;
  }
}

/** Any other error comes from processing a response that the app did not expect. */
export function getFailureKind(error: unknown): FailureKind {
  return error instanceof DesktopError ? error.kind : 'invalidResponse';
}
