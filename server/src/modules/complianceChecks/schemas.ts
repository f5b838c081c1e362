import { CHECK_CODES, CHECK_SEVERITIES } from '@consorta/domain/complianceChecks';
import { z } from 'zod';
import { idSchema } from '../../http/schemas';

const targetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('personCosts'), userId: idSchema, year: z.int() }),
  z.object({ type: z.literal('timesheet'), userId: idSchema, month: z.string() }),
  z.object({ type: z.literal('timesheets') }),
  z.object({ type: z.literal('trip'), tripId: idSchema }),
  z.object({ type: z.literal('expenseReport'), reportId: idSchema }),
  z.object({ type: z.literal('costItem'), costItemId: idSchema }),
  z.object({ type: z.literal('budget') }),
]);
export type CheckTarget = z.infer<typeof targetSchema>;

const findingSchema = z.object({
  title: z.string(),
  detail: z.string(),
  target: targetSchema.optional().describe('Where to fix it'),
});
export type Finding = z.infer<typeof findingSchema>;

/** Names people and amounts: only for the administrators of the statement's organisation. */
export const complianceCheckSchema = z
  .object({
    code: z.enum(CHECK_CODES),
    severity: z.enum(CHECK_SEVERITIES),
    title: z.string().describe('What is wrong'),
    summary: z.string().describe('By how much'),
    findings: z.array(findingSchema),
  })
  .meta({ id: 'ComplianceCheck' });
export type ComplianceCheck = z.infer<typeof complianceCheckSchema>;

export const checkCountsSchema = z
  .object({ blocking: z.int(), warning: z.int(), note: z.int() })
  .describe('The failed checks of each severity');
export type CheckCounts = z.infer<typeof checkCountsSchema>;
