import type { PendingApproval } from '../../types/status';
import { throwIfAborted } from '../desktop/cancellation';
import type { CommandTurn } from '../desktop/CommandQueue';
import { DesktopError } from '../desktop/DesktopError';
import type { HttpClient } from '../desktop/HttpClient';

// Each held request occupies one of Android's five connections to the desktop.
const MAX_PENDING_COUNT = 2;

export interface ApprovalRequest extends Pick<PendingApproval, 'action' | 'title'> {
  /** A request with the key of a pending one joins it, and is not sent. */
  joinKey?: string;
  send: () => Promise<void>;
  /** The desktop has not answered at once, so it is asking its operator. */
  onHeld?: () => void;
}

interface Entry {
  id: number;
  request: ApprovalRequest;
  /** The turn of the newest command that waits for the decision. */
  turn: CommandTurn;
  isHeld: boolean;
}

/** The requests that the desktop may hold for its operator. */
export class ApprovalTracker {
  private readonly decisions = new Map<Entry, Promise<void>>();
  private entryCount = 0;

  constructor(
    private readonly http: HttpClient,
    private readonly noticeDelayMs: number,
    private readonly onChange: (approvals: PendingApproval[]) => void,
  ) {}

  /** Resolves when the request is allowed. Releases `turn` as soon as the request is held. */
  async requestApproval(request: ApprovalRequest, turn: CommandTurn): Promise<void> {
    const decision = this.joinPending(request, turn) ?? this.sendRequest(request, turn);
    const publishIfHeld = (): void => {
      if ([...this.decisions.keys()].some((entry) => entry.isHeld && entry.turn === turn)) {
        this.publishApprovals();
      }
    };
    publishIfHeld();
    turn.signal?.addEventListener('abort', publishIfHeld);
    try {
      await decision;
    } finally {
      turn.signal?.removeEventListener('abort', publishIfHeld);
    }
  }

  private joinPending(request: ApprovalRequest, turn: CommandTurn): Promise<void> | null {
    for (const [entry, decision] of this.decisions) {
      if (request.joinKey === undefined || entry.request.joinKey !== request.joinKey) continue;
      Object.assign(entry, { request, turn });
      if (entry.isHeld) this.markHeld(entry);
      return decision;
    }
    return null;
  }

  private sendRequest(request: ApprovalRequest, turn: CommandTurn): Promise<void> {
    if (this.decisions.size >= MAX_PENDING_COUNT) {
      throw new DesktopError('tooManyApprovals', `pendingCount=${this.decisions.size}`);
    }
    const entry = { id: ++this.entryCount, request, turn, isHeld: false };
    const noticeTimer = setTimeout(() => {
      this.markHeld(entry);
      this.publishApprovals();
    }, this.noticeDelayMs);
    const decision = this.http
      .reserveConnection(() => {
        throwIfAborted(entry.turn.signal);
        return request.send();
      })
      .finally(() => {
        clearTimeout(noticeTimer);
        this.decisions.delete(entry);
        if (entry.isHeld) this.publishApprovals();
      });
    this.decisions.set(entry, decision);
    return decision;
  }

  private markHeld(entry: Entry): void {
    entry.isHeld = true;
    entry.request.onHeld?.();
    entry.turn.release();
  }

  private publishApprovals(): void {
    const heldEntries = [...this.decisions.keys()].filter(({ isHeld }) => isHeld);
    this.onChange(
      heldEntries.map(({ id, request: { action, title }, turn }) => ({
        id,
        action,
        title,
        isSuperseded: turn.signal?.aborted ?? false,
      })),
    );
  }
}
