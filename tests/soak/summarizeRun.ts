import {SERVICE_NAMES} from './faults';
import {type FinalState, getLockLog} from './finalState';
import type {SoakContext} from './soakContext';

/** The rows of the report that say what the run exercised. */
export function summarizeRun(
  context: SoakContext,
  {rides, bookings, receipts, charges, refunds, outgoingMail}: FinalState,
): Record<string, string> {
  const {getCount} = context;
  const lockActions = context.rides.flatMap(ride => getLockLog(context, ride));
  return {
    Rides: `${formatCounts(rides, {
      booked: ride => ride.bookingId !== null,
      'by invitees': ride => ride.payerUserId !== ride.userId,
      'never unlocked': ride => ride.state === 'failed',
    })}, ${getCount('unsynced rides')} never synced`,
    Bookings: formatCounts(bookings, {
      prepaid: booking => booking.payMode === 'prepaid',
      'cancelled or declined': booking => booking.state === 'cancelled',
    }),
    'Lock actions': formatCounts(lockActions, {
      'over Bluetooth': entry => entry.transport === 'ble',
      pauses: entry => entry.action === 'pause',
    }),
    Receipts: formatCounts(receipts, {
      'with coupons': receipt => receipt.discountCents > 0,
      'with credit': receipt => receipt.walletCents > 0,
      'with late time': ({lines}) =>
        lines.some(line => line.kind === 'late_time'),
      'with a fee': ({lines}) =>
        lines.some(line => line.kind === 'out_of_area_fee'),
      unpaid: receipt => receipt.isOutstanding,
    }),
    'Reservations, charges, refunds, emails': `${getCount('reservations')}, ${charges.length}, ${refunds.length}, ${outgoingMail.length}`,
    Requests: `${getCount('requests')}: ${getCount('repeated requests')} repeated, ${getCount('refusals')} refused, ${getCount('aborted calls')} aborted by contention`,
    ...Object.fromEntries(
      SERVICE_NAMES.map(name => [
        `${name} calls`,
        `${getCount(`${name} calls`)}: ${getCount(`${name} failures`)} failed, ${getCount(`${name} lost replies`)} lost their reply`,
      ]),
    ),
  };
}

/** "12: 5 prepaid, 2 cancelled" */
function formatCounts<Item>(
  items: Item[],
  predicatesByLabel: Record<string, (item: Item) => boolean>,
): string {
  const counts = Object.entries(predicatesByLabel).map(
    ([label, predicate]) => `${items.filter(predicate).length} ${label}`,
  );
  return `${items.length}: ${counts.join(', ')}`;
}
