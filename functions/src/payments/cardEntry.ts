import type {CallableInput, CallableOutput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {createProcessorRefusal} from './processorRefusal';

export async function createCardSession(
  {cardProcessor, configuration}: Dependencies,
  userId: string,
  {requestId}: CallableInput<'createCardSession'>,
): Promise<CallableOutput<'createCardSession'>> {
  const returnUrl = `${configuration.LINK_BASE_URL}/card-entry`;
  const response = await cardProcessor.createCardSession(
    deriveDocumentId('cardSession', userId, requestId),
    {customerId: userId, returnUrl},
  );
  if (response.status !== 'approved') {
    throw createProcessorRefusal(response);
  }
  return {url: response.url, returnUrl};
}

export async function getCardProcessorName({
  configuration,
}: Dependencies): Promise<CallableOutput<'getCardProcessorName'>> {
  return {name: configuration.CARD_PROCESSOR_NAME};
}
