import { MAX_COMMENT_LENGTH } from '@consorta/domain/textRules';
import { z } from 'zod';
import { createTextSchema } from '../../lib/formSchemas';
import { AppText } from '../AppText';
import { FormSheet } from '../forms/FormSheet';
import { FormTextField } from '../forms/FormTextField';
import { useAppForm } from '../forms/useAppForm';

const commentSchema = z.object({ comment: createTextSchema({ maxLength: MAX_COMMENT_LENGTH }) });

type Props = {
  title: string;
  message: string;
  fieldLabel?: string;
  submitLabel: string;
  onSubmit(comment: string): Promise<unknown>;
  onClose(): void;
};

/** Asks for the comment that goes with an action, such as returning a timesheet. */
export function CommentSheet({ message, fieldLabel = 'Comment', onSubmit, ...sheetProps }: Props) {
  const form = useAppForm({
    schema: commentSchema,
    defaultValues: { comment: '' },
    onSubmit: ({ comment }) => onSubmit(comment),
    onSuccess: sheetProps.onClose,
  });

  return (
    <FormSheet form={form} {...sheetProps}>
      <AppText tone="secondary">{message}</AppText>
      <FormTextField control={form.control} name="comment" label={fieldLabel} multiline />
    </FormSheet>
  );
}
