import { useState } from 'react';

import { useObservable } from '../../../core/state/use-observable.hook';
import { useAuthServices } from '../auth.context';
import type { User } from '../interfaces/session.interface';

/** Still returns a user after sign-out, until the calling component unmounts. */
export function useCurrentUser(): User {
  const state = useObservable(useAuthServices().session.state);
  const signedInUser = state.status === 'signedIn' ? state.user : null;
  const [initialUser] = useState(signedInUser);
  const user = signedInUser ?? initialUser;
  if (!user) {
    throw new Error(`useCurrentUser was called with status=${state.status}`);
  }
  return user;
}
