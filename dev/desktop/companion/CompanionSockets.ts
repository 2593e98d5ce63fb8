import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { clearInterval, setImmediate, setInterval } from 'node:timers';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Exchange } from '../faults/runExchange';
import {
  createTextResponse,
  parseBody,
  parseRequestHead,
  type DesktopRequest,
} from '../http/messages';
import { getDeviceId, type CompanionContext } from './context';
import { createFrame, EventFeed, MEDIA_STATE_INTERVAL_MS } from './EventFeed';
import { envelopeSchema } from './requestSchemas';
import { runSocketCommand } from './socketCommands';

/** Records the request, then runs the exchange under any fault that matches it. */
type Dispatch = (request: DesktopRequest, exchange: Exchange) => void;

/** The Companion API's `/ws` endpoint. */
export class CompanionSockets {
  readonly feed: EventFeed;
  readonly openSockets = new Set<WebSocket>();
  private readonly server = new WebSocketServer({ noServer: true, clientTracking: false });
  private mediaTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly context: CompanionContext,
    private readonly dispatch: Dispatch,
  ) {
    this.feed = new EventFeed(context.state);
    context.state.addListener((event) => {
      // The live state is kept for the next connect burst; other frames need a receiver.
      if (event !== 'live_state_changed' && this.openSockets.size === 0) return;
      const frame = this.feed.createBroadcast(event);
      if (frame) this.broadcast(frame);
    });
  }

  start(): void {
    const { state } = this.context;
    this.mediaTimer = setInterval(() => {
      if (state.media.clip) state.emit('media_state_changed');
    }, MEDIA_STATE_INTERVAL_MS);
  }

  stop(): void {
    clearInterval(this.mediaTimer);
    this.dropAll();
  }

  broadcast(frame: string): void {
    this.openSockets.forEach((socket) => socket.send(frame));
  }

  dropAll(): void {
    this.openSockets.forEach((socket) => socket.terminate());
    this.openSockets.clear();
  }

  silenceAll(): void {
    this.openSockets.forEach((socket) => socket.pause());
    this.openSockets.clear();
  }

  handleUpgrade(message: IncomingMessage, connection: Duplex, head: Buffer): void {
    const request = parseRequestHead('companion', message);
    const refuseUpgrade: Exchange['send'] = ({ status, headers }) => {
      const lines = Object.entries({ ...headers, Connection: 'close', 'Content-Length': 0 });
      const headerText = lines.map(([name, value]) => `${name}: ${value}\r\n`).join('');
      connection.end(`HTTP/1.1 ${status} Refused\r\n${headerText}\r\n`);
    };
    this.dispatch(request, {
      apply: () => {
        if (request.path !== '/ws') return Promise.resolve(createTextResponse(404, ''));
        this.server.handleUpgrade(message, connection, head, (socket) =>
          this.accept(socket, request),
        );
        return Promise.resolve(null);
      },
      send: refuseUpgrade,
      sendPartially: refuseUpgrade,
      reset: () => connection.destroy(),
    });
  }

  /** A wrong key or a blocked device still completes the upgrade. */
  accept(socket: WebSocket, upgrade: DesktopRequest): void {
    const { access } = this.context;
    socket.on('error', () => socket.terminate());
    const isAuthorized = access.acceptsKey(upgrade.query.apiKey ?? upgrade.headers['x-api-key']);
    if (!isAuthorized || access.isDeviceBlocked(getDeviceId(upgrade))) {
      socket.send(JSON.stringify({ error: isAuthorized ? 'Blocked' : 'Unauthorized' }));
      socket.close(1000);
      return;
    }
    this.openSockets.add(socket);
    socket.on('close', () => this.openSockets.delete(socket));
    socket.on('message', (data: Buffer) => this.receiveFrame(socket, upgrade, data.toString()));
    this.feed.createConnectBurst().forEach((frame) => socket.send(frame));
  }

  private receiveFrame(socket: WebSocket, upgrade: DesktopRequest, frame: string): void {
    const envelope = envelopeSchema.safeParse(parseBody(frame)).data;
    if (!envelope || !this.openSockets.has(socket)) return;
    const { type, payload, commandId } = envelope;
    const request = { ...upgrade, method: 'WS', path: type, body: parseBody(payload) };
    const sendFrame = (reply: string): void => {
      if (this.openSockets.has(socket)) socket.send(reply);
    };
    const sendAck: Exchange['send'] = ({ body }) => sendFrame(body.toString());
    this.dispatch(request, {
      apply: () => {
        const result = runSocketCommand(this.context, request);
        void result?.decision?.then((ok) => {
          // Deferred, so that a trusted device's decision follows its ack.
          setImmediate(() => sendFrame(JSON.stringify(ok ? { ok } : { ok, reason: 'denied' })));
        });
        if (!result || commandId == null) return Promise.resolve(null);
        const ack = createFrame('command_ack', { commandId, ok: result.ok, reason: result.reason });
        return Promise.resolve(createTextResponse(200, ack));
      },
      send: sendAck,
      sendPartially: sendAck,
      reset: () => socket.terminate(),
    });
  }
}
