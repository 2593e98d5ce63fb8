import type {
  MockDeck,
  MockPictureFolder,
  MockSong,
  MockTranslation,
  ScheduleRowInput,
} from '../fixtures/types';

export type Protocol = 'revision' | 'companion';

/** Time that the Companion desktop takes after it has answered. Zero means before it answers. */
export interface Delays {
  /** From a select or step command to its effect. */
  commandMs: number;
  songLoadMs: number;
  deckLoadMs: number;
  mediaLoadMs: number;
  /** Unlike the others, this passes before the answer: the image route converts a HEIC file. */
  heicConversionMs: number;
  /** From a new schedule row until its folder or deck can be fetched. */
  rowScanMs: number;
  clearFadeMs: number;
}

export const DEFAULT_DELAYS: Delays = {
  commandMs: 0,
  songLoadMs: 10,
  deckLoadMs: 20,
  mediaLoadMs: 10,
  heicConversionMs: 0,
  rowScanMs: 10,
  clearFadeMs: 0,
};

export interface MockDesktopOptions {
  /** Reported by the Revision API only. Default: `Sanctuary PC`. */
  name?: string;
  /** Default: `3.2.0`. */
  revisionVersion?: string;
  /** Default: `26.18.77`. */
  companionVersion?: string;
  /** Required by the Companion API when set. */
  apiKey?: string;
  songs?: MockSong[];
  /** The first is the primary translation. */
  translations?: MockTranslation[];
  folders?: MockPictureFolder[];
  decks?: MockDeck[];
  /**
   * Default: the rows of `SERVICE_ORDER` whose items are in the library, then one row for each
   * other deck and folder, so that the Companion API reaches all of them.
   */
  schedule?: ScheduleRowInput[];
  /** The name of the folder that is open on the desktop, or null. Default: the first. */
  openFolder?: string | null;
  /** The title of the deck that is open on the desktop, or null. Default: the first. */
  openDeck?: string | null;
  /** A Companion lookup shows the first half of a verse with more words. Default: no splitting. */
  longVerseWordCount?: number;
  /** That tab replaces a selected picture with its own file at the index. Default: false. */
  isPicturesTabInFront?: boolean;
  delays?: Partial<Delays>;
}

export interface StartOptions {
  /** Default: the previous host, or 127.0.0.1. */
  host?: string;
  /** Default: the previous port, or a free one. */
  revisionPort?: number;
  companionPort?: number;
}
