import type { Picture, Presentation } from '../types/media';
import type { ProjectedItemRef } from '../types/projection';
import type { NewScheduleItem } from '../types/schedule';
import type { Song } from '../types/song';
import { parseBibleRefId } from './bibleRange';

export function createSongRef(song: Song, sectionIndex: number): ProjectedItemRef {
  return { kind: 'song', refId: song.id, sectionIndex, slideIndex: null, title: song.title };
}

export function createPictureRef({ id, fileName }: Picture): ProjectedItemRef {
  return { kind: 'picture', refId: id, sectionIndex: null, slideIndex: null, title: fileName };
}

export function createSlideRef({ id, title }: Presentation, slideIndex: number): ProjectedItemRef {
  return { kind: 'presentation', refId: id, sectionIndex: null, slideIndex, title };
}

export function createScheduleItem({ kind, title, refId }: ProjectedItemRef): NewScheduleItem {
  return { kind, title, refId, bibleRange: kind === 'bible' ? parseBibleRefId(refId) : null };
}

/** True for the same song, verse range, picture or presentation, at any position. */
export function isSameItem(first: ProjectedItemRef, second: ProjectedItemRef): boolean {
  return first.kind === second.kind && first.refId === second.refId;
}

export function isSamePosition(first: ProjectedItemRef, second: ProjectedItemRef): boolean {
  return (
    isSameItem(first, second) &&
    first.sectionIndex === second.sectionIndex &&
    first.slideIndex === second.slideIndex
  );
}
