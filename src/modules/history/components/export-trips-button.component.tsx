export function ExportTripsButton(_props: Record<string, unknown>): null {
  return null;
}
