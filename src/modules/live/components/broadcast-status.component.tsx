export function BroadcastStatus(_props: Record<string, unknown>): null {
  return null;
}
