import { formatDayTitle } from './formatDayTitle';

// 9:00 PM on January 10 in Chicago.
const NOW = Date.parse('2026-01-11T03:00:00Z');

it.each([
  ['2026-01-10T06:00:00Z', 'Today'],
  ['2026-01-10T05:59:00Z', 'Yesterday'],
  ['2026-01-08T15:00:00Z', 'Thursday, January 8'],
  ['2026-01-01T05:00:00Z', 'Wednesday, December 31, 2025'],
])('titles %s as "%s" in the time zone of the organization', (timestamp, expectedTitle) => {
  expect(formatDayTitle(timestamp, 'America/Chicago', NOW)).toBe(expectedTitle);
});
