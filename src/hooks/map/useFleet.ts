import {useMemo} from 'react';
import type {FleetListing} from '../../../domain/fleet/fleetListing';
import {combineStatuses} from '../useLoadStatus';
import {useFleetDocuments} from './useFleetDocuments';

/**
 * One fleet with its operator and pricing; the stored copy while offline. With status
 * `ready`, `fleet` is undefined when the rider may not use it or a document is invalid.
 */
export function useFleet(fleetId: string | null) {
  const fleets = useFleetDocuments('fleets', fleetId ? [fleetId] : []);
  const [fleet] = fleets.documents;
  const operators = useFleetDocuments(
    'operators',
    fleet ? [fleet.operatorId] : [],
  );
  const [operator] = operators.documents;
  const pricing = useFleetDocuments('pricing', fleet ? [fleet.id] : []);

  return {
    fleet: useMemo(
      (): FleetListing | undefined => fleet && operator && {...fleet, operator},
      [fleet, operator],
    ),
    pricing: pricing.documents,
    status: combineStatuses(fleets.status, operators.status, pricing.status),
    retry: fleets.retry,
  };
}
