import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapMarker } from '../../core/interfaces/map.interface';
import { calculateDistanceM } from '../utils/geo.util';
import { groupOverlappingMarkers } from './marker-group.util';

/** Markers this close still overlap at street zoom. */
const MERGE_DISTANCE_M = 40;
const MAX_ROW_LENGTH = 3;

/** Shows the last few markers of `children` side by side. */
export function MarkerRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      {Children.toArray(children).slice(-MAX_ROW_LENGTH)}
    </View>
  );
}

/** Replaces the markers at one position with a row that has the last one's position and action. */
export function mergeCoincidentMarkers(
  markers: readonly MapMarker[],
): MapMarker[] {
  return groupOverlappingMarkers(
    markers,
    (first, second) =>
      calculateDistanceM(first.position, second.position) <= MERGE_DISTANCE_M,
  ).map(group => ({
    ...group[group.length - 1],
    id: group.map(({ id }) => id).join(),
    accessibilityLabel: group
      .map(marker => marker.accessibilityLabel)
      .join(', '),
    view: (
      <MarkerRow>
        {group.map(({ id, view }) => (
          <Fragment key={id}>{view}</Fragment>
        ))}
      </MarkerRow>
    ),
  }));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
