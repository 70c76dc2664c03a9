import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { useObservable } from '../../../core/state/use-observable.hook';
import { Button, ConfirmSheet, showToast } from '../../../shared/components';
import { useAuthServices } from '../auth.context';

export function SignOutButton(): ReactElement {
  const { session } = useAuthServices();
  const isLocked = useObservable(session.isSignOutLocked);
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({
    mutationFn: session.signOut,
    onError: () => showToast("Couldn't sign out. Try again.", 'error'),
  });

  function requestSignOut(): void {
    if (isLocked) {
      showToast('Stop the recording before you sign out.', 'info');
    } else {
      setIsConfirming(true);
    }
  }

  return (
    <>
      <Button
        label="Sign out"
        variant="danger"
        icon="log-out-outline"
        onPress={requestSignOut}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Sign out?"
        message="Your trips and video stay on this phone. Anything that hasn't synced yet will sync when you sign in again."
        confirmLabel="Sign out"
        isDestructive
        isLoading={signOut.isPending}
        onConfirm={signOut.mutate}
      />
    </>
  );
}
