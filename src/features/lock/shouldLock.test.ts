import { shouldLock } from './shouldLock';

const MINUTE_MS = 60_000;

test.each([
  ['just under 5 minutes', 5 * MINUTE_MS - 1, 5 * MINUTE_MS - 1, false],
  ['5 minutes', 5 * MINUTE_MS, 5 * MINUTE_MS, true],
  ['an hour of sleep', 60 * MINUTE_MS, 1000, true],
  ['a clock set back before the start', -MINUTE_MS, 1000, true],
  ['a clock set back to just after the start', 1000, 2 * MINUTE_MS, true],
  ['a small clock correction', 9000, 10_000, false],
])('after %s', (_description, timeMs, monotonicTimeMs, expected) => {
  expect(shouldLock({ timeMs: 0, monotonicTimeMs: 0 }, { timeMs, monotonicTimeMs })).toBe(expected);
});
