import {useEffect, useState} from 'react';
import {getFleetDistanceMeters} from '../../../domain/fleet/fleetListing';
import {getSearchPrefix} from '../../../domain/fleet/fleetSummary';
import {useListPublicFleetsInfiniteQuery} from '../../redux/api/fleetsApi';
import {ScreenName} from '../../routes/screenName';
import {
  useAppNavigation,
  useRouteParams,
  useTabNavigation,
} from '../useAppNavigation';
import {usePagedList} from '../usePagedList';
import {usePositionFix} from '../usePositionFix';

const SEARCH_DEBOUNCE_MS = 300;

/** The public fleets of every city, by name, one page at a time. */
export function useFleetList() {
  const navigation = useAppNavigation();
  const params = useRouteParams<ScreenName.FleetList>();
  const openTab = useTabNavigation();
  const fix = usePositionFix();
  const [searchText, setSearchText] = useState('');
  const [namePrefix, setNamePrefix] = useState('');
  const list = usePagedList(useListPublicFleetsInfiniteQuery(namePrefix));

  useEffect(() => {
    const timer = setTimeout(
      () => setNamePrefix(getSearchPrefix(searchText)),
      SEARCH_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [searchText]);

  const items = list.items.map(fleet => ({
    ...fleet,
    distanceMeters: fix && getFleetDistanceMeters(fleet, fix),
  }));
  return {
    list: {...list, items},
    searchText,
    setSearchText,
    openFleet: (fleetId: string) =>
      params?.isForBooking
        ? navigation.popTo(ScreenName.NewBooking, {fleetId})
        : openTab(ScreenName.Map, {filter: {fleetId, bikeType: null}}),
  };
}
