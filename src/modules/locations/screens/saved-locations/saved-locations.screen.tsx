export function SavedLocationsScreen(): null {
  return null;
}
