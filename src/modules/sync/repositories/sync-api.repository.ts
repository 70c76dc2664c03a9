import type { ApiClient } from '../../../core/api/api-client';
import type { ApiSchemas } from '../../../core/api/api-schemas';
import type { SyncEntity } from '../../../core/database/schema';
import type {
  ChangePage,
  EntityReference,
  Upload,
} from '../interfaces/sync.interface';

export interface SyncApi {
  uploadEntity(reference: EntityReference, upload: Upload): Promise<void>;
  deleteEntity(reference: EntityReference): Promise<void>;
  updateSettings(changes: ApiSchemas['Settings']): Promise<void>;
  fetchChanges(cursor: number): Promise<ChangePage>;
}

const COLLECTION_PATHS: Record<SyncEntity, string> = {
  vehicle: '/vehicles',
  trip: '/trips',
  odometerEntry: '/odometer-entries',
  savedLocation: '/saved-locations',
};

const BASE_TIMEOUT_MS = 20_000;
export const DOWNLOAD_TIMEOUT_MS = 120_000;
/** 40 kbit/s. With a fixed timeout, a long trip could never be uploaded over a weak link. */
const MIN_UPLOAD_BYTES_PER_MS = 5;

function getEntityPath({ entity, entityId }: EntityReference): string {
  return `${COLLECTION_PATHS[entity]}/${entityId}`;
}

/** Aborting `signal` cancels the requests in flight and refuses later ones. */
export function createSyncApi(
  { http }: ApiClient,
  signal: AbortSignal,
): SyncApi {
  return {
    async uploadEntity(reference, upload) {
      if (reference.entity === 'trip') {
        const transferMs = Math.ceil(
          JSON.stringify(upload).length / MIN_UPLOAD_BYTES_PER_MS,
        );
        await http.post('/sync/trips', upload, {
          signal,
          timeout: BASE_TIMEOUT_MS + transferMs,
        });
      } else {
        await http.put(getEntityPath(reference), upload, { signal });
      }
    },
    async deleteEntity(reference) {
      await http.delete(getEntityPath(reference), { signal });
    },
    async updateSettings(changes) {
      await http.patch('/settings', changes, { signal });
    },
    async fetchChanges(cursor) {
      const response = await http.get<ChangePage>('/sync/changes', {
        params: { cursor },
        signal,
        timeout: DOWNLOAD_TIMEOUT_MS,
      });
      return response.data;
    },
  };
}
