import { describe, expect, it } from 'vitest';
import { setAnnualCost } from '../../../test/factories/costs';
import { createWorkPackage, lockPeriod } from '../../../test/factories/projects';
import {
  createDraftTimesheet,
  createEntries,
  createSubmittedTimesheet,
  getTimesheetPath,
  sendTimesheet,
  setUpTimesheet,
} from '../../../test/factories/timesheets';
import { pool } from '../../../test/testServer';
import { queryRows } from '../../database/query';
import type { TimesheetMonth } from './schemas';

const MID_MONTH_START = { startDate: '2026-03-15' };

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
    expect(response.body).toMatchObject({ id: null, entries: [] });
  });

  it('rejects a version from before the draft was deleted and saved again', async () => {
    const setup = await setUpTimesheet();
    const { client } = setup.member;
    const { version: staleVersion, entries } = await createDraftTimesheet(setup);
    const deletion = await client.delete(setup.path).query({ version: staleVersion });
    await client.put(setup.path).send({ entries, version: deletion.body.version }).expect(200);

    const response = await client.put(setup.path).send({ entries: [], version: staleVersion });

    expect(response.status).toBe(409);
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
    await setAnnualCost(setup.coordinator, setup.member, { year: 2026, annualCostEur: '64500.00' });
    await setAnnualCost(setup.coordinator, setup.member, { year: 2027, annualCostEur: '86000.00' });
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
