import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

import appConfig from '../app.json';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');
const CANVAS_SIZE = 1024;
// Android shows the central 72 of an adaptive icon's 108 dp, and may mask that to a circle.
const ADAPTIVE_LOGO_SIZE = 640;

function renderLogo(sourceName: string, logoSize: number): Sharp {
  const margin = (CANVAS_SIZE - logoSize) / 2;
  return sharp(path.join(ASSETS_DIRECTORY, 'source', sourceName))
    .resize(logoSize)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background: '#0000' });
}

const imagesByFileName = {
  // The App Store rejects an icon with an alpha channel.
  'icon.png': renderLogo('logo.svg', CANVAS_SIZE).flatten({
    background: appConfig.expo.backgroundColor,
  }),
  'adaptive-icon.png': renderLogo('logo.svg', ADAPTIVE_LOGO_SIZE),
  'monochrome-icon.png': renderLogo('logo-monochrome.svg', ADAPTIVE_LOGO_SIZE),
  'splash-icon.png': renderLogo('logo.svg', CANVAS_SIZE),
};

for (const [fileName, image] of Object.entries(imagesByFileName)) {
  void image.png({ compressionLevel: 9 }).toFile(path.join(ASSETS_DIRECTORY, fileName));
}
