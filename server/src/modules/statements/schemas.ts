import { PERSONNEL_COST_METHODS } from '@consorta/domain/personnelCostMethods';
import { mapCategories } from '@consorta/domain/statementFigures';
import { STATEMENT_STATUSES } from '@consorta/domain/statementRules';
import { MAX_COMMENT_LENGTH } from '@consorta/domain/textRules';
import { z } from 'zod';
import { createTextSchema, decimalSchema, idSchema, timestampSchema } from '../../http/schemas';
import { adjustmentSchema } from '../adjustments/schemas';
import { checkCountsSchema, complianceCheckSchema } from '../complianceChecks/schemas';
import { costItemRowSchema } from './costItemSchemas';
import { expectedTotalSchema, statementFiguresSchema } from './figureSchemas';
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
  adjustments: z.array(adjustmentSchema),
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

export const workPackageEffortSchema = z.object({
  id: idSchema,
  number: z.int(),
  title: z.string(),
  personMonths: decimalSchema,
});
export type WorkPackageEffort = z.infer<typeof workPackageEffortSchema>;

export const submissionSchema = z
  .object({
    number: z.int().describe('Starts at 1'),
    submittedAt: timestampSchema,
    submittedByName: z.string(),
    totalEur: decimalSchema.describe("In a statement, that partner's total"),
    reopening: z
      .object({ reason: z.string(), reopenedAt: timestampSchema, reopenedByName: z.string() })
      .nullable(),
  })
  .meta({ id: 'PeriodSubmission' });
export type Submission = z.infer<typeof submissionSchema>;

const commonFields = {
  projectId: idSchema,
  periodId: idSchema,
  orgId: idSchema,
  partnerNumber: z.int(),
  orgShortName: z.string(),
  orgLegalName: z.string(),
  pic: z.string().nullable(),
  status: z.enum(STATEMENT_STATUSES),
  comment: z.string().describe("The coordinator's, while the statement is returned"),
  submissionNumber: z.int().nullable().describe("Null when the figures are from today's records"),
  isLocked: z.boolean(),
  isSuperseded: z.boolean().describe('The submission was reopened'),
  isExcluded: z.boolean().describe('The period was submitted without this partner'),
  signature: signatureSchema.nullable().describe('Who marked the statement ready'),
  ...statementFiguresSchema.shape,
  periodCostsEur: decimalSchema.describe('A to E'),
  adjustmentFigures: statementFiguresSchema.describe('The adjustments to earlier periods'),
  totalEur: decimalSchema.describe('periodCostsEur plus the adjustments'),
  fundingRate: decimalSchema.describe('A ratio: "0.70"'),
  euContributionEur: decimalSchema,
  personnelCostMethod: z.enum(PERSONNEL_COST_METHODS),
  personMonths: decimalSchema,
  workPackages: z.array(workPackageEffortSchema).describe('Those with approved hours'),
  checkCounts: checkCountsSchema,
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
    checks: z.array(complianceCheckSchema).describe('The failed ones, the most severe first'),
    unapproved: unapprovedItemsSchema,
    submissions: z.array(submissionSchema),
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

export const submissionQuerySchema = z.object({
  submission: z.coerce
    .number()
    .pipe(z.int32().min(1))
    .optional()
    .describe('The number of a submission to read instead of the current state'),
});

export const markReadyInputSchema = z.object({ expectedTotalEur: expectedTotalSchema });

export const returnInputSchema = z.object({
  comment: createTextSchema({ maxLength: MAX_COMMENT_LENGTH }),
});
