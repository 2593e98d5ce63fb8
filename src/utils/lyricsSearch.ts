import type { Song, SongSection } from '../types/song';
import { foldText, isNumeric } from './foldText';
import { forEachInSlices } from './forEachInSlices';

export interface LyricsMatch {
  song: Song;
  sectionIndex: number;
  /** The original line in which the match starts. */
  line: string;
}

/** One spelling of a section. */
interface Passage {
  section: SongSection;
  /** Has the same lines as `section.text`. */
  text: string;
  foldedText: string;
}

interface LyricsEntry {
  song: Song;
  passages: Passage[];
}

export interface LyricsSearchIndex {
  entries: LyricsEntry[];
  /** Before `scannedCount`, a phrase that extends this one can match only `matches`. */
  previousSearch: {
    phrase: string;
    songbookId: string | null;
    matches: LyricsEntry[];
    scannedCount: number;
  } | null;
}

const MAX_RESULT_COUNT = 50;
const MIN_QUERY_LENGTH = 3;
// Two Han characters are already a word.
const HAN_WORD = /[\u3400-\u9fff]{2}/;
// Thai, Lao, Myanmar, Hangul, Khmer, kana and Han, in which a space does not mark every word.
const SPACE_BEFORE_UNSPACED_SCRIPT =
  / (?=[\u0e00-\u0eff\u1000-\u109f\u1100-\u11ff\u1780-\u17ff\u3040-\u9fff])/g;
const INNER_HYPHENS = /[-\u2010\u2011](?=\S)/g;

const passagesBySections = new WeakMap<SongSection[], Passage[]>();

/** Puts a space before each word, so that a phrase matches only from the start of a word. */
function foldPhrase(text: string): string {
  const foldedText = foldText(text);
  return foldedText && ` ${foldedText}`.replace(SPACE_BEFORE_UNSPACED_SCRIPT, '');
}

function createPassages(sections: SongSection[]): Passage[] {
  // Keyed by text, so that a repeated chorus is indexed once.
  const passages = new Map<string, Passage>();
  for (const section of sections) {
    // "Ever-lasting" is indexed both as two words and as one.
    for (const text of [section.text, section.text.replace(INNER_HYPHENS, '')]) {
      if (!passages.has(text)) passages.set(text, { section, text, foldedText: foldPhrase(text) });
    }
  }
  return [...passages.values()];
}

/** Folds only the `sections` arrays that no earlier call has seen. */
export async function buildLyricsSearchIndex(
  songLyrics: readonly { song: Song; sections: SongSection[] }[],
): Promise<LyricsSearchIndex> {
  const entries: LyricsEntry[] = [];
  await forEachInSlices(songLyrics, ({ song, sections }) => {
    const passages = passagesBySections.get(sections) ?? createPassages(sections);
    passagesBySections.set(sections, passages);
    entries.push({ song, passages });
  });
  return { entries, previousSearch: null };
}

function findMatchingEntries(
  searchIndex: LyricsSearchIndex,
  phrase: string,
  songbookId: string | null,
): LyricsEntry[] {
  // A scan stops at each occurrence of the first character, so it starts without the space.
  const trimmedPhrase = phrase.trim();
  const hasPhrase = ({ foldedText }: Passage): boolean =>
    foldedText.includes(trimmedPhrase) && foldedText.includes(phrase);
  const isMatch = ({ song, passages }: LyricsEntry): boolean =>
    (songbookId === null || song.songbookId === songbookId) && passages.some(hasPhrase);

  const previous = searchIndex.previousSearch;
  const canResume = previous?.songbookId === songbookId && phrase.startsWith(previous.phrase);
  const matches = canResume ? previous.matches.filter(isMatch) : [];
  let scannedCount = canResume ? previous.scannedCount : 0;
  while (matches.length < MAX_RESULT_COUNT) {
    const entry = searchIndex.entries[scannedCount];
    if (entry === undefined) break;
    if (isMatch(entry)) matches.push(entry);
    scannedCount += 1;
  }
  searchIndex.previousSearch = { phrase, songbookId, matches, scannedCount };
  return matches;
}

function getLineAtOffset({ section, text }: Passage, foldedOffset: number): string {
  let lineEnd = 0;
  const lineIndex = text.split('\n').findIndex((line) => {
    lineEnd += foldPhrase(line).length;
    return lineEnd > foldedOffset;
  });
  return section.text.split('\n')[lineIndex]?.trim() ?? '';
}

function locatePhrase({ song, passages }: LyricsEntry, phrase: string): LyricsMatch[] {
  for (const passage of passages) {
    const offset = passage.foldedText.indexOf(phrase);
    if (offset >= 0) {
      return [
        { song, sectionIndex: passage.section.index, line: getLineAtOffset(passage, offset) },
      ];
    }
  }
  return [];
}

/** Returns the first occurrence of the phrase in each song, in the order of the indexed songs. */
export function searchLyrics(
  searchIndex: LyricsSearchIndex,
  query: string,
  songbookId: string | null,
): LyricsMatch[] {
  const phrase = foldPhrase(query);
  const isLongEnough = phrase.trim().length >= MIN_QUERY_LENGTH || HAN_WORD.test(phrase);
  if (!isLongEnough || isNumeric(phrase)) return [];
  return findMatchingEntries(searchIndex, phrase, songbookId).flatMap((entry) =>
    locatePhrase(entry, phrase),
  );
}
