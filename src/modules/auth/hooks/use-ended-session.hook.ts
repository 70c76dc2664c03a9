import { useObservableSelector } from '../../../core/state/use-observable.hook';
import { useAuthServices } from '../auth.context';
import type { EndedSession } from '../interfaces/session.interface';

/** Returns who was last signed in on this phone, and why they were signed out. */
export function useEndedSession(): EndedSession | null {
  return useObservableSelector(useAuthServices().session.state, state =>
    state.status === 'signedOut' ? state.endedSession : null,
  );
}
