import { Fraction } from '@consorta/domain/fraction';
import { formatCount, formatEuros } from '@consorta/domain/numberFormat';
import { STATUSES, type StatusAppearance } from '../../components/statuses';
import type { Schema } from '../../lib/apiContract';

type Statement = Schema<'StatementResponse'>;

const EXCLUDED_STATUS: StatusAppearance = {
  label: 'Left out',
  icon: 'remove-circle',
  tone: 'neutral',
};

export const SUPERSEDED_STATUS: StatusAppearance = {
  label: 'Earlier version',
  icon: 'archive',
  tone: 'neutral',
};

export function getStatementStatus(statement: Statement): StatusAppearance {
  const { status, isLocked, isExcluded, isSuperseded } = statement;
  if (isExcluded) {
    return EXCLUDED_STATUS;
  }
  if (isSuperseded) {
    return SUPERSEDED_STATUS;
  }
  return isLocked ? STATUSES.locked : STATUSES[status];
}

/** "+€12.00" or "-€12.00". */
export function formatSignedEuros(amount: string): string {
  return `${Fraction.from(amount).isGreaterThan(0) ? '+' : ''}${formatEuros(amount)}`;
}

/** "Period 1". */
export function getPeriodName(project: Schema<'Project'>, periodId: string): string {
  const period = project.periods.find(({ id }) => id === periodId);
  return period ? `Period ${period.index}` : 'This period';
}

/** "GRIDX · Period 1 · Nordvik Energy". */
export function describeStatement(project: Schema<'Project'>, statement: Statement): string {
  const periodName = getPeriodName(project, statement.periodId);
  return `${project.acronym} · ${periodName} · ${statement.orgShortName}`;
}

/** "2 timesheets and 1 expense report", or an empty string when everything is approved. */
export function describeUnapprovedItems(statements: readonly Statement[]): string {
  let timesheetCount = 0;
  let reportCount = 0;
  for (const statement of statements) {
    if (statement.audience === 'partner') {
      timesheetCount += statement.unapproved.timesheets.count;
      reportCount += statement.unapproved.expenseReports.count;
    } else {
      timesheetCount += statement.unapprovedTimesheetCount;
      reportCount += statement.unapprovedExpenseReportCount;
    }
  }
  return [
    timesheetCount > 0 && formatCount(timesheetCount, 'timesheet'),
    reportCount > 0 && formatCount(reportCount, 'expense report'),
  ]
    .filter(Boolean)
    .join(' and ');
}
