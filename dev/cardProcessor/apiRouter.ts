import express from 'express';
import {isDeepStrictEqual} from 'node:util';
import {z} from 'zod';
import {DAY_MS} from '../../domain/time';
import type {ProcessorEndpoint} from '../../functions/src/clients/cardProcessor';
import {DEVELOPMENT_SECRETS} from '../backend/serverEnvironment';
import {
  cancelAuthentication,
  createCharge,
  createRefund,
  findCharge,
  findRefund,
} from './chargeOperations';
import type {Fault, FaultSelector, Operation} from './faults';
import {
  type ApiRequest,
  createDecline,
  createSession,
  deleteToken,
  saveToken,
  verifyMethod,
} from './methodOperations';
import type {HttpResult, ProcessorState} from './processorState';

const DEFAULT_DECLINE_REASON = 'Insufficient funds.';
const IDEMPOTENCY_KEY_LIFETIME_MS = DAY_MS;
const SERVER_ERROR: HttpResult = {status: 503, body: {error: 'Server error'}};

interface Route {
  operation: Operation;
  applyRequest(state: ProcessorState, request: ApiRequest): object;
}

const ROUTES: Record<ProcessorEndpoint, Route> = {
  'card-sessions': {operation: 'session', applyRequest: createSession},
  'payment-methods': {operation: 'save', applyRequest: saveToken},
  'payment-method-deletions': {operation: 'delete', applyRequest: deleteToken},
  verifications: {operation: 'verify', applyRequest: verifyMethod},
  charges: {operation: 'charge', applyRequest: createCharge},
  'charge-lookups': {operation: 'lookup', applyRequest: findCharge},
  'authentication-cancellations': {
    operation: 'lookup',
    applyRequest: cancelAuthentication,
  },
  refunds: {operation: 'refund', applyRequest: createRefund},
  'refund-lookups': {operation: 'lookup', applyRequest: findRefund},
};

export function createApiRouter(
  state: ProcessorState,
  selectFault: FaultSelector,
  getCurrentTimeMs: () => number,
) {
  const router = express.Router().use(requireApiKey, express.json());

  for (const [endpoint, route] of Object.entries(ROUTES)) {
    router.post(`/${endpoint}`, (request, response) => {
      const idempotencyKey = request.header('Idempotency-Key') ?? '';
      const fault = selectFault({operation: route.operation, idempotencyKey});
      if (fault?.kind === 'timeout') {
        return;
      }
      if (fault?.kind === 'unavailable') {
        response.sendStatus(503);
        return;
      }

      const apiRequest = {
        body: request.body,
        idempotencyKey,
        origin: `${request.protocol}://${request.host}`,
        nowMs: getCurrentTimeMs(),
      };
      const {
        status,
        body,
        isReplayed = false,
      } = getIdempotentResult(state, apiRequest, () =>
        runRoute(state, route, apiRequest, fault),
      );
      if (fault?.kind === 'lost_reply') {
        response.destroy();
      } else {
        response
          .status(status)
          .set('Idempotent-Replayed', String(isReplayed))
          .json(body);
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

function runRoute(
  state: ProcessorState,
  {operation, applyRequest}: Route,
  request: ApiRequest,
  fault: Fault | null,
): HttpResult {
  if (fault?.kind === 'server_error') {
    return SERVER_ERROR;
  }
  // A `decline` fault on a look-up would report a wrong status for its charge.
  if (fault?.kind === 'decline' && operation !== 'lookup') {
    return {
      status: 200,
      body: createDecline(fault.declineReason ?? DEFAULT_DECLINE_REASON),
    };
  }
  const body = applyRequest(state, request);
  return fault?.kind === 'late_server_error'
    ? SERVER_ERROR
    : {status: 200, body};
}

/** For 24 hours, a repeated key returns the stored result, a 5xx included, without calling `getResult`. */
function getIdempotentResult(
  {requestsByIdempotencyKey}: ProcessorState,
  {body, idempotencyKey, nowMs}: ApiRequest,
  getResult: () => HttpResult,
): HttpResult & {isReplayed?: boolean} {
  if (idempotencyKey === '') {
    return {status: 400, body: {error: 'Missing Idempotency-Key header'}};
  }
  const stored = requestsByIdempotencyKey.get(idempotencyKey);
  if (stored && nowMs < stored.expiresAt) {
    return isDeepStrictEqual(stored.body, body)
      ? {...stored.result, isReplayed: true}
      : {
          status: 409,
          body: {error: 'Idempotency-Key was used with another body'},
        };
  }
  try {
    const result = getResult();
    const expiresAt = nowMs + IDEMPOTENCY_KEY_LIFETIME_MS;
    requestsByIdempotencyKey.set(idempotencyKey, {body, result, expiresAt});
    return result;
  } catch (error) {
    if (error instanceof z.ZodError) {
      return {status: 400, body: {error: z.prettifyError(error)}};
    }
    throw error;
  }
}
