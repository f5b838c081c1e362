import { describe, expect, it } from 'vitest';
import { createAdministrator, signInUser } from '../../../test/factories/accounts';
import { createCostItem, setAnnualCost } from '../../../test/factories/costs';
import { updatePartner } from '../../../test/factories/partners';
import {
  createDeliverable,
  listTasks,
  sendDeliverableSubmission,
} from '../../../test/factories/plan';
import {
  createPartnerAdministrator,
  createProject,
  createStaffMember,
  lockPeriod,
  setUpProject,
} from '../../../test/factories/projects';
import { markStatementReady } from '../../../test/factories/reports';
import {
  createApprovedTimesheet,
  createDraftTimesheet,
  createEntries,
  createSubmittedTimesheet,
  sendTimesheetAction,
  setUpTimesheet,
} from '../../../test/factories/timesheets';
import {
  createSubmittedReport,
  createTrip,
  sendReportAction,
  setUpTrip,
} from '../../../test/factories/trips';
import { setTime } from '../../../test/testServer';
import type { Task } from './schemas';

// Today is 12 October 2026. With these periods, period 1 has ended and is due on 30 October.
const ENDED_PERIOD = { periodEndMonths: [8, 36] };

function getTitles(tasks: readonly Task[]): string[] {
  return tasks.map(({ title }) => title);
}

describe('set-up tasks', () => {
  it('are the steps of a new project', async () => {
    const coordinator = await createAdministrator();
    await createProject(coordinator);
    expect(getTitles(await listTasks(coordinator))).toEqual([
      'Add the work packages',
      'Invite your partners',
      'Add your team',
      'Plan the deliverables',
    ]);
  });

  it('end when each step is done', async () => {
    const { coordinator, project } = await setUpProject();
    await coordinator.client.post(`/projects/${project.id}/invites`).expect(201);
    await createStaffMember(project, coordinator);
    await createDeliverable(coordinator, project);
    expect(await listTasks(coordinator)).toEqual([]);
  });

  it('stop asking for partners once the work has begun', async () => {
    const options = await setUpTimesheet();
    await createDraftTimesheet(options);
    expect(await listTasks(options.coordinator, 'invitePartner')).toEqual([]);
  });

  it('are empty for a user without an organisation', async () => {
    expect(await listTasks(await signInUser())).toEqual([]);
  });
});

describe('timesheet tasks', () => {
  it('ask for an old draft and the last two empty months', async () => {
    const options = await setUpTimesheet();
    await createDraftTimesheet(options);
    expect(await listTasks(options.member)).toMatchObject([
      {
        title: 'Submit your March timesheet',
        detail: 'Draft · 16 h logged',
        target: { month: '2026-03' },
      },
      { title: 'Fill in your August timesheet' },
      { title: 'Fill in your September timesheet' },
    ]);
  });

  it("ignore the running month and those before a person's first", async () => {
    const options = await setUpTimesheet();
    await createDraftTimesheet({
      ...options,
      entries: createEntries(options.workPackage, '2026-10-01', 8),
    });
    expect(await listTasks(options.member)).toEqual([]);
  });

  it('ignore a locked period', async () => {
    const options = await setUpTimesheet();
    await createDraftTimesheet(options);
    await lockPeriod(options.project);
    expect(await listTasks(options.member)).toEqual([]);
  });

  it('end when the month is submitted', async () => {
    const options = await setUpTimesheet();
    await createSubmittedTimesheet({
      ...options,
      entries: createEntries(options.workPackage, '2026-09-01', 8),
    });
    expect(await listTasks(options.member)).toEqual([]);
  });

  it("show a returned month with the approver's comment", async () => {
    const options = await setUpTimesheet();
    await sendTimesheetAction(options.approver, await createSubmittedTimesheet(options), 'return');
    expect((await listTasks(options.member))[0]).toMatchObject({
      title: 'Correct your March timesheet',
      detail: 'Returned: Check the first week.',
    });
  });
});

describe('approval tasks', () => {
  it('tell a supervisor who is waiting', async () => {
    const options = await setUpTimesheet();
    const supervisor = await createStaffMember(options.project, options.coordinator, {
      canApprove: true,
    });
    await createSubmittedTimesheet(options);
    expect(await listTasks(supervisor)).toMatchObject([
      { title: 'Review 1 timesheet', detail: 'From Jonas Weber' },
    ]);
  });

  it('end with the approval', async () => {
    const options = await setUpTimesheet();
    await createApprovedTimesheet(options);
    expect(await listTasks(options.approver, 'approvals')).toEqual([]);
  });

  it.each([
    { hasOtherApprover: false, expectedCount: 1 },
    { hasOtherApprover: true, expectedCount: 0 },
  ])(
    'include one’s own month only for a sole approver: %j',
    async ({ hasOtherApprover, expectedCount }) => {
      const { coordinator, project, entries } = await setUpTimesheet();
      await createStaffMember(project, coordinator, { canApprove: hasOtherApprover });
      await createSubmittedTimesheet({ project, member: coordinator, entries });
      expect(await listTasks(coordinator, 'approvals')).toHaveLength(expectedCount);
    },
  );

  it("never name another partner's people", async () => {
    const { coordinator, project, entries } = await setUpTimesheet();
    await createSubmittedTimesheet({
      project,
      member: await createPartnerAdministrator(project),
      entries,
    });
    expect(JSON.stringify(await listTasks(coordinator))).not.toMatch('Piet');
  });
});

describe('rate tasks', () => {
  it('name a person who has hours and no rate', async () => {
    const options = await setUpTimesheet();
    await createApprovedTimesheet(options);
    expect(await listTasks(options.coordinator, 'personnelRates')).toMatchObject([
      { title: 'Enter 1 personnel rate for 2026', detail: 'Jonas Weber has hours without a rate' },
    ]);
  });

  it('end when the rate is entered', async () => {
    const options = await setUpTimesheet();
    await createApprovedTimesheet(options);
    await setAnnualCost(options.coordinator, options.member);
    expect(await listTasks(options.coordinator, 'personnelRates')).toEqual([]);
  });
});

describe('reporting tasks', () => {
  it('tell the coordinator how many statements are ready', async () => {
    const { coordinator, project } = await setUpProject(ENDED_PERIOD);
    await markStatementReady(project, await createPartnerAdministrator(project));
    expect(await listTasks(coordinator, 'periodReport')).toMatchObject([
      { title: 'Finish the period 1 report', detail: 'Due 30 Oct · 1 of 2 statements ready' },
    ]);
  });

  it('put an overdue statement first', async () => {
    setTime('2026-10-31T09:00:00.000Z');
    const { project } = await setUpProject(ENDED_PERIOD);
    const [task] = await listTasks(await createPartnerAdministrator(project));
    expect(task).toMatchObject({ title: 'Finish your period 1 statement', urgency: 'overdue' });
  });

  it('end for a statement that is ready', async () => {
    const { coordinator, project } = await setUpProject(ENDED_PERIOD);
    await markStatementReady(project, coordinator);
    expect(await listTasks(coordinator, 'statement')).toEqual([]);
  });

  it('return when a ready statement changes', async () => {
    const { coordinator, project } = await setUpProject(ENDED_PERIOD);
    await markStatementReady(project, coordinator);
    await createCostItem(coordinator, project);
    expect(await listTasks(coordinator, 'statement')).toMatchObject([
      { detail: 'Due 30 Oct · changed since it was ready' },
    ]);
  });

  it('end when the period is submitted', async () => {
    const { coordinator, project } = await setUpProject(ENDED_PERIOD);
    await lockPeriod(project);
    expect(await listTasks(coordinator, 'periodReport')).toEqual([]);
  });
});

describe('deliverable tasks', () => {
  async function setUpDeliverables() {
    const { coordinator, project } = await setUpProject();
    const lead = await createPartnerAdministrator(project);
    const planDeliverable = (number: string, dueMonth: number) =>
      createDeliverable(coordinator, project, { number, dueMonth, leadOrgId: lead.orgId });
    const lateDeliverable = await planDeliverable('D1.1', 9);
    await planDeliverable('D1.2', 10);
    await planDeliverable('D1.3', 11);
    return { coordinator, lead, lateDeliverable };
  }

  it('tell the lead partner what is late or due within 30 days', async () => {
    const { lead } = await setUpDeliverables();
    expect(await listTasks(lead, 'deliverable')).toMatchObject([
      { title: 'Submit D1.1 Data plan', detail: 'Was due 30 Sep' },
      { title: 'Submit D1.2 Data plan', detail: 'Due 31 Oct' },
    ]);
  });

  it("tell the coordinator only of a partner's late ones", async () => {
    const { coordinator } = await setUpDeliverables();
    expect(getTitles(await listTasks(coordinator, 'deliverable'))).toEqual([
      'Follow up D1.1 Data plan',
    ]);
  });

  it('end with the submission', async () => {
    const { coordinator, lead, lateDeliverable } = await setUpDeliverables();
    await sendDeliverableSubmission(lead, lateDeliverable);
    expect(await listTasks(coordinator, 'deliverable')).toEqual([]);
  });
});

describe('trip tasks', () => {
  it('ask a traveller for the report of a past trip', async () => {
    const { traveller } = await setUpTrip();
    expect(getTitles(await listTasks(traveller))).toEqual([
      'Submit your expenses for Brno, Czechia',
    ]);
  });

  it('ask nothing of a partner that has become an associated partner', async () => {
    const { coordinator, project } = await setUpProject();
    const partner = await createPartnerAdministrator(project);
    await createTrip(project, partner);
    await updatePartner(project, coordinator, { kind: 'associated' }, partner.orgId);
    expect(await listTasks(partner, 'expenseReport')).toEqual([]);
  });

  it('wait until the trip has ended', async () => {
    const { traveller } = await setUpTrip({ endDate: '2026-10-12' });
    expect(await listTasks(traveller)).toEqual([]);
  });

  it('end when the report is submitted', async () => {
    const { traveller, trip } = await setUpTrip();
    await createSubmittedReport(trip, traveller);
    expect(await listTasks(traveller)).toEqual([]);
  });

  it('ask the approver to review a submitted report', async () => {
    const { coordinator, traveller, trip } = await setUpTrip();
    await createSubmittedReport(trip, traveller);
    expect(await listTasks(coordinator, 'expenseReview')).toMatchObject([
      { title: 'Review expenses from Jonas Weber', detail: 'Brno, Czechia · €100.00' },
    ]);
  });

  it("show a returned report with the approver's comment", async () => {
    const { coordinator, traveller, trip } = await setUpTrip();
    await sendReportAction(coordinator, await createSubmittedReport(trip, traveller), 'return');
    expect(await listTasks(traveller)).toMatchObject([{ detail: 'Returned: Add the hotel bill.' }]);
  });
});
