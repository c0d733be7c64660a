import { formatAge, formatDuration, formatTimeLeft } from './dates';
import { formatSize } from './fileSize';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const noon = new Date(2027, 0, 14, 12).getTime();
const fromNoon = (offset) => new Date(noon + offset).toISOString();

test.each([
  [-5 * MINUTE, 'Just now'],
  [40 * MINUTE, '40 min ago'],
  [2.9 * HOUR, '2 h ago'],
  [30 * HOUR, 'Yesterday'],
  [37 * HOUR, '2 days ago'],
])('an age of %i ms reads %j', (age, text) => {
  expect(formatAge(fromNoon(-age), noon)).toBe(text);
});

test.each([
  [166 * HOUR, '6 days left'],
  [47 * HOUR, '1 day left'],
  [23.9 * HOUR, '23 h left'],
  [10_000, '1 min left'],
])('%i ms before expiry reads %j', (left, text) => {
  expect(formatTimeLeft(fromNoon(left), noon)).toBe(text);
});

test.each([
  [3, '0:03'],
  [192, '3:12'],
  [3792, '1:03:12'],
])('%i seconds read %j', (seconds, text) => {
  expect(formatDuration(seconds)).toBe(text);
});

test.each([
  [200, '1 KB'],
  [2_200_000, '2.1 MB'],
  [104_857_600, '100 MB'],
])('%i bytes read %j', (bytes, text) => {
  expect(formatSize(bytes)).toBe(text);
});
