import type { ReactElement } from 'react';

import { IconDisc, Screen } from '../../../../shared/components';
import { AuthField } from '../../components/auth-field.component';
import { AuthHeading } from '../../components/auth-heading.component';
import { ResendCodeLink } from '../../components/resend-code-link.component';
import { SubmitButton } from '../../components/submit-button.component';
import { useVerifyEmailViewModel } from './verify-email.view-model';

export function VerifyEmailScreen(): ReactElement {
  const { email, form, resendCode } = useVerifyEmailViewModel();
  return (
    <Screen title="Verify email" hasBackButton>
      <AuthHeading
        image={<IconDisc icon="mail-unread-outline" size={64} />}
        title="Check your email"
        message={`Enter the code we sent to ${email}. It works for 30 minutes.`}
      />
      <AuthField form={form} name="code" preset="code" />
      <SubmitButton form={form} label="Verify" />
      <ResendCodeLink sendCode={resendCode} />
    </Screen>
  );
}
