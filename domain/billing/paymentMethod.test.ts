import {isCardExpired, parseCardEntryToken} from './paymentMethod';

it.each([
  ['2027-12-31T23:59:59Z', false],
  ['2028-01-01T00:00:00Z', true],
])(
  'reports at %s that a card valid through 12/27 is expired: %s',
  (instant, isExpired) => {
    expect(
      isCardExpired({expiryMonth: 12, expiryYear: 2027}, Date.parse(instant)),
    ).toBe(isExpired);
  },
);

it.each([
  ['https://links.example/card-entry?token=entry_a-1', 'entry_a-1'],
  ['https://links.example/card-entry?locale=en&token=abc#done', 'abc'],
  ['https://links.example/card-entry?csrf_token=abc', null],
  ['https://links.example/card-entry', null],
])('parses the token of %s as %s', (returnUrl, expectedToken) => {
  expect(parseCardEntryToken(returnUrl)).toBe(expectedToken);
});
