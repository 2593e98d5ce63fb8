import type { NewScheduleItem, Schedule } from '../../types/schedule';
import { CommandQueue } from '../desktop/CommandQueue';
import type { HttpClient, HttpCommand } from '../desktop/HttpClient';
import { parseItems, parseResponse } from '../desktop/parseResponse';
import type { TextResponse } from '../desktop/responseBody';
import { SuspensionGuard } from '../desktop/SuspensionGuard';
import { scheduleItemSchema, scheduleSchema } from './schemas';

/** Consecutive edits by this client, with no foreign change between them. */
interface OwnEdits {
  baseRevision: number;
  result: Schedule;
}

async function parseSchedule(response: TextResponse): Promise<Schedule> {
  const { revision, items: values } = parseResponse(response, scheduleSchema);
  const items = await parseItems(values, scheduleItemSchema);
  return { revision, items: items.sort((first, second) => first.position - second.position) };
}

/** Drops the ids that `schedule` no longer has, and appends the ones that it has gained. */
function rebaseOrder(itemIds: string[], schedule: Schedule): string[] {
  const currentIds = new Set(schedule.items.map(({ id }) => id));
  return [...new Set([...itemIds.filter((id) => currentIds.has(id)), ...currentIds])];
}

export class RevisionSchedule {
  private readonly queue = new CommandQueue();
  private readonly guard = new SuspensionGuard();
  private ownEdits: OwnEdits | null = null;

  constructor(private readonly http: HttpClient) {}

  suspend(): void {
    this.guard.recordSuspension();
    // The desktop may restart meanwhile, and count its revisions anew.
    this.ownEdits = null;
  }

  async fetchSchedule(): Promise<Schedule> {
    const editsAtStart = this.ownEdits;
    const schedule = await parseSchedule(await this.http.getText('/api/schedule'));
    if (!this.ownEdits || schedule.revision >= this.ownEdits.result.revision) return schedule;
    // An edit overtook this request.
    if (this.ownEdits !== editsAtStart) return this.ownEdits.result;
    // The desktop restarted, so its revisions have a new meaning.
    this.ownEdits = null;
    return schedule;
  }

  addItem(
    { kind, title, refId, bibleRange }: NewScheduleItem,
    seenRevision: number,
  ): Promise<Schedule> {
    return this.sendEdit(seenRevision, (revision) => ({
      method: 'POST',
      path: '/api/schedule/items',
      body: { revision, item: { kind, title, refId, bibleRange } },
    }));
  }

  removeItem(itemId: string, seenRevision: number): Promise<Schedule> {
    return this.sendEdit(seenRevision, (revision) => ({
      method: 'DELETE',
      path: `/api/schedule/items/${encodeURIComponent(itemId)}?revision=${revision}`,
    }));
  }

  reorderItems(itemIds: string[], seenRevision: number): Promise<Schedule> {
    return this.sendEdit(seenRevision, (revision, ownResult) => ({
      method: 'PUT',
      path: '/api/schedule/order',
      body: { revision, itemIds: ownResult ? rebaseOrder(itemIds, ownResult) : itemIds },
    }));
  }

  private sendEdit(
    seenRevision: number,
    createCommand: (revision: number, ownResult: Schedule | undefined) => HttpCommand,
  ): Promise<Schedule> {
    const assertNotSuspended = this.guard.createAssertion();
    return this.queue.run(undefined, async () => {
      assertNotSuspended();
      const ownEdits = this.findOwnEditsSince(seenRevision);
      const command = createCommand(ownEdits?.result.revision ?? seenRevision, ownEdits?.result);
      const result = await parseSchedule(await this.http.sendCommand(command));
      this.ownEdits = { baseRevision: ownEdits?.baseRevision ?? seenRevision, result };
      return result;
    });
  }

  private findOwnEditsSince(revision: number): OwnEdits | null {
    const { ownEdits } = this;
    if (!ownEdits) return null;
    return revision >= ownEdits.baseRevision && revision <= ownEdits.result.revision
      ? ownEdits
      : null;
  }
}
