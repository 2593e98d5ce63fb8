import type { IncomingMessage, ServerResponse } from 'node:http';
import { AccessControl } from './AccessControl';
import { CompanionSockets } from './companion/CompanionSockets';
import { createCompanionHandler } from './companion/createCompanionHandler';
import { createControlHandler, isControlPath } from './control/createControlHandler';
import { isLocalRequest } from './control/isLocalRequest';
import { FaultInjector } from './faults/FaultInjector';
import { runExchange, type Exchange } from './faults/runExchange';
import { createPreflightResponse } from './http/cors';
import { createHttpExchange } from './http/createHttpExchange';
import {
  createTextResponse,
  readRequest,
  writeResponse,
  type DesktopRequest,
} from './http/messages';
import { PortListener } from './http/PortListener';
import { matchesFilter, type RequestFilter } from './http/requestFilter';
import type { RequestHandler } from './http/router';
import { Operator } from './Operator';
import type { Delays, MockDesktopOptions, Protocol, StartOptions } from './options';
import { createRevisionHandler } from './revision/createRevisionHandler';
import { isListedRow } from './revision/serializers';
import { DesktopState } from './state/DesktopState';
import type { ScheduleRow } from './state/scheduleRows';
import type { Screen } from './state/screen';

/**
 * A presentation computer for development and tests: one state, served as the Revision API on one
 * port and as ChurchPresenter's Companion API on another.
 *
 * @example
 * const desktop = new MockDesktopServer({ songs: [buildSong({ title: 'Alpha' })] });
 * await desktop.start();
 * desktop.operator.showSong('Alpha', 1);
 * desktop.access.setApprovalRequired(true);
 * desktop.faults.add({ type: 'respond', status: 500, path: '/api/songs', once: true });
 * expect(desktop.getScreen()).toMatchObject({ title: 'Alpha', sectionIndex: 1 });
 * await desktop.stop();
 */
export class MockDesktopServer {
  /** Actions of the person at the desktop: the screen, the schedule and the library. */
  readonly operator: Operator;
  /** The Companion API's key, blocking, permissions and approval prompts. */
  readonly access: AccessControl;
  /** Network and server faults. */
  readonly faults: FaultInjector;

  private readonly state: DesktopState;
  private readonly sockets: CompanionSockets;
  private readonly listeners: Record<Protocol, PortListener>;
  private readonly handleControl: RequestHandler;
  private host = '127.0.0.1';
  private requests: DesktopRequest[] = [];

  constructor(options: MockDesktopOptions = {}) {
    this.state = new DesktopState(options);
    this.operator = new Operator(this.state);
    this.access = new AccessControl(options.apiKey ?? null);
    const context = {
      state: this.state,
      access: this.access,
      getPort: () => this.getPort('companion'),
    };
    this.sockets = new CompanionSockets(context, (request, exchange) =>
      this.dispatch(request, exchange),
    );
    this.faults = new FaultInjector(this.sockets);
    this.handleControl = createControlHandler(this, this.state);
    this.listeners = {
      revision: this.createListener('revision', createRevisionHandler(this.state)),
      companion: this.createListener('companion', createCompanionHandler(context)),
    };
    this.listeners.companion.server.on('upgrade', (message, connection, head) =>
      this.sockets.handleUpgrade(message, connection, head),
    );
  }

  /** After `stop`, a call without arguments reuses the host and ports. Does nothing if running. */
  async start({ host = this.host, revisionPort, companionPort }: StartOptions = {}): Promise<void> {
    if (this.listeners.revision.server.listening) return;
    this.host = host;
    try {
      await this.listeners.revision.open(host, revisionPort);
      await this.listeners.companion.open(host, companionPort);
    } catch (error) {
      await this.stop();
      throw error;
    }
    this.state.tasks.start();
    this.sockets.start();
  }

  /** Drops every connection and leaves no timer. Keeps the state, faults and pending approvals. */
  async stop(): Promise<void> {
    this.sockets.stop();
    this.faults.discardWaitingRequests();
    this.state.tasks.stop();
    await Promise.all(Object.values(this.listeners).map((listener) => listener.close()));
  }

  /**
   * Relaunches the program, whether it is running or stopped. It forgets the live state, the open
   * folder and deck, folder ids, pending approvals and session trust, and the revision becomes 0.
   */
  async restart(): Promise<void> {
    await this.stop();
    this.state.resetSession();
    this.access.resetSession();
    this.sockets.feed.resetSession();
    await this.start();
  }

  getHost(): string {
    return this.host;
  }

  getPort(protocol: Protocol): number {
    return this.listeners[protocol].port;
  }

  setDelays(delays: Partial<Delays>): void {
    Object.assign(this.state.delays, delays);
  }

  /** False while a delayed effect, such as loading a song, is still to come. */
  isIdle(): boolean {
    return this.state.tasks.getPendingCount() === 0;
  }

  /** What the projector shows now; null for nothing. */
  getScreen(): Screen | null {
    return this.state.projector.getScreen();
  }

  /** Everything that the projector has shown, however briefly, oldest first; null is a blank. */
  getScreenHistory(): (Screen | null)[] {
    return [...this.state.projector.history];
  }

  clearScreenHistory(): void {
    this.state.projector.history = [];
  }

  isMediaPlaying(): boolean {
    return this.state.media.isPlaying;
  }

  /** With `revision`, only the rows that the Revision API lists. */
  getSchedule(protocol: Protocol = 'companion'): ScheduleRow[] {
    return this.state.schedule.rows.filter((row) => protocol === 'companion' || isListedRow(row));
  }

  getScheduleRevision(): number {
    return this.state.schedule.revision;
  }

  /** In order of arrival, with faulted requests and WebSocket commands; without CORS preflights. */
  getRequests(filter: RequestFilter = {}): DesktopRequest[] {
    return this.requests.filter((request) => matchesFilter(request, filter));
  }

  /** The requests that can change something: all but GET, HEAD and the socket's heartbeat. */
  getCommands(filter: RequestFilter = {}): DesktopRequest[] {
    return this.getRequests(filter).filter(
      ({ method, path }) => method !== 'GET' && method !== 'HEAD' && path !== 'heartbeat',
    );
  }

  clearRequests(): void {
    this.requests = [];
  }

  /** Counts WebSockets, without the silenced ones. */
  getOpenSocketCount(): number {
    return this.sockets.openSockets.size;
  }

  private createListener(protocol: Protocol, handle: RequestHandler): PortListener {
    const serve = async (message: IncomingMessage, target: ServerResponse): Promise<void> => {
      const request = await readRequest(protocol, message);
      if (isControlPath(request.path)) {
        const response = isLocalRequest(message.socket.remoteAddress ?? '', message.headers)
          ? await this.handleControl(request)
          : createTextResponse(403, 'Open this page on the computer that runs the mock desktop.');
        return writeResponse(target, response);
      }
      if (request.method === 'OPTIONS')
        return writeResponse(target, createPreflightResponse(request));
      this.dispatch(
        request,
        createHttpExchange(target, () => handle(request)),
      );
    };
    // Reading fails when the client aborts in mid-request.
    return new PortListener(
      (message, target) => void serve(message, target).catch(() => target.destroy()),
    );
  }

  private dispatch(request: DesktopRequest, exchange: Exchange): void {
    // A request that was still being read during `stop` must not start a timer.
    if (!this.listeners[request.protocol].server.listening) return;
    this.requests.push(request);
    void runExchange(exchange, this.faults.takeFault(request));
  }
}
