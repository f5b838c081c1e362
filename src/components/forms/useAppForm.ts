import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import {
  get,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '../../lib/apiError';
import { useAsyncAction } from '../useAsyncAction';

/** What every form field takes. */
export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** What FormScreen and FormSheet need from a form. */
export interface FormStatus {
  submit(): void;
  isSubmitting: boolean;
  isDirty: boolean;
  /** True while a submit has left errors, which may be on fields that are out of view. */
  hasFieldErrors: boolean;
  /** True from a successful submit on, so that `onSuccess` can leave the screen. */
  isSaved(): boolean;
  /** An error that belongs to no field. It lasts until the next edit, reset or submit. */
  errorMessage: string | undefined;
}

interface Options<Values extends FieldValues, Output, Result> {
  schema: z.ZodType<Output, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit(values: NoInfer<Output>): Promise<Result>;
  onSuccess?(result: Result): void;
}

/** Validates inline, shows the server's refusal at its field, and keeps what was typed. */
export function useAppForm<Values extends FieldValues, Output extends FieldValues, Result>({
  schema,
  defaultValues,
  onSubmit,
  onSuccess,
}: Options<Values, Output, Result>) {
  const isSavedRef = useRef(false);
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    mode: 'onTouched',
  });

  /** Returns whether any of the error's messages belongs to a field of this form. */
  function showFieldErrors(error: ApiError): boolean {
    const fieldErrors = Object.entries(error.fieldErrors).filter(
      ([name]) => get(form.getValues(), name) !== undefined,
    );
    for (const [name, message] of fieldErrors) {
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
    }
    return fieldErrors.length > 0;
  }

  async function submitValues(values: Output) {
    try {
      const result = await onSubmit(values);
      isSavedRef.current = true;
      onSuccess?.(result);
    } catch (error) {
      if (!(error instanceof ApiError && showFieldErrors(error))) {
        throw error;
      }
    }
  }

  const submission = useAsyncAction(() => form.handleSubmit(submitValues)());
  const { clearError } = submission;
  const { control, getValues, setValue, subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && clearError(),
      }),
    [subscribe, clearError],
  );

  function reset(values?: Values | DefaultValues<Values>) {
    clearError();
    form.reset(values);
  }

  const status: FormStatus = {
    submit: submission.run,
    isSubmitting: submission.isRunning,
    isDirty: form.formState.isDirty,
    hasFieldErrors: form.formState.isSubmitted && Object.keys(form.formState.errors).length > 0,
    isSaved: () => isSavedRef.current,
    errorMessage: submission.errorMessage,
  };
  return { ...status, control, getValues, setValue, reset };
}
