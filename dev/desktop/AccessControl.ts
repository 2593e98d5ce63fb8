export const PERMISSIONS = [
  'canPresent',
  'canGoLive',
  'canAddToSchedule',
  'canRemoveFromSchedule',
] as const;

export type Permission = (typeof PERMISSIONS)[number];

export interface ApprovalRequest {
  action: 'project' | 'add' | 'remove';
  title: string;
  deviceId: string;
}

export interface PendingApproval extends ApprovalRequest {
  id: number;
}

type Settle = (isAllowed: boolean) => void;

/**
 * The Companion API's key, permissions and approval prompts; the Revision API has none of them.
 * As on the real desktop, a request without a device id is never blocked, restricted or trusted.
 */
export class AccessControl {
  private isBlocked = false;
  private isApprovalRequired = false;
  private approvalCount = 0;
  private readonly deniedPermissions = new Set<Permission>();
  private readonly trustByDeviceId = new Map<string, 'session' | 'permanent'>();
  private readonly pendingApprovals = new Map<PendingApproval, Settle>();

  constructor(private apiKey: string | null) {}

  /** Null switches the key off. Open sockets stay open. */
  setApiKey(apiKey: string | null): void {
    this.apiKey = apiKey;
  }

  /** Applies to every device. Blocking denies all pending approvals. */
  setBlocked(isBlocked: boolean): void {
    this.isBlocked = isBlocked;
    if (isBlocked) this.getPendingApprovals().forEach(({ id }) => this.deny(id));
  }

  /** Applies to every device. */
  setPermission(permission: Permission, isAllowed: boolean): void {
    if (isAllowed) this.deniedPermissions.delete(permission);
    else this.deniedPermissions.add(permission);
  }

  /** While set, project, add and remove from an untrusted device wait for `allow` or `deny`. */
  setApprovalRequired(isRequired: boolean): void {
    this.isApprovalRequired = isRequired;
  }

  /** Oldest first. An approval stays pending after its client aborts or disconnects. */
  getPendingApprovals(): PendingApproval[] {
    return [...this.pendingApprovals.keys()];
  }

  /** Without `id`, allows the oldest. A `trust` other than `once` settles all of the device's. */
  allow(id?: number, trust: 'once' | 'session' | 'permanent' = 'once'): void {
    const { deviceId } = this.settleApproval(id, true);
    if (trust === 'once' || deviceId === '') return;
    this.trustByDeviceId.set(deviceId, trust);
    for (const approval of this.getPendingApprovals()) {
      if (approval.deviceId === deviceId) this.settleApproval(approval.id, true);
    }
  }

  /** Without `id`, denies the oldest. */
  deny(id?: number): void {
    this.settleApproval(id, false);
  }

  getSettings(): { apiKey: string | null; isBlocked: boolean; isApprovalRequired: boolean } {
    const { apiKey, isBlocked, isApprovalRequired } = this;
    return { apiKey, isBlocked, isApprovalRequired };
  }

  isPermitted(permission: Permission): boolean {
    return !this.deniedPermissions.has(permission);
  }

  // The remaining methods serve the routes.

  acceptsKey(providedKey: unknown): boolean {
    return !this.apiKey || providedKey === this.apiKey;
  }

  isDeviceBlocked(deviceId: string): boolean {
    return deviceId !== '' && this.isBlocked;
  }

  getRefusalReason(deviceId: string, permission: Permission): 'blocked' | 'not_permitted' | null {
    if (this.isDeviceBlocked(deviceId)) return 'blocked';
    return deviceId === '' || this.isPermitted(permission) ? null : 'not_permitted';
  }

  /** Runs `apply` as soon as the request is allowed, and resolves with the decision. */
  requestApproval(request: ApprovalRequest, apply: () => void): Promise<boolean> {
    return new Promise((resolve) => {
      const settle: Settle = (isAllowed) => {
        if (isAllowed) apply();
        resolve(isAllowed);
      };
      if (!this.isApprovalRequired || this.trustByDeviceId.has(request.deviceId)) settle(true);
      else this.pendingApprovals.set({ ...request, id: ++this.approvalCount }, settle);
    });
  }

  resetSession(): void {
    this.pendingApprovals.clear();
    for (const [deviceId, trust] of this.trustByDeviceId) {
      if (trust === 'session') this.trustByDeviceId.delete(deviceId);
    }
  }

  private settleApproval(id: number | undefined, isAllowed: boolean): PendingApproval {
    const approval = this.getPendingApprovals().find((other) => other.id === (id ?? other.id));
    if (!approval) throw new Error(`No approval is pending with id=${id ?? 'any'}`);
    const settle = this.pendingApprovals.get(approval);
    this.pendingApprovals.delete(approval);
    settle?.(isAllowed);
    return approval;
  }
}
