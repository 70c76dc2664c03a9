import type { SyncEntity } from '../../../core/database/schema';
import type { ChangePage } from '../interfaces/sync.interface';

export function listDeletedIds(page: ChangePage, entity: SyncEntity): string[] {
  return page.tombstones
    .filter(tombstone => tombstone.entity === entity)
    .map(tombstone => tombstone.id);
}
