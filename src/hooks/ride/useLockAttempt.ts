import {useState} from 'react';
import {isEndBlocker} from '../../../domain/ride/rideEnd';
import type {LockTransport} from '../../../domain/schemas/lock';
import {useLocale} from '../../components/useLocale';
import {showToast} from '../../config/toast';
import {selectIsOnline} from '../../redux/features/deviceSlice';
import {
  performOrReportAction,
  performRideAction,
  releaseLock,
} from '../../redux/features/ride/performRideAction';
import {
  attemptCleared,
  type RideActionRequest,
  type RideAttempt,
} from '../../redux/features/ride/rideAttemptSlice';
import {selectRideAttempt} from '../../redux/features/ride/selectors';
import {getFailureMessage} from '../failureMessages';
import {usePermission} from '../usePermission';
import {useServices} from '../useServices';
import {useAppDispatch, useAppSelector} from '../useStore';
import {useOpenRide} from './useRide';

export type LockAttemptControls = ReturnType<typeof useLockAttempt>;

/**
 * The open ride's actions. None rejects: a failure appears on `attempt`.
 * Without a stored attempt, `interruptedRequest` is offered for a retry.
 */
export function useLockAttempt(interruptedRequest?: RideActionRequest) {
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const {permissions} = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const {status, requestPermission} = usePermission('bluetooth');
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);
  const attempt: Omit<RideAttempt, 'id' | 'rideId'> | undefined =
    useAppSelector(selectRideAttempt) ??
    (interruptedRequest && {
      request: interruptedRequest,
      transport: 'network',
      isPending: false,
      isBluetoothOffered: true,
      failure: isOnline ? null : {reason: 'no_connection'},
    });
  const ride = useOpenRide();
  // At a location that blocks `end`, a working lock performs `pause` instead.
  const reportedRequest: RideActionRequest =
    attempt && !isEndBlocker(attempt.failure?.reason)
      ? attempt.request
      : {action: 'pause'};

  async function retryAction(
    transport: LockTransport,
    changes: Partial<RideActionRequest> = {},
  ) {
    const isPermitted = transport === 'network' || (await requestBluetooth());
    if (attempt && isPermitted) {
      dispatch(performRideAction({...attempt.request, ...changes}, transport));
    }
  }

  async function requestBluetooth(): Promise<boolean> {
    const newStatus = await requestPermission();
    setHasRequestedPermission(true);
    return newStatus === 'granted';
  }

  async function reportAction(request: RideActionRequest) {
    await requestBluetooth();
    dispatch(performOrReportAction(request));
  }

  return {
    attempt,
    isBluetoothDenied:
      (hasRequestedPermission && status !== 'granted') ||
      attempt?.failure?.reason === 'bluetooth_unauthorized',
    performAction: (request: RideActionRequest) =>
      dispatch(performRideAction(request, 'network')),
    retryAction,
    dismissAttempt() {
      dispatch(attemptCleared());
    },
    cancelRide: () => reportAction({action: 'cancel'}),
    // A paused ride whose lock is unreachable would otherwise block the next start for 24 hours.
    canReportStuckLock:
      ride?.state === 'active' ||
      (reportedRequest.action === 'end' && ride?.reportAllowance !== null),
    reportStuckLock: () => reportAction(reportedRequest),
    async releaseLock() {
      await requestBluetooth();
      const failure = await dispatch(releaseLock());
      if (failure) {
        showToast({tone: 'error', message: getFailureMessage(locale, failure)});
      }
    },
    openSettings: () => permissions.openSettings(),
  };
}
