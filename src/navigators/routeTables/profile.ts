import type {RouteTable} from '../routeTable';

export const profileRoutes: RouteTable = [];
