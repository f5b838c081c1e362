import type { Route } from '../../http/route';

export const partnerRoutes: Route[] = [];
