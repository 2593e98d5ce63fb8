import { Keyboard } from 'react-native';
import type { ProjectedItemRef } from '../types/projection';
import { useProjectionStore } from './stores';
import { useIsOnline } from './useConnection';

/** The press handler that projects `item`; undefined while offline, which disables the control. */
export function useProjectItem(item: ProjectedItemRef | null): (() => void) | undefined {
  const isOnline = useIsOnline();
  const projectItem = useProjectionStore((store) => store.projectItem);
  if (!isOnline || !item) return undefined;
  return () => {
    // The next tap is usually Next, and the keyboard would take its space.
    Keyboard.dismiss();
    void projectItem(item);
  };
}
