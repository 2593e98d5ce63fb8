import type { TimingSettings } from '../../../types/connection';
import type { StepDirection } from '../../../types/projection';
import { rejectOnAbort } from '../../desktop/cancellation';
import type { CommandTurn } from '../../desktop/CommandQueue';
import type { HttpClient } from '../../desktop/HttpClient';
import type { DesktopState } from '../DesktopState';
import type { PushChannel } from '../PushChannel';
import { playbackSchema, type SlidePosition } from '../schemas';
import type { ScreenCommands } from '../ScreenCommands';
import type { PresentationCommands } from './PresentationCommands';
import { selectSlide } from './selectSlide';

// A step towards nothing but hidden slides causes no event, so silence for this long is the end.
const MAX_STEP_DURATION_MS = 1_500;

interface SlideStepperOptions {
  http: HttpClient;
  state: DesktopState;
  channel: PushChannel;
  screen: ScreenCommands;
  presentations: PresentationCommands;
  timing: TimingSettings;
}

/**
 * Previous and Next use the desktop's own steps, which skip hidden slides. No route says which
 * slides are hidden, so an end before the last slide is found only by stepping past it.
 */
export class SlideStepper {
  private knownEnd: { position: SlidePosition | null; direction: StepDirection } | null = null;

  constructor(private readonly options: SlideStepperOptions) {}

  stepSlide(direction: StepDirection, signal: AbortSignal): Promise<void> {
    const { state, screen, presentations } = this.options;
    return screen.run(signal, async (turn) => {
      // A step in the previous deck would be undone when the load ends.
      if (presentations.pendingLoad) await rejectOnAbort(presentations.pendingLoad, signal);
      const origin = state.slidePosition;
      if (state.liveFrame?.liveSlide !== 'PRESENTATION' || !origin) return;
      if (this.isAtEnd(origin, direction)) return;
      // The next step depends on where this one ends, so the turn is never released early.
      const heldTurn = { signal, release: () => undefined };
      await screen.sendSocketCommand(turn, direction === 1 ? 'next_slide' : 'previous_slide');
      await this.waitForStep(heldTurn, origin);
      const position = state.slidePosition;
      if (position?.id !== origin.id || (position.index - origin.index) * direction > 0) return;
      if (position !== origin) {
        // Without looping, it was the operator who moved the other way.
        if (position.index === origin.index || !(await this.fetchIsLooping(signal))) return;
        await selectSlide(screen, heldTurn, origin.id, origin.index);
      }
      this.knownEnd = { position: state.slidePosition, direction };
    });
  }

  private isAtEnd(position: SlidePosition, direction: StepDirection): boolean {
    if (this.knownEnd?.position === position && this.knownEnd.direction === direction) return true;
    const nextIndex = position.index + direction;
    return nextIndex < 0 || nextIndex >= position.total;
  }

  private async fetchIsLooping(signal: AbortSignal): Promise<boolean> {
    const path = '/api/presentation-remote/status';
    return (await this.options.http.getJson(path, playbackSchema, signal)).looping;
  }

  /** Also resolves when the desktop stays on `origin`. */
  private async waitForStep(turn: CommandTurn, origin: SlidePosition): Promise<void> {
    const { state, channel, screen, timing } = this.options;
    const timeoutMs = Math.min(timing.confirmationTimeoutMs, MAX_STEP_DURATION_MS);
    try {
      await screen.waitUntil(turn, () => state.slidePosition !== origin, { timeoutMs });
    } catch (error) {
      await channel.waitForEvents();
      if (!channel.isOpen) throw error;
    }
  }
}
