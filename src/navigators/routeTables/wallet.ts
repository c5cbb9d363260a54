import type {RouteTable} from '../routeTable';

export const walletRoutes: RouteTable = [];
