import type { ReactElement } from 'react';

import { DiscardChangesGuard, Screen } from '../../../../shared/components';
import { AuthField } from '../../components/auth-field.component';
import { AuthHeading } from '../../components/auth-heading.component';
import { AuthLogo } from '../../components/auth-logo.component';
import { PromptLink } from '../../components/prompt-link.component';
import { SubmitButton } from '../../components/submit-button.component';
import { styles } from '../auth-screen.style';
import { useSignUpViewModel } from './sign-up.view-model';

export function SignUpScreen(): ReactElement {
  const { form, openSignIn } = useSignUpViewModel();
  return (
    <Screen contentStyle={styles.centeredContent}>
      <AuthHeading
        image={<AuthLogo />}
        title="Create an account"
        message="Your trips follow you to any phone."
      />
      <AuthField
        form={form}
        name="displayName"
        preset="displayName"
        nextName="email"
      />
      <AuthField form={form} name="email" preset="email" nextName="password" />
      <AuthField
        form={form}
        name="password"
        preset="newPassword"
        label="Password"
      />
      <SubmitButton form={form} label="Create account" />
      <PromptLink
        prompt="Have an account?"
        label="Sign in"
        onPress={openSignIn}
      />
      <DiscardChangesGuard hasChanges={form.hasChanges} />
    </Screen>
  );
}
