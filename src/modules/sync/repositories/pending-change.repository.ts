import { and, eq, lte, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../../core/database/database';
import {
  type ChangeMarker,
  odometerEntries,
  pendingChanges,
  savedLocations,
  type SyncEntity,
  trips,
  vehicles,
} from '../../../core/database/schema';
import { ENTITY_TABLES } from '../constants/synced-tables.constant';
import type {
  EntityReference,
  NamedPendingEntity,
  PendingEntity,
} from '../interfaces/sync.interface';

export interface PendingChangeRepository {
  /** Least recently changed first. */
  listPendingEntities(): Promise<PendingEntity[]>;
  listNamedEntities(): Promise<NamedPendingEntity[]>;
  listMarkers(reference: EntityReference): Promise<ChangeMarker[]>;
  /** Markers after `lastSequence` stay: they were written while the push was in flight. */
  clearMarkers(pending: PendingEntity): Promise<void>;
}

const { entity, entityId, recordId, operation, sequence } = pendingChanges;
const lastSequence = sql<number>`max(${sequence})`;

function matchEntity(reference: EntityReference): SQL | undefined {
  return and(eq(entity, reference.entity), eq(entityId, reference.entityId));
}

function joinEntity(name: SyncEntity): SQL | undefined {
  return and(eq(entity, name), eq(entityId, ENTITY_TABLES[name].table.id));
}

function hasEntityOperation(name: ChangeMarker['operation']): SQL<boolean> {
  return sql`max(${operation} = ${name} and ${recordId} = ${entityId})`.mapWith(
    Boolean,
  );
}

export function createPendingChangeRepository(
  database: Database,
): PendingChangeRepository {
  return {
    listPendingEntities: async () =>
      database
        .select({
          entity,
          entityId,
          lastSequence,
          isNew: hasEntityOperation('create'),
          isDeleted: hasEntityOperation('delete'),
          vehicleId: sql<
            string | null
          >`coalesce(${trips.vehicleId}, ${odometerEntries.vehicleId})`,
        })
        .from(pendingChanges)
        .leftJoin(trips, joinEntity('trip'))
        .leftJoin(odometerEntries, joinEntity('odometerEntry'))
        .groupBy(entity, entityId)
        .orderBy(lastSequence),

    listNamedEntities: async () =>
      database
        .select({
          entity,
          entityId,
          lastSequence,
          name: sql<
            string | null
          >`coalesce(${savedLocations.name}, ${vehicles.name})`,
          trip: trips,
        })
        .from(pendingChanges)
        .leftJoin(trips, joinEntity('trip'))
        .leftJoin(odometerEntries, joinEntity('odometerEntry'))
        .leftJoin(savedLocations, joinEntity('savedLocation'))
        .leftJoin(
          vehicles,
          eq(
            vehicles.id,
            sql`coalesce(${odometerEntries.vehicleId}, ${entityId})`,
          ),
        )
        .groupBy(entity, entityId)
        .orderBy(lastSequence),

    listMarkers: async reference =>
      database.select().from(pendingChanges).where(matchEntity(reference)),

    async clearMarkers(pending) {
      await database
        .delete(pendingChanges)
        .where(and(matchEntity(pending), lte(sequence, pending.lastSequence)));
    },
  };
}
