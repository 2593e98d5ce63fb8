import type { BibleChapterRef } from './bible';
import type { DesktopAddress } from './connection';

// A type alias, because React Navigation requires an implicit index signature.
export type RouteParams = {
  Home: undefined;
  GlobalSearch: undefined;
  Songs: undefined;
  SongDetail: { songId: string; sectionIndex?: number };
  BibleBooks: undefined;
  BibleTranslations: undefined;
  BibleChapters: { translationId: string; book: string };
  BibleVerses: BibleChapterRef & { verse?: number };
  Pictures: undefined;
  PicturePreview: { pictureId: string };
  Presentations: undefined;
  Slides: { presentationId: string; slideIndex?: number };
  /** `address` fills the form and is tested at once. */
  Settings: { address: DesktopAddress } | undefined;
  ScanCode: undefined;
  FindComputer: undefined;
  ConnectionHelp: { address: DesktopAddress | null };
  LocalNetworkPermission: { address: DesktopAddress | null };
};
