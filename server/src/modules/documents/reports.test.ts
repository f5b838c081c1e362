import { describe, expect, it } from 'vitest';
import type { TestUser } from '../../../test/factories/accounts';
import { createAdjustment } from '../../../test/factories/adjustments';
import { setUpClaim } from '../../../test/factories/claims';
import { createCostItem, setAnnualCost } from '../../../test/factories/costs';
import {
  downloadFile,
  getColumn,
  readPdfText,
  readWorkbook,
  readZip,
  sumCells,
} from '../../../test/factories/documents';
import { createDeliverable } from '../../../test/factories/plan';
import { createPartnerAdministrator } from '../../../test/factories/projects';
import {
  getPeriodPath,
  getPeriodReport,
  getStatement,
  getStatementPath,
  markStatementReady,
  submitPeriod,
} from '../../../test/factories/reports';

async function exportPdfText(user: TestUser, path: string) {
  return readPdfText(await downloadFile(user, `${path}/document?format=pdf`));
}

async function exportWorkbook(user: TestUser, path: string) {
  return readWorkbook(await downloadFile(user, `${path}/document?format=xlsx`));
}

describe('financial statement', () => {
  it('lists the lines in the portal’s order as a PDF', async () => {
    const { coordinator, statementPath } = await setUpClaim();
    expect(await exportPdfText(coordinator, statementPath)).toContain(
      [
        'A Personnel costs €600.00',
        'B Subcontracting costs €2,000.00',
        'C.1 Travel and subsistence €0.00',
        'C.2 Equipment €0.00',
        'C.3 Other goods, works and services €1,000.00',
        'D Other cost categories €0.00',
        'E Indirect costs (25%) €400.00',
        'Total costs €4,000.00',
        'EU contribution (70%) €2,800.00',
      ].join(' '),
    );
  });

  it('holds the API’s figures as numbers in the spreadsheet', async () => {
    const { project, coordinator, statementPath } = await setUpClaim();
    await createCostItem(coordinator, project, {
      category: 'travel',
      amount: '1234.57',
      currency: 'SEK',
      fxRate: '0.0877',
    });
    const statement = await getStatement(project, coordinator);
    const sheets = await exportWorkbook(coordinator, statementPath);
    expect(getColumn(sheets.Statement, 2)).toEqual(
      [
        statement.personnelEur,
        statement.subcontractingEur,
        statement.travelEur,
        statement.equipmentEur,
        statement.otherGoodsEur,
        statement.otherCategoryEur,
        statement.indirectEur,
        statement.totalEur,
        statement.euContributionEur,
      ].map(Number),
    );
  });

  it('lists person-months by work package', async () => {
    const { coordinator, statementPath } = await setUpClaim();
    const sheets = await exportWorkbook(coordinator, statementPath);
    expect(sheets['Person-months']).toEqual([
      ['WP1 Management', 0.11],
      ['Total', 0.11],
    ]);
  });

  it('lists subcontracts with real dates', async () => {
    const { coordinator, statementPath } = await setUpClaim();
    const sheets = await exportWorkbook(coordinator, statementPath);
    expect(sheets.Subcontracts?.[0]).toEqual([
      new Date('2026-03-10'),
      'Grid survey',
      'Mätbolaget',
      2000,
    ]);
  });

  it('lists the purchases to explain', async () => {
    const { coordinator, statementPath } = await setUpClaim();
    const sheets = await exportWorkbook(coordinator, statementPath);
    expect(sheets['Purchases to explain']).toEqual([
      [new Date('2026-03-10'), 'Sensors', 'C.3 Other goods, works and services', 1000],
    ]);
  });

  it('adds a rounding row so that rows add up to their total', async () => {
    const { project, coordinator, statementPath } = await setUpClaim();
    const halfCentItem = {
      category: 'subcontracting',
      amount: '10.01',
      currency: 'SEK',
      fxRate: '0.5',
    } as const;
    await createCostItem(coordinator, project, halfCentItem);
    await createCostItem(coordinator, project, halfCentItem);
    const sheets = await exportWorkbook(coordinator, statementPath);
    expect(sheets.Subcontracts?.slice(-2)).toEqual([
      [null, 'Rounding', null, -0.01],
      [null, 'Total', null, 2010.01],
    ]);
  });

  it('keeps text that looks like a formula as text', async () => {
    const { project, coordinator, statementPath } = await setUpClaim();
    await createCostItem(coordinator, project, {
      category: 'subcontracting',
      description: '=SUM(1,2)',
    });
    const workbook = await downloadFile(coordinator, `${statementPath}/document?format=xlsx`);
    const { paths, getFile } = await readZip(workbook);
    expect(getColumn((await readWorkbook(workbook)).Subcontracts, 1)).toContain('=SUM(1,2)');
    expect(paths.filter((path) => getFile(path).includes('<f>'))).toEqual([]);
  });

  it('shows adjustments beside the period’s own costs', async () => {
    const { project, coordinator } = await setUpClaim();
    await markStatementReady(project, coordinator);
    await submitPeriod(project, coordinator);
    await createAdjustment(project, coordinator, {
      amounts: { travel: '-100.00' },
      explanation: 'Refunded flight',
    });
    const sheets = await exportWorkbook(
      coordinator,
      getStatementPath(project, coordinator.orgId, 2),
    );
    expect(sheets.Statement?.at(-2)).toEqual([null, 'Total costs', 0, -125, -125]);
    expect(sheets.Adjustments).toEqual([
      [1, 'Refunded flight', 'C.1 Travel and subsistence', -100],
      [1, null, 'E Indirect costs (25%)', -25],
      [null, 'Total', null, -125],
    ]);
  });

  it('is a draft while it is only marked ready', async () => {
    const { project, coordinator, statementPath } = await setUpClaim();
    await markStatementReady(project, coordinator);
    expect(await exportPdfText(coordinator, statementPath)).toContain(
      'DRAFT Period 1 has not been submitted',
    );
  });

  it('comes from the snapshot once the period is submitted', async () => {
    const { project, coordinator, member, statementPath } = await setUpClaim();
    await markStatementReady(project, coordinator);
    await submitPeriod(project, coordinator);
    await setAnnualCost(coordinator, member, { annualCostEur: '86000.00' });
    const text = await exportPdfText(coordinator, statementPath);
    expect(text).toContain('A Personnel costs €600.00');
    expect(text).not.toContain('DRAFT');
  });

  it('gives the coordinator only the totals of another partner', async () => {
    const { project, coordinator } = await setUpClaim();
    const partner = await createPartnerAdministrator(project);
    await createCostItem(partner, project, { category: 'subcontracting' });
    const sheets = await exportWorkbook(coordinator, getStatementPath(project, partner.orgId));
    expect(Object.keys(sheets)).toEqual(['Statement', 'Person-months', 'About']);
  });

  it('refuses staff and other partners', async () => {
    const { project, member, statementPath } = await setUpClaim();
    const partner = await createPartnerAdministrator(project);
    await member.client.get(`${statementPath}/document?format=pdf`).expect(403);
    await partner.client.get(`${statementPath}/document?format=pdf`).expect(403);
  });

  it('refuses an unknown format', async () => {
    const { coordinator, statementPath } = await setUpClaim();
    await coordinator.client.get(`${statementPath}/document?format=docx`).expect(422);
  });
});

describe('period report', () => {
  async function setUpConsortium() {
    const setup = await setUpClaim();
    const partner = await createPartnerAdministrator(setup.project, 'Δίκτυο');
    await createCostItem(partner, setup.project, { category: 'equipment', amount: '80.00' });
    return { ...setup, partner, reportPath: `${getPeriodPath(setup.project)}/report` };
  }

  it('lists each partner’s costs by category', async () => {
    const { coordinator, reportPath } = await setUpConsortium();
    expect((await exportWorkbook(coordinator, reportPath)).Costs).toEqual([
      [1, 'Nordvik', 600, 2000, 0, 0, 1000, 0, 400, 0, 4000],
      [2, 'Δίκτυο', 0, 0, 0, 80, 0, 0, 20, 0, 100],
      [null, 'Total', 600, 2000, 0, 80, 1000, 0, 420, 0, 4100],
    ]);
  });

  it('has partners’ contributions that add up to the API’s total', async () => {
    const { project, coordinator, reportPath } = await setUpConsortium();
    const { euContributionEur } = await getPeriodReport(project, coordinator);
    const sheets = await exportWorkbook(coordinator, reportPath);
    expect(sumCells(getColumn(sheets['EU contribution'], 8).slice(0, -1))).toBe(euContributionEur);
  });

  it('lists person-months by partner and work package', async () => {
    const { coordinator, reportPath } = await setUpConsortium();
    expect((await exportWorkbook(coordinator, reportPath))['Person-months by partner']).toEqual([
      [1, 'Nordvik', 0.11],
      [2, 'Δίκτυο', 0],
      [null, 'Total', 0.11],
    ]);
  });

  it('lists the deliverables that are due', async () => {
    const { project, coordinator, reportPath } = await setUpConsortium();
    await createDeliverable(coordinator, project, { title: 'Grid model', dueMonth: 6 });
    expect(await exportPdfText(coordinator, reportPath)).toMatch(
      /Grid model .*Nordvik 30 Jun 2026 Planned/,
    );
  });

  it('shows a partner who was left out as zero', async () => {
    const { project, coordinator, reportPath } = await setUpConsortium();
    await markStatementReady(project, coordinator);
    await submitPeriod(project, coordinator);
    expect(await exportPdfText(coordinator, reportPath)).toContain(
      'Δίκτυο AB Left out 100% 0.00 €0.00 €0.00',
    );
  });

  it('refuses a partner who is not the coordinator', async () => {
    const { partner, reportPath } = await setUpConsortium();
    await partner.client.get(`${reportPath}/document?format=xlsx`).expect(403);
  });
});
