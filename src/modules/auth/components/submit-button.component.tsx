import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Banner, Button } from '../../../shared/components';
import type { RequestForm } from '../hooks/use-request-form.hook';

interface SubmitButtonProps<Values extends FieldValues> {
  form: RequestForm<Values>;
  label: string;
  isDestructive?: boolean;
}

/** Submits `form`, and shows its failure directly above the button. */
export function SubmitButton<Values extends FieldValues>({
  form,
  label,
  isDestructive = false,
}: SubmitButtonProps<Values>): ReactElement {
  return (
    <>
      {form.errorMessage ? (
        <Banner tone="danger" message={form.errorMessage} />
      ) : null}
      <Button
        label={label}
        variant={isDestructive ? 'dangerFilled' : 'primary'}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
