import { createJsonResponse, type DesktopResponse } from '../http/messages';
import type { Routes } from '../http/router';
import type { DesktopState } from '../state/DesktopState';
import { readBatch, requestAdd, requestBatchAdd, requestProject } from './approvalCommands';
import {
  createErrorResponse,
  createRefusalResponse,
  OK_RESPONSE,
  requirePermission,
  type CompanionContext,
} from './context';
import { createNullKeys } from './createNullKeys';
import { clearScreen } from './remoteActions';

// `imagePath` is the one key that is omitted instead.
const NULL_ROW_KEYS = createNullKeys(`
  songNumber title songbook bookName chapter verseNumber verseRange text textColor backgroundColor
  folderPath folderName imageCount filePath fileName slideCount fileType mediaUrl mediaTitle
  mediaType presetId presetLabel fontSize animationType animationDuration isTimer timerMode
  timerHours timerMinutes timerSeconds timerExpiredText targetHour targetMinute liveClockFormat url
`);

export function serializeSchedule({ schedule }: DesktopState): object {
  const items = schedule.rows.map(({ id, type, fields }) => ({
    id,
    type,
    ...NULL_ROW_KEYS,
    ...fields,
    verseRange: fields.verseRange ?? null,
  }));
  return { items, total: items.length };
}

async function awaitDecision(
  decision: Promise<boolean> | undefined,
  allowedResponse = OK_RESPONSE,
): Promise<DesktopResponse> {
  if (!decision) return createErrorResponse(400, 'invalid request body');
  return (await decision) ? allowedResponse : createRefusalResponse('denied');
}

export function createScheduleRoutes(context: CompanionContext): Routes {
  const { state, access } = context;
  return {
    'GET /api/schedule': () => createJsonResponse(serializeSchedule(state)),
    'POST /api/schedule/add': requirePermission(access, 'canAddToSchedule', (request) =>
      awaitDecision(requestAdd(context, request)),
    ),
    'POST /api/schedule/add-batch': requirePermission(access, 'canAddToSchedule', (request) => {
      const added = readBatch(context, request).length;
      return awaitDecision(
        requestBatchAdd(context, request),
        createJsonResponse({ ok: true, added }),
      );
    }),
    'POST /api/project': requirePermission(access, 'canGoLive', (request) =>
      awaitDecision(requestProject(context, request)),
    ),
    'POST /api/clear': requirePermission(access, 'canPresent', () => {
      state.runCommand(() => clearScreen(state));
      return OK_RESPONSE;
    }),
  };
}
