import { createLocalTime } from '@/domain/calendar';
import type { Clock } from '@/services/clock/types';

const MS_PER_DAY = 86_400_000;
const MONDAY_AFTERNOON = new Date('2027-01-11T16:00:00Z');

export type FakeClock = Clock & {
  advanceDays(dayCount: number): void;
  setTime(timestamp: string, utcOffsetMinutes?: number): void;
};

export function createFakeClock(
  getBaseTime = (): Date => MONDAY_AFTERNOON,
  initialUtcOffsetMinutes = 0,
): FakeClock {
  let shiftMs = 0;
  let utcOffsetMinutes = initialUtcOffsetMinutes;
  return {
    getLocalTime: () =>
      createLocalTime(new Date(getBaseTime().getTime() + shiftMs), utcOffsetMinutes),
    advanceDays(dayCount) {
      shiftMs += dayCount * MS_PER_DAY;
    },
    setTime(timestamp, newUtcOffsetMinutes = utcOffsetMinutes) {
      shiftMs = Date.parse(timestamp) - getBaseTime().getTime();
      utcOffsetMinutes = newUtcOffsetMinutes;
    },
  };
}
