import type { ApiAccount } from '../../dev/stack/apiAccount';
import type { Schema } from '../../src/lib/apiContract';
import type { MemberAccount } from './accounts';

type Project = Schema<'Project'>;

export function getPeriodId(project: Project, periodIndex = 1): string {
  const period = project.periods[periodIndex - 1];
  if (!period) {
    throw new Error(`The project has no such period: periodIndex=${periodIndex}`);
  }
  return period.id;
}

export async function markStatementReady(
  { sendApiRequest, orgId }: MemberAccount,
  project: Project,
  periodIndex = 1,
) {
  const path = { periodId: getPeriodId(project, periodIndex), orgId };
  const { totalEur } = await sendApiRequest('get', '/periods/{periodId}/statements/{orgId}', {
    path,
  });
  return sendApiRequest('post', '/periods/{periodId}/statements/{orgId}/mark-ready', {
    path,
    body: { expectedTotalEur: totalEur },
  });
}

/** Leaves out every partner whose statement is not ready. */
export async function submitPeriod(
  { sendApiRequest }: ApiAccount,
  project: Project,
  periodIndex = 1,
) {
  const path = { periodId: getPeriodId(project, periodIndex) };
  const report = await sendApiRequest('get', '/periods/{periodId}/report', { path });
  const excludedOrgIds = report.statements
    .filter(({ status }) => status !== 'ready')
    .map(({ orgId }) => orgId);
  return sendApiRequest('post', '/periods/{periodId}/submit', {
    path,
    body: { expectedTotalEur: report.readyTotalEur, excludedOrgIds },
  });
}

export function getStatementLink(
  project: Project,
  { orgId }: MemberAccount,
  periodIndex = 1,
): string {
  return `statement?projectId=${project.id}&periodId=${getPeriodId(project, periodIndex)}&orgId=${orgId}`;
}

export function getPeriodReportLink(project: Project): string {
  return `period-report?projectId=${project.id}&periodId=${getPeriodId(project)}`;
}
