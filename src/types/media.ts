export interface Picture {
  id: string;
  /** Distinguishes folders that have the same name. */
  folderId: string;
  folder: string;
  fileName: string;
  width: number | null;
  height: number | null;
  /** A path on the desktop. It differs whenever the image differs, so it is also a cache key. */
  thumbUrl: string;
}

export interface Slide {
  index: number;
  thumbUrl: string;
}

export interface Presentation {
  id: string;
  title: string;
  slideCount: number;
  /** Empty while `isPreparing`. */
  slides: Slide[];
  /** The desktop has not finished rendering the slides. */
  isPreparing: boolean;
}

export interface ImageRequest {
  uri: string;
  headers: Record<string, string>;
}
