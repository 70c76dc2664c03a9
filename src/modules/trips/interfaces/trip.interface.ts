import type {
  DrivingEvent,
  Incident,
  Trip,
  Vehicle,
  VideoSegment,
} from '../../../core/database/schema';

/** A trip with everything but its track. Each list is in chronological order. */
export interface TripDetail {
  trip: Trip;
  vehicle: Vehicle;
  events: DrivingEvent[];
  incidents: Incident[];
  segments: VideoSegment[];
}
