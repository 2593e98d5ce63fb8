import type { SongSection } from '../types/song';

export interface SectionJump {
  label: string;
  shortLabel: string;
  sectionIndex: number;
}

/** "Verse 12" becomes "V12", and "Pre-Chorus" becomes "PC". */
function abbreviateLabel(label: string): string {
  const tokens = label.match(/\p{N}+|\p{L}[\p{L}\p{M}]*/gu) ?? [label];
  const parts = tokens.map((token) => (/^\p{N}/u.test(token) ? token : [...token][0]));
  return parts.join('').toUpperCase();
}

/** The start of the live occurrence or the next one, so that Next continues in play order. */
function findJumpIndex(sections: SongSection[], label: string, liveIndex: number): number {
  const isLiveLabel = sections[liveIndex]?.label === label;
  const startIndexes = sections
    .filter((section, index) => section.label === label && sections[index - 1]?.label !== label)
    .map((section) => section.index);
  const followingIndex = startIndexes.find((index) => index > liveIndex);
  const precedingIndex = startIndexes.filter((index) => index <= liveIndex).at(-1);
  return (isLiveLabel ? precedingIndex : (followingIndex ?? precedingIndex)) ?? 0;
}

/** One jump for each distinct label. Labels whose abbreviations collide stay unabbreviated. */
export function getSectionJumps(sections: SongSection[], liveIndex: number | null): SectionJump[] {
  const labels = [...new Set(sections.map((section) => section.label))].filter(Boolean);
  const abbreviations = labels.map(abbreviateLabel);
  return labels.map((label) => {
    const abbreviation = abbreviateLabel(label);
    const isUnique = abbreviations.filter((other) => other === abbreviation).length === 1;
    return {
      label,
      shortLabel: isUnique ? abbreviation : label,
      sectionIndex: findJumpIndex(sections, label, liveIndex ?? -1),
    };
  });
}
