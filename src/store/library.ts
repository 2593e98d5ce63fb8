import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import type { DesktopClient, LibraryListName } from '../services/desktop/DesktopClient';
import { getFailureKind } from '../services/desktop/DesktopError';
import {
  readCachedList,
  writeCachedList,
  type CachedListItems,
} from '../services/storage/cachedLists';
import type { BibleChapterRef, Verse } from '../types/bible';
import type { FailureKind } from '../types/failure';
import { reuseEqualItems } from './reuseEqualItems';
import type { SessionContext } from './SessionContext';

export type LibraryList<Name extends LibraryListName> = CachedListItems[Name][];

interface LibraryQuery<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
}

/** The desktop's content, as TanStack queries backed by the cached lists. */
export interface Library {
  queryClient: QueryClient;
  getListQuery<Name extends LibraryListName>(listName: Name): LibraryQuery<LibraryList<Name>>;
  /** Moves the cached list into the list query, which is then stale until it is fetched. */
  getRestoreQuery(listName: LibraryListName): LibraryQuery<true>;
  getVersesQuery(chapterRef: BibleChapterRef): LibraryQuery<Verse[]>;
  /** Refetches the list and its details, and discards a load that is still running. */
  reloadList(listName: LibraryListName): Promise<void>;
  /**
   * Refetches the list for a screen that opens, and returns the function that ends the visit. It
   * replaces a running load, which may have stalled, unless another open screen shows the list.
   */
  beginVisit(listName: LibraryListName): () => void;
  invalidateContent(options: { shouldRefetch: boolean }): void;
}

const LIST_FETCHERS: {
  [Name in LibraryListName]: (client: DesktopClient) => Promise<LibraryList<Name>>;
} = {
  songbooks: (client) => client.fetchSongbooks(),
  songs: (client) => client.fetchSongs(),
  translations: (client) => client.fetchTranslations(),
  pictures: (client) => client.fetchPictures(),
  presentations: (client) => client.fetchPresentations(),
};

/** The key of a list. The keys of its details (lyrics, verses) extend it. */
export function getListKey(listName: LibraryListName): QueryKey {
  return ['content', listName];
}

export function createLibrary(
  context: SessionContext,
  onFailure: (failure: FailureKind) => void,
): Library {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error) => onFailure(getFailureKind(error)),
      // Runs only for a load that was not discarded.
      onSuccess: (_data, query) => {
        const listName = query.meta?.cachedListName as LibraryListName | undefined;
        const items = query.state.data as LibraryList<LibraryListName>;
        if (listName) void writeCachedList(context.desktopId, listName, items);
      },
    }),
    defaultOptions: {
      // The connection store decides when to fetch: a Wi-Fi network without internet is normal.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity },
    },
  });

  const visitCounts = { songbooks: 0, songs: 0, translations: 0, pictures: 0, presentations: 0 };

  return {
    queryClient,

    getListQuery: (listName) => ({
      queryKey: getListKey(listName),
      async queryFn() {
        const items = await LIST_FETCHERS[listName](context.getOnlineClient());
        return reuseEqualItems(queryClient.getQueryData(getListKey(listName)), items);
      },
      // TanStack's own comparison runs in one block, and by index.
      structuralSharing: false,
      meta: { cachedListName: listName },
    }),
    getRestoreQuery: (listName) => ({
      queryKey: ['restore', listName],
      async queryFn() {
        const cachedList = await readCachedList(context.desktopId, listName);
        const queryKey = getListKey(listName);
        if (cachedList && !queryClient.getQueryData(queryKey)) {
          const updatedAt = Date.parse(cachedList.fetchedAt);
          queryClient.setQueryData(queryKey, cachedList.items, { updatedAt });
          await queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
        }
        return true;
      },
    }),
    getVersesQuery: ({ translationId, book, chapter }) => ({
      queryKey: [...getListKey('translations'), translationId, book, chapter],
      queryFn: () => context.getOnlineClient().fetchVerses({ translationId, book, chapter }),
    }),
    async reloadList(listName) {
      const queryKey = getListKey(listName);
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    },
    beginVisit(listName) {
      const filters = { queryKey: getListKey(listName), exact: true };
      void queryClient.invalidateQueries(filters, { cancelRefetch: visitCounts[listName] === 0 });
      visitCounts[listName] += 1;
      return () => {
        visitCounts[listName] -= 1;
      };
    },
    invalidateContent({ shouldRefetch }) {
      const queryKey = ['content'];
      void queryClient.cancelQueries({ queryKey });
      void queryClient.invalidateQueries({
        queryKey,
        refetchType: shouldRefetch ? 'active' : 'none',
      });
    },
  };
}
