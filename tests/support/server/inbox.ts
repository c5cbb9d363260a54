import {waitUntil} from '../waitUntil';
import type {TestBackend} from './backend';

interface ReceivedMail {
  to: {address: string}[];
  subject: string;
  text: string;
  html: string;
  read: boolean;
}

/** The messages that have arrived since `resetBackend`, oldest first. */
async function readInbox(
  {addresses}: TestBackend,
  recipient: string,
): Promise<ReceivedMail[]> {
  const response = await fetch(`${addresses.inboxUrl}/email`);
  const messages: ReceivedMail[] = await response.json();
  return messages.filter(({to, read}) => !read && to[0]?.address === recipient);
}

/** The newest message to `recipient` whose subject matches. */
export function waitForMail(
  backend: TestBackend,
  recipient: string,
  subjectPattern = /./,
): Promise<ReceivedMail> {
  return waitUntil(async () =>
    (await readInbox(backend, recipient)).findLast(({subject}) =>
      subjectPattern.test(subject),
    ),
  );
}
