import { z } from 'zod';
import { decimalSchema, idSchema, timestampSchema } from '../../http/schemas';
import { deliverableSchema } from '../deliverables/schemas';
import { reportingPeriodSchema } from '../projects/schemas';
import { expectedTotalSchema, statementSummarySchema } from '../statements/schemas';

const submissionSchema = z.object({
  number: z.int().describe('Starts at 1'),
  submittedAt: timestampSchema,
  submittedByName: z.string(),
});
export type Submission = z.infer<typeof submissionSchema>;

export const periodReportSchema = z
  .object({
    period: reportingPeriodSchema,
    statements: z.array(statementSummarySchema),
    deliverables: z.array(deliverableSchema).describe('Those that are due in the period'),
    totalEur: decimalSchema.describe('The sum of all statements, ready or not'),
    readyTotalEur: decimalSchema.describe('The sum of the ready statements'),
    submission: submissionSchema.nullable(),
  })
  .meta({ id: 'PeriodReport' });
export type PeriodReport = z.infer<typeof periodReportSchema>;

export const periodParamsSchema = z.object({ periodId: idSchema });

export const submitInputSchema = z.object({
  expectedTotalEur: expectedTotalSchema,
  excludedOrgIds: z.array(idSchema).optional().describe('Partners that count as zero'),
});
export type SubmitInput = z.infer<typeof submitInputSchema>;
