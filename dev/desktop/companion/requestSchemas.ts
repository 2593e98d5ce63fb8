import { z } from 'zod';

// A key with a default is not nullable: an explicit null rejects the whole body.
const nullableText = z.string().nullish();
const nullableInteger = z.int32().nullish();

export const sectionSelectionSchema = z.object({ number: z.string(), section: z.int32() });

export const songSelectionSchema = z.object({
  songNumber: z.int32(),
  title: z.string(),
  songbook: z.string(),
});

export const slideSelectionSchema = z.object({ id: z.string().default(''), index: z.int32() });

export const pictureSelectionSchema = z.object({
  'folder-id': z.string(),
  index: z.int32().default(-1),
  'file-name': nullableText,
});

export const verseSelectionSchema = z.object({
  bookName: z.string(),
  chapter: z.int32(),
  verseNumber: z.int32(),
  bookId: z.int32().default(0),
  verseRange: z.string().default(''),
  verseText: z.string().default(''),
  useClientText: z.boolean().default(false),
  bibleName: z.string().default(''),
  bibleAbbreviation: z.string().default(''),
});

export type VerseSelection = z.infer<typeof verseSelectionSchema>;

const itemSchema = z.object({
  id: z.string().default(''),
  type: nullableText,
  title: nullableText,
  songNumber: nullableInteger,
  songbook: nullableText,
  bookName: nullableText,
  bookId: nullableInteger,
  chapter: nullableInteger,
  verseNumber: nullableInteger,
  verseRange: nullableText,
  verseText: nullableText,
  'folder-id': nullableText,
  folderPath: nullableText,
  folderName: nullableText,
  imageCount: nullableInteger,
  imagePath: nullableText,
  filePath: nullableText,
  fileName: nullableText,
  slideCount: nullableInteger,
  fileType: nullableText,
  mediaUrl: nullableText,
  mediaTitle: nullableText,
  strongsNumber: nullableText,
  transliteration: nullableText,
  definition: nullableText,
  announcementText: nullableText,
  url: nullableText,
  websiteTitle: nullableText,
});

export type RemoteItem = z.infer<typeof itemSchema>;

export const itemRequestSchema = z.object({ item: itemSchema, index: z.int32().catch(-1) });
export const batchRequestSchema = z.object({ items: z.array(itemSchema) });
export const removalSchema = z.object({ id: z.string() });

export const envelopeSchema = z.object({
  type: z.string(),
  payload: z.string().default(''),
  commandId: nullableText,
});

/** Any other payload turns the hold on. */
export const bibleHoldSchema = z.object({ hold: z.boolean() }).catch({ hold: true });
