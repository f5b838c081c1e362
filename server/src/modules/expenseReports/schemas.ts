import { APPROVAL_STATUSES } from '@consorta/domain/approvalStatus';
import {
  EXPENSE_CATEGORIES,
  EXPENSE_DESCRIPTION_RULE,
  MAX_EXPENSE_ITEM_COUNT,
} from '@consorta/domain/expenseRules';
import { MAX_COMMENT_LENGTH } from '@consorta/domain/textRules';
import { z } from 'zod';
import { currencyAmountInputSchema } from '../../http/currencySchemas';
import {
  calendarDateSchema,
  createTextSchema,
  decimalSchema,
  idSchema,
  timestampSchema,
  versionSchema,
} from '../../http/schemas';
import { attachedFileSchema } from '../attachments/schemas';

export const reportParamsSchema = z.object({ reportId: idSchema });

const expenseCategorySchema = z.enum(EXPENSE_CATEGORIES, 'Choose a category.');

const expenseItemSchema = z
  .object({
    category: expenseCategorySchema,
    date: z.iso.date(),
    description: z.string(),
    amount: decimalSchema,
    currency: z.string(),
    fxRate: decimalSchema,
    attachmentId: idSchema.nullable(),
    attachment: z.union([attachedFileSchema, z.null()]),
  })
  .meta({ id: 'ExpenseItem' });
export type ExpenseItemValues = Omit<z.infer<typeof expenseItemSchema>, 'attachment'>;

export const expenseReportSchema = z
  .object({
    id: idSchema,
    tripId: idSchema,
    projectId: idSchema,
    filedBy: idSchema,
    filerName: z.string(),
    items: z.array(expenseItemSchema),
    totalEur: decimalSchema,
    status: z.enum(APPROVAL_STATUSES),
    comment: z.string().describe('Why it was returned'),
    submittedAt: timestampSchema.nullable(),
    reviewedAt: timestampSchema.nullable().describe('When it was approved or returned'),
    reviewedBy: idSchema.nullable(),
    reviewerName: z.string().nullable(),
    isSelfApproved: z.boolean(),
    isBlocked: z.boolean().describe('Whether the filer was removed from the trip'),
    version: versionSchema,
  })
  .meta({ id: 'ExpenseReport' });
export type ExpenseReport = z.infer<typeof expenseReportSchema>;

export const expenseReportDetailSchema = z
  .object({
    ...expenseReportSchema.shape,
    canApprove: z.boolean().describe('Whether the signed-in user can approve it now'),
  })
  .meta({ id: 'ExpenseReportDetail' });
export type ExpenseReportDetail = z.infer<typeof expenseReportDetailSchema>;

export const pendingReportSchema = z
  .object({
    id: idSchema,
    tripId: idSchema,
    filedBy: idSchema,
    filerName: z.string(),
    destination: z.string(),
    totalEur: decimalSchema,
    submittedAt: timestampSchema,
  })
  .meta({ id: 'PendingExpenseReport' });
export type PendingReport = z.infer<typeof pendingReportSchema>;

const expenseItemInputSchema = currencyAmountInputSchema
  .safeExtend({
    category: expenseCategorySchema,
    date: calendarDateSchema,
    description: createTextSchema(EXPENSE_DESCRIPTION_RULE).optional(),
    attachmentId: idSchema.nullish(),
  })
  .meta({ id: 'ExpenseItemInput' });
export type ExpenseItemInput = z.infer<typeof expenseItemInputSchema>;

const itemListSchema = z
  .array(expenseItemInputSchema)
  .max(MAX_EXPENSE_ITEM_COUNT, `A report can have at most ${MAX_EXPENSE_ITEM_COUNT} items.`);

export const reportInputSchema = z
  .object({ id: idSchema.optional(), items: itemListSchema })
  .meta({ id: 'ExpenseReportInput' });
export type ReportInput = z.infer<typeof reportInputSchema>;

export const reportVersionSchema = z.object({ version: versionSchema });

export const reportUpdateSchema = reportVersionSchema
  .extend({ items: itemListSchema })
  .meta({ id: 'ExpenseReportUpdate' });
export type ReportUpdate = z.infer<typeof reportUpdateSchema>;

export const reportReturnSchema = reportVersionSchema.extend({
  comment: createTextSchema({ maxLength: MAX_COMMENT_LENGTH }),
});
export type ReportReturn = z.infer<typeof reportReturnSchema>;
