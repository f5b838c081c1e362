import { CsvError, parse, type Options } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import { RuleError } from '../../../http/errors';
import {
  createRowLimitError,
  isFilled,
  MAX_ROWS_ABOVE_HEADER,
  MAX_SHEET_ROW_COUNT,
  type Sheet,
  type SheetRow,
} from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 32_768;
const CONTEXT_LENGTH = 8;

const ENCODING_ADVICE = 'save the file as XLSX or “CSV UTF-8”';

/** A sentence to add when `text` matches nothing, and decoding could be the cause. Otherwise "". */
export function getEncodingAdvice(text: string): string {
  return /[^ -~]|\?/.test(text)
    ? ` If the letters look wrong, the file’s encoding is the cause: ${ENCODING_ADVICE}.`
    : '';
}

function decodeText(content: Buffer): string {
  // jschardet reads only the start of its input, so it gets the part where the text stops being ASCII.
  const index = content.findIndex((byte) => byte > 0x7f);
  const sample = content.subarray(
    index === -1 ? content.length : Math.max(index - CONTEXT_LENGTH, 0),
  );
  // It names UTF-8 with a byte order mark "UTF-8-SIG". iconv drops the mark by itself.
  const encoding = detect(sample).encoding?.replace('-SIG', '') ?? '';
  if (!iconv.encodingExists(encoding)) {
    throw new RuleError(
      'UNREADABLE_FILE',
      `The text in this file could not be read. Please ${ENCODING_ADVICE}.`,
    );
  }
  return iconv.decode(content, encoding);
}

function parseRows(text: string, options: Options): SheetRow[] {
  const rows: SheetRow[] = [];
  parse(text, {
    ...options,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    skip_empty_lines: true,
    trim: true,
    on_record(record, { records, empty_lines }) {
      const cells = record.map((cell) => cell.trim());
      if (cells.some(isFilled)) {
        rows.push({ rowNumber: records + empty_lines, cells });
      }
      if (rows.length > MAX_SHEET_ROW_COUNT) {
        throw createRowLimitError();
      }
      return null;
    },
  });
  return rows;
}

/**
 * The delimiter is the one under which `countHeaders` recognises the most columns. The parser's
 * `delimiter_auto` throws on quoted cells and on characters outside ASCII.
 */
export function readCsv(content: Buffer, countHeaders: (rows: SheetRow[]) => number): Sheet {
  const text = decodeText(content);
  const sample = text.slice(0, SAMPLE_LENGTH);
  const headerCounts = DELIMITERS.map((delimiter) =>
    countHeaders(parseRows(sample, { delimiter, quote: false, to: MAX_ROWS_ABOVE_HEADER + 1 })),
  );
  const maxHeaderCount = Math.max(...headerCounts);
  if (maxHeaderCount === 0) {
    return { rows: [] };
  }
  try {
    // Quotes are strict, because an unmatched one would otherwise hide the rows after it.
    return {
      rows: parseRows(text, { delimiter: DELIMITERS[headerCounts.indexOf(maxHeaderCount)] }),
    };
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
