import { BUDGET_DECIMAL_PLACES, calculatePlannedFigures } from '@consorta/domain/budgetFigures';
import { Fraction } from '@consorta/domain/fraction';
import { formatEuros, formatQuantity } from '@consorta/domain/numberFormat';
import { STATEMENT_CATEGORIES } from '@consorta/domain/statementFigures';
import { useWatch, type Control } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { ComputedValue } from '../../components/forms/ComputedValue';
import { FormDecimalField } from '../../components/forms/FormDecimalField';
import { Section } from '../../components/Section';
import type { Schema } from '../../lib/apiContract';
import { STATEMENT_LINES } from '../reports/statementLines';
import { budgetFormSchema, type BudgetFormOutput, type BudgetFormValues } from './budgetForm';

type Props = {
  control: Control<BudgetFormValues, unknown, BudgetFormOutput>;
};

function PlannedTotal({ control }: Props) {
  const costs = budgetFormSchema.shape.costsEur.safeParse(useWatch({ control, name: 'costsEur' }));
  const figures = costs.data && calculatePlannedFigures(costs.data);
  return (
    <ComputedValue
      label="Total budget"
      caption={
        figures
          ? `With ${formatEuros(figures.indirectEur)} of indirect costs`
          : 'With indirect costs'
      }
      value={figures && formatEuros(figures.totalEur)}
    />
  );
}

export function CostFields({ control }: Props) {
  return (
    <Section title="Costs" summary="Annex 2, whole project">
      {STATEMENT_CATEGORIES.map((category) => (
        <FormDecimalField
          key={category}
          control={control}
          name={`costsEur.${category}`}
          label={`${STATEMENT_LINES[category].code} ${STATEMENT_LINES[category].title}`}
          maxDecimalPlaces={BUDGET_DECIMAL_PLACES}
          suffix="EUR"
          placeholder="0"
          describeValue={(decimal) => `Read as ${formatEuros(decimal)}`}
        />
      ))}
      <PlannedTotal control={control} />
    </Section>
  );
}

function PersonMonthsTotal({ control }: Props) {
  const fieldTexts = useWatch({ control, name: 'personMonths' });
  const personMonths = budgetFormSchema.shape.personMonths.safeParse(fieldTexts).data;
  return (
    <ComputedValue
      label="Total effort"
      caption="Person-months"
      value={personMonths && formatQuantity(Fraction.sum(Object.values(personMonths)))}
    />
  );
}

export function PersonMonthFields({
  control,
  workPackages,
}: Props & { workPackages: readonly Schema<'WorkPackage'>[] }) {
  return (
    <Section title="Person-months" summary="Annex 1">
      {workPackages.map(({ id, number, title }) => (
        <FormDecimalField
          key={id}
          control={control}
          name={`personMonths.${id}`}
          label={`WP${number} ${title}`}
          maxDecimalPlaces={BUDGET_DECIMAL_PLACES}
          suffix="months"
          placeholder="0"
        />
      ))}
      {workPackages.length > 0 ? (
        <PersonMonthsTotal control={control} />
      ) : (
        <AppText variant="secondary" tone="muted">
          You can plan these once the coordinator has added the work packages.
        </AppText>
      )}
    </Section>
  );
}
