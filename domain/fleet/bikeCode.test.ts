import {
  getCodeSpellings,
  isSameCode,
  parseBikeCode,
  selectBestMatches,
} from './bikeCode';

it.each([
  ['04217', '04217'],
  [' ab-12\n', 'AB-12'],
  ['04 217', '04217'],
  ['#01007', '01007'],
  ['０４２１７', '04217'],
  ['SW\u20131002\u200B', 'SW-1002'],
])('parses the typed value %j as %s', (input, expectedCode) => {
  expect(parseBikeCode(input)).toBe(expectedCode);
});

it.each([
  'https://bikes.example/04217',
  'HTTPS://BIKES.EXAMPLE/RIDE/04217/',
  'https://bikes.example/04217?next=/home#top',
  'anyspoke://bike/04217',
  'bikes.example/04217',
  'https://bikes.example/?n=04217',
  'https://bikes.example/ride?lang=en&n=%2304217',
  'https://bikes.example/?x=%E0%A4%A&n=04217',
  'https://bikes.example/#/bike/04217',
])('reads 04217 from %s', url => {
  expect(parseBikeCode(url)).toBe('04217');
});

it.each([
  ['a blank value', '  '],
  ['a URL with only a host', 'https://bikes.example/'],
  ['a Wi-Fi QR code', 'WIFI:S:Cafe;T:WPA;P:secret;;'],
  ['a relative path', '../04217'],
  ['a code of 65 characters', '1'.repeat(65)],
  ['an oversized URL', `https://bikes.example/${'a/'.repeat(1000)}04217`],
])('returns null for %s', (_description, input) => {
  expect(parseBikeCode(input)).toBeNull();
});

describe('getCodeSpellings', () => {
  it.each([
    ['sw 1002', 'SW-1002'],
    ['sw1002', 'SW-1002'],
    ['SW-1002', 'sw1002'],
    ['sw 1oo2', 'SW-1002'],
    ['sw 12', 'SW-0012'],
    ['bo1oo2', 'BO-1002'],
    ['1007', '01007'],
    ['#01007', '01007'],
    ['0001007', '1007'],
    ['O4217', '04217'],
    ['04-217', '04217'],
    ['abcdef', 'ABC-DEF'],
    ['a1b 2c3', 'A1B-2C3'],
    ['aB3xZ', 'aB3xZ'],
    ['https://bikes.example/v2?n=04217', '04217'],
  ])('expands %j to include %j', (input, qrCode) => {
    expect(getCodeSpellings(input)).toContain(qrCode);
  });

  it('returns at most 30 spellings', () => {
    expect(getCodeSpellings('a1'.repeat(32))).toHaveLength(30);
  });

  it('does not pad a secondary value of a URL', () => {
    expect(getCodeSpellings('https://bikes.example/04217?v=2')).not.toContain(
      '00002',
    );
  });
});

describe('selectBestMatches', () => {
  const matches = [{qrCode: '01007'}, {qrCode: '1007'}, {qrCode: '10-07'}];

  it.each([
    ['1007', ['1007']],
    ['10 07', ['1007', '10-07']],
    ['001007', ['01007', '1007', '10-07']],
    ['https://bikes.example/01007?station=1007', ['01007']],
  ])('selects for %j the codes %j', (input, expectedCodes) => {
    expect(selectBestMatches(input, matches).map(({qrCode}) => qrCode)).toEqual(
      expectedCodes,
    );
  });
});

it('does not treat a code with other leading zeros as the same code', () => {
  expect(isSameCode('1007', '01007')).toBe(false);
});
