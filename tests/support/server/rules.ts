import {
  assertFails,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {setLogLevel} from 'firebase/firestore';
import {readFileSync} from 'node:fs';
import {createProjectId, testAddresses} from './testAddresses';

/** Gives each test an empty database that enforces firestore.rules. */
export function setUpRules() {
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: createProjectId(),
      firestore: {
        host: testAddresses.host,
        port: testAddresses.ports.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
  });
  afterEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  /** A null `userId` is a signed-out client. */
  function connectClient(
    userId: string | null,
    provider: 'custom' | 'password' = 'custom',
  ) {
    const context = userId
      ? environment.authenticatedContext(userId, {
          firebase: {sign_in_provider: provider},
        })
      : environment.unauthenticatedContext();
    return context.firestore();
  }

  function seedDocuments(documentsByPath: Record<string, object>) {
    return environment.withSecurityRulesDisabled(async context => {
      const firestore = context.firestore();
      const batch = firestore.batch();
      for (const [path, data] of Object.entries(documentsByPath)) {
        batch.set(firestore.doc(path), data);
      }
      await batch.commit();
    });
  }

  /** Tries to update and delete the document at `path`, and to create one beside it. */
  async function assertWritesDenied(
    userId: string | null,
    path: string,
    data: object,
  ) {
    const document = connectClient(userId).doc(path);
    await assertFails(document.update(data));
    await assertFails(document.delete());
    await assertFails(document.parent.doc('new-document').set(data));
  }

  return {connectClient, seedDocuments, assertWritesDenied};
}
