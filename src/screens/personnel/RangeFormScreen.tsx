import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { FormScreen } from '../../components/forms/FormScreen';
import { OutdatedRecordNotice } from '../../components/forms/OutdatedRecordNotice';
import type { FormStatus } from '../../components/forms/useAppForm';
import { IconButton } from '../../components/IconButton';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import type { Schema } from '../../lib/apiContract';
import { showSuccess } from '../../store/snackbarStore';

type PersonnelYear = Schema<'PersonnelYear'>;

/** What the forms for a contract, a parental leave and a cost entry receive. */
export interface RangeFormProps {
  /** The version that saving builds on. */
  record: PersonnelYear;
  latestRecord: PersonnelYear;
  /** Identifies the edited item. Undefined for a new one. */
  startDate: string | undefined;
  onReload(record: PersonnelYear): void;
}

export function partitionRanges<Range extends { startDate: string }>(
  ranges: readonly Range[],
  startDate: string | undefined,
) {
  return {
    editedRange: ranges.find((range) => range.startDate === startDate),
    otherRanges: ranges.filter((range) => range.startDate !== startDate),
  };
}

type Props = RangeFormProps & {
  form: FormStatus;
  /** In lower case: "contract". */
  noun: string;
  deletionConsequence: string;
  onDelete(): Promise<unknown>;
  children: ReactNode;
};

export function RangeFormScreen(props: Props) {
  const { form, noun, record, startDate } = props;
  const navigation = useNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isDeletedRef = useRef(false);
  const status = { ...form, isSaved: () => form.isSaved() || isDeletedRef.current };

  async function deleteRange() {
    await props.onDelete();
    isDeletedRef.current = true;
    showSuccess(`The ${noun} was deleted`);
    navigation.goBack();
  }

  return (
    <FormScreen
      form={status}
      title={`${startDate ? 'Edit' : 'Add'} ${noun}`}
      subtitle={record.displayName}
      submitLabel={`Save ${noun}`}
      headerTrailing={
        startDate && (
          <IconButton
            icon="trash"
            label={`Delete ${noun}`}
            variant="header"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
    >
      <OutdatedRecordNotice
        form={status}
        edited={record}
        latest={props.latestRecord}
        onReload={props.onReload}
      />
      {props.children}
      {isConfirmingDeletion && (
        <ConfirmationSheet
          title={`Delete this ${noun}?`}
          message={`${props.deletionConsequence} Submitted periods do not change.`}
          confirmLabel={`Delete ${noun}`}
          variant="danger"
          onConfirm={deleteRange}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </FormScreen>
  );
}

/** For a form's `onSuccess`. */
export function useLeaveAfterSaving(noun: string) {
  const navigation = useNavigation();
  return () => {
    showSuccess(`The ${noun} was saved`);
    navigation.goBack();
  };
}
