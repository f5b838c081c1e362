import { toShortFileName } from '@consorta/domain/attachmentRules';
import {
  COST_CATEGORIES,
  COST_CATEGORY_LABELS,
  type CostCategory,
} from '@consorta/domain/costItemRules';
import { getPortalLineName, PORTAL_LINES } from '@consorta/domain/portalLines';
import type { ExpenseReport } from '../../expenseReports/schemas';
import type { FinancialStatement } from '../../statements/schemas';
import { ARCHIVE_PATHS } from '../archive/paths';
import type { EvidenceFile } from '../queries';
import {
  appendTotalRows,
  defineColumn,
  type DocumentContent,
  type Table,
} from '../rendering/model';
import type { PeriodSource } from './facts';
import { assignReferences, listPurchases, listTotalCells } from './ledgerEntries';
import { buildPersonnelTables } from './personnelLedger';
import { LINE_COLUMNS, listLineAmounts } from './sharedTables';
import { buildCostTable, buildStatementFrame } from './statement';

export interface LedgerSource extends PeriodSource {
  statement: FinancialStatement;
  reports: ExpenseReport[];
  filesById: ReadonlyMap<string, EvidenceFile>;
}

export interface Evidence extends EvidenceFile {
  reference: string;
  /** In the archive. */
  path: string;
}

interface LedgerSection {
  table: Table;
  entries: { evidence: Evidence[] }[];
}

const PURCHASE_COLUMNS = [
  defineColumn('Reference', 'text', 10),
  defineColumn('Date', 'date'),
  defineColumn('Description', 'text', 40),
  defineColumn('Supplier or traveller', 'text', 24),
  defineColumn('Accounting reference', 'text', 14),
  defineColumn('Paid', 'quantity', 14),
  defineColumn('Currency', 'text', 8),
  defineColumn('Rate to EUR', 'number', 12),
  defineColumn('Amount', 'euro'),
  defineColumn('Calculation', 'text', 44),
  defineColumn('Approved by', 'text', 34),
  defineColumn('File', 'text', 40),
];

const ADJUSTMENT_COLUMNS = [
  defineColumn('Reference', 'text', 10),
  defineColumn('Period', 'number', 7),
  defineColumn('Explanation', 'text', 50),
  ...LINE_COLUMNS,
  defineColumn('Total', 'euro'),
  defineColumn('Files', 'text', 40),
];

/** A path starts with the entry's reference, so it is unique whatever the user named the file. */
function attachEvidence<Entry extends { reference: string; attachmentIds: string[] }>(
  { filesById }: LedgerSource,
  entry: Entry,
): Entry & { evidence: Evidence[] } {
  const { reference, attachmentIds } = entry;
  const evidence = attachmentIds.map((attachmentId, index) => {
    const file = filesById.get(attachmentId);
    if (!file) {
      throw new Error(`Attachment not found: attachmentId=${attachmentId}, reference=${reference}`);
    }
    const prefix = attachmentIds.length > 1 ? `${reference}-${index + 1}` : reference;
    const fileName = toShortFileName(`${prefix} ${file.fileName}`, file.mimeType);
    return { ...file, reference, path: `${ARCHIVE_PATHS.evidence}/${fileName}` };
  });
  return { ...entry, evidence };
}

function describeEvidence(evidence: readonly Evidence[]): string {
  return evidence.map(({ path }) => path).join('\n') || 'None';
}

function buildPurchaseSection(source: LedgerSource, category: CostCategory): LedgerSection {
  const { statement, reports } = source;
  const entries = listPurchases(statement, reports, category).map((entry) =>
    attachEvidence(source, entry),
  );
  const rows = entries.map((entry) => ({
    cells: [
      entry.reference,
      entry.date,
      entry.description,
      entry.payee,
      entry.accountingReference,
      entry.amount,
      entry.currency,
      entry.fxRate,
      entry.amountEur,
      entry.calculation,
      entry.approval,
      describeEvidence(entry.evidence),
    ],
  }));
  const totalCells = listTotalCells(PURCHASE_COLUMNS, statement[`${category}Eur`]);
  const table = {
    title: getPortalLineName(category),
    sheetName: `${PORTAL_LINES[category].code} ${COST_CATEGORY_LABELS[category]}`,
    columns: PURCHASE_COLUMNS,
    rows: appendTotalRows(PURCHASE_COLUMNS, rows, totalCells),
  };
  return { table, entries };
}

function buildAdjustmentSection(source: LedgerSource): LedgerSection {
  const { breakdown, adjustmentFigures } = source.statement;
  const entries = assignReferences('ADJ', breakdown.adjustments).map((entry) =>
    attachEvidence(source, entry),
  );
  const rows = entries.map(
    ({ reference, adjustedPeriodIndex, explanation, figures, evidence }) => ({
      cells: [
        reference,
        String(adjustedPeriodIndex),
        explanation,
        ...listLineAmounts(figures),
        figures.totalEur,
        describeEvidence(evidence),
      ],
    }),
  );
  const totals = [...listLineAmounts(adjustmentFigures), adjustmentFigures.totalEur];
  const table = {
    title: 'Adjustments to earlier periods',
    sheetName: 'Adjustments',
    columns: ADJUSTMENT_COLUMNS,
    rows: appendTotalRows(ADJUSTMENT_COLUMNS, rows, ['Total', null, null, ...totals]),
  };
  return { table, entries };
}

/** Every cost of the statement under a reference, and the files that those references name. */
export function buildLedger(source: LedgerSource): {
  content: DocumentContent;
  evidence: Evidence[];
} {
  const { statement } = source;
  const sections = [
    ...COST_CATEGORIES.map((category) => buildPurchaseSection(source, category)),
    buildAdjustmentSection(source),
  ].filter(({ entries }) => entries.length > 0);
  const tables = [
    buildCostTable(statement),
    ...buildPersonnelTables(statement),
    ...sections.map(({ table }) => table),
  ];
  return {
    content: { ...buildStatementFrame(source, statement), title: 'Ledger', tables },
    evidence: sections.flatMap(({ entries }) => entries.flatMap(({ evidence }) => evidence)),
  };
}
