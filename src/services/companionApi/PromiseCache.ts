/** Shares one load between callers. Forgets failed loads, and the oldest key above `maxSize`. */
export class PromiseCache<T> {
  private readonly promises = new Map<string, Promise<T>>();

  constructor(private readonly maxSize: number) {}

  get(key: string, load: () => Promise<T>): Promise<T> {
    return this.promises.get(key) ?? this.set(key, load());
  }

  set(key: string, promise: Promise<T>): Promise<T> {
    this.promises.delete(key);
    this.promises.set(key, promise);
    const [oldestKey = key] = this.promises.keys();
    if (this.promises.size > this.maxSize) this.promises.delete(oldestKey);
    promise.catch(() => {
      if (this.promises.get(key) === promise) this.promises.delete(key);
    });
    return promise;
  }

  clear(): void {
    this.promises.clear();
  }
}
