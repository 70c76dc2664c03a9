export function StorageMeter(_props: Record<string, unknown>): null {
  return null;
}
