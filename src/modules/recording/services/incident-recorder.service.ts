import type { Incident } from '../../../core/database/schema';
import type { LatLng } from '../../../shared/utils/geo.util';
import { createId } from '../../../shared/utils/id.util';
import { buildWindowProtectionUpdate } from '../../trips/repositories/segment-protection.repository';
import type { TripContext } from '../interfaces/trip-context.interface';
import { buildIncidentInsert } from '../repositories/incident.repository';

/** A closed file survives the power loss that can follow a collision. */
const IMPACT_ROTATION_DELAY_MS = 5_000;
/** Triggers from one source within this interval, such as a double tap, are one incident. */
const MERGE_INTERVAL_MS = 5_000;

export type IncidentTrigger = Pick<
  Incident,
  'source' | 'timestampMs' | 'peakG'
>;

interface IncidentRecorder {
  /** Stores the incident and protects the segments that exist so far. */
  recordIncident(trigger: IncidentTrigger, position: LatLng | null): void;
  /** Returns true once per impact, when the open segment is due to be closed. */
  consumeDueRotation(nowMs: number): boolean;
}

export function createIncidentRecorder({
  database,
  trip,
  writeQueue,
}: TripContext): IncidentRecorder {
  const incidents: Incident[] = [];
  const rotationDeadlinesMs: number[] = [];

  function isDuplicate({ source, timestampMs }: IncidentTrigger): boolean {
    return incidents.some(
      incident =>
        incident.source === source &&
        Math.abs(timestampMs - incident.timestampMs) < MERGE_INTERVAL_MS,
    );
  }

  return {
    recordIncident(trigger, position) {
      if (isDuplicate(trigger)) {
        return;
      }
      const incident: Incident = {
        ...trigger,
        id: createId(),
        tripId: trip.id,
        // Motion timestamps may be fractional.
        timestampMs: Math.round(trigger.timestampMs),
        lat: position?.lat ?? null,
        lng: position?.lng ?? null,
        protected: true,
      };
      incidents.push(incident);
      writeQueue.enqueue(
        buildIncidentInsert(database, incident),
        buildWindowProtectionUpdate(database, incident.timestampMs),
      );
      if (incident.source === 'impact') {
        rotationDeadlinesMs.push(
          incident.timestampMs + IMPACT_ROTATION_DELAY_MS,
        );
      }
    },
    consumeDueRotation(nowMs) {
      const isDue = nowMs >= (rotationDeadlinesMs[0] ?? Infinity);
      if (isDue) {
        rotationDeadlinesMs.shift();
      }
      return isDue;
    },
  };
}
