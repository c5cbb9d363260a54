import {parseBikeCode} from './bikeCode';

it.each([
  ['04217', '04217'],
  [' ab-12\n', 'AB-12'],
  ['04 217', '04217'],
])('parses the typed value %j as %s', (input, expectedCode) => {
  expect(parseBikeCode(input)).toBe(expectedCode);
});

it.each([
  'https://bikes.example/04217',
  'HTTPS://BIKES.EXAMPLE/RIDE/04217/',
  'https://bikes.example/04217?next=/home#top',
  'anyspoke://bike/04217',
])('takes the last path segment of %s', url => {
  expect(parseBikeCode(url)).toBe('04217');
});

it.each([
  ['a blank value', '  '],
  ['a URL without a path', 'https://bikes.example/?id=04217'],
  ['a Wi-Fi QR code', 'WIFI:S:Cafe;T:WPA;P:secret;;'],
  ['a relative path', '../04217'],
  ['a code of 65 characters', '1'.repeat(65)],
  ['an oversized URL', `https://bikes.example/${'a/'.repeat(1000)}04217`],
])('returns null for %s', (_description, input) => {
  expect(parseBikeCode(input)).toBeNull();
});
