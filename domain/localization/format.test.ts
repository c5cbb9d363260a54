import {DAY_MS} from '../time';
import {
  formatAge,
  formatDistance,
  formatDuration,
  formatInstant,
  formatMoney,
} from './format';

it.each([
  [0, '$0.00'],
  [1500, '$15.00'],
  [123456, '$1,234.56'],
  [-500, '−$5.00'],
])('formats %d cents as %s', (cents, expected) => {
  expect(formatMoney(cents, 'USD')).toBe(expected);
});

it.each([
  ['JPY', '¥1,650'],
  ['HUF', 'HUF\u00A016.50'],
  ['KWD', 'KWD\u00A01.650'],
])('formats 1650 minor units of %s as %s', (currency, expected) => {
  expect(formatMoney(1650, currency)).toBe(expected);
});

it.each([
  [2, '10 m'],
  [84, '80 m'],
  [996, '1.0 km'],
  [2040, '2.0 km'],
])('formats %d meters as %s', (distanceMeters, expected) => {
  expect(formatDistance(distanceMeters)).toBe(expected);
});

it('formats an instant in the given time zone', () => {
  const instantMs = Date.parse('2027-05-11T05:00:00Z');

  expect(formatInstant(instantMs, 'weekdayTime', 'Europe/Berlin')).toBe(
    'Tue 07:00',
  );
});

it('formats the age of a past instant', () => {
  expect(formatAge(0, 3 * DAY_MS)).toBe('3 days ago');
});

it('treats an instant ahead of the clock as the present', () => {
  expect(formatAge(DAY_MS, 0)).toBe('a few seconds ago');
});

it.each([
  [0, '0 min'],
  [601_000, '11 min'],
  [5_400_000, '1 h 30 min'],
  [7_200_000, '2 h'],
])('formats a duration of %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});
