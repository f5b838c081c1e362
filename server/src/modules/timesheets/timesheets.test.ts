import { describe, expect, it } from 'vitest';
import { createAdministrator, deactivateMember } from '../../../test/factories/accounts';
import {
  createPartnerAdministrator,
  createStaffMember,
  createWorkPackage,
  lockPeriod,
  setUpProject,
} from '../../../test/factories/projects';
import {
  createApprovedTimesheet,
  createDraftTimesheet,
  createEntries,
  createSubmittedTimesheet,
  getTimesheetPath,
  sendTimesheet,
  sendTimesheetAction,
  setUpTimesheet,
} from '../../../test/factories/timesheets';
import { pool } from '../../../test/testServer';
import { queryRows } from '../../database/query';
import type { TimesheetMonth } from './schemas';

const MID_MONTH_START = { startDate: '2026-03-15' };

async function insertRate(member: { id: string; orgId: string }, year: number, costEur: string) {
  await pool.query(
    'INSERT INTO personnel_rates (org_id, user_id, year, annual_cost_eur) VALUES ($1, $2, $3, $4)',
    [member.orgId, member.id, year, costEur],
  );
}

function selectTotals({ id }: TimesheetMonth) {
  const sql = 'SELECT year, hours FROM timesheet_totals WHERE timesheet_id = $1 ORDER BY year';
  return queryRows(pool, sql, [id]);
}

describe('reading and saving', () => {
  it('reads an unsaved month as an empty draft', async () => {
    const { member, path } = await setUpTimesheet();

    const response = await member.client.get(path).expect(200);

    expect(response.body).toMatchObject({ status: 'draft', version: 0, entries: [], month: 3 });
  });

  it('answers a save with what a later read returns', async () => {
    const setup = await setUpTimesheet();
    const wpId = setup.workPackage.id;
    const entries = [
      { date: '2026-03-09', wpId, hours: '7.50' },
      { date: '2026-03-02', wpId, hours: '8' },
      { date: '2026-03-03', wpId, hours: '0' },
    ];

    const saved = await createDraftTimesheet({ ...setup, entries });

    expect(saved).toMatchObject({ totalHours: '15.5', version: 1 });
    await setup.member.client.get(setup.path).expect(200, saved);
  });

  it('replaces the entries and their totals', async () => {
    const setup = await setUpTimesheet();
    const draft = await createDraftTimesheet(setup);
    const otherWorkPackage = await createWorkPackage(setup.project, { number: 2 });
    const entries = createEntries(otherWorkPackage, '2026-03-16', 3);

    await sendTimesheet({ ...setup, entries }, 1).expect(200);

    const response = await setup.member.client.get(setup.path);
    expect(response.body).toMatchObject({ entries, version: 2 });
    expect(await selectTotals(draft)).toEqual([{ year: 2026, hours: '3.00' }]);
  });

  it('rejects a stale version', async () => {
    const setup = await setUpTimesheet();
    await createDraftTimesheet(setup);

    await sendTimesheet(setup, 0).expect(409);
  });

  it('records the old and new entries in the audit log', async () => {
    const setup = await setUpTimesheet();
    await createDraftTimesheet(setup);

    await sendTimesheet({ ...setup, month: '2026-03', entries: [] }, 1).expect(200);

    const events = await queryRows(
      pool,
      `SELECT old_values, new_values FROM audit_events WHERE actor_id = $1 AND action = 'updated'
         AND entity_type = 'timesheet'`,
      [setup.member.id],
    );
    expect(events).toEqual([
      { old_values: { entries: setup.entries }, new_values: { entries: [] } },
    ]);
  });

  it.each([
    ['a date outside the month', { date: '2026-04-01' }],
    ['a date that does not exist', { date: '2026-03-32' }],
    ['negative hours', { hours: '-1' }],
    ['hours with three decimals', { hours: '1.125' }],
    ['a second entry for the same day and work package', { date: '2026-03-16' }],
  ])('rejects %s', async (_description, overrides) => {
    const setup = await setUpTimesheet();
    const entry = { date: '2026-03-02', wpId: setup.workPackage.id, hours: '1', ...overrides };

    await sendTimesheet({ ...setup, entries: [...setup.entries, entry] }).expect(422);
  });

  it.each(['2025-12', '2029-01'])('rejects the month %s outside the project', async (month) => {
    const setup = await setUpTimesheet();

    const response = await sendTimesheet({ ...setup, month, entries: [] }).expect(422);

    expect(response.body).toMatchObject({ code: 'MONTH_OUTSIDE_PROJECT' });
  });

  it('deletes a draft', async () => {
    const setup = await setUpTimesheet();
    await createDraftTimesheet(setup);

    await setup.member.client.delete(setup.path).query({ version: 1 }).expect(200);

    const response = await setup.member.client.get(setup.path);
    expect(response.body).toMatchObject({ version: 0, entries: [] });
  });

  it('rejects deleting a submitted month', async () => {
    const setup = await setUpTimesheet();
    await createSubmittedTimesheet(setup);

    await setup.member.client.delete(setup.path).query({ version: 2 }).expect(422);
  });

  it("lists the person's own months with status and hours", async () => {
    const setup = await setUpTimesheet();
    const { member, project } = setup;
    await createSubmittedTimesheet(setup);
    await createDraftTimesheet({ ...setup, member: setup.coordinator });

    const response = await member.client.get(`/projects/${project.id}/timesheets/${member.id}`);

    expect(response.body).toMatchObject({
      items: [{ monthKey: '2026-03', status: 'submitted', totalHours: '16' }],
    });
  });
});

describe('a project that starts mid-month', () => {
  it('keys a month by the calendar month in which it starts', async () => {
    const { member, path } = await setUpTimesheet(MID_MONTH_START);

    const response = await member.client.get(path).expect(200);

    expect(response.body).toMatchObject({ startDate: '2026-03-15', endDate: '2026-04-14' });
  });

  it('splits the totals of a month that spans two years', async () => {
    const setup = await setUpTimesheet(MID_MONTH_START);
    const entries = createEntries(setup.workPackage, '2026-12-31', 24);

    const draft = await createDraftTimesheet({ ...setup, entries });

    expect(await selectTotals(draft)).toEqual([
      { year: 2026, hours: '8.00' },
      { year: 2027, hours: '16.00' },
    ]);
  });

  it("values each entry at its own year's rate", async () => {
    const setup = await setUpTimesheet(MID_MONTH_START);
    await insertRate(setup.member, 2026, '64500.00');
    await insertRate(setup.member, 2027, '86000.00');
    const entries = createEntries(setup.workPackage, '2026-12-31', 24);

    const draft = await createDraftTimesheet({ ...setup, entries });

    expect(draft).toMatchObject({ personnelCostEur: '1100.00' });
  });

  it.each([
    ['2027-02', 1],
    ['2027-03', null],
  ])('reports the lock of the period that contains %s', async (month, lockedByPeriodIndex) => {
    const { project, member } = await setUpTimesheet(MID_MONTH_START);
    await lockPeriod(project);

    const response = await member.client.get(getTimesheetPath(project.id, member.id, month));

    expect(response.body).toMatchObject({ lockedByPeriodIndex });
  });
});

describe('pay', () => {
  it.each(['member', 'coordinator'] as const)('shows rate and cost to the %s', async (reader) => {
    const setup = await setUpTimesheet();
    await insertRate(setup.member, 2026, '64500.00');
    await createDraftTimesheet(setup);

    const response = await setup[reader].client.get(setup.path);

    expect(response.body).toMatchObject({ dailyRateEur: '300.00', personnelCostEur: '600.00' });
  });

  it('has no cost without a rate', async () => {
    const draft = await createDraftTimesheet(await setUpTimesheet());

    expect(draft).toMatchObject({ dailyRateEur: null, personnelCostEur: null });
  });

  it.each(['read', 'approve', 'return'] as const)(
    "is absent from a supervisor's response to %s",
    async (action) => {
      const setup = await setUpTimesheet();
      await insertRate(setup.member, 2026, '64500.00');
      const timesheet = await createSubmittedTimesheet(setup);
      const supervisor = await createStaffMember(setup.project, setup.member, { canApprove: true });

      const response = await (
        action === 'read'
          ? supervisor.client.get(setup.path)
          : sendTimesheetAction(supervisor, timesheet, action)
      ).expect(200);

      expect(response.text).not.toMatch(/Eur|rates/);
    },
  );
});

describe('access', () => {
  it("rejects another organisation's coordinator on every operation", async () => {
    const { coordinator, project, workPackage } = await setUpProject();
    const member = await createPartnerAdministrator(project);
    const entries = createEntries(workPackage, '2026-03-02', 8);
    const timesheet = await createSubmittedTimesheet({ project, member, entries });
    const path = getTimesheetPath(project.id, member.id, '2026-03');
    const items = [{ userId: member.id, month: '2026-03', version: 2 }];

    const responses = await Promise.all([
      coordinator.client.get(path),
      coordinator.client.put(path).send({ entries, version: 2 }),
      coordinator.client.delete(path).query({ version: 2 }),
      sendTimesheetAction(coordinator, timesheet, 'submit'),
      sendTimesheetAction(coordinator, timesheet, 'approve'),
      sendTimesheetAction(coordinator, timesheet, 'return'),
      coordinator.client.post(`/projects/${project.id}/timesheets/approve`).send({ items }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403, 403, 403]);
  });

  it("lists none of another organisation's months", async () => {
    const setup = await setUpTimesheet();
    await createDraftTimesheet(setup);
    const partner = await createPartnerAdministrator(setup.project);

    await partner.client
      .get(`/projects/${setup.project.id}/timesheets/${setup.member.id}`)
      .expect(200, { items: [] });
  });

  it('rejects a user who is not in the project', async () => {
    const { project } = await setUpProject();
    const outsider = await createAdministrator();

    await outsider.client.get(getTimesheetPath(project.id, outsider.id, '2026-03')).expect(403);
  });

  it("rejects a staff member reading a colleague's month", async () => {
    const { project, member, path } = await setUpTimesheet();
    const colleague = await createStaffMember(project, member);

    await colleague.client.get(path).expect(403);
  });

  it("rejects an administrator editing another person's month", async () => {
    const { coordinator, path, entries } = await setUpTimesheet();

    await coordinator.client.put(path).send({ entries, version: 0 }).expect(403);
  });

  it("lets an administrator read a deactivated person's month", async () => {
    const setup = await setUpTimesheet();
    await createSubmittedTimesheet(setup);
    await deactivateMember(setup.member);

    await setup.coordinator.client.get(setup.path).expect(200);
  });
});

describe('a submitted period', () => {
  it('rejects saving', async () => {
    const setup = await setUpTimesheet();
    await lockPeriod(setup.project);

    const response = await sendTimesheet(setup).expect(422);

    expect(response.body).toMatchObject({ code: 'PERIOD_LOCKED' });
  });

  it('rejects returning an approved month', async () => {
    const setup = await setUpTimesheet();
    const timesheet = await createApprovedTimesheet(setup);
    await lockPeriod(setup.project);

    const response = await sendTimesheetAction(setup.approver, timesheet, 'return').expect(422);

    expect(response.body).toMatchObject({ code: 'PERIOD_LOCKED' });
  });

  it.each([
    `UPDATE timesheets SET status = 'approved' WHERE id = $1`,
    'DELETE FROM timesheets WHERE id = $1',
    `INSERT INTO timesheet_entries SELECT timesheet_id, date + 7, work_package_id, hours
     FROM timesheet_entries WHERE timesheet_id = $1`,
    'UPDATE timesheet_entries SET hours = 1 WHERE timesheet_id = $1',
    'DELETE FROM timesheet_entries WHERE timesheet_id = $1',
    `INSERT INTO timesheet_totals SELECT timesheet_id, work_package_id, 2027, hours
     FROM timesheet_totals WHERE timesheet_id = $1`,
    'UPDATE timesheet_totals SET hours = 1 WHERE timesheet_id = $1',
    'DELETE FROM timesheet_totals WHERE timesheet_id = $1',
  ])('makes the database reject: %s', async (sql) => {
    const setup = await setUpTimesheet();
    const { id } = await createDraftTimesheet(setup);
    await lockPeriod(setup.project);

    await expect(pool.query(sql, [id])).rejects.toThrow('Reporting period is locked');
  });
});
