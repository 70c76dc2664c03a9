import type { ReactElement } from 'react';

import { FormSheet, showToast } from '../../../../shared/components';
import { useAuthServices } from '../../../auth/auth.context';
import { AuthField } from '../../../auth/components/auth-field.component';
import { SubmitButton } from '../../../auth/components/submit-button.component';
import { useCurrentUser } from '../../../auth/hooks/use-current-user.hook';
import { useRequestForm } from '../../../auth/hooks/use-request-form.hook';
import { displayNameSchema } from '../../../auth/schemas/auth.schema';

/** Open while mounted, so that each edit starts from the saved name. */
export function DisplayNameSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { account } = useAuthServices();
  const { displayName } = useCurrentUser();
  const form = useRequestForm({
    schema: displayNameSchema,
    defaultValues: { displayName },
    async sendRequest(update) {
      await account.updateUser(update);
      showToast('Name saved');
      onClose();
    },
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title="Your name"
      hasChanges={form.hasChanges}
    >
      <AuthField form={form} name="displayName" preset="displayName" />
      <SubmitButton form={form} label="Save" />
    </FormSheet>
  );
}
