import type { Schema } from '../../src/lib/apiContract';
import { createAdministrator, type MemberAccount } from './accounts';
import { setAnnualCost } from './costs';
import { createStaffMember } from './people';
import { createWorkPackage } from './plan';
import { createProject } from './projects';
import { getPeriodId, markStatementReady, submitPeriod } from './reports';
import { createApprovedTimesheet, createWeekdayEntries } from './timesheets';

type Project = Schema<'Project'>;

/** Period 1 was submitted with 5 days at 300.00, and the daily rate is now 310.00. */
export async function setUpChangedRate() {
  const coordinator = await createAdministrator();
  const project = await createProject(coordinator);
  const workPackage = await createWorkPackage(coordinator, project);
  const member = await createStaffMember(coordinator, project);
  const dates = { startDate: '2025-03-03', endDate: '2025-03-07' };
  const entries = createWeekdayEntries(workPackage, dates);
  await setAnnualCost(coordinator, member);
  await createApprovedTimesheet({
    project,
    month: '2025-03',
    member,
    approver: coordinator,
    entries,
  });
  await markStatementReady(coordinator, project);
  await submitPeriod(coordinator, project);
  await setAnnualCost(coordinator, member, { annualCostEur: '66650.00' });
  return { coordinator, project, member };
}

/** In period 2, for period 1. */
export function createAdjustment(
  { sendApiRequest }: MemberAccount,
  project: Project,
  input: Omit<Schema<'CostAdjustmentInput'>, 'adjustedPeriodId'>,
) {
  return sendApiRequest('post', '/periods/{periodId}/adjustments', {
    path: { periodId: getPeriodId(project, 2) },
    body: { ...input, adjustedPeriodId: getPeriodId(project) },
  });
}

export function reopenPeriod({ sendApiRequest }: MemberAccount, project: Project) {
  return sendApiRequest('post', '/periods/{periodId}/reopen', {
    path: { periodId: getPeriodId(project) },
    body: { reason: 'The project officer asked us to correct the personnel costs.' },
  });
}
