import type { PeriodReport } from '../../src/modules/periodReports/schemas';
import type { Project, ReportingPeriod } from '../../src/modules/projects/schemas';
import type { FinancialStatement } from '../../src/modules/statements/schemas';
import type { TestMember } from './accounts';

export function getPeriodPath(project: Project, periodIndex = 1): string {
  const period = project.periods[periodIndex - 1];
  if (!period) {
    throw new Error(`The project has no such period: periodIndex=${periodIndex}`);
  }
  return `/periods/${period.id}`;
}

export function getStatementPath(project: Project, orgId: string, periodIndex = 1): string {
  return `${getPeriodPath(project, periodIndex)}/statements/${orgId}`;
}

/** The statement of the administrator's own organisation. */
export async function getStatement(
  project: Project,
  { client, orgId }: TestMember,
  periodIndex = 1,
): Promise<FinancialStatement> {
  const response = await client.get(getStatementPath(project, orgId, periodIndex)).expect(200);
  return response.body as FinancialStatement;
}

export async function markStatementReady(
  project: Project,
  administrator: TestMember,
  periodIndex = 1,
): Promise<FinancialStatement> {
  const { totalEur } = await getStatement(project, administrator, periodIndex);
  const response = await administrator.client
    .post(`${getStatementPath(project, administrator.orgId, periodIndex)}/mark-ready`)
    .send({ expectedTotalEur: totalEur })
    .expect(200);
  return response.body as FinancialStatement;
}

export async function getPeriodReport(
  project: Project,
  { client }: TestMember,
  periodIndex = 1,
): Promise<PeriodReport> {
  const response = await client.get(`${getPeriodPath(project, periodIndex)}/report`).expect(200);
  return response.body as PeriodReport;
}

/** Leaves out every partner whose statement is not ready. */
export async function submitPeriod(
  project: Project,
  coordinator: TestMember,
  periodIndex = 1,
): Promise<ReportingPeriod> {
  const { statements, readyTotalEur } = await getPeriodReport(project, coordinator, periodIndex);
  const excludedOrgIds = statements
    .filter(({ status }) => status !== 'ready')
    .map(({ orgId }) => orgId);
  const response = await coordinator.client
    .post(`${getPeriodPath(project, periodIndex)}/submit`)
    .send({ expectedTotalEur: readyTotalEur, excludedOrgIds })
    .expect(200);
  return response.body as ReportingPeriod;
}

/** Sends the request without asserting its status. */
export function sendReopening(project: Project, actor: TestMember, periodIndex = 1) {
  return actor.client
    .post(`${getPeriodPath(project, periodIndex)}/reopen`)
    .send({ reason: 'The Commission rejected a cost.' });
}

export async function reopenPeriod(...parameters: Parameters<typeof sendReopening>) {
  const response = await sendReopening(...parameters).expect(200);
  return response.body as ReportingPeriod;
}
