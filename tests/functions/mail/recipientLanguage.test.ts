import type {User} from '../../../domain/schemas/user';
import {cancelBooking} from '../../../functions/src/bookings/cancelBooking';
import {
  getNotificationsRef,
  getUserRef,
} from '../../../functions/src/data/users';
import {retryPendingMail} from '../../../functions/src/mail/outbox';
import {emailReceipt} from '../../../functions/src/payments/emailReceipt';
import {forwardPendingReports} from '../../../functions/src/support/forwardProblemReport';
import {submitFeedback} from '../../../functions/src/support/submitFeedback';
import {buildOperator} from '../../support/builders/fleet';
import {buildPhoneLocale} from '../../support/builders/locale';
import {
  answerInvite,
  bookForGroup,
  readQueuedSubjects,
  seedBookingFixture,
} from '../../support/server/bookings';
import {waitForMail} from '../../support/server/inbox';
import {seedCard} from '../../support/server/payments';
import {readDocuments} from '../../support/server/readDocuments';
import {startActiveRide} from '../../support/server/rides';
import {
  getDefaultLock,
  reconcileAtMinute,
} from '../../support/server/rideScenario';
import {seedFleet, seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';
import {
  expectNotificationAndMail,
  settleAndChargeOrder,
} from '../../support/server/settlement';
import {
  OPERATOR_EMAIL,
  readReports,
  seedEndedRide,
} from '../../support/server/supportRequests';

const server = setUpServer();

function updateUser(userId: string, changes: Partial<User>) {
  return getUserRef(server.firestore, userId).update(changes);
}

function readNotifications(userId: string) {
  return readDocuments(getNotificationsRef(server.firestore, userId));
}

async function receiveMail(recipient: string) {
  await retryPendingMail(server.dependencies);
  return waitForMail(server, recipient);
}

describe('a booking with a German organizer and a French invitee', () => {
  beforeEach(async () => {
    await seedBookingFixture(server);
    await updateUser('organizer', {phoneLocale: buildPhoneLocale('de-DE')});
    await updateUser('invitee', {phoneLocale: buildPhoneLocale('fr-FR')});
  });

  it('mails each in their own language', async () => {
    const bookingId = await bookForGroup(server);
    await cancelBooking(server.dependencies, 'organizer', {bookingId});

    expect(await readQueuedSubjects(server, 'organizer@example.com')).toEqual([
      'Deine Buchung ist bestätigt',
      'Deine Buchung wurde storniert',
      'Erstattung von Test Fleet',
    ]);
    expect(await readQueuedSubjects(server, 'invitee@example.com')).toEqual([
      'Invitation à une sortie à vélo',
      'Votre sortie à vélo a été annulée',
    ]);
  });

  it("notifies the organizer of the invitee's response in German", async () => {
    await answerInvite(server, await bookForGroup(server), 'accepted');

    expect(await readNotifications('organizer')).toMatchObject([
      {title: 'Einladung angenommen'},
    ]);
  });

  it('mails an address without an account in German', async () => {
    await bookForGroup(server, {riderEmails: ['guest@example.com']});

    expect(await readQueuedSubjects(server, 'guest@example.com')).toEqual([
      'Du bist zu einer Gruppenfahrt eingeladen',
    ]);
  });

  it('prefers languageChoice to phoneLocale', async () => {
    await updateUser('invitee', {languageChoice: 'es'});
    await bookForGroup(server);

    expect(await receiveMail('invitee@example.com')).toMatchObject({
      subject: 'Te han invitado a una salida en grupo',
      html: expect.stringContaining('<html lang="es">'),
    });
  });

  it("does not interpret i18next syntax in the organizer's name", async () => {
    await updateUser('organizer', {name: '$t(pages.openApp) {{email}} $&'});
    await bookForGroup(server);

    expect((await receiveMail('invitee@example.com')).text).toContain(
      '$t(pages.openApp) {{email}} $& a loué un vélo pour vous',
    );
  });
});

describe('a German rider', () => {
  beforeEach(() =>
    seedUser(server, {currency: 'EUR', phoneLocale: buildPhoneLocale('de-DE')}),
  );

  it('gets a German receipt mail from an operator without a taxLabel', async () => {
    await seedCard(server, 'rider');
    await settleAndChargeOrder(server, {
      operator: buildOperator({taxLabel: null, taxRatePct: 5.5}),
    });

    await emailReceipt(server.dependencies, 'rider', {
      requestId: 'request-1',
      receiptId: 'ride-1',
    });

    expect(await receiveMail('rider@example.com')).toMatchObject({
      subject: 'Dein Beleg von Test Operator, 10. Mai 2027',
      text: expect.stringContaining(
        'Steuer (5,5\u00A0%): 0,22\u00A0€\nGesamt: 4,22\u00A0€',
      ),
    });
  });

  it("reads the server's own declineReason in German", async () => {
    await settleAndChargeOrder(server);

    await expectNotificationAndMail(
      server,
      'Deine Zahlung wurde abgelehnt',
      'Wir konnten 4,00\u00A0€ für eine Fahrt mit Test Fleet nicht abbuchen. Es ist keine Zahlungsmethode gespeichert.',
    );
  });

  it('is notified by a scheduled job in German', async () => {
    await Promise.all([seedFleet(server), seedCard(server, 'rider')]);
    await startActiveRide(server);
    getDefaultLock(server).configure({motion: 'ridden'});

    await reconcileAtMinute(server, 120);

    expect(await readNotifications('rider')).toMatchObject([
      {title: 'Noch unterwegs?'},
    ]);
  });

  describe('who flags a problem in their feedback', () => {
    beforeEach(async () => {
      await Promise.all([seedFleet(server), seedEndedRide(server)]);
      await submitFeedback(server.dependencies, 'rider', {
        rideId: 'ride-1',
        stars: 2,
        tags: ['brakes'],
        note: 'Quietscht.',
      });
    });

    it('has a German report', async () => {
      expect(await readReports(server)).toMatchObject([
        {
          text: 'Nach einer Fahrt mit 2 von 5 Sternen gemeldet: Bremsen.\n\nQuietscht.',
        },
      ]);
    });

    it('causes an English mail to the operator with the note as written', async () => {
      await forwardPendingReports(server.dependencies);

      expect((await receiveMail(OPERATOR_EMAIL)).text).toContain(
        'Flagged after a ride rated 2 of 5: Brakes.\n\nQuietscht.',
      );
    });
  });
});
