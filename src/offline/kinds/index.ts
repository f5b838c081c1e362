import type { RecordKind } from '../recordKind';
import { timesheetKind } from './timesheetKind';

export const RECORD_KINDS: readonly RecordKind[] = [timesheetKind];
