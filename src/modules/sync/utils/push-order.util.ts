import type { SyncEntity } from '../../../core/database/schema';
import type { PendingEntity } from '../interfaces/sync.interface';

const ENTITY_ORDER: SyncEntity[] = [
  'vehicle',
  'trip',
  'odometerEntry',
  'savedLocation',
];

function isVehicleDeletion({ entity, isDeleted }: PendingEntity): boolean {
  return entity === 'vehicle' && isDeleted;
}

/** Lower stages are pushed first. A vehicle is deleted last, after its trips have left it. */
export function getPushStage(pending: PendingEntity): number {
  return isVehicleDeletion(pending)
    ? ENTITY_ORDER.length
    : ENTITY_ORDER.indexOf(pending.entity);
}

/** Whether `pending` has to wait for `unsent`, an entity of an earlier stage that is still queued. */
export function mustWaitFor(
  pending: PendingEntity,
  unsent: PendingEntity & { isRejected: boolean },
): boolean {
  if (unsent.entity === 'vehicle') {
    return unsent.isNew && unsent.entityId === pending.vehicleId;
  }
  if (unsent.entity === 'trip' && !unsent.isRejected) {
    // The server keeps a trip's odometer entry, which has the same id, with the trip's vehicle.
    return isVehicleDeletion(pending) || unsent.entityId === pending.entityId;
  }
  return false;
}
