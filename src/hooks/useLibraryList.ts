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

/** Fetches the list again when its screen opens online, unless a load is already running. */
export function useRefetchOnVisit(listName: LibraryListName | null): void {
  const { queryClient } = useDesktopSession().library;
  useEffect(() => {
    if (!listName) return;
    const queryKey = getListKey(listName);
    void queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
  }, [queryClient, listName]);
}
