const CLIP_DURATION_MS = 180_000;

/** The desktop's Media tab. */
export class MediaPlayer {
  readonly durationMs = CLIP_DURATION_MS;
  clip: { title: string; url: string } | null = null;
  isPlaying = false;
  positionMs = 0;

  /** Also rewinds and pauses the clip that is already loaded. */
  load(clip: MediaPlayer['clip']): void {
    this.clip = clip;
    this.isPlaying = false;
    this.positionMs = 0;
  }

  togglePlayback(): void {
    if (this.clip) this.isPlaying = !this.isPlaying;
  }

  advancePosition(elapsedMs: number): void {
    if (this.isPlaying) this.positionMs = (this.positionMs + elapsedMs) % this.durationMs;
  }
}
