import { z } from 'zod';
import { createListSchema, timestampSchema } from '../../http/schemas';

const MAX_RECORD_ID_LENGTH = 100;

export const historyQuerySchema = z.object({
  recordType: z
    .enum(['timesheet', 'expenseReport', 'costItem', 'pay', 'statement', 'period'])
    .meta({ id: 'HistoryRecordType' }),
  recordId: z
    .string()
    .max(MAX_RECORD_ID_LENGTH)
    .describe(
      'timesheet: projectId/userId/YYYY-MM. pay: orgId/userId. statement: periodId/orgId. Otherwise the ID',
    ),
  cursor: z
    .string()
    .regex(/^\d{1,18}$/, 'This is not a valid page.')
    .optional(),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

const historyChangeSchema = z
  .object({ label: z.string(), oldValue: z.string().nullable(), newValue: z.string().nullable() })
  .meta({ id: 'HistoryChange' });
export type HistoryChange = z.infer<typeof historyChangeSchema>;

const historyEntrySchema = z
  .object({
    id: z.string(),
    occurredAt: timestampSchema,
    actorName: z.string().describe("Outside the user's organisation, never a person's name"),
    kind: z.enum(['created', 'changed', 'deleted', 'submitted', 'approved', 'returned']),
    title: z.string(),
    comment: z.string().nullable(),
    saveCount: z.int().describe('How many consecutive saves the entry combines'),
    changes: z.array(historyChangeSchema),
  })
  .meta({ id: 'HistoryEntry' });
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const historyPageSchema = createListSchema(historyEntrySchema)
  .extend({ recordName: z.string(), nextCursor: z.string().nullable() })
  .meta({ id: 'HistoryPage' });
export type HistoryPage = z.infer<typeof historyPageSchema>;
