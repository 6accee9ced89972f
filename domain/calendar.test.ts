import { addDays, countDaysBetween, createLocalTime, listPastWeek, pickForDate } from './calendar';

it.each([
  [-720, '2027-01-10'],
  [345, '2027-01-11'],
  [840, '2027-01-12'],
])('at the UTC offset %i reads 11:00 UTC on January 11 as %s', (utcOffsetMinutes, date) => {
  expect(createLocalTime('2027-01-11T11:00:00Z', utcOffsetMinutes).date).toBe(date);
});

describe.each([
  ['the start of daylight saving', '2027-03-13', 2, '2027-03-15'],
  ['the end of daylight saving', '2027-11-06', 2, '2027-11-08'],
  ['a leap day', '2028-02-28', 2, '2028-03-01'],
  ['the new year, backwards', '2027-01-01', -1, '2026-12-31'],
])('across %s', (_boundary, startDate, dayCount, endDate) => {
  it('adds whole days', () => {
    expect(addDays(startDate, dayCount)).toBe(endDate);
  });

  it('counts whole days', () => {
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });
});

it('picks each of seven items once in a week', () => {
  const items = [...'abcdefg'];

  const picks = listPastWeek('2027-01-11').map((date) => pickForDate(items, date));

  expect(picks.sort()).toEqual(items);
});

it('picks an item for a clock that was reset to before 1970', () => {
  expect(pickForDate(['a', 'b', 'c'], '1969-12-31')).toBe('c');
});
