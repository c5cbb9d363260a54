import {mapValues, sortBy} from 'es-toolkit';
import {TEST_CARDS} from '../../dev/cardProcessor/testCards';
import {DAY_MS} from '../../domain/time';
import {type FinalState, getWaivedCents} from './finalState';
import {getLockLog, type SoakContext} from './soakContext';

/** The rows of the report that say how often each fault occurred. */
export function summarizeRun(
  context: SoakContext,
  {rides, bookings, receipts, payments, ledgerEntries}: FinalState,
): Record<string, string> {
  const lockActions = context.rides.flatMap(ride => getLockLog(context, ride));
  const outOfAreaRides = context.rides.filter(ride => ride.isOutOfArea);
  const paidPayments = payments.filter(({state}) => state === 'paid');
  const cardRefunds = receipts.flatMap(({refunds, paymentMethodLabel}) =>
    refunds
      .filter(({cardCents}) => cardCents > 0)
      .map(refund => ({...refund, cardLabel: paymentMethodLabel ?? ''})),
  );
  return {
    Rides: formatMatches(rides, {
      booked: ride => ride.bookingId !== null,
      by_invitees: ride => ride.payerUserId !== ride.userId,
      on_a_block_tariff: ride => ride.pricing.tariff !== null,
      with_no_report_allowance: ride => ride.reportAllowance === null,
      with_no_waiver_allowance: ride => ride.faultWaiver === null,
    }),
    'Ends out of area': formatMatches(outOfAreaRides, {
      with_no_confirmed_fee: ride => ride.confirmedFeeCents === 0,
    }),
    Bookings: formatMatches(bookings, {
      prepaid: booking => booking.payMode === 'prepaid',
      cancelled_or_declined: booking => booking.state === 'cancelled',
    }),
    'Lock actions': formatMatches(lockActions, {
      over_Bluetooth: entry => entry.transport === 'ble',
      by_hand: entry => entry.transport === 'manual',
    }),
    Receipts: formatMatches(receipts, {
      with_coupons: receipt => receipt.discountCents > 0,
      with_late_time: ({lines}) => lines.some(({kind}) => kind === 'late_time'),
      with_a_fee: ({lines}) =>
        lines.some(({kind}) => kind === 'out_of_area_fee'),
      waived_under_50: receipt => getWaivedCents(receipt) > 0,
      raised_to_50: receipt => receipt.topUpCents > 0,
    }),
    'Card charges': formatMatches(paidPayments, {
      confirmed_after_key_expiry: ({id, attemptStartedAt}) =>
        ledgerEntries.some(
          ({receiptId, type, source, createdAt}) =>
            receiptId === id &&
            type === 'charge' &&
            source === 'card' &&
            createdAt > attemptStartedAt + DAY_MS,
        ),
    }),
    'Card refunds': formatMatches(cardRefunds, {
      approved_after_two_days: ({cardLabel}) =>
        cardLabel.endsWith(TEST_CARDS.pendingRefund.slice(-4)),
      failed: refund => refund.hasFailed,
    }),
    ...Object.fromEntries(
      Object.entries(mapValues(context.countsByGroup, formatCounts)).sort(),
    ),
  };
}

/** "12: 5 prepaid, 2 cancelled" */
function formatMatches<Item>(
  items: Item[],
  predicatesByName: Record<string, (item: Item) => boolean>,
): string {
  const countsByName = mapValues(
    predicatesByName,
    predicate => items.filter(predicate).length,
  );
  return `${items.length}: ${formatCounts(countsByName)}`;
}

function formatCounts(countsByName: Record<string, number>): string {
  return sortBy(Object.entries(countsByName), [([, count]) => -count])
    .map(([name, count]) => `${count} ${name.replaceAll('_', ' ')}`)
    .join(', ');
}
