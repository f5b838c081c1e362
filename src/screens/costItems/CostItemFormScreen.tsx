import { formatEuros } from '@consorta/domain/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FormScreen } from '../../components/forms/FormScreen';
import { OutdatedRecordNotice } from '../../components/forms/OutdatedRecordNotice';
import { useAppForm } from '../../components/forms/useAppForm';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useDeleteCostItem, useSaveCostItem } from '../../hooks/costItems';
import type { Schema } from '../../lib/apiContract';
import { showSuccess } from '../../store/snackbarStore';
import { HistoryRow } from '../history/HistoryRow';
import { CostItemFields } from './CostItemFields';
import { costItemFormSchema, getNewCostItemValues, toCostItemFormValues } from './costItemForm';

type CostItem = Schema<'CostItem'>;

type DeletionProps = {
  costItem: CostItem;
  onDeleted(): void;
  onClose(): void;
};

function DeleteCostItemSheet({ costItem, onDeleted, onClose }: DeletionProps) {
  const deletion = useDeleteCostItem(costItem.id);

  async function deleteCostItem() {
    await deletion.mutateAsync();
    showSuccess('The cost was deleted');
    onDeleted();
  }

  return (
    <ConfirmationSheet
      title="Delete this cost?"
      message={`“${costItem.description}” (${formatEuros(costItem.amountEur)}) will be taken off your statement. This cannot be undone.`}
      confirmLabel="Delete cost"
      variant="danger"
      onConfirm={deleteCostItem}
      onClose={onClose}
    />
  );
}

type Props = {
  project: Schema<'Project'>;
  period: Schema<'ReportingPeriod'>;
  /** The latest version from the server. Undefined for a new cost. */
  costItem: CostItem | undefined;
  initialCategory: string | undefined;
};

export function CostItemFormScreen({ project, period, costItem, initialCategory }: Props) {
  const navigation = useNavigation();
  // Saving sends the version that the fields came from, so that it overwrites no unseen change.
  const [editedItem, setEditedItem] = useState(costItem);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isDeletedRef = useRef(false);
  const save = useSaveCostItem(project.id, editedItem);
  const form = useAppForm({
    schema: costItemFormSchema,
    defaultValues: editedItem
      ? toCostItemFormValues(editedItem)
      : getNewCostItemValues(period, initialCategory),
    onSubmit: save.mutateAsync,
    onSuccess() {
      showSuccess(editedItem ? 'The cost was saved' : 'The cost was added');
      navigation.goBack();
    },
  });
  const firstOpenPeriod = project.periods.find(({ status }) => status !== 'submitted') ?? period;
  const openDates = { startDate: firstOpenPeriod.startDate, endDate: project.endDate };

  function leaveAfterDeletion() {
    isDeletedRef.current = true;
    navigation.goBack();
  }

  function loadVersion(latestItem: CostItem) {
    setEditedItem(latestItem);
    form.reset(toCostItemFormValues(latestItem));
  }

  return (
    <FormScreen
      form={{ ...form, isSaved: () => form.isSaved() || isDeletedRef.current }}
      title={costItem ? 'Edit cost' : 'Add cost'}
      subtitle={`${project.acronym} · Period ${period.index}`}
      submitLabel="Save cost"
      headerTrailing={
        costItem && (
          <IconButton
            icon="trash"
            label="Delete cost"
            variant="header"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
    >
      <OutdatedRecordNotice
        form={form}
        edited={editedItem}
        latest={costItem}
        onReload={loadVersion}
      />
      {period.status === 'inReview' && (
        <Notice tone="info" title="If your statement is ready, saving puts it back to draft." />
      )}
      <CostItemFields
        control={form.control}
        project={project}
        periodId={period.id}
        selectableDates={costItem ? openDates : period}
        onRetryUpload={form.submit}
      />
      {costItem && <HistoryRow record={{ recordType: 'costItem', id: costItem.id }} />}
      {costItem && isConfirmingDeletion && (
        <DeleteCostItemSheet
          costItem={costItem}
          onDeleted={leaveAfterDeletion}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </FormScreen>
  );
}
