import { DesktopError } from './DesktopError';
import type { TextResponse } from './responseBody';
import { assertSuccess } from './responseStatus';

const MAX_SONG_COUNT = 100_000;

export function assertSongCountWithinLimit(songCount: number): void {
  if (songCount <= MAX_SONG_COUNT) return;
  throw new DesktopError('tooManySongs', `songCount=${songCount} exceeds ${MAX_SONG_COUNT}`);
}

/** Returns the previous result for an unchanged response. Comparing the text runs natively. */
export class SongListParser<T> {
  private previous: { text: string; result: T } | null = null;

  constructor(private readonly parseText: (text: string) => Promise<T>) {}

  async parse(response: TextResponse): Promise<T> {
    assertSuccess(response);
    const { text } = response;
    if (this.previous?.text !== text) this.previous = { text, result: await this.parseText(text) };
    return this.previous.result;
  }
}
