import { seedRows } from '../../dev/sample-data/seed-rows';
import type {
  DrivingEvent,
  Incident,
  Trip,
  VideoSegment,
} from '../../src/core/database/schema';
import type { Fix } from '../../src/core/interfaces/location.interface';
import type { RemoteTripSource } from '../../src/modules/trips/interfaces/remote-trip-source.interface';
import { createTripServices } from '../../src/modules/trips/trips.services';
import { createVehicleServices } from '../../src/modules/vehicles/vehicles.services';
import { buildEvent } from '../factories/event.factory';
import { generateFixes } from '../factories/fix.factory';
import { buildIncident } from '../factories/incident.factory';
import { insertSegment } from '../factories/segment.factory';
import { insertTrip } from '../factories/trip.factory';
import { createTestAccount } from './test-account';

export interface RecordedTripOptions {
  trip?: Partial<Trip>;
  /** By default ten minutes at 50 km/h. */
  fixes?: Fix[];
  /** Leaves `fixes` on the server, as for a trip that another phone recorded. */
  isTrackRemote?: boolean;
  events?: Partial<DrivingEvent>[];
  incidents?: Partial<Incident>[];
  /** Consecutive minutes from the start of the trip, unless overridden. */
  segments?: Partial<VideoSegment>[];
}

/** Stores one finished trip in a new account, and returns it with the services that review it. */
export async function createRecordedTrip({
  trip: tripOverrides,
  fixes = generateFixes(Array(601).fill(50)),
  isTrackRemote = false,
  events = [],
  incidents = [],
  segments = [],
}: RecordedTripOptions = {}) {
  const account = await createTestAccount();
  const { id: tripId } = await insertTrip(account.database, {
    utcOffsetMin: 0,
    ...tripOverrides,
  });
  await seedRows(account, {
    trackPoints: isTrackRemote ? [] : fixes.map(fix => ({ ...fix, tripId })),
    drivingEvents: events.map(event => buildEvent({ ...event, tripId })),
    incidents: incidents.map(incident =>
      buildIncident({ ...incident, tripId }),
    ),
  });
  for (const [index, segment] of segments.entries()) {
    // Distinct sizes give the zero-filled files distinct hashes.
    await insertSegment(account, {
      index,
      sizeBytes: 1000 + index,
      ...segment,
      tripId,
    });
  }

  const remoteTripSource: RemoteTripSource = {
    fetchTrackPoints: async () => fixes,
    getSegmentRequest: async segmentId => ({
      url: `https://api.example.com/segments/${segmentId}`,
      headers: { Authorization: 'Bearer token' },
    }),
  };
  const vehicles = createVehicleServices(account);
  const services = createTripServices({
    ...account,
    remoteTripSource,
    vehicles,
  });
  const getDetail = () => services.tripRepository.getTripDetail(tripId);

  return {
    ...account,
    ...services,
    vehicles,
    tripId,
    detail: await getDetail(),
    getDetail,
  };
}
