import type { MockDeck } from '../../fixtures/types';
import type { EmitEvent } from './events';
import type { Projector } from './Projector';

const NO_SLIDE = { deck: null as MockDeck | null, index: 0, total: 0 };

/** The desktop's Presentations tab, and the decks that it has rendered since its launch. */
export class DeckPlayer {
  openDeck: MockDeck | null = null;
  selectedIndex = 0;
  /** What the Companion API lists. It outlasts `close`. */
  lastLoadedDeck: MockDeck | null = null;
  /** The last slide event, which the connect burst repeats. `total` is partial during a load. */
  reportedSlide = NO_SLIDE;
  isLooping = false;
  readonly hiddenSlideIndexes = new Map<MockDeck, number[]>();
  readonly renderedDecks = new Set<MockDeck>();
  /** Rendered decks whose slide images have left the desktop's cache. */
  readonly evictedDecks = new Set<MockDeck>();
  /** Decks that are kept rendering, each with the work that waits for it. */
  private readonly heldDecks = new Map<MockDeck, (() => void)[]>();

  private runningLoad: object | null = null;

  constructor(
    private readonly projector: Projector,
    private readonly emit: EmitEvent,
  ) {}

  render(deck: MockDeck, onRendered?: () => void): void {
    const waitingTasks = this.heldDecks.get(deck);
    if (waitingTasks) {
      waitingTasks.push(() => this.render(deck, onRendered));
      return;
    }
    this.renderedDecks.add(deck);
    this.evictedDecks.delete(deck);
    onRendered?.();
  }

  holdRendering(deck: MockDeck): void {
    if (this.heldDecks.has(deck)) return;
    const wasRendered = this.renderedDecks.delete(deck);
    this.heldDecks.set(deck, wasRendered ? [() => this.render(deck)] : []);
    if (this.openDeck === deck) this.unload();
  }

  finishRendering(deck: MockDeck): void {
    const waitingTasks = this.heldDecks.get(deck) ?? [];
    this.heldDecks.delete(deck);
    waitingTasks.forEach((task) => task());
  }

  /** Another deck with the same slide count does not refresh the output by itself. */
  open(deck: MockDeck): void {
    this.render(deck, () => {
      const isRefreshed =
        this.openDeck === deck || this.openDeck?.slides.length !== deck.slides.length;
      this.load(deck);
      if (isRefreshed) this.pushSlideIfLive();
    });
  }

  /** Opening another deck cancels a load that is still running. */
  openSlowly(deck: MockDeck, runAfterLoad: (finishLoad: () => void) => void): void {
    const load = {};
    this.runningLoad = load;
    runAfterLoad(() => this.runningLoad === load && this.open(deck));
  }

  /** No event announces this. */
  close(): void {
    this.openDeck = null;
    this.selectedIndex = 0;
  }

  /** Closes the deck, and stops reporting it. */
  unload(): void {
    this.close();
    this.lastLoadedDeck = null;
    this.reportedSlide = NO_SLIDE;
    this.emit('presentation_slide_changed');
  }

  /** Goes straight to the slide, without showing the deck's first slide on the way. */
  show(deck: MockDeck, index: number): void {
    this.runningLoad = null;
    if (this.openDeck !== deck) {
      this.renderedDecks.add(deck);
      this.load(deck);
    }
    this.select(index);
  }

  /** Indexes whichever deck is open, hidden slides included, and takes it live. */
  select(index: number): void {
    if (!this.openDeck?.slides[index]) return;
    this.moveSelection(index);
    this.projector.show('PRESENTATION', { deck: this.openDeck, index });
  }

  /** Skips hidden slides, wraps when looping, and never takes the deck live. */
  step(direction: 1 | -1): void {
    if (!this.openDeck) return;
    const hiddenIndexes = this.hiddenSlideIndexes.get(this.openDeck) ?? [];
    const indexes = [...this.openDeck.slides.keys()].filter((i) => !hiddenIndexes.includes(i));
    if (direction === -1) indexes.reverse();
    const followingIndex = indexes.find((index) => (index - this.selectedIndex) * direction > 0);
    this.moveSelection(followingIndex ?? (this.isLooping ? indexes[0] : undefined));
    this.pushSlideIfLive();
  }

  reset(): void {
    this.unload();
    this.renderedDecks.clear();
    this.evictedDecks.clear();
    for (const deck of this.heldDecks.keys()) this.heldDecks.set(deck, []);
  }

  /** A slide event follows a change of the index or the slide count, not a change of the deck. */
  private load(deck: MockDeck): void {
    const slideCount = deck.slides.length;
    const isSilent = this.selectedIndex === 0 && this.openDeck?.slides.length === slideCount;
    this.runningLoad = null;
    this.openDeck = deck;
    this.lastLoadedDeck = deck;
    this.selectedIndex = 0;
    if (!isSilent) {
      for (const total of new Set([Math.min(1, slideCount), slideCount])) this.reportSlide(total);
    }
    this.emit('presentation_updated');
  }

  private moveSelection(index = this.selectedIndex): void {
    if (index === this.selectedIndex) return;
    this.selectedIndex = index;
    this.reportSlide(this.openDeck?.slides.length ?? 0);
  }

  private reportSlide(total: number): void {
    this.reportedSlide = { deck: this.openDeck, index: this.selectedIndex, total };
    this.emit('presentation_slide_changed');
  }

  private pushSlideIfLive(): void {
    if (!this.openDeck || this.projector.mode !== 'PRESENTATION') return;
    this.projector.stage('PRESENTATION', { deck: this.openDeck, index: this.selectedIndex });
  }
}
