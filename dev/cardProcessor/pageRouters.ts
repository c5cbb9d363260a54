import express from 'express';
import {createDecline} from './methodOperations';
import {createProcessorId, type ProcessorState} from './processorState';
import {
  renderAuthenticationForm,
  renderCardForm,
  renderExpiredSession,
  renderFramedReturn,
} from './renderPages';
import {findTestCard} from './testCards';

/** The hosted page on which a rider enters a card. */
export function createCardPageRouter(state: ProcessorState) {
  const router = express.Router().use(express.urlencoded());

  router.all('/:sessionId', (request, response) => {
    const session = state.sessionsById.get(request.params.sessionId);
    if (!session) {
      response.status(404).send(renderExpiredSession());
      return;
    }
    if (request.method !== 'POST') {
      response.send(renderCardForm());
      return;
    }
    const cardNumber = String(request.body?.cardNumber ?? '');
    const card = findTestCard(cardNumber);
    if (!card) {
      // Status 200, because the app treats an HTTP error as a page that failed to load.
      response.send(
        renderCardForm({cardNumber, error: 'Use one of the test cards below.'}),
      );
      return;
    }

    const token = createProcessorId('entry');
    state.cardsByEntryToken.set(token, {customerId: session.customerId, card});
    const returnUrl = new URL(session.returnUrl);
    returnUrl.searchParams.set('token', token);
    returnToApp(request, response, returnUrl.href);
  });
  return router;
}

/** The 3-D Secure page, on which a rider confirms or rejects a charge. */
export function createAuthenticationPageRouter(state: ProcessorState) {
  const router = express.Router().use(express.urlencoded());

  router.all('/:chargeId', (request, response) => {
    const {chargeId} = request.params;
    const record = state.chargeRecords.find(
      ({charge}) => charge.id === chargeId,
    );
    if (!record?.returnUrl) {
      response.status(404).send(renderExpiredSession());
      return;
    }
    const isOpen = record.result.status === 'requires_authentication';
    if (isOpen && request.method !== 'POST') {
      response.send(renderAuthenticationForm(record.charge));
      return;
    }
    if (isOpen) {
      record.result =
        request.body?.answer === 'confirm'
          ? {status: 'approved', chargeId}
          : createDecline('Your bank couldn’t confirm that it was you.');
    }
    returnToApp(request, response, record.returnUrl);
  });
  return router;
}

function returnToApp(
  request: express.Request,
  response: express.Response,
  returnUrl: string,
): void {
  if (request.header('Sec-Fetch-Dest') === 'iframe') {
    response.send(renderFramedReturn(returnUrl));
  } else {
    response.redirect(303, returnUrl);
  }
}
