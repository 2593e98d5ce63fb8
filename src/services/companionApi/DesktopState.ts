import type { LibraryListName } from '../desktop/DesktopClient';
import { parseJson } from '../desktop/parseResponse';
import {
  deckListSchema,
  liveFrameSchema,
  slidePositionSchema,
  type Deck,
  type LiveFrame,
  type ScheduleRow,
  type SlidePosition,
} from './schemas';

// Shared by all clients, so that a new client never repeats a revision that is on display.
let lastScheduleRevision = 0;

function joinRowIds(rows: ScheduleRow[], type: string): string {
  return rows.flatMap((row) => (row.type === type ? [row.id] : [])).join();
}

/** A frame that stages other content behind the song omits the song's index. */
function keepSectionIndex(frame: LiveFrame, previous: LiveFrame | null): LiveFrame {
  const isSameSlide =
    frame.songTitle === previous?.songTitle && frame.lines.join() === previous.lines.join();
  if (frame.songSectionIndex !== null || !isSameSlide) return frame;
  return { ...frame, songSectionIndex: previous.songSectionIndex };
}

/** What the desktop has pushed, in its own terms. */
export class DesktopState {
  /** Null until the desktop shows something. Keeps its identity while the content is the same. */
  liveFrame: LiveFrame | null = null;
  /** The deck that finished loading last. */
  openDeck: Deck | null = null;
  /** A connect burst repeats the last load, so it is no evidence of a new one. */
  isOpenDeckFromBurst = false;
  /** The selected slide, on screen or not. While a deck loads, its id differs from `openDeck`. */
  slidePosition: SlidePosition | null = null;
  scheduleRows: ScheduleRow[] = [];
  scheduleRevision = 0;

  constructor(private readonly onListChanged: (listName: LibraryListName) => void) {}

  applyLiveFrame(payload: string | undefined): void {
    const received = payload === undefined ? null : parseJson(payload, liveFrameSchema);
    const frame = received && keepSectionIndex(received, this.liveFrame);
    if (JSON.stringify(frame) !== JSON.stringify(this.liveFrame)) this.liveFrame = frame;
  }

  applyOpenDeck(payload: string): void {
    const [deck = null] = parseJson(payload, deckListSchema).presentations;
    this.openDeck = deck;
    this.isOpenDeckFromBurst = false;
    // No slide event is sent when the new deck has the index and slide count of the previous one.
    if (deck && deck.id !== this.slidePosition?.id) {
      this.slidePosition = { id: deck.id, index: 0, total: deck.slides.length };
    }
  }

  applySlidePosition(payload: string): void {
    const position = parseJson(payload, slidePositionSchema);
    this.slidePosition = position.id === '' ? null : position;
  }

  applyDeckBurst(deckPayload: string | undefined, positionPayload: string | undefined): void {
    this.slidePosition = null;
    if (deckPayload === undefined) this.openDeck = null;
    else this.applyOpenDeck(deckPayload);
    this.isOpenDeckFromBurst = true;
    if (positionPayload === undefined) return;
    const { index, total } = parseJson(positionPayload, slidePositionSchema);
    // For the reason in applyOpenDeck, such a position may still name the previous deck.
    const mayBeStale = index === 0 && total === this.openDeck?.slides.length;
    if (!mayBeStale) this.applySlidePosition(positionPayload);
  }

  hasScheduleRows(rows: ScheduleRow[]): boolean {
    return JSON.stringify(rows) === JSON.stringify(this.scheduleRows);
  }

  applyScheduleRows(rows: ScheduleRow[]): void {
    if (this.hasScheduleRows(rows)) return;
    const previousRows = this.scheduleRows;
    this.scheduleRows = rows;
    this.incrementScheduleRevision();
    // Rows also make folders and decks reachable.
    const hasChanged = (type: string): boolean =>
      joinRowIds(previousRows, type) !== joinRowIds(rows, type);
    if (hasChanged('picture')) this.onListChanged('pictures');
    if (hasChanged('presentation')) this.onListChanged('presentations');
  }

  incrementScheduleRevision(): void {
    this.scheduleRevision = ++lastScheduleRevision;
  }

  getRowsOfType(type: string): ScheduleRow[] {
    return this.scheduleRows.filter((row) => row.type === type);
  }
}
