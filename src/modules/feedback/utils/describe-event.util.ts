import { formatDuration } from '../../../shared/utils/time-format.util';
import type { UnitFormatter } from '../../../shared/utils/unit-formatter.util';
import type { ScoredEvent } from '../../scoring';

type EventMeasurements = Pick<
  ScoredEvent,
  'type' | 'durationMs' | 'startSpeedKmh' | 'endSpeedKmh' | 'peakSpeedKmh'
>;

/** The measured values of `event`, such as "80 → 61 km/h in 1 s". */
export function describeEvent(
  event: EventMeasurements,
  formatter: UnitFormatter,
): string {
  const duration = formatDuration(Math.max(1, event.durationMs / 1_000));
  switch (event.type) {
    case 'harsh_brake':
    case 'harsh_accel':
      return `${formatter.getSpeedParts(event.startSpeedKmh).value} → ${formatter.formatSpeed(event.endSpeedKmh)} in ${duration}`;
    case 'speeding':
      return `Up to ${formatter.formatSpeed(event.peakSpeedKmh)} for ${duration}`;
    case 'phone_motion':
      return `Moved at ${formatter.formatSpeed(event.startSpeedKmh)}`;
  }
}
