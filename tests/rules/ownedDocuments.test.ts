import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {setUpRules} from '../support/server/rules';

const rules = setUpRules();

const OWNED_COLLECTIONS = [
  'rides',
  'receipts',
  'feedback',
  'problemReports',
  'idChecks',
  'tickets',
];
const USER_SUBCOLLECTIONS = [
  'ledger',
  'coupons',
  'paymentMethods',
  'fleetAccess',
  'notifications',
];

describe.each([
  ...OWNED_COLLECTIONS.map(name => `${name}/document-1`),
  ...USER_SUBCOLLECTIONS.map(name => `users/owner/${name}/document-1`),
  'tickets/ticket-1/messages/message-1',
  'reservations/owner',
  'photos/photo-1',
])('%s', path => {
  const data = {userId: 'owner', kind: 'ride_start'};

  beforeEach(() =>
    rules.seedDocuments({'tickets/ticket-1': data, [path]: data}),
  );

  it('allows a read by the owner', () =>
    assertSucceeds(rules.connectClient('owner').doc(path).get()));

  it('denies a read by another user', () =>
    assertFails(rules.connectClient('other').doc(path).get()));

  it('denies a read by a signed-out client', () =>
    assertFails(rules.connectClient(null).doc(path).get()));

  it("denies a read by the owner's id from another Auth provider", () =>
    assertFails(rules.connectClient('owner', 'password').doc(path).get()));

  it.each(['owner', 'other', null])('denies every write by %s', userId =>
    rules.assertWritesDenied(userId, path, data),
  );
});

describe.each(OWNED_COLLECTIONS)('a query on %s', name => {
  function queryDocumentsByOwner(userId: string) {
    return rules
      .connectClient(userId)
      .collection(name)
      .where('userId', '==', 'owner')
      .get();
  }

  it("is allowed with the caller's userId as filter", () =>
    assertSucceeds(queryDocumentsByOwner('owner')));

  it("is denied with another user's userId as filter", () =>
    assertFails(queryDocumentsByOwner('other')));

  it('is denied without a filter', () =>
    assertFails(rules.connectClient('owner').collection(name).get()));
});

it.each(['id_front', 'id_selfie'])(
  'denies the owner a photo of kind %s',
  async kind => {
    await rules.seedDocuments({'photos/photo-1': {userId: 'owner', kind}});

    await assertFails(rules.connectClient('owner').doc('photos/photo-1').get());
  },
);

it.each(['photos', 'reservations'])('denies the owner a query on %s', name =>
  assertFails(
    rules
      .connectClient('owner')
      .collection(name)
      .where('userId', '==', 'owner')
      .get(),
  ),
);
