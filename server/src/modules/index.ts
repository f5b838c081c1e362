import type { Route } from '../http/route';
import { deleteExpiredRecordsJob } from '../jobs/deleteExpiredRecords';
import type { ScheduledJob } from '../jobs/jobQueue';
import { adjustmentRoutes } from './adjustments/routes';
import { deleteUnusedAttachmentsJob } from './attachments/cleanupJob';
import { attachmentRoutes } from './attachments/routes';
import { authRoutes } from './auth/routes';
import { budgetRoutes } from './budgets/routes';
import { costItemRoutes } from './costItems/routes';
import { deliverableRoutes } from './deliverables/routes';
import { documentRoutes } from './documents/routes';
import { expenseReportRoutes } from './expenseReports/routes';
import { healthRoutes } from './health/routes';
import { historyRoutes } from './history/routes';
import { importRoutes } from './imports/routes';
import { inviteRoutes } from './invites/routes';
import { memberRoutes } from './members/routes';
import { sendWeeklyDigestsJob } from './notifications/digestJob';
import { notificationRoutes } from './notifications/routes';
import { organisationRoutes } from './organisations/routes';
import { partnerRoutes } from './partners/routes';
import { periodReportRoutes } from './periodReports/routes';
import { personnelRoutes } from './personnel/routes';
import { projectRoutes } from './projects/routes';
import { statementRoutes } from './statements/routes';
import { refreshSummariesJob } from './storedSummaries/refreshSummariesJob';
import { closeResolvedRequestsJob } from './support/closingJob';
import { supportRoutes } from './support/routes';
import { taskRoutes } from './tasks/routes';
import { timesheetRoutes } from './timesheets/routes';
import { tripRoutes } from './trips/routes';
import { userRoutes } from './users/routes';
import { workPackageRoutes } from './workPackages/routes';

export const routes: Route[] = [
  ...adjustmentRoutes,
  ...attachmentRoutes,
  ...authRoutes,
  ...budgetRoutes,
  ...costItemRoutes,
  ...deliverableRoutes,
  ...documentRoutes,
  ...expenseReportRoutes,
  ...healthRoutes,
  ...historyRoutes,
  ...importRoutes,
  ...inviteRoutes,
  ...memberRoutes,
  ...notificationRoutes,
  ...organisationRoutes,
  ...partnerRoutes,
  ...periodReportRoutes,
  ...personnelRoutes,
  ...projectRoutes,
  ...statementRoutes,
  ...supportRoutes,
  ...taskRoutes,
  ...timesheetRoutes,
  ...tripRoutes,
  ...userRoutes,
  ...workPackageRoutes,
];

export const scheduledJobs: ScheduledJob[] = [
  closeResolvedRequestsJob,
  deleteExpiredRecordsJob,
  deleteUnusedAttachmentsJob,
  refreshSummariesJob,
  sendWeeklyDigestsJob,
];
