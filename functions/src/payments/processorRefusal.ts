import type {HttpsError} from 'firebase-functions/https';
import {createRequestError} from '../core/requestError';

type ProcessorFailure =
  | {status: 'declined'; declineReason: string}
  | {status: 'invalid_token'}
  | {status: 'unknown'};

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
        'The card processor issued no such token to this user',
      );
    case 'unknown':
      return createRequestError(
        'processor_timeout',
        'The card processor returned no valid response',
      );
  }
}
