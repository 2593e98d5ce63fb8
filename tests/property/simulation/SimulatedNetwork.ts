import {
  createJsonResponse,
  parseBody,
  parseRequestHead,
  type DesktopRequest,
} from '../../../dev/desktop/http/messages';
import { matchesFilter, type RequestFilter } from '../../../dev/desktop/http/requestFilter';
import { createRandom } from '../../../dev/fixtures/seededRandom';
import type { SimulatedDesktop } from './SimulatedDesktop';
import { SimulatedSocket } from './SimulatedSocket';

export interface SentRequest extends DesktopRequest {
  sentAt: number;
  /** The `SimulatedDesktop.version` that the socket had delivered when this was sent. */
  knownVersion: number;
  /** `abandoned`: the phone stopped waiting, so the request may still take effect. */
  outcome: 'pending' | 'answered' | 'abandoned';
}

/** Applies to the next `count` HTTP requests that match. A delay may be Infinity. */
export interface NetworkFault extends RequestFilter {
  count?: number;
  requestDelayMs?: number;
  responseDelayMs?: number;
  resetPhase?: 'request' | 'response';
  status?: number;
}

export function isCommand({ method, path }: DesktopRequest) {
  return method !== 'GET' && path !== 'heartbeat';
}

/** `fetch` and `WebSocket` on the simulated clock. As with TCP, an outage delays data. */
export class SimulatedNetwork {
  readonly requests: SentRequest[] = [];
  readonly sockets = new Set<SimulatedSocket>();
  /** Each open HTTP request, as the function that resets it. */
  readonly openRequests = new Set<() => void>();
  faults: NetworkFault[] = [];
  /** One way. Each transmission takes from one to three times as long. */
  latencyMs = 5;
  outageEndsAt = 0;
  knownVersion = 0;
  onSend = (_request: SentRequest) => {};
  onArrival = (_request: SentRequest) => {};
  private readonly getRandom: () => number;

  constructor(
    readonly desktop: SimulatedDesktop,
    seed: number,
  ) {
    this.getRandom = createRandom(seed);
    const openSocket = (url) => new SimulatedSocket(this, url).client;
    Object.assign(globalThis, {
      fetch: (url, options) => this.fetch(url, options),
      WebSocket: function WebSocket(url) {
        return openSocket(url);
      },
    });
  }

  getRequests(filter: RequestFilter) {
    return this.requests.filter((request) => matchesFilter(request, filter));
  }

  getCommands() {
    return this.requests.filter(isCommand);
  }

  getTransitMs() {
    const outageMs = Math.max(0, this.outageEndsAt - Date.now());
    return outageMs + Math.round(this.latencyMs * (1 + 2 * this.getRandom()));
  }

  dropSockets() {
    this.sockets.forEach((socket) => socket.drop());
  }

  stopDesktop() {
    this.dropSockets();
    this.openRequests.forEach((reset) => reset());
    this.desktop.stop();
  }

  parseRequest(url: string, method: string, headers = {}) {
    const path = url.replace(/^\w+:\/\/[^/]+/, '');
    return parseRequestHead(this.desktop.protocol, { url: path, method, headers } as never);
  }

  recordRequest(head: DesktopRequest, bodyText = '') {
    const request: SentRequest = {
      ...head,
      body: parseBody(bodyText),
      sentAt: Date.now(),
      knownVersion: this.knownVersion,
      outcome: 'pending',
    };
    this.requests.push(request);
    this.onSend(request);
    return request;
  }

  deliverRequest<T>(request: SentRequest, apply: () => T) {
    this.onArrival(request);
    return this.desktop.runWithCause(request, apply);
  }

  private takeFault(request: SentRequest): NetworkFault {
    const fault = this.faults.find((other) => other.count !== 0 && matchesFilter(request, other));
    if (fault) fault.count = (fault.count ?? 1) - 1;
    return fault ?? {};
  }

  private transmit(extraDelayMs: number, onArrival: () => void) {
    if (extraDelayMs !== Infinity) setTimeout(onArrival, this.getTransitMs() + extraDelayMs);
  }

  private fetch(url: string, { method, headers, body, signal }) {
    const head = this.parseRequest(url, method, { 'x-device-id': headers['X-Device-Id'] });
    const request = this.recordRequest(head, body);
    const { requestDelayMs = 0, responseDelayMs = 0, resetPhase, status } = this.takeFault(request);
    return new Promise((resolve, reject) => {
      let isReset = false;
      const settle = (response?) => {
        if (request.outcome !== 'pending') return;
        request.outcome = response ? 'answered' : 'abandoned';
        this.openRequests.delete(reset);
        if (response) resolve(createFetchResponse(response));
        else reject(new TypeError('Network request failed'));
      };
      const reset = () => {
        isReset = true;
        this.transmit(0, settle);
      };
      this.openRequests.add(reset);
      signal.addEventListener('abort', () => settle());
      this.transmit(requestDelayMs, async () => {
        if (isReset || resetPhase === 'request' || !this.desktop.isRunning) return reset();
        const response = status
          ? createJsonResponse({ error: 'Injected' }, status)
          : await this.deliverRequest(request, () => this.desktop.handleRequest(request));
        if (resetPhase === 'response') return reset();
        this.transmit(responseDelayMs, () => isReset || settle(response));
      });
    });
  }
}

/** The part of `Response` that the client reads when the length is declared. */
function createFetchResponse({ status, headers, body }) {
  const allHeaders = { ...headers, 'Content-Length': String(Math.max(1, body.length)) };
  return {
    status,
    ok: status < 300,
    headers: { get: (name) => allHeaders[name] ?? null },
    text: async () => String(body),
  };
}
