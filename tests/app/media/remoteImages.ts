import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { readFileSync } from 'node:fs';

/** The images that are mounted, in or under `container`. Native code would be loading these. */
export function getImages(container = screen.root) {
  return container.findAllByType(Image);
}

/** The image that is drawn under `element`, if it has started to load. */
export function queryImageOf(element) {
  let frame = element.parent;
  while (typeof frame.type !== 'string') frame = frame.parent;
  return getImages(frame)[0];
}

export function emitImageEvent(image, event: 'onLoad' | 'onError' = 'onLoad') {
  act(() => image.props[event]({}));
}

/** Completes loads until no further one starts. */
export function loadAllImages() {
  const loadedImages = new Set();
  for (;;) {
    const images = getImages().filter((image) => !loadedImages.has(image));
    if (images.length === 0) return;
    act(() => images.forEach((image) => image.props.onLoad({})));
    images.forEach((image) => loadedImages.add(image));
  }
}

/** Waits until the labelled element's source, requested as native code would, serves `imagePath`. */
export async function expectImageOf(label: string, imagePath: string) {
  await waitFor(async () => {
    loadAllImages();
    const { uri, headers } = queryImageOf(screen.getByLabelText(label)).props.source;
    const bytes = Buffer.from(await (await fetch(uri, { headers })).arrayBuffer());
    expect(bytes.equals(readFileSync(imagePath))).toBe(true);
  });
}
