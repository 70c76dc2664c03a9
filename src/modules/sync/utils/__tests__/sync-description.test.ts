import { buildTrip } from '../../../../../test/factories/trip.factory';
import type {
  NamedPendingEntity,
  SyncStatus,
} from '../../interfaces/sync.interface';
import { buildQueueItems } from '../queue-items.util';
import {
  describeSyncStatus,
  summarizeSyncStatus,
} from '../sync-description.util';

const trip = buildTrip();
const tripWithEntry: NamedPendingEntity[] = [
  { entity: 'trip', entityId: trip.id, lastSequence: 2, name: null, trip },
  {
    entity: 'odometerEntry',
    entityId: trip.id,
    lastSequence: 2,
    name: 'Van 2',
    trip: null,
  },
];

function buildItems(pendingSettings = {}) {
  return buildQueueItems({
    entities: tripWithEntry,
    pendingSettings,
    failuresByKey: {},
    today: trip.startDate,
  });
}

function buildStatus(overrides: Partial<SyncStatus>): SyncStatus {
  return {
    waitingItems: [],
    failedItems: [],
    isOffline: false,
    isSyncing: false,
    isRetryScheduled: false,
    lastSyncedAtMs: 1,
    ...overrides,
  };
}

it.each<[string | null, Partial<SyncStatus>]>([
  [null, { isOffline: true }],
  [null, { waitingItems: buildItems() }],
  [
    "1 trip will sync when you're back online",
    { waitingItems: buildItems(), isOffline: true },
  ],
  [
    '1 trip and 1 other change will sync when the server responds',
    { waitingItems: buildItems({ units: 'metric' }), isRetryScheduled: true },
  ],
  ["1 trip couldn't sync", { failedItems: buildItems(), isOffline: true }],
  [
    "Your account will sync when you're back online",
    { lastSyncedAtMs: null, isOffline: true },
  ],
])('gives the banner message %p', (expectedMessage, overrides) => {
  expect(describeSyncStatus(buildStatus(overrides)).bannerMessage).toBe(
    expectedMessage,
  );
});

it.each<[string, Partial<SyncStatus>]>([
  ['all trips synced', {}],
  ['not synced yet', { lastSyncedAtMs: null }],
  ['1 trip waiting to sync', { waitingItems: buildItems() }],
])('gives the summary %p', (expectedSummary, overrides) => {
  expect(summarizeSyncStatus(buildStatus(overrides))).toBe(expectedSummary);
});

it.each([
  { rejectedVersion: '2', isRejected: true },
  { rejectedVersion: '1', isRejected: false },
])(
  'shows an item as rejected only until it is edited again (%p)',
  ({ rejectedVersion, isRejected }) => {
    const items = buildQueueItems({
      entities: tripWithEntry,
      pendingSettings: {},
      failuresByKey: {
        [`trip:${trip.id}`]: {
          attemptCount: 1,
          reason: 'Refused.',
          rejectedVersion,
        },
      },
      today: trip.startDate,
    });

    expect(items).toMatchObject([
      { isRejected, reason: isRejected ? 'Refused.' : null },
    ]);
  },
);
