import type { DesktopClientOptions } from '../desktop/DesktopClient';
import { DesktopError, getFailureKind } from '../desktop/DesktopError';
import type { OperationScope } from '../desktop/OperationScope';
import { getRefusalKind } from '../desktop/responseStatus';
import type { Envelope, Verdict } from './schemas';
import { SocketConnection } from './SocketConnection';

// The desktop acknowledges an unknown command, and does so only after its connect burst.
const HEARTBEAT_COMMAND = 'heartbeat';

export interface ChannelListener {
  /** Receives the complete state that the desktop sends to each new connection. */
  onOpen: (burst: Envelope[]) => void;
  onEnvelope: (envelope: Envelope) => void;
  /** Follows `onOpen`. `error.kind` is `cancelled` after a call of `close`. */
  onClose: (error: DesktopError) => void;
}

function assertAccepted({ ok, reason }: Verdict): void {
  if (!ok) throw new DesktopError(getRefusalKind(reason), `Refused with reason=${reason}`);
}

/** The WebSocket to the desktop, across reconnections. */
export class PushChannel {
  isOpen = false;
  private connection: SocketConnection | null = null;
  private pendingRefresh: Promise<void> | null = null;
  private isSuspended = true;

  constructor(
    private readonly options: Omit<DesktopClientOptions, 'onEvent'>,
    private readonly scope: OperationScope,
    private readonly listener: ChannelListener,
  ) {}

  /** Proves that the socket is alive, and opens a new one when it is closed or half-open. */
  refresh(): Promise<void> {
    this.isSuspended = false;
    if (this.pendingRefresh) return this.pendingRefresh;
    const pendingRefresh = this.verifyOrConnect().finally(() => {
      if (this.pendingRefresh === pendingRefresh) this.pendingRefresh = null;
    });
    this.pendingRefresh = pendingRefresh;
    return pendingRefresh;
  }

  /** Reopens a socket that dropped, but not one that `close` closed. */
  async requireOpen(): Promise<void> {
    if (!this.isOpen && !this.isSuspended) await Promise.allSettled([this.refresh()]);
    this.assertOpen();
  }

  /** Resolves when every event that the desktop has sent so far has arrived, or the socket closes. */
  async waitForEvents(): Promise<void> {
    if (this.isOpen) await Promise.allSettled([this.sendHeartbeat(this.getOpenConnection())]);
  }

  assertOpen(): void {
    this.getOpenConnection();
  }

  close(): void {
    this.isSuspended = true;
    this.pendingRefresh = null;
    this.connection?.close(new DesktopError('cancelled', 'The client closed the WebSocket'));
  }

  async sendCommand(type: string, payload?: object): Promise<void> {
    const connection = this.getOpenConnection();
    const timeoutMs = this.options.timing.requestTimeoutMs;
    const acknowledgement = connection.sendCommand(type, payload);
    assertAccepted(await this.awaitOutcome(connection, acknowledgement, timeoutMs));
  }

  /** Resolves when the operator allows the command. Only one may be pending at a time. */
  async sendForApproval(type: string, payload: object): Promise<void> {
    const connection = this.getOpenConnection();
    const { requestTimeoutMs, approvalTimeoutMs } = this.options.timing;
    // The decision can overtake the acknowledgement.
    const decision = connection.waitForDecision();
    const acknowledgement = this.awaitOutcome(
      connection,
      connection.sendCommand(type, payload),
      requestTimeoutMs,
    );
    const verdict = Promise.race([
      decision,
      acknowledgement.then((received) => (received.ok ? decision : received)),
    ]);
    assertAccepted(await this.awaitOutcome(connection, verdict, approvalTimeoutMs));
  }

  private getOpenConnection(): SocketConnection {
    if (this.isOpen && this.connection) return this.connection;
    throw new DesktopError('unreachable', 'The WebSocket is closed');
  }

  private async verifyOrConnect(): Promise<void> {
    try {
      if (this.connection) return await this.sendHeartbeat(this.connection);
    } catch (error) {
      const failureKind = getFailureKind(error);
      if (this.isSuspended || failureKind === 'cancelled' || failureKind === 'blocked') throw error;
    }
    await this.connect();
  }

  private async connect(): Promise<void> {
    const burst: Envelope[] = [];
    const connection = new SocketConnection({
      ...this.options,
      onEnvelope: (envelope) => {
        if (this.isOpen) this.listener.onEnvelope(envelope);
        else burst.push(envelope);
      },
      onClose: (error) => this.handleClose(error),
    });
    this.connection = connection;
    await this.sendHeartbeat(connection);
    if (this.connection !== connection) throw new DesktopError('unreachable', 'Closed on opening');
    try {
      this.listener.onOpen(burst.splice(0));
      this.isOpen = true;
    } catch (error) {
      this.close();
      throw error;
    }
  }

  private handleClose(error: DesktopError): void {
    const wasOpen = this.isOpen;
    this.isOpen = false;
    this.connection = null;
    if (wasOpen) this.listener.onClose(error);
  }

  private async sendHeartbeat(connection: SocketConnection): Promise<void> {
    const timeoutMs = this.options.timing.statusTimeoutMs;
    try {
      const verdict = await this.scope.run(
        { description: 'The heartbeat', timeoutMs, timeoutKind: 'timeout' },
        () => connection.sendCommand(HEARTBEAT_COMMAND),
      );
      if (verdict.reason === 'blocked') assertAccepted(verdict);
    } catch (cause) {
      connection.close(new DesktopError(getFailureKind(cause), 'The heartbeat failed', { cause }));
      throw cause;
    }
  }

  /** Closes `connection` on a timeout, so that a late reply is not credited to the next command. */
  private async awaitOutcome(
    connection: SocketConnection,
    reply: Promise<Verdict>,
    timeoutMs: number,
  ): Promise<Verdict> {
    try {
      return await this.scope.run(
        { description: 'A WebSocket command', timeoutMs, timeoutKind: 'outcomeUnknown' },
        () => reply,
      );
    } catch (cause) {
      if (this.scope.isClosed) throw cause;
      const error = new DesktopError('outcomeUnknown', 'A command got no reply', { cause });
      connection.close(error);
      throw error;
    }
  }
}
