import {
  getPinImageName,
  PIN_SIZE,
  type PinAppearance,
} from '../../../../src/assets/markers/pinVariant';
import {colors, mapColors} from '../../../../src/constants/theme';
import type {
  MapMarker,
  MapMarkerAppearance,
} from '../../../../src/services/mapView';
import {convertPositionToPixel, type Viewport} from './viewport';

interface MarkerButtonProps {
  marker: MapMarker;
  viewport: Viewport;
  onPress?(markerId: string): void;
}

/** Renders nothing outside the viewport, where a rider could not press it. */
export function MarkerButton({marker, viewport, onPress}: MarkerButtonProps) {
  const {x, y} = convertPositionToPixel(viewport, marker.position);
  if (x < 0 || x > viewport.width || y < 0 || y > viewport.height) {
    return null;
  }
  const {className, style, text} = getPresentation(marker.appearance);
  return (
    <button
      aria-label={marker.accessibilityLabel}
      className={`marker ${className}`}
      style={{...style, left: x, top: y}}
      onClick={() => onPress?.(marker.id)}>
      {text}
    </button>
  );
}

function getPresentation(appearance: MapMarkerAppearance) {
  switch (appearance.kind) {
    case 'bike':
    case 'rider':
      return {
        className: 'pin',
        style: {
          ...PIN_SIZE,
          background: `center / contain url("${getPinImageUrl(appearance)}")`,
        },
      };
    case 'cluster':
      return {
        className: 'bubble',
        style: {
          background: mapColors.pin[appearance.isStale ? 'stale' : 'available'],
        },
        text: appearance.bikeCount,
      };
    case 'fleet':
      return {
        className: 'bubble',
        style: {background: colors.panel},
        text: [
          appearance.name,
          appearance.isPrivate ? 'Private' : null,
          appearance.bikeCount,
        ]
          .filter(part => part !== null)
          .join(' · '),
      };
  }
}

function getPinImageUrl(appearance: PinAppearance): URL {
  const imageName = getPinImageName(appearance);
  return new URL(
    `../../../../src/assets/markers/images/${imageName}@3x.png`,
    import.meta.url,
  );
}
