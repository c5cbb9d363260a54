import {ScreenName} from '../../routes/screenName';
import {ActiveRideScreen} from '../../screens/ride/ActiveRideScreen';
import {EndRideScreen} from '../../screens/ride/EndRideScreen';
import {SharedRideScreen} from '../../screens/ride/SharedRideScreen';
import {ShareLocationScreen} from '../../screens/ride/ShareLocationScreen';
import {StartRideScreen} from '../../screens/ride/StartRideScreen';
import type {RouteTable} from '../routeTable';

export const rideRoutes: RouteTable = [
  {name: ScreenName.StartRide, component: StartRideScreen},
  {name: ScreenName.ActiveRide, component: ActiveRideScreen},
  {name: ScreenName.EndRide, component: EndRideScreen},
  {name: ScreenName.ShareLocation, component: ShareLocationScreen},
  {name: ScreenName.SharedRide, component: SharedRideScreen},
];
