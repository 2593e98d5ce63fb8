import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { LibraryListName } from '../services/desktop/DesktopClient';
import { getListKey } from '../store/library';
import { useDesktopSession } from './appContexts';
import { useLibraryList } from './useLibraryList';

const MINUTE_MS = 60_000;

function formatCacheAge(t: TFunction, fetchedAtMs: number): string {
  const minutes = Math.floor((Date.now() - fetchedAtMs) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t('common.savedJustNow');
  if (hours < 1) return t('common.savedMinutesAgo', { count: minutes });
  if (hours < 24) return t('common.savedHoursAgo', { count: hours });
  return t('common.savedDaysAgo', { count: Math.floor(hours / 24) });
}

/** `summary` while the list is current, and its age while it may be stale. */
export function useListSubtitle(listName: LibraryListName, summary: string): string | undefined {
  const { t } = useTranslation();
  const { queryClient } = useDesktopSession().library;
  const { data, loadError } = useLibraryList(listName);
  const queryState = queryClient.getQueryState(getListKey(listName));
  if (!data || !queryState) return undefined;
  return loadError ? formatCacheAge(t, queryState.dataUpdatedAt) : summary;
}
