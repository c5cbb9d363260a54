import {getEmergencyNumber, parseSupportPhone} from './phoneNumbers';

it.each([
  ['911', 'America/Los_Angeles'],
  ['911', 'America/Toronto'],
  ['911', 'America/Montreal'],
  ['911', 'US/Pacific'],
  ['911', 'America/Santo_Domingo'],
  ['192', 'America/Sao_Paulo'],
  ['112', 'Europe/Brussels'],
  ['112', 'Europe/Berlin'],
  ['112', 'Europe/Stockholm'],
  ['112', 'Europe/Zagreb'],
  ['113', 'Europe/Oslo'],
  ['999', 'Europe/London'],
  ['119', 'Asia/Tokyo'],
  ['995', 'Asia/Singapore'],
  ['000', 'Australia/Sydney'],
  ['111', 'Pacific/Auckland'],
  ['112', 'UTC'],
])('returns the emergency number %s for %s', (expectedNumber, timezone) => {
  expect(getEmergencyNumber(timezone)).toBe(expectedNumber);
});

it.each([
  ['+1 (503) 555-0177', '+15035550177'],
  ['Tel: +44 (0)20 7946 0123', '+442079460123'],
  ['(503) 555-0177', '5035550177'],
  ['+1-888-BIKE-345', null],
  ['**21*5035550177#', null],
  ['https://bikes.example/123', null],
])('parses the supportPhone %s to %s', (text, expectedNumber) => {
  expect(parseSupportPhone(text)).toBe(expectedNumber);
});
