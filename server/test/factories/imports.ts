import type { DateOrder, HoursScope } from '@consorta/domain/importRules';
import writeXlsxFile, { type Row } from 'write-excel-file/node';
import type { ImportPreview, ImportResult } from '../../src/modules/imports/schemas';
import type { TestMember } from './accounts';

export interface ImportOptions {
  actor: TestMember;
  path: string;
  file: string | Buffer;
  dateOrder?: DateOrder;
}

export function getPayrollImportPath({ orgId }: TestMember): string {
  return `/organisations/${orgId}/payroll-import`;
}

export function getHoursImportPath(project: { id: string }, scope: HoursScope = 'own'): string {
  return `/projects/${project.id}/hours-import/${scope}`;
}

export function createCsv(...lines: string[]): string {
  return lines.map((line) => `${line}\n`).join('');
}

export function createWorkbook(...sheets: Row[][]): Promise<Buffer> {
  return writeXlsxFile(
    sheets.map((data, index) => ({ data, sheet: `Sheet${index + 1}`, dateFormat: 'dd/mm/yyyy' })),
  ).toBuffer();
}

function sendFile({ actor, file, dateOrder }: ImportOptions, path: string) {
  return actor.client.put(path).query({ dateOrder }).type('text/csv').send(file);
}

/** Sends the request without asserting its status. */
export function sendPreview(options: ImportOptions) {
  return sendFile(options, `${options.path}/preview`);
}

/** Sends the request without asserting its status. */
export function sendConfirmation(options: ImportOptions, previewHash: string) {
  return sendFile(options, options.path).query({ previewHash });
}

export async function getPreview(options: ImportOptions): Promise<ImportPreview> {
  return (await sendPreview(options).expect(200)).body as ImportPreview;
}

export async function listProblems(options: ImportOptions) {
  return (await getPreview(options)).problems.items;
}

export async function importFile(options: ImportOptions): Promise<ImportResult> {
  const { previewHash } = await getPreview(options);
  return (await sendConfirmation(options, previewHash).expect(200)).body as ImportResult;
}

export async function downloadTemplate(actor: TestMember, path: string, format: 'csv' | 'xlsx') {
  const request = actor.client.get(`${path}/template`).query({ format }).responseType('blob');
  return (await request.expect(200)).body as Buffer;
}
