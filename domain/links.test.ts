import {formatAppUrl, parseLink} from './links';

it.each([
  ['anyspoke://ride', {kind: 'ride'}],
  ['https://links.example/bike/04217', {kind: 'bike', id: '04217'}],
  ['anyspoke://bike/SW%201002', {kind: 'bike', id: 'SW 1002'}],
  ['anyspoke://booking/abc123', {kind: 'booking', id: 'abc123'}],
  ['https://links.example/invite/abc123/', {kind: 'invite', id: 'abc123'}],
  [
    'https://links.example/prefix/invite/abc123?utm=mail#top',
    {kind: 'invite', id: 'abc123'},
  ],
])('parses %s', (url, expected) => {
  expect(parseLink(url)).toEqual(expected);
});

it.each([
  '',
  'anyspoke://unknown',
  'anyspoke://invite',
  'anyspoke://bike/%3Cb%3E',
  'anyspoke://ticket/..%2Fusers',
])('returns null for "%s"', url => {
  expect(parseLink(url)).toBeNull();
});

it('formats a target as a URL with the app scheme', () => {
  expect(formatAppUrl({kind: 'ticket', id: 'abc123'})).toBe(
    'anyspoke://ticket/abc123',
  );
});

it('encodes a space in a bike code', () => {
  expect(formatAppUrl({kind: 'bike', id: 'SW 1002'})).toBe(
    'anyspoke://bike/SW%201002',
  );
});
