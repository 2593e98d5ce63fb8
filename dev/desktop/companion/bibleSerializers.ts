import type { MockBook, MockTranslation } from '../../fixtures/types';
import { getChapterCount } from '../state/passages';

// Every socket's connect burst holds the catalog, so it is built once per translation.
const catalogCache = new WeakMap<MockTranslation, object>();

export const getFileName = (translation: MockTranslation): string => `${translation.id}.spb`;

function serializeBook(book: MockBook): object {
  const chapters = Array.from({ length: getChapterCount(book) }, (_, index) => ({
    chapter: index + 1,
    'verse-total': book.verses.filter((row) => row.chapter === index + 1).length,
  }));
  return { 'book-id': book.id, 'book-name': book.name, 'chapter-total': chapters.length, chapters };
}

export function serializeBooks(translation: MockTranslation, books: MockBook[]): object {
  return {
    translation: getFileName(translation),
    books: books.map(serializeBook),
    'book-total': books.length,
    'verse-total': books.reduce((sum, book) => sum + book.verses.length, 0),
  };
}

export function serializeBibleCatalog(translation: MockTranslation): object {
  const catalog = catalogCache.get(translation) ?? serializeBooks(translation, translation.books);
  catalogCache.set(translation, catalog);
  return catalog;
}

const padCode = (value: number): string => String(value).padStart(3, '0');

export function serializeBibleFile({ name, abbreviation, books }: MockTranslation): string {
  const verseLines = books.flatMap(({ id, verses }) =>
    verses.map(({ chapter, verse, text, codeChapter = chapter }) => {
      const code = `B${padCode(id)}C${padCode(codeChapter)}V${padCode(verse)}`;
      return `${code}\t${id}\t${chapter}\t${verse}\t${text}`;
    }),
  );
  return [
    '##spDataVersion:\t1',
    `##Title:\t${name}`,
    `##Abbreviation:\t${abbreviation}`,
    '##Information:\t',
    ...books.map((book) => `${book.id}\t${book.name}\t${getChapterCount(book)}`),
    '-----',
  ]
    .concat(verseLines, '')
    .join('\r\n');
}
