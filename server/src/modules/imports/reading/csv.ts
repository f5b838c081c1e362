import { CsvError, parse, type Info, type Options } from 'csv-parse';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { RuleError } from '../../../http/errors';
import { decodeText } from './encoding';
import {
  createRowLimitError,
  isFilled,
  MAX_ROWS_ABOVE_HEADER,
  MAX_SHEET_ROW_COUNT,
  type Sheet,
  type SheetRow,
} from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 32_768;

/** Yields to the event loop between chunks, so that a large file does not delay other requests. */
async function* splitIntoChunks(content: Buffer): AsyncIterable<Buffer> {
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    yield content.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}

async function parseRows(utf8Content: Buffer, options: Options): Promise<SheetRow[]> {
  const records: AsyncIterable<{ record: string[]; info: Info }> = Readable.from(
    splitIntoChunks(utf8Content),
  ).pipe(
    parse({
      ...options,
      info: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      skip_empty_lines: true,
      trim: true,
    }),
  );
  const rows: SheetRow[] = [];
  for await (const { record, info } of records) {
    const cells = record.map((cell) => cell.trim());
    if (cells.some(isFilled)) {
      rows.push({ rowNumber: info.records + info.empty_lines, cells });
    }
    if (rows.length > MAX_SHEET_ROW_COUNT) {
      throw createRowLimitError();
    }
  }
  return rows;
}

type HeaderCounter = (rows: SheetRow[]) => number;

/**
 * The delimiter under which `countHeaders` recognises the most columns, if it recognises any. The
 * parser's `delimiter_auto` throws on quoted cells and on characters outside ASCII.
 */
async function findDelimiter(utf8Content: Buffer, countHeaders: HeaderCounter) {
  const sample = utf8Content.subarray(0, CHUNK_BYTES);
  const headerCounts = [];
  for (const delimiter of DELIMITERS) {
    const options = { delimiter, quote: false, to: MAX_ROWS_ABOVE_HEADER + 1 };
    headerCounts.push(countHeaders(await parseRows(sample, options)));
  }
  const maxHeaderCount = Math.max(...headerCounts);
  return maxHeaderCount > 0 ? DELIMITERS[headerCounts.indexOf(maxHeaderCount)] : undefined;
}

export async function readCsv(content: Buffer, countHeaders: HeaderCounter): Promise<Sheet> {
  const utf8Content = Buffer.from(decodeText(content));
  const delimiter = await findDelimiter(utf8Content, countHeaders);
  try {
    // Quotes are strict, because an unmatched one would otherwise hide the rows after it.
    return { rows: delimiter ? await parseRows(utf8Content, { delimiter }) : [] };
  } catch (error) {
    if (error instanceof CsvError) {
      const rowNumber = Number(error.records) + Number(error.empty_lines) + 1;
      throw new RuleError(
        'UNREADABLE_FILE',
        `Row ${rowNumber} has a stray quotation mark. Remove it, or save the file as XLSX.`,
      );
    }
    throw error;
  }
}
