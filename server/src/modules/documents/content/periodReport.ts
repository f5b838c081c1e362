import { formatRatio } from '@consorta/domain/ratio';
import { sumStatementFigures } from '@consorta/domain/statementFigures';
import type { Deliverable } from '../../deliverables/schemas';
import type { PeriodReport } from '../../periodReports/schemas';
import type { StatementSummary } from '../../statements/schemas';
import {
  appendTotalRows,
  defineColumn,
  type DocumentContent,
  type Table,
} from '../rendering/model';
import { describePeriodStatus, listPeriodFacts, type PeriodSource } from './facts';
import { buildPersonMonthTable, LINE_COLUMNS, listLineAmounts } from './sharedTables';

const MAX_WORK_PACKAGE_COLUMN_COUNT = 14;
const PARTNER_COLUMNS = [defineColumn('No.', 'number', 5), defineColumn('Partner', 'text', 20)];
const STATEMENT_STATUS_LABELS = { draft: 'Draft', ready: 'Ready', returned: 'Returned' };
const DELIVERABLE_STATUS_LABELS = {
  planned: 'Planned',
  inProgress: 'In progress',
  submitted: 'Submitted',
};

function listPartnerCells({ partnerNumber, orgShortName }: StatementSummary): string[] {
  return [String(partnerNumber), orgShortName];
}

function describeStatement({ status, isLocked, isExcluded, hasMissingRates }: StatementSummary) {
  if (isLocked) {
    return isExcluded ? 'Left out' : 'Included';
  }
  return STATEMENT_STATUS_LABELS[status] + (hasMissingRates ? ', rates missing' : '');
}

function buildCostTable({ statements, adjustmentsEur, totalEur }: PeriodReport): Table {
  const columns = [
    ...PARTNER_COLUMNS,
    ...LINE_COLUMNS,
    defineColumn('Adjustments', 'euro'),
    defineColumn('Total costs', 'euro', 18),
  ];
  const rows = statements.map((statement) => ({
    cells: [
      ...listPartnerCells(statement),
      ...listLineAmounts(statement),
      statement.adjustmentFigures.totalEur,
      statement.totalEur,
    ],
  }));
  const lineTotals = listLineAmounts(sumStatementFigures(statements));
  return {
    title: 'Costs by partner',
    sheetName: 'Costs',
    columns,
    rows: appendTotalRows(columns, rows, [null, 'Total', ...lineTotals, adjustmentsEur, totalEur]),
  };
}

function buildContributionTable(report: PeriodReport): Table {
  const columns = [
    ...PARTNER_COLUMNS,
    defineColumn('Legal name', 'text', 56),
    defineColumn('PIC', 'text', 12),
    defineColumn('Statement', 'text', 14),
    defineColumn('Funding rate', 'text', 13),
    defineColumn('Person-months', 'quantity', 16),
    defineColumn('Total costs', 'euro', 18),
    defineColumn('EU contribution', 'euro', 18),
  ];
  const rows = report.statements.map((statement) => ({
    cells: [
      ...listPartnerCells(statement),
      statement.orgLegalName,
      statement.pic,
      describeStatement(statement),
      formatRatio(statement.fundingRate),
      statement.personMonths,
      statement.totalEur,
      statement.euContributionEur,
    ],
  }));
  const totals = [report.personMonths, report.totalEur, report.euContributionEur];
  return {
    title: 'EU contribution by partner',
    sheetName: 'EU contribution',
    columns,
    rows: appendTotalRows(columns, rows, [null, 'Total', null, null, null, null, ...totals]),
  };
}

/** A column per work package, in as many tables as the page's width needs. */
function buildEffortTables({ statements, workPackages }: PeriodReport): Table[] {
  const tableCount = Math.ceil(workPackages.length / MAX_WORK_PACKAGE_COLUMN_COUNT);
  return Array.from({ length: tableCount }, (_, tableIndex) => {
    const startIndex = tableIndex * MAX_WORK_PACKAGE_COLUMN_COUNT;
    const group = workPackages.slice(startIndex, startIndex + MAX_WORK_PACKAGE_COLUMN_COUNT);
    const columns = [
      ...PARTNER_COLUMNS,
      ...group.map(({ number }) => defineColumn(`WP${number}`, 'quantity')),
    ];
    const rows = statements.map((statement) => {
      const efforts = new Map(statement.workPackages.map((item) => [item.id, item.personMonths]));
      return {
        cells: [...listPartnerCells(statement), ...group.map(({ id }) => efforts.get(id) ?? '0')],
      };
    });
    return {
      title: 'Person-months by partner',
      sheetName: `Person-months by partner${tableCount > 1 ? ` ${tableIndex + 1}` : ''}`,
      columns,
      rows: appendTotalRows(columns, rows, [
        null,
        'Total',
        ...group.map((item) => item.personMonths),
      ]),
    };
  });
}

function describeDeliverable({ kind, status }: Deliverable): string {
  return kind === 'milestone' && status === 'submitted'
    ? 'Achieved'
    : DELIVERABLE_STATUS_LABELS[status];
}

function buildDeliverableTable({ deliverables, submission }: PeriodReport): Table {
  const rows = deliverables.map((deliverable) => ({
    cells: [
      deliverable.number,
      deliverable.title,
      deliverable.workPackageNumber === null ? null : `WP${deliverable.workPackageNumber}`,
      deliverable.leadShortName,
      deliverable.dueDate,
      describeDeliverable(deliverable),
      deliverable.submissionDate,
    ],
  }));
  return {
    title: 'Deliverables and milestones',
    sheetName: 'Deliverables',
    note: `Those that are due in the period, with their status at the time of ${submission ? 'the submission' : 'this export'}.`,
    columns: [
      defineColumn('No.', 'text', 8),
      defineColumn('Title', 'text', 70),
      defineColumn('Work package', 'text', 14),
      defineColumn('Lead', 'text', 20),
      defineColumn('Due', 'date'),
      defineColumn('Status', 'text', 13),
      defineColumn('Done on', 'date'),
    ],
    rows:
      rows.length > 0 ? rows : [{ cells: [null, 'Nothing is due in this period.'], style: 'note' }],
  };
}

export function buildPeriodReportContent(
  source: PeriodSource,
  report: PeriodReport,
): DocumentContent {
  const { period, submission } = report;
  const facts = listPeriodFacts(source);
  if (submission) {
    facts.push(['Submitted by', submission.submittedByName]);
  }
  return {
    title: 'Period report',
    subject: `${source.project.acronym} · Period ${period.index}`,
    ...describePeriodStatus(source),
    facts,
    tables: [
      buildCostTable(report),
      buildContributionTable(report),
      buildPersonMonthTable(report),
      ...buildEffortTables(report),
      buildDeliverableTable(report),
    ],
    isLandscape: true,
    createdAt: source.now,
  };
}
