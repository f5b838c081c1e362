import { z } from 'zod';
import { idSchema } from '../../http/schemas';

/** From the most to the least pressing. */
export const TASK_URGENCIES = ['overdue', 'attention', 'normal'] as const;

const taskTargetSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.enum(['newWorkPackage', 'newDeliverable', 'invitePartner', 'team', 'approvals']),
    }),
    z.object({ type: z.literal('timesheet'), month: z.string().describe('YYYY-MM') }),
    z.object({ type: z.literal('personnelRates'), year: z.int() }),
    z.object({ type: z.literal('statement'), periodId: idSchema, orgId: idSchema }),
    z.object({ type: z.literal('periodReport'), periodId: idSchema }),
    z.object({ type: z.literal('deliverable'), deliverableId: idSchema }),
    z.object({ type: z.literal('expenseReport'), tripId: idSchema }),
    z.object({ type: z.literal('expenseReview'), reportId: idSchema }),
  ])
  .meta({ id: 'TaskTarget' });

export const taskSchema = z
  .object({
    id: z.string().describe('Stays the same for as long as the task is open'),
    projectId: idSchema,
    title: z.string(),
    detail: z.string(),
    urgency: z.enum(TASK_URGENCIES),
    target: taskTargetSchema,
  })
  .meta({ id: 'Task' });
export type Task = z.infer<typeof taskSchema>;
