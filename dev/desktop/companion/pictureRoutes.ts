import { createImageResponse, createJsonResponse, createTextResponse } from '../http/messages';
import type { Routes } from '../http/router';
import type { FolderListing } from '../state/PictureViewer';
import {
  createErrorResponse,
  OK_RESPONSE,
  requirePermission,
  type CompanionContext,
} from './context';
import { pictureSelectionSchema } from './requestSchemas';

export function serializeListing({ id, name, path, fileNames }: FolderListing): object {
  return {
    'folder-id': id,
    'folder-name': name,
    'folder-path': path,
    'image-total': fileNames.length,
    images: fileNames.map((fileName, index) => ({
      index,
      'file-name': fileName,
      'thumbnail-url': `/api/pictures/${id}/images/${index}`,
    })),
  };
}

export function createPictureRoutes({ state, access }: CompanionContext): Routes {
  const { pictures } = state;
  return {
    'GET /api/pictures': () =>
      pictures.openListing
        ? createJsonResponse(serializeListing(pictures.openListing))
        : createTextResponse(503, 'No picture folder loaded'),
    'GET /api/pictures/:id': (_, id) => {
      const listing = pictures.listings.get(id);
      if (!listing) return createTextResponse(404, 'Picture folder not found');
      return createJsonResponse(serializeListing(listing));
    },
    'GET /api/pictures/:id/images/:index': async (_, id, index) => {
      const file = pictures.findFile(id, Number(index));
      if (!file) return createTextResponse(404, 'Image not found');
      const delayMs = /\.hei[cf]$/i.test(file.picture.fileName) ? state.delays.heicConversionMs : 0;
      await new Promise<void>((resolve) => state.tasks.schedule(delayMs, resolve));
      return createImageResponse(file.picture.imagePath);
    },
    'POST /api/pictures/select': requirePermission(access, 'canPresent', ({ body }) => {
      const selection = pictureSelectionSchema.safeParse(body).data;
      if (!selection) return createErrorResponse(400, 'invalid request body');
      const { 'folder-id': id, 'file-name': fileName, index } = selection;
      const namedIndex = pictures.listings.get(id)?.fileNames.indexOf(fileName ?? '') ?? -1;
      state.runCommand(() => pictures.select(id, namedIndex >= 0 ? namedIndex : index));
      return OK_RESPONSE;
    }),
  };
}
