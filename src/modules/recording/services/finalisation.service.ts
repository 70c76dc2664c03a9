import { executeBatch } from '../../../core/database/database';
import type { TrackOverview, Trip } from '../../../core/database/schema';
import { KMH_PER_MPS } from '../../../shared/utils/geo.util';
import { calculateScore } from '../../scoring';
import type { RecordingDependencies } from '../interfaces/recording-dependencies.interface';
import { findVideoEndMs } from '../repositories/segment.repository';
import {
  buildOverviewInsert,
  listEventTypes,
} from '../repositories/track.repository';
import { buildUnfinishedTripUpdate } from '../repositories/trip.repository';
import type { TrackAnalysis } from './track-analyzer.service';

interface Finalisation {
  trip: Pick<Trip, 'id' | 'vehicleId' | 'startedAt'>;
  state: 'complete' | 'interrupted';
  endedAt: number;
  analysis: TrackAnalysis;
}

/** After an idle timeout the stationary fixes continue past the end of the timeline. */
function trimOverview(
  { route, speeds }: TrackOverview,
  endMs: number,
): TrackOverview {
  const firstLateVertex = route.find(vertex => vertex.timestampMs >= endMs);
  return {
    route: [
      ...route.filter(vertex => vertex.timestampMs < endMs),
      ...(firstLateVertex ? [{ ...firstLateVertex, timestampMs: endMs }] : []),
    ],
    speeds: speeds.filter(sample => sample.timestampMs <= endMs),
  };
}

/**
 * Stores the totals, score, labels, overview and odometer entry in one transaction, for Stop and
 * for recovery. The trip's events and segments must be stored. It is idempotent and reads no fix.
 */
export async function finaliseTrip(
  { database, locations, vehicles }: RecordingDependencies,
  { trip, state, endedAt, analysis }: Finalisation,
): Promise<void> {
  const { distanceM, maxSpeedKmh, firstPoint, lastPoint } = analysis.totals;
  const durationS = Math.round((endedAt - trip.startedAt) / 1_000);

  const [events, videoEndMs, startLabel, endLabel, odometerStatements] =
    await Promise.all([
      listEventTypes(database, trip.id),
      findVideoEndMs(database, trip.id),
      firstPoint && locations.labels.findLabel(firstPoint),
      lastPoint && locations.labels.findLabel(lastPoint),
      vehicles.odometer.buildTripEntryStatements({
        tripId: trip.id,
        vehicleId: trip.vehicleId,
        distanceM,
        endedAt,
      }),
    ]);
  const timelineEndMs = Math.max(endedAt, videoEndMs ?? endedAt);

  await executeBatch(database, [
    buildUnfinishedTripUpdate(database, trip.id, {
      state,
      endedAt,
      startLat: firstPoint?.lat,
      startLng: firstPoint?.lng,
      endLat: lastPoint?.lat,
      endLng: lastPoint?.lng,
      startLabel,
      endLabel,
      distanceM,
      durationS,
      maxSpeedKmh,
      avgSpeedKmh: durationS > 0 ? (distanceM / durationS) * KMH_PER_MPS : 0,
      score: calculateScore({ events, distanceM, durationS }),
      thumbnailRoute: analysis.thumbnailRoute,
    }),
    buildOverviewInsert(
      database,
      trip.id,
      trimOverview(analysis.overview, timelineEndMs),
    ),
    ...odometerStatements,
  ]);
}
