import {
  PARTNER_KINDS,
  PIC_LENGTH,
  validateFundingRate,
  validatePartnerNumber,
  validatePic,
} from '@consorta/domain/partnerRules';
import { convertToPercentage } from '@consorta/domain/ratio';
import { z } from 'zod';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormChipField } from '../../components/forms/FormChipField';
import { FormPercentageField } from '../../components/forms/FormPercentageField';
import { FormSheet } from '../../components/forms/FormSheet';
import { FormTextField } from '../../components/forms/FormTextField';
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

type Props = {
  projectId: string;
  partner: Schema<'Partner'>;
  onClose(): void;
};

function useSubmitOptions({ projectId, partner, onClose }: Props) {
  return {
    onSubmit: useUpdatePartner(projectId, partner.orgId).mutateAsync,
    onSuccess() {
      showSuccess('The partner’s details were saved');
      onClose();
    },
  };
}

export function GrantTermsSheet(props: Props) {
  const { number, kind, fundingRate, shortName, isCoordinator } = props.partner;
  const form = useAppForm({
    schema: grantTermsSchema,
    defaultValues: { number: String(number), kind, fundingRate: convertToPercentage(fundingRate) },
    ...useSubmitOptions(props),
  });
  const { control } = form;
  return (
    <FormSheet form={form} title={shortName} submitLabel="Save details" onClose={props.onClose}>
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
          hint="A taken number is swapped."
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
  const form = useAppForm({
    schema: picSchema,
    defaultValues: { pic: props.partner.pic ?? '' },
    ...useSubmitOptions(props),
  });
  return (
    <FormSheet form={form} title="Participant code" submitLabel="Save PIC" onClose={props.onClose}>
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
