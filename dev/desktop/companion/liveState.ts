import type { DesktopState } from '../state/DesktopState';
import { parseSongNumber } from '../state/songSlides';
import { createNullKeys } from './createNullKeys';

const UNUSED_KEYS = createNullKeys(`
  songAlias sceneId sceneName questionId questionText dictionaryEntry lowerThirdName message
  messageDurationSeconds
`);

function serializeSongKeys({ projector }: DesktopState): object {
  const content = projector.staged.LYRICS;
  const hasPosition = projector.lastChangedMode === 'LYRICS';
  return {
    songTitle: content?.song.title ?? null,
    songNumber: (content && parseSongNumber(content.song)) ?? 0,
    sectionType: content?.slide.type ?? null,
    sectionLabel: content?.slide.label ?? null,
    lines: content?.slide.lines ?? [],
    songSectionIndex: hasPosition ? (content?.index ?? null) : null,
    songLineIndex: hasPosition ? -1 : null,
  };
}

function serializeVerseKeys({ projector, library }: DesktopState): object {
  const content = projector.staged.BIBLE;
  // The code is looked up by book name in the primary translation.
  const book =
    projector.lastChangedMode === 'BIBLE'
      ? library.translations[0]?.books.find(({ name }) => name === content?.bookName)
      : undefined;
  const row = book?.verses.find(
    ({ chapter, verse }) => chapter === content?.chapter && verse === content.verseNumber,
  );
  return {
    bookName: content?.bookName ?? null,
    chapter: content?.chapter ?? 0,
    verseNumber: content?.verseNumber ?? 0,
    verseRange: content?.verseRange || null,
    verseText: content?.text ?? '',
    verseCodeBook: (row && book?.id) ?? null,
    verseCodeChapter: row?.codeChapter ?? row?.chapter ?? null,
    verseCodeVerse: row?.verse ?? null,
  };
}

/** Reports the first id under which the file was listed, which need not be the selected one. */
function serializePictureKeys({ projector, pictures }: DesktopState): object {
  const file = projector.staged.PICTURES;
  const fileName = file?.picture.fileName ?? '';
  const listing = [...pictures.listings.values()].find(
    ({ path, fileNames }) => path === file?.folder.path && fileNames.includes(fileName),
  );
  return {
    pictureFolderId: listing?.id ?? null,
    pictureIndex: listing?.fileNames.indexOf(fileName) ?? null,
  };
}

/** Holds the keys of everything that was ever staged, whatever is on screen. */
export function serializeLiveState(state: DesktopState): object {
  const { mode, lastChangedMode, hasAnnouncementOverlay, staged } = state.projector;
  const mediaUrl = staged.MEDIA?.url ?? null;
  return {
    contentType: lastChangedMode,
    liveSlide: mode,
    overlays: hasAnnouncementOverlay ? ['ANNOUNCEMENTS'] : [],
    ...serializeSongKeys(state),
    ...serializeVerseKeys(state),
    ...serializePictureKeys(state),
    mediaId: state.schedule.rows.find((row) => row.fields.mediaUrl === mediaUrl)?.id ?? null,
    mediaUrl,
    mediaType: mediaUrl === null ? null : 'local',
    announcementText: staged.ANNOUNCEMENTS?.title || null,
    websiteUrl: staged.WEBSITE?.url ?? null,
    websiteTitle: staged.WEBSITE?.title ?? null,
    dictionaryWord: staged.DICTIONARY?.title ?? null,
    props: [],
    ...UNUSED_KEYS,
  };
}
