import { mapCategories } from '@consorta/domain/statementFigures';
import { STATEMENT_STATUSES } from '@consorta/domain/statementRules';
import { MAX_COMMENT_LENGTH } from '@consorta/domain/textRules';
import { z } from 'zod';
import {
  createDecimalSchema,
  createTextSchema,
  decimalSchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas';
import { costItemRowSchema } from './costItemSchemas';
import { personnelRowSchema } from './personnelSchemas';

const expenseReportRowSchema = z
  .object({
    id: idSchema,
    tripId: idSchema,
    displayName: z.string(),
    destination: z.string(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    attachmentIds: z.array(idSchema).describe('The receipts'),
    amountEur: decimalSchema,
  })
  .meta({ id: 'StatementExpenseReportRow' });
export type ExpenseReportRow = z.infer<typeof expenseReportRowSchema>;

const breakdownSchema = z.object({
  personnel: z.array(personnelRowSchema),
  expenseReports: z.array(expenseReportRowSchema),
  costItems: z.array(costItemRowSchema),
  roundingEur: z
    .object(mapCategories(() => decimalSchema))
    .describe("For each category, its total minus the sum of its rows' amountEur"),
});
export type Breakdown = z.infer<typeof breakdownSchema>;

const unapprovedItemsSchema = z.object({
  timesheets: z.object({
    count: z.int(),
    hours: decimalSchema,
    valueEur: decimalSchema.describe('Of the hours that have a rate'),
    hoursWithoutRate: decimalSchema,
  }),
  expenseReports: z.object({ count: z.int(), valueEur: decimalSchema }),
});
export type UnapprovedItems = z.infer<typeof unapprovedItemsSchema>;

const signatureSchema = z.object({
  snapshotNumber: z.int(),
  signedAt: timestampSchema,
  signedByName: z.string(),
});
export type Signature = z.infer<typeof signatureSchema>;

const commonFields = {
  projectId: idSchema,
  periodId: idSchema,
  orgId: idSchema,
  partnerNumber: z.int(),
  orgShortName: z.string(),
  orgLegalName: z.string(),
  status: z.enum(STATEMENT_STATUSES),
  comment: z.string().describe("The coordinator's, while the statement is returned"),
  isLocked: z.boolean(),
  isExcluded: z.boolean().describe('The period was submitted without this partner'),
  signature: signatureSchema.nullable().describe('Who marked the statement ready'),
  personnelEur: decimalSchema.describe('A'),
  subcontractingEur: decimalSchema.describe('B'),
  travelEur: decimalSchema.describe('C.1'),
  equipmentEur: decimalSchema.describe('C.2'),
  otherGoodsEur: decimalSchema.describe('C.3'),
  otherEur: decimalSchema.describe('C.2 + C.3'),
  otherCategoryEur: decimalSchema.describe('D'),
  directEur: decimalSchema.describe('A to D'),
  indirectBaseEur: decimalSchema.describe('A + C.1 + C.2 + C.3'),
  indirectEur: decimalSchema.describe('E'),
  totalEur: decimalSchema,
  personMonths: decimalSchema,
  hasMissingRates: z
    .boolean()
    .describe('Approved hours lack a rate, so the figures are incomplete'),
};

/** For the administrators of the statement's organisation. */
export const financialStatementSchema = z
  .object({
    audience: z.literal('partner'),
    ...commonFields,
    invalidationReason: z.string().nullable().describe('Why a ready statement is a draft again'),
    breakdown: breakdownSchema,
    unapproved: unapprovedItemsSchema,
  })
  .meta({ id: 'FinancialStatement' });
export type FinancialStatement = z.infer<typeof financialStatementSchema>;

/** For the coordinator: nothing about individual people or costs. */
export const statementSummarySchema = z
  .object({
    audience: z.literal('coordinator'),
    ...commonFields,
    unapprovedTimesheetCount: z.int(),
    unapprovedExpenseReportCount: z.int(),
  })
  .meta({ id: 'StatementSummary' });
export type StatementSummary = z.infer<typeof statementSummarySchema>;

export const statementResponseSchema = z
  .discriminatedUnion('audience', [financialStatementSchema, statementSummarySchema])
  .meta({ id: 'StatementResponse' });
export type StatementResponse = z.infer<typeof statementResponseSchema>;

export const statementParamsSchema = z.object({ periodId: idSchema, orgId: idSchema });
export type StatementKey = z.infer<typeof statementParamsSchema>;

export const expectedTotalSchema = createDecimalSchema(30, 2).describe(
  'The total that the user saw',
);

export const markReadyInputSchema = z.object({ expectedTotalEur: expectedTotalSchema });

export const returnInputSchema = z.object({
  comment: createTextSchema({ maxLength: MAX_COMMENT_LENGTH }),
});
