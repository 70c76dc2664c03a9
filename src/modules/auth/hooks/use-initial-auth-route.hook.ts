import { useEndedSession } from './use-ended-session.hook';

export function useInitialAuthRoute(): 'Welcome' | 'SignIn' {
  return useEndedSession() ? 'SignIn' : 'Welcome';
}
