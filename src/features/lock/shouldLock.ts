import type { Clock } from '@/platform/systemServices';

const LOCK_TIMEOUT_MS = 5 * 60_000;
const CLOCK_DRIFT_TOLERANCE_MS = 2000;

export interface ClockReading {
  timeMs: number;
  monotonicTimeMs: number;
}

export function readClock(clock: Clock): ClockReading {
  return { timeMs: clock.getTimeMs(), monotonicTimeMs: clock.getMonotonicTimeMs() };
}

/** The monotonic clock pauses during sleep and the wall clock can be set back, so both count. */
export function shouldLock(backgroundStart: ClockReading, now: ClockReading): boolean {
  const elapsedMs = now.timeMs - backgroundStart.timeMs;
  const monotonicElapsedMs = now.monotonicTimeMs - backgroundStart.monotonicTimeMs;
  const wasClockSetBack = elapsedMs < monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS;
  return wasClockSetBack || Math.max(elapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS;
}
