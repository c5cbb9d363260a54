import type {Express} from 'express';
import {deleteApp} from 'firebase-admin/app';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import type {BackendAddresses} from '../../../dev/backend/addresses';
import {createLocalDependencies} from '../../../dev/backend/localDependencies';
import {createCardProcessorSimulator} from '../../../dev/cardProcessor/simulator';
import {createFakeClock} from '../../../dev/fakes/fakeClock';
import {createLockGatewaySimulator} from '../../../dev/lockGateway/simulator';
import type {Dependencies} from '../../../functions/src/core/dependencies';
import {waitUntil} from '../waitUntil';
import {retryClosedTransactions} from './retryOnContention';
import {startSmtpServer} from './smtpServer';
import {createProjectId, testAddresses} from './testAddresses';

/** A Monday. */
export const INITIAL_TIME_MS = Date.parse('2027-05-10T08:00:00Z');

export interface ServerOptions {
  projectId?: string;
  firestorePort?: number;
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/**
 * For calling handlers directly. Each test gets an empty database, its own card
 * processor, lock gateway and SMTP server, and a clock that only the test moves.
 * No trigger or schedule fires: a test calls those handlers too.
 */
export function setUpServer(): TestServer {
  return setUpPerTest(startServer);
}

/** Returns an object that holds the current test's server. */
export function setUpPerTest<Server extends TestServer>(
  createServer: (options: ServerOptions) => Promise<Server>,
): Server {
  const server = {} as Server;
  // One for the file, because the emulator compiles firestore.rules for each new project.
  const projectId = createProjectId();
  beforeEach(async () => {
    Object.assign(server, await createServer({projectId}));
  });
  afterEach(() => server.stop());
  // Not after each test, because a refused handler can leave a parallel read in flight.
  afterAll(() => closeAdminApp(server.dependencies));
  return server;
}

/** firebase-admin outlives a test file, and retains each app until it is deleted. */
export async function closeAdminApp({auth, firestore}: Dependencies) {
  await firestore.terminate();
  await deleteApp(auth.app);
}

export async function startServer({
  projectId = createProjectId(),
  firestorePort = testAddresses.ports.firestore,
}: ServerOptions = {}) {
  const clock = createFakeClock({getCurrentTimeMs: () => INITIAL_TIME_MS});
  const cardProcessor = createCardProcessorSimulator(clock.getCurrentTimeMs);
  const lockGateway = createLockGatewaySimulator(clock);
  const [processorListener, gatewayListener, smtp] = await Promise.all([
    startHttpListener(cardProcessor.app),
    startHttpListener(lockGateway.app),
    startSmtpServer(),
  ]);
  const addresses = {
    ...testAddresses,
    projectId,
    ports: {...testAddresses.ports, firestore: firestorePort, smtp: smtp.port},
    cardProcessorUrl: processorListener.url,
    lockGatewayUrl: gatewayListener.url,
  };
  const dependencies = createLocalDependencies(addresses, {
    getCurrentTimeMs: clock.getCurrentTimeMs,
  });
  const {firestore} = dependencies;
  retryClosedTransactions(firestore);

  return {
    addresses,
    dependencies,
    firestore,
    clock,
    cardProcessor,
    lockGateway,
    smtp,
    readMail: smtp.readMail,
    async stop() {
      processorListener.stop();
      gatewayListener.stop();
      await Promise.all([smtp.stop(), clearFirestore(addresses)]);
    },
  };
}

/** Repeats a request that the emulator rejects, because the next test uses the same project. */
export async function clearFirestore({
  firestoreUrl,
  projectId,
}: BackendAddresses): Promise<void> {
  const url = `${firestoreUrl}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  await waitUntil(async () => (await fetch(url, {method: 'DELETE'})).ok);
}

export async function startHttpListener(app: Express) {
  const httpServer = app.listen(0, testAddresses.host);
  await once(httpServer, 'listening');
  const {address, port} = httpServer.address() as AddressInfo;
  return {
    port,
    url: `http://${address}:${port}`,
    stop: () => httpServer.close().closeAllConnections(),
  };
}
