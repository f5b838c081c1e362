import { formatMonthNumbers } from '@consorta/domain/planRules';
import { DEFAULT_PERIOD_MONTHS, validatePeriodEndMonths } from '@consorta/domain/projectRules';
import { useWatch, type Control } from 'react-hook-form';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormDateField } from '../../components/forms/FormDateField';
import { FormTextField } from '../../components/forms/FormTextField';
import { preventLineBreaks } from '../../lib/lineBreaks';
import {
  durationSchema,
  parsePeriodEndMonths,
  type ProjectFormOutput,
  type ProjectFormValues,
} from './projectForm';

type Props = {
  control: Control<ProjectFormValues, unknown, ProjectFormOutput>;
};

function describePeriods(durationText: string, periodsText: string): string {
  const { data: durationMonths } = durationSchema.safeParse(durationText);
  const endMonths = durationMonths ? parsePeriodEndMonths(periodsText, durationMonths) : [];
  if (!durationMonths || validatePeriodEndMonths(endMonths, durationMonths)) {
    return `Leave empty for a period every ${DEFAULT_PERIOD_MONTHS} months.`;
  }
  return endMonths
    .map((endMonth, index) => {
      const startMonth = (endMonths[index - 1] ?? 0) + 1;
      return preventLineBreaks(
        `Period ${index + 1}: ${formatMonthNumbers({ startMonth, endMonth })}`,
      );
    })
    .join(' · ');
}

export function ProjectFields({ control }: Props) {
  const [durationText, periodsText] = useWatch({
    control,
    name: ['durationMonths', 'periodEndMonths'],
  });

  return (
    <>
      <FormTextField
        control={control}
        name="acronym"
        label="Acronym"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField control={control} name="title" label="Title (optional)" multiline />
      <FormTextField
        control={control}
        name="grantNumber"
        label="Grant number"
        hint="The 9 digits on the first page of the grant agreement."
        inputMode="numeric"
      />
      <FieldRow>
        <FormDateField control={control} name="startDate" label="Start date" />
        <FormTextField
          control={control}
          name="durationMonths"
          label="Duration"
          suffix="months"
          inputMode="numeric"
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="periodEndMonths"
        label="Reporting periods end in months"
        placeholder="Such as 12, 24, 36"
        hint={describePeriods(durationText, periodsText)}
        inputMode="decimal"
      />
    </>
  );
}
