import type { Route } from '../../http/route';

export const personnelRoutes: Route[] = [];
