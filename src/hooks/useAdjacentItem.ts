import type { ProjectedItemRef, StepDirection } from '../types/projection';
import { createBibleRef, parseBibleRefId } from '../utils/bibleRange';
import { findPicture } from '../utils/pictureFolders';
import { createPictureRef, createSlideRef, createSongRef } from '../utils/projectedItem';
import { findAdjacentVerse } from '../utils/verseSelection';
import { useBibleBook, useVerses } from './useBible';
import { useLibraryList } from './useLibraryList';
import { usePresentation } from './usePresentation';
import { useSong, useSongSections } from './useSongs';

type OptionalItem = ProjectedItemRef | null;

function useAdjacentSection(item: OptionalItem, direction: StepDirection): OptionalItem {
  const song = useSong(item?.kind === 'song' ? item.refId : null);
  const sections = useSongSections(song, { isOpened: false }).data;
  // A title slide has no index, and comes before the first section.
  const section = sections?.[(item?.sectionIndex ?? -1) + direction];
  return song && section ? createSongRef(song, section.index) : null;
}

function useAdjacentVerse(item: OptionalItem, direction: StepDirection): OptionalItem {
  const range = item?.kind === 'bible' ? parseBibleRefId(item.refId) : null;
  const { book } = useBibleBook(range);
  const chapter = (range?.chapter ?? 0) + direction;
  const hasAdjacentChapter = range && book && chapter >= 1 && chapter <= book.chapterCount;
  const verses = useVerses(book ? range : null).data;
  // Loaded ahead of the tap, so that crossing a chapter end needs no lookup.
  const adjacentVerses = useVerses(hasAdjacentChapter ? { ...range, chapter } : null).data;
  if (!range || !book || !verses) return null;

  const verse =
    findAdjacentVerse(verses, range, direction) ??
    findAdjacentVerse(adjacentVerses ?? [], range, direction);
  if (!verse) return null;
  return createBibleRef(book.name, {
    ...range,
    chapter: verse.chapter,
    fromVerse: verse.verse,
    toVerse: verse.verse,
  });
}

function useAdjacentPicture(item: OptionalItem, direction: StepDirection): OptionalItem {
  const pictures = useLibraryList('pictures').data;
  const match =
    item?.kind === 'picture' && pictures ? findPicture(pictures, item.refId) : undefined;
  const picture = match?.folder.pictures[match.index + direction];
  return picture ? createPictureRef(picture) : null;
}

function useAdjacentSlide(item: OptionalItem, direction: StepDirection): OptionalItem {
  const presentation = usePresentation(item?.kind === 'presentation' ? item.refId : null);
  if (!presentation || !item || item.slideIndex === null) return null;
  const slideIndex = item.slideIndex + direction;
  const isInRange = slideIndex >= 0 && slideIndex < presentation.slideCount;
  return isInRange ? createSlideRef(presentation, slideIndex) : null;
}

/** The section, verse, picture or slide beside `item`. Null at the end: it never leaves the item. */
export function useAdjacentItem(item: OptionalItem, direction: StepDirection): OptionalItem {
  const section = useAdjacentSection(item, direction);
  const verse = useAdjacentVerse(item, direction);
  const picture = useAdjacentPicture(item, direction);
  const slide = useAdjacentSlide(item, direction);
  return section ?? verse ?? picture ?? slide;
}
