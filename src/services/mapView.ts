import type {Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Bounds, Position} from '../../domain/schemas/common';
import type {BikeType, Geofence, ZoneKind} from '../../domain/schemas/fleet';

/** `lowBattery` is an available bike too. `stale` is the grey pin of a stored bike. */
export type PinTone =
  'available' | 'lowBattery' | 'reserved' | 'unavailable' | 'stale';

export type MapMarkerAppearance =
  | {kind: 'bike'; bikeType: BikeType; tone: PinTone; isPrivate: boolean}
  | {kind: 'selectedBike'; bikeType: BikeType}
  | {kind: 'ownBike'; bikeType: BikeType; distanceLabel: string | null}
  | {kind: 'cluster'; bikeCount: number; tone: PinTone}
  | {kind: 'fleet'; name: string; bikeCount: number | null; isPrivate: boolean}
  | {kind: 'zone'; zoneKind: ZoneKind; speedLimitKph: number | null}
  | {kind: 'destination'; isParkingArea: boolean}
  | {kind: 'rider'};

export interface MapMarker {
  id: string;
  position: Position;
  accessibilityLabel: string;
  appearance: MapMarkerAppearance;
}

export interface MapArea {
  id: string;
  kind: 'boundary' | 'parking' | ZoneKind;
  geofence: Geofence;
}

export interface MapViewHandle {
  /** Animates the camera to the smallest view that contains `bounds`. */
  showBounds(bounds: Bounds): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialBounds: Bounds;
  /** A marker re-renders only when its value changes. */
  markers: MapMarker[];
  areas: MapArea[];
  showsUserLocation: boolean;
  style?: StyleProp<ViewStyle>;
  /** Called once the map is laid out, and after each pan or zoom. */
  onBoundsChange?(bounds: Bounds): void;
  /** Called when the rider pans or zooms, and not for `showBounds`. */
  onGesture?(): void;
  onMarkerPress?(markerId: string): void;
  /** Called for a press beside the markers; `findAreasAt` finds the pressed areas. */
  onPress?(position: Position): void;
}
