import { formatTime, parseTime, serializeTime } from './timeOfDay';

describe.each([
  ['00:05', '12:05 AM'],
  ['07:30', '7:30 AM'],
  ['12:00', '12:00 PM'],
  ['23:59', '11:59 PM'],
])('%s', (time, expectedText) => {
  it(`is shown as ${expectedText}`, () => {
    expect(formatTime(parseTime(time))).toBe(expectedText);
  });

  it('survives parsing and serializing', () => {
    expect(serializeTime(parseTime(time))).toBe(time);
  });
});
