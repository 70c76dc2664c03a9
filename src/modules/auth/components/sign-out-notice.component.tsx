import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Banner, ConfirmSheet } from '../../../shared/components';
import { useAuthServices } from '../auth.context';
import { useEndedSession } from '../hooks/use-ended-session.hook';
import type { User } from '../interfaces/session.interface';
import { showWipeResult } from './wipe-toast.util';

/** Explains a sign-out that the driver did not ask for. */
export function SignOutNotice(): ReactElement | null {
  const endedSession = useEndedSession();
  switch (endedSession?.reason) {
    case 'tokenRejected':
      return (
        <Banner message="You were signed out, perhaps because your password changed. Your trips are safe on this phone." />
      );
    case 'accountDeleted':
      return <DeletedAccountNotice user={endedSession.user} />;
    default:
      return null;
  }
}

// Asks first: a server restored from an old backup also reports newer accounts as deleted.
function DeletedAccountNotice({ user }: { user: User }): ReactElement {
  const { session } = useAuthServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const wipe = useMutation({
    mutationFn: () => session.wipeAccount(user.id),
    onSuccess: showWipeResult,
  });
  return (
    <>
      <Banner
        message={`The account ${user.email} was deleted. Its trips and video are still on this phone.`}
        actionLabel="Erase them"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Erase trips and video?"
        message="Everything this account kept on this phone will be erased, protected clips included. This can't be undone."
        confirmLabel="Erase"
        isDestructive
        onConfirm={wipe.mutate}
      />
    </>
  );
}
