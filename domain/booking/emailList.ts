import {encodeValidationMessage} from '../localization/validationMessage';
import {emailSchema, textSchema} from '../schemas/common';

/** A quoted display name, which may contain separators, before its address. */
const QUOTED_NAME_PATTERN = /"[^"<>]*"\s*(?=<)/g;
const SEPARATOR_PATTERN = /[\s,;]+/;
const ENCLOSING_PUNCTUATION_PATTERN = /^[<("']*(mailto:)?|[>)"'.]+$/gi;

interface EmailList {
  /** Trimmed, lower-cased and without duplicates, in the order of `text`. */
  emails: string[];
  invalidEntries: string[];
}

/** Parses a typed address list, or one pasted from a mail client. */
function parseEmailList(text: string): EmailList {
  const entries = text
    .replace(QUOTED_NAME_PATTERN, '')
    .replace(/([^<>;\n]*)<([^<>]*)>/g, removeDisplayName)
    .split(SEPARATOR_PATTERN)
    .map(entry => entry.replace(ENCLOSING_PUNCTUATION_PATTERN, ''))
    .filter(entry => entry !== '');
  const emails = new Set<string>();
  const invalidEntries: string[] = [];
  for (const entry of entries) {
    const email = emailSchema.safeParse(entry).data;
    if (email === undefined) {
      invalidEntries.push(entry);
    } else {
      emails.add(email);
    }
  }
  return {emails: [...emails], invalidEntries};
}

/** A form field that holds a list of addresses. */
export const emailListSchema = textSchema.transform((text, context) => {
  const {emails, invalidEntries} = parseEmailList(text);
  const [entry] = invalidEntries;
  if (entry) {
    context.addIssue(
      encodeValidationMessage('validation.emailEntryInvalid', {entry}),
    );
  }
  return emails;
});

/** Of the text before "<address>", keeps the words that are addresses themselves. */
function removeDisplayName(_match: string, prefix: string, address: string) {
  const precedingAddresses = prefix
    .split(SEPARATOR_PATTERN)
    .filter(word => word.includes('@'));
  return ` ${[...precedingAddresses, address].join(' ')} `;
}
