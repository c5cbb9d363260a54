import {CommonActions, useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {isRideUnderway} from '../../../domain/ride/rideState';
import type {Ride} from '../../../domain/schemas/ride';
import {useLocale} from '../../components/useLocale';
import {showToast} from '../../config/toast';
import {describeRideEnd} from '../../constants/rideEndMessages';
import {ScreenName} from '../../routes/screenName';
import {useAppNavigation} from '../useAppNavigation';

/**
 * When the meter of a ride that this screen showed stops, replaces every screen above
 * the tabs with Feedback, or with the receipt of a faulty bike.
 */
export function useRideEndTransition(ride: Ride | null): void {
  const locale = useLocale();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const underwayRideId = useRef<string>(undefined);

  useEffect(() => {
    if (isRideUnderway(ride)) {
      underwayRideId.current = ride?.id;
    }
    if (!isFocused || !ride?.endReason || ride.id !== underwayRideId.current) {
      return;
    }
    underwayRideId.current = undefined;
    const isWaived = ride.faultWaiver === 'granted';
    // Feedback shows this text inline, because a toast would cover its Skip button.
    if (isWaived) {
      showToast(describeRideEnd(locale, ride.endReason));
    }
    const {name, params} = isWaived
      ? {name: ScreenName.Receipt, params: {receiptId: ride.id}}
      : {name: ScreenName.Feedback, params: {rideId: ride.id}};
    const route = {key: `${name}-${ride.id}`, name, params};
    navigation.dispatch(state =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), route],
      }),
    );
  }, [isFocused, navigation, ride, locale]);
}
