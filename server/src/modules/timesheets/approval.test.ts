import { describe, expect, it } from 'vitest';
import { deactivateMember, type TestMember } from '../../../test/factories/accounts';
import { createPartnerAdministrator, createStaffMember } from '../../../test/factories/projects';
import {
  insertReadyStatements,
  listStatementStatuses,
} from '../../../test/factories/statementRows';
import {
  createApprovedTimesheet,
  createDraftTimesheet,
  createEntries,
  createSubmittedTimesheet,
  sendTimesheet,
  sendTimesheetAction,
  setUpTimesheet,
} from '../../../test/factories/timesheets';
import type { Project } from '../projects/schemas';
import type { TimesheetMonth, TimesheetOverview } from './schemas';

const NOW = '2026-10-12T09:00:00.000Z';

function sendApprovalBatch(approver: TestMember, project: Project, timesheets: TimesheetMonth[]) {
  const items = timesheets.map(({ userId, monthKey, version }) => ({
    userId,
    month: monthKey,
    version,
  }));
  return approver.client.post(`/projects/${project.id}/timesheets/approve`).send({ items });
}

async function getOverview(approver: TestMember, project: Project) {
  const response = await approver.client.get(`/projects/${project.id}/timesheets`).expect(200);
  return response.body as TimesheetOverview;
}

async function listStatuses(approver: TestMember, project: Project) {
  return (await getOverview(approver, project)).items.map((item) => item.status);
}

/** One submitted month in period 1 and one in period 3. */
async function setUpTwoSubmittedMonths() {
  const setup = await setUpTimesheet();
  const entries = createEntries(setup.workPackage, '2028-03-16', 8);
  const first = await createSubmittedTimesheet(setup);
  const second = await createSubmittedTimesheet({ ...setup, entries });
  return { ...setup, first, second };
}

describe('submitting', () => {
  it('stores when the person signed', async () => {
    const timesheet = await createSubmittedTimesheet(await setUpTimesheet());

    expect(timesheet).toMatchObject({ status: 'submitted', submittedAt: NOW, version: 2 });
  });

  it('rejects an empty month', async () => {
    const setup = await setUpTimesheet();
    const draft = await createDraftTimesheet({ ...setup, entries: [] });

    const response = await sendTimesheetAction(setup.member, draft, 'submit').expect(422);

    expect(response.body).toMatchObject({ code: 'TIMESHEET_EMPTY' });
  });

  it('makes the month read-only', async () => {
    const setup = await setUpTimesheet();
    const { version } = await createSubmittedTimesheet(setup);

    const response = await sendTimesheet(setup, version).expect(422);

    expect(response.body).toMatchObject({ code: 'INVALID_STATUS' });
  });
});

describe('approving', () => {
  it('stores who approved and when', async () => {
    const timesheet = await createApprovedTimesheet(await setUpTimesheet());

    expect(timesheet).toMatchObject({
      status: 'approved',
      submittedAt: NOW,
      reviewedAt: NOW,
      reviewerName: 'Marta Lind',
      isSelfApproved: false,
    });
  });

  it('rejects a draft', async () => {
    const setup = await setUpTimesheet();
    const draft = await createDraftTimesheet(setup);

    await sendTimesheetAction(setup.approver, draft, 'approve').expect(422);
  });

  it('rejects staff who are not supervisors', async () => {
    const setup = await setUpTimesheet();
    const timesheet = await createSubmittedTimesheet(setup);

    await sendTimesheetAction(setup.member, timesheet, 'approve').expect(403);
  });

  it("marks a sole approver's own month as self-approved", async () => {
    const setup = await setUpTimesheet();

    const timesheet = await createApprovedTimesheet({ ...setup, member: setup.approver });

    expect(timesheet.isSelfApproved).toBe(true);
  });

  it('rejects self-approval while there is another approver', async () => {
    const setup = await setUpTimesheet();
    await createStaffMember(setup.project, setup.member, { canApprove: true });
    const timesheet = await createSubmittedTimesheet({ ...setup, member: setup.approver });

    const response = await sendTimesheetAction(setup.approver, timesheet, 'approve').expect(403);

    expect(response.body).toMatchObject({ code: 'SELF_APPROVAL' });
  });

  it('does not offer self-approval while there is another approver', async () => {
    const setup = await setUpTimesheet();
    await createStaffMember(setup.project, setup.member, { canApprove: true });

    const timesheet = await createSubmittedTimesheet({ ...setup, member: setup.approver });

    expect(timesheet.canApprove).toBe(false);
  });
});

describe('approving several', () => {
  it('approves each of them', async () => {
    const { approver, project, first, second } = await setUpTwoSubmittedMonths();

    await sendApprovalBatch(approver, project, [first, second]).expect(204);

    expect(await listStatuses(approver, project)).toEqual(['approved', 'approved']);
  });

  it('approves none when one version is stale', async () => {
    const { approver, project, first, second } = await setUpTwoSubmittedMonths();

    await sendApprovalBatch(approver, project, [first, { ...second, version: 1 }]).expect(409);

    expect(await listStatuses(approver, project)).toEqual(['submitted', 'submitted']);
  });

  it('rejects the same month twice', async () => {
    const { approver, project, first } = await setUpTwoSubmittedMonths();

    await sendApprovalBatch(approver, project, [first, first]).expect(422);
  });

  it('invalidates the ready statements of their periods only', async () => {
    const { approver, project, first, second } = await setUpTwoSubmittedMonths();
    await insertReadyStatements(project);

    await sendApprovalBatch(approver, project, [first, second]).expect(204);

    expect(await listStatementStatuses(project)).toEqual(['draft', 'ready', 'draft']);
  });
});

describe('returning', () => {
  it('requires a comment', async () => {
    const setup = await setUpTimesheet();
    const timesheet = await createSubmittedTimesheet(setup);

    await sendTimesheetAction(setup.approver, timesheet, 'return', ' ').expect(422);
  });

  it('keeps the comment while the person edits', async () => {
    const setup = await setUpTimesheet();
    await sendTimesheetAction(setup.approver, await createSubmittedTimesheet(setup), 'return');

    const response = await sendTimesheet(setup, 3).expect(200);

    expect(response.body).toMatchObject({ status: 'returned', comment: 'Check the first week.' });
  });

  it('clears the comment and the review on resubmission', async () => {
    const setup = await setUpTimesheet();
    const timesheet = await createSubmittedTimesheet(setup);
    await sendTimesheetAction(setup.approver, timesheet, 'return');

    const response = await sendTimesheetAction(
      setup.member,
      { ...timesheet, version: 3 },
      'submit',
    );

    expect(response.body).toMatchObject({ status: 'submitted', comment: '', reviewedBy: null });
  });

  it('invalidates the ready statement when the month was approved', async () => {
    const setup = await setUpTimesheet();
    const timesheet = await createApprovedTimesheet(setup);
    await insertReadyStatements(setup.project);

    await sendTimesheetAction(setup.approver, timesheet, 'return').expect(200);

    expect(await listStatementStatuses(setup.project)).toEqual(['draft', 'ready', 'ready']);
  });
});

describe('the overview', () => {
  it("lists only the approver's own organisation, without pay", async () => {
    const setup = await setUpTimesheet();
    const { coordinator, member, project } = setup;
    await createSubmittedTimesheet(setup);
    await createSubmittedTimesheet({ ...setup, member: await createPartnerAdministrator(project) });

    expect(await getOverview(coordinator, project)).toEqual({
      people: [
        { userId: member.id, displayName: 'Jonas Weber', isOnProject: true },
        { userId: coordinator.id, displayName: 'Marta Lind', isOnProject: true },
      ],
      items: [
        {
          userId: member.id,
          monthKey: '2026-03',
          status: 'submitted',
          totalHours: '16',
          version: 2,
          isLocked: false,
        },
      ],
      isSoleApprover: true,
    });
  });

  it('keeps a deactivated person who has timesheets', async () => {
    const setup = await setUpTimesheet();
    await createSubmittedTimesheet(setup);
    await deactivateMember(setup.member);

    const { people } = await getOverview(setup.approver, setup.project);

    expect(people[0]).toMatchObject({ displayName: 'Jonas Weber', isOnProject: false });
  });

  it('rejects staff who are not supervisors', async () => {
    const { member, project } = await setUpTimesheet();

    await member.client.get(`/projects/${project.id}/timesheets`).expect(403);
  });
});
