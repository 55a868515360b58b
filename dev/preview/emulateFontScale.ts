import { Dimensions } from 'react-native';

import { typography } from '@/ui/tokens';

const TEXT_SELECTOR = 'div[dir="auto"], h1[dir="auto"], input, textarea';

function scaleText(fontScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
    const variant = Object.values(typography).find(
      ({ fontSize }) => element.style.fontSize === `${fontSize}px`,
    );
    if (variant) element.style.setProperty('zoom', String(Math.min(fontScale, variant.maxScale)));
    else if (element.matches('textarea, input:not([type="checkbox"])')) {
      element.style.setProperty('font-size', `${typography.body.fontSize * fontScale}px`);
    }
  }
}

/** react-native-web always reports a `fontScale` of 1, so this applies the phone's text size itself. */
export function emulateFontScale(fontScale: number): void {
  // A resize replaces the dimensions object. This listener runs before any component's.
  const applyFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  Dimensions.addEventListener('change', applyFontScale);
  applyFontScale();
  new MutationObserver(() => scaleText(fontScale)).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
