import type {RouteTable} from '../routeTable';

export const mapRoutes: RouteTable = [];
