import { PERMISSIONS } from '../AccessControl';
import {
  createJsonResponse,
  createTextResponse,
  type DesktopRequest,
  type DesktopResponse,
} from '../http/messages';
import { routeRequest, type RequestHandler, type Routes } from '../http/router';
import { createBibleRoutes } from './bibleRoutes';
import { getFileName } from './bibleSerializers';
import { getDeviceId, type CompanionContext } from './context';
import { createPictureRoutes } from './pictureRoutes';
import { createPresentationRoutes } from './presentationRoutes';
import { createScheduleRoutes } from './scheduleRoutes';
import { createSongRoutes, getSongbookNames } from './songRoutes';

const PATH_WITHOUT_KEY = '/api/presentation-remote/status';

function getStatus({ state, access }: CompanionContext, request: DesktopRequest): DesktopResponse {
  const flags = PERMISSIONS.map(
    (name) => [name, access.getRefusalReason(getDeviceId(request), name) === null] as const,
  );
  const response = createJsonResponse({
    appVersion: state.companionVersion,
    endpoints: ['songs', 'bible', 'schedule', 'presentations', 'pictures', 'status'],
    bibles: state.library.translations.slice(0, 1).map(getFileName),
    songbooks: getSongbookNames(state.library.songs),
    permissions: { ...Object.fromEntries(flags), canUploadFiles: false, maxMediaUploadMb: 700 },
  });
  response.headers['X-Server-Version'] = state.companionVersion;
  return response;
}

export function createCompanionHandler(context: CompanionContext): RequestHandler {
  const routes: Routes = {
    'GET /api/status': (request) => getStatus(context, request),
    'GET /api/info': () =>
      createJsonResponse({ name: 'ChurchPresenter', version: '1.0', port: context.getPort() }),
    ...createSongRoutes(context),
    ...createBibleRoutes(context),
    ...createPictureRoutes(context),
    ...createPresentationRoutes(context),
    ...createScheduleRoutes(context),
  };

  return async (request) => {
    const providedKey = request.headers['x-api-key'] ?? request.query.apiKey;
    if (request.path !== PATH_WITHOUT_KEY && !context.access.acceptsKey(providedKey)) {
      return createTextResponse(401, 'Invalid API key');
    }
    // The real desktop sets no status for an unhandled exception.
    return routeRequest(routes, request).catch(() =>
      createTextResponse(200, 'Internal server error'),
    );
  };
}
