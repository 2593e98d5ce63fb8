import type { BibleRange } from './bible';
import type { ItemKind, UnsupportedType } from './projection';

export interface NewScheduleItem {
  kind: ItemKind;
  title: string;
  refId: string;
  bibleRange: BibleRange | null;
}

export interface ScheduleItem {
  id: string;
  kind: ItemKind | 'heading' | 'unsupported';
  /** Set when `kind` is `unsupported`. */
  unsupportedType?: UnsupportedType;
  title: string;
  /** As in `ProjectedItemRef`. A row that holds a whole picture folder has a `Picture.folderId`. */
  refId: string;
  bibleRange: BibleRange | null;
  position: number;
  isProjectable: boolean;
}

export interface Schedule {
  revision: number;
  items: ScheduleItem[];
}
