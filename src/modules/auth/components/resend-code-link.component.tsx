import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { toApiError } from '../../../core/api/api-error';
import { showToast } from '../../../shared/components';
import { PromptLink } from './prompt-link.component';

export function ResendCodeLink({
  sendCode,
}: {
  sendCode: () => Promise<void>;
}): ReactElement {
  const resend = useMutation({
    mutationFn: sendCode,
    onSuccess: () => showToast('New code sent'),
    onError: error => showToast(toApiError(error).message, 'error'),
  });
  return (
    <PromptLink
      prompt="Missing or expired?"
      label="Send a new code"
      isDisabled={resend.isPending}
      onPress={resend.mutate}
    />
  );
}
