import type {Firestore} from 'firebase-admin/firestore';
import type {BackendAddresses} from '../../../dev/backend/addresses';
import type {BaseClock} from '../../../dev/fakes/fakeClock';
import {createOperatorApp} from '../../../dev/operator/operatorApp';
import type {Dependencies} from '../../../functions/src/core/dependencies';
import {startFunctionsHost} from './functionsHost';
import type {ReceivedMail} from './inbox';
import {
  type ServerOptions,
  setUpPerTest,
  startHttpListener,
  startServer,
} from './server';

/** The interface that test helpers require of any backend. */
export interface TestBackend {
  addresses: BackendAddresses;
  dependencies: Dependencies;
  firestore: Firestore;
  clock: BaseClock;
  /** The messages that this test has received, oldest first. */
  readMail(): Promise<ReceivedMail[]>;
}

export type AppBackend = Awaited<ReturnType<typeof startAppBackend>>;

/**
 * For tests of the app. Each test gets what `setUpServer` gives, and also callables,
 * triggers and the operator page in this process. No schedule fires.
 */
export function setUpBackend(): AppBackend {
  return setUpPerTest(startAppBackend);
}

export async function startAppBackend(options?: ServerOptions) {
  const server = await startServer(options);
  const functions = await startFunctionsHost(server.dependencies);
  const [functionsListener, operatorListener] = await Promise.all([
    startHttpListener(functions.app),
    startHttpListener(createOperatorApp(server.dependencies)),
  ]);

  return {
    ...server,
    functions,
    addresses: {
      ...server.addresses,
      ports: {...server.addresses.ports, functions: functionsListener.port},
      functionsUrl: functionsListener.url,
      operatorPageUrl: operatorListener.url,
    },
    async stop() {
      functionsListener.stop();
      operatorListener.stop();
      await functions.stop();
      await server.stop();
    },
  };
}
