import { endOfDay } from 'date-fns/endOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';

import {
  type Database,
  executeBatch,
  type WriteStatement,
} from '../../../core/database/database';
import type { Clock } from '../../../core/interfaces/clock.interface';
import { createId } from '../../../shared/utils/id.util';
import {
  parseLocalDate,
  toLocalDate,
} from '../../../shared/utils/local-date.util';
import type {
  ManualReading,
  ReadingConflict,
  TripDistance,
} from '../interfaces/odometer.interface';
import {
  createOdometerRepository,
  type OdometerRepository,
} from '../repositories/odometer.repository';

export interface OdometerService extends Pick<
  OdometerRepository,
  'listHistoryPage'
> {
  /** Adds the trip's entry, or moves it to `vehicleId`, and recomputes later readings. Idempotent. */
  buildTripEntryStatements(trip: TripDistance): Promise<WriteStatement[]>;
  buildManualEntryStatements(reading: ManualReading): Promise<WriteStatement[]>;
  /** Adds missing trip entries and recomputes every trip entry's reading. */
  recomputeReadings(vehicleId: string): Promise<void>;
  findReadingConflict(reading: ManualReading): Promise<ReadingConflict | null>;
  saveManualReading(reading: ManualReading): Promise<void>;
  deleteManualEntry(entryId: string): Promise<void>;
}

/** Half of 0.1 mile, so that retyping a displayed reading is never a conflict. */
const DISPLAY_ROUNDING_KM = 0.081;

export function createOdometerService(
  database: Database,
  clock: Clock,
): OdometerService {
  const repository = createOdometerRepository(database);

  /** Orders a reading after its day's existing entries. A correction that keeps its date keeps its order. */
  async function resolveRecordedAt({
    vehicleId,
    entryId,
    date,
  }: ManualReading): Promise<number> {
    const entry = entryId ? await repository.findEntry(entryId) : undefined;
    if (entry && toLocalDate(entry.recordedAt) === date) {
      return entry.recordedAt;
    }
    const dayEnd = endOfDay(parseLocalDate(date));
    const lastEntry = await repository.findPreviousEntry({
      vehicleId,
      recordedAt: dayEnd.getTime(),
    });
    const preferredMs = Math.min(
      clock.getNowMs(),
      startOfMinute(dayEnd).getTime(),
    );
    return lastEntry
      ? Math.max(preferredMs, lastEntry.recordedAt + 1)
      : preferredMs;
  }

  function buildRecomputeStatements(vehicleId: string): WriteStatement[] {
    return [
      repository.buildMissingTripEntriesInsert(vehicleId),
      repository.buildReadingsUpdate(vehicleId, 0),
    ];
  }

  async function buildManualEntryStatements(
    reading: ManualReading,
  ): Promise<WriteStatement[]> {
    const { vehicleId, entryId = createId(), readingKm } = reading;
    const recordedAt = await resolveRecordedAt(reading);
    return [
      repository.buildUpsert({
        id: entryId,
        vehicleId,
        source: 'manual',
        readingKm,
        recordedAt,
        tripId: null,
        distanceM: null,
      }),
      ...buildRecomputeStatements(vehicleId),
    ];
  }

  return {
    listHistoryPage: repository.listHistoryPage,
    buildManualEntryStatements,

    async buildTripEntryStatements({
      tripId,
      vehicleId,
      distanceM,
      endedAt: recordedAt,
    }) {
      const storedEntry = await repository.findEntry(tripId);
      const baseEntry =
        storedEntry ??
        (await repository.findPreviousEntry({ vehicleId, recordedAt }));
      if (!baseEntry) {
        return [];
      }
      const statements = [
        repository.buildUpsert({
          id: tripId,
          tripId,
          vehicleId,
          source: 'trip',
          readingKm: baseEntry.readingKm,
          distanceM,
          recordedAt,
        }),
        repository.buildReadingsUpdate(vehicleId, recordedAt),
      ];
      if (storedEntry) {
        statements.push(
          repository.buildReadingsUpdate(
            storedEntry.vehicleId,
            storedEntry.recordedAt,
          ),
        );
      }
      return statements;
    },

    recomputeReadings: vehicleId =>
      executeBatch(database, buildRecomputeStatements(vehicleId)),

    async findReadingConflict(reading) {
      const { vehicleId, entryId, readingKm } = reading;
      const search = {
        vehicleId,
        excludedId: entryId,
        recordedAt: await resolveRecordedAt(reading),
      };
      const previousEntry = await repository.findPreviousEntry(search);
      if (
        previousEntry &&
        readingKm < previousEntry.readingKm - DISPLAY_ROUNDING_KM
      ) {
        return { kind: 'lower', entry: previousEntry };
      }
      const nextEntry = await repository.findNextManualEntry(search);
      if (nextEntry && readingKm > nextEntry.readingKm + DISPLAY_ROUNDING_KM) {
        return { kind: 'higher', entry: nextEntry };
      }
      return null;
    },

    async saveManualReading(reading) {
      await executeBatch(database, await buildManualEntryStatements(reading));
    },

    async deleteManualEntry(entryId) {
      const entry = await repository.findEntry(entryId);
      if (entry?.source === 'manual') {
        await executeBatch(database, [
          repository.buildDelete(entryId),
          repository.buildReadingsUpdate(entry.vehicleId, entry.recordedAt),
        ]);
      }
    },
  };
}
