import type {RouteTable} from '../routeTable';

export const bookingRoutes: RouteTable = [];
