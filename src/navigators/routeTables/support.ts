import type {RouteTable} from '../routeTable';

export const supportRoutes: RouteTable = [];
