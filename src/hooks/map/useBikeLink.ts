import {useFocusEffect} from '@react-navigation/native';
import {getCodeSpellings} from '../../../domain/fleet/bikeCode';
import type {Bike} from '../../../domain/schemas/fleet';
import {useFindBikeByCodeQuery} from '../../redux/api/bikesApi';
import {convertToRequestFailure} from '../../redux/api/requestFailure';
import {ScreenName} from '../../routes/screenName';
import {useOpenRide} from '../ride/useRide';
import {
  useAppNavigation,
  useRouteParams,
  useTabNavigation,
} from '../useAppNavigation';
import {getBikeKey} from './mapBikes';

/** Looks up the route's `code`, and leaves the screen when it identifies one bike. */
export function useBikeLink() {
  const navigation = useAppNavigation();
  const openTab = useTabNavigation();
  const {code} = useRouteParams<ScreenName.BikeLink>();
  const openRide = useOpenRide();
  const {currentData, error, refetch} = useFindBikeByCodeQuery({code});
  const bikes = currentData?.bikes ?? [];
  const isOwnBike = getCodeSpellings(code).includes(openRide?.bikeCode ?? '');

  useFocusEffect(() => {
    const [firstBike, secondBike] = bikes;
    if (isOwnBike) {
      navigation.popTo(ScreenName.ActiveRide);
    } else if (firstBike && !secondBike) {
      openBike(firstBike);
    }
  });

  /** Without `isScanned`: a link can be forwarded, so it does not prove that the rider is at the bike. */
  function openBike(bike: Bike) {
    openTab(ScreenName.Map, {bike: getBikeKey(bike)});
  }

  return {
    code,
    bikes,
    failure: error && convertToRequestFailure(error),
    openBike,
    retryLookup: refetch,
  };
}
