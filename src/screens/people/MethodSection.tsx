import { formatCount, formatEuros } from '@consorta/domain/numberFormat';
import {
  PERSONNEL_COST_METHODS,
  type PersonnelCostMethod,
} from '@consorta/domain/personnelCostMethods';
import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { SelectableRow } from '../../components/SelectableRow';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { SectionFallback } from '../../components/states/QueryFallback';
import { useMethodComparison, useUpdatePartner } from '../../hooks/partners';
import type { Schema } from '../../lib/apiContract';
import { showSuccess } from '../../store/snackbarStore';
import { METHOD_LABELS } from '../personnel/personnelLabels';
import { FigureRow } from '../reports/FigureRow';

type Props = {
  projectId: string;
  partner: Schema<'Partner'>;
};

function describeResult({
  hasMissingRates,
  entriesToSplitCount,
}: Schema<'MethodComparison'>['annual']) {
  if (hasMissingRates) {
    return { title: 'Incomplete: some hours have no rate', value: '' };
  }
  const entries = formatCount(entriesToSplitCount, 'cost entry', 'cost entries');
  return entriesToSplitCount > 0 ? { title: `After splitting ${entries}`, value: '' } : undefined;
}

function MethodResults({ projectId, partner }: Props) {
  const comparisonQuery = useMethodComparison(projectId, partner.orgId);
  if (!comparisonQuery.data) {
    return <SectionFallback queries={[comparisonQuery]} />;
  }
  if (comparisonQuery.data.length === 0) {
    return (
      <AppText variant="secondary" tone="muted">
        Once timesheets are approved, you can compare the results of both methods here.
      </AppText>
    );
  }
  return comparisonQuery.data.map((comparison) => (
    <Section
      key={comparison.periodId}
      title={`Period ${comparison.periodIndex}`}
      summary="From today’s records"
    >
      <ListCard>
        {PERSONNEL_COST_METHODS.map((method) => (
          <FigureRow
            key={method}
            variant={method === partner.personnelCostMethod ? 'subtotal' : 'line'}
            title={METHOD_LABELS[method].title}
            value={formatEuros(comparison[method].personnelEur)}
            detail={describeResult(comparison[method])}
          />
        ))}
      </ListCard>
    </Section>
  ));
}

/** For the partner's own administrators. */
export function MethodSection({ projectId, partner }: Props) {
  const update = useUpdatePartner(projectId, partner);
  const [chosenMethod, setChosenMethod] = useState<PersonnelCostMethod>();

  async function saveMethod() {
    await update.mutateAsync({ personnelCostMethod: chosenMethod });
    showSuccess('The method was changed');
  }

  return (
    <Section title="Personnel cost method">
      {partner.isMethodFixed && (
        <Notice tone="neutral" title="Fixed since your first submitted period" />
      )}
      <ListCard>
        {PERSONNEL_COST_METHODS.map((method) => {
          const isSelected = method === partner.personnelCostMethod;
          return (
            <SelectableRow
              key={method}
              role="radio"
              title={METHOD_LABELS[method].title}
              subtitle={METHOD_LABELS[method].description}
              isSelected={isSelected}
              isDisabled={partner.isMethodFixed && !isSelected}
              onPress={() => setChosenMethod(isSelected ? undefined : method)}
            />
          );
        })}
      </ListCard>
      <MethodResults projectId={projectId} partner={partner} />
      {chosenMethod && (
        <ConfirmationSheet
          title={`Calculate ${METHOD_LABELS[chosenMethod].title.toLowerCase()}?`}
          message="Your personnel costs in this project are recalculated, and a ready statement goes back to draft. The method is fixed once a period is submitted with your statement."
          confirmLabel="Change method"
          onConfirm={saveMethod}
          onClose={() => setChosenMethod(undefined)}
        />
      )}
    </Section>
  );
}
