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

/** The file name of the image, without its scale suffix and extension. */
export function getPinImageName(appearance: PinAppearance): PinImageName {
  if (appearance.kind === 'rider') {
    return 'rider';
  }
  const {bikeType, tone, isPrivate} = appearance;
  return `${bikeType}-${tone}${isPrivate ? '-private' : ''}`;
}
