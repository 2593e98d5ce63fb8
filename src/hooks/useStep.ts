import type { ProjectedItemRef, StepDirection } from '../types/projection';
import { isSameItem } from '../utils/projectedItem';
import { useProjectionStore } from './stores';
import { useAdjacentItem } from './useAdjacentItem';
import { useIsAvailable } from './useConnection';
import { useLiveItem } from './useLiveItem';

/** The live item, or the position in it that is already requested, so that fast taps add up. */
function useStepOrigin(): ProjectedItemRef | null {
  const liveItem = useLiveItem();
  const pendingItem = useProjectionStore(({ pendingCommand }) =>
    pendingCommand?.type === 'projectItem' ? pendingCommand.item : null,
  );
  if (!liveItem || liveItem.kind === 'unsupported') return null;
  if (pendingItem?.kind !== liveItem.kind) return liveItem;
  // Each verse and picture has an id of its own.
  const isIdPerPosition = liveItem.kind === 'bible' || liveItem.kind === 'picture';
  return isIdPerPosition || isSameItem(pendingItem, liveItem) ? pendingItem : liveItem;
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
