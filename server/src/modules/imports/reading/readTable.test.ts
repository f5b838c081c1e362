import iconv from 'iconv-lite';
import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { ZipFile } from 'yazl';
import { createCsv, createWorkbook } from '../../../../test/factories/imports';
import { PAYROLL_LAYOUT } from '../payroll/rows';
import { readTable } from './readTable';

const HEADER = ['Name', 'Year', 'Cost'];
const CSV = createCsv('Name,Year,Cost', 'Jörg Müller,2026,64500', 'Zoë Lefèvre,2026,43000');

function readFile(file: string | Buffer) {
  return readTable([Buffer.from(file)], PAYROLL_LAYOUT);
}

async function readCosts(file: string | Buffer) {
  const table = await readFile(file);
  return table.rows.map((row) => [table.getCell(row, 'name'), table.getCell(row, 'cost')]);
}

function createArchive(entryName: string, content: Buffer): Promise<Buffer> {
  const archive = new ZipFile();
  archive.addBuffer(content, entryName);
  archive.end();
  return buffer(archive.outputStream);
}

describe('a CSV file', () => {
  it.each<[string, string | Buffer]>([
    ['commas', CSV],
    ['semicolons', CSV.replaceAll(',', ';')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['an empty cell between tabs', CSV.replaceAll(',', '\t').replaceAll('2026', '')],
    ['spaces around separators', CSV.replaceAll(',', ' , ')],
    ['every cell quoted', CSV.replace(/[^,\n]+/g, '"$&"')],
    ['trailing separators', CSV.replaceAll('\n', ',,\n')],
    ['Windows line endings', CSV.replaceAll('\n', '\r\n')],
    ['mixed line endings', CSV.replace('\n', '\r\n')],
    ['a byte order mark', `\uFEFF${CSV}`],
    ['UTF-16', iconv.encode(CSV, 'utf16le', { addBOM: true })],
    ['Windows-1252', iconv.encode(CSV, 'windows-1252')],
    ['Mac OS Roman', iconv.encode(CSV, 'macintosh')],
    ['a separator hint', `sep=;\n${CSV.replaceAll(',', ';')}`],
    ['title rows', `BMW payroll, final\nYear,2026\n\n${CSV}`],
    ['upper-case headers', CSV.replace('Name,Year,Cost', 'NAME,YEAR,COST (€)')],
    ['German headers', CSV.replace('Name,Year,Cost', 'Mitarbeiter,Jahr,Arbeitgeberkosten')],
    ['empty rows', CSV.replaceAll('\n', '\n,,\n\n')],
    ['a total row', `${CSV}Grand total,,107500\n`],
    ['a repeated header', `${CSV}Name,Year,Cost\n`],
  ])('reads the same with %s', async (_variant, file) => {
    expect(await readCosts(file)).toEqual([
      ['Jörg Müller', '64500'],
      ['Zoë Lefèvre', '43000'],
    ]);
  });

  it.each([30, 15_000])(
    'reads UTF-8 with one accented letter after %d plain rows',
    async (rowCount) => {
      const file = `Name,Year,Cost\n${'The person on the team,2026,1\n'.repeat(rowCount)}Müller,2026,2\n`;
      expect((await readCosts(file)).at(-1)).toEqual(['Müller', '2']);
    },
  );

  it('decodes accents that first appear far down the file', async () => {
    const file = `Name,Year,Cost\n${'Ada King,2026,1\n'.repeat(8000)}Łucja Żółć,2026,2`;

    expect((await readCosts(file)).at(-1)).toEqual(['Łucja Żółć', '2']);
  });

  it.each([
    ['windows-1250', 'Michał Wiśniewski'],
    ['windows-1250', 'Jiří Dvořák'],
    ['windows-1251', 'Иван Петров'],
    ['windows-1253', 'Ελένη Νικολάου'],
  ])('reads a single row in %s: %s', async (encoding, name) => {
    const file = iconv.encode(createCsv('Name;Year;Cost', `${name};2026;1`), encoding);

    expect(await readCosts(file)).toEqual([[name, '1']]);
  });

  it('numbers rows as a spreadsheet program does', async () => {
    const table = await readFile(
      'Payroll\n\nName,Year,Cost,Note\nAda,2026,1,"a\nb"\n\n,,\nBo,2026,2',
    );

    expect(table.rows.map((row) => row.rowNumber)).toEqual([4, 7]);
  });

  it('keeps a person whose surname is also a word for a total', async () => {
    expect(await readCosts('Name,Year,Cost\nAnna Sum,2026,1')).toEqual([['Anna Sum', '1']]);
  });

  it.each(['Name,Year,Cost\nAda,2026,5375,50', 'Name,Year,Cost,Note\nAda,2026,5375,50,'])(
    'reports an unquoted decimal comma in %j',
    async (file) => {
      const { rows, problems } = await readFile(file);

      expect([rows, problems.listNotes()]).toMatchObject([[], [{ rowNumbers: [2] }]]);
    },
  );

  it('refuses an unmatched quotation mark, naming its row', async () => {
    const file = createCsv('Name,Year,Cost', '"Ada,2026,1', 'Bo,2026,2');

    await expect(readFile(file)).rejects.toThrow('Row 2 has a stray quotation mark.');
  });
});

describe('the header', () => {
  it('names a missing column', async () => {
    await expect(readFile('Name,Year,Gross salary\nAda,2026,1')).rejects.toThrow(
      'The column “Cost (EUR)” is missing from the header in row 1.',
    );
  });

  it.each(['Miesi¹c', 'Miesi?c'])('refuses the garbled month column %s', async (title) => {
    await expect(readFile(`Name;Rok;${title};Koszt\nAda;2026;3;1`)).rejects.toThrow(
      `A letter of the column “${title}” could not be read.`,
    );
  });

  it('does not take costs in another currency', async () => {
    await expect(readFile('Name,Year,Cost (SEK)\nAda,2026,1')).rejects.toThrow('is missing');
  });

  it('does not choose between two cost columns', async () => {
    await expect(readFile('Name,Year,Cost,Total cost\nAda,2026,1,2')).rejects.toThrow(
      'which of the columns “Cost” and “Total cost”',
    );
  });

  it.each(['', '%PDF-1.7\n\u0000\u0001'])('is not found in %j', async (file) => {
    await expect(readFile(file)).rejects.toMatchObject({ status: 422 });
  });
});

describe('a workbook', () => {
  it('is read from the sheet that has the columns', async () => {
    const file = await createWorkbook([['Read me']], [['Payroll'], [], HEADER, ['Ada', 2026, 1.5]]);

    expect(await readCosts(file)).toEqual([['Ada', 1.5]]);
  });

  it('does not read a formula’s error as an empty cell', async () => {
    const file = readFileSync(
      new URL('../../../../test/fixtures/formulaError.xlsx', import.meta.url),
    );

    expect(await readCosts(file)).toEqual([
      ['Ada', '#ERROR'],
      ['Bo', 5375],
    ]);
  });

  it('is refused when two sheets have the columns', async () => {
    const file = await createWorkbook([HEADER, ['Ada', 2025, 1]], [HEADER, ['Ada', 2026, 2]]);

    await expect(readFile(file)).rejects.toThrow('“Sheet1” and “Sheet2” both have these columns');
  });

  it('is refused when it is cut short', async () => {
    const file = (await createWorkbook([HEADER])).subarray(0, 900);

    await expect(readFile(file)).rejects.toThrow('This file is damaged');
  });

  it('is refused in the old format, with the fix', async () => {
    const file = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(512)]);

    await expect(readFile(file)).rejects.toThrow('(.xls), or it has a password. Open it and save');
  });
});

describe('the limits', () => {
  const createRows = (rowCount: number) => `Name,Year,Cost\n${'Ada,2026,1\n'.repeat(rowCount)}`;

  it('allow 20,000 rows', async () => {
    expect((await readFile(createRows(20_000))).rows).toHaveLength(20_000);
  });

  it.each([20_001, 100_000])('refuse %i rows', async (rowCount) => {
    await expect(readFile(createRows(rowCount))).rejects.toThrow('the limit of 20,000 rows');
  });

  it('refuse more than 5 MB', async () => {
    await expect(readFile(Buffer.alloc(5 * 1024 * 1024 + 1))).rejects.toThrow('the 5 MB limit');
  });

  it('refuse a workbook that unpacks to more than 40 MB', async () => {
    const file = await createArchive('xl/sharedStrings.xml', Buffer.alloc(41 * 1024 * 1024));

    await expect(readFile(file)).rejects.toThrow('the 40 MB limit');
  });

  it.each([
    ['A1048576', 'the limit of 20,000 rows'],
    ['XFD1', 'the limit, column GZ'],
  ])('refuse a stray value in cell %s before parsing', async (address, message) => {
    const xml = Buffer.from(`<c r="${address}"><v>1</v></c>`);

    await expect(readFile(await createArchive('xl/worksheets/sheet1.xml', xml))).rejects.toThrow(
      message,
    );
  });
});
