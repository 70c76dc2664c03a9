import { useNavigation } from '@react-navigation/native';

import type { ApiSchemas } from '../../../../core/api/api-schemas';
import { useAuthServices } from '../../auth.context';
import {
  type RequestForm,
  useRequestForm,
} from '../../hooks/use-request-form.hook';
import { signUpSchema } from '../../schemas/auth.schema';

interface SignUpViewModel {
  form: RequestForm<ApiSchemas['Registration']>;
  openSignIn(): void;
}

export function useSignUpViewModel(): SignUpViewModel {
  const navigation = useNavigation();
  const { account } = useAuthServices();
  const form = useRequestForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    sendRequest: account.signUp,
  });

  return {
    form,
    openSignIn: () =>
      navigation.navigate('SignIn', { email: form.getValues().email }),
  };
}
