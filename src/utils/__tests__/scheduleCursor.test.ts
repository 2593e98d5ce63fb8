import type { ItemKind, ProjectedItemRef } from '../../types/projection';
import type { ScheduleItem } from '../../types/schedule';
import { formatBibleRefId } from '../bibleRange';
import { findLiveScheduleItem, findNextScheduleItem, relocateCursor } from '../scheduleCursor';

function buildRow(id: string, overrides: Partial<ScheduleItem>): ScheduleItem {
  const defaults = { title: id, refId: id, bibleRange: null, position: 0, isProjectable: true };
  return { id, kind: 'song', ...defaults, ...overrides };
}

function buildLiveItem(kind: ItemKind, refId: string, folderId?: string): ProjectedItemRef {
  return { kind, refId, title: refId, sectionIndex: null, slideIndex: null, folderId };
}

const READING = { translationId: 'kjv', book: '43', chapter: 3, fromVerse: 16, toVerse: 18 };
const buildVerse = (verse: number, chapter = 3) =>
  buildLiveItem(
    'bible',
    formatBibleRefId({ ...READING, chapter, fromVerse: verse, toVerse: verse }),
  );

const items = [
  buildRow('opening', { refId: 'hymn' }),
  buildRow('heading', { kind: 'heading', isProjectable: false }),
  buildRow('reading', { kind: 'bible', refId: formatBibleRefId(READING), bibleRange: READING }),
  buildRow('folder', { kind: 'picture' }),
  buildRow('closing', { refId: 'hymn' }),
  buildRow('cue', { kind: 'unsupported', isProjectable: false }),
];

describe('findLiveScheduleItem', () => {
  const hymn = buildLiveItem('song', 'hymn');
  const picture = buildLiveItem('picture', 'photo', 'folder');

  test.each([
    ['the first duplicate without a cursor', hymn, null, 'opening'],
    ['the cursor row among duplicates', hymn, 'closing', 'closing'],
    ['the next duplicate after the cursor', hymn, 'reading', 'closing'],
    ['an earlier row when none follows the cursor', hymn, 'cue', 'opening'],
    [
      'no row for another kind with the same refId',
      buildLiveItem('presentation', 'hymn'),
      null,
      undefined,
    ],
    ['the cursor reading for one of its verses', buildVerse(18), 'reading', 'reading'],
    ['no row for the verse after the reading', buildVerse(19), 'reading', undefined],
    ['no row for the same verse of another chapter', buildVerse(17, 4), 'reading', undefined],
    ['no row for an unplanned verse of a distant reading', buildVerse(17), 'closing', undefined],
    ['the next folder row for one of its pictures', picture, 'reading', 'folder'],
    ['no row for a picture of a distant folder', picture, 'opening', undefined],
  ])('finds %s', (_, liveItem, cursorItemId, expectedId) => {
    expect(findLiveScheduleItem(items, liveItem, cursorItemId)?.id).toBe(expectedId);
  });
});

describe('findNextScheduleItem', () => {
  test.each([
    ['starts at the first row', null, 'opening'],
    ['skips a heading', 'opening', 'reading'],
    ['finds nothing after the last projectable row', 'closing', undefined],
  ])('%s', (_, cursorItemId, expectedId) => {
    expect(findNextScheduleItem(items, cursorItemId)?.id).toBe(expectedId);
  });
});

describe('relocateCursor', () => {
  const omitRows = (...ids: string[]) => items.filter(({ id }) => !ids.includes(id));

  test('follows the cursor row through a reorder', () => {
    expect(relocateCursor(items, [...items].reverse(), 'folder')).toBe('folder');
  });

  test('moves to the nearest remaining row above a removed cursor row', () => {
    expect(relocateCursor(items, omitRows('folder', 'reading'), 'folder')).toBe('heading');
  });

  test('is null when no row above remains', () => {
    expect(relocateCursor(items, omitRows('opening'), 'opening')).toBeNull();
  });
});
