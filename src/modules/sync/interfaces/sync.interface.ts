import type { ApiSchemas } from '../../../core/api/api-schemas';
import type { SyncEntity, Trip } from '../../../core/database/schema';

export type ChangePage = ApiSchemas['ChangePage'];

/** A JSON body that holds a new record, or only the changed fields of a stored one. */
export type Upload = Record<string, unknown>;

export type SyncedRecord = { id: string } & Record<string, unknown>;

export interface EntityReference {
  entity: SyncEntity;
  entityId: string;
}

/** An entity with change markers. */
export interface PendingEntity extends EntityReference {
  lastSequence: number;
  /** Whether the server has yet to confirm the entity's creation. */
  isNew: boolean;
  isDeleted: boolean;
  /** The vehicle of a trip or an odometer entry. */
  vehicleId: string | null;
}

/** A pending entity with the name or trip that the driver knows it by. A deleted one has neither. */
export interface NamedPendingEntity extends EntityReference {
  lastSequence: number;
  /** The name of the saved location, the vehicle or the odometer entry's vehicle. */
  name: string | null;
  trip: Trip | null;
}

export interface QueueIdentity {
  key: string;
  /** Changes with each edit, so that a rejected item is sent again once it has been corrected. */
  version: string;
}

export interface PushFailure {
  attemptCount: number;
  /** In the driver's words. */
  reason: string;
  /** The version that the server refused. Null if the failure is retried automatically. */
  rejectedVersion: string | null;
}

export interface Backoff {
  failedRunCount: number;
  nextRunAtMs: number;
}

export interface SyncQueueState {
  failuresByKey: Partial<Record<string, PushFailure>>;
  backoff: Backoff | null;
  lastSyncedAtMs: number | null;
}

/** One row of the Sync screen. */
export interface QueueItem {
  key: string;
  kind: SyncEntity | 'settings';
  title: string;
  detail: string;
  /** Null for the settings and for a deleted entity. */
  entityId: string | null;
  /** Whether the server refused the item, so that it waits for Retry or for another edit. */
  isRejected: boolean;
  reason: string | null;
}

export interface SyncStatus {
  waitingItems: QueueItem[];
  failedItems: QueueItem[];
  isOffline: boolean;
  isSyncing: boolean;
  isRetryScheduled: boolean;
  lastSyncedAtMs: number | null;
}
