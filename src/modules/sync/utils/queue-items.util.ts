import { formatRelativeDate } from '../../../shared/utils/date-format.util';
import type { LocalDate } from '../../../shared/utils/local-date.util';
import { formatClockTime } from '../../../shared/utils/time-format.util';
import { formatTripTitle } from '../../trips/utils/trip-title.util';
import { SETTINGS_KEY } from '../constants/sync.constant';
import type {
  NamedPendingEntity,
  QueueItem,
  SyncQueueState,
} from '../interfaces/sync.interface';
import { getQueueKey } from './push-order.util';

interface QueueSources {
  entities: NamedPendingEntity[];
  hasPendingSettings: boolean;
  failuresByKey: SyncQueueState['failuresByKey'];
  today: LocalDate;
}

const KIND_LABELS: Record<QueueItem['kind'], string> = {
  trip: 'Trip',
  vehicle: 'Vehicle',
  odometerEntry: 'Odometer reading',
  savedLocation: 'Saved location',
  settings: 'Settings',
};

function describeEntity(
  { entity, name, trip }: NamedPendingEntity,
  today: LocalDate,
): Pick<QueueItem, 'title' | 'detail'> {
  if (trip) {
    const date = formatRelativeDate(trip.startDate, today);
    const time = formatClockTime(trip.startedAt, trip.utcOffsetMin);
    return { title: formatTripTitle(trip), detail: `${date}, ${time}` };
  }
  return name === null
    ? { title: KIND_LABELS[entity], detail: 'Deleted on this phone' }
    : { title: name, detail: KIND_LABELS[entity] };
}

/** Lists what the driver sees as unsynced, most recently changed first. */
export function buildQueueItems({
  entities,
  hasPendingSettings,
  failuresByKey,
  today,
}: QueueSources): QueueItem[] {
  function describeProgress(
    key: string,
  ): Pick<QueueItem, 'key' | 'isRejected' | 'reason'> {
    const failure = failuresByKey[key];
    return {
      key,
      isRejected: Boolean(failure?.rejectedVersion),
      reason: failure?.reason ?? null,
    };
  }

  const tripIds = new Set(
    entities
      .filter(({ entity }) => entity === 'trip')
      .map(({ entityId }) => entityId),
  );
  const items: QueueItem[] = [];
  for (const pending of entities) {
    const progress = describeProgress(getQueueKey(pending));
    // To the driver, a trip's odometer entry is part of the trip.
    const isPartOfTrip =
      pending.entity === 'odometerEntry' && tripIds.has(pending.entityId);
    if (!isPartOfTrip || progress.isRejected) {
      items.push({
        ...progress,
        ...describeEntity(pending, today),
        kind: pending.entity,
        tripId: pending.trip?.id ?? null,
      });
    }
  }
  if (hasPendingSettings) {
    items.push({
      ...describeProgress(SETTINGS_KEY),
      kind: 'settings',
      title: KIND_LABELS.settings,
      detail: 'Changed on this phone',
      tripId: null,
    });
  }
  return items.reverse();
}
