export function RecoveryNotice(_props: Record<string, unknown>): null {
  return null;
}
