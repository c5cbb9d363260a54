import {
  type CountryCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import {z} from 'zod';
import {encodeValidationMessage} from '../localization/validationMessage';
import {createNameSchema} from '../schemas/typedText';

const MAX_PHONE_INPUT_LENGTH = 50;
const INVALID_PHONE_MESSAGE = encodeValidationMessage(
  'validation.phoneInvalid',
);

/** The output's `phone` is E.164 or null. A number without a country code is read in the region of `languageTag`. */
export function createContactInfoSchema(languageTag: string) {
  return z.object({
    name: createNameSchema(encodeValidationMessage('validation.nameRequired')),
    phone: z
      .string()
      .trim()
      .max(MAX_PHONE_INPUT_LENGTH, INVALID_PHONE_MESSAGE)
      .transform((text, context) => {
        if (text === '') {
          return null;
        }
        const phone = parsePhoneNumberFromString(
          text,
          getCountryCode(languageTag),
        );
        if (!phone?.isValid()) {
          context.addIssue({code: 'custom', message: INVALID_PHONE_MESSAGE});
          return z.NEVER;
        }
        return phone.format('E.164');
      }),
  });
}

/** "+15035550142" → "+1 503 555 0142". */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** "zh-Hant-TW" → "TW". */
function getCountryCode(languageTag: string): CountryCode | undefined {
  return languageTag.split('-').find(subtag => isSupportedCountry(subtag));
}
