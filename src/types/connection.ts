export interface DesktopAddress {
  host: string;
  port: number;
  apiKey: string | null;
}

export interface ConnectionSettings extends DesktopAddress {
  /** Identifies this phone to the desktop operator, who grants trust and permissions to it. */
  deviceId: string;
  lastConnectedAt: string | null;
  serverName: string | null;
}

export type ConnectionState = 'unconfigured' | 'connecting' | 'online' | 'offline';

export interface TimingSettings {
  statusTimeoutMs: number;
  requestTimeoutMs: number;
  pollIntervalMs: number;
  retryIntervalMs: number;
  /** How long a request may wait for the desktop operator's decision. */
  approvalTimeoutMs: number;
  /** A request that is unanswered after this delay is reported as waiting for approval. */
  approvalNoticeDelayMs: number;
  /** How long the live state may take to match an accepted command. */
  confirmationTimeoutMs: number;
  presentationConfirmationTimeoutMs: number;
  bibleFileTimeoutMs: number;
  /** The desktop takes up to 20 s to convert a HEIC picture, and answers only afterwards. */
  pictureConversionTimeoutMs: number;
}
