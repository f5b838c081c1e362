import type { RecordKind } from '../recordKind';
import { expenseReportKind } from './expenseReportKind';
import { timesheetKind } from './timesheetKind';

export const RECORD_KINDS: readonly RecordKind[] = [expenseReportKind, timesheetKind];
