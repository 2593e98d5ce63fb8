import type { Song } from '../types/song';
import { foldText, removeSpaces } from './foldText';

/** A song with the folded text that a search compares. */
export interface SongEntry {
  song: Song;
  /** The result of `getNumberKey`; empty for an unnumbered song. */
  numberKey: string;
  /** The folded title, with a space before every word. */
  title: string;
  /** The folded title without spaces. */
  compactTitle: string;
  /** In code unit order: natural number order, then unnumbered songs by title. */
  sortKey: string;
}

const SORTED_NUMBER_WIDTH = 10;

/** `12 a` and `12a` are one number; `12 1` and `121` are not. */
export function getNumberKey(foldedNumber: string): string {
  return foldedNumber.replace(/ (?=\D)|(\D) /g, '$1');
}

export function createSongEntry(song: Song): SongEntry {
  const numberKey = getNumberKey(foldText(song.number ?? ''));
  const title = foldText(song.title);
  const paddedNumber = numberKey.replace(/\d+/g, (digits) =>
    digits.padStart(SORTED_NUMBER_WIDTH, '0'),
  );
  return {
    song,
    numberKey,
    title: ` ${title}`,
    compactTitle: removeSpaces(title),
    sortKey: numberKey === '' ? `1${title}` : `0${paddedNumber}`,
  };
}
