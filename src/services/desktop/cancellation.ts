import { DesktopError } from './DesktopError';

export function createCancellationError(): DesktopError {
  return new DesktopError('cancelled', 'The operation was cancelled');
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw createCancellationError();
}

/** Rejects with `cancelled` as soon as `signal` aborts. The work behind `promise` continues. */
export function rejectOnAbort<T>(promise: Promise<T>, signal: AbortSignal | undefined): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = (): void => reject(createCancellationError());
    if (signal?.aborted) cancel();
    signal?.addEventListener('abort', cancel);
    void promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', cancel));
  });
}
