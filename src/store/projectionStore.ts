import { createStore, type StoreApi } from 'zustand/vanilla';
import { rejectOnAbort } from '../services/desktop/cancellation';
import type { DesktopClient } from '../services/desktop/DesktopClient';
import type { LiveItem, ProjectedItemRef, StepDirection } from '../types/projection';
import type { ScheduleItem } from '../types/schedule';
import { isSamePosition } from '../utils/projectedItem';
import type { SessionContext } from './SessionContext';

type ScreenCommand =
  | { type: 'projectItem'; item: ProjectedItemRef }
  | { type: 'projectScheduleItem'; itemId: string }
  | { type: 'stepSlide' }
  | { type: 'clearScreen' };

/** The commands that change the projector. A failure becomes a notice, never a rejection. */
export interface ProjectionStore {
  /** The newest command, until it is confirmed or fails. */
  pendingCommand: ScreenCommand | null;
  projectItem: (item: ProjectedItemRef) => Promise<void>;
  projectScheduleItem: (item: ScheduleItem) => Promise<void>;
  stepSlide: (direction: StepDirection) => Promise<void>;
  clearScreen: () => Promise<void>;
  /** Drops the unsent steps of the pending command, so that they cannot be sent later. */
  abandonPendingCommand: () => void;
}

/** A slide step is relative, so it needs the step or the select in the live deck before it. */
function isStepOrigin(command: ScreenCommand, liveItem: LiveItem | null): boolean {
  if (command.type !== 'projectItem') return command.type === 'stepSlide';
  return command.item.kind === 'presentation' && command.item.refId === liveItem?.refId;
}

export function createProjectionStore(
  context: SessionContext,
  getLiveItem: () => LiveItem | null,
  onScheduleItemProjected: (itemId: string) => void,
): StoreApi<ProjectionStore> {
  let abortController = new AbortController();
  let lastItemCommand = Promise.resolve();

  return createStore<ProjectionStore>((set, get) => {
    function abortUnsentSteps(): void {
      abortController.abort();
      abortController = new AbortController();
    }

    async function runCommand(
      command: ScreenCommand,
      sendCommand: (client: DesktopClient, signal: AbortSignal) => Promise<void>,
    ): Promise<void> {
      const pending = get().pendingCommand;
      const isKept =
        pending && command.type === 'stepSlide' && isStepOrigin(pending, getLiveItem());
      if (pending && !isKept) abortUnsentSteps();
      const { signal } = abortController;
      try {
        const confirmation = sendCommand(context.getOnlineClient(), signal);
        set({ pendingCommand: command });
        await rejectOnAbort(confirmation, signal);
      } catch (error) {
        // The command that replaced this one, or its abandonment, reports the outcome.
        if (signal.aborted) return;
        abortUnsentSteps();
        set({ pendingCommand: null });
        context.reportCommandError(error);
        return;
      }
      if (get().pendingCommand === command) set({ pendingCommand: null });
      context.showNotice({ type: 'commandConfirmed' });
    }

    return {
      pendingCommand: null,

      async projectItem(item) {
        const pending = get().pendingCommand;
        if (pending?.type === 'projectItem' && isSamePosition(pending.item, item)) return;
        lastItemCommand = runCommand({ type: 'projectItem', item }, (client, signal) =>
          client.projectItem(item, signal),
        );
        return lastItemCommand;
      },
      async projectScheduleItem(item) {
        const pending = get().pendingCommand;
        if (pending?.type === 'projectScheduleItem' && pending.itemId === item.id) return;
        return runCommand(
          { type: 'projectScheduleItem', itemId: item.id },
          async (client, signal) => {
            await client.projectScheduleItem(item, signal);
            onScheduleItemProjected(item.id);
          },
        );
      },
      stepSlide(direction) {
        return runCommand({ type: 'stepSlide' }, async (client, signal) => {
          // It has settled or is aborted, unless this step starts from it.
          await lastItemCommand;
          await client.stepSlide(direction, signal);
        });
      },
      clearScreen() {
        return runCommand({ type: 'clearScreen' }, (client) => client.clearScreen());
      },
      abandonPendingCommand() {
        if (!get().pendingCommand) return;
        abortUnsentSteps();
        set({ pendingCommand: null });
        context.showNotice({ type: 'failed', failure: 'outcomeUnknown' });
      },
    };
  });
}
