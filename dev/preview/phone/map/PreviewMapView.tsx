import {sortBy} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {type LayoutChangeEvent, View} from 'react-native';
import {mapAreaStyles, mapColors} from '../../../../src/constants/theme';
import type {MapViewProps} from '../../../../src/services/mapView';
import type {FakeDevice} from '../../../fakes/fakeDevice';
import {useFakeMap} from '../../../fakes/useFakeMap';
import {AreaPolygon} from './AreaPolygon';
import {MarkerButton} from './MarkerButton';
import {StreetGrid} from './StreetGrid';
import {useMapGestures} from './useMapGestures';
import {UserLocationDot} from './UserLocationDot';
import {
  fitViewport,
  getViewportBounds,
  panViewport,
  type Size,
} from './viewport';

interface PreviewMapViewProps extends MapViewProps {
  device: Pick<FakeDevice, 'location' | 'map'>;
}

export function PreviewMapView({device, ...props}: PreviewMapViewProps) {
  const [requestedBounds, setRequestedBounds] = useState(props.initialBounds);
  const [size, setSize] = useState<Size | null>(null);
  const settledViewport = useMemo(
    () => fitViewport(requestedBounds, size ?? {width: 1, height: 1}),
    [requestedBounds, size],
  );
  const bounds = useMemo(
    () => getViewportBounds(settledViewport),
    [settledViewport],
  );
  useFakeMap(
    device.map,
    {...props, onBoundsChange: size ? props.onBoundsChange : undefined},
    bounds,
    setRequestedBounds,
  );

  const {dragOffset, gestureProps} = useMapGestures({
    viewport: settledViewport,
    onViewportChange: changed => {
      props.onGesture?.();
      setRequestedBounds(getViewportBounds(changed));
    },
    onPress: props.onPress,
    onPositionPick: device.location.setPosition,
  });
  const viewport = panViewport(settledViewport, dragOffset);
  const areas = sortBy(props.areas, [({kind}) => mapAreaStyles[kind].zIndex]);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A screen that the navigator hides measures 0 by 0.
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  return (
    <View testID="map-view" style={props.style} onLayout={handleLayout}>
      <div className="fill map" {...gestureProps}>
        <svg aria-hidden className="fill">
          <rect width="100%" height="100%" fill={mapColors.ground} />
          <StreetGrid viewport={viewport} />
          {areas.map(area => (
            <AreaPolygon
              key={`${area.kind}-${area.id}`}
              area={area}
              viewport={viewport}
            />
          ))}
          {props.showsUserLocation && (
            <UserLocationDot location={device.location} viewport={viewport} />
          )}
        </svg>
        {props.markers.map(marker => (
          <MarkerButton
            key={marker.id}
            marker={marker}
            viewport={viewport}
            onPress={props.onMarkerPress}
          />
        ))}
      </div>
    </View>
  );
}
