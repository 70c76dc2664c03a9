import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Divider, SettingRow } from '../../../shared/components';
import { IconMarker } from '../../../shared/map/map-markers.component';
import { RouteMap } from '../../../shared/map/route-map.component';
import { EVENT_PRESENTATION } from '../../feedback/constants/event.constant';
import { usePreferences } from '../../preferences/hooks/use-preferences.hook';
import { useEventTrip } from '../hooks/use-event-trip.hook';
import type { ReportEvent } from '../interfaces/report.interface';

/** Shows where `event`, the latest at its location, happened, and links to that moment of its trip. */
export function RepeatedLocationMap({
  event,
}: {
  event: ReportEvent;
}): ReactElement {
  const navigation = useNavigation();
  const { units } = usePreferences();
  const { route, tripDescription } = useEventTrip(event);
  const { label, icon, tone } = EVENT_PRESENTATION[event.type];
  const markers = useMemo(
    () => [
      {
        id: event.id,
        position: event,
        accessibilityLabel: label,
        view: <IconMarker icon={icon} tone={tone} />,
      },
    ],
    [event, label, icon, tone],
  );

  return (
    <>
      <Divider />
      <RouteMap
        key={event.id}
        route={route}
        markers={markers}
        units={units}
        accessibilityLabel={`Map of where ${label.toLowerCase()} repeats`}
        style={styles.map}
      />
      <Divider />
      <SettingRow
        icon="play-circle-outline"
        label="See the latest one"
        description={tripDescription}
        onPress={() =>
          navigation.navigate('TripDetail', {
            tripId: event.tripId,
            timestampMs: event.timestampMs,
          })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 168 } });
