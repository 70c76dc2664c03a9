import type { ApiSchemas } from '../../../core/api/api-schemas';
import {
  type DrivingEvent,
  drivingEvents,
  type Incident,
  incidents,
  odometerEntries,
  type OdometerEntry,
  type SavedLocation,
  savedLocations,
  type SyncEntity,
  type Trip,
  trips,
  type Vehicle,
  vehicles,
  type VideoSegment,
  videoSegments,
} from '../../../core/database/schema';
import type { SyncedTable } from '../interfaces/synced-table.interface';

/** Accepts only fields that are both a column of `Row` and a property of the API schema. */
type Declaration<Row, Schema extends keyof ApiSchemas> = SyncedTable<
  keyof Row & keyof ApiSchemas[Schema] & string
>;

function hasFinishedTrip(row: string): string {
  return `exists (select 1 from trips where trips.id = ${row}.trip_id and ended_at is not null)`;
}

const vehicle: Declaration<Vehicle, 'Vehicle'> = {
  table: vehicles,
  entity: 'vehicle',
  entityIdColumn: vehicles.id,
  fields: [
    'name',
    'make',
    'model',
    'year',
    'plate',
    'fuelType',
    'archived',
    'createdAt',
  ],
};

const odometerEntry: Declaration<OdometerEntry, 'OdometerEntry'> = {
  table: odometerEntries,
  entity: 'odometerEntry',
  entityIdColumn: odometerEntries.id,
  fields: [
    'vehicleId',
    'tripId',
    'source',
    'readingKm',
    'distanceM',
    'recordedAt',
  ],
  derivedWhen: { readingKm: row => `${row}.source = 'trip'` },
  // The vehicle is already gone when its deletion cascades, and its tombstone covers the entry.
  tombstoneWhen: row => `${row}.vehicle_id in (select id from vehicles)`,
};

const savedLocation: Declaration<SavedLocation, 'SavedLocation'> = {
  table: savedLocations,
  entity: 'savedLocation',
  entityIdColumn: savedLocations.id,
  fields: ['name', 'lat', 'lng'],
};

const trip: Declaration<Trip, 'Trip'> = {
  table: trips,
  entity: 'trip',
  entityIdColumn: trips.id,
  fields: [
    'vehicleId',
    'state',
    'startedAt',
    'endedAt',
    'startDate',
    'utcOffsetMin',
    'timeZone',
    'startLat',
    'startLng',
    'endLat',
    'endLng',
    'distanceM',
    'durationS',
    'maxSpeedKmh',
    'avgSpeedKmh',
    'score',
    'sensitivity',
    'speedCapKmh',
    'note',
    'protected',
    'missingVideoReason',
    'thumbnailRoute',
  ],
  syncedWhen: row => `${row}.ended_at is not null`,
};

const events: Declaration<DrivingEvent, 'DrivingEvent'> = {
  table: drivingEvents,
  entity: 'trip',
  entityIdColumn: drivingEvents.tripId,
  fields: [
    'type',
    'timestampMs',
    'lat',
    'lng',
    'severity',
    'durationMs',
    'startSpeedKmh',
    'endSpeedKmh',
    'peakSpeedKmh',
    'dismissed',
  ],
  syncedWhen: hasFinishedTrip,
};

const tripIncidents: Declaration<Incident, 'Incident'> = {
  table: incidents,
  entity: 'trip',
  entityIdColumn: incidents.tripId,
  fields: ['source', 'timestampMs', 'lat', 'lng', 'peakG', 'protected'],
  syncedWhen: hasFinishedTrip,
};

const segments: Declaration<VideoSegment, 'VideoSegment'> = {
  table: videoSegments,
  entity: 'trip',
  entityIdColumn: videoSegments.tripId,
  fields: [
    'index',
    'startedAt',
    'durationMs',
    'sizeBytes',
    'sha256',
    'mediaType',
    'fileStatus',
    'protected',
  ],
  syncedWhen: row => `${row}.file_status <> 'open' and ${hasFinishedTrip(row)}`,
  // Local eviction leaves a backed-up segment `uploaded`, so it discards only an unfinished upload.
  flags: {
    isDeleted:
      "OLD.state in ('uploading', 'uploaded') and NEW.state = 'deleted'",
  },
};

export const ENTITY_TABLES: Record<SyncEntity, SyncedTable> = {
  vehicle,
  trip,
  odometerEntry,
  savedLocation,
};

/** By their property name in a trip's JSON. */
export const TRIP_CHILD_TABLES = { events, incidents: tripIncidents, segments };

export const SYNCED_TABLES: SyncedTable[] = [
  ...Object.values(ENTITY_TABLES),
  ...Object.values(TRIP_CHILD_TABLES),
];
