export function VehicleSelector(_props: Record<string, unknown>): null {
  return null;
}
