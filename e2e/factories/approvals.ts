import type { Schema } from '../../src/lib/apiContract';
import { createAdministrator, type MemberAccount } from './accounts';
import { createStaffMember } from './people';
import { createWorkPackage } from './plan';
import { createProject } from './projects';
import { createSubmittedTimesheet } from './timesheets';

export function getReviewLink({ projectId, userId, monthKey }: Schema<'TimesheetMonth'>): string {
  return `timesheet-review?projectId=${projectId}&userId=${userId}&month=${monthKey}`;
}

/** A project in which Jonas Weber has submitted 16 hours for March 2025. */
export async function setUpSubmittedMonth() {
  const administrator = await createAdministrator();
  const project = await createProject(administrator);
  const workPackage = await createWorkPackage(administrator, project);
  const entries = ['2025-03-03', '2025-03-04'].map((date) => ({
    date,
    wpId: workPackage.id,
    hours: '8',
  }));
  const submitMonth = (member: MemberAccount) =>
    createSubmittedTimesheet({ project, member, month: '2025-03', entries });
  const member = await createStaffMember(administrator, project);
  return { administrator, project, member, timesheet: await submitMonth(member), submitMonth };
}
