import type { Picture } from '../types/media';
import { memoizeByIdentity } from './memoizeByIdentity';

export interface PictureFolder {
  id: string;
  name: string;
  pictures: Picture[];
}

export const getPictureFolders = memoizeByIdentity((pictures: Picture[]): PictureFolder[] => {
  const foldersById = new Map<string, PictureFolder>();
  for (const picture of pictures) {
    const { folderId: id, folder: name } = picture;
    const folder = foldersById.get(id) ?? { id, name, pictures: [] };
    folder.pictures.push(picture);
    foldersById.set(id, folder);
  }
  return [...foldersById.values()];
});

export function findPicture(
  pictures: Picture[],
  pictureId: string,
): { picture: Picture; folder: PictureFolder; index: number } | undefined {
  for (const folder of getPictureFolders(pictures)) {
    const index = folder.pictures.findIndex(({ id }) => id === pictureId);
    const picture = folder.pictures[index];
    if (picture) return { picture, folder, index };
  }
  return undefined;
}
