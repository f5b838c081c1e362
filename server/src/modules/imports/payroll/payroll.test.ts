import iconv from 'iconv-lite';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import {
  createAdministrator,
  createMember,
  type TestMember,
} from '../../../../test/factories/accounts';
import { setAnnualCost } from '../../../../test/factories/costs';
import {
  createCsv,
  createWorkbook,
  downloadTemplate,
  getPayrollImportPath,
  getPreview,
  importFile,
  listProblems,
  sendConfirmation,
  sendPreview,
} from '../../../../test/factories/imports';
import { getStatement, markStatementReady } from '../../../../test/factories/reports';
import { createApprovedTimesheet, setUpTimesheet } from '../../../../test/factories/timesheets';
import { pool } from '../../../../test/testServer';
import { replaceCostEntries } from '../../personnel/queries';
import { loadPersonnelRecord } from '../../personnel/records';

const HEADER = 'Name,Year,Month,Cost';

/** An administrator, Marta Lind, with a file for Jonas Weber. */
async function setUpPayroll(...rows: string[]) {
  const actor = await createAdministrator();
  const member = await createMember(actor);
  return { actor, member, path: getPayrollImportPath(actor), file: createCsv(HEADER, ...rows) };
}

async function listCosts({ orgId, id }: TestMember): Promise<string[]> {
  const { costEntries } = await loadPersonnelRecord(pool, { orgId, userId: id });
  return costEntries.map(({ startDate, endDate, costEur }) => `${startDate} ${endDate} ${costEur}`);
}

describe('importing payroll', () => {
  it('stores a year’s cost', async () => {
    const setup = await setUpPayroll('Jonas Weber,2026,,"64.500,00"');

    await importFile(setup);

    expect(await listCosts(setup.member)).toEqual(['2026-01-01 2026-12-31 64500.00']);
  });

  it('adds a month and keeps the earlier ones', async () => {
    const setup = await setUpPayroll('Jonas Weber,2026,1,5375');
    await importFile(setup);

    await importFile({ ...setup, file: createCsv(HEADER, 'Jonas Weber,,2026-02,5400.5') });

    expect(await listCosts(setup.member)).toEqual([
      '2026-01-01 2026-01-31 5375.00',
      '2026-02-01 2026-02-28 5400.50',
    ]);
  });

  it('reads a workbook’s number and date cells, and finds the person by email', async () => {
    const setup = await setUpPayroll();
    const file = await createWorkbook([
      ['E-mail', 'Pay period', 'Employer cost'],
      [setup.member.email.toUpperCase(), new Date('2026-03-31'), 5375.1],
    ]);

    await importFile({ ...setup, file });

    expect(await listCosts(setup.member)).toEqual(['2026-03-01 2026-03-31 5375.10']);
  });

  it.each([
    'Name,Year,Cost\n"WEBER, Jónas",2026,1',
    'Vorname,Name,Jahr,Kosten\nJonas,Weber,2026,1',
  ])('finds the person in %j', async (file) => {
    const { changes } = await getPreview({ ...(await setUpPayroll()), file });

    expect(changes).toMatchObject([{ displayName: 'Jonas Weber' }]);
  });

  it('stores nothing for a preview', async () => {
    const setup = await setUpPayroll('Jonas Weber,2026,,64500');

    await getPreview(setup);

    expect(await listCosts(setup.member)).toEqual([]);
  });

  it('previews what a month replaces, and warns that the rest of the year loses its cost', async () => {
    const setup = await setUpPayroll('Jonas Weber,2026,March,5375');
    await setAnnualCost(setup.actor, setup.member);

    expect(await getPreview(setup)).toMatchObject({
      changes: [{ action: 'replaced', replacedDescription: '€64,500.00 for 1 Jan – 31 Dec 2026' }],
      warning: expect.stringContaining('The rest of that time has no cost') as string,
    });
  });

  it('changes nothing when the same file is imported again', async () => {
    const setup = await setUpPayroll('Jonas Weber,2026,,64500');
    await importFile(setup);

    expect(await importFile(setup)).toMatchObject({
      addedCount: 0,
      replacedCount: 0,
      unchangedCount: 1,
    });
  });

  it('keeps a split of the same cost', async () => {
    const setup = await setUpPayroll('Jonas Weber,2026,,64500');
    const entries = [
      { startDate: '2026-01-01', endDate: '2026-06-30', costEur: '30000' },
      { startDate: '2026-07-01', endDate: '2026-12-31', costEur: '34500' },
    ];
    await replaceCostEntries(pool, setup.actor.orgId, [
      { userId: setup.member.id, year: 2026, entries },
    ]);

    await importFile(setup);

    expect(await listCosts(setup.member)).toHaveLength(2);
  });

  it('puts a ready statement back to draft', async () => {
    const setup = await setUpTimesheet();
    const actor = setup.coordinator;
    await setAnnualCost(actor, setup.member);
    await createApprovedTimesheet(setup);
    await markStatementReady(setup.project, actor);

    const file = createCsv(HEADER, 'Jonas Weber,2026,,43000');
    await importFile({ actor, path: getPayrollImportPath(actor), file });

    expect(await getStatement(setup.project, actor)).toMatchObject({ status: 'draft' });
  });
});

describe('payroll problems', () => {
  it('are listed by row and column', async () => {
    const setup = await setUpPayroll('Jonas Weber,2026,,1', 'Ada King,26x,,-5');

    expect(await listProblems(setup)).toMatchObject([
      { rowNumbers: [3], column: 'Name' },
      { rowNumbers: [3], column: 'Year' },
      { rowNumbers: [3], column: 'Cost' },
    ]);
  });

  it.each([
    ['a second row for the same time', 'Jonas Weber,2026,3,1', 'Row 2 already gives a cost'],
    ['a month outside its year', 'Marta Lind,2026,2025-03,1', '“2025-03” is not in 2026.'],
    ['a cost above the limit', 'Marta Lind,2026,,99999999999', 'Marta Lind in 2026 are too high'],
  ])('include %s', async (_description, row, message) => {
    const [problem] = await listProblems(await setUpPayroll('Jonas Weber,2026,,1', row));

    expect(problem?.message).toContain(message);
  });

  it('include another currency', async () => {
    const file = createCsv('Name,Year,Amount,Currency', 'Jonas Weber,2026,700000,SEK');

    expect(await listProblems({ ...(await setUpPayroll()), file })).toMatchObject([
      { column: 'Currency' },
    ]);
  });

  it('include a name that two people have', async () => {
    const setup = await setUpPayroll('Jonas Weber,2026,,1');
    await createMember(setup.actor);

    expect((await listProblems(setup))[0]?.message).toContain('Give the email address instead.');
  });

  it('name the encoding and its fix when a name was decoded wrongly', async () => {
    const setup = await setUpPayroll();
    await createMember(setup.actor, { displayName: 'Jiří Dvořák' });
    // Windows-1252 has no "ř".
    const file = iconv.encode(createCsv(HEADER, 'Jiří Dvořák,2026,,1'), 'windows-1252');

    expect((await listProblems({ ...setup, file }))[0]?.message).toContain('XLSX or “CSV UTF-8”');
  });

  it('prevent the good rows from being stored', async () => {
    const setup = await setUpPayroll('Jonas Weber,2026,,64500', 'Ada King,2026,,1');

    await sendConfirmation(setup, (await getPreview(setup)).previewHash).expect(422);

    expect(await listCosts(setup.member)).toEqual([]);
  });
});

describe('a payroll confirmation', () => {
  it('is refused when a cost was entered after the preview', async () => {
    const setup = await setUpPayroll('Jonas Weber,2026,,43000');
    const { previewHash } = await getPreview(setup);
    await setAnnualCost(setup.actor, setup.member);

    const response = await sendConfirmation(setup, previewHash).expect(409);

    expect(response.body).toMatchObject({ code: 'PREVIEW_OUTDATED' });
  });

  it('succeeds when it is repeated', async () => {
    const setup = await setUpPayroll('Jonas Weber,2026,,43000');
    const { previewHash } = await getPreview(setup);
    await sendConfirmation(setup, previewHash).expect(200);

    await sendConfirmation(setup, previewHash).expect(200);
  });
});

describe('access to the payroll import', () => {
  it.each([
    ['staff', (administrator: TestMember) => createMember(administrator)],
    ['another organisation', () => createAdministrator()],
  ])('is refused for %s', async (_description, createActor) => {
    const setup = await setUpPayroll('Jonas Weber,2026,,1');
    const options = { ...setup, actor: await createActor(setup.actor) };

    await sendPreview(options).expect(403);
    await sendConfirmation(options, '').expect(403);
    await options.actor.client.get(`${setup.path}/template?format=csv`).expect(403);
  });

  it('does not reach a person in another organisation', async () => {
    const outsider = await createAdministrator();
    const setup = await setUpPayroll(`${outsider.email},2026,,1`);

    expect((await listProblems(setup))[0]?.message).toContain('is not in your organisation');
  });
});

describe('the payroll template', () => {
  async function setUpFormulaName() {
    const actor = await createAdministrator({ displayName: '=SUM(1,2)' });
    return { actor, path: getPayrollImportPath(actor) };
  }

  it('keeps a name from being a formula in CSV', async () => {
    const { actor, path } = await setUpFormulaName();

    expect(String(await downloadTemplate(actor, path, 'csv'))).toBe(
      `\uFEFFName,Email,Year,Month,Cost (EUR)\r\n"'=SUM(1,2)",${actor.email},2026,,\r\n`,
    );
  });

  it('keeps a name as text in XLSX', async () => {
    const { actor, path } = await setUpFormulaName();

    const [, row] = await readSheet(await downloadTemplate(actor, path, 'xlsx'));

    expect(row).toEqual(['=SUM(1,2)', actor.email, 2026, null, null]);
  });

  it.each(['csv', 'xlsx'] as const)(
    'changes nothing when imported unfilled as %s',
    async (format) => {
      const setup = await setUpPayroll();
      const file = await downloadTemplate(setup.actor, setup.path, format);

      expect(await getPreview({ ...setup, file })).toMatchObject({
        changes: [],
        problems: { rowCount: 0 },
        skippedRows: { rowCount: 2 },
      });
    },
  );
});
