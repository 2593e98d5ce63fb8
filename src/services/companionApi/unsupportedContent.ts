import type { UnsupportedLiveItem, UnsupportedType } from '../../types/projection';
import { describePassage } from './bible/passage';
import { getBaseName } from './desktopPaths';
import type { DesktopState } from './DesktopState';
import type { LiveFrame, ScheduleRow } from './schemas';

/** Content that the phone cannot browse. Rows and live frames name it by the same key. */
interface ContentKind {
  unsupportedType: UnsupportedType;
  rowType: string;
  liveMode?: string;
  getRowKey?: (row: ScheduleRow) => string;
  getLiveKey?: (frame: LiveFrame) => string;
  getLiveTitle?: (frame: LiveFrame) => string;
  /** The keys that make the desktop accept a row's id. Absent when it cannot project the row. */
  createItem?: (row: ScheduleRow) => object;
}

// A dictionary row reads "word (G26)".
const DICTIONARY_TITLE_PATTERN = /^(.*) \((.*)\)$/;

const CONTENT_KINDS: ContentKind[] = [
  {
    unsupportedType: 'media',
    rowType: 'media',
    liveMode: 'MEDIA',
    getRowKey: (row) => row.mediaUrl,
    getLiveKey: (frame) => frame.mediaUrl,
    getLiveTitle: (frame) => getBaseName(frame.mediaUrl),
    createItem: (row) => ({ mediaUrl: row.mediaUrl, mediaTitle: row.displayText }),
  },
  {
    unsupportedType: 'announcement',
    rowType: 'announcement',
    liveMode: 'ANNOUNCEMENTS',
    getRowKey: (row) => row.text,
    getLiveKey: (frame) => frame.announcementText,
    createItem: (row) => ({ announcementText: row.text }),
  },
  {
    unsupportedType: 'website',
    rowType: 'website',
    liveMode: 'WEBSITE',
    getRowKey: (row) => row.url,
    getLiveKey: (frame) => frame.websiteUrl,
    getLiveTitle: (frame) => frame.websiteTitle || frame.websiteUrl,
    createItem: (row) => ({ url: row.url, websiteTitle: row.title }),
  },
  {
    unsupportedType: 'dictionary',
    rowType: 'dictionary',
    liveMode: 'DICTIONARY',
    getRowKey: (row) => row.displayText.replace(DICTIONARY_TITLE_PATTERN, '$1'),
    getLiveKey: (frame) => frame.dictionaryWord,
    createItem: (row) => ({
      strongsNumber: row.displayText.replace(DICTIONARY_TITLE_PATTERN, '$2'),
      title: row.displayText.replace(DICTIONARY_TITLE_PATTERN, '$1'),
      definition: row.text,
    }),
  },
  {
    unsupportedType: 'lowerThird',
    rowType: 'lower_third',
    liveMode: 'LOWER_THIRD',
    getLiveKey: (frame) => frame.lowerThirdName,
  },
  {
    unsupportedType: 'scene',
    rowType: 'scene',
    liveMode: 'CANVAS',
    getRowKey: (row) => row.displayText.replace(/^Scene: /, ''),
    getLiveKey: (frame) => frame.sceneName,
  },
  { unsupportedType: 'cue', rowType: 'cue' },
  { unsupportedType: 'ministry', rowType: 'ministry' },
];

interface RowDescription {
  unsupportedType: UnsupportedType;
  refId: string;
  /** Null when the desktop cannot project the row. */
  projection: { item: object; liveMode: string } | null;
}

export function describeUnsupportedRow(row: ScheduleRow): RowDescription {
  const kind = CONTENT_KINDS.find(({ rowType }) => rowType === row.type);
  const { unsupportedType = 'other', liveMode, getRowKey, createItem } = kind ?? {};
  return {
    unsupportedType,
    refId: `${row.type}:${getRowKey?.(row) ?? row.displayText}`,
    projection: createItem && liveMode ? { item: createItem(row), liveMode } : null,
  };
}

/** The modes on screen, the slide before the overlays. */
export function listLiveModes(frame: LiveFrame | null): string[] {
  if (!frame) return [];
  const modes = [frame.liveSlide, ...frame.overlays, ...(frame.message ? ['MESSAGE'] : [])];
  return modes.filter((mode) => mode !== 'NONE');
}

function getFallbackTitle(frame: LiveFrame, liveMode: string): string {
  if (liveMode === 'LYRICS') return frame.songTitle;
  if (liveMode === 'BIBLE' && frame.bookName) return describePassage(frame);
  return liveMode === 'MESSAGE' ? frame.message : '';
}

/** Names what is on screen without a lookup in any list. Null when the screen is clear. */
export function describeLiveFrame(
  state: DesktopState,
  liveMode = listLiveModes(state.liveFrame)[0],
): UnsupportedLiveItem | null {
  const frame = state.liveFrame;
  if (!frame || liveMode === undefined) return null;
  const kind = CONTENT_KINDS.find((candidate) => candidate.liveMode === liveMode);
  if (!kind?.getLiveKey) {
    const title = getFallbackTitle(frame, liveMode);
    return { kind: 'unsupported', unsupportedType: 'other', refId: `${liveMode}:${title}`, title };
  }
  const key = kind.getLiveKey(frame);
  const refId = `${kind.rowType}:${key}`;
  const row = state
    .getRowsOfType(kind.rowType)
    .find((candidate) => describeUnsupportedRow(candidate).refId === refId);
  const title = row?.displayText ?? kind.getLiveTitle?.(frame) ?? key;
  return { kind: 'unsupported', unsupportedType: kind.unsupportedType, refId, title };
}
