export const DEEP_LINK_PREFIX = 'consorta://';

/** The screens that emails and invites link to, with their route parameters. */
interface DeepLinkParams {
  Deliverable: { projectId: string; deliverableId: string };
  EnterInviteCode: { code: string };
  ExpenseReport: { projectId: string; tripId: string };
  ExpenseReview: { reportId: string };
  PeriodReport: { projectId: string; periodId: string };
  PersonnelRates: { year: string };
  ProjectHome: { projectId: string };
  Settings: Record<string, never>;
  Statement: { projectId: string; periodId: string; orgId: string };
  SupportRequest: { requestId: string };
  Timesheet: { projectId: string; month: string };
  TimesheetApprovals: { projectId: string };
}

/** The route name in kebab case, with `params` in the query: "consorta://project-home?projectId=…". */
export function createDeepLink<RouteName extends keyof DeepLinkParams>(
  routeName: RouteName,
  params: DeepLinkParams[RouteName],
): string {
  const path = routeName.replace(/\B[A-Z]/g, '-$&').toLowerCase();
  const query = Object.entries<string>(params)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return `${DEEP_LINK_PREFIX}${path}${query && `?${query}`}`;
}
