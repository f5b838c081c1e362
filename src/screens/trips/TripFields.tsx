import { useWatch } from 'react-hook-form';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormDateField } from '../../components/forms/FormDateField';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { FormTextField } from '../../components/forms/FormTextField';
import { useWorkPackages } from '../../hooks/workPackages';
import type { Schema } from '../../lib/apiContract';
import { TravellersField } from './TravellersField';
import type { TripFormControl } from './tripForm';

type Props = {
  control: TripFormControl;
  projectId: string;
  trip: Schema<'Trip'> | undefined;
};

export function TripFields({ control, projectId, trip }: Props) {
  const startDate = useWatch({ control, name: 'startDate' });
  const workPackageOptions = (useWorkPackages(projectId).data ?? []).map((workPackage) => ({
    value: workPackage.id,
    label: `WP${workPackage.number} ${workPackage.title}`,
  }));

  return (
    <>
      <FormTextField
        control={control}
        name="destination"
        label="Destination"
        placeholder="City, country"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="purpose"
        label="Purpose"
        placeholder="Why the project needed this trip"
      />
      <FieldRow>
        <FormDateField control={control} name="startDate" label="First day" placeholder="Choose" />
        <FormDateField
          control={control}
          name="endDate"
          label="Last day"
          placeholder="Choose"
          minimumDate={startDate || undefined}
        />
      </FieldRow>
      {workPackageOptions.length > 0 && (
        <FormSelectField
          control={control}
          name="workPackageId"
          label="Work package (optional)"
          options={[{ value: '', label: 'None' }, ...workPackageOptions]}
        />
      )}
      <TravellersField control={control} trip={trip} />
    </>
  );
}
