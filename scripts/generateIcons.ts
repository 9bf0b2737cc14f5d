// Renders the launcher icons and the splash image from assets/icon.svg.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const resolveAssetPath = (name: string): string =>
  fileURLToPath(new URL(`../assets/${name}`, import.meta.url));

const icon = await readFile(resolveAssetPath('icon.svg'), 'utf8');
const mark = icon.replace(/<rect id="background".*/, '');

const SVG_BY_FILE_NAME = {
  'icon.png': icon,
  'splash-icon.png': mark,
  // Android shows only the middle 66 of an adaptive icon's 108 units.
  'adaptive-icon.png': mark.replace('0 0 1024 1024', '-288 -288 1600 1600'),
};

for (const [fileName, svg] of Object.entries(SVG_BY_FILE_NAME)) {
  await sharp(Buffer.from(svg))
    .resize(1024)
    .png({ palette: true })
    .toFile(resolveAssetPath(fileName));
}
