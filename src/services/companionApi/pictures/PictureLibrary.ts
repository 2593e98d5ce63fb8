import type { Picture } from '../../../types/media';
import type { HttpClient } from '../../desktop/HttpClient';
import { parseItems, parseResponse } from '../../desktop/parseResponse';
import { appendQuery } from '../../desktop/requestTarget';
import type { DesktopState } from '../DesktopState';
import { PromiseCache } from '../PromiseCache';
import { imageSchema, pictureFolderSchema, type PictureFolderIdentity } from '../schemas';
import { createPictureId } from './pictureIds';

const MAX_CACHED_FOLDER_COUNT = 4;
// No event announces that a new row's folder has been scanned, so the list is fetched again.
const RESCAN_DELAY_MS = 400;
const MAX_RESCAN_COUNT = 5;
const OPEN_FOLDER_ROUTE = '/api/pictures';
// A row's listing has the metadata files of macOS and the lock files of Office among its pictures.
const SYSTEM_FILE_PATTERN = /^(\._|~\$)/;

interface PictureFolder {
  /** One of the desktop's ids for the folder: a hash of its path, or the id of a schedule row. */
  desktopId: string;
  path: string;
  name: string;
  /** This is the Pictures tab's own listing, whose indexes may differ from those of another id. */
  isOpen: boolean;
  /** In the order of the desktop's indexes. */
  images: { index: number; picture: Picture }[];
}

export interface FolderImage {
  folder: PictureFolder;
  index: number;
  picture: Picture;
}

function findImage(folder: PictureFolder | null, fileName: string | null): FolderImage | null {
  const image = folder?.images.find(
    ({ picture }) => (fileName ?? picture.fileName) === picture.fileName,
  );
  return folder && image ? { folder, ...image } : null;
}

export class PictureLibrary {
  /** Counts the desktop's reports of its open folder. */
  changeCount = 0;
  private readonly folderCache = new PromiseCache<PictureFolder | null>(MAX_CACHED_FOLDER_COUNT);
  /** The id of a folder that was open stays valid until the desktop restarts. */
  private readonly openedIdsByPath = new Map<string, string>();
  /** A select opens its folder on the desktop, which must not move that folder in the list. */
  private readonly pathsInListOrder = new Set<string>();
  private readonly rescanCountsByRowId = new Map<string, number>();
  private rescanTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly http: HttpClient,
    private readonly state: DesktopState,
    private readonly onListChanged: () => void,
  ) {}

  /** The open folder and the folders of the schedule. */
  async fetchPictures(): Promise<Picture[]> {
    const foldersByPath = new Map<string, PictureFolder>();
    const openFolder = await this.fetchOpenFolder();
    if (openFolder) foldersByPath.set(openFolder.path, openFolder);
    for (const row of this.state.getRowsOfType('picture')) {
      if (foldersByPath.has(row.folderPath)) continue;
      const folder = await this.fetchFolder(row.id);
      if (folder) foldersByPath.set(folder.path, folder);
      else this.scheduleRescan(row.id);
    }
    for (const path of foldersByPath.keys()) this.pathsInListOrder.add(path);
    return [...this.pathsInListOrder]
      .flatMap((path) => foldersByPath.get(path)?.images ?? [])
      .map(({ picture }) => picture);
  }

  /** Refetches the first listing of the folder that has the file, or any file when null. */
  async fetchImage(
    folderPath: string,
    fileName: string | null,
    signal?: AbortSignal,
  ): Promise<FolderImage | null> {
    const openImage = await this.fetchOpenImage(folderPath, fileName, signal);
    if (openImage) return openImage;
    const rows = this.state.getRowsOfType('picture').filter((row) => row.folderPath === folderPath);
    for (const desktopId of [this.openedIdsByPath.get(folderPath), ...rows.map(({ id }) => id)]) {
      const folder = desktopId === undefined ? null : await this.fetchFolder(desktopId, signal);
      const image = findImage(folder, fileName);
      if (image) return image;
    }
    return null;
  }

  /** As `fetchImage`, but null unless the folder is the open one. */
  async fetchOpenImage(
    folderPath: string,
    fileName: string | null,
    signal?: AbortSignal,
  ): Promise<FolderImage | null> {
    const folder = await this.fetchOpenFolder(signal);
    return folder?.path === folderPath ? findImage(folder, fileName) : null;
  }

  /** Sends a request only for a folder that was not read since the last change. */
  getFolder(desktopId: string): Promise<PictureFolder | null> {
    return this.folderCache.get(desktopId, () => this.fetchFolder(desktopId));
  }

  /** `openFolder` is null when the desktop did not name it. */
  invalidate(openFolder: PictureFolderIdentity | null): void {
    this.changeCount += 1;
    this.folderCache.clear();
    if (openFolder) this.openedIdsByPath.set(openFolder['folder-path'], openFolder['folder-id']);
  }

  close(): void {
    clearTimeout(this.rescanTimer);
  }

  private scheduleRescan(rowId: string): void {
    const rescanCount = this.rescanCountsByRowId.get(rowId) ?? 0;
    if (rescanCount >= MAX_RESCAN_COUNT) return;
    this.rescanCountsByRowId.set(rowId, rescanCount + 1);
    clearTimeout(this.rescanTimer);
    this.rescanTimer = setTimeout(this.onListChanged, RESCAN_DELAY_MS);
  }

  private async fetchOpenFolder(signal?: AbortSignal): Promise<PictureFolder | null> {
    const folder = await this.requestFolder(OPEN_FOLDER_ROUTE, signal);
    if (!folder) return null;
    this.openedIdsByPath.set(folder.path, folder.desktopId);
    void this.folderCache.set(folder.desktopId, Promise.resolve(folder));
    return folder;
  }

  private async fetchFolder(
    desktopId: string,
    signal?: AbortSignal,
  ): Promise<PictureFolder | null> {
    const folder = await this.requestFolder(
      `/api/pictures/${encodeURIComponent(desktopId)}`,
      signal,
    );
    if (folder) void this.folderCache.set(desktopId, Promise.resolve(folder));
    return folder;
  }

  private async requestFolder(route: string, signal?: AbortSignal): Promise<PictureFolder | null> {
    const response = await this.http.getText(route, signal);
    const isOpen = route === OPEN_FOLDER_ROUTE;
    if (response.status === 404 && !isOpen) return null;
    if (response.status === 503 && response.text === 'No picture folder loaded') return null;
    const listing = parseResponse(response, pictureFolderSchema);
    const { 'folder-id': desktopId, 'folder-path': path, 'folder-name': name } = listing;
    const images = (await parseItems(listing.images, imageSchema)).flatMap((image) => {
      const fileName = image['file-name'];
      if (SYSTEM_FILE_PATTERN.test(fileName)) return [];
      const picture = {
        id: createPictureId({ folderPath: path, fileName }),
        folderId: path,
        folder: name,
        fileName,
        width: null,
        height: null,
        // The desktop's URL is an index; the name, which it ignores, makes the URL follow the file.
        thumbUrl: appendQuery(image['thumbnail-url'], { file: fileName }),
      };
      return { index: image.index, picture };
    });
    return { desktopId, path, name, isOpen, images };
  }
}
