import type { Route } from '../../http/route';

export const periodReportRoutes: Route[] = [];
