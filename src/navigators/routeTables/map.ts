import {ScreenName} from '../../routes/screenName';
import {NearbyBikesScreen} from '../../screens/map/NearbyBikesScreen';
import type {RouteTable} from '../routeTable';

export const mapRoutes: RouteTable = [
  {name: ScreenName.NearbyBikes, component: NearbyBikesScreen},
];
