import type { MockSong } from '../../fixtures/types';

export interface WrittenSection {
  key: string;
  label: string | null;
  type: 'verse' | 'chorus';
  /** With chords and slide breaks. */
  lines: string[];
}

export interface SongSlide {
  label: string | null;
  type: 'verse' | 'chorus' | 'title_slide' | 'song';
  lines: string[];
}

const CHORD =
  /\[\s*[A-G][#b]?(maj|min|dim|aug|sus|add|m|M)?\d*(sus2|sus4|add\d+|dim|aug|b5|#5)?(\/[A-G][#b]?)?\s*\]/g;
const SLIDE_BREAK = /^[[{][ -]*-[ -]*[\]}]$/;
const HEADER = /^(\[[^[\]]*\]|\{[^{}]*\})$/;
const CHORUS_LABEL = /^(chorus|refrain|coro|припев)/i;
const VERSE_LABEL = /verse|estrofa|куплет|^\d+$/i;

const removeChords = (line: string): string => line.replace(CHORD, '').trim();

const isHeader = (line: string): boolean =>
  HEADER.test(line) && !SLIDE_BREAK.test(line) && removeChords(line) !== '';

const isChorus = (section: WrittenSection | undefined): boolean =>
  section?.type === 'chorus' || CHORUS_LABEL.test(section?.label ?? '');

export function parseSections(song: MockSong): WrittenSection[] {
  const sections: WrittenSection[] = [];
  const headerCounts = new Map<string, number>();
  for (const line of song.lyrics.split('\n').map((rawLine) => rawLine.trim())) {
    if (isHeader(line)) {
      const count = (headerCounts.get(line) ?? 0) + 1;
      headerCounts.set(line, count);
      sections.push({
        key: count === 1 ? line : `${line}#${count}`,
        label: line.slice(1, -1).trim() || null,
        type: line.startsWith('{') ? 'chorus' : 'verse',
        lines: [],
      });
    } else if (line !== '') {
      if (sections.length === 0)
        sections.push({ key: '#1', label: null, type: 'verse', lines: [] });
      sections.at(-1)?.lines.push(line);
    }
  }
  return sections;
}

/** A header with no body is one blank slide; a section of chords only has none. */
function splitIntoSlides({ label, type, lines }: WrittenSection): SongSlide[] {
  if (lines.length === 0) return [{ label, type, lines }];
  const pieces: string[][] = [[]];
  for (const line of lines.map(removeChords)) {
    if (SLIDE_BREAK.test(line)) pieces.push([]);
    else if (line !== '') pieces.at(-1)?.push(line);
  }
  return pieces.filter((piece) => piece.length > 0).map((piece) => ({ label, type, lines: piece }));
}

function repeatChorusAfterVerses(sections: WrittenSection[]): WrittenSection[] {
  let chorus = sections.find(isChorus);
  return sections.flatMap((section, index) => {
    if (isChorus(section)) chorus = section;
    const isVerse = !isChorus(section) && VERSE_LABEL.test(section.label ?? 'verse');
    return chorus && isVerse && !isChorus(sections[index + 1]) ? [section, chorus] : [section];
  });
}

export function getPlayOrder(song: MockSong): WrittenSection[] {
  const sections = parseSections(song).filter((section) => splitIntoSlides(section).length > 0);
  const ordered = song.order.flatMap((key) => sections.filter((section) => section.key === key));
  if (ordered.length === 0) return repeatChorusAfterVerses(sections);
  return [...ordered, ...sections.filter((section) => !ordered.includes(section))];
}

export function getSongSlides(song: MockSong): SongSlide[] {
  return getPlayOrder(song).flatMap(splitIntoSlides);
}

export function parseSongNumber(song: MockSong): number | null {
  return /^\d+$/.test(song.number) ? Number(song.number) : null;
}
