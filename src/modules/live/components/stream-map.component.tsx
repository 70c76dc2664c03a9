import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { MapMarker } from '../../../core/interfaces/map.interface';
import {
  useObservable,
  useObservableSelector,
} from '../../../core/state/use-observable.hook';
import {
  AppText,
  Card,
  IconDisc,
  OverlayPill,
} from '../../../shared/components';
import { VehicleMarker } from '../../../shared/map/map-markers.component';
import { RouteMap } from '../../../shared/map/route-map.component';
import { SPACING } from '../../../shared/theme';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import type { WatchService } from '../interfaces/watch.interface';

const NO_MARKERS: readonly MapMarker[] = [];

export function StreamMap({ watch }: { watch: WatchService }): ReactElement {
  const { units } = useUnitFormatter();
  const route = useObservable(watch.route);
  const isPositionCurrent = useObservableSelector(
    watch.state,
    state => state.isPositionCurrent,
  );

  if (route.length === 0) {
    return (
      <Card style={[styles.card, styles.emptyCard]}>
        <IconDisc icon="navigate-outline" tone="neutral" />
        <AppText variant="bodySmall" align="center">
          No position yet
        </AppText>
      </Card>
    );
  }
  return (
    <Card isPadded={false} style={styles.card}>
      <RouteMap
        accessibilityLabel="Map of the vehicle's position"
        route={route}
        markers={NO_MARKERS}
        vehicle={{
          position: watch.position,
          view: <VehicleMarker hasHalo />,
          isFollowed: true,
        }}
        units={units}
        style={StyleSheet.absoluteFill}
      />
      {!isPositionCurrent && (
        <OverlayPill
          label="Last known position"
          icon="time-outline"
          iconColor="warning"
          style={styles.stalePill}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 200 },
  emptyCard: { alignItems: 'center', justifyContent: 'center' },
  stalePill: { position: 'absolute', top: SPACING.gap, left: SPACING.gap },
});
