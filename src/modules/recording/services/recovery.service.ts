import type { Trip } from '../../../core/database/schema';
import {
  createObservable,
  type ReadonlyObservable,
} from '../../../core/state/observable';
import { STATUS_NOTIFICATION_ID } from '../constants/notification.constant';
import type { RecordingDependencies } from '../interfaces/recording-dependencies.interface';
import { findTrip, listUnfinishedTrips } from '../repositories/trip.repository';
import { startTimeout } from '../utils/timeout.util';
import { reconcileSegments } from './reconciliation.service';
import { recoverTrip } from './trip-recovery.service';

const RECOVERED_TRIP_KEY = 'recording.recoveredTripId';
/** Doubles with each failure, because each attempt rescores the trip. */
const FIRST_RETRY_DELAY_MS = 5_000;

export interface Recovery {
  /** The recovered trip that the driver has not acknowledged. It persists across launches. */
  recoveredTripId: ReadonlyObservable<string | null>;
  /** Resolves to null if that trip is not finalised yet, or has been deleted. */
  findRecoveredTrip(): Promise<Trip | null>;
  acknowledgeRecovery(): void;
  /**
   * Must be called before a trip starts, and may run concurrently with it. Each step can be repeated after
   * a kill. Never rejects: a trip that cannot be finalised, as on a full disk, is retried later.
   */
  recoverTrips(): Promise<void>;
  stopRetries(): void;
}

export function createRecovery(
  dependencies: RecordingDependencies,
  isTripActive: (tripId: string) => boolean,
): Recovery {
  const { accountStorage, adapters, database } = dependencies;
  const { reportError } = adapters.crashReporter;
  const recoveredTripId = createObservable(
    accountStorage.getItem(RECOVERED_TRIP_KEY),
  );
  let isStopped = false;

  async function attemptRecovery(
    trip: Trip,
    retryDelayMs: number,
  ): Promise<void> {
    if (isStopped) {
      return;
    }
    try {
      // Stored first, so that a kill right after finalisation cannot lose the notice.
      accountStorage.setItem(RECOVERED_TRIP_KEY, trip.id);
      recoveredTripId.setValue(trip.id);
      await recoverTrip(dependencies, trip);
    } catch (error) {
      reportError(error);
      startTimeout(
        adapters.clock,
        () => attemptRecovery(trip, 2 * retryDelayMs),
        retryDelayMs,
      );
    }
  }

  async function recoverUnfinishedTrips(): Promise<void> {
    const trips = await listUnfinishedTrips(database);
    if (trips.length > 0) {
      adapters.notifications
        .cancelNotification(STATUS_NOTIFICATION_ID)
        .catch(reportError);
    }
    await reconcileSegments(dependencies, isTripActive).catch(reportError);
    for (const trip of trips) {
      await attemptRecovery(trip, FIRST_RETRY_DELAY_MS);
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
    recoverTrips: () => recoverUnfinishedTrips().catch(reportError),
    stopRetries() {
      isStopped = true;
    },
  };
}
