import type { TimingSettings } from '../../../types/connection';
import type { ProjectedItemRef } from '../../../types/projection';
import type { CommandTurn } from '../../desktop/CommandQueue';
import { DesktopError, getFailureKind } from '../../desktop/DesktopError';
import type { OperationScope } from '../../desktop/OperationScope';
import { sleep } from '../../desktop/sleep';
import { computeDeckId } from '../desktopPaths';
import type { DesktopState } from '../DesktopState';
import type { Deck, ScheduleRow } from '../schemas';
import type { ScreenCommands } from '../ScreenCommands';
import type { PresentationLibrary } from './PresentationLibrary';
import { selectSlide } from './selectSlide';

const RENDER_POLL_INTERVAL_MS = 250;

interface PresentationCommandsOptions {
  state: DesktopState;
  library: PresentationLibrary;
  screen: ScreenCommands;
  scope: OperationScope;
  timing: TimingSettings;
}

/** A deck that this phone has asked the desktop to open. */
interface DeckLoad {
  deckId: string;
  /** The deck that was open but not live, which the desktop reports until the load ends. */
  hiddenDeckId: string | undefined;
  result?: Promise<void>;
}

function assertSlideExists(deck: Deck, slideIndex: number): void {
  if (deck.slides[slideIndex]) return;
  throw new DesktopError('notFound', `deckId=${deck.id} has no slideIndex=${slideIndex}`);
}

export class PresentationCommands {
  private load: DeckLoad | null = null;
  private loadCount = 0;
  /** No event announces that a deck was closed, so one that ignored a select is opened again. */
  private unresponsiveDeck: Deck | null = null;

  constructor(private readonly options: PresentationCommandsOptions) {}

  get isLoading(): boolean {
    return this.load !== null;
  }

  /** Undefined unless the desktop is opening a deck for this phone. */
  get pendingLoad(): Promise<void> | undefined {
    return this.load?.result;
  }

  findLiveItem(): ProjectedItemRef | null {
    const { state, library } = this.options;
    if (!state.slidePosition) return null;
    const { id: refId, index: slideIndex } = state.slidePosition;
    // The desktop switches to slides before it opens the deck, and reports the previous one.
    if (refId === this.load?.hiddenDeckId && refId !== this.load.deckId) return null;
    const title =
      state.openDeck?.id === refId ? state.openDeck['file-name'] : library.findRow(refId)?.fileName;
    if (title === undefined) return null;
    return { kind: 'presentation', refId, sectionIndex: null, slideIndex, title };
  }

  /** A select addresses the open deck whatever id it names, so another deck is opened first. */
  async projectSlide(deckId: string, slideIndex: number, signal: AbortSignal): Promise<void> {
    const { screen } = this.options;
    const isShown = await screen.run(signal, async (turn) => {
      if (await this.selectIfOpen(turn, deckId, slideIndex)) return true;
      const deck = await this.waitUntilRendered(deckId, signal);
      assertSlideExists(deck, slideIndex);
      await this.openDeck(turn, deck, {
        type: 'presentation',
        id: deckId,
        title: deck['file-name'],
      });
      return false;
    });
    // Even the first slide is selected, because the desktop may leave the previous deck's up.
    if (!isShown) await this.selectLoadedSlide(deckId, slideIndex, signal);
  }

  async projectRow({ id, filePath, fileName }: ScheduleRow, signal: AbortSignal): Promise<void> {
    const { screen, state } = this.options;
    const deckId = computeDeckId(filePath);
    const firstShownIndex = await screen.run(signal, async (turn) => {
      const deck = await this.waitUntilRendered(deckId, signal);
      const previousPosition = state.slidePosition;
      await this.openDeck(turn, deck, { type: 'presentation', id, filePath, fileName });
      // A deck opens at its first slide that is not hidden.
      return state.slidePosition === previousPosition ? 0 : (state.slidePosition?.index ?? 0);
    });
    await this.selectLoadedSlide(deckId, firstShownIndex, signal);
  }

  createScheduleItem(deckId: string, title: string): object {
    const row = this.options.library.findRow(deckId);
    if (!row) return { type: 'presentation', id: deckId, title };
    // By its id, a deck that is still rendering would be added without a slide count.
    const { filePath, fileName, slideCount, fileType } = row;
    return { type: 'presentation', filePath, fileName, slideCount, fileType };
  }

  private async selectLoadedSlide(
    deckId: string,
    slideIndex: number,
    signal: AbortSignal,
  ): Promise<void> {
    const { screen } = this.options;
    if (await screen.run(signal, (turn) => this.selectIfOpen(turn, deckId, slideIndex))) return;
    throw new DesktopError('outcomeUnknown', `Another deck replaced deckId=${deckId}`);
  }

  private async selectIfOpen(
    turn: CommandTurn,
    deckId: string,
    slideIndex: number,
  ): Promise<boolean> {
    const { screen, state } = this.options;
    const { openDeck, slidePosition } = state;
    if (this.load || openDeck?.id !== deckId || slidePosition?.id !== deckId) return false;
    if (openDeck === this.unresponsiveDeck) return false;
    assertSlideExists(openDeck, slideIndex);
    try {
      await selectSlide(screen, turn, deckId, slideIndex);
      return true;
    } catch (error) {
      const isIgnored = getFailureKind(error) === 'outcomeUnknown' && !turn.signal?.aborted;
      if (isIgnored) this.unresponsiveDeck = openDeck;
      throw error;
    }
  }

  /** Projecting a deck whose file is missing would put the previous deck on screen. */
  private async waitUntilRendered(deckId: string, signal: AbortSignal): Promise<Deck> {
    const { library, scope, timing } = this.options;
    const timeoutMs = timing.presentationConfirmationTimeoutMs;
    const description = `Rendering deckId=${deckId}`;
    return scope.run(
      { description, timeoutMs, timeoutKind: 'notFound', signal },
      async (pollSignal) => {
        for (;;) {
          const deck = await library.fetchDeck(deckId, pollSignal);
          if (deck) return deck;
          await sleep(RENDER_POLL_INTERVAL_MS);
        }
      },
    );
  }

  private async openDeck(turn: CommandTurn, deck: Deck, item: object): Promise<void> {
    const { screen, state, timing } = this.options;
    if (this.load?.deckId === deck.id && this.load.result) {
      turn.release();
      return this.load.result;
    }
    const isDeckLive = state.liveFrame?.liveSlide === 'PRESENTATION';
    const hiddenDeckId = isDeckLive && this.findLiveItem() ? undefined : state.slidePosition?.id;
    const load: DeckLoad = { deckId: deck.id, hiddenDeckId };
    const loadNumber = ++this.loadCount;
    const replacedDeckId = this.load?.deckId;
    const previousDeck = state.openDeck;
    const endLoad = (): void => {
      if (this.load === load) this.load = null;
    };
    this.load = load;
    try {
      await screen.project(turn, {
        refId: deck.id,
        title: deck['file-name'],
        item,
        onHeld: endLoad,
      });
      // The desktop runs one load at a time, so a newer request may have cancelled this one.
      if (loadNumber !== this.loadCount) return;
      this.load = load;
      const earlierDeckIds = [state.openDeck?.id, replacedDeckId];
      // Another deck ends the load too, unless it is the one that this phone asked for before.
      const hasEnded = (): boolean =>
        state.openDeck?.id === deck.id
          ? state.openDeck !== previousDeck
          : !earlierDeckIds.includes(state.openDeck?.id);
      load.result = screen.waitUntil(turn, hasEnded, {
        timeoutMs: timing.presentationConfirmationTimeoutMs,
      });
      await load.result;
      if (previousDeck?.id === deck.id && state.isOpenDeckFromBurst) {
        throw new DesktopError('outcomeUnknown', `deckId=${deck.id} may still be reloading`);
      }
    } finally {
      endLoad();
    }
  }
}
