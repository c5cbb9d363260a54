import type {HttpsError} from 'firebase-functions/https';
import type {PaymentAuthentication} from '../../../domain/callables/payments';
import {createRequestError} from '../core/requestError';

type ProcessorFailure =
  | {status: 'declined'; declineReason: string}
  | {status: 'invalid_token'}
  | {status: 'unknown'};

export type UnpaidOutcome =
  | {state: 'pending'}
  | {state: 'declined'; declineReason: string}
  | {state: 'requires_authentication'; authentication: PaymentAuthentication};

/** For the payer. After `authentication_required`, the app shows the page and repeats its request. */
export function createChargeRefusal(outcome: UnpaidOutcome): HttpsError {
  switch (outcome.state) {
    case 'pending':
      return createProcessorRefusal({status: 'unknown'});
    case 'declined':
      return createProcessorRefusal({...outcome, status: 'declined'});
    case 'requires_authentication':
      return createRequestError(
        'authentication_required',
        'The card processor returned status "requires_authentication"',
        {authentication: outcome.authentication},
      );
  }
}

export function createProcessorRefusal(failure: ProcessorFailure): HttpsError {
  switch (failure.status) {
    case 'declined':
      return createRequestError(
        'card_declined',
        'The card processor returned status "declined"',
        {declineReason: failure.declineReason},
      );
    case 'invalid_token':
      return createRequestError(
        'card_token_invalid',
        'The card processor returned status "invalid_token"',
      );
    case 'unknown':
      return createRequestError(
        'processor_timeout',
        'The card processor returned no valid response',
      );
  }
}
