import { useState } from 'react';

import type { ApiSchemas } from '../../../../core/api/api-schemas';
import { showToast } from '../../../../shared/components';
import { useAuthServices } from '../../auth.context';
import {
  type RequestForm,
  useRequestForm,
} from '../../hooks/use-request-form.hook';
import {
  passwordResetSchema,
  resetRequestSchema,
} from '../../schemas/auth.schema';

interface ForgotPasswordViewModel {
  /** The address that the code was sent to. Empty before that. */
  recipient: string;
  emailForm: RequestForm<ApiSchemas['PasswordResetRequest']>;
  resetForm: RequestForm<Omit<ApiSchemas['PasswordReset'], 'email'>>;
  resendCode(): Promise<void>;
  editEmail(): void;
}

export function useForgotPasswordViewModel(
  initialEmail = '',
): ForgotPasswordViewModel {
  const { account } = useAuthServices();
  const [recipient, setRecipient] = useState('');

  const emailForm = useRequestForm({
    schema: resetRequestSchema,
    defaultValues: { email: initialEmail },
    async sendRequest({ email }) {
      await account.sendPasswordResetCode(email);
      setRecipient(email);
    },
  });

  const resetForm = useRequestForm({
    schema: passwordResetSchema,
    defaultValues: { code: '', newPassword: '' },
    async sendRequest(values) {
      await account.resetPassword({ ...values, email: recipient });
      showToast('Password changed');
    },
  });

  return {
    recipient,
    emailForm,
    resetForm,
    resendCode: () => account.sendPasswordResetCode(recipient),
    editEmail: () => setRecipient(''),
  };
}
