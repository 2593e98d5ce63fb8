import { EventEmitter } from 'node:events';
import type { DesktopRequest } from '../../../dev/desktop/http/messages';
import type { SentRequest, SimulatedNetwork } from './SimulatedNetwork';

/** One WebSocket with both of its ends. Each direction keeps its order. */
export class SimulatedSocket {
  readonly client = {
    onopen: () => {},
    onmessage: (_event: { data: string }) => {},
    onclose: () => {},
    send: (frame: string) => this.sendCommand(frame),
    close: () => this.closeClient(),
  };
  private readonly server = Object.assign(new EventEmitter(), {
    send: (frame: string) => this.sendEvent(frame),
  });
  private readonly upgrade: DesktopRequest;
  private readonly lastArrivalAt = { client: 0, server: 0 };
  private readonly pendingCommands = new Map<string, SentRequest>();
  private isDropped = false;
  private isSilent = false;

  constructor(
    private readonly network: SimulatedNetwork,
    url: string,
  ) {
    const { desktop } = network;
    this.upgrade = network.recordRequest(network.parseRequest(url, 'GET'));
    network.sockets.add(this);
    this.transmit('server', () => {
      if (!desktop.isRunning) return this.drop();
      this.transmit('client', () => this.client.onopen());
      desktop.sockets.accept(this.server as never, this.upgrade);
    });
  }

  /** Discards what is on the way. The phone notices unless the socket is silent. */
  drop() {
    this.isDropped = true;
    this.server.emit('close');
    if (!this.isSilent) setTimeout(() => this.client.onclose(), this.network.getTransitMs());
  }

  /** Makes the socket half-open. */
  silence() {
    this.isSilent = true;
    this.drop();
  }

  delayEvents(delayMs: number) {
    this.lastArrivalAt.client = Math.max(this.lastArrivalAt.client, Date.now() + delayMs);
  }

  private transmit(receiver: 'client' | 'server', onArrival: () => void) {
    const earliestAt = Date.now() + this.network.getTransitMs();
    this.lastArrivalAt[receiver] = Math.max(this.lastArrivalAt[receiver], earliestAt);
    setTimeout(() => this.isDropped || onArrival(), this.lastArrivalAt[receiver] - Date.now());
  }

  private sendCommand(frame: string) {
    const { type, payload, commandId } = JSON.parse(frame);
    const head = { ...this.upgrade, method: 'WS', path: type };
    const request = this.network.recordRequest(head, payload);
    this.pendingCommands.set(commandId, request);
    this.transmit('server', () =>
      this.network.deliverRequest(request, () => this.server.emit('message', frame)),
    );
  }

  private sendEvent(frame: string) {
    const { version } = this.network.desktop;
    this.transmit('client', () => {
      if (!this.network.sockets.has(this)) return;
      const { type, payload } = JSON.parse(frame);
      if (type === 'command_ack') this.pendingCommands.delete(JSON.parse(payload).commandId);
      this.network.knownVersion = version;
      this.client.onmessage({ data: frame });
    });
  }

  private closeClient() {
    this.network.sockets.delete(this);
    this.pendingCommands.forEach((request) => (request.outcome = 'abandoned'));
    this.transmit('server', () => this.server.emit('close'));
  }
}
