import { getPictureId, hashPath } from './identifiers';
import type { OutputMode, SongContent, StagedContent } from './output';
import { formatReference } from './passages';

/** What the congregation sees. */
export interface Screen {
  kind:
    | 'song'
    | 'bible'
    | 'picture'
    | 'presentation'
    | 'media'
    | 'website'
    | 'dictionary'
    | 'announcement';
  /** A song or deck title, a reference such as `John 3:16-18`, or a picture's file name. */
  title: string;
  /** Lyric lines joined with newlines, verses joined with spaces, or a slide's heading. */
  text: string;
  /** The Revision API's id, for the four kinds that it has. */
  refId?: string;
  songbook?: string;
  sectionLabel?: string;
  /** Counts slides in play order without the title slide; absent on it and for the whole song. */
  sectionIndex?: number;
  slideIndex?: number;
  folder?: string;
  fileName?: string;
  /** The local JPEG of a picture or slide. */
  imagePath?: string;
  /** An announcement that is shown over this content. */
  overlayText?: string;
}

function describeSong({ song, slides, index, slide }: SongContent): Screen {
  const sectionIndex = slides[0]?.type === 'title_slide' ? index - 1 : index;
  return {
    kind: 'song',
    title: song.title,
    text: slide.lines.join('\n'),
    refId: song.id,
    songbook: song.songbook,
    sectionLabel: slide.label ?? undefined,
    sectionIndex: sectionIndex < 0 ? undefined : sectionIndex,
  };
}

const TITLED_KINDS = {
  MEDIA: 'media',
  WEBSITE: 'website',
  DICTIONARY: 'dictionary',
  ANNOUNCEMENTS: 'announcement',
} as const;

export function describeContent(mode: OutputMode, staged: StagedContent): Screen | undefined {
  switch (mode) {
    case 'NONE':
      return undefined;
    case 'LYRICS':
      return staged.LYRICS && describeSong(staged.LYRICS);
    case 'BIBLE': {
      if (!staged.BIBLE) return undefined;
      const { text, refId } = staged.BIBLE;
      return {
        kind: 'bible',
        title: formatReference(staged.BIBLE),
        text,
        refId: refId ?? undefined,
      };
    }
    case 'PICTURES': {
      if (!staged.PICTURES) return undefined;
      const { folder, picture } = staged.PICTURES;
      const { fileName, imagePath } = picture;
      const refId = getPictureId(folder, fileName);
      return {
        kind: 'picture',
        title: fileName,
        text: '',
        refId,
        folder: folder.name,
        fileName,
        imagePath,
      };
    }
    case 'PRESENTATION': {
      if (!staged.PRESENTATION) return undefined;
      const { deck, index: slideIndex } = staged.PRESENTATION;
      const { text = '', imagePath } = deck.slides[slideIndex] ?? {};
      const refId = hashPath(deck.filePath);
      return { kind: 'presentation', title: deck.title, text, refId, slideIndex, imagePath };
    }
    default: {
      const content = staged[mode];
      return content && { kind: TITLED_KINDS[mode], title: content.title, text: content.title };
    }
  }
}
