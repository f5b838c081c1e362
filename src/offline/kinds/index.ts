import type { RecordKind } from '../recordKind';

export const RECORD_KINDS: readonly RecordKind[] = [];
