import { createStore, type StoreApi } from 'zustand/vanilla';
import { rejectOnAbort } from '../services/desktop/cancellation';
import type { DesktopClient } from '../services/desktop/DesktopClient';
import type { ProjectedItemRef, StepDirection } from '../types/projection';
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

export function createProjectionStore(
  context: SessionContext,
  onScheduleItemProjected: (itemId: string) => void,
): StoreApi<ProjectionStore> {
  let abortController = new AbortController();

  return createStore<ProjectionStore>((set, get) => {
    function abortUnsentSteps(): void {
      abortController.abort();
      abortController = new AbortController();
    }

    async function runCommand(
      command: ScreenCommand,
      sendCommand: (client: DesktopClient, signal: AbortSignal) => Promise<void>,
    ): Promise<void> {
      // Slide steps are relative, so each one needs the steps before it.
      const isAnotherStep =
        command.type === 'stepSlide' && get().pendingCommand?.type === 'stepSlide';
      if (get().pendingCommand && !isAnotherStep) abortUnsentSteps();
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
        return runCommand({ type: 'projectItem', item }, (client, signal) =>
          client.projectItem(item, signal),
        );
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
        return runCommand({ type: 'stepSlide' }, (client, signal) =>
          client.stepSlide(direction, signal),
        );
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
