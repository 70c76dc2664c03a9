import type { EventType, ScoredEvent } from '../interfaces/scoring.interface';
import type { PointWithSpeed } from '../interfaces/track.interface';

/** An event of no duration at `point`, for a detector to extend. */
export function createEvent(
  type: EventType,
  point: PointWithSpeed,
): ScoredEvent {
  return {
    type,
    timestampMs: point.timestampMs,
    lat: point.lat,
    lng: point.lng,
    severity: 1,
    durationMs: 0,
    startSpeedKmh: point.speedKmh,
    endSpeedKmh: point.speedKmh,
    peakSpeedKmh: point.speedKmh,
  };
}

export function extendEvent(
  event: ScoredEvent,
  {
    durationMs,
    endSpeedKmh,
    severity,
  }: Pick<ScoredEvent, 'durationMs' | 'endSpeedKmh' | 'severity'>,
): ScoredEvent {
  return {
    ...event,
    durationMs,
    endSpeedKmh,
    peakSpeedKmh: Math.max(event.peakSpeedKmh, endSpeedKmh),
    severity: severity > event.severity ? severity : event.severity,
  };
}
