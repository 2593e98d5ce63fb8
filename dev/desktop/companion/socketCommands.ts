import type { z } from 'zod';
import type { Permission } from '../AccessControl';
import type { DesktopRequest } from '../http/messages';
import type { DesktopState } from '../state/DesktopState';
import {
  requestAdd,
  requestBatchAdd,
  requestProject,
  requestRemoval,
  type ApprovalCommand,
} from './approvalCommands';
import { getDeviceId, type CompanionContext } from './context';
import { clearScreen, openSong } from './remoteActions';
import {
  bibleHoldSchema,
  pictureSelectionSchema,
  sectionSelectionSchema,
  slideSelectionSchema,
  songSelectionSchema,
  verseSelectionSchema,
} from './requestSchemas';
import { selectVerse } from './verseSelection';

export interface CommandResult {
  ok: boolean;
  reason: string | null;
  /** Sent later as a bare frame, without the command's id. */
  decision?: Promise<boolean>;
}

/** Returns false when the payload does not decode. */
type InstantCommand = (state: DesktopState, payload: unknown) => boolean;

function createSignal(apply: (state: DesktopState) => void): InstantCommand {
  return (state) => {
    state.runCommand(() => apply(state));
    return true;
  };
}

function createSelection<Payload>(
  schema: z.ZodType<Payload>,
  apply: (state: DesktopState, payload: Payload) => void,
): InstantCommand {
  return (state, payload) => {
    const result = schema.safeParse(payload);
    if (result.success) state.runCommand(() => apply(state, result.data));
    return result.success;
  };
}

const INSTANT_COMMANDS = new Map<string, InstantCommand>(
  Object.entries({
    clear: createSignal(clearScreen),
    next_slide: createSignal(({ decks }) => decks.step(1)),
    previous_slide: createSignal(({ decks }) => decks.step(-1)),
    next_picture: createSignal(({ pictures }) =>
      pictures.moveSelection(pictures.selectedIndex + 1),
    ),
    previous_picture: createSignal(({ pictures }) =>
      pictures.moveSelection(pictures.selectedIndex - 1),
    ),
    select_song: createSelection(songSelectionSchema, openSong),
    select_song_section: createSelection(sectionSelectionSchema, ({ projector }, { section }) =>
      projector.selectSection(section),
    ),
    select_slide: createSelection(slideSelectionSchema, ({ decks }, { index }) =>
      decks.select(index),
    ),
    // Unlike the HTTP route, this ignores `file-name`.
    select_picture: createSelection(pictureSelectionSchema, ({ pictures }, selection) =>
      pictures.select(selection['folder-id'], selection.index),
    ),
    select_bible_verse: createSelection(verseSelectionSchema, selectVerse),
    bible_hold: createSelection(bibleHoldSchema, ({ projector }, { hold }) =>
      projector.setBibleHold(hold),
    ),
    media_play_pause: createSignal(({ media }) => media.togglePlayback()),
  }),
);

const APPROVAL_COMMANDS = new Map<string, [Permission, ApprovalCommand]>([
  ['project', ['canGoLive', requestProject]],
  ['add_to_schedule', ['canAddToSchedule', requestAdd]],
  ['add_batch_to_schedule', ['canAddToSchedule', requestBatchAdd]],
  ['remove_from_schedule', ['canRemoveFromSchedule', requestRemoval]],
]);

/** Returns null when the desktop sends no reply, as for a payload that does not decode. */
export function runSocketCommand(
  context: CompanionContext,
  request: DesktopRequest,
): CommandResult | null {
  const { path: type, body } = request;
  const runInstantCommand = INSTANT_COMMANDS.get(type);
  const [permission = 'canPresent', runApprovalCommand] = APPROVAL_COMMANDS.get(type) ?? [];
  const reason = context.access.getRefusalReason(getDeviceId(request), permission);
  if (!runInstantCommand && !runApprovalCommand && reason !== 'blocked') {
    return { ok: false, reason: 'unknown_command' };
  }
  if (reason) return { ok: false, reason };
  if (runInstantCommand)
    return runInstantCommand(context.state, body) ? { ok: true, reason: null } : null;

  const decision = runApprovalCommand?.(context, request);
  if (decision) return { ok: true, reason: 'pending_approval', decision };
  return type === 'add_batch_to_schedule' ? { ok: false, reason: 'invalid_payload' } : null;
}
