const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;
const DATABASE_LIMIT_BYTES = 200 * 1024 * 1024;

/** An AsyncStorage test double with the limits of Android's SQLite implementation. */
export class LimitedAsyncStorage {
  readonly rows = new Map<string, string>();
  /** The keys of the successful `setItem` calls. */
  writtenKeys: string[] = [];
  databaseLimitBytes = DATABASE_LIMIT_BYTES;
  /** Simulates a kill: after this many further changes, no change reaches the rows. */
  remainingChangeCount = Infinity;

  getUsedBytes() {
    return [...this.rows.values()].reduce((sum, value) => sum + Buffer.byteLength(value), 0);
  }

  async getAllKeys() {
    return [...this.rows.keys()];
  }

  // Android accepts an oversized row, and fails only when it is read.
  async getItem(key: string) {
    const value = this.rows.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > ANDROID_ROW_LIMIT_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
    }
    return value;
  }

  async setItem(key: string, value: string) {
    this.countChange();
    const addedBytes = Buffer.byteLength(value) - Buffer.byteLength(this.rows.get(key) ?? '');
    if (this.getUsedBytes() + addedBytes > this.databaseLimitBytes) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    // The database holds UTF-8, which cannot represent half of a surrogate pair.
    this.rows.set(key, Buffer.from(value).toString());
    this.writtenKeys.push(key);
  }

  removeItem(key: string) {
    return this.multiRemove([key]);
  }

  async multiRemove(keys: readonly string[]) {
    this.countChange();
    keys.forEach((key) => this.rows.delete(key));
  }

  private countChange() {
    if (this.remainingChangeCount <= 0) throw new Error('The process was killed');
    this.remainingChangeCount -= 1;
  }
}
