import type { MockDeck, MockPictureFolder, MockSong, MockTranslation } from '../../fixtures/types';
import type { DesktopState } from '../state/DesktopState';
import { getPictureId, hashPath } from '../state/identifiers';
import { getChapterCount, parseRefId } from '../state/passages';
import type { ScheduleRow } from '../state/scheduleRows';
import { getSongSlides, parseSongNumber } from '../state/songSlides';

const getSongbookId = (name: string): string => `b${hashPath(name)}`;

/** Content without a `refId`, such as a video, is projecting with no `current` item. */
export function serializeStatus(state: DesktopState): object {
  const screen = state.projector.getScreen();
  return {
    name: state.name,
    version: state.revisionVersion,
    projecting: screen !== null,
    current: screen?.refId
      ? {
          kind: screen.kind,
          refId: screen.refId,
          sectionIndex: screen.sectionIndex ?? null,
          slideIndex: screen.slideIndex ?? null,
          title: screen.title,
        }
      : null,
    scheduleRevision: state.schedule.revision,
  };
}

export function serializeSongbooks(songs: MockSong[]): object[] {
  const names = new Set(songs.map((song) => song.songbook));
  return [...names].map((name) => ({ id: getSongbookId(name), name }));
}

export function serializeSong(song: MockSong): object {
  return {
    id: song.id,
    number: parseSongNumber(song),
    title: song.title,
    songbookId: getSongbookId(song.songbook),
    sections: getSongSlides(song).map(({ label, lines }, index) => ({
      index,
      label: label ?? '',
      text: lines.join('\n'),
    })),
  };
}

export function serializeTranslation({ id, name, books }: MockTranslation): object {
  return {
    id,
    name,
    books: books.map((book) => ({
      id: String(book.id),
      name: book.name,
      // This API has two testaments, and files additional books under the first.
      testament: book.id >= 40 && book.id <= 66 ? 'NT' : 'OT',
      chapterCount: getChapterCount(book),
    })),
  };
}

export function serializePictures(folder: MockPictureFolder): object[] {
  return folder.pictures.map(({ fileName, width, height }) => {
    const id = getPictureId(folder, fileName);
    const thumbUrl = `/thumbs/pictures/${encodeURIComponent(id)}`;
    return { id, folder: folder.name, fileName, width, height, thumbUrl };
  });
}

export function serializeDeck({ title, filePath, slides }: MockDeck): object {
  const id = hashPath(filePath);
  return {
    id,
    title,
    slideCount: slides.length,
    slides: slides.map((_, index) => ({ index, thumbUrl: `/thumbs/presentations/${id}/${index}` })),
  };
}

export const isListedRow = (row: ScheduleRow): boolean => row.refId !== null;

export function serializeSchedule({ schedule }: DesktopState): object {
  const items = schedule.rows.filter(isListedRow).map(({ id, type, title, refId }, position) => ({
    id,
    kind: type,
    title,
    refId,
    bibleRange: type === 'bible' ? parseRefId(refId ?? '') : null,
    position,
  }));
  return { revision: schedule.revision, items };
}
