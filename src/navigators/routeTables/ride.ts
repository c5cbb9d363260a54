import type {RouteTable} from '../routeTable';

export const rideRoutes: RouteTable = [];
