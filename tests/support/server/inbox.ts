import {waitUntil} from '../waitUntil';
import type {TestBackend} from './backend';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments?: {contentType: string; filename?: string; content: Buffer}[];
}

/** The newest message to `recipient` whose subject matches. */
export function waitForMail(
  backend: TestBackend,
  recipient: string,
  subjectPattern = /./,
): Promise<ReceivedMail> {
  return waitUntil(async () =>
    (await backend.readMail()).findLast(
      ({to, subject}) => to === recipient && subjectPattern.test(subject),
    ),
  );
}
