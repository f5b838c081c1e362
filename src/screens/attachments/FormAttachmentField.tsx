import { useController, type FieldValues } from 'react-hook-form';
import type { FormFieldProps } from '../../components/forms/useAppForm';
import { AttachmentField } from './AttachmentField';

type Props<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  addLabel: string;
  onRetry?(): void;
};

/** The value is one AttachedFile, or null. */
export function FormAttachmentField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Props<Values, Output>) {
  const { field } = useController({ control, name });
  return (
    <AttachmentField
      {...fieldProps}
      files={field.value ? [field.value] : []}
      maxCount={1}
      onChange={([file = null]) => field.onChange(file)}
    />
  );
}
