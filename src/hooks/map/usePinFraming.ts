import {useEffect, useEffectEvent, useState} from 'react';
import {type LayoutChangeEvent, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getEnclosingBounds, offsetPosition} from '../../../domain/geo/bounds';
import type {Bounds, Position} from '../../../domain/schemas/common';
import {getBikeKey, getBikePosition, getMapBikeId} from './mapBikes';
import type {MapFocus} from './useMapFocus';

// In points.
const PIN_HEIGHT = 76;
const BOTTOM_BUTTONS_HEIGHT = 77;
/** With less space than this between the controls and the sheet, the controls are hidden. */
const MIN_UNCOVERED_HEIGHT = 1.5 * PIN_HEIGHT;
/** A wider view zooms in, so that the fleet's parking areas and zones are drawn. */
const MAX_VIEW_WIDTH_METERS = 1000;

interface PinFramingInput {
  focus: MapFocus;
  isSheetVisible: boolean;
  /** Null until the map has a view. */
  viewWidthMeters: number | null;
  showBounds(bounds: Bounds): void;
}

/** Moves the selected bike, or else the rider's own, to the middle of the map's uncovered part. */
export function usePinFraming({
  focus: {selectedBike, ownMarker},
  isSheetVisible,
  viewWidthMeters,
  showBounds,
}: PinFramingInput) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // The map starts at the top of the window. The tab bar and its cards reduce its height.
  const [mapHeight, setMapHeight] = useState(window.height);
  const [controlsHeight, setControlsHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);

  const uncoveredBottom = isSheetVisible
    ? Math.min(mapHeight, window.height - sheetHeight)
    : mapHeight - BOTTOM_BUTTONS_HEIGHT;
  const hidesControls =
    isSheetVisible && uncoveredBottom - controlsHeight < MIN_UNCOVERED_HEIGHT;
  const uncoveredTop = hidesControls ? insets.top : controlsHeight;
  const pinTipY = (uncoveredTop + uncoveredBottom + PIN_HEIGHT) / 2;

  const showPin = useEffectEvent((position: Position) => {
    const widthMeters = Math.min(
      viewWidthMeters ?? Infinity,
      MAX_VIEW_WIDTH_METERS,
    );
    const metersPerPoint = widthMeters / window.width;
    showBounds(
      getEnclosingBounds([
        offsetPosition(position, {
          eastMeters: -widthMeters / 2,
          northMeters: pinTipY * metersPerPoint,
        }),
        offsetPosition(position, {
          eastMeters: widthMeters / 2,
          northMeters: (pinTipY - mapHeight) * metersPerPoint,
        }),
      ]),
    );
  });

  const sheetBike = isSheetVisible ? selectedBike : null;
  const {lat, lng} = (sheetBike && getBikePosition(sheetBike)) ?? {};
  useEffect(() => {
    if (lat !== undefined && lng !== undefined) {
      showPin({lat, lng});
    }
  }, [lat, lng, mapHeight, pinTipY]);

  // Closing another bike's sheet does not return to the rider's own bike.
  const isOwnBikeSelected =
    sheetBike !== null && getMapBikeId(getBikeKey(sheetBike)) === ownMarker?.id;
  const showOwnBike = useEffectEvent(() => {
    if (ownMarker && !isSheetVisible) {
      showPin(ownMarker.position);
    }
  });
  useEffect(() => showOwnBike(), [ownMarker?.id, isOwnBikeSelected, mapHeight]);

  return {
    hidesControls,
    setSheetHeight,
    // A screen that the navigator hides can measure 0.
    handleMapLayout: ({nativeEvent}: LayoutChangeEvent) =>
      setMapHeight(nativeEvent.layout.height || mapHeight),
    handleControlsLayout: ({nativeEvent}: LayoutChangeEvent) =>
      setControlsHeight(nativeEvent.layout.height || controlsHeight),
  };
}
