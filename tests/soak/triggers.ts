import {deliverMail} from '../../functions/src/mail/outbox';
import {applyAdjustment} from '../../functions/src/payments/applyAdjustment';
import {chargeNewPayment} from '../../functions/src/payments/chargePayment';
import {sendCardRefund} from '../../functions/src/payments/sendCardRefund';
import {retryOnContention} from '../support/server/retryOnContention';
import {createRandomSource} from './random';
import type {SoakContext} from './soakContext';

const REDELIVERY_RATE = 0.1;

/** A new document has a positive `dueField`, which keeps each listener's result small. */
const CREATION_TRIGGERS = [
  {path: 'payments', dueField: 'reconcileAt', handler: chargeNewPayment},
  {path: 'cardRefunds', dueField: 'reconcileAt', handler: sendCardRefund},
  {path: 'outgoingMail', dueField: 'nextAttemptAt', handler: deliverMail},
  {path: 'adjustments', dueField: null, handler: applyAdjustment},
];

/** Calls the creation triggers in this process, at least once for each document. */
export function startTriggers(context: SoakContext) {
  const {dependencies, firestore} = context.server;
  const random = createRandomSource(context.options.seed, 'triggers');
  const deliveries: Promise<unknown>[] = [];
  const errors: unknown[] = [];
  const recordError = (error: unknown) => errors.push(error);

  async function deliverEvent(callHandler: () => Promise<unknown>) {
    await retryOnContention(callHandler);
    if (random.drawBoolean(REDELIVERY_RATE)) {
      await retryOnContention(callHandler);
    }
  }

  const subscriptions = CREATION_TRIGGERS.map(({path, dueField, handler}) => {
    const collection = firestore.collection(path);
    const query = dueField ? collection.where(dueField, '>', 0) : collection;
    return query.onSnapshot(snapshot => {
      for (const {type, doc} of snapshot.docChanges()) {
        if (type === 'added') {
          const delivery = deliverEvent(() => handler(dependencies, doc.id));
          deliveries.push(delivery.catch(recordError));
        }
      }
    }, recordError);
  });

  return {
    /** Rejects with the first error of a trigger or a listener. */
    async waitUntilIdle(): Promise<void> {
      while (deliveries.length > 0) {
        await deliveries.shift();
      }
      if (errors.length > 0) {
        throw errors[0];
      }
    },
    stopListeners: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}
