import { DOCUMENT_MIME_TYPES } from '@consorta/domain/documentRules';
import type { SpreadsheetFormat } from '@consorta/domain/importRules';
import { Readable } from 'node:stream';
import writeXlsxFile from 'write-excel-file/node';
import type { Download } from '../../http/streamRoute';

export interface Template {
  title: string;
  headers: readonly string[];
  /** They have no cost or duration, so importing an unfilled template changes nothing. */
  rows: readonly (string | number)[][];
}

/** Without it, Excel reads a CSV file in the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START_PATTERN = /^\s*[=+\-@]/;
const MIN_COLUMN_WIDTH = 14;
const MAX_COLUMN_WIDTH = 50;

function toCsvCell(value: string | number): string {
  const text = String(value).replace(FORMULA_START_PATTERN, "'$&");
  // Semicolons too: where Excel splits at them, an unquoted one would start a new cell.
  return /[",;\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

function writeCsv({ headers, rows }: Template): Buffer {
  const lines = [headers, ...rows].map((cells) => `${cells.map(toCsvCell).join(',')}\r\n`);
  return Buffer.from(BYTE_ORDER_MARK + lines.join(''));
}

/** The library stores every string as text, never as a formula. */
function writeWorkbook({ title, headers, rows }: Template): Promise<Buffer> {
  const columns = headers.map((_header, index) => {
    const widths = rows.map((cells) => String(cells[index]).length + 2);
    return { width: Math.min(Math.max(MIN_COLUMN_WIDTH, ...widths), MAX_COLUMN_WIDTH) };
  });
  const headerRow = headers.map((value) => ({ value, fontWeight: 'bold' as const }));
  const options = { sheet: title, columns, stickyRowsCount: 1 };
  return writeXlsxFile([headerRow, ...rows], options).toBuffer();
}

export async function writeTemplate(
  template: Template,
  format: SpreadsheetFormat,
): Promise<Download> {
  const content = format === 'csv' ? writeCsv(template) : await writeWorkbook(template);
  return {
    fileName: `${template.title} template.${format}`,
    mimeType: DOCUMENT_MIME_TYPES[format],
    sizeBytes: content.length,
    content: Readable.from(content),
  };
}
