export const OFFLINE_TITLE = 'You’re offline';

/** Longer than any test, so such a timer fires only through `fireManualTimers`. */
export const MANUAL_DELAY_MS = 60_000;

const pendingTimers = new Map<unknown, { callback: () => void; delayMs: number }>();
const { setTimeout: setRealTimeout, clearTimeout: clearRealTimeout } = globalThis;

// Jest's fake timers would also drive `waitFor`, which then expires requests on real sockets.
beforeEach(() => {
  pendingTimers.clear();
  Object.assign(globalThis, {
    setTimeout(handler: (...values: unknown[]) => void, delayMs = 0, ...values: unknown[]) {
      function callback() {
        clearTimeout(timer);
        handler(...values);
      }
      const timer = setRealTimeout(callback, delayMs);
      pendingTimers.set(timer, { callback, delayMs });
      return timer;
    },
    clearTimeout(timer: Parameters<typeof clearRealTimeout>[0]) {
      pendingTimers.delete(timer);
      clearRealTimeout(timer);
    },
  });
});

/** Fires the app's pending timers whose delay is about `MANUAL_DELAY_MS`, and counts them. */
export function fireManualTimers() {
  const dueTimers = [...pendingTimers.values()].filter(
    ({ delayMs }) => delayMs > MANUAL_DELAY_MS / 2 && delayMs <= MANUAL_DELAY_MS,
  );
  dueTimers.forEach(({ callback }) => callback());
  return dueTimers.length;
}
