export function RecordButton(_props: Record<string, unknown>): null {
  return null;
}
