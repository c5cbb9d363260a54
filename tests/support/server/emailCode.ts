import type {TestBackend} from './backend';
import {waitForMail} from './inbox';

const CODE_SUBJECT_PATTERN = /^(\d{6}) .*Anyspoke/;

export function parseEmailCode(subject = ''): string {
  const code = CODE_SUBJECT_PATTERN.exec(subject)?.[1];
  if (!code) {
    throw new Error(`No code in subject "${subject}"`);
  }
  return code;
}

/** The newest code that the local inbox holds for `email`. */
export async function waitForEmailCode(
  backend: TestBackend,
  email: string,
): Promise<string> {
  const {subject} = await waitForMail(backend, email, CODE_SUBJECT_PATTERN);
  return parseEmailCode(subject);
}

/** A well-formed code that differs from `code`, and for each `offset` from the others. */
export function getIncorrectCode(code: string, offset = 1): string {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}
