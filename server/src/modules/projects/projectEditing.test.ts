import { describe, expect, it } from 'vitest';
import { createAdministrator } from '../../../test/factories/accounts';
import { createCostItem } from '../../../test/factories/costs';
import { createDeliverable, sendProjectUpdate } from '../../../test/factories/plan';
import {
  createPartnerAdministrator,
  createProject,
  lockPeriod,
  setUpProject,
} from '../../../test/factories/projects';
import { getStatementPath, markStatementReady } from '../../../test/factories/reports';
import {
  insertReadyStatements,
  listStatementStatuses,
} from '../../../test/factories/statementRows';
import {
  createDraftTimesheet,
  getTimesheetPath,
  setUpTimesheet,
} from '../../../test/factories/timesheets';
import {
  createApprovedReport,
  createSubmittedReport,
  createTrip,
} from '../../../test/factories/trips';
import { pool } from '../../../test/testServer';

const EXTENSION = { durationMonths: 42, periodEndMonths: [12, 24, 42] };
const TWO_YEARS = { durationMonths: 24, periodEndMonths: [12, 24] };

describe('editing a project', () => {
  it('extends it after a period was submitted', async () => {
    const { coordinator, project } = await setUpProject();
    await lockPeriod(project);
    const response = await sendProjectUpdate(coordinator, project, EXTENSION);
    expect(response.body).toMatchObject({ endDate: '2029-06-30', version: 2 });
  });

  it('rejects a stale version', async () => {
    const { coordinator, project } = await setUpProject();
    await sendProjectUpdate(coordinator, project, { acronym: 'GRIDY' });
    expect((await sendProjectUpdate(coordinator, project, EXTENSION)).status).toBe(409);
  });

  it("is forbidden to a partner's administrator", async () => {
    const { project } = await setUpProject();
    const administrator = await createPartnerAdministrator(project);
    expect((await sendProjectUpdate(administrator, project, EXTENSION)).status).toBe(403);
  });

  it.each([
    [
      { startDate: '2026-02-01' },
      { startDate: 'Period 1 has been submitted, so the start date cannot change.' },
    ],
    [
      { periodEndMonths: [18, 36] },
      { periodEndMonths: 'Period 1 has been submitted, so it must still end in month 12.' },
    ],
  ])('refuses to move a submitted period with %j', async (changes, expectedErrors) => {
    const { coordinator, project } = await setUpProject();
    await lockPeriod(project);
    const response = await sendProjectUpdate(coordinator, project, changes);
    expect(response.body.fieldErrors).toEqual(expectedErrors);
  });

  it('names the work packages and deliverables beyond a shorter duration', async () => {
    const { coordinator, project } = await setUpProject();
    await createDeliverable(coordinator, project, { dueMonth: 25 });
    expect((await sendProjectUpdate(coordinator, project, TWO_YEARS)).body.message).toBe(
      'These records would be outside the project: WP1 (month 36), D1.1 (month 25).',
    );
  });

  it("does not reveal what another partner's costs and trips are", async () => {
    const { coordinator, project } = await setUpProject();
    const administrator = await createPartnerAdministrator(project);
    await createCostItem(administrator, project);
    await createTrip(project, administrator);
    const response = await sendProjectUpdate(coordinator, project, { startDate: '2026-11-01' });
    expect(response.body.message).toBe(
      'These records would be outside the project: costs of Brenholt in March 2026, trips of Brenholt in October 2026.',
    );
  });

  it('puts back to draft only the ready statements of periods that change', async () => {
    const { coordinator, project } = await setUpProject();
    await insertReadyStatements(project);
    await sendProjectUpdate(coordinator, project, { periodEndMonths: [12, 30, 36] });
    expect(await listStatementStatuses(project)).toEqual(['ready', 'draft', 'draft']);
  });
});

describe('removing a period', () => {
  const TWO_PERIODS = { periodEndMonths: [12, 36] };

  async function setUpReadyStatement() {
    const { coordinator, project } = await setUpProject();
    const partner = await createPartnerAdministrator(project);
    await markStatementReady(project, partner, 3);
    return { coordinator, project, statementPath: getStatementPath(project, partner.orgId, 3) };
  }

  it('is refused while it has a ready statement', async () => {
    const { coordinator, project } = await setUpReadyStatement();
    expect((await sendProjectUpdate(coordinator, project, TWO_PERIODS)).body.message).toBe(
      'Return these ready statements before you remove their period: Brenholt in period 3.',
    );
  });

  it('is allowed once the statement is returned', async () => {
    const { coordinator, project, statementPath } = await setUpReadyStatement();
    await coordinator.client.post(`${statementPath}/return`).send({ comment: 'Periods merge.' });
    await sendProjectUpdate(coordinator, project, TWO_PERIODS).expect(200);
  });
});

describe('a trip that ends just after period 1', () => {
  const ONE_PERIOD = { durationMonths: 9, periodEndMonths: [9] };
  const TWO_PERIODS = { durationMonths: 12, periodEndMonths: [9, 12] };

  async function setUpBoundaryTrip(plan: typeof ONE_PERIOD) {
    const coordinator = await createAdministrator();
    const project = await createProject(coordinator, plan);
    const trip = await createTrip(project, coordinator, { startDate: '2026-09-30' });
    return { coordinator, project, trip };
  }

  it('cannot leave the submitted period with an approved report', async () => {
    const { coordinator, project, trip } = await setUpBoundaryTrip(ONE_PERIOD);
    await createApprovedReport(trip, coordinator, coordinator);
    await lockPeriod(project);
    expect((await sendProjectUpdate(coordinator, project, TWO_PERIODS)).body.message).toMatch(
      'out of a submitted period: the trip to Brno, Czechia',
    );
  });

  it('can leave the submitted period with an unapproved report', async () => {
    const { coordinator, project, trip } = await setUpBoundaryTrip(ONE_PERIOD);
    await createSubmittedReport(trip, coordinator);
    await lockPeriod(project);
    await sendProjectUpdate(coordinator, project, TWO_PERIODS).expect(200);
  });

  it('cannot enter the submitted period with an unapproved report', async () => {
    const { coordinator, project, trip } = await setUpBoundaryTrip(TWO_PERIODS);
    await createSubmittedReport(trip, coordinator);
    await lockPeriod(project);
    expect((await sendProjectUpdate(coordinator, project, ONE_PERIOD)).body.message).toBe(
      'These trips would move into or out of a submitted period: the trip to Brno, Czechia in September 2026.',
    );
  });

  it('cannot enter the submitted period before its report is filed', async () => {
    const { coordinator, project } = await setUpBoundaryTrip(TWO_PERIODS);
    await lockPeriod(project);
    const response = await sendProjectUpdate(coordinator, project, ONE_PERIOD);
    expect(response.body.code).toBe('PERIOD_LOCKED');
  });

  it('puts the ready statement of period 1 back to draft when its approved report leaves', async () => {
    const { coordinator, project, trip } = await setUpBoundaryTrip(ONE_PERIOD);
    await createApprovedReport(trip, coordinator, coordinator);
    await markStatementReady(project, coordinator);
    await sendProjectUpdate(coordinator, project, TWO_PERIODS).expect(200);
    expect(await listStatementStatuses(project)).toEqual(['draft']);
  });
});

describe('moving the start date', () => {
  it('keeps the hours when it moves by whole months', async () => {
    const options = await setUpTimesheet();
    await createDraftTimesheet(options);
    await sendProjectUpdate(options.coordinator, options.project, {
      startDate: '2026-03-01',
    }).expect(200);
    expect((await options.member.client.get(options.path)).body.entries).toHaveLength(2);
  });

  it.each([
    ['2026-04-01', 'would be outside the project'],
    ['2026-01-15', 'would split these timesheets'],
  ])('to %s is refused for hours in March', async (startDate, expectedReason) => {
    const options = await setUpTimesheet();
    await createDraftTimesheet(options);
    const response = await sendProjectUpdate(options.coordinator, options.project, { startDate });
    expect(response.body.message).toMatch(`${expectedReason}: hours of Jonas Weber in March 2026.`);
  });

  it('is refused when a work package would move away from its hours', async () => {
    const options = await setUpTimesheet();
    await createDraftTimesheet(options);
    await pool.query('UPDATE work_packages SET start_month = 3 WHERE id = $1', [
      options.workPackage.id,
    ]);
    const changes = { startDate: '2026-02-01' };
    const response = await sendProjectUpdate(options.coordinator, options.project, changes);
    expect(response.body.message).toMatch('would no longer cover these records');
  });

  it('gives an empty timesheet the new dates of its month', async () => {
    const { coordinator, project, member } = await setUpTimesheet();
    await createDraftTimesheet({ project, member, month: '2026-03', entries: [] });
    await sendProjectUpdate(coordinator, project, { startDate: '2026-01-15' });
    const response = await member.client.get(getTimesheetPath(project.id, member.id, '2026-03'));
    expect(response.body).toMatchObject({ startDate: '2026-03-15', version: 0 });
  });
});
