import { clearTimeout, setTimeout } from 'node:timers';
import type { CompanionSockets } from '../companion/CompanionSockets';
import type { DesktopRequest } from '../http/messages';
import { matchesFilter } from '../http/requestFilter';
import type { Fault, FaultHandle } from './faultTypes';

export interface ActiveFault {
  fault: Fault;
  /** Resolves on release or after the fault's delay; never, if the server stops first. */
  wait(): Promise<void>;
}

interface FaultEntry {
  fault: Fault;
  onMatch(): void;
  released: Promise<void>;
}

export class FaultInjector {
  private readonly entries = new Set<FaultEntry>();
  private readonly timers = new Set<NodeJS.Timeout>();
  private stopCount = 0;

  constructor(private readonly sockets: CompanionSockets) {}

  /** Where several faults match a request, the one added first applies. */
  add(fault: Fault): FaultHandle {
    let onMatch!: () => void;
    let onRelease!: () => void;
    const matched = new Promise<void>((resolve) => (onMatch = resolve));
    const released = new Promise<void>((resolve) => (onRelease = resolve));
    const entry = { fault, onMatch, released };
    const remove = (): void => void this.entries.delete(entry);
    this.entries.add(entry);
    return {
      matched,
      remove,
      release: () => {
        remove();
        onRelease();
      },
    };
  }

  removeAll(): void {
    this.entries.clear();
  }

  /** Cuts every WebSocket without a close frame. HTTP is unaffected. */
  dropSockets(): void {
    this.sockets.dropAll();
  }

  /** Makes every open WebSocket half-open: nothing is read or sent. New sockets work. */
  silenceSockets(): void {
    this.sockets.silenceAll();
  }

  /** Sends `frame` as it is to every WebSocket, for malformed or unknown events. */
  sendRawFrame(frame: string): void {
    this.sockets.broadcast(frame);
  }

  // The remaining methods serve the request pipeline.

  takeFault(request: DesktopRequest): ActiveFault | undefined {
    const entry = [...this.entries].find(
      ({ fault }) =>
        matchesFilter(request, fault) && (request.method !== 'WS' || fault.method === 'WS'),
    );
    if (!entry) return undefined;
    if (entry.fault.once) this.entries.delete(entry);
    entry.onMatch();
    return { fault: entry.fault, wait: () => this.waitForRelease(entry) };
  }

  /** Discards held and delayed requests, whose connections are gone. */
  discardWaitingRequests(): void {
    this.stopCount += 1;
    this.timers.forEach((timer) => clearTimeout(timer));
    this.timers.clear();
  }

  private waitForRelease({ fault, released }: FaultEntry): Promise<void> {
    const { stopCount } = this;
    return new Promise((resolve) => {
      if (!('delayMs' in fault)) {
        void released.then(() => stopCount === this.stopCount && resolve());
        return;
      }
      const timer = setTimeout(() => {
        this.timers.delete(timer);
        resolve();
      }, fault.delayMs);
      this.timers.add(timer);
    });
  }
}
