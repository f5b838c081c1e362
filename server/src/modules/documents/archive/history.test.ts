import { expect, it } from 'vitest';
import type { TestUser } from '../../../../test/factories/accounts';
import { setUpClaim } from '../../../../test/factories/claims';
import { createCostItem, setAnnualCost } from '../../../../test/factories/costs';
import {
  downloadFile,
  getColumn,
  readWorkbook,
  readZip,
} from '../../../../test/factories/documents';
import { createPartnerAdministrator } from '../../../../test/factories/projects';
import { getStatementPath, markStatementReady } from '../../../../test/factories/reports';
import {
  createDraftTimesheet,
  createEntries,
  setUpTimesheet,
} from '../../../../test/factories/timesheets';
import { createDraftReport, createTrip } from '../../../../test/factories/trips';
import { pool } from '../../../../test/testServer';

const RECORD_COLUMN_INDEX = 2;

async function exportHistory(user: TestUser, statementPath: string, fileName = 'History.xlsx') {
  const { getFile } = await readZip(await downloadFile(user, `${statementPath}/audit-archive`));
  return (await readWorkbook(getFile(fileName))).History;
}

it('records who approved a timesheet', async () => {
  const { coordinator, statementPath } = await setUpClaim();
  const rows = await exportHistory(coordinator, statementPath);
  expect(rows?.map((row) => row.slice(0, 4))).toContainEqual([
    new Date('2026-10-12T09:00:00Z'),
    'Marta Lind',
    'Timesheet of Jonas Weber, 2026-03',
    'Approved',
  ]);
});

it("lists one partner's events of one period", async () => {
  const scenario = await setUpTimesheet();
  const { project, coordinator, member, workPackage } = scenario;
  await createDraftTimesheet(scenario);
  await createDraftTimesheet({ ...scenario, entries: createEntries(workPackage, '2027-01-04', 8) });
  await setAnnualCost(coordinator, member);
  await createDraftReport(await createTrip(project, member), member);
  await createCostItem(coordinator, project);
  await createCostItem(coordinator, project, { date: '2027-03-10' });
  await createCostItem(await createPartnerAdministrator(project), project);
  await markStatementReady(project, coordinator);

  const rows = await exportHistory(coordinator, getStatementPath(project, coordinator.orgId));
  expect(getColumn(rows, RECORD_COLUMN_INDEX)).toEqual([
    'Timesheet of Jonas Weber, 2026-03',
    'Personnel costs of Jonas Weber',
    'Expense report of Jonas Weber, Brno, Czechia',
    'Cost item: Sensors',
    'Financial statement',
  ]);
});

it('includes earlier equipment that depreciates in the period', async () => {
  const { project, coordinator } = await setUpClaim();
  await createCostItem(coordinator, project, {
    category: 'equipment',
    description: 'Oscilloscope',
    depreciation: { startDate: '2026-04-01', usefulLifeMonths: 36, usageShare: '1' },
  });
  const rows = await exportHistory(coordinator, getStatementPath(project, coordinator.orgId, 2));
  expect(getColumn(rows, RECORD_COLUMN_INDEX)).toEqual(['Cost item: Oscilloscope']);
});

it('continues in a second workbook after 2,000 events', async () => {
  const { project, coordinator } = await setUpTimesheet();
  await pool.query(
    `INSERT INTO audit_events (occurred_at, actor_id, entity_type, entity_id, action, org_id)
     SELECT now(), $1, 'statement', $2, 'invalidated', $3 FROM generate_series(1, 2003)`,
    [coordinator.id, `${project.periods[0]?.id}/${coordinator.orgId}`, coordinator.orgId],
  );
  const statementPath = getStatementPath(project, coordinator.orgId);
  expect(await exportHistory(coordinator, statementPath, 'History 2.xlsx')).toHaveLength(3);
});
