import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import type {Bounds} from '../../domain/schemas/common';
import type {MapViewProps} from '../../src/services/mapView';
import type {FakeMap} from './fakeMap';

/** Connects a MapView's `bounds` to its ref, its `onBoundsChange` and `map`. */
export function useFakeMap(
  map: FakeMap,
  {ref, onBoundsChange, onGesture}: MapViewProps,
  bounds: Bounds,
  setBounds: (bounds: Bounds) => void,
) {
  const getBounds = useEffectEvent(() => bounds);
  const reportBounds = useEffectEvent(() => onBoundsChange?.(bounds));
  const applyGesture = useEffectEvent((newBounds: Bounds) => {
    onGesture?.();
    setBounds(newBounds);
  });

  useImperativeHandle(ref, () => ({showBounds: setBounds}), [setBounds]);

  useEffect(() => {
    reportBounds();
  }, [bounds]);

  useEffect(
    () =>
      map.registerCamera({
        getBounds: () => getBounds(),
        setBounds: newBounds => applyGesture(newBounds),
      }),
    [map],
  );
}
