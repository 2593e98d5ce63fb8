import { z } from 'zod/v3';

import type { BibleTranslation } from '../../types/bible';
import type { Picture, Presentation } from '../../types/media';
import type { Song, Songbook, SongSection } from '../../types/song';

export interface CachedListItems {
  songbooks: Songbook;
  songs: Song;
  translations: BibleTranslation;
  pictures: Picture;
  presentations: Presentation;
  lyrics: { songId: string; sections: SongSection[] };
}

export type CachedListName = keyof CachedListItems;

const sectionsSchema = z.array(
  z.object({ index: z.number(), label: z.string(), text: z.string() }),
);

const bookSchema = z.object({
  id: z.string(),
  name: z.string(),
  testament: z.enum(['OT', 'NT', 'additional']),
  chapterCount: z.number(),
});

/** A change that rejects stored items needs a new `FORMAT_VERSION` in `cacheRows.ts`. */
export const itemSchemas: { [Name in CachedListName]: z.ZodType<CachedListItems[Name]> } = {
  songbooks: z.object({ id: z.string(), name: z.string() }),
  songs: z.object({
    id: z.string(),
    number: z.nullable(z.string()),
    title: z.string(),
    songbookId: z.string(),
    author: z.optional(z.string()),
    sections: z.nullable(sectionsSchema),
  }),
  translations: z.object({
    id: z.string(),
    name: z.string(),
    abbreviation: z.string(),
    books: z.nullable(z.array(bookSchema)),
  }),
  pictures: z.object({
    id: z.string(),
    folderId: z.string(),
    folder: z.string(),
    fileName: z.string(),
    width: z.nullable(z.number()),
    height: z.nullable(z.number()),
    thumbUrl: z.string(),
  }),
  presentations: z.object({
    id: z.string(),
    title: z.string(),
    slideCount: z.number(),
    slides: z.array(z.object({ index: z.number(), thumbUrl: z.string() })),
    isPreparing: z.boolean(),
  }),
  lyrics: z.object({ songId: z.string(), sections: sectionsSchema }),
};
