import {CommonActions} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Ride} from '../../../domain/schemas/ride';
import {showToast} from '../../config/toast';
import {describeRideEnd} from '../../constants/rideEndMessages';
import {ScreenName} from '../../routes/screenName';
import {useAppNavigation} from '../useAppNavigation';

/** Once the meter has stopped, replaces every screen above the tabs with Feedback, or with the receipt of a faulty bike. */
export function useRideEndTransition(ride: Ride | null): void {
  const navigation = useAppNavigation();
  const rideId = ride?.id;
  const endReason = ride?.endReason;
  const isWaived = ride?.faultWaiver === 'granted';

  useEffect(() => {
    if (!rideId || !endReason) {
      return;
    }
    // Feedback shows this text inline, because a toast would cover its Skip button.
    if (isWaived) {
      showToast(describeRideEnd(endReason));
    }
    const {name, params} = isWaived
      ? {name: ScreenName.Receipt, params: {receiptId: rideId}}
      : {name: ScreenName.Feedback, params: {rideId}};
    const route = {key: `${name}-${rideId}`, name, params};
    navigation.dispatch(state =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), route],
      }),
    );
  }, [endReason, isWaived, navigation, rideId]);
}
