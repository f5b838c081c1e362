import { useWatch, type FieldValues } from 'react-hook-form';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { FormTextField } from '../../components/forms/FormTextField';
import type { FormFieldProps } from '../../components/forms/useAppForm';
import type { Schema } from '../../lib/apiContract';
import { formatProjectMonth } from '../../lib/calendar';

type MonthFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  project: Schema<'Project'>;
};

/** Takes a month number, as the grant agreement gives it, and shows which month that is. */
export function ProjectMonthField<Values extends FieldValues, Output>({
  project,
  ...fieldProps
}: MonthFieldProps<Values, Output>) {
  const monthText = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const month = project.months.find(({ number }) => number === Number(monthText));
  return (
    <FormTextField
      {...fieldProps}
      hint={month ? formatProjectMonth(month) : `From 1 to ${project.durationMonths}`}
      inputMode="numeric"
    />
  );
}

type LeadFieldProps<Values extends FieldValues, Output> = Omit<
  FormFieldProps<Values, Output>,
  'label'
> & {
  partners: readonly Schema<'Partner'>[];
};

export function LeadPartnerField<Values extends FieldValues, Output>({
  partners,
  ...fieldProps
}: LeadFieldProps<Values, Output>) {
  return (
    <FormSelectField
      {...fieldProps}
      label="Lead partner"
      hint={partners.length === 1 ? 'Partners can be chosen once they have joined.' : undefined}
      options={partners.map(({ orgId, shortName, legalName }) => ({
        value: orgId,
        label: shortName,
        description: legalName,
      }))}
    />
  );
}
