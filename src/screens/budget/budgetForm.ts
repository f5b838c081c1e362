import {
  BUDGET_DECIMAL_PLACES,
  validatePlannedCost,
  validatePlannedPersonMonths,
} from '@consorta/domain/budgetFigures';
import { Fraction } from '@consorta/domain/fraction';
import { mapCategories } from '@consorta/domain/statementFigures';
import { z } from 'zod';
import type { Schema } from '../../lib/apiContract';
import { applyRule, createDecimalSchema } from '../../lib/formSchemas';
import { isNonZero } from './budgetLabels';

/** An empty field plans nothing. */
function createAmountSchema(validate: (decimal: string) => string | undefined) {
  return z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(createDecimalSchema(BUDGET_DECIMAL_PLACES))
    .pipe(z.string().check(applyRule(validate)));
}

export const budgetFormSchema = z.object({
  costsEur: z.object(mapCategories(() => createAmountSchema(validatePlannedCost))),
  /** By work package ID. */
  personMonths: z.record(z.string(), createAmountSchema(validatePlannedPersonMonths)),
});

export type BudgetFormValues = z.input<typeof budgetFormSchema>;
export type BudgetFormOutput = z.output<typeof budgetFormSchema>;

function getPlannedPersonMonths(plan: Schema<'BudgetPlan'>, workPackageId: string): string {
  return plan.workPackages.find((row) => row.workPackageId === workPackageId)?.personMonths ?? '0';
}

function toFieldText(decimal: string): string {
  return isNonZero(decimal) ? Fraction.from(decimal).toDecimalString(BUDGET_DECIMAL_PLACES) : '';
}

export function getBudgetFormValues(
  plan: Schema<'BudgetPlan'>,
  workPackages: readonly Schema<'WorkPackage'>[],
): BudgetFormValues {
  return {
    costsEur: mapCategories((category) => toFieldText(plan.costsEur[category])),
    personMonths: Object.fromEntries(
      workPackages.map(({ id }) => [id, toFieldText(getPlannedPersonMonths(plan, id))]),
    ),
  };
}

/** Follows the current `workPackages`: one that the form has no field for keeps its planned value. */
export function toBudgetPlanInput(
  { costsEur, personMonths }: BudgetFormOutput,
  plan: Schema<'BudgetPlan'>,
  workPackages: readonly Schema<'WorkPackage'>[],
) {
  return {
    costsEur,
    workPackages: workPackages.map(({ id }) => ({
      workPackageId: id,
      personMonths: personMonths[id] ?? getPlannedPersonMonths(plan, id),
    })),
  };
}
