import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DesktopClient } from '../services/desktop/DesktopClient';
import { getFailureKind } from '../services/desktop/DesktopError';
import type { FailureKind } from '../types/failure';
import type { NewScheduleItem, Schedule } from '../types/schedule';
import { relocateCursor } from '../utils/scheduleCursor';
import type { SessionContext } from './SessionContext';

export interface ScheduleStore {
  /** As the desktop last reported it. Pending edits are kept apart, so a failure loses nothing. */
  schedule: Schedule | null;
  loadFailure: FailureKind | null;
  /** The row that was live most recently. */
  cursorItemId: string | null;
  addingRefIds: string[];
  removingItemIds: string[];
  pendingOrder: string[] | null;
  refreshSchedule: () => Promise<void>;
  addItem: (item: NewScheduleItem) => Promise<void>;
  removeItem: (itemId: string) => Promise<void>;
  /** `revision` is the one that was shown when the drag began. */
  reorderItems: (itemIds: string[], revision: number) => Promise<void>;
  moveCursor: (itemId: string) => void;
}

export function createScheduleStore(context: SessionContext): StoreApi<ScheduleStore> {
  // Revisions restart with the desktop, so responses are ordered by when they were requested.
  let sequenceNumber = 0;
  let shownSequenceNumber = 0;

  return createStore<ScheduleStore>((set, get) => {
    function showSchedule(received: Schedule, requestSequenceNumber: number): void {
      const { schedule, cursorItemId } = get();
      shownSequenceNumber = requestSequenceNumber;
      set({
        schedule: replaceEqualDeep(schedule, received),
        cursorItemId: relocateCursor(schedule?.items ?? [], received.items, cursorItemId),
        loadFailure: null,
      });
    }

    /** Resolves to true when the desktop applied the edit. */
    async function runEdit(
      sendEdit: (client: DesktopClient, shownRevision: number) => Promise<Schedule>,
    ): Promise<boolean> {
      try {
        const client = context.getOnlineClient();
        const { revision } = get().schedule ?? (await client.fetchSchedule());
        const result = await sendEdit(client, revision);
        const isNewer = result.revision > (get().schedule?.revision ?? -1);
        if (isNewer) showSchedule(result, ++sequenceNumber);
        return true;
      } catch (error) {
        if (getFailureKind(error) === 'conflict') await get().refreshSchedule();
        context.reportCommandError(error);
        return false;
      }
    }

    return {
      schedule: null,
      loadFailure: null,
      cursorItemId: null,
      addingRefIds: [],
      removingItemIds: [],
      pendingOrder: null,

      async refreshSchedule() {
        const requestSequenceNumber = ++sequenceNumber;
        try {
          const schedule = await context.getOnlineClient().fetchSchedule();
          if (requestSequenceNumber > shownSequenceNumber) {
            showSchedule(schedule, requestSequenceNumber);
          }
        } catch (error) {
          if (requestSequenceNumber > shownSequenceNumber) {
            set({ loadFailure: getFailureKind(error) });
          }
        }
      },
      async addItem(item) {
        if (get().addingRefIds.includes(item.refId)) return;
        set({ addingRefIds: [...get().addingRefIds, item.refId] });
        const isAdded = await runEdit((client, revision) => client.addScheduleItem(item, revision));
        set({ addingRefIds: get().addingRefIds.filter((refId) => refId !== item.refId) });
        if (isAdded) context.showNotice({ type: 'itemAdded', title: item.title });
      },
      async removeItem(itemId) {
        if (get().removingItemIds.includes(itemId)) return;
        set({ removingItemIds: [...get().removingItemIds, itemId] });
        await runEdit((client, revision) => client.removeScheduleItem(itemId, revision));
        set({ removingItemIds: get().removingItemIds.filter((id) => id !== itemId) });
      },
      async reorderItems(itemIds, revision) {
        set({ pendingOrder: itemIds });
        await runEdit((client) => client.reorderSchedule(itemIds, revision));
        if (get().pendingOrder === itemIds) set({ pendingOrder: null });
      },
      moveCursor(itemId) {
        if (itemId !== get().cursorItemId) set({ cursorItemId: itemId });
      },
    };
  });
}
