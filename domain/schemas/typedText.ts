import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../limits';
import {encodeValidationMessage} from '../localization/validationMessage';

// Control and format characters, and the Hangul fillers, which are letters without a glyph.
// U+200C and U+200D stay, because Persian and Indic spelling needs them.
const INVISIBLE_PATTERN =
  /(?!\u200C|\u200D|\s)[\p{Cc}\p{Cf}\u115F\u1160\u3164\uFFA0]/gu;

/** Removes invisible characters, and replaces each run of whitespace with one space. */
export function normalizeLine(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '').replace(/\s+/g, ' ').trim();
}

export function hasVisibleText(text: string): boolean {
  return /[^\s\p{Cf}]/u.test(normalizeLine(text));
}

/** A typed or pasted name, which needs at least one letter of any script. */
export function createNameSchema(emptyMessage: string) {
  return z
    .string()
    .overwrite(normalizeLine)
    .max(
      MAX_NAME_LENGTH,
      encodeValidationMessage('validation.tooLong', {
        maxLength: MAX_NAME_LENGTH,
      }),
    )
    .refine(name => /\p{L}/u.test(name), emptyMessage);
}
