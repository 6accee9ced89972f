import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import range from 'lodash/range';
import * as z from 'zod';

dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';

export const calendarDateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime();

/** An instant together with the calendar date and time zone of the device at that instant. */
export const localTimeSchema = z.object({
  timestamp: timestampSchema,
  date: calendarDateSchema,
  utcOffsetMinutes: z.number(),
});

/** A `YYYY-MM-DD` date. Arithmetic on it runs in UTC, where every day has 24 hours. */
export type CalendarDate = string;
export type LocalTime = z.infer<typeof localTimeSchema>;

export function createLocalTime(instant: Date | string, utcOffsetMinutes: number): LocalTime {
  const utcTime = dayjs.utc(instant);
  return {
    timestamp: utcTime.toISOString(),
    date: utcTime.add(utcOffsetMinutes, 'minute').format(DATE_FORMAT),
    utcOffsetMinutes,
  };
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** Returns the seven dates that end with `today`. */
export function listPastWeek(today: CalendarDate): CalendarDate[] {
  return range(-6, 1).map((offset) => addDays(today, offset));
}

/** Formats `date` with a Day.js `template`. */
export function formatDate(date: CalendarDate, template: string): string {
  return dayjs.utc(date).format(template);
}

/** Cycles through `items`, one per date. */
export function pickForDate<Item>(items: readonly Item[], date: CalendarDate): Item {
  const item = items.at(countDaysBetween('1970-01-01', date) % items.length);
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}
