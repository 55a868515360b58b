import { hex as getContrastRatio } from 'wcag-contrast';

import { colorSchemes, tones } from './tokens';

const SURFACES = ['background', 'surface', 'surfaceMuted', 'primaryTint'];
const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'primary', 'danger'].flatMap((color) =>
    SURFACES.map((surface) => [color, surface]),
  ),
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ...['onBrand', 'onBrandSecondary', 'accent'].map((color) => [color, 'brand']),
  ['onPrimary', 'primary'],
  ['onMedia', 'media'],
];

describe.each(Object.entries(colorSchemes))('the %s scheme', (_name, colors) => {
  test.each(TEXT_PAIRS)('has 4.5:1 for %s text on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(SURFACES)('has 3:1 for a control border on %s', (background) => {
    expect(getContrastRatio(colors.controlBorder, colors[background])).toBeGreaterThanOrEqual(3);
  });
});
