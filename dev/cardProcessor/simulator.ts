import express from 'express';
import {createApiRouter} from './apiRouter';
import {createCardPageRouter} from './cardPageRouter';
import {createFaultInjector, type FaultRule, faultRuleSchema} from './faults';
import {type Charge, createProcessorState, type Refund} from './processorState';

export interface ProcessorReport {
  charges: Charge[];
  refunds: Refund[];
  faultRules: FaultRule[];
}

/** An in-memory card processor. `simulatorClient.ts` reaches the same controls over HTTP. */
export function createCardProcessorSimulator() {
  const state = createProcessorState();
  const {selectFault, getFaultRules, ...faultControls} = createFaultInjector();

  function getReport(): ProcessorReport {
    const {charges, refunds} = state;
    return {charges, refunds, faultRules: getFaultRules()};
  }

  const app = express()
    .use('/v1', createApiRouter(state, selectFault))
    .use('/card-entry', createCardPageRouter(state))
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
