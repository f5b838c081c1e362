import { Fraction } from '@consorta/domain/fraction';
import type { DateOrder } from '@consorta/domain/importRules';
import type { Pool } from 'pg';
import { runInTransaction } from '../../database/transaction';
import { hashText } from '../../hash';
import type { RequestContext } from '../../http/context';
import { ConflictError, RuleError } from '../../http/errors';
import type { Importer, ImportPlan } from './importer';
import { findUnconvertedDate, inferDateOrder } from './reading/dates';
import { readTable } from './reading/readTable';
import { quoteCell } from './reading/sheet';
import type { RowNotes, Table } from './reading/table';
import type {
  ImportChange,
  ImportPreview,
  ImportResult,
  ImportRowNotes,
  PreviewResponse,
} from './schemas';

// The server keeps nothing between a preview and its confirmation: the client sends the file again.

const MAX_NOTE_COUNT = 1000;
const MAX_ROW_NUMBER_COUNT = 20;

export interface Upload {
  content: AsyncIterable<Buffer>;
  dateOrder?: DateOrder;
}

async function readUpload({ layout, dateField }: Importer, upload: Upload) {
  const table = await readTable(upload.content, layout);
  const dateCells = table.listCells(dateField);
  const unconvertedDate = findUnconvertedDate(dateCells);
  if (unconvertedDate !== undefined) {
    throw new RuleError(
      'MIXED_DATES',
      `Some dates are stored as dates and others as text, such as ${quoteCell(unconvertedDate)}, so the spreadsheet may have swapped days and months. Import the original CSV file, or enter all dates the same way.`,
    );
  }
  return { table, dateOrder: upload.dateOrder ?? inferDateOrder(dateCells) };
}

function summariseNotes(rowNotes: RowNotes): ImportRowNotes {
  const notes = rowNotes.listNotes();
  return {
    rowCount: new Set(notes.flatMap((note) => note.rowNumbers)).size,
    items: notes.slice(0, MAX_NOTE_COUNT).map((note) => ({
      ...note,
      rowNumbers: note.rowNumbers.slice(0, MAX_ROW_NUMBER_COUNT),
      rowCount: note.rowNumbers.length,
    })),
    omittedItemCount: Math.max(notes.length - MAX_NOTE_COUNT, 0),
  };
}

function summariseChanges(changes: readonly ImportChange[]): ImportResult {
  const countChanges = (action: ImportChange['action']) =>
    changes.filter((change) => change.action === action).length;
  return {
    addedCount: countChanges('added'),
    replacedCount: countChanges('replaced'),
    unchangedCount: countChanges('unchanged'),
    personCount: new Set(changes.map((change) => change.userId)).size,
    total: Fraction.sum(changes.map((change) => change.value)).toDecimalString(2),
  };
}

function describePlan(table: Table, { changes, warning }: ImportPlan): ImportPreview {
  return {
    type: 'preview',
    previewHash: hashText(JSON.stringify(changes)).toString('hex'),
    columns: table.listColumnTitles(),
    summary: summariseChanges(changes),
    changes,
    warning: warning ?? null,
    problems: summariseNotes(table.problems),
    skippedRows: summariseNotes(table.skippedRows),
  };
}

export async function previewImport(
  context: RequestContext,
  importer: Importer,
  upload: Upload,
): Promise<PreviewResponse> {
  const { table, dateOrder } = await readUpload(importer, upload);
  if (typeof dateOrder !== 'string') {
    return dateOrder;
  }
  const plan = await importer.createPlan(context, table, { dateOrder, shouldLock: false });
  return describePlan(table, plan);
}

export async function confirmImport(
  context: RequestContext,
  pool: Pool,
  importer: Importer,
  upload: Upload & { previewHash: string },
): Promise<ImportResult> {
  const { table, dateOrder } = await readUpload(importer, upload);
  if (typeof dateOrder !== 'string') {
    throw new RuleError('DATE_ORDER_REQUIRED', 'Say whether the day or the month comes first.');
  }
  return runInTransaction(pool, async (database) => {
    const options = { dateOrder, shouldLock: true };
    const plan = await importer.createPlan({ ...context, database }, table, options);
    const { previewHash, problems, summary } = describePlan(table, plan);
    if (problems.rowCount > 0) {
      throw new RuleError(
        'IMPORT_HAS_PROBLEMS',
        'Some rows have problems, so nothing was imported.',
      );
    }
    // A confirmation that is repeated after its answer was lost finds its own changes in place.
    if (summary.addedCount + summary.replacedCount === 0) {
      return summary;
    }
    if (previewHash !== upload.previewHash) {
      throw new ConflictError(
        'PREVIEW_OUTDATED',
        'The records changed after this preview, so nothing was imported. Check the new preview.',
      );
    }
    await plan.applyChanges();
    return summary;
  });
}
