import type { Clock } from '../systemServices';

export const nativeClock: Clock = {
  getTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
};
