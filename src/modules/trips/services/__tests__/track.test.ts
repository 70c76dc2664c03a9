import { delay } from 'es-toolkit/promise';

import {
  buildFix,
  generateFixes,
} from '../../../../../test/factories/fix.factory';
import { generateWindingRoute } from '../../../../../test/factories/route.factory';
import { getTripTimeMs } from '../../../../../test/factories/timeline.factory';
import { createRecordedTrip } from '../../../../../test/support/recorded-trip';
import { trackPoints } from '../../../../core/database/schema';
import type { Fix } from '../../../../core/interfaces/location.interface';
import { createObservable } from '../../../../core/state/observable';
import { calculateDistanceM } from '../../../../shared/utils/geo.util';
import type { TimeRange } from '../../interfaces/timeline.interface';
import { DownloadError } from '../../utils/download-error.util';
import { createPlayheadSampler } from '../playhead-sampler.service';

describe('loadOverview', () => {
  it('uses stored points without asking the server', async () => {
    const { detail, remoteTripSource, tracks } = await createRecordedTrip();
    const fetchTrackPoints = jest.spyOn(remoteTripSource, 'fetchTrackPoints');

    const overview = await tracks.loadOverview(detail.trip);

    expect(overview.route).toHaveLength(2);
    expect(fetchTrackPoints).not.toHaveBeenCalled();
  });

  it("downloads and stores a synced trip's points once, for concurrent and later calls", async () => {
    const { database, detail, remoteTripSource, tracks } =
      await createRecordedTrip({ isTrackRemote: true });
    const fetchTrackPoints = jest.spyOn(remoteTripSource, 'fetchTrackPoints');

    await Promise.all([
      tracks.loadOverview(detail.trip),
      tracks.loadOverview(detail.trip),
    ]);
    await tracks.loadOverview(detail.trip);

    expect(fetchTrackPoints).toHaveBeenCalledTimes(1);
    expect(await database.$count(trackPoints)).toBe(601);
  });

  it('downloads again after a failure', async () => {
    const { detail, remoteTripSource, tracks } = await createRecordedTrip({
      isTrackRemote: true,
    });
    jest
      .spyOn(remoteTripSource, 'fetchTrackPoints')
      .mockRejectedValueOnce(new Error('Network Error'));

    await expect(tracks.loadOverview(detail.trip)).rejects.toThrow(
      DownloadError,
    );

    expect((await tracks.loadOverview(detail.trip)).route).toHaveLength(2);
  });
});

describe('listPoints', () => {
  it('filters a range exactly as it filters the whole trip, faults at its edges included', async () => {
    const fixes = generateFixes(Array(300).fill(80));
    fixes[100].lat += 45;
    fixes[159].speedKmh = 0;
    const { detail, tracks } = await createRecordedTrip({ fixes });

    const points = await tracks.listPoints(detail.trip, {
      startMs: getTripTimeMs(100),
      endMs: getTripTimeMs(160),
    });

    expect(points).toEqual(
      (await tracks.listPoints(detail.trip)).slice(100, 159),
    );
  });
});

describe('createPlayheadSampler', () => {
  async function createTestSampler(fixes: Fix[]) {
    const { adapters, detail, tracks } = await createRecordedTrip({ fixes });
    const { route } = await tracks.loadOverview(detail.trip);
    const playheadMs = createObservable(getTripTimeMs(0));
    const listPoints = jest.fn((range: TimeRange) =>
      tracks.listPoints(detail.trip, range),
    );
    const sampler = createPlayheadSampler({
      playheadMs,
      route,
      listPoints,
      onError: adapters.crashReporter.reportError,
    });
    sampler.startSampling();

    async function sampleAt(elapsedS: number) {
      playheadMs.setValue(getTripTimeMs(elapsedS));
      await delay(0);
      return {
        speedKmh: sampler.speedKmh.getValue(),
        position: sampler.position.getValue()!,
      };
    }
    return { listPoints, playheadMs, sampleAt };
  }

  it('reports the recorded speed and position of any second, from reads of about a minute', async () => {
    const fixes = generateWindingRoute(3_600).map(point => buildFix(point));
    const { listPoints, sampleAt } = await createTestSampler(fixes);

    for (const elapsedS of [0, 59, 60, 1_777, 3_599]) {
      const { lat, lng, speedKmh } = fixes[elapsedS];
      expect(await sampleAt(elapsedS)).toEqual({
        speedKmh,
        position: { lat, lng },
      });
    }
    expect(
      Math.max(
        ...listPoints.mock.calls.map(([range]) => range.endMs - range.startMs),
      ),
    ).toBe(70_000);
  });

  it('reads only the first and last page of a fast drag', async () => {
    const { listPoints, playheadMs, sampleAt } = await createTestSampler(
      generateFixes(Array(600).fill(50)),
    );
    await sampleAt(0);
    listPoints.mockClear();

    for (let elapsedS = 60; elapsedS < 590; elapsedS += 10) {
      playheadMs.setValue(getTripTimeMs(elapsedS));
    }
    await sampleAt(590);

    expect(listPoints).toHaveBeenCalledTimes(2);
  });

  it('has no speed in a tunnel, and moves the vehicle between its ends', async () => {
    const fixes = generateFixes(Array(600).fill(50));
    const { sampleAt } = await createTestSampler([
      ...fixes.slice(0, 100),
      ...fixes.slice(500),
    ]);

    const { position, speedKmh } = await sampleAt(300);

    expect(speedKmh).toBeNull();
    expect(calculateDistanceM(position, fixes[300])).toBeLessThan(1);
  });
});
