import type { FailureKind } from '../types/failure';

/** The outcome of something that the user did, to be reported once. */
export type Notice =
  | { type: 'commandConfirmed' }
  | { type: 'itemAdded'; title: string }
  | { type: 'failed'; failure: FailureKind };
