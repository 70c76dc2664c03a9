import type { ReactElement } from 'react';

import { Button, Sheet } from '../../../../shared/components';
import { useAuthServices } from '../../../auth/auth.context';
import { AuthField } from '../../../auth/components/auth-field.component';
import { SubmitButton } from '../../../auth/components/submit-button.component';
import { showWipeResult } from '../../../auth/components/wipe-toast.util';
import { useCurrentUser } from '../../../auth/hooks/use-current-user.hook';
import { useRequestForm } from '../../../auth/hooks/use-request-form.hook';
import { accountDeletionSchema } from '../../../auth/schemas/auth.schema';

/** Open while mounted, so that a typed password does not outlive the sheet. */
export function DeletionSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { account } = useAuthServices();
  const user = useCurrentUser();
  const form = useRequestForm({
    schema: accountDeletionSchema,
    defaultValues: { password: '' },
    async sendRequest({ password }) {
      showWipeResult(await account.deleteAccount(user.id, password));
    },
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Delete your account?"
      message={`Every trip and clip of ${user.email} will be erased, protected clips included. This can't be undone.`}
    >
      <AuthField form={form} name="password" preset="password" />
      <SubmitButton form={form} label="Delete everything" isDestructive />
      <Button
        label="Keep my account"
        variant="secondary"
        isDisabled={form.isSubmitting}
        onPress={onClose}
      />
    </Sheet>
  );
}
