import { createAdministrator } from './accounts';
import { createAttachment, createPdf } from './attachments';
import { createCostItem, setAnnualCost } from './costs';
import { createStaffMember } from './people';
import { createWorkPackage } from './plan';
import { createProject } from './projects';
import { createApprovedTimesheet, createWeekdayEntries } from './timesheets';

/** A draft statement with an approved March 2025, a subcontract, and a purchase with its invoice. */
export async function setUpClaim() {
  const coordinator = await createAdministrator();
  const project = await createProject(coordinator);
  const workPackage = await createWorkPackage(coordinator, project);
  const member = await createStaffMember(coordinator, project);
  const entries = createWeekdayEntries(workPackage, {
    startDate: '2025-03-03',
    endDate: '2025-03-28',
  });
  await setAnnualCost(coordinator, member);
  await createApprovedTimesheet({
    project,
    month: '2025-03',
    member,
    approver: coordinator,
    entries,
  });
  const attachmentId = await createAttachment(coordinator, createPdf());
  await createCostItem(coordinator, project, { amount: '14318.20', attachmentId });
  await createCostItem(coordinator, project, {
    category: 'subcontracting',
    description: 'Seabed survey',
    amount: '24000.00',
  });
  return { coordinator, project, member };
}
