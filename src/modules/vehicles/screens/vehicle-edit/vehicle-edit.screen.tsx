export function VehicleEditScreen(): null {
  return null;
}
