import type {BikeType} from '../../../domain/schemas/fleet';
import type {MapMarkerAppearance, PinTone} from '../../services/mapView';

/** The appearances that have a bundled image. */
export type PinAppearance = Extract<
  MapMarkerAppearance,
  {kind: 'bike' | 'rider'}
>;

export type PinImageName = `${BikeType}-${PinTone}${'' | '-private'}` | 'rider';

/** In points. The tip of a pin is at the bottom centre of its image. */
export const PIN_SIZE = {width: 52, height: 56} as const;

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
const TIP_ANCHOR = {x: 0.5, y: 1};

export const MARKER_LAYOUTS = {
  zone: {anchor: CENTER_ANCHOR, zIndex: 0},
  destination: {anchor: CENTER_ANCHOR, zIndex: 1},
  bike: {anchor: TIP_ANCHOR, zIndex: 1},
  rider: {anchor: TIP_ANCHOR, zIndex: 1},
  // A centred cluster would lie under the head of a pin just south of it.
  cluster: {anchor: TIP_ANCHOR, zIndex: 2},
  fleet: {anchor: CENTER_ANCHOR, zIndex: 2},
  ownBike: {anchor: TIP_ANCHOR, zIndex: 3},
  selectedBike: {anchor: TIP_ANCHOR, zIndex: 4},
};

export function hasPinImage(
  appearance: MapMarkerAppearance,
): appearance is PinAppearance {
  return appearance.kind === 'bike' || appearance.kind === 'rider';
}

/** The file name of the image, without its scale suffix and extension. */
export function getPinImageName(appearance: PinAppearance): PinImageName {
  if (appearance.kind === 'rider') {
    return 'rider';
  }
  const {bikeType, tone, isPrivate} = appearance;
  return `${bikeType}-${tone}${isPrivate ? '-private' : ''}`;
}
