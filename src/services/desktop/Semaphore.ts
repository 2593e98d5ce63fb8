/** Runs at most `permitCount` tasks at a time, in call order. */
export class Semaphore {
  private readonly waiters: (() => void)[] = [];

  constructor(private permitCount: number) {}

  async run<T>(task: () => Promise<T>): Promise<T> {
    if (this.permitCount > 0) this.permitCount -= 1;
    else await new Promise<void>((resolve) => this.waiters.push(resolve));
    try {
      return await task();
    } finally {
      const wakeNextWaiter = this.waiters.shift();
      if (wakeNextWaiter) wakeNextWaiter();
      else this.permitCount += 1;
    }
  }
}
