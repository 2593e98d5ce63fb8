import { DesktopError } from './DesktopError';

/** Keeps a request that was waiting when the app went offline from being sent afterwards. */
export class SuspensionGuard {
  private suspensionCount = 0;

  recordSuspension(): void {
    this.suspensionCount += 1;
  }

  /** The returned function throws `timeout` once a suspension has followed this call. */
  createAssertion(): () => void {
    const { suspensionCount } = this;
    return () => {
      if (suspensionCount === this.suspensionCount) return;
      throw new DesktopError('timeout', 'Not sent, because the client was suspended meanwhile');
    };
  }
}
