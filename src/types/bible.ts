export type Testament = 'OT' | 'NT' | 'additional';

export interface BibleBook {
  id: string;
  name: string;
  testament: Testament;
  chapterCount: number;
}

export interface BibleTranslation {
  id: string;
  name: string;
  abbreviation: string;
  /** Null until the translation is downloaded. */
  books: BibleBook[] | null;
}

export interface Verse {
  /** A `BibleBook.id`. */
  book: string;
  chapter: number;
  verse: number;
  text: string;
}

export interface BibleChapterRef {
  translationId: string;
  /** A `BibleBook.id`. */
  book: string;
  chapter: number;
}

export interface BibleRange extends BibleChapterRef {
  fromVerse: number;
  toVerse: number;
}
