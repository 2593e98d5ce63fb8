import { createImageResponse, createJsonResponse } from '../http/messages';
import type { Routes } from '../http/router';
import { requireItem, type Library } from '../state/Library';
import {
  serializeDeck,
  serializePictures,
  serializeSong,
  serializeSongbooks,
  serializeTranslation,
} from './serializers';

export function createLibraryRoutes(library: Library): Routes {
  return {
    'GET /api/songbooks': () => createJsonResponse(serializeSongbooks(library.songs)),
    'GET /api/songs': () => createJsonResponse(library.songs.map(serializeSong)),
    'GET /api/translations': () =>
      createJsonResponse(library.translations.map(serializeTranslation)),
    'GET /api/translations/:id/books/:book/chapters/:chapter': (request, id, book, chapter) => {
      const { books } = library.getTranslation(id);
      const verses = (books.find((other) => String(other.id) === book)?.verses ?? [])
        .filter((row) => row.chapter === Number(chapter))
        .map((row) => ({ book, chapter: row.chapter, verse: row.verse, text: row.text }));
      requireItem(verses[0], 'chapter', request.path);
      return createJsonResponse(verses);
    },
    'GET /api/pictures': () => createJsonResponse(library.folders.flatMap(serializePictures)),
    'GET /api/presentations': () => createJsonResponse(library.decks.map(serializeDeck)),
    'GET /thumbs/pictures/:id': (_, id) =>
      createImageResponse(library.getPictureById(id).picture.imagePath),
    'GET /thumbs/presentations/:id/:index': (_, id, index) => {
      const slide = library.getDeckById(id).slides[Number(index)];
      return createImageResponse(requireItem(slide, 'slide', index).imagePath);
    },
  };
}
