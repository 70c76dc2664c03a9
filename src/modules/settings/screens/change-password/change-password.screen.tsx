import type { ReactElement } from 'react';

import {
  AppText,
  DiscardChangesGuard,
  Screen,
} from '../../../../shared/components';
import { AuthField } from '../../../auth/components/auth-field.component';
import { SubmitButton } from '../../../auth/components/submit-button.component';
import { useChangePasswordViewModel } from './change-password.view-model';

export function ChangePasswordScreen(): ReactElement {
  const form = useChangePasswordViewModel();
  return (
    <Screen title="Change password" hasBackButton>
      <AppText variant="bodySmall">
        You'll stay signed in on this phone. Any other phone will be signed out.
      </AppText>
      <AuthField
        form={form}
        name="password"
        preset="password"
        label="Current password"
        nextName="newPassword"
      />
      <AuthField form={form} name="newPassword" preset="newPassword" />
      <SubmitButton form={form} label="Save password" />
      <AppText variant="caption" align="center">
        Forgot your current password? Sign out, then reset it by email.
      </AppText>
      <DiscardChangesGuard hasChanges={form.hasChanges} />
    </Screen>
  );
}
