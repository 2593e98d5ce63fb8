import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

interface ScrollTarget<Item> {
  listProps: { ref: RefObject<FlashListRef<Item> | null>; onLoad: () => void };
  scrollToIndex: (index: number) => void;
}

/**
 * Scrolls a FlashList to `targetIndex` once for each `request` object, such as the route params.
 * A change of the data or of the live position alone never scrolls.
 */
export function useScrollTarget<Item>(
  targetIndex: number | undefined,
  request: object,
): ScrollTarget<Item> {
  const ref = useRef<FlashListRef<Item>>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  function scrollToIndex(index: number): void {
    void ref.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false });
  }

  const scrollToTarget = useEffectEvent(() => {
    if (targetIndex !== undefined && targetIndex >= 0) scrollToIndex(targetIndex);
  });
  useEffect(() => {
    if (isLoaded) scrollToTarget();
  }, [isLoaded, request]);
  return { listProps: { ref, onLoad: () => setIsLoaded(true) }, scrollToIndex };
}
