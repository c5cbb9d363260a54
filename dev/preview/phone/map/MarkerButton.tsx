import {
  getPinImageName,
  hasPinImage,
  MARKER_LAYOUTS,
  PIN_SIZE,
  type PinAppearance,
} from '../../../../src/assets/markers/pinVariant';
import type {MapMarker} from '../../../../src/services/mapView';
import {MarkerLabel} from '../../../../src/services/native/map/MarkerLabel';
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
  const {appearance} = marker;
  const {anchor, zIndex} = MARKER_LAYOUTS[appearance.kind];
  const translate = `${-100 * anchor.x}% ${-100 * anchor.y}%`;
  return (
    <button
      aria-label={marker.accessibilityLabel}
      className="marker"
      data-kind={appearance.kind}
      style={{left: x, top: y, translate, zIndex}}
      onClick={() => onPress?.(marker.id)}>
      {hasPinImage(appearance) ? (
        <img
          alt=""
          draggable={false}
          src={getPinImageUrl(appearance).href}
          {...PIN_SIZE}
        />
      ) : (
        <MarkerLabel appearance={appearance} />
      )}
    </button>
  );
}

function getPinImageUrl(appearance: PinAppearance): URL {
  const imageName = getPinImageName(appearance);
  return new URL(
    `../../../../src/assets/markers/images/${imageName}@3x.png`,
    import.meta.url,
  );
}
