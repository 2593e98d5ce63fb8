import type { FailureKind } from '../../types/failure';
import { createCancellationError, rejectOnAbort } from './cancellation';
import { DesktopError } from './DesktopError';

export interface OperationLimits {
  /** Names the operation in the timeout error. */
  description: string;
  timeoutMs: number;
  timeoutKind: FailureKind;
  signal?: AbortSignal;
}

/** Owns the timeouts of one client's operations, so that `close` ends them all. */
export class OperationScope {
  isClosed = false;
  private readonly cancelCallbacks = new Set<() => void>();

  /**
   * The signal given to `operation` aborts when the result is settled, for any reason. The result
   * does not wait for `operation` to notice, because expo/fetch may never settle an aborted read.
   */
  async run<T>(
    { description, timeoutMs, timeoutKind, signal }: OperationLimits,
    operation: (signal: AbortSignal, restartTimeout: (timeoutMs: number) => void) => Promise<T>,
  ): Promise<T> {
    if (this.isClosed || signal?.aborted) throw createCancellationError();
    const controller = new AbortController();
    const result = new Promise<T>((resolve, reject) => {
      const cancel = (): void => reject(createCancellationError());
      let timer: ReturnType<typeof setTimeout> | undefined;
      const restartTimeout = (delayMs: number): void => {
        if (controller.signal.aborted) return;
        clearTimeout(timer);
        timer = setTimeout(() => {
          reject(new DesktopError(timeoutKind, `${description} exceeded timeoutMs=${delayMs}`));
        }, delayMs);
      };
      restartTimeout(timeoutMs);
      this.cancelCallbacks.add(cancel);
      controller.signal.addEventListener('abort', () => {
        clearTimeout(timer);
        this.cancelCallbacks.delete(cancel);
      });
      operation(controller.signal, restartTimeout).then(resolve, reject);
    });
    try {
      return await rejectOnAbort(result, signal);
    } finally {
      controller.abort();
    }
  }

  close(): void {
    this.isClosed = true;
    this.cancelCallbacks.forEach((cancel) => cancel());
  }
}
