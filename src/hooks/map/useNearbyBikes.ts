import {sortBy} from 'es-toolkit';
import {getDistance} from 'geolib';
import {useMemo, useState} from 'react';
import {calculateRideQuote} from '../../../domain/billing/rideQuote';
import {createBounds, getBoundsCenter} from '../../../domain/geo/bounds';
import type {Position} from '../../../domain/schemas/common';
import {selectViewBounds} from '../../redux/features/map/mapViewSlice';
import type {MapFilter} from '../../routes/routeParams';
import {ScreenName} from '../../routes/screenName';
import {useRouteParams, useTabNavigation} from '../useAppNavigation';
import {useCurrentTime} from '../useCurrentTime';
import {combineStatuses} from '../useLoadStatus';
import {usePositionFix} from '../usePositionFix';
import {useAppSelector} from '../useStore';
import {useSavedCoupons} from '../wallet/usePromotions';
import {
  AVAILABILITY_INTERVAL_MS,
  getBikeKey,
  type MapBike,
  NO_FILTER,
} from './mapBikes';
import {useBikesInBounds} from './useBikesInBounds';
import {useFleets} from './useFleets';

const NEAR_RADIUS_METERS = 500;
/** Used when `NEAR_RADIUS_METERS` holds fewer than `MIN_BIKE_COUNT` bikes. */
const WIDE_RADIUS_METERS = 1200;
const MIN_BIKE_COUNT = 3;
const MAX_BIKE_COUNT = 30;
/** A smaller change of position keeps the rows in their order. */
const MIN_MOVEMENT_METERS = 25;

export function useNearbyBikes() {
  const openTab = useTabNavigation();
  const nowMs = useCurrentTime(AVAILABILITY_INTERVAL_MS);
  const coupons = useSavedCoupons();
  const mapFilter = useRouteParams<ScreenName.NearbyBikes>();
  const [filter, setFilter] = useState(mapFilter);
  const [sortOrder, setSortOrder] = useState<'cheapest' | 'nearest'>(
    'cheapest',
  );
  const [durationMinutes, setDurationMinutes] = useState(15);
  const {origin, isOriginMapCenter} = useOrigin();
  const search = useBikeSearch(origin, filter, nowMs);

  const offers = search.bikes.flatMap(mapBike => {
    const {bike, fleet} = mapBike;
    const operator = search.operators.find(({id}) => id === fleet.operatorId);
    const pricing = search.pricing.find(
      ({fleetId, bikeType}) => fleetId === fleet.id && bikeType === bike.type,
    );
    if (!operator || !pricing) {
      return [];
    }
    const quote = calculateRideQuote({
      pricing,
      operator,
      coupons: coupons.value ?? [],
      durationMinutes,
      nowMs,
    });
    return [{...mapBike, quote}];
  });
  const sortedOffers =
    sortOrder === 'cheapest'
      ? sortBy(offers, [({quote}) => quote.totalCents])
      : offers;
  // A filter that was cleared here is cleared on the map too.
  const mapParams = filter === mapFilter ? {} : {filter};

  return {
    offers: sortedOffers.slice(0, MAX_BIKE_COUNT),
    radiusMeters: search.radiusMeters,
    isOriginMapCenter,
    /** Coupons are not stored on the phone, since a ride can have used one. */
    includesCoupons: coupons.value !== undefined,
    filterFleet: search.fleets.find(({id}) => id === filter.fleetId),
    filterBikeType: filter.bikeType,
    clearFilter: () => setFilter(NO_FILTER),
    status: combineStatuses(search.status, coupons.status),
    retry: coupons.retry,
    sortOrder,
    setSortOrder,
    durationMinutes,
    setDurationMinutes,
    openMap: () => openTab(ScreenName.Map, mapParams),
    openBike: ({bike}: MapBike) =>
      openTab(ScreenName.Map, {...mapParams, bike: getBikeKey(bike)}),
  };
}

/** The rider's position, or without one the centre of the map. */
function useOrigin() {
  const fix = usePositionFix();
  const viewBounds = useAppSelector(selectViewBounds);
  const position = fix ?? (viewBounds && getBoundsCenter(viewBounds));
  const [origin, setOrigin] = useState(position);
  if (
    position &&
    (!origin || getDistance(origin, position) >= MIN_MOVEMENT_METERS)
  ) {
    setOrigin(position);
  }
  return {origin, isOriginMapCenter: fix === null};
}

/** The bikes around `origin` that can be started now, nearest first. */
function useBikeSearch(
  origin: Position | null,
  filter: MapFilter,
  nowMs: number,
) {
  const [widenedOrigin, setWidenedOrigin] = useState<Position | null>(null);
  const isWidened = origin === widenedOrigin;
  const radiusMeters = isWidened ? WIDE_RADIUS_METERS : NEAR_RADIUS_METERS;
  const bounds = useMemo(
    () => origin && createBounds(origin, radiusMeters),
    [origin, radiusMeters],
  );
  const {fleets, status: fleetsStatus} = useFleets(bounds, [filter.fleetId]);
  const area = useBikesInBounds({
    fleets,
    bounds,
    readsBikes: true,
    filter,
    nowMs,
    isActive: true,
  });
  const status = combineStatuses(fleetsStatus, area.status);

  const bikes = origin
    ? getAvailableBikes(area.bikes, origin, radiusMeters)
    : [];
  if (status !== 'loading' && bikes.length < MIN_BIKE_COUNT && !isWidened) {
    setWidenedOrigin(origin);
  }
  return {
    fleets,
    bikes,
    operators: area.operators,
    pricing: area.pricing,
    radiusMeters,
    status,
  };
}

function getAvailableBikes(
  bikes: MapBike[],
  origin: Position,
  radiusMeters: number,
) {
  const bikesInRadius = bikes
    .filter(({availability}) => availability === 'available')
    .map(bike => ({
      ...bike,
      distanceMeters: getDistance(origin, bike.position),
    }))
    .filter(({distanceMeters}) => distanceMeters <= radiusMeters);
  return sortBy(bikesInRadius, ['distanceMeters']);
}
