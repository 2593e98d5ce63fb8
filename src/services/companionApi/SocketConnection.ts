import type { DesktopAddress } from '../../types/connection';
import { DesktopError, getFailureKind } from '../desktop/DesktopError';
import { parseJson } from '../desktop/parseResponse';
import { appendQuery } from '../desktop/requestTarget';
import { acknowledgementSchema, socketFrameSchema, type Envelope, type Verdict } from './schemas';

// A decision carries no command id, so only one can be awaited at a time.
const DECISION_KEY = 'decision';

interface ConnectionOptions {
  address: DesktopAddress;
  deviceId: string;
  onEnvelope: (envelope: Envelope) => void;
  onClose: (error: DesktopError) => void;
}

interface ReplyWaiter {
  resolve: (verdict: Verdict) => void;
  reject: (error: DesktopError) => void;
}

/** One WebSocket, from opening to closing. It matches replies to commands and has no timeouts. */
export class SocketConnection {
  private readonly socket: WebSocket;
  private readonly replyWaiters = new Map<string, ReplyWaiter>();
  /** Null once the socket is open. */
  private unsentFrames: string[] | null = [];
  private commandCount = 0;
  private isClosed = false;

  constructor(private readonly options: ConnectionOptions) {
    const { host, port, apiKey } = options.address;
    const query = { 'X-Device-Id': options.deviceId, ...(apiKey && { apiKey }) };
    this.socket = new WebSocket(appendQuery(`ws://${host}:${port}/ws`, query));
    this.socket.onopen = () => this.handleOpen();
    this.socket.onmessage = ({ data }) => this.handleMessage(String(data));
    this.socket.onerror = this.socket.onclose = () => {
      const failureKind = this.unsentFrames ? 'liveUpdatesRefused' : 'unreachable';
      this.close(new DesktopError(failureKind, 'The WebSocket closed'));
    };
  }

  /** Resolves with the acknowledgement, which means received and not displayed. */
  sendCommand(type: string, payload?: object): Promise<Verdict> {
    const commandId = `c${++this.commandCount}`;
    const frame = JSON.stringify({ type, payload: JSON.stringify(payload) ?? '', commandId });
    if (this.unsentFrames) this.unsentFrames.push(frame);
    else this.socket.send(frame);
    return this.waitForReply(commandId);
  }

  waitForDecision(): Promise<Verdict> {
    return this.waitForReply(DECISION_KEY);
  }

  close(error: DesktopError): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.socket.close();
    this.replyWaiters.forEach(({ reject }) => reject(error));
    this.options.onClose(error);
  }

  private waitForReply(key: string): Promise<Verdict> {
    return new Promise((resolve, reject) => this.replyWaiters.set(key, { resolve, reject }));
  }

  private resolveReply(key: string, verdict: Verdict): void {
    this.replyWaiters.get(key)?.resolve(verdict);
    this.replyWaiters.delete(key);
  }

  private handleOpen(): void {
    // React Native on Android ignores close() while connecting, and the socket still opens.
    if (this.isClosed) return this.socket.close();
    this.unsentFrames?.forEach((frame) => this.socket.send(frame));
    this.unsentFrames = null;
  }

  private handleMessage(text: string): void {
    if (this.isClosed) return;
    try {
      this.handleFrame(text);
    } catch (cause) {
      // Events have no sequence numbers, so only a new connection recovers from a lost one.
      this.close(new DesktopError(getFailureKind(cause), 'A frame was rejected', { cause }));
    }
  }

  private handleFrame(text: string): void {
    const frame = parseJson(text, socketFrameSchema);
    if (frame === null) return;
    if ('error' in frame) {
      throw new DesktopError(frame.error === 'Blocked' ? 'blocked' : 'invalidKey', frame.error);
    }
    if ('ok' in frame) return this.resolveReply(DECISION_KEY, frame);
    if (frame.type !== 'command_ack') return this.options.onEnvelope(frame);
    const acknowledgement = parseJson(frame.payload, acknowledgementSchema);
    this.resolveReply(acknowledgement.commandId, acknowledgement);
  }
}
