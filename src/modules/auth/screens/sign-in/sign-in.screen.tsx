import type { ReactElement } from 'react';

import type { ScreenProps } from '../../../../navigation/types';
import { Screen, TextButton } from '../../../../shared/components';
import { AuthField } from '../../components/auth-field.component';
import { AuthHeading } from '../../components/auth-heading.component';
import { AuthLogo } from '../../components/auth-logo.component';
import { PromptLink } from '../../components/prompt-link.component';
import { SignOutNotice } from '../../components/sign-out-notice.component';
import { SubmitButton } from '../../components/submit-button.component';
import { styles } from '../auth-screen.style';
import { useSignInViewModel } from './sign-in.view-model';

export function SignInScreen({ route }: ScreenProps<'SignIn'>): ReactElement {
  const { form, openForgotPassword, openSignUp } = useSignInViewModel(
    route.params?.email,
  );
  return (
    <Screen contentStyle={styles.centeredContent}>
      <AuthHeading
        image={<AuthLogo />}
        title="Sign in"
        message="Your trips are waiting for you."
      />
      <SignOutNotice />
      <AuthField form={form} name="email" preset="email" nextName="password" />
      <AuthField form={form} name="password" preset="password" />
      <TextButton
        label="Forgot your password?"
        onPress={openForgotPassword}
        style={styles.trailingLink}
      />
      <SubmitButton form={form} label="Sign in" />
      <PromptLink
        prompt="New here?"
        label="Create an account"
        onPress={openSignUp}
      />
    </Screen>
  );
}
