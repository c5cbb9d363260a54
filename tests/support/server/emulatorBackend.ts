import {once} from 'node:events';
import {createServer} from 'node:net';
import {createLocalDependencies} from '../../../dev/backend/localDependencies';
import {createClockClient, SYSTEM_TIME} from '../../../dev/clock/clockClient';
import {MINUTE_MS} from '../../../domain/time';
import {waitUntil} from '../waitUntil';
import type {TestBackend} from './backend';
import {clearFirestore, closeAdminApp, INITIAL_TIME_MS} from './server';
import {testAddresses} from './testAddresses';

const MUTEX_PORT = testAddresses.basePort + 15;
const MUTEX_TIMEOUT_MS = 10 * MINUTE_MS;

interface InboxMessage {
  to: {address: string}[];
  subject: string;
  text: string;
  html: string;
  read: boolean;
}

type EmulatorBackend = ReturnType<typeof connectEmulatorBackend>;

/** The one project that the Functions emulator, the inbox and the preview serve. */
export function connectEmulatorBackend() {
  const addresses = testAddresses;
  const dependencies = createLocalDependencies(addresses);
  return {
    addresses,
    dependencies,
    firestore: dependencies.firestore,
    clock: createClockClient(addresses.lockGatewayUrl),
    async readMail() {
      const response = await fetch(`${addresses.inboxUrl}/email`);
      const messages: InboxMessage[] = await response.json();
      return messages
        .filter(({read}) => !read)
        .map(message => ({...message, to: message.to[0]?.address ?? ''}));
    },
  } satisfies TestBackend;
}

/** Empties the database, the card processor and the locks, resets the clock, and marks all mail read. */
export async function resetBackend({addresses}: TestBackend): Promise<void> {
  await clearFirestore(addresses);
  await Promise.all([
    // Not DELETE: maildev crashes when a message arrives during a deletion.
    fetch(`${addresses.inboxUrl}/email/read-all`, {method: 'PATCH'}),
    fetch(`${addresses.cardProcessorUrl}/simulator/reset`, {method: 'POST'}),
    fetch(`${addresses.lockGatewayUrl}/simulator/reset`, {method: 'POST'}),
    createClockClient(addresses.lockGatewayUrl).saveSetting(SYSTEM_TIME),
  ]);
}

/** Resets the emulator's backend before each test, and freezes its clock at `INITIAL_TIME_MS`. */
export function setUpEmulatorBackend(): EmulatorBackend {
  const backend = connectEmulatorBackend();
  setUpMutex();
  beforeEach(async () => {
    await resetBackend(backend);
    await backend.clock.saveSetting({
      frozenTimeMs: INITIAL_TIME_MS,
      offsetMs: 0,
    });
  });
  afterAll(() => closeAdminApp(backend.dependencies));
  return backend;
}

/** Only one process can listen on `MUTEX_PORT`, so the test files that call this run one at a time. */
function setUpMutex(): void {
  const server = createServer();
  function tryListen() {
    server.listen(MUTEX_PORT, testAddresses.host);
    return once(server, 'listening').catch(() => null);
  }
  beforeAll(() => waitUntil(tryListen, MUTEX_TIMEOUT_MS), MUTEX_TIMEOUT_MS);
  afterAll(() => once(server.close(), 'close'));
}
