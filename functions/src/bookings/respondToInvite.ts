import {formatBookingWindow} from '../../../domain/booking/bookingFormat';
import type {CallableInput, CallableOutput} from '../../../domain/callables';
import {getUserLocale} from '../../../domain/localization/locale';
import {getInviteBookingId} from '../../../domain/schemas/booking';
import {runContendedTransaction} from '../core/contention';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId, loadRequiredDocument} from '../core/firestore';
import {createRequestError} from '../core/requestError';
import {getBookingRef, getRiderRef} from '../data/bookings';
import {loadUser} from '../data/users';
import {queueNotification} from '../notifications/queueNotification';
import {assertAcceptsRiders, saveRider} from './roster';

/** A `declined` invite can be accepted while the roster is below `getMaxInviteCount`. */
export async function respondToInvite(
  dependencies: Dependencies,
  userId: string,
  {inviteId, response, isImplicit}: CallableInput<'respondToInvite'>,
): Promise<CallableOutput<'respondToInvite'>> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const user = await loadUser(firestore, userId);
  const bookingId = getInviteBookingId(inviteId);

  return runContendedTransaction(dependencies, bookingId, async transaction => {
    const riderRef = getRiderRef(firestore, inviteId);
    const rider = (await transaction.get(riderRef)).data();
    if (!rider) {
      throw createRequestError('invite_not_found', `No invite ${inviteId}`);
    }
    if (rider.email !== user.email && rider.userId !== userId) {
      throw createRequestError(
        'invite_for_other_account',
        `Invite ${inviteId} is not for userId ${userId}`,
      );
    }
    const booking = await loadRequiredDocument(
      getBookingRef(firestore, bookingId),
      transaction,
    );
    assertAcceptsRiders(booking, getCurrentTimeMs());
    const inviteState =
      isImplicit && rider.inviteState === 'declined' ? 'declined' : response;
    const [organizer] = await Promise.all([
      loadUser(firestore, booking.organizerId),
      saveRider(transaction, dependencies, booking, {
        ...rider,
        userId,
        inviteState,
      }),
    ]);

    if (rider.inviteState !== inviteState) {
      const locale = getUserLocale(organizer);
      queueNotification(transaction, dependencies, organizer, {
        title: locale.t(`messages.invite.${inviteState}.title`),
        body: locale.t(`messages.invite.${inviteState}.body`, {
          email: rider.email,
          window: formatBookingWindow(locale, booking),
        }),
        id: deriveDocumentId('inviteResponse', inviteId, inviteState),
        category: 'booking',
        target: {kind: 'booking', id: bookingId},
        mentionedUserId: userId,
      });
    }
    return {bookingId, inviteState};
  });
}
