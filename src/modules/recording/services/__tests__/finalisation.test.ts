import {
  TEST_ORIGIN,
  TEST_START_MS,
} from '../../../../../test/factories/defaults';
import { insertVehicle } from '../../../../../test/factories/vehicle.factory';
import {
  createTestRecording,
  startTestRecording,
} from '../../../../../test/support/test-recording';
import {
  drivingEvents,
  odometerEntries,
  savedLocations,
  trackOverviews,
} from '../../../../core/database/schema';

describe('stopping a trip', () => {
  it('stores the totals, score, route and two segments of a two-minute drive', async () => {
    const app = await startTestRecording();
    await app.driveFor(120, 54);

    await app.recorder.stopTrip();

    const trip = await app.getLatestTrip();
    expect(trip).toMatchObject({
      state: 'complete',
      endedAt: TEST_START_MS + 120_000,
      durationS: 120,
      distanceM: expect.closeTo(119 * 15, 0),
      avgSpeedKmh: expect.closeTo(53.55, 1),
      maxSpeedKmh: 54,
      score: 100,
      missingVideoReason: null,
    });
    const [{ overview }] = await app.database.select().from(trackOverviews);
    expect(overview.route.at(-1)?.lat).toBeCloseTo(trip.endLat!, 5);
    expect(trip.thumbnailRoute.length).toBeGreaterThan(1);
    expect(await app.listSegments()).toHaveLength(2);
    expect(app.adapters.crashReporter.errors).toEqual([]);
  });

  it('scores a harsh brake in the last second', async () => {
    const app = await startTestRecording();
    await app.driveFor(70, 80);
    await app.driveFor(1, 60);

    await app.recorder.stopTrip();

    expect(await app.database.select().from(drivingEvents)).toMatchObject([
      { type: 'harsh_brake' },
    ]);
    expect((await app.getLatestTrip()).score).toBe(95);
  });

  it('stores an event that grows once, with its final duration', async () => {
    const app = await startTestRecording();
    await app.driveFor(61, 150);

    await app.recorder.stopTrip();

    expect(await app.database.select().from(drivingEvents)).toMatchObject([
      { type: 'speeding', durationMs: 60_000 },
    ]);
  });

  it('does not rewrite a growing event with each fix, which would refetch the reports', async () => {
    const app = await startTestRecording();
    await app.driveFor(10, 150);
    const writtenTableNames: string[] = [];
    app.tableChanges.subscribe(names => writtenTableNames.push(...names));

    await app.driveFor(20, 150);

    expect(await app.database.$count(drivingEvents)).toBe(1);
    expect(writtenTableNames).not.toContain('driving_events');
  });

  it('scores with the sensitivity and speed cap that the trip started with', async () => {
    const app = await createTestRecording();
    app.preferences.updatePreferences({ sensitivity: 'high', speedCapKmh: 50 });
    await app.startTrip();
    app.preferences.updatePreferences({
      sensitivity: 'low',
      speedCapKmh: null,
    });
    await app.driveFor(60, 59);

    await app.recorder.stopTrip();

    expect(await app.getLatestTrip()).toMatchObject({
      sensitivity: 'high',
      speedCapKmh: 50,
      score: 97,
    });
  });

  it('keeps a trip without any fix, unscored', async () => {
    const app = await startTestRecording();

    await app.recorder.stopTrip();

    expect(await app.getLatestTrip()).toMatchObject({
      state: 'complete',
      score: null,
      startLat: null,
      avgSpeedKmh: 0,
    });
    expect(await app.database.$count(trackOverviews)).toBe(1);
  });

  it('labels an end that lies at a saved location', async () => {
    const app = await startTestRecording();
    await app.database
      .insert(savedLocations)
      .values({ id: 'home', name: 'Home', ...TEST_ORIGIN });
    await app.driveFor(30);

    await app.recorder.stopTrip();

    expect(await app.getLatestTrip()).toMatchObject({
      startLabel: 'Home',
      endLabel: null,
    });
  });

  it('adds the distance to the odometer once for a double tap', async () => {
    const app = await createTestRecording();
    const { id: vehicleId } = await insertVehicle(app.database);
    await app.vehicles.odometer.saveManualReading({
      vehicleId,
      readingKm: 50_000,
      date: '2026-06-01',
    });
    await app.startTrip(vehicleId);
    await app.driveFor(21, 72);

    await Promise.all([app.recorder.stopTrip(), app.recorder.stopTrip()]);
    await app.recorder.stopTrip();

    expect(await app.database.select().from(odometerEntries)).toMatchObject([
      { source: 'manual' },
      { source: 'trip', readingKm: expect.closeTo(50_000.4, 2) },
    ]);
  });

  it('releases every device, timer and lock, and ends the broadcast', async () => {
    const app = await startTestRecording();
    const { camera, clock, device, location, motion } = app.adapters;
    const stopBroadcast = jest.spyOn(app.live.broadcast, 'stopBroadcast');
    expect(app.isSignOutLocked()).toBe(true);

    await app.recorder.stopTrip();

    expect(camera.getSessionOptions()).toBeNull();
    expect(location.isTracking()).toBe(false);
    expect(motion.isSampling()).toBe(false);
    expect(device.isKeptAwake).toBe(false);
    expect(clock.getIntervalCount()).toBe(0);
    expect(app.isSignOutLocked()).toBe(false);
    expect(stopBroadcast).toHaveBeenCalledTimes(1);
  });

  it('reads no fix, so its cost does not grow with the trip', async () => {
    const app = await startTestRecording();
    await app.driveFor(5);
    const executeQuery = jest.spyOn(app.sqlDriver, 'executeQuery');

    await app.recorder.stopTrip();

    expect(executeQuery).toHaveBeenCalled();
    expect(executeQuery).not.toHaveBeenCalledWith(
      expect.objectContaining({ sql: expect.stringContaining('track_points') }),
    );
  });

  it('records a second trip after the first', async () => {
    const app = await startTestRecording();
    await app.driveFor(5);
    await app.recorder.stopTrip();

    await app.startTrip();
    await app.driveFor(8);
    await app.recorder.stopTrip();

    expect(await app.listSegments()).toMatchObject([
      { index: 0, durationMs: 5_000 },
      { index: 0, durationMs: 8_000 },
    ]);
  });
});
