import { describe, expect, it } from 'vitest';
import { createAdministrator } from '../../../test/factories/accounts';
import { createCostItem, setAnnualCost } from '../../../test/factories/costs';
import { createDeliverable, sendProjectUpdate } from '../../../test/factories/plan';
import {
  createPartnerAdministrator,
  createProject,
  lockPeriod,
  setUpProject,
} from '../../../test/factories/projects';
import { markStatementReady, submitPeriod } from '../../../test/factories/reports';
import {
  insertReadyStatements,
  listStatementStatuses,
} from '../../../test/factories/statementRows';
import {
  createApprovedTimesheet,
  createDraftTimesheet,
  getTimesheetPath,
  setUpTimesheet,
} from '../../../test/factories/timesheets';
import { createApprovedReport, createTrip } from '../../../test/factories/trips';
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

  it('refuses a new period that would take over a trip claimed in a submitted one', async () => {
    const coordinator = await createAdministrator();
    const project = await createProject(coordinator, { durationMonths: 9, periodEndMonths: [9] });
    const trip = await createTrip(project, coordinator, { startDate: '2026-09-30' });
    await createApprovedReport(trip, coordinator, coordinator);
    await lockPeriod(project);
    const changes = { durationMonths: 12, periodEndMonths: [9, 12] };
    expect((await sendProjectUpdate(coordinator, project, changes)).body.message).toMatch(
      'out of a submitted period: the trip to Brno, Czechia',
    );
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

describe('deleting a project', () => {
  it("removes it with the coordinator's own records", async () => {
    const options = await setUpTimesheet();
    const { coordinator, project, member } = options;
    const reference = { workPackageId: options.workPackage.id };
    await createPartnerAdministrator(project);
    await createApprovedTimesheet(options);
    await setAnnualCost(coordinator, member);
    await createCostItem(coordinator, project, reference);
    await createApprovedReport(await createTrip(project, member, reference), member, coordinator);
    await createDeliverable(coordinator, project, reference);
    await markStatementReady(project, coordinator);
    await coordinator.client.delete(`/projects/${project.id}`).expect(204);
    expect((await coordinator.client.get('/projects')).body.items).toEqual([]);
  });

  it('is refused when a period was submitted, even after reopening it', async () => {
    const { coordinator, project } = await setUpProject();
    await markStatementReady(project, coordinator);
    await submitPeriod(project, coordinator);
    await pool.query('UPDATE reporting_periods SET submitted_at = NULL WHERE project_id = $1', [
      project.id,
    ]);
    expect((await coordinator.client.delete(`/projects/${project.id}`)).body.message).toBe(
      'Period 1 has been submitted, so GRIDX must be kept for audits.',
    );
  });

  it('is refused when another partner has records in it', async () => {
    const { coordinator, project } = await setUpProject();
    await createCostItem(await createPartnerAdministrator(project), project);
    expect((await coordinator.client.delete(`/projects/${project.id}`)).body.message).toBe(
      'GRIDX cannot be deleted, because other partners have records in it: Brenholt.',
    );
  });

  it("is forbidden to a partner's administrator", async () => {
    const { project } = await setUpProject();
    const { client } = await createPartnerAdministrator(project);
    expect((await client.delete(`/projects/${project.id}`)).status).toBe(403);
  });
});
