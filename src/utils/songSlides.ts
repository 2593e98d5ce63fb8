import type { SongSection } from '../types/song';

const SLIDE_BREAK_PATTERN = /^[[{]\s*-[\s-]*[\]}]$/;
const BRACKETED_PATTERN = /\[([^\]]*)\]/g;
const CHORD_PATTERN =
  /^[A-G][#b]?(maj|min|dim|aug|sus|add|m|M)?\d*(sus[24]|add\d+|dim|aug|[b#]5)?(\/[A-G][#b]?)?$/;
const OCCURRENCE_SUFFIX_PATTERN = /#\d+$/;

/** A section as its author wrote it, with chords and slide breaks in `lines`. */
export interface WrittenSection {
  /** The header, with `#2`, `#3` on repeats; `#1` for lines before the first header. */
  key: string;
  label: string;
  lines: string[];
}

/** Joins lines without blank ones or surplus spaces, so that equal slides have equal text. */
export function formatSlideText(lines: string[]): string {
  return lines
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter((line) => line !== '')
    .join('\n');
}

function removeChords(line: string): string {
  return line.replace(BRACKETED_PATTERN, (bracketed, token: string) =>
    CHORD_PATTERN.test(token.trim()) ? '' : bracketed,
  );
}

function splitIntoSlideTexts(lines: string[]): string[] {
  const slides: string[][] = [[]];
  for (const line of lines) {
    if (SLIDE_BREAK_PATTERN.test(line.trim())) slides.push([]);
    else slides.at(-1)?.push(removeChords(line));
  }
  return slides.map(formatSlideText).filter((text) => text !== '');
}

function isChordOnly({ lines }: WrittenSection): boolean {
  const hasContent = lines.some((line) => line.trim() && !SLIDE_BREAK_PATTERN.test(line.trim()));
  return hasContent && splitIntoSlideTexts(lines).length === 0;
}

function splitKey(key: string): { header: string; occurrence: number } {
  const header = key.replace(OCCURRENCE_SUFFIX_PATTERN, '');
  return { header, occurrence: Number(key.slice(header.length + 1) || 1) };
}

/** The play order numbers repeated headers without the chord-only sections; `key` counts them. */
function indexByPlayOrderKey(sections: WrittenSection[]): Map<string, WrittenSection> {
  const sectionsByKey = new Map<string, WrittenSection>();
  const chordOnlyCounts = new Map<string, number>();
  for (const section of sections) {
    const { header, occurrence } = splitKey(section.key);
    const chordOnlyCount = chordOnlyCounts.get(header) ?? 0;
    if (isChordOnly(section)) chordOnlyCounts.set(header, chordOnlyCount + 1);
    else if (chordOnlyCount === 0) sectionsByKey.set(section.key, section);
    else if (occurrence - chordOnlyCount === 1) sectionsByKey.set(header, section);
    else sectionsByKey.set(`${header}#${occurrence - chordOnlyCount}`, section);
  }
  return sectionsByKey;
}

/**
 * Lists a song's slides as ChurchPresenter numbers them. A `playOrder` of null means the written
 * order. A key without lyrics is one blank slide.
 */
export function buildSongSlides(
  sections: WrittenSection[],
  playOrder: string[] | null,
): SongSection[] {
  const sectionsByKey = indexByPlayOrderKey(sections);
  return (playOrder ?? [...sectionsByKey.keys()])
    .flatMap((key) => {
      const section = sectionsByKey.get(key);
      const label = section?.label ?? splitKey(key).header.slice(1, -1).trim();
      const texts = splitIntoSlideTexts(section?.lines ?? []);
      return (texts.length > 0 ? texts : ['']).map((text) => ({ label, text }));
    })
    .map((slide, index) => ({ index, ...slide }));
}
