import { describe, expect, it } from 'vitest';
import {
  createAdministrator,
  createMember,
  deactivateMember,
  type TestMember,
} from '../../../test/factories/accounts';
import { setAnnualCost } from '../../../test/factories/costs';
import {
  createPartnerAdministrator,
  createProject,
  createStaffMember,
  lockPeriod,
  setUpProject,
} from '../../../test/factories/projects';
import {
  insertReadyStatements,
  listStatementStatuses,
} from '../../../test/factories/statementRows';
import { pool } from '../../../test/testServer';
import type { MemberRate } from './schemas';

function getRatePath({ orgId, id }: TestMember, year = 2026): string {
  return `/organisations/${orgId}/personnel-rates/${id}/${year}`;
}

function getListPath({ orgId }: TestMember, year = 2026): string {
  return `/organisations/${orgId}/personnel-rates?year=${year}`;
}

async function findMemberRate(administrator: TestMember, person: TestMember, year = 2026) {
  const response = await administrator.client.get(getListPath(administrator, year)).expect(200);
  return (response.body.items as MemberRate[]).find((item) => item.userId === person.id);
}

/** A staff member with 16 hours in March 2026. */
async function setUpHours(status = 'approved') {
  const { coordinator, project, workPackage } = await setUpProject();
  const person = await createStaffMember(project, coordinator);
  await pool.query(
    `WITH timesheet AS (
       INSERT INTO timesheets (project_id, org_id, user_id, start_date, end_date, status)
       VALUES ($1, $2, $3, '2026-03-01', '2026-03-31', $5) RETURNING id
     )
     INSERT INTO timesheet_totals (timesheet_id, work_package_id, year, hours)
     SELECT id, $4, 2026, 16 FROM timesheet`,
    [project.id, person.orgId, person.id, workPackage.id, status],
  );
  return { coordinator, project, person };
}

describe('setting an annual cost', () => {
  it('returns the daily rate', async () => {
    const administrator = await createAdministrator();
    const rate = await setAnnualCost(administrator, administrator, { annualCostEur: '64500' });
    expect(rate).toMatchObject({ year: 2026, annualCostEur: '64500.00', dailyRateEur: '300.00' });
  });

  it.each(['-1', '64,500.00', '1.001', '100000000', 64500])('rejects %j', async (annualCostEur) => {
    const administrator = await createAdministrator();
    const path = getRatePath(administrator);
    const response = await administrator.client.put(path).send({ annualCostEur });
    expect(response.body.fieldErrors).toHaveProperty('annualCostEur');
  });

  it("answers 404 for another organisation's member", async () => {
    const administrator = await createAdministrator();
    const path = getRatePath({ ...(await createAdministrator()), orgId: administrator.orgId });
    const response = await administrator.client.put(path).send({ annualCostEur: '1' });
    expect(response.status).toBe(404);
  });

  it('answers 409 for the version of a list that is out of date', async () => {
    const administrator = await createAdministrator();
    const member = await findMemberRate(administrator, administrator);
    await setAnnualCost(administrator, administrator);
    const body = { annualCostEur: '1', version: member?.version };
    await administrator.client.put(getRatePath(administrator)).send(body).expect(409);
  });

  it('accepts the version of the current list', async () => {
    const administrator = await createAdministrator();
    await setAnnualCost(administrator, administrator);
    const member = await findMemberRate(administrator, administrator);
    const body = { annualCostEur: '1', version: member?.version };
    await administrator.client.put(getRatePath(administrator)).send(body).expect(200);
  });

  it('answers 409 for a removal with a stale version', async () => {
    const administrator = await createAdministrator();
    await setAnnualCost(administrator, administrator);
    await administrator.client.delete(getRatePath(administrator)).query({ version: 0 }).expect(409);
  });

  it('audits each change with its old and new value', async () => {
    const administrator = await createAdministrator();
    await setAnnualCost(administrator, administrator, { annualCostEur: '1' });
    await setAnnualCost(administrator, administrator, { annualCostEur: '2' });
    await administrator.client.delete(getRatePath(administrator)).expect(204);
    const { rows } = await pool.query(
      `SELECT action, old_values ->> 'annualCostEur' AS old, new_values ->> 'annualCostEur' AS new
       FROM audit_events WHERE entity_type = 'personnelRate' AND org_id = $1 ORDER BY id`,
      [administrator.orgId],
    );
    expect(rows).toEqual([
      { action: 'created', old: null, new: '1.00' },
      { action: 'updated', old: '1.00', new: '2.00' },
      { action: 'deleted', old: '2.00', new: null },
    ]);
  });
});

describe("a year's list", () => {
  it('flags hours without a rate', async () => {
    const { coordinator, person } = await setUpHours('draft');
    const member = await findMemberRate(coordinator, person);
    expect(member).toMatchObject({ hours: '16', rate: null, hasHoursWithoutRate: true });
  });

  it('clears the flag when the rate is set', async () => {
    const { coordinator, person } = await setUpHours();
    const rate = await setAnnualCost(coordinator, person);
    const member = await findMemberRate(coordinator, person);
    expect(member).toMatchObject({ rate, hasHoursWithoutRate: false });
  });

  it("ignores another year's hours and rate", async () => {
    const { coordinator, person } = await setUpHours();
    await setAnnualCost(coordinator, person);
    const member = await findMemberRate(coordinator, person, 2027);
    expect(member).toMatchObject({ hours: '0', rate: null, hasHoursWithoutRate: false });
  });

  it('includes a former member who has hours', async () => {
    const { coordinator, person } = await setUpHours();
    await deactivateMember(person);
    expect(await findMemberRate(coordinator, person)).toMatchObject({ isActive: false });
  });

  it('includes a former member who has a rate', async () => {
    const { coordinator, person } = await setUpHours();
    await deactivateMember(person);
    await setAnnualCost(coordinator, person, { year: 2027 });
    expect(await findMemberRate(coordinator, person, 2027)).toMatchObject({ isActive: false });
  });

  it('omits a former member who has neither', async () => {
    const { coordinator, person } = await setUpHours();
    await deactivateMember(person);
    expect(await findMemberRate(coordinator, person, 2027)).toBeUndefined();
  });
});

describe('ready statements', () => {
  async function setUpReadyStatements(timesheetStatus?: string) {
    const fixture = await setUpHours(timesheetStatus);
    await setAnnualCost(fixture.coordinator, fixture.person, { annualCostEur: '50000' });
    await insertReadyStatements(fixture.project);
    return fixture;
  }

  it("return to draft where they contain the person's hours", async () => {
    const { coordinator, project, person } = await setUpReadyStatements();
    await setAnnualCost(coordinator, person);
    expect(await listStatementStatuses(project)).toEqual(['draft', 'ready', 'ready']);
  });

  it('return to draft when the rate is removed', async () => {
    const { coordinator, project, person } = await setUpReadyStatements();
    await coordinator.client.delete(getRatePath(person)).expect(204);
    expect(await listStatementStatuses(project)).toEqual(['draft', 'ready', 'ready']);
  });

  it("stay ready in a project without the person's hours", async () => {
    const { coordinator, person } = await setUpReadyStatements();
    const otherProject = await createProject(coordinator, { grantNumber: '101000002' });
    await insertReadyStatements(otherProject);
    await setAnnualCost(coordinator, person);
    expect(await listStatementStatuses(otherProject)).not.toContain('draft');
  });

  it('stay ready while the hours are not approved', async () => {
    const { coordinator, project, person } = await setUpReadyStatements('submitted');
    await setAnnualCost(coordinator, person);
    expect(await listStatementStatuses(project)).not.toContain('draft');
  });

  it("stay ready when another year's rate changes", async () => {
    const { coordinator, project, person } = await setUpReadyStatements();
    await setAnnualCost(coordinator, person, { year: 2027 });
    expect(await listStatementStatuses(project)).not.toContain('draft');
  });

  it('stay ready when the same cost is saved again', async () => {
    const { coordinator, project, person } = await setUpReadyStatements();
    await setAnnualCost(coordinator, person, { annualCostEur: '50000.0' });
    expect(await listStatementStatuses(project)).not.toContain('draft');
  });

  it('stay ready once their period is submitted', async () => {
    const { coordinator, project, person } = await setUpReadyStatements();
    await lockPeriod(project);
    await setAnnualCost(coordinator, person);
    expect(await listStatementStatuses(project)).not.toContain('draft');
  });
});

describe('pay confidentiality', () => {
  async function requestStatuses({ client }: TestMember, person: TestMember) {
    const path = getRatePath(person);
    return {
      list: (await client.get(getListPath(person))).status,
      read: (await client.get(path)).status,
      set: (await client.put(path).send({ annualCostEur: '1' })).status,
      remove: (await client.delete(path)).status,
    };
  }
  const ALL_FORBIDDEN = { list: 403, read: 403, set: 403, remove: 403 };

  it('lets a person read their own rate and nothing more', async () => {
    const administrator = await createAdministrator();
    const person = await createMember(administrator);
    await setAnnualCost(administrator, person);
    expect(await requestStatuses(person, person)).toEqual({ ...ALL_FORBIDDEN, read: 200 });
  });

  it('hides a rate from a supervisor', async () => {
    const { coordinator, project } = await setUpProject();
    const supervisor = await createStaffMember(project, coordinator, { canApprove: true });
    await setAnnualCost(coordinator, coordinator);
    expect(await requestStatuses(supervisor, coordinator)).toEqual(ALL_FORBIDDEN);
  });

  it("hides a partner's rate from the coordinator", async () => {
    const { coordinator, project } = await setUpProject();
    const partner = await createPartnerAdministrator(project);
    await setAnnualCost(partner, partner);
    expect(await requestStatuses(coordinator, partner)).toEqual(ALL_FORBIDDEN);
  });

  it('hides their rate from a former member', async () => {
    const administrator = await createAdministrator();
    const person = await createMember(administrator);
    await setAnnualCost(administrator, person);
    await deactivateMember(person);
    expect((await person.client.get(getRatePath(person))).ok).toBe(false);
  });
});
