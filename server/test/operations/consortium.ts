import type { Project } from '../../src/modules/projects/schemas';
import { createAdjustment } from '../factories/adjustments';
import { createAttachment } from '../factories/attachments';
import { createCostItem, setAnnualCost } from '../factories/costs';
import { createPartnerInvite, createStaffInvite } from '../factories/invites';
import { createDeliverable } from '../factories/plan';
import { createProject, createWorkPackage, setUpProject } from '../factories/projects';
import { markStatementReady, submitPeriod } from '../factories/reports';
import { createSupportRequest } from '../factories/support';
import {
  createApprovedTimesheet,
  createDraftTimesheet,
  createEntries,
  createSubmittedTimesheet,
} from '../factories/timesheets';
import {
  createDraftReport,
  createExpenseItem,
  createSubmittedReport,
  createTrip,
} from '../factories/trips';
import { createPeople, type People } from './people';

/** The staff member's annual cost in 2026, and its daily rate. */
export const PAY = { annualCostEur: '71234.56', dailyRateEur: '331.32' };

/** Text that occurs only in the partner's own records. */
export const PRIVATE_TEXT = 'Confidential';

interface ProjectContext {
  project: Project;
  workPackage: { id: string };
  people: People;
}

/** Submits 2025 at a daily rate of 300.00, then raises it, which leads to a proposed adjustment. */
async function submitFirstPeriod({ project, workPackage, people }: ProjectContext) {
  const { administrator, coordinator, staff } = people;
  const entries = createEntries(workPackage, '2025-03-03', 16);
  await setAnnualCost(administrator, staff, { year: 2025 });
  await createApprovedTimesheet({ project, member: staff, approver: administrator, entries });
  await markStatementReady(project, administrator);
  const period = await submitPeriod(project, coordinator);
  await setAnnualCost(administrator, staff, { year: 2025, annualCostEur: '86000.00' });
  return period;
}

async function createTimesheets({ project, workPackage, people }: ProjectContext) {
  const buildOptions = (startDate: string) => ({
    project,
    member: people.staff,
    entries: createEntries(workPackage, startDate, 16),
  });
  await createApprovedTimesheet({ ...buildOptions('2026-02-02'), approver: people.supervisor });
  return {
    draftTimesheet: await createDraftTimesheet(buildOptions('2026-03-02')),
    submittedTimesheet: await createSubmittedTimesheet(buildOptions('2026-04-01')),
  };
}

async function createTrips({ project, people: { staff } }: ProjectContext) {
  const addTrip = () => createTrip(project, staff, { purpose: `${PRIVATE_TEXT} meeting` });
  const receipt = await createAttachment(staff);
  const items = [createExpenseItem({ attachmentId: receipt.id })];
  return {
    receipt,
    trip: await addTrip(),
    draftReport: await createDraftReport(await addTrip(), staff),
    submittedReport: await createSubmittedReport(await addTrip(), staff, items),
  };
}

async function createCosts({ project, people }: ProjectContext) {
  const { administrator, staff } = people;
  await setAnnualCost(administrator, staff, { annualCostEur: PAY.annualCostEur });
  return {
    adjustment: await createAdjustment(project, administrator, {
      explanation: `${PRIVATE_TEXT} invoice`,
    }),
    costItem: await createCostItem(administrator, project, { description: `${PRIVATE_TEXT} part` }),
  };
}

/**
 * A project from 2025 to 2027 with a record in every state that an operation starts from. For the
 * partner, period 1 is submitted, period 2 is ready and period 3 is a draft.
 */
export async function createConsortium() {
  const { project, coordinator, workPackage } = await setUpProject({ startDate: '2025-01-01' });
  const people = await createPeople(project, coordinator);
  const { administrator, staff } = people;
  const context = { project, workPackage, people };
  const submittedPeriod = await submitFirstPeriod(context);
  const records = {
    ...(await createTimesheets(context)),
    ...(await createTrips(context)),
    ...(await createCosts(context)),
    emptyProject: await createProject(coordinator, { acronym: 'EMPTY', grantNumber: '101000001' }),
    unusedWorkPackage: await createWorkPackage(project, { number: 2 }),
    deliverable: await createDeliverable(coordinator, project, { leadOrgId: staff.orgId }),
    partnerInvite: await createPartnerInvite(coordinator, project),
    staffInvite: await createStaffInvite(administrator),
    supportRequest: await createSupportRequest(staff),
  };
  const readyStatement = await markStatementReady(project, administrator, 2);

  const defaultParams: Record<string, unknown> = {
    projectId: project.id,
    orgId: staff.orgId,
    userId: staff.id,
    year: 2026,
    month: records.draftTimesheet.monthKey,
    periodId: readyStatement.periodId,
    workPackageId: records.unusedWorkPackage.id,
    deliverableId: records.deliverable.id,
    tripId: records.trip.id,
    reportId: records.draftReport.id,
    costItemId: records.costItem.id,
    adjustmentId: records.adjustment.id,
    requestId: records.supportRequest.id,
  };
  return { ...context, ...records, submittedPeriod, readyStatement, defaultParams };
}

export type Consortium = Awaited<ReturnType<typeof createConsortium>>;
