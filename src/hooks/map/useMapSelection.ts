import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {Bike} from '../../../domain/schemas/fleet';
import type {TabParamList} from '../../routes/routeParams';
import {ScreenName} from '../../routes/screenName';
import {useReservation} from '../reservations/useReservation';
import {useOpenRide} from '../ride/useRide';
import {useAppNavigation, useRouteParams} from '../useAppNavigation';
import {getBikeKey} from './mapBikes';

/** The bike in the Bike Sheet. It is a route parameter, so it outlasts a visit to another screen. */
export function useMapSelection() {
  const navigation =
    useNavigation<BottomTabNavigationProp<TabParamList, ScreenName.Map>>();
  const appNavigation = useAppNavigation();
  const selectedBikeKey = useRouteParams<ScreenName.Map>()?.bike;
  const isSheetVisible = useIsFocused() && selectedBikeKey !== undefined;
  const openRideId = useOpenRide()?.id;
  const reservation = useReservation();
  const reservationId = reservation?.id;

  // The sheet keeps its bike until its closing animation has ended.
  const [sheetBikeKey, setSheetBikeKey] = useState(selectedBikeKey);
  if (isSheetVisible && selectedBikeKey !== sheetBikeKey) {
    setSheetBikeKey(selectedBikeKey);
  }

  useEffect(() => {
    if (openRideId || reservationId) {
      navigation.setParams({bike: undefined});
    }
  }, [navigation, openRideId, reservationId]);

  function openOwnBike() {
    if (reservation) {
      const {fleetId, bikeId} = reservation;
      navigation.setParams({bike: {fleetId, bikeId}});
    } else {
      appNavigation.navigate(ScreenName.ActiveRide);
    }
  }

  return {
    sheetBikeKey,
    isSheetVisible,
    selectBike: (bike: Bike) => navigation.setParams({bike: getBikeKey(bike)}),
    openOwnBike,
    clearSelection: () => navigation.setParams({bike: undefined}),
    handleSheetHidden: () => setSheetBikeKey(undefined),
  };
}
