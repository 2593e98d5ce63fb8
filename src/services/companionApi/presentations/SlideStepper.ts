import type { StepDirection } from '../../../types/projection';
import type { CommandTurn } from '../../desktop/CommandQueue';
import type { DesktopState } from '../DesktopState';
import type { PushChannel } from '../PushChannel';
import type { SlidePosition } from '../schemas';
import type { ScreenCommands } from '../ScreenCommands';
import { selectSlide } from './selectSlide';

// A step towards nothing but hidden slides causes no event, so silence for this long is the end.
const MAX_STEP_DURATION_MS = 1_500;

/**
 * Previous and Next use the desktop's own steps, which skip hidden slides. No route says which
 * slides are hidden, so an end before the last slide is found only by stepping past it.
 */
export class SlideStepper {
  private knownEnd: { position: SlidePosition | null; direction: StepDirection } | null = null;

  constructor(
    private readonly state: DesktopState,
    private readonly channel: PushChannel,
    private readonly screen: ScreenCommands,
    private readonly confirmationTimeoutMs: number,
  ) {}

  stepSlide(direction: StepDirection, signal: AbortSignal): Promise<void> {
    return this.screen.run(signal, async (turn) => {
      const position = this.state.slidePosition;
      if (this.state.liveFrame?.liveSlide !== 'PRESENTATION' || !position) return;
      if (this.isAtEnd(position, direction)) return;
      // The next step depends on where this one ends, so the turn is never released early.
      const heldTurn = { signal, release: () => undefined };
      await this.screen.sendSocketCommand(turn, direction === 1 ? 'next_slide' : 'previous_slide');
      const distance = await this.waitForStep(heldTurn, position);
      if (distance * direction > 0) return;
      // With looping on, the desktop has wrapped around.
      if (distance !== 0) await selectSlide(this.screen, heldTurn, position.id, position.index);
      this.knownEnd = { position: this.state.slidePosition, direction };
    });
  }

  private isAtEnd(position: SlidePosition, direction: StepDirection): boolean {
    if (this.knownEnd?.position === position && this.knownEnd.direction === direction) return true;
    const nextIndex = position.index + direction;
    return nextIndex < 0 || nextIndex >= position.total;
  }

  /** Resolves with the change of the slide index. */
  private async waitForStep(turn: CommandTurn, { id, index }: SlidePosition): Promise<number> {
    const hasMoved = (): boolean => this.state.slidePosition?.index !== index;
    try {
      await this.screen.waitUntil(
        turn,
        hasMoved,
        Math.min(this.confirmationTimeoutMs, MAX_STEP_DURATION_MS),
      );
    } catch (error) {
      if (!this.channel.isOpen) throw error;
    }
    const position = this.state.slidePosition;
    return position?.id === id ? position.index - index : 0;
  }
}
