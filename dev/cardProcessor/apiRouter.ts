import express from 'express';
import {isDeepStrictEqual} from 'node:util';
import {z} from 'zod';
import type {ProcessorEndpoint} from '../../functions/src/clients/cardProcessor';
import {DEVELOPMENT_SECRETS} from '../backend/serverEnvironment';
import type {FaultSelector, Operation} from './faults';
import {
  type ApiRequest,
  createCharge,
  createDecline,
  createRefund,
  createSession,
  saveToken,
  verifyMethod,
} from './operations';
import type {ProcessorState} from './processorState';

const DEFAULT_DECLINE_REASON = 'Insufficient funds.';

interface Route {
  endpoint: ProcessorEndpoint;
  operation: Operation;
  applyRequest(state: ProcessorState, request: ApiRequest): object;
}

const ROUTES: Route[] = [
  {
    endpoint: 'card-sessions',
    operation: 'session',
    applyRequest: createSession,
  },
  {endpoint: 'payment-methods', operation: 'save', applyRequest: saveToken},
  {endpoint: 'verifications', operation: 'verify', applyRequest: verifyMethod},
  {endpoint: 'charges', operation: 'charge', applyRequest: createCharge},
  {endpoint: 'refunds', operation: 'refund', applyRequest: createRefund},
];

export function createApiRouter(
  state: ProcessorState,
  selectFault: FaultSelector,
) {
  const router = express.Router().use(requireApiKey, express.json());

  for (const {endpoint, operation, applyRequest} of ROUTES) {
    router.post(`/${endpoint}`, (request, response) => {
      const idempotencyKey = request.header('Idempotency-Key') ?? '';
      const fault = selectFault({operation, idempotencyKey});
      if (fault?.kind === 'timeout') {
        return;
      }
      if (fault?.kind === 'server_error') {
        response.sendStatus(503);
        return;
      }

      const origin = `${request.protocol}://${request.host}`;
      const apiRequest = {body: request.body, idempotencyKey, origin};
      const {status, result} = getIdempotentResult(state, apiRequest, () =>
        fault?.kind === 'decline'
          ? createDecline(fault.declineReason ?? DEFAULT_DECLINE_REASON)
          : applyRequest(state, apiRequest),
      );
      if (fault?.kind === 'lost_reply') {
        response.destroy();
      } else {
        response.status(status).json(result);
      }
    });
  }
  return router;
}

function requireApiKey(
  request: express.Request,
  response: express.Response,
  next: express.NextFunction,
) {
  const expectedHeader = `Bearer ${DEVELOPMENT_SECRETS.CARD_PROCESSOR_KEY}`;
  if (request.header('Authorization') === expectedHeader) {
    next();
  } else {
    response.status(401).json({error: 'Invalid API key'});
  }
}

/** A repeated idempotency key returns the stored result without calling `getResult`. */
function getIdempotentResult(
  {requestsByIdempotencyKey}: ProcessorState,
  {body, idempotencyKey}: ApiRequest,
  getResult: () => object,
): {status: number; result: object} {
  if (idempotencyKey === '') {
    return {status: 400, result: {error: 'Missing Idempotency-Key header'}};
  }
  const stored = requestsByIdempotencyKey.get(idempotencyKey);
  if (stored) {
    return isDeepStrictEqual(stored.body, body)
      ? {status: 200, result: stored.result}
      : {
          status: 409,
          result: {error: 'Idempotency-Key was used with another body'},
        };
  }
  try {
    const result = getResult();
    requestsByIdempotencyKey.set(idempotencyKey, {body, result});
    return {status: 200, result};
  } catch (error) {
    if (error instanceof z.ZodError) {
      return {status: 400, result: {error: z.prettifyError(error)}};
    }
    throw error;
  }
}
