import type {PaymentMethod, PaymentMethodKind} from '../schemas/payment';

export const MAX_PAYMENT_METHOD_COUNT = 10;

export const PLATFORM_PAY_NAMES: Record<
  Exclude<PaymentMethodKind, 'card'>,
  string
> = {
  apple_pay: 'Apple Pay',
  google_pay: 'Google Pay',
};

/** "Visa •••• 4242", or "Apple Pay •••• 4242". */
export function formatPaymentMethod({
  kind,
  brand,
  last4,
}: PaymentMethod): string {
  const name = kind === 'card' ? brand : PLATFORM_PAY_NAMES[kind];
  return `${name} •••• ${last4}`;
}

/** A card is valid through the last day of its expiry month. */
export function isCardExpired(
  {expiryMonth, expiryYear}: Pick<PaymentMethod, 'expiryMonth' | 'expiryYear'>,
  nowMs: number,
): boolean {
  // Date.UTC counts months from 0, so expiryMonth selects the following month.
  return nowMs >= Date.UTC(expiryYear, expiryMonth);
}

/** The `token` parameter of the card page's return URL, or null when the rider left the page. */
export function parseCardEntryToken(returnUrl: string): string | null {
  return /[?&]token=([\w.~-]+)(?:$|[&#])/.exec(returnUrl)?.[1] ?? null;
}
