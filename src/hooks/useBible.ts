import { useQuery } from '@tanstack/react-query';
import type { BibleBook, BibleChapterRef, BibleTranslation, Verse } from '../types/bible';
import { parseBibleRefId } from '../utils/bibleRange';
import { isVerseInRange } from '../utils/verseSelection';
import { useDesktopSession } from './appContexts';
import { useTranslationStore } from './stores';
import { useIsOnline } from './useConnection';
import { useLibraryList } from './useLibraryList';
import { useItemState, type ItemState } from './useLiveItem';
import { useLoadError, type LoadState } from './useLoadState';

const NO_CHAPTER: BibleChapterRef = { translationId: '', book: '', chapter: 0 };

/** The chosen translation, or the desktop's primary one. */
export function useSelectedTranslation(): BibleTranslation | undefined {
  const translations = useLibraryList('translations').data;
  const selectedId = useTranslationStore((store) => store.selectedTranslationId);
  return translations?.find(({ id, books }) => id === selectedId && books) ?? translations?.[0];
}

export function useBibleBook(bookRef: Omit<BibleChapterRef, 'chapter'> | null): {
  translation: BibleTranslation | undefined;
  book: BibleBook | undefined;
} {
  const translations = useLibraryList('translations').data;
  const translation = translations?.find(({ id }) => id === bookRef?.translationId);
  return { translation, book: translation?.books?.find(({ id }) => id === bookRef?.book) };
}

export function useVerses(chapterRef: BibleChapterRef | null): LoadState<Verse[]> {
  const { library } = useDesktopSession();
  const isOnline = useIsOnline();
  const query = useQuery({
    ...library.getVersesQuery(chapterRef ?? NO_CHAPTER),
    enabled: isOnline && chapterRef !== null,
  });
  return {
    data: query.data,
    loadError: useLoadError(query),
    reload: async () => void (await query.refetch()),
  };
}

/** The state of one verse, or of any verse of the chapter when `verse` is null. */
export function useVerseState(chapterRef: BibleChapterRef, verse: number | null): ItemState {
  return useItemState(({ kind, refId }) => {
    const range = kind === 'bible' ? parseBibleRefId(refId) : null;
    return (
      range?.translationId === chapterRef.translationId &&
      range.book === chapterRef.book &&
      range.chapter === chapterRef.chapter &&
      (verse === null || isVerseInRange(verse, range))
    );
  });
}
