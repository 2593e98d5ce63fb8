import type { MockPictureFolder } from '../../fixtures/types';
import type { EmitEvent } from './events';
import { hashPath } from './identifiers';
import type { Library, PictureFile } from './Library';
import type { Projector } from './Projector';

// The Pictures tab omits these files, and the scan of a row's folder does not.
const SYSTEM_FILE_PATTERN = /^(\._|~\$)/;

/** A folder's file names as they were when the desktop scanned it under `id`. */
export interface FolderListing {
  id: string;
  name: string;
  path: string;
  fileNames: string[];
}

/** The desktop's Pictures tab, and the folder ids that it has handed out since its launch. */
export class PictureViewer {
  readonly listings = new Map<string, FolderListing>();
  openListing: FolderListing | null = null;
  selectedIndex = 0;
  isTabInFront = false;

  constructor(
    private readonly library: Library,
    private readonly projector: Projector,
    private readonly emit: EmitEvent,
  ) {}

  open({ name, path, pictures }: MockPictureFolder): void {
    const fileNames = pictures
      .map((picture) => picture.fileName)
      .filter((fileName) => !SYSTEM_FILE_PATTERN.test(fileName));
    this.openListing = { id: hashPath(path), name, path, fileNames };
    this.listings.set(this.openListing.id, this.openListing);
    this.emit('pictures_updated');
  }

  /** Only the open folder follows file changes; a schedule row's listing goes stale. */
  refreshIfOpen(folder: MockPictureFolder): void {
    if (this.openListing?.path === folder.path) this.open(folder);
  }

  scanRowFolder(rowId: string, path: string): void {
    const folder = this.library.findFolder(path);
    if (this.listings.has(rowId) || !folder?.pictures.length) return;
    const fileNames = folder.pictures.map((picture) => picture.fileName).sort();
    this.listings.set(rowId, { id: rowId, name: folder.name, path, fileNames });
  }

  findFile(listingId: string | undefined, index: number): PictureFile | undefined {
    const listing = this.listings.get(listingId ?? '');
    return listing && this.library.findPicture(listing.path, listing.fileNames[index]);
  }

  /** An unknown `listingId` or a deleted file shows `index` of the open folder instead. */
  select(listingId: string, index: number): void {
    const file = this.findFile(listingId, index) ?? this.findFile(this.openListing?.id, index);
    if (!file) return;
    const previousIndex = this.selectedIndex;
    this.show(file);
    // The tab takes `index` for one of its own list, and shows that file if its selection moved.
    if (this.isTabInFront && index !== previousIndex) this.moveSelection(index);
  }

  show(file: PictureFile): void {
    if (this.openListing?.path !== file.folder.path) this.open(file.folder);
    this.selectedIndex = this.openListing?.fileNames.indexOf(file.picture.fileName) ?? 0;
    this.projector.show('PICTURES', file);
  }

  /** Never switches the output to pictures. */
  moveSelection(index: number): void {
    const file = this.findFile(this.openListing?.id, index);
    if (!file) return;
    this.selectedIndex = index;
    if (this.projector.mode === 'PICTURES') this.projector.stage('PICTURES', file);
  }

  reset(): void {
    this.listings.clear();
    this.openListing = null;
    this.selectedIndex = 0;
  }
}
