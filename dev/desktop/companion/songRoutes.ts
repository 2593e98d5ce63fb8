import type { MockSong } from '../../fixtures/types';
import { createJsonResponse, type DesktopRequest } from '../http/messages';
import type { Routes } from '../http/router';
import { getPlayOrder, parseSections } from '../state/songSlides';
import {
  createErrorResponse,
  OK_RESPONSE,
  parseInteger,
  requirePermission,
  type CompanionContext,
} from './context';
import { sectionSelectionSchema } from './requestSchemas';
import { equalsIgnoringCase } from './songLookup';

export function getSongbookNames(songs: MockSong[]): string[] {
  return [...new Set(songs.map((song) => song.songbook))].sort();
}

export function serializeSongCatalog(songs: MockSong[], songbookFilter = ''): object {
  const books = getSongbookNames(songs)
    .filter((name) => songbookFilter === '' || name === songbookFilter)
    .map((name) => {
      const entries = songs.flatMap(({ number, title, songbook, author, order }, id) => {
        if (songbook !== name) return [];
        const entry = { id, number, title, tune: '', author, secondaryTitle: '' };
        return order.length > 0 ? { ...entry, order } : entry;
      });
      return { 'book-name': name, 'song-total': entries.length, songs: entries };
    });
  const total = books.reduce((sum, book) => sum + book['song-total'], 0);
  return { 'song-book': books, songBooks: books.length, total };
}

function serializeSongDetail(song: MockSong): object {
  const { number, title, songbook, author, order } = song;
  const sections = parseSections(song).filter((section) => section.lines.length > 0);
  return {
    number,
    title,
    songbook,
    tune: '',
    author,
    composer: '',
    'section-total': sections.length,
    sections,
    order,
    notes: '',
    cues: {},
    playOrder: getPlayOrder(song).map((section) => section.key),
  };
}

function findSong(
  songs: MockSong[],
  number: string,
  query: DesktopRequest['query'],
): MockSong | undefined {
  const index = parseInteger(query.id);
  if (index !== undefined) return songs[index];
  return songs.find(
    (song) =>
      (!query.songbook || equalsIgnoringCase(song.songbook, query.songbook)) &&
      (song.number === (number === '_' ? '' : number) ||
        (!!query.title && equalsIgnoringCase(song.title, query.title))),
  );
}

export function createSongRoutes({ state, access }: CompanionContext): Routes {
  const { library } = state;
  return {
    'GET /api/songs': ({ query }) =>
      createJsonResponse(serializeSongCatalog(library.songs, query.songbook)),
    'GET /api/songs/:number': ({ query }, number) => {
      const song = findSong(library.songs, number, query);
      if (!song) return createErrorResponse(404, 'song not found');
      return createJsonResponse(serializeSongDetail(song));
    },
    // The number is ignored.
    'POST /api/songs/:number/select': requirePermission(access, 'canPresent', ({ query, body }) => {
      const index =
        parseInteger(query.section) ?? sectionSelectionSchema.safeParse(body).data?.section;
      if (index === undefined || index < 0) {
        return createErrorResponse(400, 'missing or invalid section index');
      }
      state.runCommand(() => state.projector.selectSection(index));
      return OK_RESPONSE;
    }),
  };
}
