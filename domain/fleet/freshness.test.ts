import {DEFAULT_LOCALE} from '../localization/locale';
import {DAY_MS} from '../time';
import {formatServiceAge, getFreshness} from './freshness';

const NOW_MS = Date.parse('2027-05-10T08:00:00Z');

it.each([
  [-0.5, 'green', 'Serviced today'],
  [0.9, 'green', 'Serviced today'],
  [1, 'green', 'Serviced 1 day ago'],
  [6.9, 'green', 'Serviced 6 days ago'],
  [7, 'amber', 'Serviced 7 days ago'],
  [30, 'amber', 'Serviced 30 days ago'],
  [31, 'red', 'Serviced 31 days ago'],
])(
  'shows a service %d days ago as %s, "%s"',
  (ageDays, expectedFreshness, expectedText) => {
    const lastServicedAt = NOW_MS - ageDays * DAY_MS;

    expect(getFreshness(lastServicedAt, NOW_MS)).toBe(expectedFreshness);
    expect(formatServiceAge(DEFAULT_LOCALE, lastServicedAt, NOW_MS)).toBe(
      expectedText,
    );
  },
);

it('shows an unknown service date as red', () => {
  expect(getFreshness(null, NOW_MS)).toBe('red');
  expect(formatServiceAge(DEFAULT_LOCALE, null, NOW_MS)).toBe(
    'Service date unknown',
  );
});
