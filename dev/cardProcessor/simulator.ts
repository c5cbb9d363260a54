import express from 'express';
import {createApiRouter} from './apiRouter';
import {getRefundStatus} from './chargeOperations';
import {createFaultInjector, type FaultRule, faultRuleSchema} from './faults';
import {
  createAuthenticationPageRouter,
  createCardPageRouter,
} from './pageRouters';
import {type Charge, createProcessorState, type Refund} from './processorState';

export interface ProcessorReport {
  /** The approved charges and refunds. */
  charges: Charge[];
  refunds: Refund[];
  /** The cards that have a reusable token. */
  savedCards: {customerId: string; last4: string}[];
  faultRules: FaultRule[];
}

/** An in-memory card processor. `simulatorClient.ts` reaches the same controls over HTTP. */
export function createCardProcessorSimulator(getCurrentTimeMs: () => number) {
  const state = createProcessorState();
  const {selectFault, getFaultRules, ...faultControls} = createFaultInjector();

  function getReport(): ProcessorReport {
    const nowMs = getCurrentTimeMs();
    return {
      charges: state.chargeRecords
        .filter(record => record.result.status === 'approved')
        .map(record => record.charge),
      refunds: state.refundRecords
        .filter(record => getRefundStatus(record, nowMs) === 'approved')
        .map(record => record.refund),
      savedCards: [...state.cardsByReusableToken.values()].map(
        ({customerId, card}) => ({customerId, last4: card.number.slice(-4)}),
      ),
      faultRules: getFaultRules(),
    };
  }

  const app = express()
    .use('/v1', createApiRouter(state, selectFault, getCurrentTimeMs))
    .use('/card-entry', createCardPageRouter(state))
    .use('/authentication', createAuthenticationPageRouter(state))
    .get('/simulator/state', (_request, response) => {
      response.json(getReport());
    })
    .post('/simulator/faults', express.json(), (request, response) => {
      faultControls.setFault(faultRuleSchema.parse(request.body));
      response.sendStatus(204);
    })
    .delete('/simulator/faults', (_request, response) => {
      faultControls.clearFaults();
      response.sendStatus(204);
    })
    .post('/simulator/reset', (_request, response) => {
      Object.assign(state, createProcessorState());
      faultControls.clearFaults();
      response.sendStatus(204);
    });

  return {app, getReport, ...faultControls};
}
