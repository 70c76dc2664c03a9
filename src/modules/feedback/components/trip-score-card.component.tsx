export function TripScoreCard(_props: Record<string, unknown>): null {
  return null;
}
