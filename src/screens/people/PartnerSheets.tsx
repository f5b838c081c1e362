import {
  PARTNER_KINDS,
  PIC_LENGTH,
  validateFundingRate,
  validatePartnerNumber,
  validatePic,
} from '@consorta/domain/partnerRules';
import { convertToPercentage } from '@consorta/domain/ratio';
import { useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormChipField } from '../../components/forms/FormChipField';
import { FormPercentageField } from '../../components/forms/FormPercentageField';
import { FormSheet } from '../../components/forms/FormSheet';
import { FormTextField } from '../../components/forms/FormTextField';
import { OutdatedRecordNotice } from '../../components/forms/OutdatedRecordNotice';
import { useAppForm } from '../../components/forms/useAppForm';
import { useUpdatePartner } from '../../hooks/partners';
import type { Schema } from '../../lib/apiContract';
import { applyRule, integerSchema, percentageSchema } from '../../lib/formSchemas';
import { showSuccess } from '../../store/snackbarStore';

export const PARTNER_KIND_LABELS = { beneficiary: 'Beneficiary', associated: 'Associated partner' };

const KIND_OPTIONS = PARTNER_KINDS.map((value) => ({ value, label: PARTNER_KIND_LABELS[value] }));

const grantTermsSchema = z.object({
  number: integerSchema.check(applyRule(validatePartnerNumber)),
  kind: z.enum(PARTNER_KINDS),
  fundingRate: percentageSchema.check(applyRule(validateFundingRate)),
});

const picSchema = z.object({
  pic: z
    .string()
    .transform((text) => text.replace(/\s/g, '') || null)
    .check(applyRule((pic: string | null) => (pic === null ? undefined : validatePic(pic)))),
});

type Partner = Schema<'Partner'>;

type Props = {
  projectId: string;
  partner: Partner;
  onClose(): void;
};

/** Saves against the version that filled the form. `outdatedNotice` offers to load a newer one. */
function usePartnerForm<Values extends FieldValues, Output extends Schema<'PartnerChanges'>>(
  { projectId, partner, onClose }: Props,
  schema: z.ZodType<Output, Values>,
  toFormValues: (partner: Partner) => DefaultValues<Values>,
) {
  const [edited, setEdited] = useState(partner);
  const update = useUpdatePartner(projectId, edited);
  const form = useAppForm({
    schema,
    defaultValues: toFormValues(edited),
    onSubmit: update.mutateAsync,
    onSuccess() {
      showSuccess('The partner’s details were saved');
      onClose();
    },
  });

  function reloadForm(latest: Partner) {
    setEdited(latest);
    form.reset(toFormValues(latest));
  }

  const outdatedNotice = (
    <OutdatedRecordNotice form={form} edited={edited} latest={partner} onReload={reloadForm} />
  );
  return { form, outdatedNotice };
}

function toGrantTermsValues({ number, kind, fundingRate }: Partner) {
  return { number: String(number), kind, fundingRate: convertToPercentage(fundingRate) };
}

export function GrantTermsSheet(props: Props) {
  const { shortName, isCoordinator } = props.partner;
  const { form, outdatedNotice } = usePartnerForm(props, grantTermsSchema, toGrantTermsValues);
  const { control } = form;
  return (
    <FormSheet form={form} title={shortName} submitLabel="Save details" onClose={props.onClose}>
      {outdatedNotice}
      {!isCoordinator && (
        <FormChipField
          control={control}
          name="kind"
          label="Role"
          options={KIND_OPTIONS}
          hint="An associated partner gets no EU funding and files no statement."
        />
      )}
      <FieldRow>
        <FormTextField
          control={control}
          name="number"
          label="Number"
          hint="If another partner has it, the two swap."
          inputMode="numeric"
        />
        <FormPercentageField
          control={control}
          name="fundingRate"
          label="Funding rate"
          hint="Applies to open periods."
        />
      </FieldRow>
    </FormSheet>
  );
}

export function PicSheet(props: Props) {
  const { form, outdatedNotice } = usePartnerForm(props, picSchema, ({ pic }) => ({
    pic: pic ?? '',
  }));
  return (
    <FormSheet form={form} title="Participant code" submitLabel="Save PIC" onClose={props.onClose}>
      {outdatedNotice}
      <FormTextField
        control={form.control}
        name="pic"
        label="PIC"
        hint={`Your organisation’s ${PIC_LENGTH} digits in the Funding & Tenders Portal.`}
        inputMode="numeric"
      />
    </FormSheet>
  );
}
