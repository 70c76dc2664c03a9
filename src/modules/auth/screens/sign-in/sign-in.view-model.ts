import { useNavigation } from '@react-navigation/native';

import type { ApiSchemas } from '../../../../core/api/api-schemas';
import { useAuthServices } from '../../auth.context';
import { useEndedSession } from '../../hooks/use-ended-session.hook';
import {
  type RequestForm,
  useRequestForm,
} from '../../hooks/use-request-form.hook';
import { signInSchema } from '../../schemas/auth.schema';

interface SignInViewModel {
  form: RequestForm<ApiSchemas['Credentials']>;
  openForgotPassword(): void;
  openSignUp(): void;
}

export function useSignInViewModel(initialEmail?: string): SignInViewModel {
  const navigation = useNavigation();
  const { account } = useAuthServices();
  const lastEmail = useEndedSession()?.user.email ?? '';
  const form = useRequestForm({
    schema: signInSchema,
    defaultValues: { email: initialEmail || lastEmail, password: '' },
    sendRequest: account.signIn,
  });

  return {
    form,
    openForgotPassword: () =>
      navigation.navigate('ForgotPassword', { email: form.getValues().email }),
    openSignUp: () => navigation.navigate('SignUp', undefined, { pop: true }),
  };
}
