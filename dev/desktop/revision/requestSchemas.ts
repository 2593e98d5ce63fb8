import { z } from 'zod';

const itemSchema = z.object({
  kind: z.enum(['song', 'bible', 'picture', 'presentation']),
  refId: z.string(),
  title: z.string(),
});

export const projectSchema = itemSchema.extend({
  sectionIndex: z.int().nullable(),
  slideIndex: z.int().nullable(),
});

const bibleRangeSchema = z.object({
  translationId: z.string(),
  book: z.string(),
  chapter: z.int(),
  fromVerse: z.int(),
  toVerse: z.int(),
});

export const addSchema = z.object({
  revision: z.int(),
  item: itemSchema
    .extend({ bibleRange: bibleRangeSchema.nullable() })
    .refine((item) => (item.kind === 'bible') === (item.bibleRange !== null), {
      error: 'bibleRange must be set for kind "bible" and null otherwise',
    }),
});

export const removeSchema = z.object({ revision: z.string().regex(/^\d+$/).transform(Number) });

export const reorderSchema = z.object({ revision: z.int(), itemIds: z.array(z.string()) });
