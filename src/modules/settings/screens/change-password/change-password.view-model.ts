import { useNavigation } from '@react-navigation/native';

import type { ApiSchemas } from '../../../../core/api/api-schemas';
import { showToast } from '../../../../shared/components';
import { useAuthServices } from '../../../auth/auth.context';
import {
  type RequestForm,
  useRequestForm,
} from '../../../auth/hooks/use-request-form.hook';
import { passwordChangeSchema } from '../../../auth/schemas/auth.schema';

export function useChangePasswordViewModel(): RequestForm<
  ApiSchemas['PasswordChange']
> {
  const navigation = useNavigation();
  const { account } = useAuthServices();
  return useRequestForm({
    schema: passwordChangeSchema,
    defaultValues: { password: '', newPassword: '' },
    async sendRequest(change) {
      await account.changePassword(change);
      showToast('Password changed');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
}
