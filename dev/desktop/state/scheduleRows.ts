import type {
  MockDeck,
  MockPictureFolder,
  MockSong,
  ScheduleRowInput,
  TitledRowType,
} from '../../fixtures/types';
import { getPictureId, hashPath, joinPath } from './identifiers';
import type { Library } from './Library';
import { formatReference, readPassage, type VerseContent } from './passages';
import { parseSongNumber } from './songSlides';

/** The keys that the Companion API reports for a row. */
export interface RowFields {
  displayText: string;
  songNumber?: number;
  title?: string;
  songbook?: string;
  bookName?: string;
  chapter?: number;
  verseNumber?: number;
  verseRange?: string;
  text?: string;
  folderPath?: string;
  imagePath?: string;
  filePath?: string;
  mediaUrl?: string;
  url?: string;
  [otherKey: string]: string | number | boolean | undefined;
}

export interface RowContent {
  type: ScheduleRowInput['type'];
  /** As `Screen.title`; a whole folder has its name, and a row added by the Revision API its own. */
  title: string;
  /** The Revision API's id for the item; null for a row that this API does not list. */
  refId: string | null;
  fields: RowFields;
}

export interface ScheduleRow extends RowContent {
  id: string;
}

export function createSongRow(song: MockSong): RowContent {
  const { title, songbook } = song;
  const songNumber = parseSongNumber(song) ?? 0;
  const displayText = songNumber > 0 ? `${songNumber} - ${title}` : title;
  return {
    type: 'song',
    title,
    refId: song.id,
    fields: { displayText, songNumber, title, songbook },
  };
}

export function createBibleRow(content: VerseContent): RowContent {
  const { refId, verseRange, ...fields } = content;
  const title = formatReference(content);
  return {
    type: 'bible',
    title,
    refId,
    fields: { ...fields, displayText: title, verseRange: verseRange || undefined },
  };
}

export function createPictureRow(folder: MockPictureFolder, fileName?: string): RowContent {
  const firstFileName = fileName ?? folder.pictures[0]?.fileName;
  const imageCount = fileName ? 1 : folder.pictures.length;
  return {
    type: 'picture',
    title: fileName ?? folder.name,
    refId: firstFileName ? getPictureId(folder, firstFileName) : null,
    fields: {
      displayText: fileName ?? `${folder.name} (${imageCount} images)`,
      folderPath: folder.path,
      folderName: folder.name,
      imageCount,
      imagePath: fileName && joinPath(folder.path, fileName),
    },
  };
}

export function getFileType(deck: MockDeck): string {
  return deck.filePath.slice(deck.filePath.lastIndexOf('.') + 1).toLowerCase();
}

export function createDeckRow(deck: MockDeck): RowContent {
  const { title, filePath, slides } = deck;
  return {
    type: 'presentation',
    title,
    refId: hashPath(filePath),
    fields: {
      displayText: `${title} (${slides.length} slides)`,
      filePath,
      fileName: title,
      slideCount: slides.length,
      fileType: getFileType(deck),
    },
  };
}

export function createTitledRow(
  type: TitledRowType,
  title: string,
  overrides: Partial<RowFields> = {},
): RowContent {
  const colors = { textColor: '#FFFFFF', backgroundColor: '#000000' };
  const fieldsByType: Record<TitledRowType, Partial<RowFields>> = {
    label: { text: title, ...colors },
    media: { mediaUrl: `D:\\Video\\${title}.mp4`, mediaTitle: title, mediaType: 'local' },
    announcement: { text: title, ...colors, fontSize: 48, isTimer: false, timerMode: 'duration' },
    website: { url: `https://church.example/${encodeURIComponent(title)}`, title },
    dictionary: {
      displayText: `${title} (G26)`,
      text: `${title} (${title}): a dictionary definition`,
    },
    lower_third: { presetId: 'preset-1', presetLabel: title },
    scene: { displayText: `Scene: ${title}` },
    cue: { text: '10:30' },
    ministry: { text: 'Led by the worship team' },
    unknown: {},
  };
  const fields = { displayText: title, ...fieldsByType[type], ...overrides };
  return { type, title, refId: null, fields };
}

export function createRow(library: Library, input: ScheduleRowInput): RowContent {
  switch (input.type) {
    case 'song':
      return createSongRow(library.getSong(input.song));
    case 'bible':
      return createBibleRow(readPassage(library.getPassage(input.reference, input.translationId)));
    case 'picture':
      if (input.fileName) library.getPicture(input.folder, input.fileName);
      return createPictureRow(library.getFolder(input.folder), input.fileName);
    case 'presentation':
      return createDeckRow(library.getDeck(input.deck));
    default:
      return createTitledRow(input.type, input.title);
  }
}
