import type {CallableName} from '../../../domain/callables';
import {runCallable} from '../../../functions/src/cloudFunctions';
import {buildAcknowledgement} from '../../support/builders/ride';
import {
  buildValidRequests,
  type DocumentIds,
  MISSING_IDS,
} from '../../support/builders/validRequests';
import {expectRefusal} from '../../support/server/refusals';
import {setMinute} from '../../support/server/rideScenario';
import {startServer, type TestServer} from '../../support/server/server';
import {CLIENT_ID_ROWS, DOCUMENT_ID_ROWS, OTHER_ID_PATHS} from './idRows';
import {ID_FIELDS} from './inputFields';
import {dumpDatabase, seedOwnershipFixture} from './ownershipFixture';

// Shared, because seeding takes seconds and no test needs another's writes.
let server: TestServer;
let ownerIds: DocumentIds;
let callerIds: DocumentIds;

beforeAll(async () => {
  server = await startServer();
  ({ownerIds, callerIds} = await seedOwnershipFixture(server));
});
afterAll(() => server.stop());

it('has a row for every id that a callable takes', () => {
  const testedPaths = [
    ...DOCUMENT_ID_ROWS.map(([name, field]) => `${name}.${field}`),
    ...CLIENT_ID_ROWS.flatMap(([name, fields]) =>
      fields.map(field => `${name}.${field}`),
    ),
    ...OTHER_ID_PATHS,
  ];

  expect(new Set(testedPaths)).toEqual(
    new Set(ID_FIELDS.map(({path}) => path)),
  );
});

describe("the id of another user's document", () => {
  /** Sends the caller's own ids except for `idKey`. Null when the request succeeds. */
  function getRefusal(
    name: CallableName,
    idKey: keyof DocumentIds,
    id: string,
  ) {
    const request = buildValidRequests({...callerIds, [idKey]: id})[name];
    return runCallable(server.dependencies, name, 'caller', request).then(
      () => null,
      ({code, details}) => ({code, details}),
    );
  }

  it.each(DOCUMENT_ID_ROWS)(
    'is refused like a missing one by %s as %s',
    async (name, _field, idKey, reason) => {
      const expectedRefusal = {code: 'failed-precondition', details: {reason}};
      const documents = await dumpDatabase(server);

      expect(await getRefusal(name, idKey, ownerIds[idKey])).toEqual(
        expectedRefusal,
      );
      expect(await getRefusal(name, idKey, MISSING_IDS[idKey])).toEqual(
        expectedRefusal,
      );
      expect(await dumpDatabase(server)).toEqual(documents);
    },
  );

  // The app offers to switch accounts, and the invite's public page already shows that it exists.
  it('is refused with its own reason by respondToInvite', async () => {
    const documents = await dumpDatabase(server);

    const refusal = await getRefusal(
      'respondToInvite',
      'inviteId',
      ownerIds.inviteId,
    );

    expect(refusal?.details).toEqual({reason: 'invite_for_other_account'});
    expect(await dumpDatabase(server)).toEqual(documents);
  });

  it.each(['acknowledgement', 'refusal'])(
    'is refused by submitRideEvent in the event kind %s',
    async kind => {
      const documents = await dumpDatabase(server);
      const record = buildAcknowledgement({rideId: ownerIds.openRideId});

      await expectRefusal(
        runCallable(server.dependencies, 'submitRideEvent', 'caller', {
          rideId: callerIds.openRideId,
          event: {kind, [kind]: {...record, error: 'mechanism_fault'}},
        }),
        'ride_event_invalid',
      );
      expect(await dumpDatabase(server)).toEqual(documents);
    },
  );
});

describe('a client-made id that another user has used', () => {
  // The seeded reservations have expired by then.
  beforeAll(() => setMinute(server, 10));

  async function findWrittenPaths(
    name: CallableName,
    userId: string,
    ids: DocumentIds,
  ) {
    const previousDocuments = await dumpDatabase(server);
    await runCallable(
      server.dependencies,
      name,
      userId,
      buildValidRequests(ids)[name],
    );
    const documents = await dumpDatabase(server);
    // The settings backup belongs to the operator, and only the first start writes it.
    return Object.keys({...previousDocuments, ...documents}).filter(
      path =>
        documents[path] !== previousDocuments[path] &&
        !path.includes('/operatorSettingsBackups/'),
    );
  }

  it.each(CLIENT_ID_ROWS)('gives %s documents of its own', async name => {
    const ownerPaths = await findWrittenPaths(name, 'owner', ownerIds);
    const callerPaths = await findWrittenPaths(name, 'caller', callerIds);

    expect(callerPaths).toHaveLength(ownerPaths.length);
    expect(callerPaths.filter(path => ownerPaths.includes(path))).toEqual([]);
  });
});
