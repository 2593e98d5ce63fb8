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
}

const SORTED_NUMBER_WIDTH = 10;

/** `12 a` and `12a` are one number; `12 1` and `121` are not. */
export function getNumberKey(foldedNumber: string): string {
  return foldedNumber.replace(/ (?=\D)|(\D) /g, '$1');
}

function getSongNumberKey(song: Song): string {
  return getNumberKey(foldText(song.number ?? ''));
}

/** In code unit order, the keys give natural number order, then unnumbered songs by title. */
export function getSortKey(song: Song): string {
  const numberKey = getSongNumberKey(song);
  if (numberKey === '') return `1${foldText(song.title)}`;
  return `0${numberKey.replace(/\d+/g, (digits) => digits.padStart(SORTED_NUMBER_WIDTH, '0'))}`;
}

export function createSongEntry(song: Song): SongEntry {
  const title = foldText(song.title);
  return {
    song,
    numberKey: getSongNumberKey(song),
    title: ` ${title}`,
    compactTitle: removeSpaces(title),
  };
}
