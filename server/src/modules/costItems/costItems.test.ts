import { describe, expect, it } from 'vitest';
import {
  createAdministrator,
  createMember,
  type TestMember,
} from '../../../test/factories/accounts';
import { buildCostItemInput, createCostItem } from '../../../test/factories/costs';
import {
  createPartnerAdministrator,
  createStaffMember,
  lockPeriod,
  setUpProject,
} from '../../../test/factories/projects';
import {
  insertReadyStatements,
  listStatementStatuses,
} from '../../../test/factories/statementRows';
import { pool } from '../../../test/testServer';
import type { CostItem, CostItemInput } from './schemas';

const PERIOD_2_DATE = '2027-03-10';

async function setUpCostItem(overrides: Partial<CostItemInput> = {}) {
  const fixture = await setUpProject();
  return {
    ...fixture,
    item: await createCostItem(fixture.coordinator, fixture.project, overrides),
  };
}

async function postCostItem(overrides: object) {
  const { coordinator, project } = await setUpProject();
  const input = { ...buildCostItemInput(), ...overrides };
  return coordinator.client.post(`/projects/${project.id}/cost-items`).send(input);
}

function putCostItem({ client }: TestMember, item: CostItem, changes: Partial<CostItem> = {}) {
  return client.put(`/cost-items/${item.id}`).send({ ...item, ...changes });
}

describe('recording a cost', () => {
  it('uses the rate 1 for EUR', async () => {
    const response = await postCostItem({ amount: '12.5' });
    expect(response.body).toMatchObject({ amount: '12.50', fxRate: '1', amountEur: '12.50' });
  });

  it('converts another currency at the given rate', async () => {
    const response = await postCostItem({ currency: 'SEK', fxRate: '0.0874699322' });
    expect(response.body).toMatchObject({ fxRate: '0.0874699322', amountEur: '87.47' });
  });

  it.each(['2026-01-01', '2028-12-31'])("accepts the project's boundary date %s", async (date) => {
    expect((await postCostItem({ date })).status).toBe(201);
  });

  it.each([
    [{ amount: '0' }, 'amount', 'above 0'],
    [{ amount: '1,5' }, 'amount', 'Enter a number'],
    [{ amount: '1000000000.00' }, 'amount', 'at most €999,999,999.99'],
    [{ currency: 'ABC', fxRate: '1' }, 'currency', 'Choose a currency'],
    [{ currency: 'SEK' }, 'fxRate', 'exchange rate for SEK'],
    [{ currency: 'SEK', fxRate: '0' }, 'fxRate', 'above 0'],
    [{ currency: 'SEK', fxRate: 'x' }, 'fxRate', 'Enter a number'],
    [{ currency: 'SEK', fxRate: '0.12345678901' }, 'fxRate', '10 decimals'],
    [{ fxRate: '2' }, 'fxRate', 'euros is 1'],
    [{ category: 'personnel' }, 'category', 'Choose a category'],
    [{ description: ' ' }, 'description', 'Fill in'],
    [{ date: '2025-12-31' }, 'date', '1 Jan 2026 to 31 Dec 2028'],
    [{ date: '2029-01-01' }, 'date', '1 Jan 2026 to 31 Dec 2028'],
  ])('rejects %j at %s', async (overrides, fieldName, expectedMessage) => {
    const response = await postCostItem(overrides);
    expect(response.body.fieldErrors[fieldName]).toMatch(expectedMessage);
  });

  it("rejects another project's work package", async () => {
    const { workPackage } = await setUpProject();
    const response = await postCostItem({ workPackageId: workPackage.id });
    expect(response.body.fieldErrors.workPackageId).toMatch('of this project');
  });
});

describe('listing costs', () => {
  it('filters by period', async () => {
    const { coordinator, project, item } = await setUpCostItem();
    await createCostItem(coordinator, project, { date: PERIOD_2_DATE });
    const response = await coordinator.client
      .get(`/projects/${project.id}/cost-items`)
      .query({ periodId: project.periods[0]?.id });
    expect(response.body.items).toEqual([{ ...item, countedEur: '1000.00' }]);
  });

  it('filters by category', async () => {
    const { coordinator, project, item } = await setUpCostItem({ category: 'equipment' });
    await createCostItem(coordinator, project);
    const response = await coordinator.client
      .get(`/projects/${project.id}/cost-items`)
      .query({ category: 'equipment' });
    expect(response.body.items).toEqual([{ ...item, countedEur: '1000.00' }]);
  });

  it('rounds the total once and reports the difference', async () => {
    const input = { amount: '1.00', currency: 'SEK', fxRate: '0.085' };
    const { coordinator, project } = await setUpCostItem(input);
    await createCostItem(coordinator, project, input);
    const response = await coordinator.client.get(`/projects/${project.id}/cost-items`);
    expect(response.body).toMatchObject({ totalEur: '0.17', roundingEur: '-0.01' });
  });

  it("answers 404 for another project's period", async () => {
    const { coordinator, project } = await setUpProject();
    const other = await setUpProject();
    const response = await coordinator.client
      .get(`/projects/${project.id}/cost-items`)
      .query({ periodId: other.project.periods[0]?.id });
    expect(response.status).toBe(404);
  });
});

describe('changing a cost', () => {
  it('saves the new values under the next version', async () => {
    const { coordinator, item } = await setUpCostItem();
    const response = await putCostItem(coordinator, item, { supplier: 'Elfa' });
    expect(response.body).toEqual({ ...item, supplier: 'Elfa', version: 2 });
  });

  it('accepts one of several concurrent edits of a version', async () => {
    const { coordinator, item } = await setUpCostItem();
    const responses = await Promise.all(
      ['1', '2', '3'].map((amount) => putCostItem(coordinator, item, { amount })),
    );
    expect(responses.map((response) => response.status).toSorted()).toEqual([200, 409, 409]);
  });

  it('audits the old and new values', async () => {
    const { coordinator, item } = await setUpCostItem();
    await putCostItem(coordinator, item, { amount: '5' });
    const { rows } = await pool.query(
      `SELECT old_values ->> 'amount' AS old, new_values ->> 'amount' AS new FROM audit_events
       WHERE entity_type = 'costItem' AND entity_id = $1 AND action = 'updated'`,
      [item.id],
    );
    expect(rows).toEqual([{ old: '1000.00', new: '5.00' }]);
  });

  it('deletes it', async () => {
    const { coordinator, item } = await setUpCostItem();
    await coordinator.client.delete(`/cost-items/${item.id}`).expect(204);
    expect((await coordinator.client.get(`/cost-items/${item.id}`)).status).toBe(404);
  });
});

describe('ready statements', () => {
  async function setUpReadyStatements() {
    const fixture = await setUpCostItem();
    await insertReadyStatements(fixture.project);
    return fixture;
  }

  it("return to draft in a new cost's period only", async () => {
    const { coordinator, project } = await setUpReadyStatements();
    await createCostItem(coordinator, project, { date: PERIOD_2_DATE });
    expect(await listStatementStatuses(project)).toEqual(['ready', 'draft', 'ready']);
  });

  it('return to draft in both periods when a cost moves', async () => {
    const { coordinator, project, item } = await setUpReadyStatements();
    await putCostItem(coordinator, item, { date: '2028-03-10' });
    expect(await listStatementStatuses(project)).toEqual(['draft', 'ready', 'draft']);
  });

  it('return to draft when a cost is deleted', async () => {
    const { coordinator, project, item } = await setUpReadyStatements();
    await coordinator.client.delete(`/cost-items/${item.id}`);
    expect(await listStatementStatuses(project)).toEqual(['draft', 'ready', 'ready']);
  });

  it('stay ready when a save changes nothing', async () => {
    const { coordinator, project, item } = await setUpReadyStatements();
    await putCostItem(coordinator, item).expect(200);
    expect(await listStatementStatuses(project)).toEqual(['ready', 'ready', 'ready']);
  });
});

describe('a submitted period', () => {
  async function setUpLockedPeriod() {
    const { coordinator, project, item: lockedItem } = await setUpCostItem();
    const openItem = await createCostItem(coordinator, project, { date: PERIOD_2_DATE });
    await lockPeriod(project);
    return { coordinator, project, lockedItem, openItem };
  }
  type Fixture = Awaited<ReturnType<typeof setUpLockedPeriod>>;

  it.each(
    Object.entries({
      'a new cost': ({ coordinator, project }: Fixture) =>
        coordinator.client.post(`/projects/${project.id}/cost-items`).send(buildCostItemInput()),
      'an edit': ({ coordinator, lockedItem }: Fixture) =>
        putCostItem(coordinator, lockedItem, { amount: '5' }),
      'a deletion': ({ coordinator, lockedItem }: Fixture) =>
        coordinator.client.delete(`/cost-items/${lockedItem.id}`),
      'moving a cost out': ({ coordinator, lockedItem }: Fixture) =>
        putCostItem(coordinator, lockedItem, { date: PERIOD_2_DATE }),
      'moving a cost in': ({ coordinator, openItem }: Fixture) =>
        putCostItem(coordinator, openItem, { date: '2026-12-31' }),
    }),
  )('refuses %s in the API', async (_name, sendApiRequest) => {
    const response = await sendApiRequest(await setUpLockedPeriod());
    expect(response).toMatchObject({ status: 422, body: { code: 'PERIOD_LOCKED' } });
  });

  it.each([
    [
      'a new cost',
      `INSERT INTO cost_items (project_id, org_id, category, date, description, amount, currency, fx_rate)
       SELECT project_id, org_id, category, date, description, amount, currency, fx_rate
       FROM cost_items WHERE id = $1`,
      'lockedItem',
    ],
    ['an edit', 'UPDATE cost_items SET amount = 5 WHERE id = $1', 'lockedItem'],
    ['a deletion', 'DELETE FROM cost_items WHERE id = $1', 'lockedItem'],
    ['moving a cost out', "UPDATE cost_items SET date = '2027-01-01' WHERE id = $1", 'lockedItem'],
    ['moving a cost in', "UPDATE cost_items SET date = '2026-12-31' WHERE id = $1", 'openItem'],
  ] as const)('refuses %s in the database', async (_name, sql, itemName) => {
    const fixture = await setUpLockedPeriod();
    await expect(pool.query(sql, [fixture[itemName].id])).rejects.toThrow('period is locked');
  });
});

describe('access', () => {
  async function requestItemStatuses(member: TestMember, item: CostItem) {
    const responses = [
      await member.client.get(`/cost-items/${item.id}`),
      await putCostItem(member, item, { amount: '5' }),
      await member.client.delete(`/cost-items/${item.id}`),
    ];
    return responses.map((response) => response.status);
  }

  async function requestCollectionStatuses({ client }: TestMember, projectId: string) {
    const path = `/projects/${projectId}/cost-items`;
    const responses = [await client.get(path), await client.post(path).send(buildCostItemInput())];
    return responses.map((response) => response.status);
  }

  it('lets a second administrator read, edit and delete a cost', async () => {
    const { coordinator, item } = await setUpCostItem();
    const colleague = await createMember(coordinator, { isAdministrator: true });
    expect(await requestItemStatuses(colleague, item)).toEqual([200, 200, 204]);
  });

  it('forbids a supervisor to read, edit or delete a cost', async () => {
    const { coordinator, project, item } = await setUpCostItem();
    const supervisor = await createStaffMember(project, coordinator, { canApprove: true });
    expect(await requestItemStatuses(supervisor, item)).toEqual([403, 403, 403]);
  });

  it('forbids a supervisor to list or add costs', async () => {
    const { coordinator, project } = await setUpProject();
    const supervisor = await createStaffMember(project, coordinator, { canApprove: true });
    expect(await requestCollectionStatuses(supervisor, project.id)).toEqual([403, 403]);
  });

  it('forbids an organisation outside the project to list or add costs', async () => {
    const { project } = await setUpProject();
    const outsider = await createAdministrator();
    expect(await requestCollectionStatuses(outsider, project.id)).toEqual([403, 403]);
  });

  it("forbids the coordinator to read, edit or delete a partner's cost", async () => {
    const { coordinator, project } = await setUpProject();
    const item = await createCostItem(await createPartnerAdministrator(project), project);
    expect(await requestItemStatuses(coordinator, item)).toEqual([403, 403, 403]);
  });

  it("leaves a partner's costs out of the coordinator's list", async () => {
    const { coordinator, project } = await setUpProject();
    await createCostItem(await createPartnerAdministrator(project), project);
    const response = await coordinator.client.get(`/projects/${project.id}/cost-items`);
    expect(response.body.items).toEqual([]);
  });
});
