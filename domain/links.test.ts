import {formatAppUrl, parseLink} from './links';

it.each([
  ['anyspoke://ride', {kind: 'ride'}],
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
  'anyspoke://ticket/..%2Fusers',
])('returns null for "%s"', url => {
  expect(parseLink(url)).toBeNull();
});

it('formats a target as a URL with the app scheme', () => {
  expect(formatAppUrl({kind: 'ticket', id: 'abc123'})).toBe(
    'anyspoke://ticket/abc123',
  );
});
