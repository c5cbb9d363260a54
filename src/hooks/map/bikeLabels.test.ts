import {buildFleet, buildZone} from '../../../tests/support/builders/fleet';
import {buildLocale} from '../../../tests/support/builders/locale';
import {formatClosedStatus, formatZoneRule} from './bikeLabels';

const MONDAY_MS = Date.parse('2027-05-10T08:00:00Z');

it.each([
  ['en', 'Closed · next open Tue 13:00'],
  ['en-US', 'Closed · next open Tue 1:00\u00A0PM'],
  ['de-AT', 'Geschlossen · öffnet Di. 13:00'],
])('formats the next opening time for %s', (languageTag, expectedText) => {
  const locale = buildLocale(languageTag);
  const fleet = buildFleet({
    hours: [{weekday: 2, open: '13:00', close: '20:00'}],
  });

  expect(formatClosedStatus(locale, fleet, MONDAY_MS)).toBe(expectedText);
});

it.each([
  ['en-US', 'Slow zone, 9\u00A0mph'],
  ['de-AT', 'Langsamfahrzone, 15\u00A0km/h'],
])('formats a speed limit for %s', (languageTag, expectedText) => {
  const zone = buildZone({kind: 'slow', speedLimitKph: 15});

  expect(formatZoneRule(buildLocale(languageTag), zone)).toBe(expectedText);
});
