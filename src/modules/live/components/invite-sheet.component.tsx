import type { ReactElement } from 'react';

import {
  FormSheet,
  FormTextField,
  showToast,
} from '../../../shared/components';
import { SubmitButton } from '../../auth/components/submit-button.component';
import { useRequestForm } from '../../auth/hooks/use-request-form.hook';
import { useViewerLinkMutation } from '../hooks/use-viewer-links.hook';
import { useLiveServices } from '../live.context';
import { invitationSchema } from '../schemas/invitation.schema';

export function InviteSheet({ onClose }: { onClose(): void }): ReactElement {
  const { mutateAsync: inviteViewer } = useViewerLinkMutation(
    useLiveServices().viewerLinks.inviteViewer,
  );
  const form = useRequestForm({
    schema: invitationSchema,
    defaultValues: { email: '' },
    async sendRequest({ email }) {
      const { isMailQueued } = await inviteViewer(email);
      if (isMailQueued) {
        showToast('Invitation sent', 'success');
      } else {
        showToast(
          'Invited. The email is delayed, so ask them to open the Live tab.',
          'info',
        );
      }
      onClose();
    },
  });

  return (
    <FormSheet
      isOpen
      title="Invite a viewer"
      message="We'll email them how to accept. They don't need an account yet."
      hasChanges={form.hasChanges}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="email"
        label="Viewer's email"
        icon="mail-outline"
        placeholder="family@example.com"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Send invitation" />
    </FormSheet>
  );
}
