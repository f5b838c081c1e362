import { formatEuros } from '@consorta/domain/numberFormat';
import { calculateDailyRate } from '@consorta/domain/personnelCost';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { AppButton } from '../../components/AppButton';
import { ListCard } from '../../components/Card';
import { ComputedValue } from '../../components/forms/ComputedValue';
import { FormSheet } from '../../components/forms/FormSheet';
import { OutdatedRecordNotice } from '../../components/forms/OutdatedRecordNotice';
import { useAppForm } from '../../components/forms/useAppForm';
import { ListRow } from '../../components/ListRow';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useDeletePersonnelRate, useSetPersonnelRate } from '../../hooks/personnelRates';
import type { Schema } from '../../lib/apiContract';
import { showSuccess } from '../../store/snackbarStore';
import { getPersonName } from '../people/PersonRow';
import { PersonnelCostField } from './PersonnelCostField';
import { costSchema } from './personnelForms';

const annualCostSchema = z.object({ annualCostEur: costSchema });

type MemberRate = Schema<'MemberRate'>;

type Props = {
  /** The version that saving builds on. */
  member: MemberRate;
  latestMember: MemberRate | undefined;
  year: number;
  onReload(member: MemberRate): void;
  onOpenDetails(): void;
  onClose(): void;
};

export function AnnualCostSheet(props: Props) {
  const { member, latestMember, year, onReload, onOpenDetails, onClose } = props;
  const name = getPersonName(member);
  const rateUpdate = useSetPersonnelRate(member, year);
  const rateDeletion = useDeletePersonnelRate(member, year);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const form = useAppForm({
    schema: annualCostSchema,
    defaultValues: { annualCostEur: member.rate?.annualCostEur ?? '' },
    onSubmit: ({ annualCostEur }) => rateUpdate.mutateAsync(annualCostEur),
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
      <OutdatedRecordNotice form={form} edited={member} latest={latestMember} onReload={onReload} />
      <PersonnelCostField
        control={form.control}
        name="annualCostEur"
        label="Annual personnel costs"
      />
      <ComputedValue
        label="Daily rate"
        caption={`Annual costs ÷ ${member.dayCap}`}
        value={input && formatEuros(calculateDailyRate(input.annualCostEur, member.dayCap))}
      />
      {!form.isDirty && (
        <ListCard>
          <ListRow
            title="Contracts and costs"
            subtitle="Part time, parental leave, or costs by month"
            onPress={onOpenDetails}
          />
        </ListCard>
      )}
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
