export function SyncBanner(_props: Record<string, unknown>): null {
  return null;
}
