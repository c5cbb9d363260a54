import {buildLocale} from '../../tests/support/builders/locale';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../time';
import {
  formatAge,
  formatClockTime,
  formatDistance,
  formatDuration,
  formatInstant,
  formatMoney,
  formatPercent,
  formatRange,
  formatSpeed,
} from './format';
import {DEFAULT_LOCALE} from './locale';

it.each([
  [0, '$0.00'],
  [1500, '$15.00'],
  [123456, '$1,234.56'],
  [-500, '−$5.00'],
])('formats %d cents as %s', (cents, expected) => {
  expect(formatMoney(DEFAULT_LOCALE, cents, 'USD')).toBe(expected);
});

it.each([
  ['JPY', '¥1,650'],
  ['HUF', 'HUF\u00A016.50'],
  ['KWD', 'KWD\u00A01.650'],
])('formats 1650 minor units of %s as %s', (currency, expected) => {
  expect(formatMoney(DEFAULT_LOCALE, 1650, currency)).toBe(expected);
});

it.each([
  [2, '10\u00A0m'],
  [84, '80\u00A0m'],
  [996, '1.0\u00A0km'],
  [2040, '2.0\u00A0km'],
])('formats %d meters as %s', (distanceMeters, expected) => {
  expect(formatDistance(DEFAULT_LOCALE, distanceMeters)).toBe(expected);
});

it('formats an instant in the given time zone', () => {
  const instantMs = Date.parse('2027-05-11T05:00:00Z');

  expect(
    formatInstant(DEFAULT_LOCALE, instantMs, 'weekdayTime', 'Europe/Berlin'),
  ).toBe('Tue 07:00');
});

it('formats the age of a past instant', () => {
  expect(formatAge(DEFAULT_LOCALE, 0, 3 * DAY_MS)).toBe('3 days ago');
});

it('treats an instant ahead of the clock as the present', () => {
  expect(formatAge(DEFAULT_LOCALE, DAY_MS, 0)).toBe('a few seconds ago');
});

it.each([
  [0, '0 min'],
  [601_000, '11 min'],
  [5_400_000, '1 h 30 min'],
  [7_200_000, '2 h'],
])('formats a duration of %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(DEFAULT_LOCALE, durationMs)).toBe(expectedText);
});

it.each([
  ['de-DE', '1.234,56\u00A0€'],
  ['fr-FR', '1\u202F234,56\u00A0€'],
  ['en-IE', '€1,234.56'],
  ['mr-IN', '€1,234.56'],
])('formats money in %s as %s', (tag, expectedText) => {
  expect(formatMoney(buildLocale(tag), 123456, 'EUR')).toBe(expectedText);
});

it.each([
  ['en-US', '8.8755%'],
  ['de-DE', '8,8755\u00A0%'],
])('formats a percentage in %s as %s', (tag, expectedText) => {
  expect(formatPercent(buildLocale(tag), 8.8755)).toBe(expectedText);
});

it.each([
  ['en-GB', 'dateTime', '9 Mar 2027, 17:05'],
  ['en-US', 'dateTime', 'Mar 9, 2027, 5:05\u00A0PM'],
  ['en-US', 'exactDayTime', 'Mar 9, 5:05:09\u00A0PM'],
  ['fr-FR', 'dayTime', 'mar. 9 mars, 17:05'],
  ['de-DE', 'dayTime', 'Di., 9. März, 17:05'],
  ['de-DE', 'weekday', 'Dienstag'],
  ['es-ES', 'month', 'marzo de 2027'],
] as const)('in %s formats pattern %s as %s', (tag, pattern, expectedText) => {
  const instantMs = Date.parse('2027-03-09T17:05:09Z');

  expect(formatInstant(buildLocale(tag), instantMs, pattern, 'UTC')).toBe(
    expectedText,
  );
});

it.each([
  ['00:30', false, '12:30\u00A0AM'],
  ['12:00', false, '12:00\u00A0PM'],
  ['07:00', true, '07:00'],
])(
  'formats %s with uses24HourClock=%s as %s',
  (clockTime, uses24HourClock, expectedText) => {
    const locale = buildLocale('en-US', {uses24HourClock});

    expect(formatClockTime(locale, clockTime)).toBe(expectedText);
  },
);

it.each([
  [45_000, 'vor einer Minute'],
  [44 * MINUTE_MS, 'vor 44 Minuten'],
  [45 * MINUTE_MS, 'vor einer Stunde'],
  [22 * HOUR_MS, 'vor einem Tag'],
  [60 * DAY_MS, 'vor 2 Monaten'],
  [400 * DAY_MS, 'vor einem Jahr'],
])('formats an age of %i ms in German as %s', (ageMs, expectedText) => {
  expect(formatAge(buildLocale('de-DE'), 0, ageMs)).toBe(expectedText);
});

describe('with usesMetricSystem=false', () => {
  const locale = buildLocale('en-US');

  it.each([
    [84, '280\u00A0ft'],
    [305, '0.2\u00A0mi'],
    [312_400, '194\u00A0mi'],
  ])('formats %i meters as %s', (distanceMeters, expectedText) => {
    expect(formatDistance(locale, distanceMeters)).toBe(expectedText);
  });

  it('rounds a range down to whole miles', () => {
    expect(formatRange(locale, 14_400)).toBe('8\u00A0mi');
  });

  it('formats a speed in mph', () => {
    expect(formatSpeed(locale, 24)).toBe('15\u00A0mph');
  });
});
