import type { MockPictureFolder } from '../../fixtures/types';

/** Java's `String.hashCode` as unsigned hex: ChurchPresenter's id for a folder or deck path. */
export function hashPath(path: string): string {
  let hash = 0;
  for (let index = 0; index < path.length; index++) {
    hash = (Math.imul(hash, 31) + path.charCodeAt(index)) | 0;
  }
  return (hash >>> 0).toString(16);
}

export function getPictureId(folder: MockPictureFolder, fileName: string): string {
  return `${hashPath(folder.path)}:${fileName}`;
}

export function joinPath(folderPath: string, fileName: string): string {
  return `${folderPath}${folderPath.includes('\\') ? '\\' : '/'}${fileName}`;
}
