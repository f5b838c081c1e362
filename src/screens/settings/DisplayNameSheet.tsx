import { FormSheet } from '../../components/forms/FormSheet';
import { showSuccess } from '../../store/snackbarStore';
import { DisplayNameField, useDisplayNameForm } from './DisplayNameField';

type Props = {
  onClose(): void;
};

export function DisplayNameSheet({ onClose }: Props) {
  const form = useDisplayNameForm(() => {
    showSuccess('Your name was saved');
    onClose();
  });

  return (
    <FormSheet form={form} title="Your profile" submitLabel="Save" onClose={onClose}>
      <DisplayNameField form={form} />
    </FormSheet>
  );
}
