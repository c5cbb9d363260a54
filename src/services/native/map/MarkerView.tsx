import {memo} from 'react';
import {Platform} from 'react-native';
import {Marker} from 'react-native-maps';
import {getPinImage} from '../../../assets/markers/pinImages';
import type {MapMarker} from '../../mapView';
import {convertPositionToLatLng} from './coordinates';
import {MarkerLabel} from './MarkerLabel';

interface MarkerViewProps {
  marker: MapMarker;
  isScreenReaderEnabled: boolean;
}

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
const TIP_ANCHOR = {x: 0.5, y: 1};

export const MarkerView = memo(
  ({marker, isScreenReaderEnabled}: MarkerViewProps) => {
    const {appearance} = marker;
    const commonProps = {
      identifier: marker.id,
      coordinate: convertPositionToLatLng(marker.position),
      // Google Maps announces only a marker's title, and also shows a title in a callout.
      title: isScreenReaderEnabled ? marker.accessibilityLabel : undefined,
    };

    if (appearance.kind !== 'bike' && appearance.kind !== 'rider') {
      return (
        <Marker
          // The map captures the label once, so a changed label needs a new marker.
          key={JSON.stringify(appearance)}
          {...commonProps}
          // A centred cluster would lie under the head of a pin just south of it.
          anchor={appearance.kind === 'fleet' ? CENTER_ANCHOR : TIP_ANCHOR}
          zIndex={appearance.kind === 'selectedBike' ? 2 : 1}
          // Android stops tracking after the label is drawn; iOS would redraw it every frame.
          tracksViewChanges={Platform.OS === 'android'}>
          <MarkerLabel appearance={appearance} />
        </Marker>
      );
    }

    const image = getPinImage(appearance);
    return (
      <Marker
        {...commonProps}
        // Only iOS implements `icon`; there `image` creates a view for each marker.
        {...(Platform.OS === 'ios' ? {icon: image} : {image})}
        anchor={TIP_ANCHOR}
        tracksViewChanges={false}
      />
    );
  },
);
