const { setImmediate } = jest.requireActual('node:timers');

// The mock imports its timers to escape fake ones. Here it has to follow the simulated clock.
jest.mock('node:timers', () => ({
  setTimeout: (callback, delayMs) => globalThis.setTimeout(callback, delayMs),
  clearTimeout: (timer) => globalThis.clearTimeout(timer),
  setImmediate: (callback) => globalThis.setTimeout(callback, 0),
  setInterval: (callback, delayMs) => globalThis.setInterval(callback, delayMs),
  clearInterval: (timer) => globalThis.clearInterval(timer),
}));

export function resetClock() {
  jest.useFakeTimers({ now: 0, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.clearAllTimers();
}

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Jest's own asynchronous advance spends a real millisecond on each timer. */
export async function advanceTime(durationMs: number, onIdle = () => {}) {
  let isElapsed = false;
  setTimeout(() => (isElapsed = true), durationMs);
  for (;;) {
    await flushPromises();
    onIdle();
    if (isElapsed) return;
    jest.advanceTimersToNextTimer();
  }
}
