import {useEffect, useState} from 'react';
import type {Position} from '../../../../domain/schemas/common';
import {colors, mapColors} from '../../../../src/constants/theme';
import type {LocationService} from '../../../../src/services/device';
import {convertPositionToPixel, type Viewport} from './viewport';

interface UserLocationDotProps {
  location: LocationService;
  viewport: Viewport;
}

export function UserLocationDot({location, viewport}: UserLocationDotProps) {
  const [position, setPosition] = useState<Position | null>(null);
  useEffect(() => location.watchPosition(setPosition), [location]);

  if (!position) {
    return null;
  }
  const {x, y} = convertPositionToPixel(viewport, position);
  return (
    <g data-testid="map-user-location" transform={`translate(${x} ${y})`}>
      <circle r={20} fill={mapColors.riderHalo} />
      <circle
        r={8}
        fill={mapColors.rider}
        stroke={colors.text}
        strokeWidth={3}
      />
    </g>
  );
}
