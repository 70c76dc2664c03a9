import { formatRelativeDate } from '../../../shared/utils/date-format.util';
import type { LocalDate } from '../../../shared/utils/local-date.util';
import { formatClockTime } from '../../../shared/utils/time-format.util';
import type { SyncedPreferences } from '../../preferences/interfaces/preferences.interface';
import { formatTripTitle } from '../../trips/utils/trip-title.util';
import type {
  NamedPendingEntity,
  QueueIdentity,
  QueueItem,
  SyncQueueState,
} from '../interfaces/sync.interface';
import {
  identifyEntity,
  identifySettings,
  isVersionRejected,
} from './queue-identity.util';

interface QueueSources {
  entities: NamedPendingEntity[];
  pendingSettings: Partial<SyncedPreferences>;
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
  { entity, entityId, name, trip }: NamedPendingEntity,
  today: LocalDate,
): Pick<QueueItem, 'title' | 'detail' | 'entityId'> {
  if (trip) {
    const date = formatRelativeDate(trip.startDate, today);
    const time = formatClockTime(trip.startedAt, trip.utcOffsetMin);
    return {
      title: formatTripTitle(trip),
      detail: `${date}, ${time}`,
      entityId,
    };
  }
  return name === null
    ? {
        title: KIND_LABELS[entity],
        detail: 'Deleted on this phone',
        entityId: null,
      }
    : { title: name, detail: KIND_LABELS[entity], entityId };
}

/** Lists what the driver sees as unsynced, most recently changed first. */
export function buildQueueItems({
  entities,
  pendingSettings,
  failuresByKey,
  today,
}: QueueSources): QueueItem[] {
  function describeAttempts(
    identity: QueueIdentity,
  ): Pick<QueueItem, 'key' | 'isRejected' | 'reason'> {
    const failure = failuresByKey[identity.key];
    const isRejected = isVersionRejected(identity, failuresByKey);
    // The reason for a rejection is obsolete once the item has been edited.
    const isReasonCurrent = isRejected || failure?.rejectedVersion === null;
    return {
      key: identity.key,
      isRejected,
      reason: failure && isReasonCurrent ? failure.reason : null,
    };
  }

  const tripIds = new Set(
    entities
      .filter(({ entity }) => entity === 'trip')
      .map(({ entityId }) => entityId),
  );
  const rejectedIds = new Set(
    entities
      .filter(pending =>
        isVersionRejected(identifyEntity(pending), failuresByKey),
      )
      .map(({ entityId }) => entityId),
  );

  const items: QueueItem[] = [];
  for (const pending of entities) {
    const item = {
      ...describeAttempts(identifyEntity(pending)),
      ...describeEntity(pending, today),
      kind: pending.entity,
    };
    if (pending.trip && rejectedIds.has(pending.trip.vehicleId)) {
      item.reason ??= 'Syncs after its vehicle does.';
    }
    // To the driver, a trip's odometer entry is part of the trip.
    const isPartOfTrip =
      pending.entity === 'odometerEntry' && tripIds.has(pending.entityId);
    if (!isPartOfTrip || item.isRejected) {
      items.push(item);
    }
  }

  const settingsIdentity = identifySettings(pendingSettings);
  if (settingsIdentity) {
    items.push({
      ...describeAttempts(settingsIdentity),
      kind: 'settings',
      title: KIND_LABELS.settings,
      detail: 'Changed on this phone',
      entityId: null,
    });
  }
  return items.reverse();
}
