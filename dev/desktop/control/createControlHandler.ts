import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { PERMISSIONS } from '../AccessControl';
import {
  createImageResponse,
  createJsonResponse,
  createResponse,
  createTextResponse,
  type DesktopResponse,
} from '../http/messages';
import { routeRequest, type RequestHandler, type Routes } from '../http/router';
import type { MockDesktopServer } from '../MockDesktopServer';
import type { DesktopState } from '../state/DesktopState';
import { requireItem } from '../state/Library';
import { createControlActions, type ControlAction } from './controlActions';
import { FAULT_PRESETS } from './faultPresets';
import { listRowChoices } from './rowChoices';

const RECENT_COMMAND_COUNT = 6;

export const isControlPath = (path: string): boolean =>
  path === '/' || path.startsWith('/control/');

function serveFile(type: string, path: string): DesktopResponse {
  const response = createResponse(200, type, readFileSync(path));
  response.headers['Content-Security-Policy'] = "default-src 'self'; frame-ancestors 'none'";
  return response;
}

const FILE_ROUTES: Routes = {
  'GET /': () => serveFile('text/html; charset=utf-8', join(__dirname, 'page/index.html')),
  'GET /control/icon.svg': () => serveFile('image/svg+xml', join(__dirname, 'page/icon.svg')),
  'GET /control/page.css': () => serveFile('text/css', join(__dirname, 'page/page.css')),
  'GET /control/page.js': () => serveFile('text/javascript', require.resolve('./page/page.js')),
  'GET /control/regular.ttf': () =>
    serveFile(
      'font/ttf',
      require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
    ),
  'GET /control/bold.ttf': () =>
    serveFile('font/ttf', require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf')),
};

function describeDesktop(desktop: MockDesktopServer, state: DesktopState): object {
  const { access } = desktop;
  const { apiKey, isBlocked, isApprovalRequired } = access.getSettings();
  const screen = desktop.getScreen();
  return {
    summary: {
      name: state.name,
      revisionPort: desktop.getPort('revision'),
      companionPort: desktop.getPort('companion'),
      socketCount: desktop.getOpenSocketCount(),
      revision: desktop.getScheduleRevision(),
      apiKey,
    },
    screen: screen && { ...screen, imagePath: undefined, hasImage: screen.imagePath !== undefined },
    choices: listRowChoices(state.library),
    schedule: desktop.getSchedule().map(({ id, type, title, refId }) => ({
      id,
      type,
      title,
      isLive: refId === screen?.refId,
    })),
    approvals: access.getPendingApprovals(),
    switches: {
      isApprovalRequired,
      isBlocked,
      isKeyRequired: apiKey !== null,
      ...Object.fromEntries(PERMISSIONS.map((name) => [name, access.isPermitted(name)])),
    },
    commands: desktop
      .getCommands()
      .slice(-RECENT_COMMAND_COUNT)
      .map(({ protocol, method, path }) => ({ protocol, method, path })),
  };
}

/** Serves the root page and its controls. They bypass faults and are not recorded. */
export function createControlHandler(
  desktop: MockDesktopServer,
  state: DesktopState,
): RequestHandler {
  let activeFault: { label: string; remove(): void } | undefined;

  const setFault: ControlAction = (value) => {
    const label = z.string().parse(value);
    const fault = FAULT_PRESETS.get(label);
    activeFault?.remove();
    activeFault = fault && { ...desktop.faults.add(fault), label };
  };
  const actions = new Map(Object.entries({ ...createControlActions(desktop, state), setFault }));

  const routes: Routes = {
    ...FILE_ROUTES,
    'GET /control/state': () =>
      createJsonResponse({
        ...describeDesktop(desktop, state),
        faults: { labels: ['None', ...FAULT_PRESETS.keys()], active: activeFault?.label ?? 'None' },
      }),
    'GET /control/screen.jpg': () =>
      createImageResponse(requireItem(desktop.getScreen()?.imagePath, 'image', 'the screen')),
    'POST /control/actions/:name': ({ body }, name) => {
      requireItem(actions.get(name), 'action', name)(body);
      return createTextResponse(200, '');
    },
  };

  return (request) =>
    routeRequest(routes, request).catch((error: Error) =>
      createTextResponse(400, error instanceof z.ZodError ? z.prettifyError(error) : error.message),
    );
}
