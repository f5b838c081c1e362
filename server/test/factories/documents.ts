import { Fraction } from '@consorta/domain/fraction';
import { buffer } from 'node:stream/consumers';
import readXlsxFile from 'read-excel-file/node';
import { extractText } from 'unpdf';
import { fromBufferPromise } from 'yauzl';
import type { TestUser } from './accounts';

/** The rows above a sheet's data: its title, status, note and column titles. */
const HEADER_ROW_COUNT = 4;

export async function downloadFile({ client }: TestUser, path: string): Promise<Buffer> {
  const response = await client.get(path).responseType('blob').expect(200);
  return response.body as Buffer;
}

/** The text of all pages, with each run of white space as one space. */
export async function readPdfText(content: Buffer): Promise<string> {
  const { text } = await extractText(new Uint8Array(content), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

/** Each sheet's rows below its column titles, by sheet name. */
export async function readWorkbook(content: Buffer): Promise<Record<string, unknown[][]>> {
  const sheets = await readXlsxFile(content);
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data.slice(HEADER_ROW_COUNT)]));
}

export function getColumn(rows: unknown[][] | undefined, columnIndex: number): unknown[] {
  return (rows ?? []).map((row) => row[columnIndex]);
}

export function sumCells(cells: readonly unknown[]): string {
  return Fraction.sum(cells.map((cell) => Number(cell).toFixed(2))).toFixed(2);
}

export async function readZip(content: Buffer) {
  const zipFile = await fromBufferPromise(content);
  const files = new Map<string, Buffer>();
  for await (const entry of zipFile.eachEntry()) {
    files.set(entry.fileName, await buffer(await zipFile.openReadStreamPromise(entry)));
  }
  function getFile(path: string): Buffer {
    const file = files.get(path);
    if (!file) {
      throw new Error(`The archive has no such file: path=${path}`);
    }
    return file;
  }
  return { paths: [...files.keys()], getFile };
}
