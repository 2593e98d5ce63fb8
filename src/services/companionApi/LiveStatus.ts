import type { LiveItem } from '../../types/projection';
import type { ServerStatus } from '../../types/status';
import { DesktopError } from '../desktop/DesktopError';
import { COMPANION_DESKTOP_NAME } from '../desktop/detectProtocol';
import type { OperationScope } from '../desktop/OperationScope';
import type { DesktopState } from './DesktopState';
import type { StatusResponse } from './schemas';
import { describeLiveFrame } from './unsupportedContent';

const MIN_SUPPORTED_VERSION = [26, 18, 77];
// After this long, an item whose lookup is still running is reported by its title alone.
const LOOKUP_TIMEOUT_MS = 1_000;

export type LivePredicate = (current: LiveItem | null) => boolean;

interface LiveStatusOptions {
  state: DesktopState;
  scope: OperationScope;
  isChannelOpen: () => boolean;
  /** Resolves with null when the live content is not in any list. */
  findLiveItem: () => Promise<LiveItem | null>;
  onStatus: (status: ServerStatus) => void;
}

interface Waiter {
  isSatisfied: LivePredicate;
  resolve: () => void;
  reject: (error: DesktopError) => void;
  /** The state that a reopened socket delivers can still confirm a command. */
  outlastsDrop: boolean;
}

function isVersionSupported(version: string): boolean {
  const parts = version.split('.').map((part) => parseInt(part, 10));
  const differences = MIN_SUPPORTED_VERSION.map((minimum, index) => (parts[index] ?? 0) - minimum);
  return (differences.find((difference) => difference !== 0) ?? 0) >= 0;
}

/** Turns `DesktopState` into `ServerStatus` events, and lets commands wait for their effect. */
export class LiveStatus {
  current: LiveItem | null = null;
  private response: StatusResponse | null = null;
  private publishedJson: string | null = null;
  private updateCount = 0;
  private lookupTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly waiters = new Set<Waiter>();

  constructor(private readonly options: LiveStatusOptions) {}

  /** Publishes a status even if it equals the previous one. */
  publishPoll(response: StatusResponse): Promise<void> {
    this.response = response;
    this.publishedJson = null;
    return new Promise((resolve, reject) => {
      this.waiters.add({ isSatisfied: () => true, resolve, reject, outlastsDrop: false });
      this.update();
    });
  }

  /** Call after each change of `DesktopState`. Only the newest lookup is published. */
  update(): void {
    if (!this.options.isChannelOpen()) return;
    const updateId = ++this.updateCount;
    this.lookupTimer ??= setTimeout(() => this.publishStatus(null), LOOKUP_TIMEOUT_MS);
    void this.options
      .findLiveItem()
      // The next poll repeats a failed lookup.
      .catch(() => null)
      .then((item) => {
        if (updateId === this.updateCount) this.publishStatus(item);
      });
  }

  /** Rejects with `outcomeUnknown` after `timeoutMs`, or when the client is suspended. */
  waitUntil(isSatisfied: LivePredicate, timeoutMs: number): Promise<void> {
    const description = 'The confirmation';
    return this.options.scope.run(
      { description, timeoutMs, timeoutKind: 'outcomeUnknown' },
      (signal) =>
        new Promise((resolve, reject) => {
          const interrupt = (cause: DesktopError): void =>
            reject(new DesktopError('outcomeUnknown', `${description} was interrupted`, { cause }));
          const waiter = { isSatisfied, resolve, reject: interrupt, outlastsDrop: true };
          this.waiters.add(waiter);
          signal.addEventListener('abort', () => this.waiters.delete(waiter));
          this.update();
        }),
    );
  }

  /** The push channel has closed, so the state is stale until it reopens. */
  interrupt(error: DesktopError): void {
    this.updateCount += 1;
    this.stopLookupTimer();
    for (const waiter of [...this.waiters]) {
      if (waiter.outlastsDrop && error.kind !== 'cancelled') continue;
      this.waiters.delete(waiter);
      waiter.reject(error);
    }
  }

  private stopLookupTimer(): void {
    clearTimeout(this.lookupTimer);
    this.lookupTimer = undefined;
  }

  private publishStatus(item: LiveItem | null): void {
    this.stopLookupTimer();
    if (!this.response) return;
    this.current = item ?? describeLiveFrame(this.options.state);
    const status = this.createStatus(this.response);
    const json = JSON.stringify(status);
    if (json !== this.publishedJson) {
      this.publishedJson = json;
      this.options.onStatus(status);
    }
    for (const waiter of [...this.waiters]) {
      if (!waiter.isSatisfied(this.current)) continue;
      this.waiters.delete(waiter);
      waiter.resolve();
    }
  }

  private createStatus({ appVersion, permissions }: StatusResponse): ServerStatus {
    return {
      name: COMPANION_DESKTOP_NAME,
      version: appVersion,
      isVersionSupported: isVersionSupported(appVersion),
      projecting: this.current !== null,
      current: this.current,
      scheduleRevision: this.options.state.scheduleRevision,
      capabilities: {
        canControlScreen: permissions.canPresent,
        canProjectItem: permissions.canGoLive,
        canAddItem: permissions.canAddToSchedule,
        canRemoveItem: permissions.canRemoveFromSchedule,
        canReorderItems: false,
      },
    };
  }
}
