import type { Song, Songbook } from '../../../types/song';
import { forEachInSlices } from '../../../utils/forEachInSlices';
import { appendToGroup } from '../../desktop/appendToGroup';
import { DesktopError } from '../../desktop/DesktopError';
import { parseJson } from '../../desktop/parseResponse';
import { assertSongCountWithinLimit } from '../../desktop/SongListParser';
import { catalogSongSchema, songCatalogSchema, type CatalogSong } from '../schemas';

// A songbook id is prefixed, because the name of the library root is empty.
const SONGBOOK_ID_PREFIX = 'songbook:';

/** How schedule rows and project requests name a song. */
export interface SongReference {
  /** Zero for a song without a numeric number. */
  songNumber: number;
  title: string;
  songbook: string;
}

export interface CatalogEntry extends SongReference {
  song: Song;
  /** The index in the desktop's song list, which can shift on any reload. */
  desktopIndex: number;
}

export function createSongId(
  songbook: string,
  number: string,
  title: string,
  occurrence = 0,
): string {
  return JSON.stringify([songbook, number, title, occurrence]);
}

function isEqualIgnoringCase(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** The desktop holds a song number in a 32-bit integer. */
function isNumeric(number: string | null): boolean {
  return /^0*\d{1,9}$/.test(number ?? '');
}

function compareAuthors(first: CatalogEntry, second: CatalogEntry): number {
  const [firstAuthor = '', secondAuthor = ''] = [first.song.author, second.song.author];
  return Number(firstAuthor > secondAuthor) - Number(firstAuthor < secondAuthor);
}

function createEntry(songbook: string, { id, number, title, author }: CatalogSong): CatalogEntry {
  const song: Song = {
    id: createSongId(songbook, number, title),
    number: number || null,
    title,
    songbookId: SONGBOOK_ID_PREFIX + songbook,
    ...(author && { author }),
    sections: null,
  };
  const songNumber = isNumeric(number) ? Number(number) : 0;
  return { song, desktopIndex: id, songNumber, title, songbook };
}

/** One response of `GET /api/songs`, with the lookups that commands and live frames need. */
export class SongCatalog {
  readonly songs: Song[] = [];
  songbooks: Songbook[] = [];
  private readonly entriesById = new Map<string, CatalogEntry>();
  private readonly entriesByTitle = new Map<string, CatalogEntry[]>();

  static async parse(text: string): Promise<SongCatalog> {
    const books = parseJson(text, songCatalogSchema)['song-book'];
    const songCount = books.reduce((count, book) => count + book.songs.length, 0);
    assertSongCountWithinLimit(songCount);
    const catalog = new SongCatalog();
    catalog.songbooks = books.map(({ 'book-name': name }) => ({
      id: SONGBOOK_ID_PREFIX + name,
      name,
    }));
    const rows = books.flatMap((book) => book.songs.map((value) => ({ book, value })));
    const duplicatesById = new Map<string, CatalogEntry[]>();
    await forEachInSlices(rows, ({ book, value }) => {
      const { data } = catalogSongSchema.safeParse(value);
      if (!data) return;
      const entry = createEntry(book['book-name'], data);
      catalog.songs.push(entry.song);
      appendToGroup(catalog.entriesByTitle, entry.title.toLowerCase(), entry);
      appendToGroup(duplicatesById, entry.song.id, entry);
    });
    await forEachInSlices([...duplicatesById.values()], (entries) => catalog.indexById(entries));
    if (songCount > 0 && catalog.songs.length === 0) {
      throw new DesktopError('invalidResponse', `None of songCount=${songCount} songs is valid`);
    }
    return catalog;
  }

  findById(songId: string): CatalogEntry | undefined {
    return this.entriesById.get(songId);
  }

  /** A live frame names no songbook, so several songs can match it. */
  findByLiveFrame(title: string, songNumber: number): CatalogEntry[] {
    return this.findByTitle(title).filter(
      (entry) =>
        entry.title === title &&
        // The desktop also reads signs and other scripts' digits as numbers.
        (entry.songNumber === songNumber || (entry.song.number && !isNumeric(entry.song.number))),
    );
  }

  /** The song that a row was made from. A row without a songbook names it by title alone. */
  findByRow({ songNumber, title, songbook }: SongReference): CatalogEntry | undefined {
    const entries = this.findByTitle(title);
    const exactEntry = entries.find(
      (entry) => entry.songNumber === songNumber && isEqualIgnoringCase(entry.songbook, songbook),
    );
    return exactEntry ?? (songbook === '' ? entries[0] : undefined);
  }

  /** The desktop's own lookup: by songbook and number, preferring the title; else by title. */
  findAsDesktop({ songNumber, title, songbook }: SongReference): CatalogEntry | undefined {
    const hasNumber = (entry: CatalogEntry): boolean =>
      entry.songNumber === songNumber &&
      isNumeric(entry.song.number) &&
      isEqualIgnoringCase(entry.songbook, songbook);
    return (
      this.findByTitle(title.trim()).find(hasNumber) ??
      [...this.entriesById.values()].find(hasNumber) ??
      this.findByTitle(title)[0]
    );
  }

  /** In the desktop's order. */
  private findByTitle(title: string): CatalogEntry[] {
    const entries = this.entriesByTitle.get(title.toLowerCase()) ?? [];
    return [...entries].sort((first, second) => first.desktopIndex - second.desktopIndex);
  }

  /** Exact duplicates are numbered in author order, which a reload of the list does not change. */
  private indexById(entriesWithEqualId: CatalogEntry[]): void {
    entriesWithEqualId.sort(compareAuthors).forEach((entry, occurrence) => {
      const { song, songbook, title } = entry;
      if (occurrence > 0) song.id = createSongId(songbook, song.number ?? '', title, occurrence);
      this.entriesById.set(song.id, entry);
    });
  }
}
