import type {
  DrivingEvent,
  Trip,
  Vehicle,
} from '../../../src/core/database/schema';
import { calculateScore, type EventType } from '../../../src/modules/scoring';
import { buildEvent } from '../../factories/event.factory';
import { buildTrip } from '../../factories/trip.factory';
import { buildVehicle } from '../../factories/vehicle.factory';

interface TripOutline {
  /** In UTC, such as `2027-01-04T08:00`. */
  start: string;
  distanceM: number;
  eventTypes?: EventType[];
}

const DURATION_S = 900;

/** One vehicle's trips of 15 minutes each, scored from their events. */
export function buildScoredTripRows(outlines: TripOutline[]): {
  vehicles: Vehicle[];
  trips: Trip[];
  drivingEvents: DrivingEvent[];
} {
  const vehicle = buildVehicle();
  const records = outlines.map(({ start, distanceM, eventTypes = [] }) => {
    const trip = buildTrip({
      vehicleId: vehicle.id,
      startedAt: Date.parse(`${start}Z`),
      startDate: start.split('T')[0],
      utcOffsetMin: 0,
      distanceM,
      durationS: DURATION_S,
    });
    const events = eventTypes.map((type, index) =>
      buildEvent({
        tripId: trip.id,
        type,
        timestampMs: trip.startedAt + (index + 1) * 60_000,
      }),
    );
    return {
      trip: { ...trip, score: calculateScore({ ...trip, events }) },
      events,
    };
  });
  return {
    vehicles: [vehicle],
    trips: records.map(({ trip }) => trip),
    drivingEvents: records.flatMap(({ events }) => events),
  };
}
