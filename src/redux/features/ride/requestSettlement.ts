import type {Ride} from '../../../../domain/schemas/ride';
import type {AppThunk} from '../../store';
import {loadLockTokens} from './lockTokens';
import {sendNetworkCommand} from './lockTransports';

/**
 * Repeats an `end` whose reply was lost, which tells the server that no fault report
 * is queued. A phone without the ride's tokens did not end it and cannot know that.
 */
export function requestSettlement(ride: Ride): AppThunk<Promise<void>> {
  return async dispatch => {
    if (await dispatch(loadLockTokens(ride.id))) {
      await dispatch(
        sendNetworkCommand(ride, {action: 'end', endDetails: null}),
      );
    }
  };
}
