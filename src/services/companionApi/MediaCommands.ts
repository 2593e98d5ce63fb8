import type { CommandTurn } from '../desktop/CommandQueue';
import { parseJson } from '../desktop/parseResponse';
import { mediaStateSchema, type MediaState } from './schemas';
import type { ScreenCommands } from './ScreenCommands';
import { waitForSilentEffect } from './waitForSilentEffect';

/** The desktop loads a projected clip paused, and its only way to play one is a toggle. */
export class MediaCommands {
  /** The desktop repeats it every 500 ms while a clip is loaded. */
  private mediaState: MediaState | null = null;

  constructor(private readonly screen: ScreenCommands) {}

  /** Returns false for a repeat of the known state. */
  applyMediaState(payload: string): boolean {
    const previousState = this.mediaState;
    this.mediaState = parseJson(payload, mediaStateSchema);
    return JSON.stringify(this.mediaState) !== JSON.stringify(previousState);
  }

  /** Call when the desktop has accepted the row that has `mediaUrl`. */
  async waitForClip(turn: CommandTurn, mediaUrl: string): Promise<void> {
    // A clip that was already loaded is loaded again, which would undo an earlier toggle.
    if (this.findClip(mediaUrl)) await waitForSilentEffect();
    this.mediaState = null;
    await this.screen.waitUntil(turn, () => {
      const clip = this.findClip(mediaUrl);
      return clip !== null && (clip.isPausedAtStart || clip.isPlaying);
    });
  }

  playClip(mediaUrl: string, signal: AbortSignal): Promise<void> {
    return this.screen.run(signal, async (turn) => {
      if (!this.findClip(mediaUrl)?.isPausedAtStart) return;
      await this.screen.sendSocketCommand(turn, 'media_play_pause');
      turn.release();
      await this.screen.waitUntil(turn, () => this.findClip(mediaUrl)?.isPlaying === true);
    });
  }

  private findClip(mediaUrl: string): MediaState | null {
    return this.mediaState?.source === mediaUrl ? this.mediaState : null;
  }
}
