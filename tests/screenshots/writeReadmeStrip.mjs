import sharp from 'sharp';

const IMAGE_NAMES = [
  'home.light',
  'home-urgent.dark',
  'evidence-repairs.light',
  'results.light',
  'help.light',
];
const WIDTH = 390;
const HEIGHT = 844;
const TAB_BAR_HEIGHT = 81;
const GAP = 24;
const CORNER_MASK = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="36"/></svg>`,
);

/** Cuts a full-height screenshot to one screen: its top, above its own tab bar. */
async function renderPhone(name) {
  const path = `screenshots/${name}.png`;
  const { height } = await sharp(path).metadata();
  const tabBar = await sharp(path)
    .extract({ left: 0, top: height - TAB_BAR_HEIGHT, width: WIDTH, height: TAB_BAR_HEIGHT })
    .toBuffer();
  return sharp(path)
    .extract({ left: 0, top: 0, width: WIDTH, height: HEIGHT })
    .composite([
      { input: tabBar, gravity: 'south' },
      { input: CORNER_MASK, blend: 'dest-in' },
    ])
    .toBuffer();
}

const phones = await Promise.all(IMAGE_NAMES.map(renderPhone));
const size = { width: phones.length * (WIDTH + GAP) + GAP, height: HEIGHT + 2 * GAP };
await sharp({ create: { ...size, channels: 3, background: '#C9D1DC' } })
  .composite(phones.map((input, index) => ({ input, left: GAP + index * (WIDTH + GAP), top: GAP })))
  .png({ palette: true })
  .toFile('docs/screens.png');
