import { z } from 'zod';
import { createJsonResponse } from '../http/messages';
import { routeRequest, type RequestHandler, type Routes } from '../http/router';
import type { DesktopState } from '../state/DesktopState';
import { MissingItemError, requireItem } from '../state/Library';
import { readPassage } from '../state/passages';
import { getSongSlides } from '../state/songSlides';
import { createLibraryRoutes } from './libraryRoutes';
import { projectSchema } from './requestSchemas';
import { createScheduleRoutes } from './scheduleRoutes';
import { serializeStatus } from './serializers';

function projectItem(state: DesktopState, item: z.infer<typeof projectSchema>): void {
  const { library, projector } = state;
  switch (item.kind) {
    case 'song': {
      const song = library.getSong({ id: item.refId });
      const index = item.sectionIndex ?? 0;
      requireItem(getSongSlides(song)[index], 'section', index);
      projector.stageSong(song, index);
      return projector.goLive('LYRICS');
    }
    case 'bible':
      return projector.show('BIBLE', readPassage(library.getPassageById(item.refId)));
    case 'picture':
      return state.pictures.show(library.getPictureById(item.refId));
    case 'presentation': {
      const deck = library.getDeckById(item.refId);
      const index = item.slideIndex ?? 0;
      requireItem(deck.slides[index], 'slide', index);
      return state.decks.show(deck, index);
    }
  }
}

export function createRevisionHandler(state: DesktopState): RequestHandler {
  const routes: Routes = {
    'GET /api/status': () => createJsonResponse(serializeStatus(state)),
    'POST /api/project': ({ body }) => {
      projectItem(state, projectSchema.parse(body));
      return createJsonResponse(serializeStatus(state));
    },
    'POST /api/clear': () => {
      state.projector.clear();
      return createJsonResponse(serializeStatus(state));
    },
    ...createLibraryRoutes(state.library),
    ...createScheduleRoutes(state),
  };

  return (request) =>
    routeRequest(routes, request).catch((error: unknown) => {
      if (error instanceof z.ZodError)
        return createJsonResponse({ error: z.prettifyError(error) }, 400);
      const status = error instanceof MissingItemError ? 404 : 500;
      return createJsonResponse({ error: String(error) }, status);
    });
}
