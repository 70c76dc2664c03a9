export function VehiclePickerSheet(_props: Record<string, unknown>): null {
  return null;
}
