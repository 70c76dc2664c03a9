import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Badge,
  BadgeGroup,
  Icon,
  ListRow,
  ScoreBadge,
} from '../../../shared/components';
import { useIsNarrowWindow } from '../../../shared/hooks/use-is-narrow-window.hook';
import { RouteThumbnail } from '../../../shared/map/route-thumbnail.component';
import {
  formatClockTime,
  formatDuration,
} from '../../../shared/utils/time-format.util';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { formatTripTitle } from '../../trips/utils/trip-title.util';
import type { HistoryTrip } from '../interfaces/history.interface';

interface TripRowProps {
  trip: HistoryTrip;
  vehicleName: string | undefined;
}

/** Shows the note because a search may have matched it. */
function TripTags({ trip, vehicleName }: TripRowProps): ReactElement {
  const caption = [vehicleName, trip.note].filter(Boolean).join(' · ');
  const isInterrupted = trip.state === 'interrupted';
  return (
    <>
      {caption ? (
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {caption}
        </AppText>
      ) : null}
      {(trip.hasImpact || trip.hasSavedClip || isInterrupted) && (
        <View style={styles.badges}>
          <BadgeGroup>
            {trip.hasImpact && (
              <Badge label="Possible collision" tone="danger" icon="warning" />
            )}
            {trip.hasSavedClip && (
              <Badge label="Saved clip" tone="warning" icon="bookmark" />
            )}
            {isInterrupted && <Badge label="Interrupted" tone="neutral" />}
          </BadgeGroup>
        </View>
      )}
    </>
  );
}

export const TripRow = memo(function TripRowView({
  trip,
  vehicleName,
}: TripRowProps): ReactElement {
  const navigation = useNavigation();
  const formatter = useUnitFormatter();
  const thumbnailSize = useIsNarrowWindow() ? 36 : 48;
  const details = [
    formatClockTime(trip.startedAt, trip.utcOffsetMin),
    formatter.formatDistance(trip.distanceM),
    formatDuration(trip.durationS),
  ];

  return (
    <ListRow
      leading={
        <RouteThumbnail route={trip.thumbnailRoute} size={thumbnailSize} />
      }
      title={formatTripTitle(trip)}
      titleAccessory={
        trip.hasProtection && (
          <Icon
            name="lock-closed"
            size={14}
            color="warning"
            label="Protected"
          />
        )
      }
      subtitle={details.join(' · ')}
      footer={<TripTags trip={trip} vehicleName={vehicleName} />}
      trailing={<ScoreBadge score={trip.score} />}
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
    />
  );
});

const styles = StyleSheet.create({ badges: { marginTop: 3 } });
