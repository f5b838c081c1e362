import type { Route } from '../../http/route';

export const deliverableRoutes: Route[] = [];
