import {compact, sortBy, unionBy} from 'es-toolkit';
import {getDistance} from 'geolib';
import {useMemo, useState} from 'react';
import type {EndPosition} from '../../../domain/geo/fleetGeometry';
import {formatParkingAreaName} from '../../../domain/localization/format';
import type {Locale} from '../../../domain/localization/locale';
import type {Bounds, Position} from '../../../domain/schemas/common';
import type {ParkingArea, Zone} from '../../../domain/schemas/fleet';
import {useLocale} from '../../components/useLocale';
import type {MapMarker} from '../../services/mapView';
import {
  createMapAreas,
  createZoneSigns,
  findAreasAt,
  getAreaId,
} from '../map/mapAreas';
import {createOwnBikeMarker} from '../map/mapMarkers';
import {useFleetAreas} from '../map/useFleetAreas';
import type {ParkingGuide} from './useParkingGuide';
import {useRideMapCamera} from './useRideMapCamera';

/** In points. `right` clears the map's buttons. */
const PADDING = {top: 30, right: 85, bottom: 30, left: 45};
/** Also clears the "Your bike" pin. */
const PIN_PADDING = {top: 85, right: 130, bottom: 30, left: 90};
/** Makes the smallest parking area a 44-point target. */
const PRESS_TOLERANCE_POINTS = 22;

/** A zone's sign that is nearer would cover the rider, the bike or the destination. */
const SIGN_CLEARANCE_POINTS = 32;

/** What the ride map draws: only the ridden fleet's areas, the rider's bike and the destination. */
export function useRideMap(guide: ParkingGuide) {
  const locale = useLocale();
  const {ride, riderPosition, bikePosition, destination} = guide;
  const [pressedAreas, setPressedAreas] = useState<(ParkingArea | Zone)[]>([]);
  const positions = compact([
    riderPosition,
    bikePosition,
    destination?.position,
  ]);
  const camera = useRideMapCamera(
    positions,
    bikePosition ? PIN_PADDING : PADDING,
  );
  const {viewBounds, isFollowing, metersPerPoint} = camera;
  const outlines = useRideOutlines(guide, isFollowing ? null : viewBounds);
  const zoneSigns = useMemo(
    () =>
      viewBounds ? createZoneSigns(locale, outlines.zones, viewBounds) : [],
    [outlines.zones, viewBounds, locale],
  ).filter(sign =>
    positions.every(
      position =>
        getDistance(position, sign.position) >=
        SIGN_CLEARANCE_POINTS * metersPerPoint,
    ),
  );
  const bikeMarker =
    bikePosition &&
    createOwnBikeMarker(
      locale,
      ride,
      bikePosition,
      riderPosition && getDistance(riderPosition, bikePosition),
    );
  const destinationMarker =
    destination && createDestinationMarker(locale, destination);

  function handleMarkerPress(markerId: string) {
    const area =
      markerId === destinationMarker?.id
        ? destination?.parkingArea
        : zoneSigns.find(({id}) => id === markerId)?.zone;
    setPressedAreas(compact([area]));
  }

  function handleMapPress(position: Position) {
    const toleranceMeters = PRESS_TOLERANCE_POINTS * metersPerPoint;
    setPressedAreas(findAreasAt(position, outlines, toleranceMeters));
  }

  return {
    camera,
    areas: outlines.areas,
    // The native map removes and adds a child that changes its index.
    markers: sortBy(compact([bikeMarker, destinationMarker, ...zoneSigns]), [
      'id',
    ]),
    pressedAreas,
    handleMarkerPress,
    handleMapPress,
    clearPressedAreas: () => setPressedAreas([]),
  };
}

/** The stored geometry, and for a fleet that is stored by cell, the areas in `pannedBounds`. */
function useRideOutlines(
  {ride: {fleetId}, geometry}: ParkingGuide,
  pannedBounds: Bounds | null,
) {
  const panned = useFleetAreas(fleetId, geometry?.cells ? pannedBounds : null);

  return useMemo(() => {
    const parkingAreas = unionBy(
      geometry?.parkingAreas ?? [],
      panned.parkingAreas,
      getAreaId,
    );
    const zones = unionBy(geometry?.zones ?? [], panned.zones, getAreaId);
    const fleets = geometry?.boundary
      ? [{id: fleetId, boundary: geometry.boundary}]
      : [];
    return {
      parkingAreas,
      zones,
      areas: createMapAreas(fleets, {parkingAreas, zones}),
    };
  }, [fleetId, geometry, panned.parkingAreas, panned.zones]);
}

function createDestinationMarker(
  locale: Locale,
  {position, parkingArea}: EndPosition,
): MapMarker {
  const {t} = locale;
  return {
    id: 'destination',
    position,
    accessibilityLabel: parkingArea
      ? t('ride.map.nearestParkingLabel', {
          name: formatParkingAreaName(locale, parkingArea),
        })
      : t('ride.map.nearestSpotLabel'),
    appearance: {kind: 'destination', isParkingArea: parkingArea !== null},
  };
}
