import {useEffect, useState} from 'react';
import {
  canEndWithFaultWaiver,
  getWaiverOfferDeadline,
} from '../../../domain/ride/faultWaiver';
import {
  applyEndProposal,
  type EndBlocker,
  getEndBlocker,
  isEndBlocker,
  locateBike,
} from '../../../domain/ride/rideEnd';
import type {Position} from '../../../domain/schemas/common';
import type {Ride} from '../../../domain/schemas/ride';
import type {ProblemCategory} from '../../../domain/schemas/support';
import {SECOND_MS} from '../../../domain/time';
import {queuePhoto} from '../../redux/features/photos/photoQueue';
import {readLock} from '../../redux/features/ride/lockTransports';
import {queueRideEvents} from '../../redux/features/ride/rideQueue';
import {useAppNavigation} from '../useAppNavigation';
import {useCurrentTime} from '../useCurrentTime';
import {usePhotoCapture} from '../usePhotoCapture';
import {useAppDispatch} from '../useStore';
import {useLockAttempt} from './useLockAttempt';
import {type ParkingStatus, useParkingStatus} from './useParkingStatus';

/** The timeout for the lock's position before a prompt. It is short because the meter is running. */
const LOCK_READ_TIMEOUT_MS = 5 * SECOND_MS;

type EndStep =
  EndBlocker | 'locating' | 'position_unknown' | 'fault' | 'photo' | 'locking';

export type EndRideFlow = ReturnType<typeof useEndRide>;

/** The steps of ending a ride: the location and the photo, or the fault; then the lock. */
export function useEndRide(ride: Ride) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const nowMs = useCurrentTime(SECOND_MS);
  const parking = useParkingStatus();
  const lockPosition = useLockPosition(parking);
  const capture = usePhotoCapture('back');
  const lock = useLockAttempt();
  const [confirmedFeeCents, setConfirmedFeeCents] = useState(0);
  const [isAtBike, setIsAtBike] = useState<boolean>();
  const [expectsFaultWaiver, setExpectsFaultWaiver] = useState(
    ride.faultCategory !== null && canEndWithFaultWaiver(ride, nowMs),
  );

  const {geometry, position} = parking;
  const {attempt} = lock;
  const choices = {
    confirmedFeeCents,
    expectsFaultWaiver,
    isAtBike: isAtBike ?? false,
    endPhotoId: capture.photo?.photoId ?? null,
  };
  const proposal = {
    endDetails: {...choices, position},
    lockPosition: lockPosition ?? null,
  };
  const location =
    geometry && locateBike(applyEndProposal(ride, proposal), geometry);

  function getStep(): EndStep {
    if (attempt?.request.action === 'end') {
      // `sendLockCommand` repeats this check with newer positions.
      const reason = attempt.failure?.reason;
      return isEndBlocker(reason) ? reason : 'locking';
    }
    const blocker = getEndBlocker(ride, proposal, geometry, nowMs);
    if (expectsFaultWaiver) {
      return blocker ?? 'fault';
    }
    const needsPosition =
      geometry && position && !location && isAtBike === undefined;
    if (!blocker && !needsPosition) {
      return 'photo';
    }
    return lockPosition === undefined
      ? 'locating'
      : (blocker ?? 'position_unknown');
  }

  function confirmFee() {
    setConfirmedFeeCents(ride.outOfAreaFeeCents);
    if (attempt?.request.action === 'end') {
      lock.retryAction(attempt.transport, {
        confirmedFeeCents: ride.outOfAreaFeeCents,
      });
    }
  }

  function endRide() {
    lock.performAction({action: 'end', ...choices});
    if (capture.photo) {
      dispatch(queuePhoto('ride_end', capture.photo));
    }
  }

  return {
    ride,
    step: getStep(),
    location,
    capture,
    lock,
    isInWaiverPeriod: nowMs <= getWaiverOfferDeadline(ride),
    confirmFee,
    setIsAtBike,
    endRide,
    acceptWaiver() {
      lock.dismissAttempt();
      setExpectsFaultWaiver(true);
    },
    declineWaiver() {
      lock.dismissAttempt();
      setExpectsFaultWaiver(false);
    },
    /** The report is an event of its own, so that it arrives even when the lock's reply is lost. */
    async endRideWithFault(category: ProblemCategory) {
      await dispatch(
        queueRideEvents(ride.id, [{kind: 'fault_report', category}]),
      );
      endRide();
    },
    keepRiding() {
      lock.dismissAttempt();
      navigation.goBack();
    },
    pauseRide() {
      lock.performAction({action: 'pause'});
      navigation.goBack();
    },
  };
}

/** Undefined while the lock is being read, which repeats when the phone enters another kind of location. */
function useLockPosition({
  location,
}: ParkingStatus): Position | null | undefined {
  const dispatch = useAppDispatch();
  const kind = location?.kind ?? null;
  const [reading, setReading] = useState<{
    kind: typeof kind;
    position: Position | null;
  }>();

  useEffect(() => {
    let isCurrent = true;
    const timer = setTimeout(
      () => setReading({kind, position: null}),
      LOCK_READ_TIMEOUT_MS,
    );
    dispatch(readLock()).then(result => {
      clearTimeout(timer);
      if (isCurrent) {
        setReading({kind, position: result?.position ?? null});
      }
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dispatch, kind]);

  return reading?.kind === kind ? reading.position : undefined;
}
