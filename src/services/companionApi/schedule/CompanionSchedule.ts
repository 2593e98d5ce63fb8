import type { TimingSettings } from '../../../types/connection';
import type { NewScheduleItem, Schedule } from '../../../types/schedule';
import { CommandQueue, type CommandTurn } from '../../desktop/CommandQueue';
import { DesktopError } from '../../desktop/DesktopError';
import type { HttpClient } from '../../desktop/HttpClient';
import { SuspensionGuard } from '../../desktop/SuspensionGuard';
import type { ApprovalTracker } from '../ApprovalTracker';
import type { CompanionContent } from '../CompanionContent';
import type { DesktopState } from '../DesktopState';
import type { LiveStatus } from '../LiveStatus';
import { postItem } from '../postCommand';
import type { PushChannel } from '../PushChannel';
import { scheduleSchema, type ScheduleRow } from '../schemas';
import { createScheduleItems } from './createScheduleItems';

interface CompanionScheduleOptions {
  http: HttpClient;
  channel: PushChannel;
  state: DesktopState;
  live: LiveStatus;
  approvals: ApprovalTracker;
  content: CompanionContent;
  timing: TimingSettings;
}

export class CompanionSchedule {
  private readonly editQueue = new CommandQueue();
  /** A removal's decision names no row, so the next one is sent only after it. */
  private readonly removalQueue = new CommandQueue();
  private readonly guard = new SuspensionGuard();

  constructor(private readonly options: CompanionScheduleOptions) {}

  async fetchSchedule(): Promise<Schedule> {
    await this.reloadRows();
    return this.getSchedule();
  }

  async reloadRows(): Promise<void> {
    const { http, channel, state, live } = this.options;
    const rowsAtStart = state.scheduleRows;
    const rows = await http.getJson('/api/schedule', scheduleSchema);
    // A push that is still on the way may be older than this response.
    if (!state.hasScheduleRows(rows)) await channel.waitForEvents();
    if (state.hasScheduleRows(rows)) return;
    // Only the desktop knows whether the rows that arrived meanwhile are newer.
    if (state.scheduleRows !== rowsAtStart) return this.reloadRows();
    state.applyScheduleRows(rows);
    live.update();
  }

  suspend(): void {
    this.guard.recordSuspension();
  }

  addItem(item: NewScheduleItem): Promise<Schedule> {
    const assertNotSuspended = this.guard.createAssertion();
    return this.editQueue.run(undefined, (turn) => {
      const add = (): Promise<Schedule> => this.sendAdd(item, turn, assertNotSuspended);
      return item.kind === 'song' ? this.options.content.songCommands.runAdd(add) : add();
    });
  }

  removeItem(rowId: string): Promise<Schedule> {
    const { channel, state, approvals } = this.options;
    const assertNotSuspended = this.guard.createAssertion();
    return this.removalQueue.run(undefined, () =>
      this.editQueue.run(undefined, async (turn) => {
        assertNotSuspended();
        await channel.requireOpen();
        const row = state.scheduleRows.find(({ id }) => id === rowId);
        if (!row) throw new DesktopError('conflict', `The schedule has no rowId=${rowId}`);
        const send = (): Promise<void> => {
          assertNotSuspended();
          return channel.sendForApproval('remove_from_schedule', { id: rowId });
        };
        await approvals.requestApproval({ action: 'remove', title: row.displayText, send }, turn);
        return this.waitForRows((rows) => rows.every(({ id }) => id !== rowId));
      }),
    );
  }

  private async sendAdd(
    item: NewScheduleItem,
    turn: CommandTurn,
    assertNotSuspended: () => void,
  ): Promise<Schedule> {
    const { http, state, approvals, content, timing } = this.options;
    const desktopItem = await content.createScheduleItem(item);
    const previousIds = new Set(state.scheduleRows.map(({ id }) => id));
    const send = (): Promise<void> => {
      assertNotSuspended();
      return postItem(http, '/api/schedule/add', desktopItem, timing.approvalTimeoutMs);
    };
    await approvals.requestApproval({ action: 'add', title: item.title, send }, turn);
    // The desktop does not return the new row's id.
    return this.waitForRows((rows) =>
      rows.some(({ id, type }) => type === item.kind && !previousIds.has(id)),
    );
  }

  private async waitForRows(isEdited: (rows: ScheduleRow[]) => boolean): Promise<Schedule> {
    const { channel, state, live, timing } = this.options;
    if (!channel.isOpen) return this.fetchSchedule();
    await live.waitUntil(() => isEdited(state.scheduleRows), timing.confirmationTimeoutMs);
    return this.getSchedule();
  }

  private async getSchedule(): Promise<Schedule> {
    const { state, content } = this.options;
    const { scheduleRows, scheduleRevision: revision } = state;
    const items = await createScheduleItems(
      scheduleRows,
      content.songLibrary,
      content.bibleCommands,
    );
    return { revision, items };
  }
}
