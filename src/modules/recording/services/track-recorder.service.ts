import type { Fix } from '../../../core/interfaces/location.interface';
import type { MotionSample } from '../../../core/interfaces/motion.interface';
import type {
  Impact,
  ScoredEvent,
  ScorerOutput,
  ScorerTotals,
} from '../../scoring';
import type { GpsStatus } from '../interfaces/recording.interface';
import type { TripContext } from '../interfaces/trip-context.interface';
import {
  buildEventUpsert,
  buildFixInsert,
} from '../repositories/track.repository';
import {
  createTrackAnalyzer,
  getEventKey,
  type TrackAnalysis,
} from './track-analyzer.service';

export const GPS_TIMEOUT_MS = 5_000;
const FIRST_FIX_TIMEOUT_MS = 30_000;

interface TrackListeners {
  /** Called once per event, however often it grows. */
  onEvent(event: ScoredEvent): void;
  onImpact(impact: Impact): void;
}

/** Scores and stores fixes and motion samples as they arrive. */
interface TrackRecorder {
  addFix(fix: Fix): void;
  addMotionSamples(samples: MotionSample[]): void;
  getTotals(): ScorerTotals;
  /** Fixes that the scorer rejects count as no signal. */
  getGpsStatus(nowMs: number): GpsStatus;
  /** Queues the events that the scorer still holds. */
  finishTrack(): TrackAnalysis;
}

export function createTrackRecorder(
  { adapters: { clock }, database, trip, writeQueue }: TripContext,
  { onEvent, onImpact }: TrackListeners,
): TrackRecorder {
  const analyzer = createTrackAnalyzer(trip);
  const reportedEventKeys = new Set<string>();
  /** Written once they stop growing, because each write makes the mounted screens refetch. */
  const growingEvents = new Map<string, ScoredEvent>();
  let lastSignalMs: number | null = null;

  /** SQLite stores NaN as NULL, and the first fix can be a cached one from before the trip. */
  function isStorableFix({ timestampMs, lat, lng }: Fix): boolean {
    return (
      [timestampMs, lat, lng].every(Number.isFinite) &&
      timestampMs >= trip.startedAt
    );
  }

  function storeEvent(event: ScoredEvent): void {
    writeQueue.enqueue(buildEventUpsert(database, trip.id, event));
  }

  function storeGrownEvents(): void {
    growingEvents.forEach(storeEvent);
    growingEvents.clear();
  }

  function handleOutput({ events, impacts }: ScorerOutput): void {
    for (const event of events) {
      const key = getEventKey(event);
      if (reportedEventKeys.has(key)) {
        growingEvents.set(key, event);
      } else {
        reportedEventKeys.add(key);
        storeEvent(event);
        onEvent(event);
      }
    }
    impacts.forEach(onImpact);
  }

  return {
    addFix(fix) {
      if (!isStorableFix(fix)) {
        return;
      }
      writeQueue.enqueue(buildFixInsert(database, trip.id, fix));
      const output = analyzer.addFix(fix);
      if (output.points.length > 0) {
        lastSignalMs = clock.getNowMs();
      }
      handleOutput(output);
      if (output.events.length === 0) {
        storeGrownEvents();
      }
    },
    addMotionSamples(samples) {
      samples.forEach(sample => handleOutput(analyzer.addMotionSample(sample)));
    },
    getTotals: analyzer.getTotals,
    getGpsStatus(nowMs) {
      if (lastSignalMs === null) {
        return nowMs - trip.startedAt <= FIRST_FIX_TIMEOUT_MS
          ? 'searching'
          : 'lost';
      }
      return nowMs - lastSignalMs <= GPS_TIMEOUT_MS ? 'tracking' : 'lost';
    },
    finishTrack() {
      handleOutput(analyzer.finish());
      storeGrownEvents();
      return analyzer.buildAnalysis();
    },
  };
}
