import type { BibleRange } from '../../../types/bible';
import type { ProjectedItemRef } from '../../../types/projection';
import { createBibleRef, formatBibleRefId, parseBibleRefId } from '../../../utils/bibleRange';
import { rejectOnAbort } from '../../desktop/cancellation';
import type { CommandTurn } from '../../desktop/CommandQueue';
import { DesktopError, getFailureKind } from '../../desktop/DesktopError';
import type { DesktopState } from '../DesktopState';
import type { ScheduleRow } from '../schemas';
import type { ScreenCommands } from '../ScreenCommands';
import { waitForSilentEffect } from '../waitForSilentEffect';
import { deriveTranslationNames } from './bibleFileRequests';
import type { BibleLibrary, LoadedBible } from './BibleLibrary';
import { getPassageKey, getVerseSpan, type Passage } from './passage';

interface LoadedPassage {
  bible: LoadedBible;
  range: BibleRange;
  passage: Passage;
  /** False where the desktop's own lookup, which adds its parallel translations, finds the text. */
  useClientText: boolean;
}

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

  async projectRange(refId: string, signal: AbortSignal): Promise<void> {
    const loaded = await this.screen.run(signal, async (turn) => {
      const result = await rejectOnAbort(this.loadPassage(refId), signal);
      await this.selectPassage(turn, result);
      return result;
    });
    if (this.isPartlyLive(loaded.passage)) {
      // The desktop can be set to show only half of a long verse that it has looked up.
      await this.screen.run(signal, (turn) =>
        this.selectPassage(turn, { ...loaded, useClientText: true }),
      );
    }
    await this.releaseHold(loaded.passage, signal);
  }

  async projectRow(row: ScheduleRow, signal: AbortSignal): Promise<void> {
    const passage = getRowPassage(row);
    await this.screen.run(signal, async (turn) => {
      const item = { id: row.id, type: 'bible', ...passage };
      const refId = getPassageKey(passage);
      await this.screen.project(turn, { refId, title: row.displayText, item });
      await this.screen.waitUntil(turn, () => this.findLiveText(passage) === passage.verseText);
    });
    await this.releaseHold(passage, signal);
  }

  async createScheduleItem(refId: string): Promise<object> {
    const { range, passage } = await this.loadPassage(refId);
    return { type: 'bible', ...passage, bookId: Number(range.book) };
  }

  /** Null unless the live state names the verses of `passage`. */
  private findLiveText(passage: Passage): string | null {
    const frame = this.state.liveFrame;
    if (frame?.liveSlide !== 'BIBLE') return null;
    const { verseText } = frame;
    return getPassageKey(frame) === getPassageKey({ ...passage, verseText }) ? verseText : null;
  }

  private isPartlyLive(passage: Passage): boolean {
    const liveText = this.findLiveText(passage)?.trim() ?? passage.verseText;
    return liveText !== passage.verseText && passage.verseText.includes(liveText);
  }

  private async selectPassage(turn: CommandTurn, loaded: LoadedPassage): Promise<void> {
    const { bible, range, passage, useClientText } = loaded;
    const names = bible.file && deriveTranslationNames(bible.id, bible.file);
    const wasLive = this.findLiveText(passage) !== null;
    await this.screen.select(turn, '/api/bible/select', {
      ...passage,
      bookId: Number(range.book),
      useClientText,
      bibleName: names?.name ?? '',
      bibleAbbreviation: names?.abbreviation ?? '',
    });
    // A lookup of the live verse causes an event only if it finds another text.
    if (wasLive && !useClientText) await waitForSilentEffect();
    await this.screen.waitUntil(
      turn,
      (current) =>
        current?.refId === formatBibleRefId(range) &&
        !(useClientText && this.isPartlyLive(passage)),
    );
  }

  /**
   * Browsing on the desktop turns on a hold that keeps the previous verse on screen, and no event
   * reports it. Releasing it before `passage` is live would show the verse that is being browsed.
   */
  private releaseHold(passage: Passage, signal: AbortSignal): Promise<void> {
    return this.screen.run(signal, async (turn) => {
      if (this.findLiveText(passage) === null) return;
      try {
        await this.screen.sendSocketCommand(turn, 'bible_hold', { hold: false });
      } catch (error) {
        // A device may be allowed to project rows without being allowed to present.
        if (getFailureKind(error) !== 'notPermitted') throw error;
      }
    });
  }

  private async loadPassage(refId: string): Promise<LoadedPassage> {
    const notFound = new DesktopError('notFound', `No verses have refId=${refId}`);
    const range = parseBibleRefId(refId);
    if (!range) throw notFound;
    const { chapter, fromVerse, toVerse } = range;
    const bible = await this.library.loadBible(range.translationId);
    const book = bible.books.find(({ id }) => id === range.book);
    if (!book) throw notFound;
    const { verses: chapterVerses, titleRows } = await this.library.getChapter(range);
    const verses = chapterVerses.filter(({ verse }) => verse >= fromVerse && verse <= toVerse);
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
    const useClientText =
      bible.file !== null ||
      fromVerse !== toVerse ||
      titleRows.some(({ verse }) => verse === fromVerse);
    return { bible, range, passage, useClientText };
  }
}
