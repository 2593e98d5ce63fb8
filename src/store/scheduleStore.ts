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
  /** A logical clock that orders the starts and ends of requests. */
  let clock = 0;
  let shownAt = 0;

  return createStore<ScheduleStore>((set, get) => {
    /** Revisions restart with the desktop, so they order only the responses that overlap. */
    function showIfNewest(received: Schedule, requestedAt: number): void {
      const { schedule, cursorItemId } = get();
      if (schedule && requestedAt < shownAt && received.revision < schedule.revision) return;
      shownAt = ++clock;
      set({
        schedule: replaceEqualDeep(schedule, received),
        cursorItemId: relocateCursor(schedule?.items ?? [], received.items, cursorItemId),
        loadFailure: null,
      });
    }

    /** Throws when the app goes offline during the load, so that the edit is not sent later. */
    async function loadRevision(client: DesktopClient): Promise<number> {
      const assertStillOnline = context.createOnlineAssertion();
      const { revision } = await client.fetchSchedule();
      assertStillOnline();
      return revision;
    }

    /** Resolves to true when the desktop applied the edit. */
    async function runEdit(
      sendEdit: (client: DesktopClient, shownRevision: number) => Promise<Schedule>,
    ): Promise<boolean> {
      try {
        const client = context.getOnlineClient();
        const requestedAt = ++clock;
        const revision = get().schedule?.revision ?? (await loadRevision(client));
        showIfNewest(await sendEdit(client, revision), requestedAt);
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
        const requestedAt = ++clock;
        try {
          showIfNewest(await context.getOnlineClient().fetchSchedule(), requestedAt);
        } catch (error) {
          if (requestedAt > shownAt) set({ loadFailure: getFailureKind(error) });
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
