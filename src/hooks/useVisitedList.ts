import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibraryList, useRefetchOnVisit } from './useLibraryList';
import type { LoadState } from './useLoadState';
import type { LibraryListName } from '../services/desktop/DesktopClient';
import type { LibraryList } from '../store/library';
import { showToast } from './toasts';

/** A screen's own list: fetched on each visit, with a toast when only the saved one can be shown. */
export function useVisitedList<Name extends LibraryListName>(
  listName: Name,
): LoadState<LibraryList<Name>> {
  const { t } = useTranslation();
  const list = useLibraryList(listName);
  useRefetchOnVisit(listName);
  // An error from before this visit says nothing about the load that the visit starts.
  const [hasLoadStarted, setHasLoadStarted] = useState(false);
  if (list.loadError === null && !hasLoadStarted) setHasLoadStarted(true);
  const failure =
    hasLoadStarted && list.data && list.loadError !== 'offline' ? list.loadError : null;
  useEffect(() => {
    if (failure) showToast('error', t(`failure.${failure}`));
  }, [failure, t]);
  return list;
}
