import type { BibleRange } from '../../../types/bible';
import type { ProjectedItemRef } from '../../../types/projection';
import { createBibleRef, formatBibleRefId, parseBibleRefId } from '../../../utils/bibleRange';
import { rejectOnAbort } from '../../desktop/cancellation';
import { DesktopError } from '../../desktop/DesktopError';
import type { DesktopState } from '../DesktopState';
import type { ScheduleRow } from '../schemas';
import type { ScreenCommands } from '../ScreenCommands';
import { deriveTranslationNames } from './bibleFileRequests';
import type { BibleLibrary, LoadedBible } from './BibleLibrary';
import { getPassageKey, getVerseSpan, type Passage } from './passage';

export function getRowPassage(row: ScheduleRow): Passage {
  const { bookName, chapter, verseNumber, verseRange, text } = row;
  return { bookName, chapter, verseNumber, verseRange, verseText: text };
}

export class BibleCommands {
  /** The desktop does not report a passage's translation, so those sent from here are recorded. */
  private readonly sentRanges = new Map<string, BibleRange>();

  constructor(
    private readonly state: DesktopState,
    private readonly library: BibleLibrary,
    private readonly screen: ScreenCommands,
  ) {}

  /** Null when no loaded translation has the book. */
  async findRange(passage: Passage): Promise<BibleRange | null> {
    const sentRange = this.sentRanges.get(getPassageKey(passage));
    if (sentRange) return sentRange;
    const [fromVerse, toVerse] = getVerseSpan(passage);
    const bookName = passage.bookName.toLowerCase();
    for (const { id, books } of await this.library.listLoadedBibles()) {
      const book = books.find(({ name }) => name.toLowerCase() === bookName);
      if (book)
        return { translationId: id, book: book.id, chapter: passage.chapter, fromVerse, toVerse };
    }
    return null;
  }

  async findLiveItem(passage: Passage): Promise<ProjectedItemRef | null> {
    const range = await this.findRange(passage);
    return range && createBibleRef(passage.bookName, range);
  }

  projectRange(refId: string, signal: AbortSignal): Promise<void> {
    return this.screen.run(signal, async (turn) => {
      const { bible, range, passage } = await rejectOnAbort(this.loadPassage(refId), signal);
      const names = bible.file && deriveTranslationNames(bible.id, bible.file);
      await this.screen.select(turn, '/api/bible/select', {
        ...passage,
        bookId: Number(range.book),
        // The desktop's own lookup adds its parallel translations, but finds one verse only.
        useClientText: names !== null || range.fromVerse !== range.toVerse,
        bibleName: names?.name ?? '',
        bibleAbbreviation: names?.abbreviation ?? '',
      });
      await this.screen.waitUntil(turn, (current) => current?.refId === formatBibleRefId(range));
    });
  }

  projectRow(row: ScheduleRow, signal: AbortSignal): Promise<void> {
    return this.screen.run(signal, async (turn) => {
      const passage = getRowPassage(row);
      const key = getPassageKey(passage);
      const item = { id: row.id, type: 'bible', ...passage };
      await this.screen.project(turn, { refId: key, title: row.displayText, item });
      await this.screen.waitUntil(turn, () => {
        const frame = this.state.liveFrame;
        return frame?.liveSlide === 'BIBLE' && getPassageKey(frame) === key;
      });
    });
  }

  async createScheduleItem(refId: string): Promise<object> {
    const { range, passage } = await this.loadPassage(refId);
    return { type: 'bible', ...passage, bookId: Number(range.book) };
  }

  private async loadPassage(
    refId: string,
  ): Promise<{ bible: LoadedBible; range: BibleRange; passage: Passage }> {
    const notFound = new DesktopError('notFound', `No verses have refId=${refId}`);
    const range = parseBibleRefId(refId);
    if (!range) throw notFound;
    const { chapter, fromVerse, toVerse } = range;
    const bible = await this.library.loadBible(range.translationId);
    const book = bible.books.find(({ id }) => id === range.book);
    if (!book) throw notFound;
    const verses = (await this.library.getVerses(range)).filter(
      ({ verse }) => verse >= fromVerse && verse <= toVerse,
    );
    if (verses[0]?.verse !== fromVerse || verses.at(-1)?.verse !== toVerse) throw notFound;
    const passage = {
      bookName: book.name,
      chapter,
      verseNumber: fromVerse,
      verseRange: fromVerse === toVerse ? '' : `${fromVerse}-${toVerse}`,
      verseText: verses.map(({ text }) => text).join(' '),
    };
    if (bible.file) this.sentRanges.set(getPassageKey(passage), range);
    else this.sentRanges.delete(getPassageKey(passage));
    return { bible, range, passage };
  }
}
