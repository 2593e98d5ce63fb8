import { createTextResponse, type DesktopRequest, type DesktopResponse } from './messages';

export type RequestHandler = (request: DesktopRequest) => Promise<DesktopResponse>;

/** Receives the decoded value of each `:parameter` in the route's path, in order. */
export type RouteHandler = (
  request: DesktopRequest,
  ...parameters: string[]
) => DesktopResponse | Promise<DesktopResponse>;

/** Keyed like `GET /api/songs/:number`. The first match wins. */
export type Routes = Record<string, RouteHandler>;

function matchPath(pattern: string, path: string): string[] | null {
  const patternSegments = pattern.split('/');
  const segments = path.split('/');
  const isParameter = (index: number): boolean => patternSegments[index]?.startsWith(':') ?? false;
  const isMatch =
    segments.length === patternSegments.length &&
    segments.every((segment, index) =>
      isParameter(index) ? segment !== '' : segment === patternSegments[index],
    );
  return isMatch ? segments.filter((_, index) => isParameter(index)).map(decodeURIComponent) : null;
}

/** HEAD is not derived from GET, because ChurchPresenter does not route it. */
export async function routeRequest(
  routes: Routes,
  request: DesktopRequest,
): Promise<DesktopResponse> {
  let isPathKnown = false;
  for (const [route, handle] of Object.entries(routes)) {
    const [method, pattern = ''] = route.split(' ');
    const parameters = matchPath(pattern, request.path);
    if (parameters && method === request.method) return handle(request, ...parameters);
    isPathKnown ||= parameters !== null;
  }
  return createTextResponse(isPathKnown ? 405 : 404, '');
}
