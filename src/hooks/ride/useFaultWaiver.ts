import {useState} from 'react';
import {COMMAND_LIFETIME_MS} from '../../../domain/lock/lockProtocol';
import {
  canEndWithFaultWaiver,
  isFaultWaiverOffered,
} from '../../../domain/ride/faultWaiver';
import type {Position} from '../../../domain/schemas/common';
import type {Ride} from '../../../domain/schemas/ride';
import type {ProblemCategory} from '../../../domain/schemas/support';
import {SECOND_MS} from '../../../domain/time';
import {queueRideEvent} from '../../redux/features/ride/rideQueue';
import {selectLockClockOffsetMs} from '../../redux/features/ride/selectors';
import {usePhoneTime} from '../useCurrentTime';
import {useAppDispatch, useAppSelector} from '../useStore';

export type FaultWaiverControls = ReturnType<typeof useFaultWaiver>;

export function useFaultWaiver(ride: Ride, position: Position | null) {
  const dispatch = useAppDispatch();
  const lockTimeMs =
    usePhoneTime(SECOND_MS) + useAppSelector(selectLockClockOffsetMs);
  const positions = [position];
  const canEndForFree = canEndWithFaultWaiver(ride, {
    lockTimeMs: lockTimeMs + COMMAND_LIFETIME_MS,
    positions,
  });
  const [isAccepted, setIsAccepted] = useState(
    ride.faultCategory !== null && canEndForFree,
  );

  return {
    isOffered: isFaultWaiverOffered(ride, {lockTimeMs, positions}),
    isAccepted,
    canEndForFree,
    acceptOffer: () => setIsAccepted(true),
    declineOffer: () => setIsAccepted(false),
    /** An event of its own, so that it reaches the server even when the lock's reply is lost. */
    reportFault: (category: ProblemCategory) =>
      dispatch(queueRideEvent(ride.id, {kind: 'fault_report', category})),
  };
}
