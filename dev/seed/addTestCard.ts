import assert from 'node:assert';
import {randomUUID} from 'node:crypto';
import {parseCardEntryToken} from '../../domain/billing/paymentMethod';
import type {Dependencies} from '../../functions/src/core/dependencies';
import {createCardSession} from '../../functions/src/payments/cardEntry';
import {savePaymentMethod} from '../../functions/src/payments/savePaymentMethod';
import {submitCardForm} from '../cardProcessor/submitCardForm';

/** Enters `cardNumber` on the processor's page, and returns the token that the page issues. */
export async function enterTestCard(
  dependencies: Dependencies,
  userId: string,
  cardNumber: string,
): Promise<string> {
  const {url} = await createCardSession(dependencies, userId, {
    requestId: randomUUID(),
  });
  const token = parseCardEntryToken(await submitCardForm(url, cardNumber));
  assert(token, 'The return URL has no token parameter');
  return token;
}

/** Saves the card as the user's default, and returns its payment method id. */
export async function addTestCard(
  dependencies: Dependencies,
  userId: string,
  cardNumber: string,
): Promise<string> {
  const {paymentMethodId} = await savePaymentMethod(dependencies, userId, {
    requestId: randomUUID(),
    kind: 'card',
    token: await enterTestCard(dependencies, userId, cardNumber),
  });
  return paymentMethodId;
}
