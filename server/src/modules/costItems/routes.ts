import type { Route } from '../../http/route';

export const costItemRoutes: Route[] = [];
