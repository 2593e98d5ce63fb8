import { getFailureKind } from '../services/desktop/DesktopError';
import type { FailureKind } from '../types/failure';
import { useIsOffline } from './useConnection';

export interface LoadState<Data> {
  /** The last good data. It stays while offline and after a failed refetch. */
  data: Data | undefined;
  /** Why `data` is missing or stale; null while it is loading or current. */
  loadError: FailureKind | 'offline' | null;
  reload: () => Promise<void>;
}

export function useLoadError(query: {
  error: Error | null;
  isFetching: boolean;
}): LoadState<unknown>['loadError'] {
  if (useIsOffline()) return 'offline';
  return query.error && !query.isFetching ? getFailureKind(query.error) : null;
}
