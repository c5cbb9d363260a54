import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {setUpRules} from '../support/server/rules';

const rules = setUpRules();

function getSummaries(userId: string | null) {
  return rules.connectClient(userId).collection('fleetSummaries');
}

beforeEach(() =>
  rules.seedDocuments({
    'fleetSummaries/public': {private: false, regions: ['u4pr']},
    'fleetSummaries/private': {private: true, regions: ['u4pr']},
    'users/member/fleetAccess/private': {fleetId: 'private'},
    'users/member/fleetAccess/future': {fleetId: 'future'},
  }),
);

it('allows a region query that filters on private == false', async () => {
  const {docs} = await getSummaries('other')
    .where('private', '==', false)
    .where('regions', 'array-contains-any', ['u4pr'])
    .get();

  expect(docs.map(({id}) => id)).toEqual(['public']);
});

it.each(['other', 'member'])(
  'denies %s a region query without the filter on private',
  userId =>
    assertFails(
      getSummaries(userId)
        .where('regions', 'array-contains-any', ['u4pr'])
        .get(),
    ),
);

it('denies a public summary to a signed-out client', () =>
  assertFails(getSummaries(null).doc('public').get()));

it.each(['private', 'missing'])(
  'denies the %s summary to a user without FleetAccess',
  fleetId => assertFails(getSummaries('other').doc(fleetId).get()),
);

it.each(['private', 'future'])(
  'allows the %s summary to a user with FleetAccess',
  fleetId => assertSucceeds(getSummaries('member').doc(fleetId).get()),
);

it.each(['public', 'private'])(
  'denies every write to the %s summary',
  fleetId =>
    rules.assertWritesDenied('member', `fleetSummaries/${fleetId}`, {
      private: false,
    }),
);
