import type { MockDeck, MockSong } from '../../fixtures/types';
import type { PictureFile } from './Library';
import type { VerseContent } from './passages';
import type { SongSlide } from './songSlides';

export type OutputMode =
  | 'NONE'
  | 'LYRICS'
  | 'BIBLE'
  | 'PICTURES'
  | 'PRESENTATION'
  | 'MEDIA'
  | 'WEBSITE'
  | 'DICTIONARY'
  | 'ANNOUNCEMENTS';

export interface SongContent {
  song: MockSong;
  /** Starts with the title slide while the operator shows one. */
  slides: SongSlide[];
  /** -1 when `slide` holds the whole song. */
  index: number;
  slide: SongSlide;
}

/** The content last pushed to each mode. Changing the mode or clearing resets none of it. */
export interface StagedContent {
  LYRICS?: SongContent;
  BIBLE?: VerseContent;
  PICTURES?: PictureFile;
  PRESENTATION?: { deck: MockDeck; index: number };
  MEDIA?: { title: string; url: string };
  WEBSITE?: { title: string; url: string };
  DICTIONARY?: { title: string };
  ANNOUNCEMENTS?: { title: string };
}
