import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {userSchema} from '../../domain/schemas/user';
import {buildUser} from '../support/builders/user';
import {setUpRules} from '../support/server/rules';

const rules = setUpRules();
const user = buildUser({id: 'owner'});

const SERVER_ONLY_FIELDS = Object.keys(
  userSchema.omit({name: true, phone: true, notifPrefs: true}).shape,
);

function getUserDocument(userId: string | null) {
  return rules.connectClient(userId).doc('users/owner');
}

describe('users/{userId}', () => {
  beforeEach(() => rules.seedDocuments({'users/owner': user}));

  it('allows a read by the owner', () =>
    assertSucceeds(getUserDocument('owner').get()));

  it.each(['other', null])('denies a read by %s', userId =>
    assertFails(getUserDocument(userId).get()),
  );

  it('denies listing users', () =>
    assertFails(rules.connectClient('owner').collection('users').get()));

  it.each([
    {name: 'New Name'},
    {name: '李明'},
    {phone: '+15035550142'},
    {phone: null},
    {'notifPrefs.promotions': true},
  ])('allows the owner to write %j', changes =>
    assertSucceeds(getUserDocument('owner').update(changes)),
  );

  it.each(['other', null])('denies a change of name by %s', userId =>
    assertFails(getUserDocument(userId).update({name: 'New Name'})),
  );

  it.each([...SERVER_ONLY_FIELDS, 'role'])(
    'denies the owner a change of %s',
    field => assertFails(getUserDocument('owner').update({[field]: 123})),
  );

  it.each([
    ['a name of 101 characters', {name: 'x'.repeat(101)}],
    ['a name without a letter', {name: '\u200B.'}],
    ['a name that is not a string', {name: 5}],
    ['a phone that is not E.164', {phone: '503 555 0142'}],
    ['a preference that is not a boolean', {'notifPrefs.ride': 'no'}],
    ['an unknown preference', {'notifPrefs.other': true}],
  ])('denies %s', (_description, changes) =>
    assertFails(getUserDocument('owner').update(changes)),
  );

  it('denies deletion by the owner', () =>
    assertFails(getUserDocument('owner').delete()));
});

it('denies a user the creation of their own document', () =>
  assertFails(getUserDocument('owner').set(user)));

describe('users/{userId}/notifications', () => {
  const path = 'users/owner/notifications/notification-1';

  beforeEach(() =>
    rules.seedDocuments({[path]: {title: 'Title', readAt: null}}),
  );

  it('allows the owner to set readAt', () =>
    assertSucceeds(
      rules.connectClient('owner').doc(path).update({readAt: 1000}),
    ));

  it('denies a readAt that is not an instant', () =>
    assertFails(
      rules.connectClient('owner').doc(path).update({readAt: 'now'}),
    ));

  it('denies a change of another field along with readAt', () =>
    assertFails(
      rules
        .connectClient('owner')
        .doc(path)
        .update({readAt: 1000, title: 'Other'}),
    ));

  it.each(['other', null])('denies %s a change of readAt', userId =>
    assertFails(rules.connectClient(userId).doc(path).update({readAt: 1000})),
  );
});
