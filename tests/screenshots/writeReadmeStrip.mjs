import sharp from 'sharp';

const IMAGE_NAMES = [
  'home.light',
  'home-urgent.dark',
  'evidence-repairs.light',
  'question.light',
  'help.light',
];
const WIDTH = 390;
const HEIGHT = 844;
/** Room for the rounded corners, since the preview has no safe area. */
const INSET = 20;
const GAP = 24;
const PHONE_HEIGHT = HEIGHT + 2 * INSET;
const CORNER_MASK = Buffer.from(
  `<svg width="${WIDTH}" height="${PHONE_HEIGHT}"><rect width="100%" height="100%" rx="36"/></svg>`,
);

function renderPhone(name) {
  return sharp(`screenshots/${name}.png`)
    .extend({ top: INSET, bottom: INSET, extendWith: 'copy' })
    .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
    .toBuffer();
}

const phones = await Promise.all(IMAGE_NAMES.map(renderPhone));
const size = { width: phones.length * (WIDTH + GAP) + GAP, height: PHONE_HEIGHT + 2 * GAP };
await sharp({ create: { ...size, channels: 3, background: '#C9D1DC' } })
  .composite(phones.map((input, index) => ({ input, left: GAP + index * (WIDTH + GAP), top: GAP })))
  .png()
  .toFile('docs/screens.png');
