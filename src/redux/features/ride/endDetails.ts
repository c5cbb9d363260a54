import {getUsablePosition} from '../../../../domain/ride/rideEnd';
import type {EndDetails} from '../../../../domain/schemas/ride';
import type {AppThunk} from '../../store';

/** What the rider decided on the End screen. */
export interface EndChoices extends Pick<
  EndDetails,
  'confirmedFeeCents' | 'endPhotoId'
> {
  expectsFaultWaiver?: boolean;
}

/** Adds the phone's position, which is a usable fix or null. */
export function collectEndDetails({
  confirmedFeeCents,
  expectsFaultWaiver = false,
  endPhotoId,
}: EndChoices): AppThunk<Promise<EndDetails>> {
  return async (_dispatch, _getState, {clock, location, permissions}) => {
    const status = await permissions.getPermissionStatus('location');
    const fix = status === 'granted' ? await location.getCurrentFix() : null;
    const position = getUsablePosition(fix, clock.getCurrentTimeMs());
    return {position, confirmedFeeCents, expectsFaultWaiver, endPhotoId};
  };
}
