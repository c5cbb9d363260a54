import {buildLocale} from '../../tests/support/builders/locale';
import {getFailureMessage} from './failureMessages';

const locale = buildLocale('de-DE');

it.each([
  [{reason: 'bike_unavailable'}, 'Rad nicht verfügbar.'],
  [{reason: 'lock_closes_by_hand'}, 'Drücke das Schloss zu, bis es einrastet.'],
  [
    {reason: 'code_incorrect', remainingCount: 2},
    'Der Code stimmt nicht. Noch 2 Versuche.',
  ],
  [
    {reason: 'booking_capacity_exceeded', remainingCount: 0},
    'Zu dieser Zeit ist kein Rad dieses Typs mehr frei. Probiere eine andere Zeit oder einen anderen Typ.',
  ],
  [
    {reason: 'rate_limited', retryAfterSeconds: 61},
    'Zu viele Versuche. Versuche es in 2 Minuten erneut.',
  ],
])('translates %j', (failure, expectedMessage) => {
  expect(getFailureMessage(locale, failure)).toBe(expectedMessage);
});

it("keeps the processor's declineReason as written", () => {
  const failure = {reason: 'card_declined', declineReason: 'Card expired.'};

  expect(getFailureMessage(locale, failure)).toBe(
    'Die Karte wurde abgelehnt. Card expired.',
  );
});

it('returns the message of `unexpected` for an unknown reason', () => {
  expect(getFailureMessage(locale, {reason: 'added_later'})).toBe(
    'Etwas ist schiefgelaufen. Versuche es erneut.',
  );
});
