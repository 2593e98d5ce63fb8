import { z } from 'zod/v3';

// The desktop writes null for a key that does not apply, and older releases omit newer keys.
const text = z.string().catch('');
const integer = z.number().int();
const optionalInteger = integer.nullable().catch(null);
const permission = z.boolean().catch(true);

export const statusSchema = z.object({
  appVersion: z.string(),
  permissions: z
    .object({
      canPresent: permission,
      canGoLive: permission,
      canAddToSchedule: permission,
      canRemoveFromSchedule: permission,
    })
    .default({}),
});
export type StatusResponse = z.output<typeof statusSchema>;

export const acceptanceSchema = z.object({ ok: z.literal(true) });

export const songCatalogSchema = z.object({
  'song-book': z.array(z.object({ 'book-name': z.string(), songs: z.array(z.unknown()) })),
});

export const catalogSongSchema = z.object({
  id: integer,
  number: z.string(),
  title: z.string(),
  author: text,
});
export type CatalogSong = z.output<typeof catalogSongSchema>;

export const songDetailSchema = z.object({
  number: z.string(),
  title: z.string(),
  songbook: z.string(),
  author: text,
  sections: z.array(z.object({ key: text, label: text, lines: z.array(z.string()) })),
  playOrder: z.array(z.string()).nullable().catch(null),
});

export const bibleCatalogSchema = z.object({
  translation: z.string(),
  books: z.array(
    z.object({ 'book-id': integer, 'book-name': z.string(), 'chapter-total': integer }),
  ),
});

export const bibleChapterSchema = z.object({
  translation: z.string(),
  verses: z.array(z.object({ verse: integer, text: z.string() })),
});

export const translationListSchema = z.array(z.string());

export const pictureFolderIdentitySchema = z.object({
  'folder-id': z.string(),
  'folder-path': z.string(),
});
export type PictureFolderIdentity = z.output<typeof pictureFolderIdentitySchema>;

export const pictureFolderSchema = pictureFolderIdentitySchema.extend({
  'folder-name': z.string(),
  images: z.array(z.unknown()),
});

export const imageSchema = z.object({
  index: integer,
  'file-name': z.string(),
  'thumbnail-url': z.string(),
});

export const deckSchema = z.object({
  id: z.string(),
  'file-name': z.string(),
  slides: z.array(z.object({ 'slide-index': integer, 'thumbnail-url': z.string() })),
});
export type Deck = z.output<typeof deckSchema>;

export const deckListSchema = z.object({ presentations: z.array(deckSchema) });

export const slidePositionSchema = z.object({ id: z.string(), index: integer, total: integer });
export type SlidePosition = z.output<typeof slidePositionSchema>;

/** Omits the position, so that the events of a playing clip are all equal. */
export const mediaStateSchema = z
  .object({
    source: text,
    isLoaded: z.boolean().catch(false),
    isPlaying: z.boolean().catch(false),
    positionMs: optionalInteger,
  })
  .transform(({ source, isLoaded, isPlaying, positionMs }) => ({
    source,
    isPlaying,
    isPausedAtStart: isLoaded && !isPlaying && positionMs === 0,
  }));
export type MediaState = z.output<typeof mediaStateSchema>;

export const playbackSchema = z.object({ looping: z.boolean() });

const scheduleRowSchema = z.object({
  id: z.string(),
  type: text,
  displayText: text,
  title: text,
  text,
  songNumber: integer.catch(0),
  songbook: text,
  bookName: text,
  chapter: integer.catch(0),
  verseNumber: integer.catch(0),
  verseRange: text,
  folderPath: text,
  imagePath: text,
  filePath: text,
  fileName: text,
  fileType: text,
  slideCount: integer.catch(0),
  mediaUrl: text,
  url: text,
});
export type ScheduleRow = z.output<typeof scheduleRowSchema>;

/** Omits rows without an id. A list without any valid row has another shape. */
export const scheduleSchema = z
  .object({ items: z.array(scheduleRowSchema.nullable().catch(null)) })
  .refine(({ items }) => items.length === 0 || items.some((row) => row !== null))
  .transform(({ items }) => items.filter((row) => row !== null));

export const liveFrameSchema = z
  .object({
    contentType: z.string(),
    liveSlide: text,
    overlays: z.array(z.string()).catch([]),
    message: text,
    songTitle: text,
    songNumber: integer.catch(0),
    sectionType: text,
    lines: z.array(z.string()).catch([]),
    songSectionIndex: optionalInteger,
    bookName: text,
    chapter: integer.catch(0),
    verseNumber: integer.catch(0),
    verseRange: text,
    verseText: text,
    pictureFolderId: text,
    pictureIndex: optionalInteger,
    mediaUrl: text,
    announcementText: text,
    websiteUrl: text,
    websiteTitle: text,
    sceneName: text,
    dictionaryWord: text,
    lowerThirdName: text,
  })
  .transform((frame) => ({ ...frame, liveSlide: frame.liveSlide || frame.contentType }));
export type LiveFrame = z.output<typeof liveFrameSchema>;

const envelopeSchema = z.object({ type: z.string(), payload: text });
export type Envelope = z.output<typeof envelopeSchema>;

const verdictSchema = z.object({ ok: z.boolean(), reason: text });
export type Verdict = z.output<typeof verdictSchema>;

export const acknowledgementSchema = verdictSchema.extend({ commandId: z.string() });

/** An event, a bare approval decision, a refusal of the connection, or something to ignore. */
export const socketFrameSchema = z
  .union([envelopeSchema, verdictSchema, z.object({ error: z.string() })])
  .nullable()
  .catch(null);
