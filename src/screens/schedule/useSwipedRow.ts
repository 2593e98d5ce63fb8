import { useDrawerStatus } from '@react-navigation/drawer';
import { useCallback, useEffect, useRef } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

/**
 * Returns a function that records the row that shows Remove and closes the previous one. With two
 * open rows, a change on the desktop could move another row's Remove button under the thumb.
 */
export function useSwipedRow(): (row: SwipeableMethods | null) => void {
  const swipedRowRef = useRef<SwipeableMethods>(null);
  const setSwipedRow = useCallback((row: SwipeableMethods | null) => {
    if (swipedRowRef.current !== row) swipedRowRef.current?.close();
    swipedRowRef.current = row;
  }, []);

  const drawerStatus = useDrawerStatus();
  useEffect(() => setSwipedRow(null), [drawerStatus, setSwipedRow]);
  return setSwipedRow;
}
