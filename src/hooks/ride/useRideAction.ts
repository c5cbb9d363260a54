import {performRideAction} from '../../redux/features/ride/performRideAction';
import {
  attemptCleared,
  type RideActionRequest,
} from '../../redux/features/ride/rideAttemptSlice';
import {cancelRide, reportStuckLock} from '../../redux/features/ride/rideQueue';
import {selectRideAttempt} from '../../redux/features/ride/selectors';
import {useAppDispatch, useAppSelector} from '../useStore';

/** The open ride's actions. None rejects: a failure appears on `attempt`. */
export function useRideAction() {
  const dispatch = useAppDispatch();
  const attempt = useAppSelector(selectRideAttempt);

  return {
    attempt,
    performAction: (request: RideActionRequest) =>
      dispatch(performRideAction(request, 'network')),
    async performActionOverBluetooth(request = attempt?.request) {
      if (request) {
        await dispatch(performRideAction(request, 'ble'));
      }
    },
    dismissAttempt() {
      dispatch(attemptCleared());
    },
    cancelRide: () => dispatch(cancelRide()),
    reportStuckLock: (...report: Parameters<typeof reportStuckLock>) =>
      dispatch(reportStuckLock(...report)),
  };
}
