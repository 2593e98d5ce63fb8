import { z } from 'zod/v3';

import { DesktopError } from '../../desktop/DesktopError';
import { parseJson } from '../../desktop/parseResponse';

export interface PictureLocation {
  folderPath: string;
  fileName: string;
}

/** The desktop's own folder ids and indexes change, so a picture is identified by its location. */
export function createPictureId({ folderPath, fileName }: PictureLocation): string {
  return JSON.stringify([folderPath, fileName]);
}

export function parsePictureId(pictureId: string): PictureLocation {
  try {
    const [folderPath, fileName] = parseJson(pictureId, z.tuple([z.string(), z.string()]));
    return { folderPath, fileName };
  } catch (cause) {
    throw new DesktopError('notFound', `No picture has id=${pictureId}`, { cause });
  }
}
