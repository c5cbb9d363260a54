import type {PlainTextKey, TextArguments, TextKey} from './catalogue';
import type {Locale} from './locale';

type ValidationKey = Extract<TextKey, `validation.${string}`>;

const ENCODED_MESSAGE_PREFIX = '["validation.';

/** The message of a zod issue. Schemas have no locale, so it holds the key and its parameters. */
export function encodeValidationMessage<Key extends ValidationKey>(
  key: Key,
  ...parameters: TextArguments<Key>
): string {
  return JSON.stringify([key, ...parameters]);
}

/** Returns any other message, such as a translated refusal, unchanged. */
export function translateValidationMessage(
  {t}: Locale,
  message: string,
): string {
  return message.startsWith(ENCODED_MESSAGE_PREFIX)
    ? t(...(JSON.parse(message) as [PlainTextKey]))
    : message;
}
