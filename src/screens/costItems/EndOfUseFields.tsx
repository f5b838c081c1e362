import { useWatch } from 'react-hook-form';
import { FormChipField } from '../../components/forms/FormChipField';
import { FormDateField } from '../../components/forms/FormDateField';
import type { Schema } from '../../lib/apiContract';
import type { CostItemFormControl } from './costItemForm';

const USE_OPTIONS = [
  { value: 'ongoing', label: 'Still in use' },
  { value: 'ended', label: 'Use ends early' },
];

type Props = {
  control: CostItemFormControl;
  project: Schema<'Project'>;
};

export function EndOfUseFields({ control, project }: Props) {
  const [equipmentUse, startDate, date] = useWatch({
    control,
    name: ['equipmentUse', 'depreciation.startDate', 'date'],
  });
  const useStartDate = startDate || date || project.startDate;
  // An end of use inside a submitted period would change that period's figure.
  const lockedPeriod = project.periods
    .filter(({ status, endDate }) => status === 'submitted' && endDate >= useStartDate)
    .at(-1);

  return (
    <>
      <FormChipField
        control={control}
        name="equipmentUse"
        label="Use on the project"
        options={USE_OPTIONS}
        hint="It ends early if the equipment is sold, breaks or leaves the project."
      />
      {equipmentUse === 'ended' && (
        <FormDateField
          control={control}
          name="depreciation.endDate"
          label="Last day of use"
          hint={
            lockedPeriod &&
            `Period ${lockedPeriod.index} is submitted. If the use ended earlier, choose that period’s last day and add an adjustment.`
          }
          minimumDate={lockedPeriod?.endDate ?? useStartDate}
          maximumDate={project.endDate}
        />
      )}
    </>
  );
}
