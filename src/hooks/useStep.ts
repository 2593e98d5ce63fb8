import type { ProjectedItemRef, StepDirection } from '../types/projection';
import { isSameItem } from '../utils/projectedItem';
import { useProjectionStore } from './stores';
import { useAdjacentItem } from './useAdjacentItem';
import { useIsAvailable } from './useConnection';
import { useIsAwaitingApproval, useLiveItem, usePendingItem } from './useLiveItem';

function isWithinItem(target: ProjectedItemRef, item: ProjectedItemRef): boolean {
  // Each verse and picture has an id of its own.
  const isIdPerPosition = item.kind === 'bible' || item.kind === 'picture';
  return isIdPerPosition ? target.kind === item.kind : isSameItem(target, item);
}

/** The live item, or the position in it that is already requested, so that fast taps add up. */
function useStepOrigin(): ProjectedItemRef | null {
  const liveItem = useLiveItem();
  const pendingItem = usePendingItem();
  const pendingType = useProjectionStore((store) => store.pendingCommand?.type);
  const isAwaitingApproval = useIsAwaitingApproval();
  if (!liveItem || liveItem.kind === 'unsupported') return null;
  if (pendingItem && isWithinItem(pendingItem, liveItem)) return pendingItem;
  // A step of an item that is being replaced or cleared would put it back on screen.
  const isBeingReplaced = pendingType !== undefined && pendingType !== 'stepSlide';
  return isBeingReplaced && !isAwaitingApproval ? null : liveItem;
}

/** The handler for Previous or Next; undefined when the live item has no such position. */
export function useStep(direction: StepDirection): (() => void) | undefined {
  const canControlScreen = useIsAvailable('canControlScreen');
  const adjacentItem = useAdjacentItem(useStepOrigin(), direction);
  const projectItem = useProjectionStore((store) => store.projectItem);
  const stepSlide = useProjectionStore((store) => store.stepSlide);
  if (!adjacentItem || !canControlScreen) return undefined;
  // The desktop knows which slides are hidden, so it chooses the next one.
  if (adjacentItem.kind === 'presentation') return () => void stepSlide(direction);
  return () => void projectItem(adjacentItem);
}
