export function SignOutButton(_props: Record<string, unknown>): null {
  return null;
}
