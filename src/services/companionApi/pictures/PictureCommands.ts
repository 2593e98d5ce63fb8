import type { Picture } from '../../../types/media';
import type { ProjectedItemRef } from '../../../types/projection';
import { DesktopError } from '../../desktop/DesktopError';
import type { HttpClient } from '../../desktop/HttpClient';
import { isDesktopPath } from '../../desktop/requestTarget';
import { assertFileResponse } from '../../desktop/responseStatus';
import { getBaseName, joinPath } from '../desktopPaths';
import type { LiveFrame, ScheduleRow } from '../schemas';
import type { ScreenCommands } from '../ScreenCommands';
import { parsePictureId } from './pictureIds';
import type { FolderImage, PictureLibrary } from './PictureLibrary';

export class PictureCommands {
  /** A frame's index is not updated when its folder is reordered, so it is resolved only once. */
  private lastLive: { frame: LiveFrame; picture: Picture; selectedId?: string } | null = null;

  constructor(
    private readonly http: HttpClient,
    private readonly library: PictureLibrary,
    private readonly screen: ScreenCommands,
  ) {}

  async findLiveItem(frame: LiveFrame): Promise<ProjectedItemRef | null> {
    const picture = await this.findLivePicture(frame);
    if (!picture) return null;
    const { id: refId, fileName: title, folderId } = picture;
    return { kind: 'picture', refId, sectionIndex: null, slideIndex: null, title, folderId };
  }

  async projectPicture(pictureId: string, signal: AbortSignal): Promise<void> {
    const { folderPath, fileName } = parsePictureId(pictureId);
    await this.selectImage(folderPath, fileName, signal);
  }

  /** A project request would leave the previous image up, so the row's image is selected. */
  projectRow({ folderPath, imagePath }: ScheduleRow, signal: AbortSignal): Promise<void> {
    return this.selectImage(folderPath, imagePath ? getBaseName(imagePath) : null, signal);
  }

  async createScheduleItem(pictureId: string): Promise<object> {
    const { folderPath, fileName } = parsePictureId(pictureId);
    const { folder } = await this.fetchExistingImage(folderPath, fileName);
    return {
      type: 'picture',
      folderPath,
      folderName: folder.name,
      imageCount: folder.images.length,
      imagePath: joinPath(folderPath, fileName),
    };
  }

  private async findLivePicture(frame: LiveFrame): Promise<Picture | undefined> {
    const known = this.lastLive?.frame === frame ? this.lastLive : null;
    if (known && !known.selectedId) return known.picture;
    if (frame.pictureFolderId === '') return undefined;
    const folder = await this.library.getFolder(frame.pictureFolderId);
    const picture = folder?.images.find(({ index }) => index === frame.pictureIndex)?.picture;
    // No frame is sent when the selected picture has taken over the live one's index.
    if (known && picture?.id !== known.selectedId) return known.picture;
    if (picture) this.lastLive = { frame, picture };
    return picture;
  }

  private selectImage(
    folderPath: string,
    fileName: string | null,
    signal: AbortSignal,
  ): Promise<void> {
    return this.screen.run(signal, async (turn) => {
      const { folder, index, picture } = await this.fetchExistingImage(
        folderPath,
        fileName,
        signal,
      );
      await this.screen.select(turn, '/api/pictures/select', {
        'folder-id': folder.desktopId,
        index,
        'file-name': picture.fileName,
      });
      if (this.lastLive) this.lastLive.selectedId = picture.id;
      await this.screen.waitUntil(turn, (current) => current?.refId === picture.id);
    });
  }

  /** For a missing file or folder the desktop would show another picture, and report success. */
  private async fetchExistingImage(
    folderPath: string,
    fileName: string | null,
    signal?: AbortSignal,
  ): Promise<FolderImage> {
    const image = await this.library.fetchImage(folderPath, fileName, signal);
    if (!image || !isDesktopPath(image.picture.thumbUrl)) {
      throw new DesktopError('notFound', `No picture has fileName=${fileName} in ${folderPath}`);
    }
    // The route has no HEAD method, so the request is aborted after the headers.
    await this.http.get(image.picture.thumbUrl, assertFileResponse, { signal });
    return image;
  }
}
