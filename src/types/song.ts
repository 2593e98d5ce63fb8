export interface Songbook {
  id: string;
  /** Empty for songs that the desktop keeps outside any songbook. */
  name: string;
}

export interface SongSection {
  index: number;
  /** Empty for lines before the first header. */
  label: string;
  text: string;
}

export interface Song {
  id: string;
  /** As printed, with leading zeros and letters. */
  number: string | null;
  title: string;
  songbookId: string;
  author?: string;
  /** Slides in play order; null when the desktop serves lyrics one song at a time. */
  sections: SongSection[] | null;
}
