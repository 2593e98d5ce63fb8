import type { FailureKind } from '../types/failure';

/** True when nothing answered. Every other failure is a response of some kind. */
export function isNetworkFailure(failure: FailureKind | null): boolean {
  return failure === 'unreachable' || failure === 'timeout';
}
