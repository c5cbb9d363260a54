import {assertFails} from '@firebase/rules-unit-testing';
import {setUpRules} from '../support/server/rules';

const PATH = 'fleets/public/bookedWeeks/ebike_1';
const DATA = {windows: {}};
const rules = setUpRules();

beforeEach(() =>
  rules.seedDocuments({'fleets/public': {private: false}, [PATH]: DATA}),
);

it.each(['rider', null])('denies a read by %s in a public fleet', userId =>
  assertFails(rules.connectClient(userId).doc(PATH).get()),
);

it.each(['rider', null])('denies every write by %s', userId =>
  rules.assertWritesDenied(userId, PATH, DATA),
);
