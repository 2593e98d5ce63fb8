import type { RequestFilter } from '../http/requestFilter';

type FaultEffect =
  /** Never applies or answers the request. */
  | { type: 'stall' }
  /** Applies and answers the request on `release()`, also if its client has aborted by then. */
  | { type: 'hold' }
  /** Applies the request at once and sends that response, by then stale, on `release()`. */
  | { type: 'holdResponse' }
  /** As `hold` and `holdResponse`, released after `delayMs`. */
  | { type: 'delay' | 'delayResponse'; delayMs: number }
  /** Resets the connection without applying the request. */
  | { type: 'refuse' }
  /** Applies the request, then resets the connection. */
  | { type: 'dropResponse' }
  /** Applies the request, sends the headers and half of the body, then stalls. */
  | { type: 'stallBody' }
  /** Applies the request, and sends half of the body as a complete response. */
  | { type: 'truncateBody' }
  /** Answers without applying the request. The default body is `{"error": …}`. */
  | { type: 'respond'; status: number; headers?: Record<string, string>; body?: string | Buffer }
  /** A Wi-Fi login page with status 200. */
  | { type: 'loginPage' }
  /** A 302 to `location`; the default is `/redirected` on this server, where it gets recorded. */
  | { type: 'redirect'; location?: string }
  /** Declares `contentLength` bytes (default 65 MiB), sends one, then stalls. */
  | { type: 'oversized'; contentLength?: number };

/**
 * Applies to HTTP requests and socket upgrades (`GET /ws`) that match. It applies to WebSocket
 * commands only with `method: 'WS'`. `respond` or `refuse` rejects an upgrade.
 */
export type Fault = FaultEffect &
  RequestFilter & {
    /** Affects only the first match. Default: every match until the fault is removed. */
    once?: boolean;
  };

export interface FaultHandle {
  /** Resolves when the first request has matched. */
  readonly matched: Promise<void>;
  /** Stops matching. Held requests stay held. */
  remove(): void;
  /** Stops matching, and lets held requests continue in their order of arrival. */
  release(): void;
}
