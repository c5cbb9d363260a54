import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {LANGUAGES} from '../../domain/localization/localeSettings';
import {userSchema} from '../../domain/schemas/user';
import {buildPhoneLocale} from '../support/builders/locale';
import {buildUser} from '../support/builders/user';
import {setUpRules} from '../support/server/rules';

const rules = setUpRules();
const user = buildUser({id: 'owner'});
const phoneLocale = buildPhoneLocale('de-AT');

const SERVER_ONLY_FIELDS = Object.keys(
  userSchema.omit({
    name: true,
    phone: true,
    billingDetails: true,
    notifPrefs: true,
    languageChoice: true,
    phoneLocale: true,
  }).shape,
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
    ...[...LANGUAGES, null].map(languageChoice => ({languageChoice})),
    {phoneLocale},
    {phoneLocale: buildPhoneLocale('es-419')},
  ])('allows the owner to write %j', changes =>
    assertSucceeds(getUserDocument('owner').update(changes)),
  );

  it.each(['other', null])('denies a change of name by %s', userId =>
    assertFails(getUserDocument(userId).update({name: 'New Name'})),
  );

  it.each([{languageChoice: 'fr'}, {phoneLocale}])(
    'denies another user a write of %j',
    changes => assertFails(getUserDocument('other').update(changes)),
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
    ['an unknown languageChoice', {languageChoice: 'it'}],
    [
      'an unknown phoneLocale.language',
      {phoneLocale: {...phoneLocale, language: 'it'}},
    ],
    [
      'a malformed formatTag',
      {phoneLocale: {...phoneLocale, formatTag: 'de_AT'}},
    ],
    ['a firstWeekday of 7', {phoneLocale: {...phoneLocale, firstWeekday: 7}}],
    [
      'an unknown field in phoneLocale',
      {phoneLocale: {...phoneLocale, other: 1}},
    ],
    ['an unknown preference', {'notifPrefs.other': true}],
  ])('denies %s', (_description, changes) =>
    assertFails(getUserDocument('owner').update(changes)),
  );

  it('denies deletion by the owner', () =>
    assertFails(getUserDocument('owner').delete()));
});

describe('billingDetails', () => {
  const billingDetails = {name: 'Test Studio', address: null, taxId: null};

  beforeEach(() => rules.seedDocuments({'users/owner': user}));

  it.each([
    ['a name alone', billingDetails],
    [
      'the longest values',
      {
        name: '李'.repeat(100),
        address: '李'.repeat(300),
        taxId: '1'.repeat(50),
      },
    ],
    ['null', null],
  ])('allows the owner to write %s', (_description, value) =>
    assertSucceeds(getUserDocument('owner').update({billingDetails: value})),
  );

  it.each(['other', null])('denies a write by %s', userId =>
    assertFails(getUserDocument(userId).update({billingDetails})),
  );

  it.each([
    ['an empty name', {...billingDetails, name: ''}],
    ['a null name', {...billingDetails, name: null}],
    ['a name of 101 characters', {...billingDetails, name: 'x'.repeat(101)}],
    [
      'an address of 301 characters',
      {...billingDetails, address: 'x'.repeat(301)},
    ],
    ['a taxId of 51 characters', {...billingDetails, taxId: 'x'.repeat(51)}],
    ['an address that is not a string', {...billingDetails, address: ['x']}],
    ['an additional field', {...billingDetails, note: 'x'}],
    [
      'an unknown field in place of taxId',
      {name: 'x', address: null, note: 'x'},
    ],
    ['a value that is not a map', 'abc'],
  ])('denies %s', (_description, value) =>
    assertFails(getUserDocument('owner').update({billingDetails: value})),
  );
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
