import {buildFleet} from '../support/builders/fleet';
import {drawFault, type FaultSource} from './faults';
import type {SoakContext, SoakFleet} from './soakContext';

const EDIT_RATE = 0.15;

/** Edits a fleet that has a ride in progress. Call it between steps, so that the terms of each start are known. */
export async function editFleet(
  source: FaultSource,
  fleet: SoakFleet,
): Promise<void> {
  const {context} = source;
  const hasRide = context.rides.some(
    ride => ride.fleet === fleet && ride.leftAt === Infinity,
  );
  const edit = drawFault(
    source,
    'Operator edits mid-ride',
    ['new_price_and_tax', 'invalid_documents', 'bikes_set_available'],
    hasRide ? EDIT_RATE : 0,
  );
  if (edit === 'new_price_and_tax') {
    const {operator, pricing} = fleet;
    fleet.operator = {...operator, taxRatePct: operator.taxRatePct + 0.25};
    fleet.pricing = {...pricing, unlockFeeCents: pricing.unlockFeeCents + 1};
    await writeTerms(context, fleet, {isValid: true});
  } else if (edit === 'invalid_documents') {
    fleet.invalidTimesMs.push(context.getCurrentTimeMs());
    await writeTerms(context, fleet, {isValid: false});
  } else if (edit === 'bikes_set_available') {
    const {docs} = await context.server.firestore
      .collection(`fleets/${fleet.id}/bikes`)
      .where('status', '==', 'in_use')
      .get();
    await Promise.all(docs.map(({ref}) => ref.update({status: 'available'})));
  }
}

/** Reverts the `invalid_documents` edit of the current step. */
export async function restoreFleet(
  context: SoakContext,
  fleet: SoakFleet,
): Promise<void> {
  if (fleet.invalidTimesMs.includes(context.getCurrentTimeMs())) {
    await writeTerms(context, fleet, {isValid: true});
  }
}

function writeTerms(
  {server: {firestore}}: SoakContext,
  {id, operator, pricing}: SoakFleet,
  {isValid}: {isValid: boolean},
) {
  return firestore
    .batch()
    .update(firestore.doc(`operators/${operator.id}`), {
      taxRatePct: isValid ? operator.taxRatePct : -1,
    })
    .update(firestore.doc(`fleets/${id}/pricing/ebike`), {
      unlockFeeCents: isValid ? pricing.unlockFeeCents : 'free',
    })
    .update(firestore.doc(`fleets/${id}`), {
      boundary: isValid ? buildFleet().boundary : null,
    })
    .commit();
}
