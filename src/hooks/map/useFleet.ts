import {useMemo} from 'react';
import {combineStatuses} from '../useLoadStatus';
import {PRICING_SOURCE, useFleetDocuments} from './useFleetDocuments';
import {useFleets} from './useFleets';

/**
 * One fleet with the pricing of each of its bike types; the stored copy while
 * offline. With status `ready`, an undefined `fleet` is one that the rider may not use.
 */
export function useFleet(fleetId: string | null) {
  const {fleets, status, retry} = useFleets();
  const fleet = fleets.find(({id}) => id === fleetId);
  const accessibleFleetId = fleet?.id;
  const scopes = useMemo(
    () => (accessibleFleetId ? [{fleetId: accessibleFleetId}] : []),
    [accessibleFleetId],
  );
  const pricing = useFleetDocuments(PRICING_SOURCE, scopes);

  return {
    fleet,
    pricing: pricing.documents,
    status: combineStatuses(status, pricing.status),
    retry,
  };
}
