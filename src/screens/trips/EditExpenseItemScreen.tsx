import { EXPENSE_CATEGORIES } from '@consorta/domain/expenseRules';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { CurrencyAmountFields } from '../../components/forms/CurrencyAmountFields';
import { FormChipField } from '../../components/forms/FormChipField';
import { FormDateField } from '../../components/forms/FormDateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { useAppForm } from '../../components/forms/useAppForm';
import { IconButton } from '../../components/IconButton';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { EmptyStateScreen } from '../../components/states/EmptyStateScreen';
import type { ExpenseItem } from '../../offline/kinds/expenseReportKind';
import { showSuccess } from '../../store/snackbarStore';
import { FormAttachmentField } from '../attachments/FormAttachmentField';
import { EXPENSE_CATEGORY_APPEARANCES } from './expenseCategories';
import {
  expenseItemFormSchema,
  findLastFxRate,
  replaceItem,
  toItemFormValues,
} from './expenseItemForm';
import { TripLoader, type TripParams, type TripProps } from './TripLoader';
import { useOwnReport, type OwnReportProps } from './useOwnReport';

const CATEGORY_OPTIONS = EXPENSE_CATEGORIES.map((value) => ({
  value,
  ...EXPENSE_CATEGORY_APPEARANCES[value],
}));

type FormProps = OwnReportProps & { item: ExpenseItem | undefined };

function ExpenseItemForm({ project, trip, report, item }: FormProps) {
  const navigation = useNavigation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const isRemovedRef = useRef(false);
  const form = useAppForm({
    schema: expenseItemFormSchema,
    defaultValues: toItemFormValues(trip, item),
    onSubmit: (newItem) => report.saveItems(replaceItem(report.items, item, [newItem])),
    onSuccess: () => navigation.goBack(),
  });
  const { control } = form;

  async function removeItem() {
    await report.saveItems(replaceItem(report.items, item, []));
    isRemovedRef.current = true;
    showSuccess('Item removed');
    navigation.goBack();
  }

  const removeButton = item && (
    <IconButton
      icon="trash"
      label="Remove item"
      variant="header"
      onPress={() => setIsConfirmingRemoval(true)}
    />
  );

  return (
    <FormScreen
      form={{ ...form, isSaved: () => form.isSaved() || isRemovedRef.current }}
      title={item ? 'Edit item' : 'Add item'}
      subtitle={`${project.acronym} · ${trip.destination}`}
      headerTrailing={removeButton}
      submitLabel="Save item"
      needsConnection={false}
    >
      <FormChipField
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
      />
      <CurrencyAmountFields
        control={control}
        getSuggestedFxRate={(currency) => findLastFxRate(report.items, currency)}
      />
      <FormAttachmentField
        control={control}
        name="attachment"
        label="Receipt"
        addLabel="Add receipt"
        hint="A daily allowance needs none."
      />
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        placeholder="What you paid for"
      />
      <FormDateField control={control} name="date" label="Date" />
      {isConfirmingRemoval && (
        <ConfirmationSheet
          title="Remove this item?"
          message="It leaves your report, together with its receipt."
          confirmLabel="Remove"
          variant="danger"
          needsConnection={false}
          onConfirm={removeItem}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </FormScreen>
  );
}

function ExpenseItemEditor({ index, ...tripProps }: TripProps & { index: string | undefined }) {
  const report = useOwnReport(tripProps);
  // Fixed when the screen opens, so that a later change to the report does not lose what was typed.
  const [{ item, isEditable }] = useState({
    item: index === undefined ? undefined : report.items[Number(index)],
    isEditable: report.isEditable,
  });
  if (!isEditable) {
    return (
      <EmptyStateScreen
        screenTitle="Item"
        icon="lock-closed"
        title="This report cannot be changed"
        message="Open the expense report to see why."
      />
    );
  }
  return <ExpenseItemForm {...tripProps} report={report} item={item} />;
}

type Props = StaticScreenProps<
  TripParams & {
    /** The item's position in the report. Omitted for a new item. */
    index?: string;
  }
>;

export function EditExpenseItemScreen({ route: { params } }: Props) {
  return (
    <TripLoader projectId={params.projectId} tripId={params.tripId} title="Item">
      {(props) => <ExpenseItemEditor {...props} index={params.index} />}
    </TripLoader>
  );
}
