import type { BibleBook, Testament, Verse } from '../types/bible';

const LAST_OLD_TESTAMENT_BOOK_ID = 39;
const LAST_NEW_TESTAMENT_BOOK_ID = 66;

const METADATA_PATTERN = /^##(Title|Abbreviation):(.*)$/s;
const BOOK_HEADER_PATTERN = /^(\d+)\s+(\S.*)\s\d+$/s;
const VERSE_PATTERN = /^B\d{3}C\d{3}V\d{3}\s+(\d+)\s+(\d+)\s+(\d+)(\s.*|)$/s;
// In the older layout the text follows on the next lines.
const VERSE_CODE_PATTERN = /^B(\d{3})C(\d{3})V(\d{3})$/;

/** The content of an `.spb` Bible module. */
export interface BibleFile {
  /** Empty when the file declares none. */
  title: string;
  abbreviation: string;
  books: BibleBook[];
  /** Rows in file order, by book id and chapter. A verse number may repeat. */
  chaptersByBook: Map<string, Map<number, Verse[]>>;
}

export function getTestament(bookId: number): Testament {
  if (bookId <= LAST_OLD_TESTAMENT_BOOK_ID) return 'OT';
  return bookId <= LAST_NEW_TESTAMENT_BOOK_ID ? 'NT' : 'additional';
}

/**
 * Rows before verse 1 are titles or postscripts under a wrong number. The King James module that
 * ChurchPresenter bundles has them in 128 chapters.
 */
export function separateTitleRows(rows: Verse[]): { titleRows: Verse[]; verseRows: Verse[] } {
  const firstVerseIndex = rows.findIndex(({ verse }) => verse <= 1);
  const titleCount = Math.max(firstVerseIndex, 0);
  return { titleRows: rows.slice(0, titleCount), verseRows: rows.slice(titleCount) };
}

/** Sorts rows by verse number and joins the rows that share one. */
export function mergeVerseRows(rows: Verse[]): Verse[] {
  const versesByNumber = new Map<number, Verse>();
  for (const row of rows) {
    const earlierText = versesByNumber.get(row.verse)?.text ?? '';
    versesByNumber.set(row.verse, { ...row, text: `${earlierText} ${row.text}`.trim() });
  }
  return [...versesByNumber.values()].sort((first, second) => first.verse - second.verse);
}

/** Takes the file's text in pieces of any size, so that the caller can yield between them. */
export class BibleFileParser {
  private readonly metadata = new Map<string, string>();
  private readonly bookNames = new Map<string, string>();
  private readonly chaptersByBook: BibleFile['chaptersByBook'] = new Map();
  private isInHeader = true;
  private incompleteLine = '';
  private multilineVerse: Verse | null = null;

  append(text: string): void {
    const lines = (this.incompleteLine + text).split('\n');
    this.incompleteLine = lines.pop() ?? '';
    for (const line of lines) this.parseLine(line);
  }

  finish(): BibleFile {
    this.append('\n');
    const bookIds = new Set([...this.bookNames.keys(), ...this.chaptersByBook.keys()]);
    const books = [...bookIds].flatMap((id) => {
      const chapters = this.chaptersByBook.get(id);
      if (!chapters) return [];
      const name = this.bookNames.get(id) ?? id;
      const chapterCount = Math.max(...chapters.keys());
      return [{ id, name, testament: getTestament(Number(id)), chapterCount }];
    });
    return {
      title: this.metadata.get('Title') ?? '',
      abbreviation: this.metadata.get('Abbreviation') ?? '',
      books,
      chaptersByBook: this.chaptersByBook,
    };
  }

  private parseLine(rawLine: string): void {
    const line = rawLine.trim();
    if (line.startsWith('##')) {
      const [, key, value] = METADATA_PATTERN.exec(line) ?? [];
      if (key && value) this.metadata.set(key, value.trim());
    } else if (line.startsWith('-----')) {
      this.isInHeader = false;
    } else if (!this.parseVerseLine(line)) {
      this.parseOtherLine(line);
    }
  }

  private parseVerseLine(line: string): boolean {
    const [, book, chapter, verse, text] =
      VERSE_PATTERN.exec(line) ?? VERSE_CODE_PATTERN.exec(line) ?? [];
    if (book === undefined) return false;
    const row = {
      book: String(Number(book)),
      chapter: Number(chapter),
      verse: Number(verse),
      text: text?.trim() ?? '',
    };
    const chapters = this.chaptersByBook.get(row.book) ?? new Map<number, Verse[]>();
    const rows = chapters.get(row.chapter) ?? [];
    rows.push(row);
    this.chaptersByBook.set(row.book, chapters.set(row.chapter, rows));
    this.multilineVerse = text === undefined ? row : null;
    this.isInHeader = false;
    return true;
  }

  private parseOtherLine(line: string): void {
    if (this.multilineVerse) {
      this.multilineVerse.text = `${this.multilineVerse.text}\n${line}`.trim();
    } else if (this.isInHeader) {
      const [, bookId, name] = BOOK_HEADER_PATTERN.exec(line) ?? [];
      if (name) this.bookNames.set(String(Number(bookId)), name.trim());
    }
  }
}
