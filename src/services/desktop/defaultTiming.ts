import type { TimingSettings } from '../../types/connection';

export const DEFAULT_TIMING: TimingSettings = {
  statusTimeoutMs: 3_000,
  requestTimeoutMs: 5_000,
  pollIntervalMs: 2_000,
  retryIntervalMs: 10_000,
  approvalTimeoutMs: 120_000,
  approvalNoticeDelayMs: 600,
  confirmationTimeoutMs: 5_000,
  presentationConfirmationTimeoutMs: 30_000,
  bibleFileTimeoutMs: 30_000,
  pictureConversionTimeoutMs: 25_000,
};
