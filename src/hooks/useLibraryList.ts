import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { LibraryListName } from '../services/desktop/DesktopClient';
import type { LibraryList } from '../store/library';
import { useDesktopSession } from './appContexts';
import { useIsOnline } from './useConnection';
import { useLoadError, type LoadState } from './useLoadState';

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
  const loadError = useLoadError(query);
  return {
    data: query.data,
    loadError: isRestored ? loadError : null,
    reload: () => library.reloadList(listName),
  };
}

/** Fetches the list again when its screen opens online. */
export function useRefetchOnVisit(listName: LibraryListName | null): void {
  const { library } = useDesktopSession();
  useEffect(() => (listName ? library.beginVisit(listName) : undefined), [library, listName]);
}
