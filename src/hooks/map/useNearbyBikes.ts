import {sortBy} from 'es-toolkit';
import {getDistance} from 'geolib';
import {useMemo, useState} from 'react';
import {calculateRideQuote} from '../../../domain/billing/rideQuote';
import {createBounds, getBoundsCenter} from '../../../domain/geo/bounds';
import type {Position} from '../../../domain/schemas/common';
import {selectViewBounds} from '../../redux/features/map/mapViewSlice';
import {ScreenName} from '../../routes/screenName';
import {useTabNavigation} from '../useAppNavigation';
import {useCurrentTime} from '../useCurrentTime';
import {combineStatuses} from '../useLoadStatus';
import {usePositionFix} from '../usePositionFix';
import {useAppSelector} from '../useStore';
import {useSavedCoupons} from '../wallet/usePromotions';
import {AVAILABILITY_INTERVAL_MS, getBikeKey, type MapBike} from './mapBikes';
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
  const [sortOrder, setSortOrder] = useState<'nearest' | 'cheapest'>('nearest');
  const [durationMinutes, setDurationMinutes] = useState(15);
  const {origin, isOriginMapCenter} = useOrigin();
  const search = useBikeSearch(origin, nowMs);

  const offers = search.bikes.flatMap(mapBike => {
    const {bike, fleet} = mapBike;
    const pricing = search.pricing.find(
      ({fleetId, bikeType}) => fleetId === fleet.id && bikeType === bike.type,
    );
    if (!pricing) {
      return [];
    }
    const quote = calculateRideQuote({
      pricing,
      operator: fleet.operator,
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

  return {
    offers: sortedOffers.slice(0, MAX_BIKE_COUNT),
    radiusMeters: search.radiusMeters,
    isOriginMapCenter,
    status: combineStatuses(search.status, coupons.status),
    retry: coupons.retry,
    sortOrder,
    setSortOrder,
    durationMinutes,
    setDurationMinutes,
    openMap: () => openTab(ScreenName.Map),
    openBike: ({bike, position}: MapBike) =>
      openTab(ScreenName.Map, {bike: getBikeKey(bike), center: position}),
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
function useBikeSearch(origin: Position | null, nowMs: number) {
  const {fleets, status: fleetsStatus} = useFleets();
  const [widenedOrigin, setWidenedOrigin] = useState<Position | null>(null);
  const isWidened = origin === widenedOrigin;
  const radiusMeters = isWidened ? WIDE_RADIUS_METERS : NEAR_RADIUS_METERS;
  const bounds = useMemo(
    () => origin && createBounds(origin, radiusMeters),
    [origin, radiusMeters],
  );
  const area = useBikesInBounds({fleets, bounds, nowMs, isActive: true});
  const status = combineStatuses(
    fleetsStatus,
    area.status,
    area.pricing.status,
  );

  const bikes = origin
    ? getAvailableBikes(area.bikes, origin, radiusMeters)
    : [];
  if (status === 'ready' && bikes.length < MIN_BIKE_COUNT && !isWidened) {
    setWidenedOrigin(origin);
  }
  return {bikes, pricing: area.pricing.documents, radiusMeters, status};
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
  return sortBy(bikesInRadius, [({distanceMeters}) => distanceMeters]);
}
