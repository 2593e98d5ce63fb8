import { z } from 'zod/v3';

import type { BibleTranslation, Verse } from '../../types/bible';
import type { Picture, Presentation } from '../../types/media';
import type { LiveItem } from '../../types/projection';
import type { ScheduleItem } from '../../types/schedule';
import type { Song, Songbook } from '../../types/song';
import type { ServerStatus } from '../../types/status';
import type { Schema } from '../desktop/parseResponse';

const SUPPORTED_MAJOR_VERSION = '3';

const ALL_CAPABILITIES = {
  canControlScreen: true,
  canProjectItem: true,
  canAddItem: true,
  canRemoveItem: true,
  canReorderItems: true,
};

const integer = z.number().int();
const optionalInteger = integer.nullable().default(null);
const itemKindSchema = z.enum(['song', 'bible', 'picture', 'presentation']);
const unsupportedItemSchema = z.object({ refId: z.string().catch(''), title: z.string() });
const UNSUPPORTED_KIND = { kind: 'unsupported', unsupportedType: 'other' } as const;

const liveItemSchema: Schema<LiveItem> = z.union([
  z.object({
    kind: itemKindSchema,
    refId: z.string(),
    sectionIndex: optionalInteger,
    slideIndex: optionalInteger,
    title: z.string(),
  }),
  unsupportedItemSchema.transform((item) => ({ ...UNSUPPORTED_KIND, ...item })),
]);

// A desktop that shows a video or an announcement has no `ProjectedItemRef` for it.
const UNNAMED_LIVE_ITEM = { ...UNSUPPORTED_KIND, refId: '', title: '' };

export const statusSchema: Schema<ServerStatus> = z
  .object({
    name: z.string(),
    version: z.string(),
    projecting: z.boolean(),
    current: liveItemSchema.nullable().default(null),
    scheduleRevision: integer,
  })
  .transform((status) => ({
    ...status,
    current: status.projecting ? (status.current ?? UNNAMED_LIVE_ITEM) : null,
    isVersionSupported: status.version.split('.')[0] === SUPPORTED_MAJOR_VERSION,
    capabilities: ALL_CAPABILITIES,
  }));

export const songbookSchema: Schema<Songbook> = z.object({ id: z.string(), name: z.string() });

export const songSchema: Schema<Song> = z.object({
  id: z.string(),
  number: z.union([integer, z.string()]).transform(String).nullable().default(null),
  title: z.string(),
  songbookId: z.string(),
  author: z.string().optional().catch(undefined),
  sections: z.array(z.object({ index: integer, label: z.string().catch(''), text: z.string() })),
});

export const translationSchema: Schema<BibleTranslation> = z
  .object({
    id: z.string(),
    name: z.string(),
    books: z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        testament: z.enum(['OT', 'NT', 'additional']).catch('additional'),
        chapterCount: integer,
      }),
    ),
  })
  .transform((translation) => ({ ...translation, abbreviation: translation.id.toUpperCase() }));

export const verseSchema: Schema<Verse> = z.object({
  book: z.string(),
  chapter: integer,
  verse: integer,
  text: z.string(),
});

export const pictureSchema: Schema<Picture> = z
  .object({
    id: z.string(),
    folder: z.string(),
    fileName: z.string(),
    width: optionalInteger,
    height: optionalInteger,
    thumbUrl: z.string(),
  })
  .transform((picture) => ({ ...picture, folderId: picture.folder }));

export const presentationSchema: Schema<Presentation> = z
  .object({
    id: z.string(),
    title: z.string(),
    slideCount: integer,
    slides: z.array(z.object({ index: integer, thumbUrl: z.string() })),
  })
  .transform((presentation) => ({ ...presentation, isPreparing: false }));

const rowSchema = z.object({ id: z.string(), position: integer });

export const scheduleItemSchema: Schema<ScheduleItem> = z.union([
  rowSchema
    .extend({
      kind: itemKindSchema,
      title: z.string(),
      refId: z.string(),
      bibleRange: z
        .object({
          translationId: z.string(),
          book: z.string(),
          chapter: integer,
          fromVerse: integer,
          toVerse: integer,
        })
        .nullable()
        .catch(null),
    })
    .transform((item) => ({ ...item, isProjectable: true })),
  // A row that is not understood stays in the list, because a reorder must name every id.
  rowSchema
    .extend({ refId: z.string().catch(''), title: z.string().catch('') })
    .transform((item) => ({
      ...UNSUPPORTED_KIND,
      ...item,
      bibleRange: null,
      isProjectable: false,
    })),
]);

export const scheduleSchema = z.object({ revision: integer, items: z.array(z.unknown()) });
