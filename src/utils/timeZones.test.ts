import { formatUtcOffset, isIanaTimeZone, listTimeZones } from './timeZones';

const JANUARY = Date.parse('2026-01-15T12:00:00Z');

it.each([
  ['America/Chicago', 'CST, UTC-06:00'],
  ['Asia/Dubai', 'UTC+04:00'],
])('formats the offset of %s', (timeZone, expectedText) => {
  expect(formatUtcOffset(timeZone, JANUARY)).toBe(expectedText);
});

it('lists the given zones first, and only once', () => {
  const timeZones = listTimeZones(['Europe/Paris', 'Europe/Paris']);

  expect(timeZones.lastIndexOf('Europe/Paris')).toBe(0);
});

it.each([
  ['Asia/Calcutta', true],
  ['GMT+05:30', false],
])('reports whether %s is an IANA time zone', (timeZone, expectedResult) => {
  expect(isIanaTimeZone(timeZone)).toBe(expectedResult);
});
