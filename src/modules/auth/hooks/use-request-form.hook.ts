import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
} from 'react-hook-form';
import type { ZodType } from 'zod';

import { toApiError } from '../../../core/api/api-error';

interface RequestFormOptions<Values extends FieldValues> {
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  sendRequest(values: Values): Promise<unknown>;
}

export interface RequestForm<Values extends FieldValues> {
  control: Control<Values, unknown, Values>;
  /** A failure that belongs to no single field. */
  errorMessage: string | undefined;
  hasChanges: boolean;
  isSubmitting: boolean;
  getValues(): Values;
  focusField(name: FieldPath<Values>): void;
  submitForm(): void;
}

/** A form that is sent to the server. A failure is shown and keeps the typed values. */
export function useRequestForm<Values extends FieldValues>({
  schema,
  defaultValues,
  sendRequest,
}: RequestFormOptions<Values>): RequestForm<Values> {
  const form = useForm<Values, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { errors, isDirty, isSubmitting } = form.formState;

  function showError(error: unknown): void {
    const { fieldErrors, message } = toApiError(error);
    const fieldNames = Object.keys(defaultValues) as FieldPath<Values>[];
    const invalidName = fieldNames.find(name => name in fieldErrors);
    if (invalidName) {
      form.setError(
        invalidName,
        { message: fieldErrors[invalidName]?.[0] },
        { shouldFocus: true },
      );
    } else {
      form.setError('root', { message });
    }
  }

  const submitValues = form.handleSubmit(values =>
    sendRequest(values).catch(showError),
  );

  return {
    control: form.control,
    errorMessage: errors.root?.message,
    hasChanges: isDirty && !isSubmitting,
    isSubmitting,
    getValues: form.getValues,
    focusField: form.setFocus,
    submitForm() {
      // The keyboard's submit key stays active while the button is disabled.
      if (!isSubmitting) {
        submitValues();
      }
    },
  };
}
