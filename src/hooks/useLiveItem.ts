import type { ProjectionStore } from '../store/projectionStore';
import { getLiveItemRef } from '../store/statusStore';
import type { ItemKind, LiveItem, ProjectedItemRef } from '../types/projection';
import { useProjectionStore, useStatusStore } from './stores';
import { useIsOnline } from './useConnection';

export type ItemState = 'idle' | 'live' | 'pending' | 'waiting';

function getPendingItem({ pendingCommand }: ProjectionStore): ProjectedItemRef | null {
  return pendingCommand?.type === 'projectItem' ? pendingCommand.item : null;
}

/** Null while not online: the last report may no longer be true. */
export function useLiveItem(): LiveItem | null {
  const isOnline = useIsOnline();
  return useStatusStore((store) => (isOnline ? (store.status?.current ?? null) : null));
}

export function useLiveItemOfKind(kind: ItemKind): ProjectedItemRef | null {
  const liveItem = useLiveItem();
  return liveItem?.kind === kind ? liveItem : null;
}

export function usePendingItem(): ProjectedItemRef | null {
  return useProjectionStore(getPendingItem);
}

export function useIsAwaitingApproval(): boolean {
  return useStatusStore(({ approvals }) =>
    approvals.some((approval) => approval.action === 'project' && !approval.isSuperseded),
  );
}

/** Selects booleans, so that a change re-renders only the rows whose state it affects. */
export function useItemState(matchesItem: (item: ProjectedItemRef) => boolean): ItemState {
  const isOnline = useIsOnline();
  const isAwaitingApproval = useIsAwaitingApproval();
  const isLive = useStatusStore(({ status }) => {
    const liveItem = getLiveItemRef(status);
    return isOnline && liveItem !== null && matchesItem(liveItem);
  });
  const isPending = useProjectionStore((store) => {
    const pendingItem = getPendingItem(store);
    return pendingItem !== null && matchesItem(pendingItem);
  });
  if (isLive) return 'live';
  if (isPending) return isAwaitingApproval ? 'waiting' : 'pending';
  return 'idle';
}

/** The state of a whole song, picture or presentation, at any position. */
export function useItemStateById(kind: ItemKind, refId: string): ItemState {
  return useItemState((item) => item.kind === kind && item.refId === refId);
}
