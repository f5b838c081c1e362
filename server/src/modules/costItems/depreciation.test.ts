import { describe, expect, it } from 'vitest';
import { buildCostItemInput, createCostItem } from '../../../test/factories/costs';
import { lockPeriod, setUpProject } from '../../../test/factories/projects';
import { getStatement, markStatementReady, submitPeriod } from '../../../test/factories/reports';
import {
  insertReadyStatements,
  listStatementStatuses,
} from '../../../test/factories/statementRows';
import { pool } from '../../../test/testServer';

const DEPRECIATION = { startDate: '2026-07-01', usefulLifeMonths: 12, usageShare: '0.5' };
const EQUIPMENT = buildCostItemInput({
  category: 'equipment',
  amount: '100000.00',
  depreciation: DEPRECIATION,
});

it('counts equipment in each period of its useful life', async () => {
  const { coordinator, project } = await setUpProject();
  await createCostItem(coordinator, project, EQUIPMENT);
  const statements = await Promise.all(
    [1, 2, 3].map((index) => getStatement(project, coordinator, index)),
  );
  expect(statements.map(({ equipmentEur }) => equipmentEur)).toEqual([
    '25000.00',
    '25000.00',
    '0.00',
  ]);
});

it("lists equipment in a later period with that period's part", async () => {
  const { coordinator, project } = await setUpProject();
  await createCostItem(coordinator, project, EQUIPMENT);
  const path = `/projects/${project.id}/cost-items?periodId=${project.periods[1]?.id}`;
  expect((await coordinator.client.get(path)).body).toMatchObject({
    items: [{ amountEur: '100000.00', countedEur: '25000.00' }],
    totalEur: '25000.00',
  });
});

it('puts the ready statements from its date on back to draft', async () => {
  const { coordinator, project } = await setUpProject();
  await insertReadyStatements(project);
  const depreciation = { ...DEPRECIATION, startDate: '2027-07-01' };
  await createCostItem(coordinator, project, { ...EQUIPMENT, date: '2027-07-01', depreciation });
  expect(await listStatementStatuses(project)).toEqual(['ready', 'draft', 'draft']);
});

it('locks the depreciation once its first period is submitted', async () => {
  const { coordinator, project } = await setUpProject();
  const { id, version } = await createCostItem(coordinator, project, EQUIPMENT);
  await lockPeriod(project);
  const body = { ...EQUIPMENT, version, depreciation: { ...DEPRECIATION, usageShare: '1' } };
  const response = await coordinator.client.put(`/cost-items/${id}`).send(body);
  expect(response.body.code).toBe('PERIOD_LOCKED');
});

it.each([
  ['another category', { category: 'otherGoods' }],
  ['a use before the purchase', { date: '2026-07-02' }],
  ['an end before the start', { depreciation: { ...DEPRECIATION, endDate: '2026-06-30' } }],
  ['a useful life of 0', { depreciation: { ...DEPRECIATION, usefulLifeMonths: 0 } }],
  ['a share above 100%', { depreciation: { ...DEPRECIATION, usageShare: '1.5' } }],
])('rejects depreciation with %s', async (_, overrides) => {
  const { coordinator, project } = await setUpProject();
  const body = { ...EQUIPMENT, ...overrides };
  await coordinator.client.post(`/projects/${project.id}/cost-items`).send(body).expect(422);
});

describe('the end of use', () => {
  async function setUpEquipment(initialEndDate?: string) {
    const { coordinator, project } = await setUpProject();
    const depreciation = { ...DEPRECIATION, endDate: initialEndDate };
    const item = await createCostItem(coordinator, project, { ...EQUIPMENT, depreciation });
    const sendEndDate = (endDate: string | undefined, changes: object = {}) =>
      coordinator.client
        .put(`/cost-items/${item.id}`)
        .send({ ...item, ...changes, depreciation: { ...DEPRECIATION, endDate } });
    return { coordinator, project, item, sendEndDate };
  }

  it('shortens an open period and leaves the submitted one as it was', async () => {
    const { coordinator, project, sendEndDate } = await setUpEquipment();
    await markStatementReady(project, coordinator);
    await submitPeriod(project, coordinator);
    await sendEndDate('2027-03-31').expect(200);
    const statements = await Promise.all(
      [1, 2].map((index) => getStatement(project, coordinator, index)),
    );
    expect(statements.map(({ equipmentEur }) => equipmentEur)).toEqual(['25000.00', '12500.00']);
  });

  it.each([
    [undefined, '2026-12-31', 200],
    [undefined, '2026-12-30', 422],
    ['2026-12-31', undefined, 200],
    ['2026-12-30', undefined, 422],
    ['2026-12-30', '2027-03-31', 422],
  ])(
    'from %s to %s is answered with %i once 2026 is submitted',
    async (oldDate, newDate, expectedStatus) => {
      const { project, sendEndDate } = await setUpEquipment(oldDate);
      await lockPeriod(project);
      await sendEndDate(newDate).expect(expectedStatus);
    },
  );

  it('does not unlock the other fields', async () => {
    const { project, sendEndDate } = await setUpEquipment();
    await lockPeriod(project);
    expect((await sendEndDate('2027-03-31', { amount: '5' })).body.code).toBe('PERIOD_LOCKED');
  });

  it('cannot be moved into a submitted period in the database', async () => {
    const { project, item } = await setUpEquipment();
    await lockPeriod(project);
    const sql = "UPDATE cost_items SET use_end_date = '2026-12-30' WHERE id = $1";
    await expect(pool.query(sql, [item.id])).rejects.toThrow('period is locked');
  });

  it('puts only the ready statements after it back to draft', async () => {
    const { project, sendEndDate } = await setUpEquipment();
    await insertReadyStatements(project);
    await sendEndDate('2027-03-31').expect(200);
    expect(await listStatementStatuses(project)).toEqual(['ready', 'draft', 'draft']);
  });
});
