import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText, Icon, ListRow } from '../../../shared/components';
import { formatRelativeDate } from '../../../shared/utils/date-format.util';
import {
  type LocalDate,
  toLocalDate,
} from '../../../shared/utils/local-date.util';
import type { UnitFormatter } from '../../../shared/utils/unit-formatter.util';
import type { OdometerHistoryEntry } from '../interfaces/odometer.interface';

interface OdometerEntryRowProps {
  entry: OdometerHistoryEntry;
  formatter: UnitFormatter;
  today: LocalDate;
  onCorrect: () => void;
}

/** A manual entry opens its correction, and a trip entry opens its trip. */
export function OdometerEntryRow({
  entry,
  formatter,
  today,
  onCorrect,
}: OdometerEntryRowProps): ReactElement {
  const navigation = useNavigation();
  const title = formatter.formatOdometer(entry.readingKm);
  const date = formatRelativeDate(toLocalDate(entry.recordedAt), today);
  if (entry.source === 'manual') {
    return (
      <ListRow
        icon="speedometer-outline"
        title={title}
        subtitle={`${date} · Entered by you`}
        trailing={
          <Icon name="create-outline" color="textMuted" label="Correct" />
        }
        onPress={onCorrect}
      />
    );
  }
  const tripId = entry.existingTripId;
  return (
    <ListRow
      icon="navigate-outline"
      tone="neutral"
      title={title}
      subtitle={`${date} · ${tripId ? 'Trip' : 'Deleted trip'}`}
      trailing={
        <AppText variant="label">{`+${formatter.formatDistance(entry.distanceM ?? 0)}`}</AppText>
      }
      hasChevron={tripId !== null}
      onPress={
        tripId ? () => navigation.navigate('TripDetail', { tripId }) : undefined
      }
    />
  );
}
