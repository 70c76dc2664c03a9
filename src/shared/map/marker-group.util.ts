/** Adds each marker to the first group whose first marker it overlaps. The order is preserved. */
export function groupOverlappingMarkers<Marker>(
  markers: readonly Marker[],
  isOverlapping: (first: Marker, second: Marker) => boolean,
): Marker[][] {
  const groups: Marker[][] = [];
  for (const marker of markers) {
    const group = groups.find(([first]) => isOverlapping(first, marker));
    if (group) {
      group.push(marker);
    } else {
      groups.push([marker]);
    }
  }
  return groups;
}
