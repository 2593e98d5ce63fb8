import type { MockBook } from '../../fixtures/types';
import type { DesktopState } from '../state/DesktopState';
import type { Library } from '../state/Library';
import { formatRefId, hasVerse, readPassage, type VerseContent } from '../state/passages';
import type { VerseSelection } from './requestSchemas';
import { equalsIgnoringCase } from './songLookup';

const LOOKUP_BOOK_COUNT = 66;

type SentVerse = Pick<
  VerseSelection,
  'bookName' | 'chapter' | 'verseNumber' | 'verseRange' | 'verseText'
>;

/** The verse exactly as the client sent it, with no lookup of its text. */
export function readSentVerse(library: Library, sent: SentVerse): VerseContent {
  const { bookName, chapter, verseNumber, verseRange, verseText } = sent;
  const toVerse = Number(/\d+$/.exec(verseRange)?.[0] ?? verseNumber);
  const [refId = null] = library.translations.flatMap((translation) =>
    translation.books
      .filter((book) => book.name === bookName)
      .map((book) => formatRefId({ translation, book, chapter, fromVerse: verseNumber, toVerse })),
  );
  return { bookName, chapter, verseNumber, verseRange, text: verseText, refId };
}

/** Joins the first row that has the number with its adjacent repeats, and ignores later ones. */
function readFirstMatch(book: MockBook, chapter: number, verseNumber: number): string {
  const texts: string[] = [];
  for (const row of book.verses) {
    if (row.chapter === chapter && row.verse === verseNumber) texts.push(row.text);
    else if (texts.length > 0) break;
  }
  return texts.join(' ');
}

function getFirstPage(text: string, longVerseWordCount: number): string {
  const words = text.split(' ');
  return words.length > longVerseWordCount ? words.slice(0, words.length / 2).join(' ') : text;
}

function lookUpVerse(
  { library, longVerseWordCount }: DesktopState,
  selection: VerseSelection,
): VerseContent | undefined {
  const { bookId, bookName, chapter, verseNumber, verseRange } = selection;
  const translation = library.translations[0];
  const books = translation?.books.slice(0, LOOKUP_BOOK_COUNT) ?? [];
  // An id that the translation lacks is read as a list position.
  const book =
    books.find(({ id }) => id === bookId) ??
    books[bookId - 1] ??
    books.find(({ name }) => equalsIgnoringCase(name, bookName));
  if (!translation || !book || !hasVerse(book, chapter, verseNumber)) return undefined;
  // The range changes only the caption.
  const passage = { translation, book, chapter, fromVerse: verseNumber, toVerse: verseNumber };
  const text = getFirstPage(readFirstMatch(book, chapter, verseNumber), longVerseWordCount);
  return { ...readPassage(passage), verseRange, text };
}

export function selectVerse(state: DesktopState, selection: VerseSelection): void {
  const usesSentText = selection.useClientText && selection.verseText.trim() !== '';
  const foundVerse = usesSentText ? undefined : lookUpVerse(state, selection);
  state.projector.show('BIBLE', foundVerse ?? readSentVerse(state.library, selection));
}
