const { by, element, expect: expectElement, waitFor } = require('detox');

const { ELEMENT_TIMEOUT_MS } = require('./constants');
const { platform } = require('./platform');
const { selectors, systemSelectors } = require('./selectors');

const SCROLL_STEP_POINTS = 150;
/** A fraction of the scroll view's height that is clear of the keyboard and the footer. */
const SCROLL_START_Y = 0.4;

const nativeViews = systemSelectors[platform];

/** An iOS modal leaves the scroll view beneath it mounted, so the type alone is ambiguous. */
function createScrollViewMatcher(descendantSelector) {
  return by.type(nativeViews.scrollView).withDescendant(createMatcher(descendantSelector));
}

function createMatcher({ text, label, inputType, groupLabel, anchor }) {
  const matcher = text === undefined ? by.label(label) : by.text(text);
  if (inputType) return matcher.and(by.type(nativeViews[inputType]));
  if (groupLabel) return matcher.withAncestor(by.label(groupLabel));
  if (anchor) return matcher.withAncestor(createScrollViewMatcher(anchor));
  return matcher;
}

function getElement(selector) {
  return element(createMatcher(selector));
}

/** Waits for the element. If it is not visible, scrolls down until it is. */
async function expectVisible(selector) {
  const mountedSelector = selector.anchor ?? selector;
  await waitFor(getElement(mountedSelector)).toExist().withTimeout(ELEMENT_TIMEOUT_MS);
  await waitFor(getElement(selector))
    .toBeVisible()
    .whileElement(createScrollViewMatcher(mountedSelector))
    .scroll(SCROLL_STEP_POINTS, 'down', NaN, SCROLL_START_Y);
}

async function expectAbsent(selector) {
  await expectElement(getElement(selector)).not.toExist();
}

async function waitUntilAbsent(selector) {
  await waitFor(getElement(selector)).not.toExist().withTimeout(ELEMENT_TIMEOUT_MS);
}

async function getLabel(selector) {
  await expectVisible(selector);
  return (await getElement(selector).getAttributes()).label;
}

async function tapElement(selector) {
  await expectVisible(selector);
  await getElement(selector).tap();
}

async function enterText(selector, text) {
  await expectVisible(selector);
  await getElement(selector).replaceText(text);
}

/** Chooses the local day of `date` in the picker that `selector` opens. */
async function pickDate(selector, date) {
  await tapElement(selector);
  // On iOS a testID would land on React Native's wrapper view, which is not a date picker.
  const picker = element(by.type(nativeViews.datePicker));
  await waitFor(picker).toExist().withTimeout(ELEMENT_TIMEOUT_MS);
  const dateText = `${date.getFullYear()}/${date.getMonth() + 1}/${date.getDate()} 12:00`;
  await picker.setDatePickerDate(dateText, 'yyyy/M/d HH:mm');
  if (platform === 'ios') await tapElement(selectors.inlineDatePicker.doneButton);
  else await element(by.text(nativeViews.datePickerConfirmText)).tap();
}

module.exports = {
  enterText,
  expectAbsent,
  expectVisible,
  getLabel,
  pickDate,
  tapElement,
  waitUntilAbsent,
};
