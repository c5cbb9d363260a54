import type {
  BookingDraft,
  BookingQuote,
} from '../../../domain/callables/bookings';
import type {Dependencies} from '../core/dependencies';
import {quoteCheckout} from '../payments/settlement';
import {countBookableBikes} from './capacity';
import {loadBookingOffer} from './loadBookingOffer';

export async function getBookingQuote(
  dependencies: Dependencies,
  userId: string,
  draft: BookingDraft,
): Promise<BookingQuote> {
  const {terms, fleet, pricing} = await loadBookingOffer(
    dependencies,
    userId,
    draft,
  );
  const [checkout, remainingCount] = await Promise.all([
    quoteCheckout(dependencies, userId, {
      subtotalCents: terms.priceCents,
      operator: terms.operator,
    }),
    countBookableBikes(dependencies, terms),
  ]);
  return {
    terms,
    checkout,
    remainingCount,
    pricing,
    outOfAreaFeeCents: fleet.outOfAreaFeeCents,
    requiresId: fleet.requiresId,
  };
}
