import type { RecordKind } from '../recordKind';
import { expenseReportKind } from './expenseReportKind';
import { supportReplyKind, supportRequestKind } from './supportKinds';
import { timesheetKind } from './timesheetKind';

export const RECORD_KINDS: readonly RecordKind[] = [
  expenseReportKind,
  supportReplyKind,
  supportRequestKind,
  timesheetKind,
];
