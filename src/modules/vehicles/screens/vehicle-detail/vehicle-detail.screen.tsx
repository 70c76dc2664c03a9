export function VehicleDetailScreen(): null {
  return null;
}
