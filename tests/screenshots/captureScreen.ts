import { test } from '@playwright/test';

import { getI18n } from '../../src/i18n/getI18n';
import { openPreview } from '../support/openPreview';
import { auditScreen } from './auditScreen';

const SETTLE_DURATION_MS = 400;
const MAX_IMAGE_HEIGHT = 3200;

/** Returns the height that the tallest scroll view needs beyond what it has. */
function measureOverflowHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) =>
      element.checkVisibility() &&
      !element.closest('[aria-hidden="true"]') &&
      getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

/** Audits the screen or saves its image, according to the Playwright project. */
async function inspectScreen(page, fileName, isFullHeight) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  if (isFullHeight) {
    const { width, height } = page.viewportSize();
    const fullHeight = height + (await page.evaluate(measureOverflowHeight));
    await page.setViewportSize({ width, height: Math.min(fullHeight, MAX_IMAGE_HEIGHT) });
    await page.waitForTimeout(SETTLE_DURATION_MS);
  }
  if (test.info().project.name === 'accessibility') await auditScreen(page);
  else await page.screenshot({ path: `screenshots/${fileName}.png` });
}

/**
 * Declares the screenshots of one state: light and dark, and with `isMain` also Spanish and
 * Spanish at 200% text on a 320-point screen. `act(page, t)` reaches the state from `path`, with
 * `t` in the screenshot's language. The remaining options go to `openPreview`.
 */
export function captureScreen(
  name,
  { path, act = undefined, isMain = false, isFullHeight = false, ...options },
) {
  async function reachState(page, query) {
    await openPreview(page, path, { ...options, ...query });
    await act?.(page, getI18n(query.language).t);
  }

  test(name, async ({ page }) => {
    await reachState(page, { language: 'en' });
    await inspectScreen(page, `${name}.light`, isFullHeight);
    await page.emulateMedia({ colorScheme: 'dark' });
    await inspectScreen(page, `${name}.dark`, false);
  });
  if (!isMain) return;

  test(`${name} in Spanish`, async ({ page }) => {
    await reachState(page, { language: 'es' });
    await inspectScreen(page, `${name}.spanish`, isFullHeight);
  });

  test(`${name} at large text`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await reachState(page, { language: 'es', fontScale: 2 });
    await inspectScreen(page, `${name}.large`, true);
  });
}
