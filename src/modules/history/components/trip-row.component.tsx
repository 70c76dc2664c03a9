import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { Icon, ListRow, ScoreBadge } from '../../../shared/components';
import { RouteThumbnail } from '../../../shared/map/route-thumbnail.component';
import {
  formatClockTime,
  formatDuration,
} from '../../../shared/utils/time-format.util';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { formatTripTitle } from '../../trips/utils/trip-title.util';
import type { HistoryTrip } from '../interfaces/history.interface';

export const TripRow = memo(function TripRowView({
  trip,
}: {
  trip: HistoryTrip;
}): ReactElement {
  const navigation = useNavigation();
  const formatter = useUnitFormatter();
  const details = [
    formatClockTime(trip.startedAt, trip.utcOffsetMin),
    formatter.formatDistance(trip.distanceM),
    formatDuration(trip.durationS),
    trip.hasImpact && 'Impact',
    trip.hasSavedClip && 'Saved clip',
    trip.state === 'interrupted' && 'Interrupted',
  ];

  return (
    <ListRow
      leading={<RouteThumbnail route={trip.thumbnailRoute} size={48} />}
      title={formatTripTitle(trip)}
      titleAccessory={
        <>
          {trip.hasImpact && <Icon name="warning" size={15} color="danger" />}
          {trip.hasProtection && (
            <Icon
              name="lock-closed"
              size={14}
              color="warning"
              label="Protected"
            />
          )}
        </>
      }
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<ScoreBadge score={trip.score} />}
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
    />
  );
});
