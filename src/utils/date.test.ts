import { formatDate, formatElapsedTime, formatTimestamp, getCalendarDate } from './date';

const TIME_ZONE = 'America/Chicago';
// January 11, 10:00 PM in Chicago, which is already January 12 in UTC.
const NOW = Date.parse('2027-01-12T04:00:00Z');

it.each([
  ['2027-01-11T15:41:00Z', 'today 9:41 AM'],
  ['2027-01-11T05:59:00Z', 'yesterday 11:59 PM'],
  ['2027-01-07T15:41:00Z', 'Jan 7, 9:41 AM'],
])('formatTimestamp(%s) is %s', (timestamp, expected) => {
  expect(formatTimestamp(timestamp, TIME_ZONE, NOW)).toBe(expected);
});

it.each([
  ['2027-01-12T04:00:30Z', 'now'],
  ['2027-01-12T03:56:00Z', '4 min'],
  ['2027-01-12T01:00:00Z', '3 h'],
  ['2027-01-07T15:41:00Z', 'Jan 7'],
])('formatElapsedTime(%s) is %s', (timestamp, expected) => {
  expect(formatElapsedTime(timestamp, TIME_ZONE, NOW)).toBe(expected);
});

it("adds the year to a date that is in another year in the organization's zone", () => {
  expect(formatDate('2027-01-01T03:00:00Z', TIME_ZONE, NOW)).toBe('Dec 31, 2026');
});

it("takes the calendar date from the organization's zone", () => {
  expect(getCalendarDate(NOW, TIME_ZONE)).toBe('2027-01-11');
});
