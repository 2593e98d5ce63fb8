import type { BibleBook } from '../types/bible';

type EnglishBook = readonly [chapterCount: number, name: string, ...otherSpellings: string[]];

/** In Protestant order. An abbreviation that is a prefix of a listed spelling is not listed. */
const ENGLISH_BOOKS: readonly EnglishBook[] = [
  [50, 'Genesis', 'Gn'],
  [40, 'Exodus', 'Exd'],
  [27, 'Leviticus', 'Lv'],
  [36, 'Numbers', 'Nm', 'Nb'],
  [34, 'Deuteronomy', 'Dt'],
  [24, 'Joshua', 'Jsh'],
  [21, 'Judges', 'Jdgs', 'Jgs'],
  [4, 'Ruth', 'Rth'],
  [31, '1 Samuel', '1 Sm'],
  [24, '2 Samuel', '2 Sm'],
  [22, '1 Kings', '1 Kgs'],
  [25, '2 Kings', '2 Kgs'],
  [29, '1 Chronicles'],
  [36, '2 Chronicles'],
  [10, 'Ezra'],
  [13, 'Nehemiah'],
  [10, 'Esther'],
  [42, 'Job', 'Jb'],
  [150, 'Psalms', 'Pss', 'Psm'],
  [31, 'Proverbs', 'Prv'],
  [12, 'Ecclesiastes', 'Qoheleth'],
  [8, 'Song of Solomon', 'Song of Songs', 'Songs', 'Canticles', 'SoS', 'Sg', 'Sng', 'SS'],
  [66, 'Isaiah'],
  [52, 'Jeremiah', 'Jr'],
  [5, 'Lamentations', 'Lm'],
  [48, 'Ezekiel', 'Ezk'],
  [12, 'Daniel', 'Dn'],
  [14, 'Hosea'],
  [3, 'Joel', 'Jl'],
  [9, 'Amos'],
  [1, 'Obadiah'],
  [4, 'Jonah', 'Jnh'],
  [7, 'Micah'],
  [3, 'Nahum'],
  [3, 'Habakkuk'],
  [3, 'Zephaniah', 'Zp'],
  [2, 'Haggai', 'Hg'],
  [14, 'Zechariah', 'Zc'],
  [4, 'Malachi', 'Ml'],
  [28, 'Matthew', 'Mt'],
  [16, 'Mark', 'Mk', 'Mrk'],
  [24, 'Luke', 'Lk'],
  [21, 'John', 'Jn', 'Jhn'],
  [28, 'Acts', 'Acts of the Apostles'],
  [16, 'Romans', 'Rm'],
  [16, '1 Corinthians'],
  [13, '2 Corinthians'],
  [6, 'Galatians'],
  [6, 'Ephesians'],
  [4, 'Philippians', 'Php'],
  [4, 'Colossians'],
  [5, '1 Thessalonians'],
  [3, '2 Thessalonians'],
  [6, '1 Timothy', '1 Tm'],
  [4, '2 Timothy', '2 Tm'],
  [3, 'Titus'],
  [1, 'Philemon', 'Phlm', 'Phm'],
  [13, 'Hebrews'],
  [5, 'James', 'Jas', 'Jm'],
  [5, '1 Peter', '1 Pt'],
  [3, '2 Peter', '2 Pt'],
  [5, '1 John', '1 Jn', '1 Jhn'],
  [1, '2 John', '2 Jn', '2 Jhn'],
  [1, '3 John', '3 Jn', '3 Jhn'],
  [1, 'Jude'],
  [22, 'Revelation', 'Revelations', 'Revelation of John', 'Rv'],
];

// The Greek Esther has six more chapters than the Hebrew one.
const MAX_EXTRA_CHAPTER_COUNT = 6;

/** The English spellings of each book, in Protestant order. */
export const ENGLISH_SPELLINGS = ENGLISH_BOOKS.map(([, ...spellings]) => spellings);

/** False when a book is too long for the Protestant position that its id would mean. */
export function hasProtestantIds(books: readonly BibleBook[]): boolean {
  return books.every((book) => {
    const chapterCount = ENGLISH_BOOKS[Number(book.id) - 1]?.[0] ?? Infinity;
    return book.chapterCount <= chapterCount + MAX_EXTRA_CHAPTER_COUNT;
  });
}
