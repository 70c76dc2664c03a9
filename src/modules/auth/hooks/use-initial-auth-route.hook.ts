export function useInitialAuthRoute(): 'Welcome' | 'SignIn' {
  return 'Welcome';
}
