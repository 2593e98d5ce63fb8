export type FailureKind =
  /** The connection was refused, reset or lost. */
  | 'unreachable'
  /** A read got no complete response in time. */
  | 'timeout'
  /** A command was sent, and the desktop did not confirm it in time. */
  | 'outcomeUnknown'
  | 'invalidKey'
  | 'blocked'
  | 'notPermitted'
  | 'denied'
  | 'tooManyApprovals'
  /** The status route answered, but in neither protocol. */
  | 'notPresentationProgram'
  /** HTTP works, but the WebSocket upgrade was refused. */
  | 'liveUpdatesRefused'
  /** A redirect, truncated JSON, an HTML page, or JSON of another shape. */
  | 'invalidResponse'
  | 'serverError'
  | 'notFound'
  | 'conflict'
  /** The desktop would resolve the request to another song with the same number and title. */
  | 'ambiguousSong'
  | 'responseTooLarge'
  | 'tooManySongs'
  /** The caller aborted the operation. Never shown to the user. */
  | 'cancelled';
