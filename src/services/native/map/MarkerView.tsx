import {isEqual} from 'es-toolkit';
import {memo, useRef} from 'react';
import {Image, Platform, View} from 'react-native';
import {type MapMarker as NativeMarker, Marker} from 'react-native-maps';
import {getPinImage} from '../../../assets/markers/pinImages';
import {
  hasPinImage,
  MARKER_LAYOUTS,
  PIN_SIZE,
} from '../../../assets/markers/pinVariant';
import {useLocale} from '../../../components/useLocale';
import type {MapMarker} from '../../mapView';
import {convertPositionToLatLng} from './coordinates';
import {MarkerLabel} from './MarkerLabel';

interface MarkerViewProps {
  marker: MapMarker;
  isScreenReaderEnabled: boolean;
}

/** Re-renders only when the value of `marker` changes. */
export const MarkerView = memo(
  ({marker, isScreenReaderEnabled}: MarkerViewProps) => {
    const locale = useLocale();
    const markerRef = useRef<NativeMarker>(null);
    const {appearance} = marker;
    const commonProps = {
      ...MARKER_LAYOUTS[appearance.kind],
      identifier: marker.id,
      coordinate: convertPositionToLatLng(marker.position),
      // Google Maps announces only a marker's title, and also shows a title in a callout.
      title: isScreenReaderEnabled ? marker.accessibilityLabel : undefined,
    };

    // On iOS, `image` and `icon` load through [RCTBridge currentBridge], which is nil.
    if (Platform.OS === 'android' && hasPinImage(appearance)) {
      return (
        <Marker
          {...commonProps}
          image={getPinImage(appearance)}
          tracksViewChanges={false}
        />
      );
    }
    return (
      <Marker
        // The map captures the child view once, so a changed view needs a new marker.
        key={JSON.stringify([appearance, locale])}
        ref={markerRef}
        {...commonProps}
        // Android stops tracking after the view is drawn; iOS would redraw it every frame.
        tracksViewChanges={Platform.OS === 'android'}>
        {hasPinImage(appearance) ? (
          <View collapsable={false} style={PIN_SIZE}>
            <Image
              source={getPinImage(appearance)}
              style={PIN_SIZE}
              onLoad={() => markerRef.current?.redraw()}
            />
          </View>
        ) : (
          <MarkerLabel appearance={appearance} />
        )}
      </Marker>
    );
  },
  isEqual,
);
