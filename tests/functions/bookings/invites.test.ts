import {range} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import {cancelBooking} from '../../../functions/src/bookings/cancelBooking';
import {claimInvites} from '../../../functions/src/bookings/claimInvites';
import {eraseBookings} from '../../../functions/src/bookings/eraseBookings';
import {inviteRider} from '../../../functions/src/bookings/inviteRider';
import {removeRider} from '../../../functions/src/bookings/removeRider';
import {respondToInvite} from '../../../functions/src/bookings/respondToInvite';
import {loadInvitePage} from '../../../functions/src/links/loadInvitePage';
import {
  answerInvite,
  bookForGroup,
  buildBikeList,
  getInviteId,
  readBooking,
  readInvite,
  readMoneyState,
  readQueuedSubjects,
  seedBookingFixture,
} from '../../support/server/bookings';
import {expectRefusal} from '../../support/server/refusals';
import {seedFleet, seedFleetAccess, seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';
import {requestCode, submitCode} from '../auth/signIn';

const server = setUpServer();
let bookingId: string;

beforeEach(async () => {
  await seedBookingFixture(server);
  bookingId = await bookForGroup(server);
});

function sendInvite(
  email: string,
  userId = 'organizer',
  requestId: string = randomUUID(),
) {
  return inviteRider(server.dependencies, userId, {
    requestId,
    bookingId,
    email,
  });
}

function removeInvitee(userId = 'organizer') {
  return removeRider(server.dependencies, userId, {
    inviteId: getInviteId(bookingId),
  });
}

describe('finding an invite without its link', () => {
  it('lists an existing account as pending at once', async () => {
    expect(await readBooking(server, bookingId)).toMatchObject({
      riderUserIds: ['organizer', 'invitee'],
      pendingUserIds: ['invitee'],
    });
  });

  it('lists a new account as pending at sign-in', async () => {
    const laterBookingId = await bookForGroup(server, {
      riderEmails: ['rider@example.com'],
    });

    const userId = await submitCode(server, await requestCode(server));

    expect(await readBooking(server, laterBookingId)).toMatchObject({
      pendingUserIds: [userId],
    });
  });

  it('lists an account created later as pending after claimInvites', async () => {
    const laterBookingId = await bookForGroup(server, {
      riderEmails: ['newcomer@example.com'],
    });
    await seedUser(server, {id: 'newcomer'});

    await claimInvites(server.dependencies, 'newcomer');

    expect(await readBooking(server, laterBookingId)).toMatchObject({
      riderUserIds: ['organizer', 'newcomer'],
      pendingUserIds: ['newcomer'],
    });
  });
});

it("states the fleet's current hours and ID requirement on the invite page", async () => {
  const hours = [{weekday: 6, open: '07:00', close: '19:00'}];
  await seedFleet(server, {fleet: {hours, requiresId: true}});

  const page = await loadInvitePage(
    DEFAULT_LOCALE,
    server.dependencies,
    getInviteId(bookingId),
  );

  expect(page?.paragraphs).toEqual(
    expect.arrayContaining([
      'Unlock from 07:00 until the fleet closes at 19:00.',
      'Each rider needs a verified ID to unlock.',
    ]),
  );
});

describe('respondToInvite', () => {
  it('makes a rider who accepts a member', async () => {
    await answerInvite(server, bookingId, 'accepted');

    expect(await readInvite(server, bookingId)).toMatchObject({
      inviteState: 'accepted',
      userId: 'invitee',
    });
    expect(await readBooking(server, bookingId)).toMatchObject({
      riderUserIds: ['organizer', 'invitee'],
      pendingUserIds: [],
    });
  });

  it('accepts 19 invites simultaneously', async () => {
    const inviteeIds = range(19).map(index => `member-${index}`);
    await seedFleet(server, {bikes: buildBikeList(22)});
    await Promise.all(inviteeIds.map(id => seedUser(server, {id})));
    const groupBookingId = await bookForGroup(server, {
      quantity: 20,
      riderEmails: inviteeIds.map(id => `${id}@example.com`),
    });

    await Promise.all(
      inviteeIds.map(id =>
        answerInvite(server, groupBookingId, 'accepted', id),
      ),
    );

    const booking = await readBooking(server, groupBookingId);
    expect(booking.riderUserIds).toHaveLength(20);
    expect(booking.pendingUserIds).toEqual([]);
  });

  it('revokes the access of a rider who declines after accepting', async () => {
    await answerInvite(server, bookingId, 'accepted');

    await answerInvite(server, bookingId, 'declined');

    expect(await readBooking(server, bookingId)).toMatchObject({
      riderUserIds: ['organizer'],
    });
  });

  it('refuses to accept a declined invite when the roster is full', async () => {
    await answerInvite(server, bookingId, 'declined');
    await sendInvite('other@example.com');

    await expectRefusal(
      answerInvite(server, bookingId, 'accepted'),
      'invite_limit_reached',
    );
  });

  it('leaves a declined invite declined when isImplicit is true', async () => {
    await answerInvite(server, bookingId, 'declined');

    await respondToInvite(server.dependencies, 'invitee', {
      inviteId: getInviteId(bookingId),
      response: 'accepted',
      isImplicit: true,
    });

    expect(await readInvite(server, bookingId)).toMatchObject({
      inviteState: 'declined',
    });
  });

  it('refuses an account with another email', () =>
    expectRefusal(
      respondToInvite(server.dependencies, 'organizer', {
        inviteId: getInviteId(bookingId),
        response: 'accepted',
      }),
      'invite_for_other_account',
    ));

  it('refuses a cancelled booking', async () => {
    await cancelBooking(server.dependencies, 'organizer', {bookingId});

    await expectRefusal(
      answerInvite(server, bookingId, 'accepted'),
      'booking_cancelled',
    );
  });

  it('refuses a past window before the booking is completed', async () => {
    server.clock.setTime(Date.parse('2027-05-16T00:00:00Z'));

    await expectRefusal(
      answerInvite(server, bookingId, 'accepted'),
      'booking_ended',
    );
  });
});

describe('inviteRider', () => {
  it('resets a declined invite to sent', async () => {
    await answerInvite(server, bookingId, 'declined');

    await sendInvite('invitee@example.com');

    expect(await readInvite(server, bookingId)).toMatchObject({
      inviteState: 'sent',
    });
  });

  it('sends one more email for a repeated requestId', async () => {
    await sendInvite('invitee@example.com', 'organizer', 'request-1');
    await answerInvite(server, bookingId, 'declined');

    await sendInvite('invitee@example.com', 'organizer', 'request-1');

    expect(
      await readQueuedSubjects(server, 'invitee@example.com'),
    ).toHaveLength(2);
    expect(await readInvite(server, bookingId)).toMatchObject({
      inviteState: 'declined',
    });
  });

  it('leaves an accepted invite accepted', async () => {
    await answerInvite(server, bookingId, 'accepted');

    await sendInvite('invitee@example.com');

    expect(await readInvite(server, bookingId)).toMatchObject({
      inviteState: 'accepted',
    });
  });

  it('refuses more riders than bikes', () =>
    expectRefusal(sendInvite('other@example.com'), 'invite_limit_reached'));

  it("refuses the organizer's own email", () =>
    expectRefusal(sendInvite('organizer@example.com'), 'invitee_is_organizer'));

  it('refuses a caller who is not the organizer', () =>
    expectRefusal(
      sendInvite('other@example.com', 'invitee'),
      'booking_not_found',
    ));
});

describe('removeRider', () => {
  it("revokes the rider's access and link", async () => {
    await answerInvite(server, bookingId, 'accepted');

    await removeInvitee();

    expect(await readBooking(server, bookingId)).toMatchObject({
      riderUserIds: ['organizer'],
    });
    await expectRefusal(
      answerInvite(server, bookingId, 'accepted'),
      'invite_not_found',
    );
  });

  it('removes a declined rider from declinedUserIds', async () => {
    await answerInvite(server, bookingId, 'declined');

    await removeInvitee();

    expect(await readBooking(server, bookingId)).toMatchObject({
      declinedUserIds: [],
    });
  });

  it('refuses a caller who is not the organizer', () =>
    expectRefusal(removeInvitee('invitee'), 'booking_not_found'));
});

describe('at a private fleet', () => {
  beforeEach(() => seedFleet(server, {fleet: {private: true}}));

  it('refuses an organizer without FleetAccess', () =>
    expectRefusal(bookForGroup(server), 'fleet_not_found'));

  it('refuses an invitee without FleetAccess before payment', async () => {
    await seedFleetAccess(server, 'organizer', 'fleet-1');

    await expectRefusal(bookForGroup(server), 'invitee_without_access', {
      email: 'invitee@example.com',
    });
    expect(await readMoneyState(server)).toMatchObject({charges: [5000]});
  });
});

describe('eraseBookings', () => {
  it('removes an invitee from the booking', async () => {
    await eraseBookings(server.dependencies, 'invitee', 'invitee@example.com');

    expect(await readBooking(server, bookingId)).toMatchObject({
      riderUserIds: ['organizer'],
    });
    await expect(readInvite(server, bookingId)).rejects.toThrow(
      'does not exist',
    );
  });

  it('leaves no user id of a member who is erased inside the window', async () => {
    server.clock.setTime(Date.parse('2027-05-15T12:00:00Z'));
    await answerInvite(server, bookingId, 'accepted');

    await eraseBookings(server.dependencies, 'invitee', 'invitee@example.com');

    expect(JSON.stringify(await readBooking(server, bookingId))).not.toContain(
      'invitee',
    );
  });

  it("keeps an organizer's booking without its name and invitees", async () => {
    await eraseBookings(
      server.dependencies,
      'organizer',
      'organizer@example.com',
    );

    expect(await readBooking(server, bookingId)).toMatchObject({
      organizerName: '',
      priceCents: 5000,
    });
    await expect(readInvite(server, bookingId)).rejects.toThrow(
      'does not exist',
    );
  });
});
