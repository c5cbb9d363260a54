import {compact} from 'es-toolkit';
import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../limits';
import {encodeValidationMessage} from '../localization/validationMessage';
import {hasVisibleText, normalizeLine} from '../schemas/typedText';
import type {BillingDetails} from '../schemas/user';

// firestore.rules has the same limits.
const MAX_ADDRESS_LENGTH = 300;
const MAX_TAX_ID_LENGTH = 50;

export const billingFormSchema = z
  .object({
    name: createFieldSchema(MAX_NAME_LENGTH, normalizeLine),
    address: createFieldSchema(MAX_ADDRESS_LENGTH, normalizeLines),
    taxId: createFieldSchema(MAX_TAX_ID_LENGTH, normalizeLine),
  })
  .refine(
    ({name, address, taxId}) =>
      hasVisibleText(name) || name + address + taxId === '',
    {
      path: ['name'],
      message: encodeValidationMessage('validation.billingNameRequired'),
    },
  );

/** Null when every field is empty. */
export function createBillingDetails({
  name,
  address,
  taxId,
}: z.output<typeof billingFormSchema>): BillingDetails | null {
  return name === ''
    ? null
    : {name, address: address || null, taxId: taxId || null};
}

function createFieldSchema(
  maxLength: number,
  normalizeText: (text: string) => string,
) {
  return z
    .string()
    .overwrite(normalizeText)
    .max(maxLength, encodeValidationMessage('validation.tooLong', {maxLength}));
}

function normalizeLines(text: string): string {
  return compact(text.split(/[\n\r\u2028\u2029]/).map(normalizeLine)).join(
    '\n',
  );
}
