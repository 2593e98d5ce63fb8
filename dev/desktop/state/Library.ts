import { DEFAULT_DECKS } from '../../fixtures/decks';
import { KING_JAMES_VERSION } from '../../fixtures/kingJamesVersion';
import { DEFAULT_FOLDERS } from '../../fixtures/pictureFolders';
import { DEFAULT_SONGS } from '../../fixtures/songs';
import { SYNODAL_TRANSLATION } from '../../fixtures/synodalTranslation';
import type {
  MockDeck,
  MockPicture,
  MockPictureFolder,
  MockSong,
  MockTranslation,
  SongQuery,
} from '../../fixtures/types';
import type { MockDesktopOptions } from '../options';
import { getPictureId, hashPath } from './identifiers';
import { hasVerse, parseRefId, type Passage } from './passages';

export interface PictureFile {
  folder: MockPictureFolder;
  picture: MockPicture;
}

export class MissingItemError extends Error {}

export function requireItem<Item>(item: Item | undefined, kind: string, query: unknown): Item {
  if (item === undefined) throw new MissingItemError(`No ${kind} matches ${JSON.stringify(query)}`);
  return item;
}

/** The files on the desktop's disk. Each `get` method throws `MissingItemError` on a miss. */
export class Library {
  songs: MockSong[];
  translations: MockTranslation[];
  folders: MockPictureFolder[];
  decks: MockDeck[];

  constructor(options: MockDesktopOptions) {
    this.songs = options.songs ?? DEFAULT_SONGS;
    this.translations = options.translations ?? [KING_JAMES_VERSION, SYNODAL_TRANSLATION];
    // Copied, because the operator replaces a folder's `pictures`.
    this.folders = (options.folders ?? DEFAULT_FOLDERS).map((folder) => ({ ...folder }));
    this.decks = options.decks ?? DEFAULT_DECKS;
  }

  getSong(query: SongQuery): MockSong {
    const fields = typeof query === 'string' ? { title: query } : query;
    const keys = Object.keys(fields) as (keyof typeof fields)[];
    const song = this.songs.find((other) => keys.every((key) => other[key] === fields[key]));
    return requireItem(song, 'song', query);
  }

  /** Without `translationId`, returns the primary translation. */
  getTranslation(translationId?: string): MockTranslation {
    const translation = this.translations.find(({ id }) => id === (translationId ?? id));
    return requireItem(translation, 'translation', translationId);
  }

  getPassage(reference: string, translationId?: string): Passage {
    const translation = this.getTranslation(translationId);
    const [, name, chapter, fromVerse, toVerse = fromVerse] =
      /^(.+) (\d+):(\d+)(?:-(\d+))?$/.exec(reference) ?? [];
    const book = translation.books.find((other) => other.name === name);
    const { id: bookId } = requireItem(book, 'book', reference);
    return this.getPassageById(`${translation.id}:${bookId}:${chapter}:${fromVerse}-${toVerse}`);
  }

  getPassageById(refId: string): Passage {
    const range = requireItem(parseRefId(refId) ?? undefined, 'passage', refId);
    const { chapter, fromVerse, toVerse } = range;
    const translation = this.getTranslation(range.translationId);
    const book = translation.books.find(
      (other) =>
        String(other.id) === range.book &&
        fromVerse <= toVerse &&
        hasVerse(other, chapter, fromVerse) &&
        hasVerse(other, chapter, toVerse),
    );
    return { translation, book: requireItem(book, 'passage', refId), chapter, fromVerse, toVerse };
  }

  findFolder(nameOrPath: string): MockPictureFolder | undefined {
    return this.folders.find(({ name, path }) => name === nameOrPath || path === nameOrPath);
  }

  getFolder(nameOrPath: string): MockPictureFolder {
    return requireItem(this.findFolder(nameOrPath), 'folder', nameOrPath);
  }

  findPicture(folderNameOrPath: string, fileName: string | undefined): PictureFile | undefined {
    const folder = this.findFolder(folderNameOrPath);
    const picture = folder?.pictures.find((other) => other.fileName === fileName);
    return folder && picture && { folder, picture };
  }

  getPicture(folderNameOrPath: string, fileName: string): PictureFile {
    return requireItem(this.findPicture(folderNameOrPath, fileName), 'picture', fileName);
  }

  getPictureById(id: string): PictureFile {
    const fileName = id.slice(id.indexOf(':') + 1);
    const folder = this.folders.find((other) => getPictureId(other, fileName) === id);
    return this.getPicture(requireItem(folder, 'picture', id).path, fileName);
  }

  findDeck(id: string): MockDeck | undefined {
    return this.decks.find((deck) => hashPath(deck.filePath) === id);
  }

  getDeckById(id: string): MockDeck {
    return requireItem(this.findDeck(id), 'deck', id);
  }

  getDeck(titleOrPath: string): MockDeck {
    const deck = this.decks.find(({ title, filePath }) => [title, filePath].includes(titleOrPath));
    return requireItem(deck, 'deck', titleOrPath);
  }
}
