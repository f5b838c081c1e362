import type { DateOrder } from '@consorta/domain/importRules';
import type { RequestContext } from '../../http/context';
import type { Field, TableLayout } from './reading/columns';
import type { Table } from './reading/table';
import type { ImportChange } from './schemas';
import type { Template } from './templates';

export interface ImportPlan {
  changes: ImportChange[];
  warning?: string;
  /** Call it only in the transaction that locked and read the plan's records. */
  applyChanges(): Promise<void>;
}

/** One kind of import, for a user who is authorised to run it. */
export interface Importer {
  layout: TableLayout;
  /** The field whose day and month order may be ambiguous. */
  dateField: Field;
  createTemplate(context: RequestContext): Promise<Template>;
  /** Reports problems to `table`. With `shouldLock`, takes the write locks before it reads. */
  createPlan(
    context: RequestContext,
    table: Table,
    options: { dateOrder: DateOrder; shouldLock: boolean },
  ): Promise<ImportPlan>;
}
