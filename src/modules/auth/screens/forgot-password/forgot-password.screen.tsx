import { Fragment, type ReactElement } from 'react';

import type { ScreenProps } from '../../../../navigation/types';
import {
  DiscardChangesGuard,
  IconDisc,
  Screen,
  TextButton,
} from '../../../../shared/components';
import { AuthField } from '../../components/auth-field.component';
import { AuthHeading } from '../../components/auth-heading.component';
import { ResendCodeLink } from '../../components/resend-code-link.component';
import { SubmitButton } from '../../components/submit-button.component';
import { useForgotPasswordViewModel } from './forgot-password.view-model';

export function ForgotPasswordScreen({
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { recipient, emailForm, resetForm, resendCode, editEmail } =
    useForgotPasswordViewModel(route.params?.email);

  // The keys stop React from reusing one form's field for the other form.
  return (
    <Screen title="Reset password" hasBackButton>
      {recipient ? (
        <Fragment key="reset">
          <AuthHeading
            image={<IconDisc icon="mail-unread-outline" size={64} />}
            title="Check your email"
            message={`A code is on its way to ${recipient}, if it has an account.`}
          />
          <AuthField
            form={resetForm}
            name="code"
            preset="code"
            nextName="newPassword"
          />
          <AuthField form={resetForm} name="newPassword" preset="newPassword" />
          <SubmitButton form={resetForm} label="Save and sign in" />
          <ResendCodeLink sendCode={resendCode} />
          <TextButton label="Use a different email" onPress={editEmail} />
          <DiscardChangesGuard hasChanges={resetForm.hasChanges} />
        </Fragment>
      ) : (
        <Fragment key="email">
          <AuthHeading
            image={<IconDisc icon="key-outline" size={64} />}
            title="Forgot your password?"
            message="We'll email you a code to set a new one."
          />
          <AuthField form={emailForm} name="email" preset="email" />
          <SubmitButton form={emailForm} label="Send code" />
        </Fragment>
      )}
    </Screen>
  );
}
