import { keyBy } from 'es-toolkit/array';

import { executeBatch } from '../../../core/database/database';
import type { Trip } from '../../../core/database/schema';
import {
  createObservable,
  type ReadonlyObservable,
} from '../../../core/state/observable';
import { STATUS_NOTIFICATION_ID } from '../constants/notification.constant';
import type { RecordingDependencies } from '../interfaces/recording-dependencies.interface';
import {
  buildSegmentProtection,
  listIncidents,
} from '../repositories/incident.repository';
import { findVideoEndMs } from '../repositories/segment.repository';
import {
  buildEventUpsert,
  findTrip,
  listFixes,
  listUnfinishedTrips,
} from '../repositories/trip.repository';
import { finaliseTrip } from './finalisation.service';
import { reconcileSegments } from './reconciliation.service';
import { buildSegmentRecovery } from './segment-recovery.service';
import { createTrackAnalyzer, getEventKey } from './track-analyzer.service';

const RECOVERED_TRIP_KEY = 'recording.recoveredTripId';

export interface Recovery {
  /** The recovered trip that the driver has not acknowledged. It persists across launches. */
  recoveredTripId: ReadonlyObservable<string | null>;
  /** Resolves to null if that trip is not finalised yet, or has been deleted. */
  findRecoveredTrip(): Promise<Trip | null>;
  acknowledgeRecovery(): void;
  /**
   * Must finish before a trip starts. Each step can be repeated after a kill. Never rejects: the
   * app has to open on a full disk too, and the next launch tries again.
   */
  recoverTrips(): Promise<void>;
}

async function recoverTrip(
  dependencies: RecordingDependencies,
  trip: Trip,
): Promise<void> {
  const { database } = dependencies;
  const analyzer = createTrackAnalyzer(trip);
  const fixes = await listFixes(database, trip.id);
  const eventVersions = [
    ...fixes.flatMap(fix => analyzer.addFix(fix).events),
    ...analyzer.finish().events,
  ];
  const events = Object.values(keyBy(eventVersions, getEventKey));
  const incidents = await listIncidents(database, trip.id);
  const analysis = analyzer.buildAnalysis();
  const lastActivityMs = Math.max(
    trip.startedAt,
    analysis.totals.lastPoint?.timestampMs ?? 0,
    ...incidents.map(incident => incident.timestampMs),
  );

  await executeBatch(database, [
    ...events.map(event => buildEventUpsert(database, trip.id, event)),
    ...(await buildSegmentRecovery(dependencies, trip.id, lastActivityMs)),
    ...incidents.map(incident => buildSegmentProtection(database, incident)),
  ]);

  const videoEndMs = await findVideoEndMs(database, trip.id);
  await finaliseTrip(dependencies, {
    trip,
    state: 'interrupted',
    endedAt: Math.max(lastActivityMs, videoEndMs ?? 0),
    analysis,
  });
}

export function createRecovery(dependencies: RecordingDependencies): Recovery {
  const { accountStorage, adapters, database } = dependencies;
  const { reportError } = adapters.crashReporter;
  const recoveredTripId = createObservable(
    accountStorage.getItem(RECOVERED_TRIP_KEY),
  );

  async function recoverUnfinishedTrips(): Promise<void> {
    for (const trip of await listUnfinishedTrips(database)) {
      // Stored first, so that a kill right after finalisation cannot lose the notice.
      accountStorage.setItem(RECOVERED_TRIP_KEY, trip.id);
      recoveredTripId.setValue(trip.id);
      adapters.notifications
        .cancelNotification(STATUS_NOTIFICATION_ID)
        .catch(reportError);
      await recoverTrip(dependencies, trip).catch(reportError);
    }
  }

  return {
    recoveredTripId,
    async findRecoveredTrip() {
      const tripId = recoveredTripId.getValue();
      const trip = tripId === null ? null : await findTrip(database, tripId);
      return trip?.state === 'interrupted' ? trip : null;
    },
    acknowledgeRecovery() {
      accountStorage.removeItem(RECOVERED_TRIP_KEY);
      recoveredTripId.setValue(null);
    },
    async recoverTrips() {
      await reconcileSegments(dependencies).catch(reportError);
      await recoverUnfinishedTrips().catch(reportError);
    },
  };
}
