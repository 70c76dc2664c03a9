import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useAuthServices } from '../../../auth/auth.context';
import { useCurrentUser } from '../../../auth/hooks/use-current-user.hook';
import type { User } from '../../../auth/interfaces/session.interface';
import { useSyncSummary } from '../../../sync/hooks/use-sync-summary.hook';

interface AccountViewModel {
  user: User;
  syncSummary: ReturnType<typeof useSyncSummary>;
  isEditingName: boolean;
  setIsEditingName(isEditing: boolean): void;
}

export function useAccountViewModel(): AccountViewModel {
  const { account } = useAuthServices();
  const user = useCurrentUser();
  const syncSummary = useSyncSummary();
  const [isEditingName, setIsEditingName] = useState(false);
  // The result reaches `user` through the session. After a failure the cached user is shown.
  useQuery({ queryKey: ['account'], queryFn: account.reloadUser });

  return { user, syncSummary, isEditingName, setIsEditingName };
}
