import { describe, expect, it } from 'vitest';
import { createAdministrator, deactivateMember } from '../../../test/factories/accounts';
import { setAnnualCost } from '../../../test/factories/costs';
import {
  createPartnerAdministrator,
  createStaffMember,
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

describe('pay', () => {
  it.each(['member', 'coordinator'] as const)('shows rate and cost to the %s', async (reader) => {
    const setup = await setUpTimesheet();
    await setAnnualCost(setup.coordinator, setup.member, { year: 2026, annualCostEur: '64500.00' });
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
      await setAnnualCost(setup.coordinator, setup.member, {
        year: 2026,
        annualCostEur: '64500.00',
      });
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
