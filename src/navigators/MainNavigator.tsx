import {useNavigationContainerRef} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {getLinkAction} from '../config/deepLinks';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import {linkOpened, selectPendingLinkTarget} from '../redux/features/linkSlice';
import type {RootStackParamList} from '../routes/routeParams';
import {ScreenName} from '../routes/screenName';
import type {RouteTable} from './routeTable';
import {bookingRoutes} from './routeTables/bookings';
import {mapRoutes} from './routeTables/map';
import {profileRoutes} from './routeTables/profile';
import {rideRoutes} from './routeTables/ride';
import {supportRoutes} from './routeTables/support';
import {walletRoutes} from './routeTables/wallet';
import {StackNavigator} from './StackNavigator';
import {TabNavigator} from './TabNavigator';

const mainRoutes: RouteTable = [
  {name: ScreenName.Tabs, component: TabNavigator},
  ...mapRoutes,
  ...rideRoutes,
  ...bookingRoutes,
  ...walletRoutes,
  ...profileRoutes,
  ...supportRoutes,
];

export function MainNavigator() {
  const dispatch = useAppDispatch();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  const pendingTarget = useAppSelector(selectPendingLinkTarget);

  useEffect(() => {
    if (isReady && pendingTarget) {
      navigationRef.dispatch(getLinkAction(pendingTarget));
      dispatch(linkOpened());
    }
  }, [dispatch, isReady, navigationRef, pendingTarget]);

  return (
    <StackNavigator
      ref={navigationRef}
      routes={mainRoutes}
      onReady={() => setIsReady(true)}
    />
  );
}
