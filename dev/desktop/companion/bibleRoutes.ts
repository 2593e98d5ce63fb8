import type { MockTranslation } from '../../fixtures/types';
import {
  createJsonResponse,
  createResponse,
  createTextResponse,
  type DesktopResponse,
} from '../http/messages';
import type { Routes } from '../http/router';
import {
  getFileName,
  serializeBibleCatalog,
  serializeBibleFile,
  serializeBooks,
} from './bibleSerializers';
import {
  createErrorResponse,
  OK_RESPONSE,
  parseInteger,
  requirePermission,
  type CompanionContext,
} from './context';
import { verseSelectionSchema } from './requestSchemas';
import { equalsIgnoringCase } from './songLookup';
import { selectVerse } from './verseSelection';

function getChapter(
  translation: MockTranslation,
  bookId: number,
  chapter: number,
): DesktopResponse {
  const book = translation.books.find(({ id }) => id === bookId);
  const rows = book?.verses.filter((row) => row.chapter === chapter) ?? [];
  if (!book || rows.length === 0) return createTextResponse(404, 'Chapter not found');
  return createJsonResponse({
    translation: getFileName(translation),
    'book-id': book.id,
    'book-name': book.name,
    chapter,
    'verse-total': rows.length,
    verses: rows.map(({ verse, text }) => ({ verse, text })),
  });
}

export function createBibleRoutes({ state, access }: CompanionContext): Routes {
  const { library } = state;
  return {
    'GET /api/bible': ({ query }) => {
      const translation = library.translations[0];
      if (!translation) return createTextResponse(503, 'Bible not loaded');
      const { book: bookFilter } = query;
      if (!bookFilter) return createJsonResponse(serializeBibleCatalog(translation));
      const bookId = parseInteger(bookFilter);
      const chapter = parseInteger(query.chapter);
      if (bookId !== undefined && chapter !== undefined)
        return getChapter(translation, bookId, chapter);
      const books = translation.books.filter(({ name }) => equalsIgnoringCase(name, bookFilter));
      return createJsonResponse(serializeBooks(translation, books));
    },
    'GET /api/bible/file/translations': () =>
      createJsonResponse(library.translations.map(getFileName)),
    'GET /api/bible/file/translation/:index': (_, index) => {
      const translation = library.translations[Number(index)];
      if (!translation) return createTextResponse(404, 'Bible translation not found');
      return createResponse(200, 'application/octet-stream', serializeBibleFile(translation));
    },
    'POST /api/bible/select': requirePermission(access, 'canPresent', ({ body }) => {
      const selection = verseSelectionSchema.safeParse(body).data;
      if (!selection) return createErrorResponse(400, 'invalid request body');
      state.runCommand(() => selectVerse(state, selection));
      return OK_RESPONSE;
    }),
  };
}
