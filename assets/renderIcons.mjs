// Renders assets/icons/ from assets/icon.svg. Run `node assets/renderIcons.mjs` after editing it.
import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

const SOURCE_SIZE = 1024;
/** An Android launcher shows the central 72 of an adaptive icon's 108 units. */
const ADAPTIVE_SCALE = 72 / 108;
const NOTIFICATION_SCALE = 1.5;
const NOTIFICATION_SIZE = 96;

const outputDirectory = join(import.meta.dirname, 'icons');
const sourceSvg = await readFile(join(import.meta.dirname, 'icon.svg'), 'utf8');
const glyph = sourceSvg.match(/<path[^>]*\/>/g).join('');
const [folderColor, houseColor] = glyph.match(/(?<=fill=")#\w+/g);
const mask = glyph.replaceAll(folderColor, 'white').replaceAll(houseColor, 'black');
const monochromeGlyph = `<mask id="glyph">${mask}</mask>
  <rect width="${SOURCE_SIZE}" height="${SOURCE_SIZE}" fill="white" mask="url(#glyph)"/>`;

function createImage(content, scale) {
  const viewSize = SOURCE_SIZE / scale;
  const origin = (SOURCE_SIZE - viewSize) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SOURCE_SIZE}" height="${SOURCE_SIZE}"
    viewBox="${origin} ${origin} ${viewSize} ${viewSize}">${content}</svg>`;
  return sharp(Buffer.from(svg));
}

const images = {
  // The App Store rejects an icon that has an alpha channel.
  'app.png': sharp(Buffer.from(sourceSvg)).removeAlpha(),
  'splash.png': createImage(glyph, 1),
  'adaptive-foreground.png': createImage(glyph, ADAPTIVE_SCALE),
  'adaptive-monochrome.png': createImage(monochromeGlyph, ADAPTIVE_SCALE),
  'notification.png': createImage(monochromeGlyph, NOTIFICATION_SCALE).resize(NOTIFICATION_SIZE),
};

await mkdir(outputDirectory, { recursive: true });
for (const [fileName, image] of Object.entries(images)) {
  await image.toFile(join(outputDirectory, fileName));
}
