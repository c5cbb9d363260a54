import {useEffect, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  createBounds,
  expandBounds,
  intersectBounds,
} from '../../../domain/geo/bounds';
import {getGeofenceBounds} from '../../../domain/geo/geofence';
import type {Position} from '../../../domain/schemas/common';
import type {FleetGeometry} from '../../../domain/schemas/fleet';
import {useServices} from '../../hooks/useServices';
import type {MapArea, MapViewHandle} from '../../services/mapView';

const MIN_RADIUS_METERS = 80;
const RADIUS_TO_DISTANCE_RATIO = 1.4;
/** The map is wider than the square that it is asked to show. */
const DRAWING_MARGIN_METERS = 500;

interface ParkingMapProps {
  geometry: FleetGeometry;
  center: Position;
  /** The view includes everything within this distance of `center`. */
  distanceMeters: number;
}

export function ParkingMap({
  geometry,
  center,
  distanceMeters,
}: ParkingMapProps) {
  const {MapView} = useServices();
  const mapRef = useRef<MapViewHandle>(null);
  const bounds = useMemo(
    () =>
      createBounds(
        center,
        Math.max(MIN_RADIUS_METERS, distanceMeters * RADIUS_TO_DISTANCE_RATIO),
      ),
    [center, distanceMeters],
  );
  const areas = useMemo(() => {
    const drawnBounds = expandBounds(bounds, DRAWING_MARGIN_METERS);
    const boundaries: MapArea[] = geometry.boundary
      ? [{id: 'boundary', kind: 'boundary', geofence: geometry.boundary}]
      : [];
    const nearbyAreas = [
      ...geometry.zones,
      ...geometry.parkingAreas.map(area => ({
        ...area,
        kind: 'parking' as const,
      })),
    ]
      .filter(({polygon}) =>
        intersectBounds(getGeofenceBounds(polygon), drawnBounds),
      )
      .map(({id, kind, polygon}): MapArea => ({
        id: `${kind}/${id}`,
        kind,
        geofence: polygon,
      }));
    return [...boundaries, ...nearbyAreas];
  }, [bounds, geometry]);

  useEffect(() => mapRef.current?.showBounds(bounds), [bounds]);

  // The card's text says the same, so screen readers skip the map.
  return (
    <View aria-hidden style={styles.frame}>
      <MapView
        ref={mapRef}
        initialBounds={bounds}
        markers={[]}
        areas={areas}
        showsUserLocation
        isInteractive={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flexGrow: 1, minHeight: 130, pointerEvents: 'none'},
});
