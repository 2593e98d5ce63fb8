import { yieldToEventLoop } from './yieldToEventLoop';

// A yield can cost a whole frame in React Native, so a slice is longer than a frame.
const SLICE_DURATION_MS = 30;

/** Calls `visitItem` for each item in order, and yields to the event loop between time slices. */
export async function forEachInSlices<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): Promise<void> {
  let sliceEnd = performance.now() + SLICE_DURATION_MS;
  for (const [index, item] of items.entries()) {
    visitItem(item, index);
    if (performance.now() >= sliceEnd) {
      await yieldToEventLoop();
      sliceEnd = performance.now() + SLICE_DURATION_MS;
    }
  }
}
