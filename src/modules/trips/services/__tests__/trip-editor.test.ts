import { eq } from 'drizzle-orm';

import { insertSegment } from '../../../../../test/factories/segment.factory';
import { getTripTimeMs } from '../../../../../test/factories/timeline.factory';
import { insertTrip } from '../../../../../test/factories/trip.factory';
import { insertVehicle } from '../../../../../test/factories/vehicle.factory';
import { createRecordedTrip } from '../../../../../test/support/recorded-trip';
import {
  drivingEvents,
  incidents,
  odometerEntries,
  trackPoints,
  trips,
  type VideoSegment,
  videoSegments,
} from '../../../../core/database/schema';

describe('setEventDismissed', () => {
  const TWO_EVENTS = {
    trip: { score: 91 },
    events: [
      {},
      { type: 'harsh_accel' as const, timestampMs: getTripTimeMs(90) },
    ],
  };

  it('keeps the event listed and returns its points', async () => {
    const { detail, getDetail, tripEditor, tripId } =
      await createRecordedTrip(TWO_EVENTS);

    await tripEditor.setEventDismissed(tripId, detail.events[0].id, true);

    expect(await getDetail()).toMatchObject({
      trip: { score: 96 },
      events: [{ dismissed: true }, { dismissed: false }],
    });
  });

  it('takes the points again on undo', async () => {
    const { detail, getDetail, tripEditor, tripId } = await createRecordedTrip({
      events: [{ dismissed: true }],
    });

    await tripEditor.setEventDismissed(tripId, detail.events[0].id, false);

    expect((await getDetail()).trip.score).toBe(95);
  });

  it('counts both of two concurrent dismissals', async () => {
    const { detail, getDetail, tripEditor, tripId } =
      await createRecordedTrip(TWO_EVENTS);

    await Promise.all(
      detail.events.map(({ id }) =>
        tripEditor.setEventDismissed(tripId, id, true),
      ),
    );

    expect((await getDetail()).trip.score).toBe(100);
  });

  it('does not dismiss the event when the score cannot be written', async () => {
    const { detail, getDetail, sqlDriver, tripEditor, tripId } =
      await createRecordedTrip(TWO_EVENTS);
    await sqlDriver.executeQuery({
      sql: "CREATE TRIGGER reject_update BEFORE UPDATE ON trips BEGIN SELECT RAISE(ABORT, 'disk full'); END",
      params: [],
    });

    await expect(
      tripEditor.setEventDismissed(tripId, detail.events[0].id, true),
    ).rejects.toThrow('disk full');

    expect(await getDetail()).toEqual(detail);
  });

  it('leaves a trip that is too short without a score', async () => {
    const { detail, getDetail, tripEditor, tripId } = await createRecordedTrip({
      trip: { distanceM: 150, score: null },
      events: [{}],
    });

    await tripEditor.setEventDismissed(tripId, detail.events[0].id, true);

    expect((await getDetail()).trip.score).toBeNull();
  });
});

describe('setIncidentProtected', () => {
  it('keeps the segments that another incident covers protected', async () => {
    const { detail, getDetail, tripEditor, tripId } = await createRecordedTrip({
      incidents: [
        { timestampMs: getTripTimeMs(130) },
        { timestampMs: getTripTimeMs(250) },
      ],
      segments: Array(6).fill({ protected: true }),
    });

    await tripEditor.setIncidentProtected(
      tripId,
      detail.incidents[0].id,
      false,
    );

    const { segments } = await getDetail();
    expect(segments.map(segment => segment.protected)).toEqual([
      false,
      false,
      true,
      true,
      true,
      true,
    ]);
  });

  it('protects the incident window again', async () => {
    const { detail, getDetail, tripEditor, tripId } = await createRecordedTrip({
      incidents: [{ timestampMs: getTripTimeMs(200), protected: false }],
      segments: Array(6).fill({}),
    });

    await tripEditor.setIncidentProtected(tripId, detail.incidents[0].id, true);

    const { segments } = await getDetail();
    expect(segments.map(segment => segment.protected)).toEqual([
      false,
      true,
      true,
      true,
      true,
      false,
    ]);
  });
});

describe('an incident whose window reaches into another trip', () => {
  async function createAdjacentTrips(segmentValues: Partial<VideoSegment>) {
    const context = await createRecordedTrip({
      incidents: [{ timestampMs: getTripTimeMs(10) }],
    });
    const { id: otherTripId } = await insertTrip(context.database);
    await insertSegment(context, {
      tripId: otherTripId,
      startedAt: getTripTimeMs(-70),
      ...segmentValues,
    });
    return {
      ...context,
      incidentId: context.detail.incidents[0].id,
      getOtherSegment: async () =>
        (await context.tripRepository.getTripDetail(otherTripId)).segments[0],
    };
  }

  it("releases that trip's segment when it is unprotected", async () => {
    const { getOtherSegment, incidentId, tripEditor, tripId } =
      await createAdjacentTrips({ protected: true });

    await tripEditor.setIncidentProtected(tripId, incidentId, false);

    expect((await getOtherSegment()).protected).toBe(false);
  });

  it("releases that trip's segment when its own trip is deleted", async () => {
    const { getOtherSegment, tripEditor, tripId } = await createAdjacentTrips({
      protected: true,
    });

    await tripEditor.deleteTrip(tripId);

    expect((await getOtherSegment()).protected).toBe(false);
  });

  it('does not protect what another phone recorded at the same time', async () => {
    const { getOtherSegment, incidentId, tripEditor, tripId } =
      await createAdjacentTrips({ localUri: null });

    await tripEditor.setIncidentProtected(tripId, incidentId, true);

    expect((await getOtherSegment()).protected).toBe(false);
  });
});

describe('setTripProtected', () => {
  it("leaves an incident's segments protected when switched off", async () => {
    const { getDetail, tripEditor, tripId } = await createRecordedTrip({
      trip: { protected: true },
      incidents: [{}],
      segments: [{ protected: true }],
    });

    await tripEditor.setTripProtected(tripId, false);

    expect(await getDetail()).toMatchObject({
      trip: { protected: false },
      segments: [{ protected: true }],
    });
  });
});

describe('saveNote', () => {
  it('accepts 500 characters, counting an emoji as one', async () => {
    const { getDetail, tripEditor, tripId } = await createRecordedTrip();

    await tripEditor.saveNote(tripId, '🚗'.repeat(500));

    expect((await getDetail()).trip.note).toBe('🚗'.repeat(500));
  });

  it('rejects 501 characters', async () => {
    const { tripEditor, tripId } = await createRecordedTrip();

    await expect(tripEditor.saveNote(tripId, 'a'.repeat(501))).rejects.toThrow(
      'note exceeds 500 characters',
    );
  });

  it('deletes the draft that it saved', async () => {
    const { noteDrafts, tripEditor, tripId } = await createRecordedTrip();
    noteDrafts.saveDraft(tripId, 'Roadworks');

    await tripEditor.saveNote(tripId, 'Roadworks');

    expect(noteDrafts.findDraft(tripId)).toBeNull();
  });

  it('keeps a draft that was typed during the save', async () => {
    const { noteDrafts, tripEditor, tripId } = await createRecordedTrip();

    const save = tripEditor.saveNote(tripId, 'Road');
    noteDrafts.saveDraft(tripId, 'Roadworks');
    await save;

    expect(noteDrafts.findDraft(tripId)).toBe('Roadworks');
  });
});

describe('moveTrip', () => {
  it("adds the trip's distance to the new vehicle's odometer", async () => {
    const { database, getDetail, tripEditor, tripId, vehicles } =
      await createRecordedTrip({ trip: { distanceM: 12_400 } });
    const van = await insertVehicle(database, { name: 'Van 2' });
    await vehicles.odometer.saveManualReading({
      vehicleId: van.id,
      readingKm: 50_000,
      date: '2026-06-01',
    });

    await tripEditor.moveTrip(tripId, van.id);

    const [entry] = await database
      .select()
      .from(odometerEntries)
      .where(eq(odometerEntries.tripId, tripId));
    expect((await getDetail()).vehicle).toEqual(van);
    expect(entry).toMatchObject({ vehicleId: van.id, readingKm: 50_012.4 });
  });
});

describe('deleteTrip', () => {
  it('deletes its rows, files and note draft', async () => {
    const { adapters, database, noteDrafts, tripEditor, tripId } =
      await createRecordedTrip({
        events: [{}],
        incidents: [{}],
        segments: [{}, {}],
      });
    noteDrafts.saveDraft(tripId, 'Roadworks');

    await tripEditor.deleteTrip(tripId);

    const tables = [
      trips,
      trackPoints,
      drivingEvents,
      incidents,
      videoSegments,
    ];
    expect(
      await Promise.all(tables.map(table => database.$count(table))),
    ).toEqual([0, 0, 0, 0, 0]);
    expect(adapters.fileSystem.listFiles()).toEqual([]);
    expect(noteDrafts.findDraft(tripId)).toBeNull();
  });

  it('leaves the odometer as it is', async () => {
    const { database, detail, tripEditor, tripId, vehicles } =
      await createRecordedTrip({ trip: { distanceM: 12_400 } });
    await vehicles.odometer.saveManualReading({
      vehicleId: detail.vehicle.id,
      readingKm: 50_000,
      date: '2026-06-01',
    });

    await tripEditor.deleteTrip(tripId);

    const entries = await database
      .select()
      .from(odometerEntries)
      .orderBy(odometerEntries.recordedAt);
    expect(entries.map(({ readingKm }) => readingKm)).toEqual([
      50_000, 50_012.4,
    ]);
  });

  it('keeps the trip for another attempt when its files cannot be deleted', async () => {
    const { adapters, database, tripEditor, tripId } = await createRecordedTrip(
      { segments: [{}] },
    );
    jest
      .spyOn(adapters.fileSystem, 'deletePath')
      .mockRejectedValue(new Error('EIO'));

    await expect(tripEditor.deleteTrip(tripId)).rejects.toThrow('EIO');

    expect(await database.$count(trips)).toBe(1);
  });

  it('refuses a trip that is being recorded', async () => {
    const { adapters, tripEditor, tripId } = await createRecordedTrip({
      trip: { state: 'recording' },
      segments: [{}],
    });

    await expect(tripEditor.deleteTrip(tripId)).rejects.toThrow(
      'in state recording',
    );

    expect(adapters.fileSystem.listFiles()).toHaveLength(1);
  });
});
