import {assertFails} from '@firebase/rules-unit-testing';
import {setUpRules} from '../support/server/rules';

const rules = setUpRules();

describe.each([
  'accountDeletions',
  'adjustments',
  'bikeClaims',
  'cardRefunds',
  'coupons',
  'jobFailures',
  'openRides',
  'operatorCommands',
  'operatorSettings',
  'operatorSettingsBackups',
  'outgoingMail',
  'payments',
  'rateLimits',
  'signInCodes',
  'tokenDeletions',
  'userEmails',
  'unlistedCollection',
  'users/owner/unlistedCollection',
])('%s', collectionPath => {
  const path = `${collectionPath}/owner`;
  const data = {userId: 'owner'};

  beforeEach(() => rules.seedDocuments({[path]: data}));

  it.each(['owner', 'other', null])('denies a read by %s', userId =>
    assertFails(rules.connectClient(userId).doc(path).get()),
  );

  it.each(['owner', 'other', null])('denies every write by %s', userId =>
    rules.assertWritesDenied(userId, path, data),
  );
});
