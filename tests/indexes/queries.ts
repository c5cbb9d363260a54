/**
 * Every filtered or ordered Firestore query of the app and the server, by source
 * file: the collection id, then its clauses. `group:` marks a collection group.
 * A query that several files compose is listed whole under each of them.
 */
// prettier-ignore
export const QUERIES_BY_FILE: Record<string, string[][]> = {
  'functions/src/account/applyIdReview.ts': [
    ['photos', 'userId ==', 'kind in'],
    ['idChecks', 'appliedState ==', 'state in'],
  ],
  'functions/src/bookings/bookingJobs.ts': [
    ['bookings', 'state =='],
    ['bookings', 'state in', 'openRideIds ==', 'windowEnd <='],
    ['bookings', 'state ==', 'isPaid ==', 'windowStart <='],
  ],
  'functions/src/bookings/capacity.ts': [
    ['bikes', 'type ==', 'status in'],
    ['bikes', 'type ==', 'status in', 'reservedUntil <='],
  ],
  'functions/src/bookings/claimInvites.ts': [['group:riders', 'email ==', 'userId ==', 'windowEnd >']],
  'functions/src/bookings/coverage.ts': [['rides', 'bookingId ==']],
  'functions/src/bookings/eraseBookings.ts': [
    ['bookings', 'organizerId =='],
    ['group:riders', 'userId =='],
    ['group:riders', 'email =='],
  ],
  'functions/src/bookings/insertBooking.ts': [['bookings', 'organizerId ==', 'isPaid ==', 'state in', 'windowEnd >']],
  'functions/src/bookings/roster.ts': [['riders', 'inviteState !=']],
  'functions/src/data/bookings.ts': [
    ['bookings', 'riderUserIds array-contains', 'fleetId ==', 'bikeType ==', 'state in', 'windowEnd >', 'windowStart <='],
    ['bookings', 'organizerId ==', 'state in'],
  ],
  'functions/src/data/payments.ts': [
    ['payments', 'userId ==', 'state =='],
    ['cardRefunds', 'userId ==', 'reconcileAt >'],
    ['receipts', 'userId ==', 'isOutstanding =='],
    ['coupons', 'state ==', 'validUntil >=', 'validUntil desc'],
  ],
  'functions/src/data/photos.ts': [
    ['photos', 'userId =='],
  ],
  'functions/src/data/rides.ts': [
    ['rides', 'userId ==', 'state in'],
    ['rides', 'payerUserId ==', 'state in'],
  ],
  'functions/src/fleets/loadGeometry.ts': [
    ['parkingAreas', 'cells array-contains-any'],
    ['zones', 'cells array-contains-any'],
  ],
  'functions/src/fleets/findBikeByCode.ts': [
    ['group:bikes', 'qrCode in'],
  ],
  'functions/src/mail/outbox.ts': [['outgoingMail', 'nextAttemptAt <=']],
  'functions/src/payments/emailStatement.ts': [['receipts', 'userId ==', 'isInHistory ==', 'createdAt >=', 'createdAt <', 'createdAt desc']],
  'functions/src/payments/erasePayments.ts': [
    ['payments', 'userId =='],
    ['receipts', 'mentionedUserId =='],
  ],
  'functions/src/payments/reconcilePayments.ts': [
    ['payments', 'reconcileAt <='],
    ['adjustments', 'state =='],
    ['cardRefunds', 'reconcileAt <='],
    ['tokenDeletions', 'reconcileAt <='],
  ],
  'functions/src/payments/removePaymentMethod.ts': [['paymentMethods', 'createdAt desc']],
  'functions/src/rides/reservations/reserveBike.ts': [['reservations', 'fleetId ==', 'bikeId ==', 'expiresAt ==']],
  'functions/src/rides/applyOperatorCommand.ts': [['rides', 'fleetId ==', 'bikeId ==', 'isLockReleased ==']],
  'functions/src/rides/bikeClaims.ts': [['rides', 'fleetId ==', 'bikeId ==', 'state in']],
  'functions/src/rides/eraseRides.ts': [['rides', 'userId ==']],
  'functions/src/rides/locationShares/locationShares.ts': [
    ['locationShares', 'userId =='],
    ['locationShares', 'viewerUserId =='],
    ['locationShares', 'rideId ==', 'active =='],
  ],
  'functions/src/rides/reconcileRides.ts': [
    ['rides', 'reconcileAt <=', 'reconcileAt asc'],
    ['rides', 'isSettlementHeld =='],
  ],
  'functions/src/support/eraseSupportData.ts': [
    ['tickets', 'userId =='],
    ['problemReports', 'userId =='],
    ['feedback', 'userId =='],
    ['outgoingMail', 'userId =='],
    ['outgoingMail', 'message.to =='],
    ['group:notifications', 'mentionedUserId =='],
  ],
  'functions/src/support/forwardProblemReport.ts': [['problemReports', 'nextForwardAt <=']],
  'src/redux/api/bikesApi.ts': [
    ['bikes', 'type ==', 'status =='],
    ['bikes', 'status ==', 'reservedUntil <='],
    ['bikes', 'type ==', 'status ==', 'reservedUntil <='],
  ],
  'src/redux/api/bookingsApi.ts': [
    ['bookings', 'riderUserIds array-contains', 'state in', 'windowStart asc'],
    ['bookings', 'riderUserIds array-contains', 'state in', 'closedAt desc'],
    ['riders', 'userId =='],
    ['riders', 'email asc'],
  ],
  'src/redux/api/fleetsApi.ts': [
    ['fleetSummaries', 'private ==', 'namePrefixes array-contains', 'sortName asc'],
  ],
  'src/redux/api/historyApi.ts': [
    ['receipts', 'userId ==', 'isInHistory ==', 'createdAt desc'],
    ['ledger', 'createdAt desc'],
    ['rides', 'userId ==', 'state =='],
  ],
  'src/redux/api/locationSharesApi.ts': [['locationShares', 'userId ==', 'rideId ==', 'active ==']],
  'src/redux/api/mapSources.ts': [
    ['fleetSummaries', 'private ==', 'regions array-contains-any'],
    ['bikes', 'geohash >=', 'geohash <='],
    ['parkingAreas', 'cells array-contains-any'],
    ['zones', 'cells array-contains-any'],
  ],
  'src/redux/api/notificationStream.ts': [['notifications', 'createdAt desc']],
  'src/redux/api/notificationsApi.ts': [
    ['notifications', 'createdAt desc'],
    ['notifications', 'readAt =='],
    ['notifications', 'readAt ==', 'target.kind ==', 'target.id =='],
  ],
  'src/redux/api/paymentMethodsApi.ts': [['paymentMethods', 'createdAt asc']],
  'src/redux/api/receiptsApi.ts': [
    ['receipts', 'userId ==', 'id =='],
    ['receipts', 'userId ==', 'paymentState =='],
    ['receipts', 'userId ==', 'hasPendingRefund =='],
    ['receipts', 'userId ==', 'isOutstanding =='],
  ],
  'src/redux/api/ridesApi.ts': [
    ['rides', 'userId ==', 'createdAt desc'],
    ['parkingAreas', 'cells array-contains-any'],
  ],
  'src/redux/api/supportApi.ts': [
    ['problemReports', 'userId ==', 'createdAt desc'],
    ['tickets', 'userId ==', 'updatedAt desc'],
    ['messages', 'createdAt desc'],
  ],
  'src/redux/api/walletApi.ts': [
    ['ledger', 'createdAt desc'],
    ['coupons', 'state in', 'validUntil desc'],
  ],
};
