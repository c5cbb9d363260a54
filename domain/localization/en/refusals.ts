export const refusals = {
  // Each key is the `reason` of a refusal or of a failure that the app detects.
  no_connection: 'You’re offline. Check your connection and try again.',
  no_reply: 'We couldn’t reach Anyspoke. Try again.',
  not_sent: 'You’re offline, so nothing was sent. Reconnect and try again.',
  outcome_unknown:
    'No reply yet, so this may have gone through. It’s safe to try again.',
  unexpected: 'Something went wrong. Try again.',
  unauthenticated: 'We couldn’t confirm that it’s you. Try again.',
  invalid_input: 'Something you entered isn’t valid. Check it and try again.',
  rate_limited: 'Too many tries. Try again in {{delay}}.',
  server_busy: 'Anyspoke is very busy. Try again in a moment.',
  account_not_found: 'This account no longer exists.',
  fleet_not_found: 'This fleet isn’t available to you.',
  fleet_unavailable:
    'This fleet is unavailable until its operator corrects its details. Try another fleet.',
  pricing_unavailable:
    'This type of bike is unavailable until its operator corrects its price. Try another bike.',
  // Account
  agreement_outdated:
    'There is a newer agreement. Update the app to read and sign it.',
  id_check_pending: 'We’re already reviewing your ID.',
  id_already_verified: 'Your ID is already verified.',
  deletion_booking_open:
    'You have an upcoming booking. Cancel it under Trips, or wait until it ends.',
  deletion_balance_unpaid:
    'You have an unpaid balance. Pay it under Wallet first.',
  deletion_payment_pending:
    'A payment or refund is still in progress. Try again when it has finished.',
  code_not_sent:
    'We couldn’t send the email. Check the address and try again in 30 seconds.',
  code_incorrect_one: 'That code isn’t right. {{count}} attempt left.',
  code_incorrect_other: 'That code isn’t right. {{count}} attempts left.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_used: 'That code has already been used. Ask for a new one.',
  code_void: 'Too many wrong attempts. Ask for a new code.',
  email_unchanged: 'That’s already your email address.',
  email_in_use:
    'Another Anyspoke account uses that address. Choose a different one.',
  // Bookings
  bike_needed_for_booking:
    'The last bikes of this type are held for a booking. Try another type or fleet.',
  booking_bike_mismatch: 'Your booking is for another fleet or bike type.',
  booking_bikes_in_use: 'All the bikes in this booking are being ridden.',
  booking_cancelled: 'This booking was cancelled.',
  booking_capacity_exceeded_zero:
    'No bikes of this type are left for that time. Try another time or type.',
  booking_capacity_exceeded_one:
    'Only {{count}} bike left for that time. Book fewer or try another time.',
  booking_capacity_exceeded_other:
    'Only {{count}} bikes left for that time. Book fewer or try another time.',
  booking_day_count_invalid:
    'A multi-day booking lasts from 2 to {{limit}} days.',
  booking_ended: 'This booking has ended.',
  booking_in_past: 'That time has passed. Choose a later one.',
  booking_not_cancellable:
    'This booking has started. It can be cancelled only if nobody has ridden and no bike is available or one wouldn’t unlock.',
  booking_not_found: 'This booking isn’t available to you.',
  booking_not_started: 'Your booking hasn’t started yet.',
  booking_outside_hours: 'The fleet is closed then. Choose another time.',
  booking_payment_pending:
    'We’re still confirming the payment for this booking. Try again in a minute.',
  booking_time_skipped:
    'The clocks change that night and skip that time. Choose another.',
  booking_too_far_ahead: 'You can book up to {{limit}} days ahead.',
  booking_total_changed:
    'The total has changed, so nothing was booked or charged. Check it and confirm again.',
  booking_type_not_offered:
    'This fleet doesn’t take bookings for that bike type.',
  invite_for_other_account: 'This invite was sent to another email address.',
  invite_limit_reached:
    'Every bike in this booking has a rider. The organizer takes one of them.',
  invite_not_found: 'This invite was withdrawn, or the link is incomplete.',
  invitee_is_organizer: 'One bike is already yours. Invite the other riders.',
  invitee_without_access:
    '{{email}} doesn’t have access to this private fleet.',
  invitee_without_access_unnamed:
    'That rider doesn’t have access to this private fleet.',
  no_show_limit_reached:
    'Two of your bookings went unused in the last 30 days, so this one has to be paid now. Choose Pay now.',
  organizer_payment_failed:
    'The organizer’s card couldn’t be charged. {{declineReason}} We’ve asked them to change it.',
  organizer_payment_failed_unexplained:
    'The organizer’s card couldn’t be charged. We’ve asked them to change it.',
  pending_booking_limit_reached:
    'We’re still confirming the payments for your last bookings. Try again in a few minutes.',
  unpaid_booking_limit_reached:
    'You already have {{limit}} bookings that aren’t paid yet. Pay for this one now, or cancel one of them.',
  // Payments
  payment_method_required: 'Add a payment method first.',
  balance_outstanding: 'Pay your unpaid balance in Wallet first.',
  card_declined: 'The card was declined. {{declineReason}}',
  card_declined_unexplained: 'The card was declined. Try another card.',
  authentication_required:
    'Your bank needs you to confirm this payment. Try again.',
  processor_timeout: 'The card processor didn’t answer. Try again.',
  card_token_invalid: 'We couldn’t save that card. Enter it again.',
  payment_method_not_found: 'This payment method is no longer saved.',
  payment_method_limit_reached:
    'You can save up to {{limit}} payment methods. Remove one first.',
  payment_method_needed_by_booking:
    'Your booking needs a payment method. Add another first, or remove this one after the booking ends.',
  coupon_not_found: 'We don’t know that code. Check it and try again.',
  coupon_expired: 'This code has expired.',
  coupon_already_saved: 'You’ve already saved this code.',
  coupon_already_used: 'You’ve already used this code.',
  coupon_limit_reached: 'You can keep up to {{limit}} codes. Use one first.',
  receipt_not_found: 'We couldn’t find this receipt.',
  statement_empty: 'You have no receipts in that month.',
  // Rides
  agreement_required: 'Sign the rental agreement to ride.',
  id_required: 'This fleet needs a verified ID.',
  fleet_closed: 'This fleet is closed right now.',
  bike_unavailable: 'Bike unavailable.',
  bike_code_unknown: 'No bike has this code. Check it and try again.',
  start_photo_required: 'Take a photo of the bike before you start.',
  ride_in_progress: 'Finish your current ride first.',
  ride_unsettled:
    'A ride on your account hasn’t been billed yet. Try again once its receipt arrives.',
  ride_not_found: 'We couldn’t find this ride.',
  ride_event_invalid:
    'We couldn’t verify this step. Your ride is billed from the lock’s own record.',
  fault_waiver_unavailable: 'It’s too late to end this ride for free.',
  outside_boundary:
    'You’re outside this fleet’s area. Ride back inside to end your ride.',
  no_parking_zone:
    'The bike is in a no-parking zone. Move it to an allowed spot to end your ride.',
  out_of_area_fee_unconfirmed:
    'You’re outside a parking area. Move to one, or accept the fee.',
  reservation_not_offered: 'This bike can’t be reserved.',
  reservation_exists: 'Cancel your other reservation first.',
  reservation_not_found: 'This reservation has already ended.',
  share_not_found: 'You’re no longer sharing with this person.',
  share_ride_not_underway: 'You can share your location only during a ride.',
  share_viewer_not_found:
    'Nobody uses Anyspoke with that email. Check it, or ask them to sign up first.',
  share_viewer_is_rider: 'That’s your own email. Enter the other person’s.',
  share_viewer_limit_reached:
    'You can share with up to {{limit}} people. Stop sharing with one first.',
  // Locks
  bluetooth_unauthorized:
    'Anyspoke needs Bluetooth access to reach the lock without a signal. Allow it in Settings.',
  bluetooth_powered_off: 'Bluetooth is off. Turn it on and try again.',
  bluetooth_location_off:
    'This phone needs Location on to find the lock. Turn it on and try again.',
  bluetooth_lock_not_found:
    'We couldn’t find the lock. Stand next to the bike and try again.',
  bluetooth_no_reply:
    'The lock didn’t answer. Stay next to the bike and try again.',
  lock_unreachable: 'We couldn’t reach the lock over the network.',
  lock_tokens_missing:
    'This phone needs a connection once before it can use Bluetooth for this ride.',
  lock_did_not_open:
    'The lock didn’t open. Move the wheel a little and try again.',
  lock_did_not_close:
    'The lock didn’t close. Check that nothing blocks it and try again.',
  lock_in_motion:
    'The bike is moving, so the lock stays open and your ride goes on. Stop, then try again.',
  lock_closes_by_hand: 'Push the lock shut until it clicks.',
  lock_refused: 'The lock didn’t accept that. Try again.',
  // Support and photos
  bike_not_found: 'This bike is no longer in the fleet.',
  ticket_not_found: 'We couldn’t find this ticket.',
  ride_not_ended: 'You can rate this ride once it has ended.',
  photo_too_large: 'That photo is too large to send. Take it again.',
  photo_invalid: 'We couldn’t read that photo. Take it again.',
  photo_not_found: 'Your photo didn’t reach us. Take it again.',
} as const;
