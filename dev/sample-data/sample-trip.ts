import { range } from 'es-toolkit/math';

import type { AccountServices } from '../../src/bootstrap/account-services';
import { finaliseTrip } from '../../src/modules/recording/services/finalisation.service';
import { isSegmentProtectedByIncidents } from '../../src/modules/trips/utils/incident-window.util';
import { createTrackOverviewBuilder } from '../../src/modules/trips/utils/track-overview.util';
import { buildIncident } from '../../test/factories/incident.factory';
import { buildSegment } from '../../test/factories/segment.factory';
import { buildTrip } from '../../test/factories/trip.factory';
import { type ReplayResult, replayTrip } from '../replay/replay-trip';
import { createMotionSimulator } from '../simulation/motion-simulator';
import {
  createVehicleSimulator,
  type VehicleStep,
} from '../simulation/vehicle-simulator';
import { createSampleId } from './sample-id';
import type { TripPlan } from './sample-profiles';
import { buildJourneyRoute, type Journey } from './sample-roads';
import { seedRows } from './seed-rows';

const SEGMENT_DURATION_MS = 60_000;
/** Samples of a resting phone change nothing, so only those this close to a lift are scored. */
const MOTION_WINDOW_MS = 8000;

export function simulateJourney(
  journey: Journey,
  startedAt: number,
): VehicleStep[] {
  const vehicle = createVehicleSimulator(buildJourneyRoute(journey));
  const steps: VehicleStep[] = [];
  while (!steps.at(-1)?.hasArrived) {
    steps.push(vehicle.advanceVehicle(startedAt + steps.length * 1000));
  }
  return steps;
}

function scoreSteps(steps: VehicleStep[]): ReplayResult {
  const generateSamples = createMotionSimulator();
  const lifts = steps.filter(step => step.manoeuvre === 'liftPhone');
  const isNearLift = ({ fix }: VehicleStep): boolean =>
    lifts.some(
      lift =>
        Math.abs(lift.fix.timestampMs - fix.timestampMs) <= MOTION_WINDOW_MS,
    );
  return replayTrip(
    steps.flatMap(step => [
      ...(isNearLift(step) ? generateSamples(step) : []),
      step.fix,
    ]),
  );
}

/** One JSON parameter, because Drizzle takes seconds to build inserts for six weeks of fixes. */
async function insertFixes(
  { sqlDriver }: AccountServices,
  tripId: string,
  steps: VehicleStep[],
): Promise<void> {
  await sqlDriver.executeQuery({
    sql: `insert into track_points (trip_id, timestamp_ms, lat, lng, speed_kmh, accuracy_m, heading)
      select ?, value->>'timestampMs', value->>'lat', value->>'lng',
        value->>'speedKmh', value->>'accuracyM', value->>'heading'
      from json_each(?)`,
    params: [tripId, JSON.stringify(steps.map(step => step.fix))],
  });
}

/** Drives `plan`, scores it and finalises it as a recording is. Its segments get no files. */
export async function insertSampleTrip(
  account: AccountServices,
  plan: TripPlan,
  {
    id: tripId,
    vehicleId,
    startedAt,
  }: { id: string; vehicleId: string; startedAt: number },
): Promise<void> {
  const steps = simulateJourney(plan, startedAt);
  const endedAt = steps.at(-1)!.fix.timestampMs;
  const result = scoreSteps(steps);
  const trip = buildTrip({
    id: tripId,
    vehicleId,
    startedAt,
    state: 'recording',
    timeZone: account.adapters.device.getTimeZone(),
    note: plan.note ?? '',
  });
  const incidents = steps
    .filter(
      ({ fix }) => plan.savedClipS === (fix.timestampMs - startedAt) / 1000,
    )
    .map(({ fix: { timestampMs, lat, lng } }) =>
      buildIncident({
        id: createSampleId(tripId, 'incident'),
        tripId,
        timestampMs,
        lat,
        lng,
      }),
    );
  const videoSegments = range(startedAt, endedAt, SEGMENT_DURATION_MS).map(
    (startMs, index) => {
      const durationMs = Math.min(SEGMENT_DURATION_MS, endedAt - startMs);
      const segment = buildSegment({
        id: createSampleId(tripId, `segment${index}`),
        tripId,
        index,
        startedAt: startMs,
        durationMs,
        localUri: null,
        state: 'deleted',
      });
      return {
        ...segment,
        sizeBytes: (segment.sizeBytes / SEGMENT_DURATION_MS) * durationMs,
        protected: isSegmentProtectedByIncidents(segment, incidents),
      };
    },
  );

  await seedRows(account, {
    trips: [trip],
    drivingEvents: result.events.map((event, index) => ({
      ...event,
      id: createSampleId(tripId, `event${index}`),
      tripId,
    })),
    videoSegments,
    incidents,
  });
  await insertFixes(account, tripId, steps);
  const overviewBuilder = createTrackOverviewBuilder();
  result.points.forEach(overviewBuilder.addPoint);
  await finaliseTrip(account, {
    trip,
    state: 'complete',
    endedAt,
    analysis: { ...overviewBuilder.build(), totals: result },
  });
}
