import { eq } from 'drizzle-orm';

import type { Database, WriteStatement } from '../../../core/database/database';
import {
  drivingEvents,
  incidents,
  type Trip,
  trips,
  vehicles,
  videoSegments,
} from '../../../core/database/schema';
import type { TripDetail } from '../interfaces/trip.interface';

type TripChanges = Partial<
  Pick<Trip, 'note' | 'protected' | 'score' | 'vehicleId'>
>;

export interface TripRepository {
  findTripDetail(tripId: string): Promise<TripDetail | null>;
  /** Rejects if the trip does not exist. */
  getTripDetail(tripId: string): Promise<TripDetail>;
  buildTripDelete(tripId: string): WriteStatement;
  buildTripUpdate(tripId: string, changes: TripChanges): WriteStatement;
  buildEventUpdate(
    eventId: string,
    changes: { dismissed: boolean },
  ): WriteStatement;
  buildIncidentUpdate(
    incidentId: string,
    changes: { protected: boolean },
  ): WriteStatement;
  buildSegmentUpdate(
    segmentId: string,
    changes: { protected: boolean },
  ): WriteStatement;
}

export function createTripRepository(database: Database): TripRepository {
  async function findTripDetail(tripId: string): Promise<TripDetail | null> {
    const [[row], events, tripIncidents, segments] = await Promise.all([
      database
        .select({ trip: trips, vehicle: vehicles })
        .from(trips)
        .innerJoin(vehicles, eq(vehicles.id, trips.vehicleId))
        .where(eq(trips.id, tripId)),
      database
        .select()
        .from(drivingEvents)
        .where(eq(drivingEvents.tripId, tripId))
        .orderBy(drivingEvents.timestampMs),
      database
        .select()
        .from(incidents)
        .where(eq(incidents.tripId, tripId))
        .orderBy(incidents.timestampMs),
      database
        .select()
        .from(videoSegments)
        .where(eq(videoSegments.tripId, tripId))
        .orderBy(videoSegments.startedAt, videoSegments.index),
    ]);
    return row ? { ...row, events, incidents: tripIncidents, segments } : null;
  }

  return {
    findTripDetail,
    async getTripDetail(tripId) {
      const detail = await findTripDetail(tripId);
      if (detail === null) {
        throw new Error(`Trip ${tripId} does not exist`);
      }
      return detail;
    },
    buildTripDelete: tripId =>
      database.delete(trips).where(eq(trips.id, tripId)),
    buildTripUpdate: (tripId, changes) =>
      database.update(trips).set(changes).where(eq(trips.id, tripId)),
    buildEventUpdate: (eventId, changes) =>
      database
        .update(drivingEvents)
        .set(changes)
        .where(eq(drivingEvents.id, eventId)),
    buildIncidentUpdate: (incidentId, changes) =>
      database
        .update(incidents)
        .set(changes)
        .where(eq(incidents.id, incidentId)),
    buildSegmentUpdate: (segmentId, changes) =>
      database
        .update(videoSegments)
        .set(changes)
        .where(eq(videoSegments.id, segmentId)),
  };
}
