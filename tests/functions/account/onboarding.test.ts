import {CURRENT_AGREEMENT_VERSION} from '../../../domain/account/user';
import {MINUTE_MS} from '../../../domain/time';
import {
  completeSafetyWalkthrough,
  signAgreement,
} from '../../../functions/src/account/onboarding';
import {getSignaturesRef, loadUser} from '../../../functions/src/data/users';
import {expectRefusal} from '../../support/server/refusals';
import {seedUser} from '../../support/server/seed';
import {INITIAL_TIME_MS, setUpServer} from '../../support/server/server';

const server = setUpServer();

beforeEach(() =>
  seedUser(server, {
    id: 'rider',
    agreementVersion: '2026-01',
    safetyCompletedAt: null,
  }),
);

function submitSignature(
  signedName: string,
  version = CURRENT_AGREEMENT_VERSION,
) {
  return signAgreement(server.dependencies, 'rider', {version, signedName});
}

it('keeps the name and the time of the first signature of a version', async () => {
  await submitSignature('First Signature');
  server.clock.advanceTime(MINUTE_MS);
  await submitSignature('Second Signature');

  expect(await loadUser(server.firestore, 'rider')).toMatchObject({
    agreementVersion: CURRENT_AGREEMENT_VERSION,
    agreementSignedName: 'First Signature',
    agreementSignedAt: INITIAL_TIME_MS,
  });
});

it('records a signature beside that of an earlier version', async () => {
  const signaturesRef = getSignaturesRef(server.firestore, 'rider');
  await signaturesRef.doc('2026-01').set({
    userId: 'rider',
    version: '2026-01',
    signedName: 'Earlier Signature',
    signedAt: 1,
  });

  await submitSignature('Later Signature');

  const {docs} = await signaturesRef.orderBy('signedAt').get();
  expect(docs.map(signature => signature.data())).toMatchObject([
    {version: '2026-01', signedName: 'Earlier Signature'},
    {version: CURRENT_AGREEMENT_VERSION, signedName: 'Later Signature'},
  ]);
});

it('refuses a signature of another version', async () => {
  await expectRefusal(
    submitSignature('Test Rider', '2026-06'),
    'agreement_outdated',
  );
});

it('keeps the time at which the safety walkthrough was first completed', async () => {
  await completeSafetyWalkthrough(server.dependencies, 'rider');
  server.clock.advanceTime(MINUTE_MS);
  await completeSafetyWalkthrough(server.dependencies, 'rider');

  const user = await loadUser(server.firestore, 'rider');
  expect(user.safetyCompletedAt).toBe(INITIAL_TIME_MS);
});

it.each([
  ['de', 'de'],
  [undefined, 'en'],
] as const)(
  'records a signature with language %s as %s',
  async (language, expectedLanguage) => {
    const version = CURRENT_AGREEMENT_VERSION;

    await signAgreement(server.dependencies, 'rider', {
      version,
      signedName: 'Test Rider',
      language,
    });

    const signature = await getSignaturesRef(server.firestore, 'rider')
      .doc(version)
      .get();
    expect(signature.data()?.language).toBe(expectedLanguage);
    expect((await loadUser(server.firestore, 'rider')).agreementLanguage).toBe(
      expectedLanguage,
    );
  },
);
