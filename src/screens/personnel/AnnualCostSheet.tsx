import { AMOUNT_DECIMAL_PLACES, EURO } from '@consorta/domain/currency';
import { formatEuros } from '@consorta/domain/numberFormat';
import {
  calculateDailyRate,
  DAYS_PER_YEAR,
  validateAnnualCost,
} from '@consorta/domain/personnelCost';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { AppButton } from '../../components/AppButton';
import { ComputedValue } from '../../components/forms/ComputedValue';
import { FormDecimalField } from '../../components/forms/FormDecimalField';
import { FormSheet } from '../../components/forms/FormSheet';
import { useAppForm } from '../../components/forms/useAppForm';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useDeletePersonnelRate, useSetPersonnelRate } from '../../hooks/personnelRates';
import type { Schema } from '../../lib/apiContract';
import { applyRule, createDecimalSchema } from '../../lib/formSchemas';
import { showSuccess } from '../../store/snackbarStore';
import { getMemberName } from './MemberRateRow';

const annualCostSchema = z.object({
  annualCostEur: createDecimalSchema(AMOUNT_DECIMAL_PLACES).check(applyRule(validateAnnualCost)),
});

type Props = {
  member: Schema<'MemberRate'>;
  year: number;
  onClose(): void;
};

export function AnnualCostSheet({ member, year, onClose }: Props) {
  const name = getMemberName(member);
  const rateUpdate = useSetPersonnelRate(member.userId, year);
  const rateDeletion = useDeletePersonnelRate(member.userId, year);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const form = useAppForm({
    schema: annualCostSchema,
    defaultValues: { annualCostEur: member.rate?.annualCostEur ?? '' },
    onSubmit: rateUpdate.mutateAsync,
    onSuccess() {
      showSuccess(`The rate for ${year} was saved`);
      onClose();
    },
  });
  const { data: input } = annualCostSchema.safeParse(useWatch({ control: form.control }));

  async function removeRate() {
    await rateDeletion.mutateAsync();
    showSuccess(`The rate for ${year} was removed`);
    onClose();
  }

  if (isConfirmingRemoval) {
    return (
      <ConfirmationSheet
        title={`Remove the rate for ${year}?`}
        message={`Open statements with hours by ${name} in ${year} cannot be marked ready until you enter a new rate. Submitted periods do not change.`}
        confirmLabel="Remove rate"
        variant="danger"
        onConfirm={removeRate}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    );
  }

  return (
    <FormSheet form={form} title={`${name}, ${year}`} submitLabel="Save rate" onClose={onClose}>
      <FormDecimalField
        control={form.control}
        name="annualCostEur"
        label="Annual personnel costs"
        hint="Gross salary plus the employer’s social security contributions."
        placeholder="0.00"
        suffix={EURO}
        maxDecimalPlaces={AMOUNT_DECIMAL_PLACES}
        describeValue={(annualCostEur) => `Read as ${formatEuros(annualCostEur)}`}
      />
      <ComputedValue
        label="Daily rate"
        caption={`Annual costs ÷ ${DAYS_PER_YEAR}`}
        value={input && formatEuros(calculateDailyRate(input.annualCostEur))}
      />
      {member.rate && (
        <AppButton
          label="Remove rate"
          variant="dangerText"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
    </FormSheet>
  );
}
