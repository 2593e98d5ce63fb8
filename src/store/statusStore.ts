import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ProjectedItemRef } from '../types/projection';
import type { PendingApproval, ServerStatus } from '../types/status';
import { addToHistory } from '../utils/projectionHistory';

/** What the desktop reported. Nothing that the phone requested is written here. */
export interface StatusStore {
  status: ServerStatus | null;
  approvals: PendingApproval[];
  /** What Restore shows again. Null while something is live. */
  clearedItem: ProjectedItemRef | null;
  projectionHistory: ProjectedItemRef[];
  isVersionWarningDismissed: boolean;
  dismissVersionWarning: () => void;
  /** The desktop may show other items before the next status, so Restore cannot rely on this one. */
  markStatusStale: () => void;
  receiveStatus: (status: ServerStatus) => void;
  receiveApprovals: (approvals: PendingApproval[]) => void;
}

export function getLiveItemRef(status: ServerStatus | null): ProjectedItemRef | null {
  const liveItem = status?.current ?? null;
  return liveItem?.kind === 'unsupported' ? null : liveItem;
}

export function createStatusStore(): StoreApi<StatusStore> {
  let isStatusStale = false;

  return createStore<StatusStore>((set, get) => ({
    status: null,
    approvals: [],
    clearedItem: null,
    projectionHistory: [],
    isVersionWarningDismissed: false,

    dismissVersionWarning() {
      set({ isVersionWarningDismissed: true });
    },
    markStatusStale() {
      isStatusStale = true;
    },
    receiveStatus(receivedStatus) {
      const { status: previousStatus, projectionHistory } = get();
      const lastSeenItem = isStatusStale ? null : getLiveItemRef(previousStatus);
      isStatusStale = false;
      // Unchanged parts keep their identity, so an idle poll renders nothing.
      const status = replaceEqualDeep(previousStatus, receivedStatus);
      if (status === previousStatus) return;
      if (status.current === previousStatus?.current) {
        set({ status });
        return;
      }
      const liveItem = getLiveItemRef(status);
      set({
        status,
        clearedItem: status.current ? null : lastSeenItem,
        projectionHistory: liveItem ? addToHistory(projectionHistory, liveItem) : projectionHistory,
      });
    },
    receiveApprovals(approvals) {
      set({ approvals });
    },
  }));
}
