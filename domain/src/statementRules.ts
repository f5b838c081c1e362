export const STATEMENT_STATUSES = ['draft', 'ready', 'returned'] as const;
export type StatementStatus = (typeof STATEMENT_STATUSES)[number];

export function canMarkStatementReady(status: StatementStatus): boolean {
  return status !== 'ready';
}

export function canReturnStatement(status: StatementStatus): boolean {
  return status === 'ready';
}

/** Periods are submitted in order. Returns the first earlier period that is not submitted. */
export function findEarlierOpenPeriod<Period extends { index: number; status: string }>(
  periods: readonly Period[],
  periodIndex: number,
): Period | undefined {
  return periods.find((period) => period.index < periodIndex && period.status !== 'submitted');
}

/** Only this period can be reopened. `periods` are in the order of their index. */
export function findLatestSubmittedPeriod<Period extends { status: string }>(
  periods: readonly Period[],
): Period | undefined {
  return periods.filter((period) => period.status === 'submitted').at(-1);
}
