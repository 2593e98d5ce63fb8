import type { BibleTranslation } from '../../../types/bible';
import { BibleFileParser, type BibleFile } from '../../../utils/bibleFile';
import { throwIfAborted } from '../../desktop/cancellation';
import type { DownloadOptions } from '../../desktop/DesktopClient';
import { DesktopError } from '../../desktop/DesktopError';
import type { HttpClient } from '../../desktop/HttpClient';
import { decodeChunks, getContentLength, readChunks } from '../../desktop/responseBody';
import { assertFileResponse } from '../../desktop/responseStatus';

const HEAD_BYTE_COUNT = 4_096;
// The share of the progress that the transfer has; parsing has the rest.
const TRANSFER_SHARE = 0.5;
const MAX_ABBREVIATION_LENGTH = 6;

export type TranslationNames = Pick<BibleTranslation, 'name' | 'abbreviation'>;

function getFilePath(fileIndex: number): string {
  return `/api/bible/file/translation/${fileIndex}`;
}

/** Makes "Reina Valera 1909" of `reina_valera_1909.spb`, and "KJV" of `kjv.spb`. */
export function deriveTranslationNames(
  fileName: string,
  declared?: Pick<BibleFile, 'title' | 'abbreviation'>,
): TranslationNames {
  const words = fileName.replace(/\.\w+$/, '').split(/[\s_-]+/);
  const isAbbreviation = words.length === 1 && words.join('').length <= MAX_ABBREVIATION_LENGTH;
  const derivedName = isAbbreviation
    ? words.join('').toUpperCase()
    : words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
  return {
    name: declared?.title || derivedName,
    abbreviation: declared?.abbreviation || derivedName,
  };
}

/** No route has a translation's name, so this reads the metadata at the start of its file. */
export async function fetchTranslationNames(
  http: HttpClient,
  fileName: string,
  fileIndex: number,
): Promise<TranslationNames> {
  const chunks = await http.get(getFilePath(fileIndex), async (response) =>
    response.ok ? readChunks(response, { maxByteCount: HEAD_BYTE_COUNT }) : [],
  );
  const parser = new BibleFileParser();
  await decodeChunks(chunks, (text) => parser.append(text));
  return deriveTranslationNames(fileName, parser.finish());
}

export async function downloadBibleFile(
  http: HttpClient,
  fileIndex: number,
  { signal, onProgress, timeoutMs }: Partial<DownloadOptions> & { timeoutMs: number },
): Promise<BibleFile> {
  const readFile = async (response: Response): Promise<Uint8Array[]> => {
    await assertFileResponse(response);
    const contentLength = getContentLength(response) || Infinity;
    return readChunks(response, {
      onProgress: (byteCount) =>
        onProgress?.(TRANSFER_SHARE * Math.min(byteCount / contentLength, 1)),
    });
  };
  const chunks = await http.get(getFilePath(fileIndex), readFile, { signal, timeoutMs });
  const byteCount = chunks.reduce((count, chunk) => count + chunk.length, 0) || 1;
  const parser = new BibleFileParser();
  await decodeChunks(chunks, (text, decodedByteCount) => {
    throwIfAborted(signal);
    parser.append(text);
    onProgress?.(TRANSFER_SHARE + (1 - TRANSFER_SHARE) * (decodedByteCount / byteCount));
  });
  const file = parser.finish();
  if (file.books.length > 0) return file;
  throw new DesktopError('invalidResponse', `The Bible at fileIndex=${fileIndex} has no verses`);
}
