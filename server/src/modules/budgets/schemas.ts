import {
  BUDGET_DECIMAL_PLACES,
  validatePlannedCost,
  validatePlannedPersonMonths,
} from '@consorta/domain/budgetFigures';
import { MAX_WORK_PACKAGE_NUMBER } from '@consorta/domain/planRules';
import { mapCategories } from '@consorta/domain/statementFigures';
import { z } from 'zod';
import {
  applyRule,
  createDecimalSchema,
  decimalSchema,
  idSchema,
  projectParamsSchema,
  versionSchema,
} from '../../http/schemas';
import { statementFiguresSchema } from '../statements/figureSchemas';
import { workPackageSchema } from '../workPackages/schemas';

export const budgetParamsSchema = projectParamsSchema.extend({ orgId: idSchema });
export type BudgetKey = z.infer<typeof budgetParamsSchema>;

const plannedAmountSchema = createDecimalSchema(15, BUDGET_DECIMAL_PLACES);

export const budgetPlanInputSchema = z
  .object({
    costsEur: z.object(
      mapCategories(() => plannedAmountSchema.check(applyRule(validatePlannedCost))),
    ),
    workPackages: z
      .array(
        z.object({
          workPackageId: idSchema,
          personMonths: plannedAmountSchema.check(applyRule(validatePlannedPersonMonths)),
        }),
      )
      .max(MAX_WORK_PACKAGE_NUMBER)
      .describe('A work package that is left out has no planned person-months'),
    version: versionSchema,
  })
  .meta({ id: 'BudgetPlanInput' });
export type BudgetPlanInput = z.infer<typeof budgetPlanInputSchema>;

export const budgetPlanSchema = z
  .object({
    projectId: idSchema,
    orgId: idSchema,
    orgShortName: z.string(),
    costsEur: z.object(mapCategories(() => decimalSchema)),
    workPackages: z.array(z.object({ workPackageId: idSchema, personMonths: decimalSchema })),
    version: versionSchema.describe('0 until the plan is first saved'),
  })
  .meta({ id: 'BudgetPlan' });
export type BudgetPlan = z.infer<typeof budgetPlanSchema>;

const personMonthFields = {
  plannedPersonMonths: decimalSchema,
  actualPersonMonths: decimalSchema,
};

// Nothing here is finer than what the coordinator reads in a partner's statements.
const budgetSchema = z.object({
  planned: statementFiguresSchema,
  actual: statementFiguresSchema.describe('The sum of the statements, with their adjustments'),
  hasMissingRates: z.boolean().describe('Approved hours lack a rate, so `actual` is incomplete'),
  periods: z.array(z.object({ periodId: idSchema, actualEur: decimalSchema })),
  ...personMonthFields,
  workPackages: z.array(
    workPackageSchema
      .pick({ id: true, number: true, title: true, startMonth: true, endMonth: true })
      .extend(personMonthFields),
  ),
});
export type Budget = z.infer<typeof budgetSchema>;

export const partnerBudgetSchema = budgetSchema
  .extend({ scope: z.literal('partner'), orgId: idSchema, orgShortName: z.string() })
  .meta({ id: 'PartnerBudget' });
export type PartnerBudget = z.infer<typeof partnerBudgetSchema>;

export const consortiumBudgetSchema = budgetSchema
  .extend({
    scope: z.literal('consortium'),
    partners: z.array(
      z.object({
        orgId: idSchema,
        orgShortName: z.string(),
        plannedEur: decimalSchema,
        actualEur: decimalSchema,
      }),
    ),
  })
  .meta({ id: 'ConsortiumBudget' });
export type ConsortiumBudget = z.infer<typeof consortiumBudgetSchema>;
