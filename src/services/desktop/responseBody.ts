import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { DesktopError } from './DesktopError';

const MAX_RESPONSE_BYTE_COUNT = 64 * 1024 * 1024;
// The phone's TextDecoder is written in JavaScript; a slice of this size takes about a frame.
const DECODE_SLICE_BYTE_COUNT = 32 * 1024;

export interface TextResponse {
  status: number;
  text: string;
}

function assertSizeWithinLimit(byteCount: number): void {
  if (byteCount <= MAX_RESPONSE_BYTE_COUNT) return;
  throw new DesktopError(
    'responseTooLarge',
    `byteCount=${byteCount} exceeds ${MAX_RESPONSE_BYTE_COUNT}`,
  );
}

/** Zero when the response declares no length. */
export function getContentLength(response: Response): number {
  return Number(response.headers.get('Content-Length'));
}

/** Reads the body to its end, or until `maxByteCount` bytes have arrived. */
export async function readChunks(
  response: Response,
  options: { maxByteCount?: number; onProgress?: (byteCount: number) => void } = {},
): Promise<Uint8Array[]> {
  const { maxByteCount = Infinity, onProgress } = options;
  assertSizeWithinLimit(Math.min(getContentLength(response), maxByteCount));
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  while (reader && byteCount < maxByteCount) {
    const { done, value } = await reader.read();
    if (done) break;
    const chunk = value.subarray(0, maxByteCount - byteCount);
    byteCount += chunk.length;
    assertSizeWithinLimit(byteCount);
    chunks.push(chunk);
    onProgress?.(byteCount);
  }
  return chunks;
}

/** Decodes UTF-8 in slices, and yields to the event loop between them. */
export async function decodeChunks(
  chunks: Uint8Array[],
  onText: (text: string, decodedByteCount: number) => void,
): Promise<void> {
  const decoder = new TextDecoder();
  let decodedByteCount = 0;
  for (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += DECODE_SLICE_BYTE_COUNT) {
      const slice = chunk.subarray(offset, offset + DECODE_SLICE_BYTE_COUNT);
      const bytesSinceYield = (decodedByteCount % DECODE_SLICE_BYTE_COUNT) + slice.length;
      decodedByteCount += slice.length;
      onText(decoder.decode(slice, { stream: true }), decodedByteCount);
      if (bytesSinceYield >= DECODE_SLICE_BYTE_COUNT) await yieldToEventLoop();
    }
  }
  onText(decoder.decode(), decodedByteCount);
}

export async function readText(response: Response): Promise<TextResponse> {
  const { status } = response;
  const contentLength = getContentLength(response);
  assertSizeWithinLimit(contentLength);
  // text() decodes natively, but cannot stop at the limit when the length is unknown.
  if (contentLength > 0) return { status, text: await response.text() };
  const pieces: string[] = [];
  await decodeChunks(await readChunks(response), (text) => pieces.push(text));
  return { status, text: pieces.join('') };
}
