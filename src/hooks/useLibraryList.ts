import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { LibraryListName } from '../services/desktop/DesktopClient';
import { getListKey, type LibraryList } from '../store/library';
import { useDesktopSession } from './appContexts';
import { useIsOnline } from './useConnection';
import { useLoadProblem, type LoadState } from './useLoadState';

/** The cached list at once, then the desktop's. Mounting a second reader sends no request. */
export function useLibraryList<Name extends LibraryListName>(
  listName: Name,
): LoadState<LibraryList<Name>> {
  const { library } = useDesktopSession();
  const isOnline = useIsOnline();
  const isRestored = useQuery(library.getRestoreQuery(listName)).isFetched;
  const query = useQuery({
    ...library.getListQuery(listName),
    enabled: isOnline && isRestored,
    refetchOnMount: false,
    retryOnMount: false,
  });
  const problem = useLoadProblem(query);
  return {
    data: query.data,
    problem: isRestored ? problem : null,
    reload: () => library.reloadList(listName),
  };
}

const openVisitCounts = new Map<LibraryListName, number>();

/**
 * Fetches the list again when its screen opens online. A running load may have stalled, so it is
 * replaced, unless the screen beneath shows the same list: opening a song starts no second download.
 */
export function useRefetchOnVisit(listName: LibraryListName | null): void {
  const { queryClient } = useDesktopSession().library;
  useEffect(() => {
    if (!listName) return;
    const getVisitCount = (): number => openVisitCounts.get(listName) ?? 0;
    void queryClient.invalidateQueries(
      { queryKey: getListKey(listName), exact: true },
      { cancelRefetch: getVisitCount() === 0 },
    );
    openVisitCounts.set(listName, getVisitCount() + 1);
    return () => void openVisitCounts.set(listName, getVisitCount() - 1);
  }, [queryClient, listName]);
}
