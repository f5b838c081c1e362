import { MAX_COMMENT_LENGTH } from '@consorta/domain/textRules';
import { z } from 'zod';
import { createTextSchema, decimalSchema, idSchema } from '../../http/schemas';
import { deliverableSchema } from '../deliverables/schemas';
import { reportingPeriodSchema } from '../projects/schemas';
import { expectedTotalSchema } from '../statements/figureSchemas';
import {
  statementSummarySchema,
  submissionSchema,
  workPackageEffortSchema,
} from '../statements/schemas';

export const periodReportSchema = z
  .object({
    period: reportingPeriodSchema,
    statements: z.array(statementSummarySchema),
    associatedPartners: z
      .array(z.object({ orgId: idSchema, partnerNumber: z.int(), orgShortName: z.string() }))
      .describe('They file no statement'),
    deliverables: z.array(deliverableSchema).describe('Those that are due in the period'),
    totalEur: decimalSchema.describe('The sum of all statements, ready or not'),
    readyTotalEur: decimalSchema.describe('The sum of the ready statements'),
    adjustmentsEur: decimalSchema.describe('The part of totalEur that corrects earlier periods'),
    euContributionEur: decimalSchema.describe('Of all statements'),
    personMonths: decimalSchema,
    workPackages: z.array(workPackageEffortSchema),
    submission: z
      .union([submissionSchema, z.null()])
      .describe("The one shown. Null when the figures are from today's records"),
    submissions: z.array(submissionSchema),
  })
  .meta({ id: 'PeriodReport' });
export type PeriodReport = z.infer<typeof periodReportSchema>;

export const submitInputSchema = z.object({
  expectedTotalEur: expectedTotalSchema,
  excludedOrgIds: z.array(idSchema).optional().describe('Partners that count as zero'),
});
export type SubmitInput = z.infer<typeof submitInputSchema>;

export const reopenInputSchema = z.object({
  reason: createTextSchema({ maxLength: MAX_COMMENT_LENGTH }),
});
