import type { Route } from '../../http/route';

export const workPackageRoutes: Route[] = [];
