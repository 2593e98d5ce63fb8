import type { MockDeck } from '../../fixtures/types';
import { createImageResponse, createJsonResponse, createTextResponse } from '../http/messages';
import type { Routes } from '../http/router';
import type { DesktopState } from '../state/DesktopState';
import { hashPath } from '../state/identifiers';
import { getFileType } from '../state/scheduleRows';
import {
  createErrorResponse,
  OK_RESPONSE,
  parseInteger,
  requirePermission,
  type CompanionContext,
} from './context';
import { slideSelectionSchema } from './requestSchemas';

function serializeDeck(deck: MockDeck): object {
  const id = hashPath(deck.filePath);
  return {
    id,
    'file-name': deck.title,
    'file-type': getFileType(deck),
    'slide-total': deck.slides.length,
    slides: deck.slides.map((_, index) => ({
      'slide-index': index,
      'thumbnail-url': `/api/presentations/${id}/slides/${index}`,
    })),
  };
}

export function serializeDeckCatalog({ decks }: DesktopState): object {
  const presentations = decks.lastLoadedDeck ? [serializeDeck(decks.lastLoadedDeck)] : [];
  return { presentations, total: presentations.length };
}

export function serializeSlideState({ decks, projector }: DesktopState): object {
  const { deck, index, total } = decks.reportedSlide;
  return {
    id: deck ? hashPath(deck.filePath) : '',
    index,
    total,
    isPlaying: false,
    isLive: projector.mode === 'PRESENTATION',
  };
}

export function createPresentationRoutes({ state, access }: CompanionContext): Routes {
  const { decks } = state;

  function findRenderedDeck(rowOrDeckId: string): MockDeck | undefined {
    const filePath = state.schedule.findRow(rowOrDeckId)?.fields.filePath;
    const deck = state.library.findDeck(filePath ? hashPath(filePath) : rowOrDeckId);
    return deck && decks.renderedDecks.has(deck) ? deck : undefined;
  }

  return {
    'GET /api/presentations': () => createJsonResponse(serializeDeckCatalog(state)),
    'GET /api/presentations/:id': (_, id) => {
      const deck = findRenderedDeck(id);
      if (!deck) return createTextResponse(404, 'Presentation not found or not yet rendered');
      return createJsonResponse(serializeDeck(deck));
    },
    'GET /api/presentations/:id/slides/:index': (_, id, index) => {
      const deck = findRenderedDeck(id);
      const slide = deck && !decks.evictedDecks.has(deck) && deck.slides[Number(index)];
      return slide
        ? createImageResponse(slide.imagePath)
        : createTextResponse(404, 'Slide not found');
    },
    // The id is ignored.
    'POST /api/presentations/:id/select': requirePermission(
      access,
      'canPresent',
      ({ query, body }) => {
        const index = parseInteger(query.index) ?? slideSelectionSchema.safeParse(body).data?.index;
        if (index === undefined || index < 0)
          return createErrorResponse(400, 'missing or invalid index');
        state.runCommand(() => decks.select(index));
        return OK_RESPONSE;
      },
    ),
    'GET /api/presentation-remote/status': () =>
      createJsonResponse({
        ...serializeSlideState(state),
        enabled: false,
        frozen: false,
        autoScrollInterval: 5,
        looping: decks.isLooping,
        passwordRequired: false,
        notes: '',
      }),
  };
}
