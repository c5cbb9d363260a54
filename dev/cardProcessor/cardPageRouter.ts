import express from 'express';
import {createProcessorId, type ProcessorState} from './processorState';
import {
  renderCardForm,
  renderExpiredSession,
  renderFramedReturn,
} from './renderCardPage';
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
    if (request.header('Sec-Fetch-Dest') === 'iframe') {
      response.send(renderFramedReturn(returnUrl.href));
    } else {
      response.redirect(303, returnUrl.href);
    }
  });
  return router;
}
