import { useState } from 'react';
import { ListCard } from '../../components/Card';
import { FormSheet } from '../../components/forms/FormSheet';
import { useAppForm } from '../../components/forms/useAppForm';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useSaveCostItem } from '../../hooks/costItems';
import type { Schema } from '../../lib/apiContract';
import { addCalendarDays, formatCalendarDate } from '../../lib/calendar';
import { showSuccess } from '../../store/snackbarStore';
import { costItemFormSchema, findPeriodOfDate, toCostItemFormValues } from './costItemForm';
import { EndOfUseFields } from './EndOfUseFields';

type Props = {
  project: Schema<'Project'>;
  costItem: Schema<'CostItem'>;
};

function EndOfUseSheet({ project, costItem, onClose }: Props & { onClose(): void }) {
  // Saving sends the version that the fields came from, so that it overwrites no unseen change.
  const [editedItem] = useState(costItem);
  const form = useAppForm({
    schema: costItemFormSchema,
    defaultValues: toCostItemFormValues(editedItem),
    onSubmit: useSaveCostItem(project.id, editedItem).mutateAsync,
    onSuccess() {
      showSuccess('The end of use was saved');
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="End of use" submitLabel="Save" onClose={onClose}>
      <EndOfUseFields control={form.control} project={project} />
    </FormSheet>
  );
}

/** The one value of locked equipment that can change, while the days after it are in an open period. */
export function EndOfUseRow({ project, costItem }: Props) {
  const [isEditing, setIsEditing] = useState(false);
  const endDate = costItem.depreciation?.endDate;
  const followingPeriod = endDate && findPeriodOfDate(project, addCalendarDays(endDate, 1));
  const canEdit = (followingPeriod || project.periods.at(-1))?.status !== 'submitted';

  return (
    <>
      <ListCard>
        <ListRow
          title="End of use"
          subtitle={endDate ? formatCalendarDate(endDate) : 'Still in use'}
          leading={<IconTile icon="calendar" />}
          onPress={canEdit ? () => setIsEditing(true) : undefined}
        />
      </ListCard>
      {isEditing && (
        <EndOfUseSheet project={project} costItem={costItem} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
