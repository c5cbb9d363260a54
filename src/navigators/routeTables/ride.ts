import {ScreenName} from '../../routes/screenName';
import {ActiveRideScreen} from '../../screens/ride/active/ActiveRideScreen';
import {EndRideScreen} from '../../screens/ride/end/EndRideScreen';
import {SharedRideScreen} from '../../screens/ride/share/SharedRideScreen';
import {ShareLocationScreen} from '../../screens/ride/share/ShareLocationScreen';
import {StartRideScreen} from '../../screens/ride/start/StartRideScreen';
import type {RouteTable} from '../routeTable';

export const rideRoutes: RouteTable = [
  {name: ScreenName.StartRide, component: StartRideScreen},
  {name: ScreenName.ActiveRide, component: ActiveRideScreen},
  {name: ScreenName.EndRide, component: EndRideScreen},
  {name: ScreenName.ShareLocation, component: ShareLocationScreen},
  {name: ScreenName.SharedRide, component: SharedRideScreen},
];
