import type {
  LockFailureReason,
  RideActionFailure,
} from '../../redux/features/ride/rideAttemptSlice';
import {getFailureMessage} from '.';

const LOCK_MESSAGES: Record<LockFailureReason, string> = {
  bluetooth_unauthorized:
    'Anyspoke needs Bluetooth access to reach the lock without a signal. Allow it in Settings.',
  bluetooth_powered_off: 'Bluetooth is off. Turn it on and try again.',
  bluetooth_location_off:
    'This phone needs Location on to find the lock. Turn it on and try again.',
  bluetooth_lock_not_found:
    'We couldn’t find the lock. Stand next to the bike and try again.',
  bluetooth_no_reply:
    'The lock didn’t answer. Stay next to the bike and try again.',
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
};

/** The rider's text for a failed unlock, pause, resume or end. */
export function getRideFailureMessage(failure: RideActionFailure): string {
  const messages: Partial<Record<RideActionFailure['reason'], string>> =
    LOCK_MESSAGES;
  return messages[failure.reason] ?? getFailureMessage(failure);
}
