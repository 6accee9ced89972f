import { buildTime, MONDAY, TUESDAY, WEDNESDAY } from '@/test/helpers/builders';

import { createLocalTime } from './calendar';
import { finishDailyWord, getDailyWordStreak, INITIAL_DAILY_WORD } from './dailyWord';

/** Finishes the daily word at each ISO timestamp, in the whole-hour UTC offset that it ends with. */
function getStreakAfter(timestamps = [`${MONDAY}T16:00+00:00`]) {
  return timestamps
    .map((timestamp) => createLocalTime(new Date(timestamp), Number(timestamp.slice(-6, -3)) * 60))
    .reduce(finishDailyWord, INITIAL_DAILY_WORD).streak;
}

it.each([
  ['two minutes around midnight', '2027-01-11T23:59-05:00', '2027-01-12T00:01-05:00'],
  ['the 47 hours of two dates', '2027-01-11T00:30-05:00', '2027-01-12T23:30-05:00'],
  ['the start of daylight saving', '2027-03-13T23:30-05:00', '2027-03-14T23:30-04:00'],
  ['the end of daylight saving', '2027-11-06T00:10-04:00', '2027-11-07T23:50-05:00'],
  ['a flight east that skips a date', '2027-01-11T18:00+00:00', '2027-01-13T19:00+11:00'],
  ['a date line crossing that skips a date', '2027-01-11T18:00-08:00', '2027-01-13T20:00+11:00'],
  ['a flight west to the previous date', '2027-01-12T01:00+09:00', '2027-01-11T18:00-08:00'],
  ['a clock moved back a year', '2027-01-11T16:00+00:00', '2026-01-11T16:00+00:00'],
])('extends the streak across %s', (_interval, ...timestamps) => {
  expect(getStreakAfter(timestamps)).toBe(2);
});

it.each([
  ['at home', '2027-01-11T23:59-05:00', '2027-01-13T00:01-05:00'],
  ['at the start of daylight saving', '2027-03-13T16:00-05:00', '2027-03-15T00:30-04:00'],
  ['after travel west', '2027-01-11T16:00+00:00', '2027-01-13T16:00-08:00'],
  ['beyond the one that travel east excuses', '2027-01-11T16:00+00:00', '2027-01-14T16:00+11:00'],
])('restarts the streak when a date is skipped %s', (_situation, ...timestamps) => {
  expect(getStreakAfter(timestamps)).toBe(1);
});

it('counts a date once when travel repeats it', () => {
  expect(
    getStreakAfter(['2027-01-11T16:00+09:00', '2027-01-12T01:00+09:00', '2027-01-11T18:00-08:00']),
  ).toBe(2);
});

it.each([
  [TUESDAY, 1],
  [WEDNESDAY, 0],
])("on %s shows Monday's streak as %i", (date, expectedStreak) => {
  const dailyWord = finishDailyWord(INITIAL_DAILY_WORD, buildTime(MONDAY));

  expect(getDailyWordStreak(dailyWord, buildTime(date))).toBe(expectedStreak);
});
