export function TripTipCard(_props: Record<string, unknown>): null {
  return null;
}
