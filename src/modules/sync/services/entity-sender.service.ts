import { toApiError } from '../../../core/api/api-error';
import type { Database } from '../../../core/database/database';
import type { PendingEntity } from '../interfaces/sync.interface';
import type { PendingChangeRepository } from '../repositories/pending-change.repository';
import type { SyncApi } from '../repositories/sync-api.repository';
import {
  readUpload,
  type UploadSubject,
} from '../repositories/upload.repository';

/** Sends an entity's changes, and clears its markers once the server has confirmed them. */
export type SendEntity = (pending: PendingEntity) => Promise<void>;

interface EntitySenderDependencies {
  database: Database;
  pendingChanges: PendingChangeRepository;
  syncApi: SyncApi;
}

/** A server restored from a backup can lack records that it once confirmed. */
const MISSING_RECORD_CODES = ['incomplete_record', 'vehicle_not_found'];

export function createEntitySender({
  database,
  pendingChanges,
  syncApi,
}: EntitySenderDependencies): SendEntity {
  async function sendCurrentState(subject: UploadSubject): Promise<void> {
    const upload = await readUpload(
      database,
      subject,
      await pendingChanges.listMarkers(subject),
    );
    await (upload
      ? syncApi.uploadEntity(subject, upload)
      : syncApi.deleteEntity(subject));
  }

  async function sendChanges(pending: PendingEntity): Promise<void> {
    try {
      await sendCurrentState(pending);
    } catch (error) {
      if (!MISSING_RECORD_CODES.includes(toApiError(error).code)) {
        throw error;
      }
      if (pending.vehicleId !== null) {
        await sendCurrentState({
          entity: 'vehicle',
          entityId: pending.vehicleId,
          isNew: true,
        });
      }
      await sendCurrentState({ ...pending, isNew: true });
    }
  }

  return async pending => {
    await (pending.isDeleted
      ? syncApi.deleteEntity(pending)
      : sendChanges(pending));
    await pendingChanges.clearMarkers(pending);
  };
}
