import type { Route } from '../http/route';
import { deleteExpiredRecordsJob } from '../jobs/deleteExpiredRecords';
import type { ScheduledJob } from '../jobs/jobQueue';
import { authRoutes } from './auth/routes';
import { costItemRoutes } from './costItems/routes';
import { deliverableRoutes } from './deliverables/routes';
import { healthRoutes } from './health/routes';
import { inviteRoutes } from './invites/routes';
import { memberRoutes } from './members/routes';
import { organisationRoutes } from './organisations/routes';
import { partnerRoutes } from './partners/routes';
import { periodReportRoutes } from './periodReports/routes';
import { personnelRoutes } from './personnel/routes';
import { projectRoutes } from './projects/routes';
import { statementRoutes } from './statements/routes';
import { taskRoutes } from './tasks/routes';
import { timesheetRoutes } from './timesheets/routes';
import { userRoutes } from './users/routes';
import { workPackageRoutes } from './workPackages/routes';

export const routes: Route[] = [
  ...authRoutes,
  ...costItemRoutes,
  ...deliverableRoutes,
  ...healthRoutes,
  ...inviteRoutes,
  ...memberRoutes,
  ...organisationRoutes,
  ...partnerRoutes,
  ...periodReportRoutes,
  ...personnelRoutes,
  ...projectRoutes,
  ...statementRoutes,
  ...taskRoutes,
  ...timesheetRoutes,
  ...userRoutes,
  ...workPackageRoutes,
];

export const scheduledJobs: ScheduledJob[] = [deleteExpiredRecordsJob];
