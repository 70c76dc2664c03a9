export function NameLocationSheet(_props: Record<string, unknown>): null {
  return null;
}
