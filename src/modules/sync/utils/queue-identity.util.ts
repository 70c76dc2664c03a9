import type { SyncedPreferences } from '../../preferences/interfaces/preferences.interface';
import type {
  EntityReference,
  QueueIdentity,
  SyncQueueState,
} from '../interfaces/sync.interface';

export function identifyEntity({
  entity,
  entityId,
  lastSequence,
}: EntityReference & { lastSequence: number }): QueueIdentity {
  return { key: `${entity}:${entityId}`, version: String(lastSequence) };
}

/** Returns null if `changes` is empty. */
export function identifySettings(
  changes: Partial<SyncedPreferences>,
): QueueIdentity | null {
  return Object.keys(changes).length > 0
    ? { key: 'settings', version: JSON.stringify(changes) }
    : null;
}

export function isVersionRejected(
  { key, version }: QueueIdentity,
  failuresByKey: SyncQueueState['failuresByKey'],
): boolean {
  return failuresByKey[key]?.rejectedVersion === version;
}
