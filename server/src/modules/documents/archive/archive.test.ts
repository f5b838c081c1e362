import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { TestUser } from '../../../../test/factories/accounts';
import { createAdjustment } from '../../../../test/factories/adjustments';
import {
  createAttachment,
  createPdfContent,
  JPEG_CONTENT,
} from '../../../../test/factories/attachments';
import { setUpClaim } from '../../../../test/factories/claims';
import { createCostItem, setAnnualCost } from '../../../../test/factories/costs';
import {
  downloadFile,
  getColumn,
  readPdfText,
  readWorkbook,
  readZip,
  sumCells,
} from '../../../../test/factories/documents';
import { createPartnerAdministrator, createStaffMember } from '../../../../test/factories/projects';
import {
  getStatement,
  getStatementPath,
  markStatementReady,
  reopenPeriod,
  submitPeriod,
} from '../../../../test/factories/reports';
import { createApprovedTimesheet } from '../../../../test/factories/timesheets';
import {
  createApprovedReport,
  createExpenseItem,
  createTrip,
  sendReportAction,
} from '../../../../test/factories/trips';
import { dependencies, pool } from '../../../../test/testServer';
import { deleteStoredFile } from '../../attachments/fileStore';
import { selectEvidenceFiles } from '../queries';

const AMOUNT_COLUMN_INDEX = 8;

async function exportArchive(user: TestUser, statementPath: string, query = '') {
  const archive = await readZip(await downloadFile(user, `${statementPath}/audit-archive${query}`));
  return { ...archive, ledger: await readWorkbook(archive.getFile('Ledger.xlsx')) };
}

/** A claim with an expense report of two items, the first of which has a receipt. */
async function setUpReceipt(fileName = 'taxi.jpg') {
  const setup = await setUpClaim();
  const { project, coordinator, member } = setup;
  const receipt = await createAttachment(member, { fileName });
  const trip = await createTrip(project, member);
  const foreignAmount = { amount: '10.01', currency: 'CZK', fxRate: '0.5' };
  const report = await createApprovedReport(trip, member, coordinator, [
    createExpenseItem({ ...foreignAmount, attachmentId: receipt.id }),
    createExpenseItem(foreignAmount),
  ]);
  return { ...setup, receipt, report };
}

/** After the reopening, the expense report lost its items. */
async function exportSupersededArchive() {
  const { project, coordinator, member, report, statementPath } = await setUpReceipt();
  await markStatementReady(project, coordinator);
  await submitPeriod(project, coordinator);
  await reopenPeriod(project, coordinator);
  const { body } = await sendReportAction(coordinator, report, 'return').expect(200);
  const changes = { items: [], version: body.version };
  await member.client.put(`/expense-reports/${report.id}`).send(changes).expect(200);
  return exportArchive(coordinator, statementPath, '?submission=1');
}

describe('audit archive', () => {
  it('holds the statement, ledger, history, declarations, evidence and checksums', async () => {
    const { coordinator, statementPath } = await setUpReceipt();
    expect((await exportArchive(coordinator, statementPath)).paths).toEqual([
      'README.txt',
      'Financial statement.pdf',
      'Ledger.xlsx',
      'History.xlsx',
      'Time declarations/001 2026 Jonas Weber.pdf',
      'Evidence/C1-001 taxi.jpg',
      'SHA256SUMS.txt',
    ]);
  });

  it('has a correct checksum for every other file', async () => {
    const { coordinator, statementPath } = await setUpReceipt();
    const { paths, getFile } = await exportArchive(coordinator, statementPath);
    const expectedLines = paths
      .slice(0, -1)
      .map((path) => `${createHash('sha256').update(getFile(path)).digest('hex')}  ${path}\n`);
    expect(getFile('SHA256SUMS.txt').toString()).toBe(expectedLines.join(''));
  });

  it('holds a receipt’s bytes at the path that the ledger names', async () => {
    const { coordinator, statementPath } = await setUpReceipt();
    const { ledger, getFile } = await exportArchive(coordinator, statementPath);
    expect(getFile(String(ledger['C.1 Travel']?.[0]?.at(-1)))).toEqual(JPEG_CONTENT);
  });

  it('has ledger rows that add up to the statement’s line', async () => {
    const { project, coordinator, statementPath } = await setUpReceipt();
    const { travelEur } = await getStatement(project, coordinator);
    const amounts = getColumn(
      (await exportArchive(coordinator, statementPath)).ledger['C.1 Travel'],
      AMOUNT_COLUMN_INDEX,
    );
    expect(amounts).toEqual([5.01, 5.01, -0.01, 10.01]);
    expect(sumCells(amounts.slice(0, -1))).toBe(travelEur);
  });

  it('shows a submitted period’s personnel calculation from its snapshot', async () => {
    const { project, coordinator, member, statementPath } = await setUpClaim();
    await markStatementReady(project, coordinator);
    await submitPeriod(project, coordinator);
    await setAnnualCost(coordinator, member, { annualCostEur: '86000.00' });
    const { ledger } = await exportArchive(coordinator, statementPath);
    expect(ledger['A Personnel']?.[0]).toEqual([
      'A-001',
      'Jonas Weber',
      new Date('2026-01-01'),
      new Date('2026-12-31'),
      64500,
      215,
      300,
      16,
      2,
      600,
      expect.stringContaining('€64,500.00 ÷ 215 days × 2 days'),
    ]);
  });

  it('holds an adjustment’s evidence under its reference', async () => {
    const { project, coordinator } = await setUpClaim();
    await markStatementReady(project, coordinator);
    await submitPeriod(project, coordinator);
    const file = {
      fileName: 'credit.pdf',
      mimeType: 'application/pdf',
      content: createPdfContent(),
    } as const;
    const files = [
      await createAttachment(coordinator, file),
      await createAttachment(coordinator, file),
    ];
    await createAdjustment(project, coordinator, { attachmentIds: files.map(({ id }) => id) });
    const { paths } = await exportArchive(
      coordinator,
      getStatementPath(project, coordinator.orgId, 2),
    );
    expect(paths.filter((path) => path.startsWith('Evidence/'))).toEqual([
      'Evidence/ADJ-001-1 credit.pdf',
      'Evidence/ADJ-001-2 credit.pdf',
    ]);
  });

  it('never turns a file’s name into a path', async () => {
    const { coordinator, statementPath } = await setUpReceipt('../..\\Квитанция:1.jpg');
    expect((await exportArchive(coordinator, statementPath)).paths).toContain(
      'Evidence/C1-001 .._.._Квитанция_1.jpg',
    );
  });

  it('gives people of the same name separate declarations', async () => {
    const setup = await setUpClaim();
    const { project, coordinator, statementPath } = setup;
    await createApprovedTimesheet({
      ...setup,
      member: await createStaffMember(project, coordinator),
    });
    const { paths } = await exportArchive(coordinator, statementPath);
    expect(paths.filter((path) => path.startsWith('Time declarations/'))).toEqual([
      'Time declarations/001 2026 Jonas Weber.pdf',
      'Time declarations/002 2026 Jonas Weber.pdf',
    ]);
  });

  it('lists a superseded version’s expense report as it was submitted', async () => {
    const { ledger } = await exportSupersededArchive();
    expect(getColumn(ledger['C.1 Travel'], AMOUNT_COLUMN_INDEX)).toEqual([10.01, 10.01]);
  });

  it('holds a superseded version’s receipts, and no declarations', async () => {
    const { paths } = await exportSupersededArchive();
    expect(paths.filter((path) => path.includes('/'))).toEqual(['Evidence/C1-001 taxi.jpg']);
  });

  it('marks an open period’s archive as a draft', async () => {
    const { coordinator, statementPath } = await setUpClaim();
    const { getFile } = await exportArchive(coordinator, statementPath);
    expect(getFile('README.txt').toString()).toContain('DRAFT: Period 1 has not been submitted');
    expect(await readPdfText(getFile('Financial statement.pdf'))).toContain('DRAFT');
  });

  it('refuses, naming the reference, when a file is missing from storage', async () => {
    const { coordinator, statementPath, receipt } = await setUpReceipt();
    for (const { storageKey } of await selectEvidenceFiles(pool, [receipt.id])) {
      await deleteStoredFile(dependencies.attachmentDirectory, storageKey);
    }
    const response = await coordinator.client.get(`${statementPath}/audit-archive`).expect(422);
    expect(response.body).toEqual({
      code: 'ARCHIVE_FILE_MISSING',
      message:
        'The archive would be incomplete: the server has lost 1 file, including C1-001 (taxi.jpg). Contact support.',
    });
  });

  it('holds nothing of another partner', async () => {
    const { project } = await setUpReceipt();
    const partner = await createPartnerAdministrator(project);
    await createCostItem(partner, project, { description: 'Cables' });
    const { paths, ledger, getFile } = await exportArchive(
      partner,
      getStatementPath(project, partner.orgId),
    );
    const history = await readWorkbook(getFile('History.xlsx'));
    expect(JSON.stringify([paths, ledger, history])).not.toMatch(/Jonas|Sensors|taxi|64,?500/);
  });

  it('refuses the coordinator another partner’s archive', async () => {
    const { project, coordinator } = await setUpClaim();
    const partner = await createPartnerAdministrator(project);
    await coordinator.client
      .get(`${getStatementPath(project, partner.orgId)}/audit-archive`)
      .expect(403);
  });

  it('refuses a supervisor', async () => {
    const { project, coordinator, statementPath } = await setUpClaim();
    const supervisor = await createStaffMember(project, coordinator, { canApprove: true });
    await supervisor.client.get(`${statementPath}/audit-archive`).expect(403);
  });
});
