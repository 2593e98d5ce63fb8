import type { Picture } from '../../../types/media';
import type { ProjectedItemRef } from '../../../types/projection';
import type { CommandTurn } from '../../desktop/CommandQueue';
import { DesktopError } from '../../desktop/DesktopError';
import type { HttpClient } from '../../desktop/HttpClient';
import { isDesktopPath } from '../../desktop/requestTarget';
import { assertFileResponse } from '../../desktop/responseStatus';
import { getBaseName, joinPath } from '../desktopPaths';
import type { LivePredicate } from '../LiveStatus';
import type { LiveFrame, ScheduleRow } from '../schemas';
import type { ScreenCommands } from '../ScreenCommands';
import { waitForSilentEffect } from '../waitForSilentEffect';
import { parsePictureId } from './pictureIds';
import type { FolderImage, PictureLibrary } from './PictureLibrary';

const HEIC_PATTERN = /\.hei[cf]$/i;

function isShowing({ picture }: FolderImage): LivePredicate {
  return (current) => current?.refId === picture.id;
}

export class PictureCommands {
  /** A frame's index is not updated when its folder is reordered, so it is resolved only once. */
  private lastLive: { frame: LiveFrame; picture: Picture; selectedId?: string } | null = null;

  constructor(
    private readonly http: HttpClient,
    private readonly library: PictureLibrary,
    private readonly screen: ScreenCommands,
    private readonly conversionTimeoutMs: number,
  ) {}

  async findLiveItem(frame: LiveFrame): Promise<ProjectedItemRef | null> {
    const picture = await this.findLivePicture(frame);
    if (!picture) return null;
    const { id: refId, fileName: title, folderId } = picture;
    return { kind: 'picture', refId, sectionIndex: null, slideIndex: null, title, folderId };
  }

  async projectPicture(pictureId: string, signal: AbortSignal): Promise<void> {
    const { folderPath, fileName } = parsePictureId(pictureId);
    await this.projectImage(folderPath, fileName, signal);
  }

  /** A project request would leave the previous image up, so the row's image is selected. */
  projectRow({ folderPath, imagePath }: ScheduleRow, signal: AbortSignal): Promise<void> {
    return this.projectImage(folderPath, imagePath ? getBaseName(imagePath) : null, signal);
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

  private async projectImage(
    folderPath: string,
    fileName: string | null,
    signal: AbortSignal,
  ): Promise<void> {
    const movedImage = await this.screen.run(signal, async (turn) => {
      const image = await this.fetchExistingImage(folderPath, fileName, signal);
      const { changeCount } = this.library;
      await this.sendSelect(turn, image);
      const openImage = image.folder.isOpen
        ? null
        : await this.waitForOpenImage(turn, image, changeCount);
      if (openImage && openImage.index !== image.index) return openImage;
      await this.screen.waitUntil(turn, isShowing(image));
      return null;
    });
    if (!movedImage) return;
    // The Pictures tab replaces the selected file with the one at that index of its own listing.
    await this.screen.run(signal, async (turn) => {
      await this.sendSelect(turn, movedImage);
      await this.screen.waitUntil(turn, isShowing(movedImage));
    });
  }

  private async sendSelect(turn: CommandTurn, image: FolderImage): Promise<void> {
    const { folder, index, picture } = image;
    await this.screen.select(turn, '/api/pictures/select', {
      'folder-id': folder.desktopId,
      index,
      'file-name': picture.fileName,
    });
    if (this.lastLive) this.lastLive.selectedId = picture.id;
  }

  /** A select opens its folder. `changeCount` is the library's from before the select. */
  private async waitForOpenImage(
    turn: CommandTurn,
    image: FolderImage,
    changeCount: number,
  ): Promise<FolderImage | null> {
    const hasOpened = (): boolean => this.library.changeCount !== changeCount;
    await this.screen.waitUntil(turn, (current) => hasOpened() || isShowing(image)(current));
    // No event comes when the folder was open without listing the file.
    if (!hasOpened()) await waitForSilentEffect();
    return this.library
      .fetchOpenImage(image.folder.path, image.picture.fileName, turn.signal)
      .catch((cause: unknown) => {
        throw new DesktopError('outcomeUnknown', 'The opened folder could not be read', { cause });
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
    const isConverted = HEIC_PATTERN.test(image.picture.fileName);
    const timeoutMs = isConverted ? this.conversionTimeoutMs : undefined;
    // The route has no HEAD method, so the request is aborted after the headers.
    await this.http.get(image.picture.thumbUrl, assertFileResponse, { signal, timeoutMs });
    return image;
  }
}
