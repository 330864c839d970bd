import type { Clock } from '@/ports/clock';

export type FakeClock = Clock & { advanceTime(durationMs: number): void };

export function createFakeClock(startTime = Date.UTC(2027, 0, 10, 12)): FakeClock {
  let time = startTime;
  return {
    getTime: () => time,
    advanceTime(durationMs) {
      time += durationMs;
    },
  };
}
