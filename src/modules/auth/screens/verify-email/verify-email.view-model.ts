import { useNavigation } from '@react-navigation/native';

import type { ApiSchemas } from '../../../../core/api/api-schemas';
import { showToast } from '../../../../shared/components';
import { useAuthServices } from '../../auth.context';
import { useCurrentUser } from '../../hooks/use-current-user.hook';
import {
  type RequestForm,
  useRequestForm,
} from '../../hooks/use-request-form.hook';
import { emailVerificationSchema } from '../../schemas/auth.schema';

interface VerifyEmailViewModel {
  email: string;
  form: RequestForm<ApiSchemas['EmailVerification']>;
  resendCode(): Promise<void>;
}

export function useVerifyEmailViewModel(): VerifyEmailViewModel {
  const navigation = useNavigation();
  const { account } = useAuthServices();
  const { email } = useCurrentUser();
  const form = useRequestForm({
    schema: emailVerificationSchema,
    defaultValues: { code: '' },
    async sendRequest(verification) {
      await account.verifyEmail(verification);
      showToast('Email verified');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  return { email, form, resendCode: account.sendVerificationCode };
}
