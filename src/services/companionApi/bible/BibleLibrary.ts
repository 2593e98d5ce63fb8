import type { BibleBook, BibleChapterRef, BibleTranslation, Verse } from '../../../types/bible';
import {
  getTestament,
  mergeVerseRows,
  separateTitleRows,
  type BibleFile,
} from '../../../utils/bibleFile';
import { rejectOnAbort } from '../../desktop/cancellation';
import type { DownloadOptions } from '../../desktop/DesktopClient';
import { DesktopError } from '../../desktop/DesktopError';
import type { HttpClient } from '../../desktop/HttpClient';
import { parseResponse } from '../../desktop/parseResponse';
import { appendQuery } from '../../desktop/requestTarget';
import type { TextResponse } from '../../desktop/responseBody';
import { Semaphore } from '../../desktop/Semaphore';
import { getBaseName } from '../desktopPaths';
import { PromiseCache } from '../PromiseCache';
import { bibleCatalogSchema, bibleChapterSchema, translationListSchema } from '../schemas';
import {
  deriveTranslationNames,
  downloadBibleFile,
  fetchTranslationNames,
  type TranslationNames,
} from './bibleFileRequests';

const MAX_CACHE_SIZE = 20;
const PRIMARY_KEY = 'primary';

/** A translation whose books are known. Its id is its file name. */
export interface LoadedBible {
  id: string;
  books: BibleBook[];
  /** Null for the primary translation, which the desktop serves by chapter. */
  file: BibleFile | null;
}

interface Chapter {
  verses: Verse[];
  /** The desktop's lookup finds these before the verses that have the same numbers. */
  titleRows: Verse[];
}

function isBibleAbsent({ status, text }: TextResponse): boolean {
  return status === 503 && text === 'Bible not loaded';
}

function getChapterKey({ translationId, book, chapter }: BibleChapterRef): string {
  return `${translationId}:${book}:${chapter}`;
}

export class BibleLibrary {
  private readonly primaryCache = new PromiseCache<LoadedBible | null>(1);
  private readonly namesCache = new PromiseCache<TranslationNames>(MAX_CACHE_SIZE);
  private readonly chapterCache = new PromiseCache<Chapter>(MAX_CACHE_SIZE);
  private readonly downloadedBibles = new Map<string, LoadedBible>();
  private readonly downloadLock = new Semaphore(1);

  constructor(
    private readonly http: HttpClient,
    private readonly fileTimeoutMs: number,
  ) {}

  async fetchTranslations(): Promise<BibleTranslation[]> {
    const primary = await this.primaryCache.set(PRIMARY_KEY, this.fetchPrimary());
    if (!primary) return [];
    const fileNames = await this.fetchFileNames();
    const translations: BibleTranslation[] = [];
    for (const id of new Set([primary.id, ...fileNames])) {
      const names = fileNames.includes(id)
        ? await this.namesCache.get(id, () =>
            fetchTranslationNames(this.http, id, fileNames.indexOf(id)),
          )
        : deriveTranslationNames(id);
      const bible = id === primary.id ? primary : this.downloadedBibles.get(id);
      translations.push({ id, ...names, books: bible?.books ?? null });
    }
    return translations;
  }

  /** Downloads a further translation unless it is in memory. */
  async loadBible(id: string, options: Partial<DownloadOptions> = {}): Promise<LoadedBible> {
    const primary = await this.getPrimary();
    if (primary?.id === id) return primary;
    const download = (): Promise<LoadedBible> => this.downloadBible(id, options);
    return (
      this.downloadedBibles.get(id) ??
      rejectOnAbort(this.downloadLock.run(download), options.signal)
    );
  }

  /** The primary translation is first. */
  async listLoadedBibles(): Promise<LoadedBible[]> {
    const primary = await this.getPrimary();
    return [...(primary ? [primary] : []), ...this.downloadedBibles.values()];
  }

  async fetchVerses(chapterRef: BibleChapterRef): Promise<Verse[]> {
    const chapter = this.chapterCache.set(getChapterKey(chapterRef), this.loadChapter(chapterRef));
    return (await chapter).verses;
  }

  /** Sends no request for a chapter that was read recently. */
  getChapter(chapterRef: BibleChapterRef): Promise<Chapter> {
    return this.chapterCache.get(getChapterKey(chapterRef), () => this.loadChapter(chapterRef));
  }

  invalidate(): void {
    this.primaryCache.clear();
    this.chapterCache.clear();
  }

  private getPrimary(): Promise<LoadedBible | null> {
    return this.primaryCache.get(PRIMARY_KEY, () => this.fetchPrimary());
  }

  private async fetchPrimary(): Promise<LoadedBible | null> {
    const response = await this.http.getText('/api/bible');
    if (isBibleAbsent(response)) return null;
    const catalog = parseResponse(response, bibleCatalogSchema);
    const books = catalog.books
      .filter((book) => book['chapter-total'] > 0)
      .map((book) => ({
        id: String(book['book-id']),
        name: book['book-name'],
        testament: getTestament(book['book-id']),
        chapterCount: book['chapter-total'],
      }));
    // The catalog may name the file with its directory; the translation list never does.
    return { id: getBaseName(catalog.translation), books, file: null };
  }

  private fetchFileNames(signal?: AbortSignal): Promise<string[]> {
    return this.http.getJson('/api/bible/file/translations', translationListSchema, signal);
  }

  private async downloadBible(id: string, options: Partial<DownloadOptions>): Promise<LoadedBible> {
    const earlierDownload = this.downloadedBibles.get(id);
    if (earlierDownload) return earlierDownload;
    const fileIndex = (await this.fetchFileNames(options.signal)).indexOf(id);
    if (fileIndex < 0) throw new DesktopError('notFound', `No translation has id=${id}`);
    const timeoutMs = this.fileTimeoutMs;
    const file = await downloadBibleFile(this.http, fileIndex, { ...options, timeoutMs });
    const bible = { id, books: file.books, file };
    this.downloadedBibles.set(id, bible);
    return bible;
  }

  private async loadChapter(chapterRef: BibleChapterRef): Promise<Chapter> {
    const { translationId, book, chapter } = chapterRef;
    const { file } = await this.loadBible(translationId);
    const rows = file
      ? file.chaptersByBook.get(book)?.get(chapter)
      : await this.fetchRows(chapterRef);
    if (!rows)
      throw new DesktopError('notFound', `No chapter has key=${getChapterKey(chapterRef)}`);
    const { titleRows, verseRows } = separateTitleRows(rows);
    return { verses: mergeVerseRows(verseRows), titleRows };
  }

  private async fetchRows({
    translationId,
    book,
    chapter,
  }: BibleChapterRef): Promise<Verse[] | null> {
    const response = await this.http.getText(
      appendQuery('/api/bible', { book, chapter: String(chapter) }),
    );
    if (isBibleAbsent(response)) return null;
    const { translation, verses } = parseResponse(response, bibleChapterSchema);
    // The operator may have just chosen another primary translation.
    if (getBaseName(translation) !== translationId) return null;
    return verses.map((verse) => ({ book, chapter, ...verse }));
  }
}
