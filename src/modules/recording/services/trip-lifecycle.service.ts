import { once } from 'es-toolkit/function';

import { createId } from '../../../shared/utils/id.util';
import {
  getUtcOffsetMin,
  toLocalDate,
} from '../../../shared/utils/local-date.util';
import type {
  ActiveTrip,
  TripVehicle,
} from '../interfaces/recording.interface';
import type { RecordingDependencies } from '../interfaces/recording-dependencies.interface';
import type { TripParameters } from '../interfaces/trip-context.interface';
import {
  buildUnfinishedTripUpdate,
  insertTrip,
} from '../repositories/trip.repository';
import { waitWithTimeout } from '../utils/timeout.util';
import { createDeviceMonitor } from './device-monitor.service';
import { finaliseTrip } from './finalisation.service';
import type { SegmentMaintenance } from './segment-maintenance.service';
import { startTripSession } from './trip-session.service';
import { applyTripTime } from './trip-time.service';
import { createWriteQueue } from './write-queue.service';

/** After this the trip starts on the default conditions, and the next poll corrects them. */
const CONDITIONS_TIMEOUT_MS = 2_000;

export type StopCause = 'driver' | 'idle_timeout';

interface TripOptions {
  vehicle: TripVehicle;
  maintenance: SegmentMaintenance;
  onIdleTimeout(): void;
}

export interface OpenTrip extends ActiveTrip {
  saveClip(): void;
  /** Stops the session and finalises the trip. After a rejection, another call retries the writes. */
  closeTrip(cause: StopCause): Promise<void>;
}

async function createTrip(
  { adapters: { clock, device }, database, preferences }: RecordingDependencies,
  vehicleId: string,
): Promise<TripParameters> {
  const { sensitivity, speedCapKmh, quality, isAudioEnabled } =
    preferences.getPreferences();
  const startedAt = clock.getNowMs();
  const trip = {
    id: createId(),
    vehicleId,
    startedAt,
    sensitivity,
    speedCapKmh,
  };
  await insertTrip(database, {
    ...trip,
    state: 'recording',
    startDate: toLocalDate(startedAt),
    utcOffsetMin: getUtcOffsetMin(startedAt),
    timeZone: device.getTimeZone(),
  });
  return { ...trip, quality, isAudioEnabled };
}

/** Stores a new trip and starts its session. It does not wait for the camera or for GPS. */
export async function openTrip(
  dependencies: RecordingDependencies,
  { vehicle, maintenance, onIdleTimeout }: TripOptions,
): Promise<OpenTrip> {
  const { database } = dependencies;
  const adapters = applyTripTime(dependencies.adapters);
  const deviceMonitor = createDeviceMonitor(adapters);
  await waitWithTimeout(deviceMonitor.refreshConditions(), {
    clock: adapters.clock,
    timeoutMs: CONDITIONS_TIMEOUT_MS,
    name: 'refreshConditions',
  }).catch(adapters.crashReporter.reportError);

  const trip = await createTrip({ ...dependencies, adapters }, vehicle.id);
  const writeQueue = createWriteQueue(
    database,
    adapters.crashReporter.reportError,
  );
  const { stopSession, ...session } = startTripSession(
    { ...dependencies, adapters, trip, writeQueue, maintenance },
    { deviceMonitor, onIdleTimeout },
  );

  const stopOnce = once(async (cause: StopCause) => {
    const stoppedAtMs = adapters.clock.getNowMs();
    writeQueue.enqueue(
      buildUnfinishedTripUpdate(database, trip.id, { state: 'finalising' }),
    );
    const analysis = await stopSession();
    const endMs =
      cause === 'idle_timeout' ? analysis.totals.lastMovementMs : stoppedAtMs;
    return { analysis, endedAt: Math.max(trip.startedAt, endMs ?? 0) };
  });

  return {
    ...session,
    tripId: trip.id,
    vehicle,
    quality: trip.quality,
    async closeTrip(cause) {
      const result = await stopOnce(cause);
      if (!(await writeQueue.flush())) {
        throw new Error(`Trip ${trip.id} has queued writes that keep failing`);
      }
      await finaliseTrip(dependencies, { ...result, trip, state: 'complete' });
      maintenance.scheduleHashing();
    },
  };
}
