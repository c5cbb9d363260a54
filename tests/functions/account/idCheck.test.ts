import bikePhoto from '../../../dev/fakes/photos/bike.json';
import {
  applyIdReview,
  applyPendingIdReviews,
} from '../../../functions/src/account/applyIdReview';
import {submitIdCheck} from '../../../functions/src/account/submitIdCheck';
import {getPhotosRef} from '../../../functions/src/data/photos';
import {
  getIdChecksRef,
  getNotificationsRef,
  loadUser,
} from '../../../functions/src/data/users';
import {retryPendingMail} from '../../../functions/src/mail/outbox';
import {uploadPhoto} from '../../../functions/src/photos/uploadPhoto';
import {submitIdPhotos} from '../../support/server/idCheck';
import {expectRefusal} from '../../support/server/refusals';
import {seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();

beforeEach(async () => {
  await seedUser(server, {id: 'rider'});
  await submitIdPhotos(server, 'rider', 'first');
});

function writeReview(state: 'verified' | 'rejected') {
  return getIdChecksRef(server.firestore).doc('rider').update({state});
}

async function completeReview(state: 'verified' | 'rejected') {
  await writeReview(state);
  await applyIdReview(server.dependencies, 'rider');
}

async function loadIdStatus() {
  return (await loadUser(server.firestore, 'rider')).idStatus;
}

async function loadPhotos() {
  const {docs} = await getPhotosRef(server.firestore).orderBy('kind').get();
  return docs.map(photo => photo.data());
}

describe('submitIdCheck', () => {
  it('sets idStatus to pending', async () => {
    expect(await loadIdStatus()).toBe('pending');
  });

  it('clears the TTL of both photos', async () => {
    expect(await loadPhotos()).toMatchObject([
      {kind: 'id_front', deleteAt: null},
      {kind: 'id_selfie', deleteAt: null},
    ]);
  });

  it('ignores a repeated request', async () => {
    await completeReview('rejected');

    await submitIdPhotos(server, 'rider', 'first');

    expect(await loadIdStatus()).toBe('rejected');
  });

  it('refuses a second submission during the review', async () => {
    await expectRefusal(
      submitIdPhotos(server, 'rider', 'second'),
      'id_check_pending',
    );
  });

  it('refuses a submission by a verified rider', async () => {
    await completeReview('verified');

    await expectRefusal(
      submitIdPhotos(server, 'rider', 'second'),
      'id_already_verified',
    );
  });

  it('refuses the photo ids of another rider', async () => {
    await seedUser(server, {id: 'other'});

    await expectRefusal(
      submitIdCheck(server.dependencies, 'other', {
        requestId: 'first',
        frontPhotoId: 'first-front',
        selfiePhotoId: 'first-selfie',
      }),
      'photo_not_found',
    );
  });
});

describe('applyIdReview', () => {
  it.each([
    ['verified', 'Your ID is verified'],
    ['rejected', 'We couldn’t verify your ID'],
  ] as const)(
    'copies state %s to the user and sends a notification',
    async (state, title) => {
      await completeReview(state);

      const {docs} = await getNotificationsRef(server.firestore, 'rider').get();
      expect(await loadIdStatus()).toBe(state);
      expect(docs.map(notification => notification.data())).toMatchObject([
        {title, target: {kind: 'id-check'}},
      ]);
    },
  );

  it.each(['verified', 'rejected'] as const)(
    'deletes only the ID photos for state %s',
    async state => {
      await uploadPhoto(server.dependencies, 'rider', {
        ...bikePhoto,
        photoId: 'bike',
        kind: 'ride_start',
      });

      await completeReview(state);

      expect(await loadPhotos()).toMatchObject([{kind: 'ride_start'}]);
    },
  );

  it('emails the result with a link to it', async () => {
    await completeReview('verified');

    await retryPendingMail(server.dependencies);

    expect(server.smtp.messages).toMatchObject([
      {
        subject: 'Your ID is verified',
        text: expect.stringMatching(/\/id-check$/m),
      },
    ]);
  });

  it('keeps a new submission when the trigger of the rejection fires again', async () => {
    await completeReview('rejected');
    await submitIdPhotos(server, 'rider', 'second');

    await applyIdReview(server.dependencies, 'rider');

    expect(await loadIdStatus()).toBe('pending');
    expect(await loadPhotos()).toHaveLength(2);
  });

  it('runs from the schedule when the trigger did not fire', async () => {
    await writeReview('verified');

    await applyPendingIdReviews(server.dependencies);

    expect(await loadIdStatus()).toBe('verified');
  });
});
