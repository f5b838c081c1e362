import { MAX_LEGAL_NAME_LENGTH, MAX_SHORT_NAME_LENGTH } from '@consorta/domain/accountRules';
import { COUNTRY_NAMES, validateCountryCode } from '@consorta/domain/countries';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { FormTextField } from '../../components/forms/FormTextField';
import { applyRule, createTextSchema } from '../../lib/formSchemas';

const COUNTRY_OPTIONS = [...COUNTRY_NAMES].map(([value, label]) => ({ value, label }));

export const organisationFormSchema = z.object({
  legalName: createTextSchema({ maxLength: MAX_LEGAL_NAME_LENGTH }),
  shortName: createTextSchema({ maxLength: MAX_SHORT_NAME_LENGTH }),
  country: z.string().check(applyRule(validateCountryCode)),
});

type Props = {
  control: Control<z.infer<typeof organisationFormSchema>>;
};

export function OrganisationFields({ control }: Props) {
  return (
    <>
      <FormTextField
        control={control}
        name="legalName"
        label="Legal name"
        hint="Your organisation's name in the grant agreement."
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="shortName"
        label="Short name"
        hint="What your partners see in lists and reports."
        autoCorrect={false}
      />
      <FormSelectField control={control} name="country" label="Country" options={COUNTRY_OPTIONS} />
    </>
  );
}
