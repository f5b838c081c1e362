import type { Schema } from '../../src/lib/apiContract';
import { createAdministrator, type MemberAccount } from './accounts';
import { setAnnualCost } from './costs';
import { createStaffMember } from './people';
import { createWorkPackage } from './plan';
import { createProject } from './projects';
import { createApprovedTimesheet } from './timesheets';

export function setEmployments(
  administrator: MemberAccount,
  person: { id: string },
  body: Schema<'EmploymentsInput'>,
) {
  const path = { orgId: administrator.orgId, userId: person.id };
  return administrator.sendApiRequest('put', '/organisations/{orgId}/employments/{userId}', {
    path,
    body,
  });
}

/** Jonas Weber costs 30,000 in 2025, and has 100 approved days from January to May. */
export async function setUpHundredDays(overrides: Partial<Schema<'ProjectInput'>> = {}) {
  const account = await createAdministrator();
  const project = await createProject(account, overrides);
  const workPackage = await createWorkPackage(account, project);
  const member = await createStaffMember(account, project);
  await setAnnualCost(account, member, { annualCostEur: '30000' });
  for (const { key: month } of project.months.slice(0, 5)) {
    const entries = Array.from({ length: 20 }, (_, index) => ({
      date: `${month}-${String(index + 1).padStart(2, '0')}`,
      wpId: workPackage.id,
      hours: '8',
    }));
    await createApprovedTimesheet({ project, member, approver: account, month, entries });
  }
  return { account, project, member };
}
