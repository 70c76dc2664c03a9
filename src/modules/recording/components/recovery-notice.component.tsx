import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { trips } from '../../../core/database/schema';
import { useDatabaseQuery } from '../../../core/database/use-database-query.hook';
import { useObservable } from '../../../core/state/use-observable.hook';
import { Banner } from '../../../shared/components';
import { formatClockTime } from '../../../shared/utils/time-format.util';
import { useRecordingServices } from '../recording.context';

/** Tells the driver that a trip was interrupted and has been saved. */
export function RecoveryNotice(): ReactElement | null {
  const navigation = useNavigation();
  const { recovery } = useRecordingServices();
  const tripId = useObservable(recovery.recoveredTripId);
  const { data: trip } = useDatabaseQuery({
    queryKey: ['recording', 'recovered-trip', tripId],
    tables: [trips],
    queryFn: recovery.findRecoveredTrip,
  });
  if (!trip?.endedAt) {
    return null;
  }

  const endTime = formatClockTime(trip.endedAt, trip.utcOffsetMin);
  return (
    <Banner
      icon="shield-checkmark-outline"
      message={`Your trip was interrupted at ${endTime}. It has been saved up to that point.`}
      actionLabel="View trip"
      onPress={() => {
        recovery.acknowledgeRecovery();
        navigation.navigate('TripDetail', { tripId: trip.id });
      }}
      onDismiss={recovery.acknowledgeRecovery}
    />
  );
}
