import { useCallback, useRef, useState } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { State } from 'react-native-gesture-handler';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

type AnimatedValues = Parameters<NonNullable<DraggableFlatListProps<unknown>['onAnimValInit']>>[0];

interface HandleDrag {
  /** Changes when the list must be mounted again. */
  listKey: number;
  onAnimValInit: (animatedValues: AnimatedValues) => void;
  /** Takes the `drag` function of the row whose handle is touched, or undefined for no handle. */
  setPendingDrag: (startDrag: (() => void) | undefined) => void;
  /** The list resets its active index only when the order of its keys changes. */
  resetActiveIndex: () => void;
}

/**
 * Starts a drag only once the list's pan gesture is active. DraggableFlatList never ends a drag
 * whose pan does not activate, as when a swipe or a scroll takes the touch.
 * `onDragReset` also runs for a drag that the list discards without calling `onDragEnd`.
 */
export function useHandleDrag(onDragReset: () => void): HandleDrag {
  const [listKey, setListKey] = useState(0);
  const [animatedValues, setAnimatedValues] = useState<AnimatedValues>();
  const { panGestureState, activeIndexAnim, disabled: isDropping } = animatedValues ?? {};
  const pendingDragRef = useRef<() => void>(undefined);
  const setPendingDrag = useCallback<HandleDrag['setPendingDrag']>((startDrag) => {
    pendingDragRef.current = startDrag;
  }, []);

  function startPendingDrag(): void {
    if (panGestureState?.get() === State.ACTIVE) pendingDragRef.current?.();
  }

  function remountList(): void {
    setListKey((key) => key + 1);
    onDragReset();
  }

  useAnimatedReaction(
    () => panGestureState?.get() === State.ACTIVE,
    (isPanActive, wasPanActive) => {
      if (isPanActive && !wasPanActive) scheduleOnRN(startPendingDrag);
    },
  );
  useAnimatedReaction(
    () => (activeIndexAnim?.get() ?? -1) >= 0,
    (hasActiveRow, hadActiveRow) => {
      if (!hasActiveRow && hadActiveRow) scheduleOnRN(onDragReset);
      // The pan can end before the start reaches the UI thread, and the list has no cancel method.
      const hasPan = panGestureState?.get() === State.ACTIVE || isDropping?.get();
      if (hasActiveRow && !hadActiveRow && !hasPan) scheduleOnRN(remountList);
    },
  );

  return {
    listKey,
    onAnimValInit: setAnimatedValues,
    setPendingDrag,
    resetActiveIndex: () => activeIndexAnim?.set(-1),
  };
}
