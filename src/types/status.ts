import type { LiveItem } from './projection';

export interface Capabilities {
  /** Clear, step, and show a verse, a picture or another part of the live item. */
  canControlScreen: boolean;
  /** Show another song or presentation, or a schedule row. */
  canProjectItem: boolean;
  canAddItem: boolean;
  canRemoveItem: boolean;
  canReorderItems: boolean;
}

export interface DesktopIdentity {
  name: string;
  version: string;
}

export interface ServerStatus extends DesktopIdentity {
  isVersionSupported: boolean;
  projecting: boolean;
  current: LiveItem | null;
  scheduleRevision: number;
  capabilities: Capabilities;
}

/** A request that the desktop holds until its operator decides. It cannot be recalled. */
export interface PendingApproval {
  id: number;
  action: 'project' | 'add' | 'remove';
  title: string;
  /** A newer command replaced it, so allowing it would show the wrong item. */
  isSuperseded: boolean;
}
