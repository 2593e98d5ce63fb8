export type ItemKind = 'song' | 'bible' | 'picture' | 'presentation';

/** Desktop content that the phone names but cannot browse. */
export type UnsupportedType =
  | 'media'
  | 'announcement'
  | 'website'
  | 'dictionary'
  | 'lowerThird'
  | 'scene'
  | 'cue'
  | 'ministry'
  | 'other';

export interface ProjectedItemRef {
  kind: ItemKind;
  /** The id of a song, picture or presentation, or the result of `formatBibleRefId`. */
  refId: string;
  sectionIndex: number | null;
  slideIndex: number | null;
  title: string;
  /** Set on a live picture when the desktop can schedule whole folders. */
  folderId?: string;
}

export interface UnsupportedLiveItem {
  kind: 'unsupported';
  unsupportedType: UnsupportedType;
  /** Equals the `refId` of the schedule rows that hold the same content. */
  refId: string;
  /** Empty when the desktop reports no title. */
  title: string;
}

export type LiveItem = ProjectedItemRef | UnsupportedLiveItem;

export type StepDirection = 1 | -1;
