import type { Presentation } from '../../../types/media';
import { DesktopError } from '../../desktop/DesktopError';
import type { HttpClient } from '../../desktop/HttpClient';
import { parseResponse } from '../../desktop/parseResponse';
import { appendQuery } from '../../desktop/requestTarget';
import { computeDeckId } from '../desktopPaths';
import type { DesktopState } from '../DesktopState';
import { deckListSchema, deckSchema, type Deck, type ScheduleRow } from '../schemas';

export class PresentationLibrary {
  /** The operator may have edited a deck before reloading it, so its thumbnail URLs then change. */
  private readonly reloadCountsById = new Map<string, number>();

  constructor(
    private readonly http: HttpClient,
    private readonly state: DesktopState,
  ) {}

  /** The decks of the schedule, then the open deck, so that opening a deck does not move it. */
  async fetchPresentations(): Promise<Presentation[]> {
    const openDecks = (await this.http.getJson('/api/presentations', deckListSchema)).presentations;
    const presentationsById = new Map<string, Presentation>();
    for (const { filePath, fileName, slideCount } of this.state.getRowsOfType('presentation')) {
      const id = computeDeckId(filePath);
      if (presentationsById.has(id)) continue;
      const deck = openDecks.find((openDeck) => openDeck.id === id) ?? (await this.fetchDeck(id));
      const preparing = { id, title: fileName, slideCount, slides: [], isPreparing: true };
      presentationsById.set(id, deck ? this.createPresentation(deck) : preparing);
    }
    for (const deck of openDecks) presentationsById.set(deck.id, this.createPresentation(deck));
    return [...presentationsById.values()];
  }

  /** Null while the deck is rendering. The desktop answers the same for a missing file. */
  async fetchDeck(deckId: string, signal?: AbortSignal): Promise<Deck | null> {
    const response = await this.http.getText(
      `/api/presentations/${encodeURIComponent(deckId)}`,
      signal,
    );
    if (response.status !== 404) return parseResponse(response, deckSchema);
    if (this.findRow(deckId)) return null;
    throw new DesktopError('notFound', `No presentation has id=${deckId}`);
  }

  findRow(deckId: string): ScheduleRow | undefined {
    const rows = this.state.getRowsOfType('presentation');
    return rows.find(({ filePath }) => computeDeckId(filePath) === deckId);
  }

  recordReload(deckId: string): void {
    this.reloadCountsById.set(deckId, (this.reloadCountsById.get(deckId) ?? 0) + 1);
  }

  private createPresentation({ id, 'file-name': title, slides }: Deck): Presentation {
    const reloadCount = this.reloadCountsById.get(id);
    return {
      id,
      title,
      slideCount: slides.length,
      slides: slides.map(({ 'slide-index': index, 'thumbnail-url': path }) => ({
        index,
        thumbUrl: reloadCount ? appendQuery(path, { reload: String(reloadCount) }) : path,
      })),
      isPreparing: false,
    };
  }
}
