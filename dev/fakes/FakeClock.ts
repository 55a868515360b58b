import type { Clock } from '@/platform/systemServices';

/** Follows real time until it is given a time, and stands still from then on. */
export class FakeClock implements Clock {
  private advancedMs = 0;
  private readonly startsRunning: boolean;

  constructor(private fixedTimeMs?: number) {
    this.startsRunning = fixedTimeMs === undefined;
  }

  getTimeMs(): number {
    return this.fixedTimeMs ?? Date.now();
  }

  getMonotonicTimeMs(): number {
    return this.advancedMs + (this.startsRunning ? performance.now() : 0);
  }

  /** Changes the wall clock alone, as the phone's date settings do. */
  setTimeMs(timeMs: number): void {
    this.fixedTimeMs = timeMs;
  }

  /** Advances both clocks. */
  advanceMs(durationMs: number): void {
    this.setTimeMs(this.getTimeMs() + durationMs);
    this.advancedMs += durationMs;
  }
}
