import {DEFAULT_LOCALE} from '../localization/locale';
import {formatBattery, isBatteryLow} from './battery';

it.each([
  [48.3, 13_700, '48% · about 13\u00A0km'],
  [48, null, '48%'],
  [null, 640, 'About 640\u00A0m'],
  [null, null, null],
])(
  'formats batteryPct %j and rangeMeters %j as %j',
  (batteryPct, rangeMeters, expectedText) => {
    expect(formatBattery(DEFAULT_LOCALE, {batteryPct, rangeMeters})).toBe(
      expectedText,
    );
  },
);

it.each([
  [19, true],
  [20, false],
  [null, false],
])('reports batteryPct %j as low: %s', (batteryPct, expectedValue) => {
  expect(isBatteryLow(batteryPct)).toBe(expectedValue);
});
