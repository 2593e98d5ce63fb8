import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { DesktopError } from './DesktopError';
import type { TextResponse } from './responseBody';
import { assertSuccess } from './responseStatus';

const MAX_SONG_COUNT = 100_000;
const CHARACTERS_PER_SLICE = 200_000;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

export function assertSongCountWithinLimit(songCount: number): void {
  if (songCount <= MAX_SONG_COUNT) return;
  throw new DesktopError('tooManySongs', `songCount=${songCount} exceeds ${MAX_SONG_COUNT}`);
}

async function computeChecksum(text: string): Promise<string> {
  // Read once: without a JIT, a global lookup per character dominates the loop.
  const { imul } = Math;
  let hash = FNV_OFFSET_BASIS;
  for (let start = 0; start < text.length; start += CHARACTERS_PER_SLICE) {
    if (start > 0) await yieldToEventLoop();
    const end = Math.min(start + CHARACTERS_PER_SLICE, text.length);
    for (let index = start; index < end; index += 1) {
      hash = imul(hash ^ text.charCodeAt(index), FNV_PRIME);
    }
  }
  return `${text.length}:${hash}`;
}

/** Returns the previous result for an unchanged response. Keeps its checksum, not its text. */
export class SongListParser<T> {
  private previous: { checksum: string; result: T } | null = null;

  constructor(private readonly parseText: (text: string) => Promise<T>) {}

  async parse(response: TextResponse): Promise<T> {
    assertSuccess(response);
    // Compared only when the text could be unchanged, so that a refusal does not wait for it.
    const isSameLength = this.previous?.checksum.startsWith(`${response.text.length}:`);
    const knownChecksum = isSameLength ? await computeChecksum(response.text) : null;
    if (this.previous?.checksum === knownChecksum) return this.previous.result;
    const result = await this.parseText(response.text);
    this.previous = { checksum: knownChecksum ?? (await computeChecksum(response.text)), result };
    return result;
  }
}
