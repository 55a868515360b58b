import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '../../src/ui/tokens';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. Returns one line for each control or text that a reader cannot use. */
function findLayoutProblems(minTouchSize) {
  const isExposed = (element) =>
    element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden="true"]');
  const problems = [];

  // A phone draws its own switches and back button, at the platform's size.
  const controls = document.querySelectorAll(
    'button, textarea, input:not([role="switch"]), [role="radio"], [role="checkbox"], [role="tab"]',
  );
  for (const control of [...controls].filter(isExposed)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < minTouchSize)
      problems.push(`${width}x${height} target: ${control.ariaLabel}`);
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    if (!textNode.parentElement.checkVisibility({ opacityProperty: true })) continue;
    if (textNode.parentElement.closest('svg, script, style, noscript, textarea')) continue;
    // A preview that is limited to a few lines shows its whole text one tap away.
    if (getComputedStyle(textNode.parentElement).webkitLineClamp !== 'none') continue;
    const range = document.createRange();
    range.selectNodeContents(textNode);
    const { left, right } = range.getBoundingClientRect();
    const { scrollWidth, clientWidth } = textNode.parentElement;
    if (left < -1 || right > window.innerWidth + 8 || scrollWidth > clientWidth + 1)
      problems.push(`clipped text: ${textNode.data}`);
    // At 200% a word of more than 12 letters can be wider than a 320-point screen.
    for (const word of textNode.data.matchAll(/(?<!\p{L})\p{L}{2,12}(?!\p{L})/gu)) {
      range.setStart(textNode, word.index);
      range.setEnd(textNode, word.index + word[0].length);
      if (range.getClientRects().length > 1) problems.push(`split word: ${word[0]}`);
    }
  }
  return problems;
}

/** Fails on a WCAG 2.2 AA violation, a small target, clipped text or a word split across lines. */
export async function auditScreen(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  const violationLines = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  expect([...violationLines, ...(await page.evaluate(findLayoutProblems, MIN_TOUCH_SIZE))]).toEqual(
    [],
  );
}
