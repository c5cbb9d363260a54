import {sumBy} from 'es-toolkit';
import type {Receipt} from '../../domain/schemas/receipt';
import {getBookingsRef} from '../../functions/src/data/bookings';
import {getAllBikesQuery} from '../../functions/src/data/fleets';
import {getOutgoingMailRef} from '../../functions/src/data/mail';
import {
  getLedgerRef,
  getPaymentsRef,
  getReceiptsRef,
} from '../../functions/src/data/payments';
import {getRidesRef} from '../../functions/src/data/rides';
import {getUsersRef} from '../../functions/src/data/users';
import {readDocuments} from '../support/server/readDocuments';
import type {SoakContext} from './soakContext';

export type FinalState = Awaited<ReturnType<typeof loadFinalState>>;

export async function loadFinalState({server}: SoakContext) {
  const {firestore, cardProcessor} = server;
  const users = await readDocuments(getUsersRef(firestore));
  const ledgers = await Promise.all(
    users.map(({id}) => readDocuments(getLedgerRef(firestore, id))),
  );
  return {
    ...cardProcessor.getReport(),
    ledgerEntries: ledgers.flat(),
    bikes: await readDocuments(getAllBikesQuery(firestore)),
    rides: await readDocuments(getRidesRef(firestore)),
    bookings: await readDocuments(getBookingsRef(firestore)),
    receipts: await readDocuments(getReceiptsRef(firestore)),
    payments: await readDocuments(getPaymentsRef(firestore)),
    outgoingMail: await readDocuments(getOutgoingMailRef(firestore)),
  };
}

/** What the processor, the wallet and the unpaid balance have taken for `receipt`, less refunds. */
export function getPaidCents(state: FinalState, receipt: Receipt): number {
  const getCents = ({amountCents}: {amountCents: number}) => amountCents;
  const charges = state.charges.filter(({reference}) =>
    reference.startsWith(`${receipt.id}:`),
  );
  const refunds = state.refunds.filter(({chargeId}) =>
    charges.some(({id}) => id === chargeId),
  );
  const walletEntries = state.ledgerEntries.filter(
    ({receiptId, source}) => receiptId === receipt.id && source === 'wallet',
  );
  return (
    sumBy(charges, getCents) -
    sumBy([...refunds, ...walletEntries], getCents) +
    (receipt.isOutstanding ? receipt.cardCents - receipt.topUpCents : 0)
  );
}

/** The amount below the processor's minimum that was not charged. */
export function getWaivedCents(receipt: Receipt): number {
  return receipt.reversedAt === null
    ? receipt.waivedCents - sumBy(receipt.refunds, refund => refund.debtCents)
    : 0;
}
