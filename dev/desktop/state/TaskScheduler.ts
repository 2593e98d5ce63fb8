// Imported, so that a test's fake timers do not stop the desktop.
import { clearTimeout, setTimeout } from 'node:timers';

/** Runs the desktop's delayed work, and holds no timer while the server is stopped. */
export class TaskScheduler {
  private readonly tasks = new Map<NodeJS.Timeout, () => void>();
  private isRunning = false;

  schedule(delayMs: number, task: () => void): void {
    if (delayMs === 0 || !this.isRunning) return task();
    const timer = setTimeout(() => {
      this.tasks.delete(timer);
      task();
    }, delayMs);
    this.tasks.set(timer, task);
  }

  getPendingCount(): number {
    return this.tasks.size;
  }

  start(): void {
    this.isRunning = true;
  }

  /** Completes pending tasks at once: a desktop keeps working when its server is off. */
  stop(): void {
    this.isRunning = false;
    for (const [timer, task] of this.tasks) {
      clearTimeout(timer);
      task();
    }
    this.tasks.clear();
  }
}
