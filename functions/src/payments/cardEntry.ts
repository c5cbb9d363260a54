import type {CallableInput, CallableOutput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {commitRateLimitUse} from '../core/rateLimit';
import {createProcessorRefusal} from './processorRefusal';

export async function createCardSession(
  dependencies: Dependencies,
  userId: string,
  {requestId}: CallableInput<'createCardSession'>,
): Promise<CallableOutput<'createCardSession'>> {
  await commitRateLimitUse(dependencies, 'cardSessions', userId);
  const returnUrl = getReturnUrl(dependencies);
  const response = await dependencies.cardProcessor.createCardSession(
    deriveDocumentId('cardSession', userId, requestId),
    {customerId: userId, returnUrl},
  );
  if (response.status !== 'approved') {
    throw createProcessorRefusal(response);
  }
  return {url: response.url, returnUrl};
}

/** The app intercepts the redirect of a processor's page to this URL. */
export function getReturnUrl({configuration}: Dependencies): string {
  return `${configuration.LINK_BASE_URL}/card-entry`;
}

export async function getCardProcessorName({
  configuration,
}: Dependencies): Promise<CallableOutput<'getCardProcessorName'>> {
  return {name: configuration.CARD_PROCESSOR_NAME};
}
