import {
  ADJUSTMENT_ORIGINS,
  EXPLANATION_RULE,
  MAX_ADJUSTMENT_DIGITS,
  MAX_EVIDENCE_COUNT,
  validateAdjustmentAmounts,
} from '@consorta/domain/adjustmentRules';
import { mapCategories } from '@consorta/domain/statementFigures';
import { z } from 'zod';
import {
  applyRule,
  createListSchema,
  createTextSchema,
  idSchema,
  versionSchema,
} from '../../http/schemas';
import { attachedFileSchema } from '../attachments/schemas';
import { complianceCheckSchema } from '../complianceChecks/schemas';
import {
  createSignedEuroSchema,
  expectedTotalSchema,
  statementFiguresSchema,
} from '../statements/figureSchemas';

export const adjustmentSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    orgId: idSchema,
    periodId: idSchema.describe('The period in which it is claimed'),
    adjustedPeriodId: idSchema.describe('The earlier period that it corrects'),
    adjustedPeriodIndex: z.int(),
    origin: z.enum(ADJUSTMENT_ORIGINS),
    figures: statementFiguresSchema,
    explanation: z.string(),
    attachmentIds: z.array(idSchema),
    attachments: z.array(attachedFileSchema).describe('The evidence'),
    isVoid: z.boolean().describe('An earlier period was reopened, so this counts nowhere'),
    version: versionSchema,
  })
  .meta({ id: 'CostAdjustment' });
export type CostAdjustment = z.infer<typeof adjustmentSchema>;

const proposalSchema = z
  .object({
    adjustedPeriodId: idSchema,
    adjustedPeriodIndex: z.int(),
    claimed: statementFiguresSchema.describe('The submitted figures plus accepted proposals'),
    recalculated: statementFiguresSchema.describe("From today's records"),
    figures: statementFiguresSchema.describe('recalculated minus claimed'),
    blockingCheck: z
      .union([complianceCheckSchema, z.null()])
      .describe('The first that the recalculation fails. It prevents acceptance'),
  })
  .meta({ id: 'AdjustmentProposal' });
export type AdjustmentProposal = z.infer<typeof proposalSchema>;

export const adjustmentListSchema = createListSchema(adjustmentSchema)
  .extend({
    proposals: z.array(proposalSchema).describe('Offered in the next period to be submitted'),
  })
  .meta({ id: 'CostAdjustmentList' });
export type AdjustmentList = z.infer<typeof adjustmentListSchema>;

const amountsSchema = z
  .strictObject(mapCategories(() => createSignedEuroSchema(MAX_ADJUSTMENT_DIGITS)))
  .partial()
  .check(applyRule(validateAdjustmentAmounts))
  .describe('Signed euro amounts. An omitted category is zero');

const justificationSchema = z.object({
  explanation: createTextSchema(EXPLANATION_RULE),
  attachmentIds: z
    .array(idSchema)
    .max(MAX_EVIDENCE_COUNT, `Attach at most ${MAX_EVIDENCE_COUNT} files.`)
    .refine((ids) => new Set(ids).size === ids.length, 'Attach each file once.')
    .optional(),
});

export const adjustmentInputSchema = justificationSchema
  .extend({ adjustedPeriodId: idSchema, amounts: amountsSchema })
  .meta({ id: 'CostAdjustmentInput' });
export type AdjustmentInput = z.infer<typeof adjustmentInputSchema>;

export const acceptanceInputSchema = justificationSchema.extend({
  adjustedPeriodId: idSchema,
  expectedTotalEur: expectedTotalSchema,
});
export type AcceptanceInput = z.infer<typeof acceptanceInputSchema>;

export const adjustmentUpdateSchema = justificationSchema.extend({
  amounts: amountsSchema.optional().describe('Refused for an accepted proposal'),
  version: versionSchema,
});
export type AdjustmentUpdate = z.infer<typeof adjustmentUpdateSchema>;

export const adjustmentParamsSchema = z.object({ adjustmentId: idSchema });
