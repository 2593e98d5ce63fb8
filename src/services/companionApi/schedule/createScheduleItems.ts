import type { BibleRange } from '../../../types/bible';
import type { ScheduleItem } from '../../../types/schedule';
import { formatBibleRefId } from '../../../utils/bibleRange';
import { getRowPassage, type BibleCommands } from '../bible/BibleCommands';
import { describePassage } from '../bible/passage';
import { computeDeckId, getBaseName } from '../desktopPaths';
import { createPictureId } from '../pictures/pictureIds';
import type { ScheduleRow } from '../schemas';
import { createSongId, type SongCatalog } from '../songs/SongCatalog';
import type { SongLibrary } from '../songs/SongLibrary';
import { describeUnsupportedRow } from '../unsupportedContent';

type RowContent = Pick<ScheduleItem, 'kind' | 'refId' | 'title'> & Partial<ScheduleItem>;

function describeRow(
  row: ScheduleRow,
  catalog: SongCatalog | null,
  bibleRange: BibleRange | null,
): RowContent {
  const { displayText, folderPath, imagePath } = row;
  switch (row.type) {
    case 'song': {
      const refId =
        catalog?.findByRow(row)?.song.id ??
        createSongId(row.songbook, String(row.songNumber || ''), row.title);
      return { kind: 'song', refId, title: row.title || displayText };
    }
    case 'bible': {
      const title = describePassage(getRowPassage(row));
      const refId = bibleRange ? formatBibleRefId(bibleRange) : `BIBLE:${title}`;
      return { kind: 'bible', refId, title, bibleRange };
    }
    case 'picture': {
      const fileName = getBaseName(imagePath);
      const refId = imagePath ? createPictureId({ folderPath, fileName }) : folderPath;
      return { kind: 'picture', refId, title: displayText };
    }
    case 'presentation':
      return {
        kind: 'presentation',
        refId: computeDeckId(row.filePath),
        title: row.fileName || displayText,
      };
    case 'label':
      return { kind: 'heading', refId: row.id, title: displayText, isProjectable: false };
    default: {
      const { unsupportedType, refId, projection } = describeUnsupportedRow(row);
      const isProjectable = projection !== null;
      return { kind: 'unsupported', unsupportedType, refId, title: displayText, isProjectable };
    }
  }
}

/** Gives rows the ids of the lists. A list that fails to load does not hide the schedule. */
export async function createScheduleItems(
  rows: ScheduleRow[],
  songs: SongLibrary,
  bible: BibleCommands,
): Promise<ScheduleItem[]> {
  const hasSongs = rows.some(({ type }) => type === 'song');
  const [catalog, bibleRanges] = await Promise.all([
    hasSongs ? songs.getCatalog().catch(() => songs.lastCatalog) : null,
    Promise.all(
      rows.map(async (row) =>
        row.type === 'bible' ? bible.findRange(getRowPassage(row)).catch(() => null) : null,
      ),
    ),
  ]);
  return rows.map((row, position) => ({
    id: row.id,
    position,
    bibleRange: null,
    isProjectable: true,
    ...describeRow(row, catalog, bibleRanges[position] ?? null),
  }));
}
