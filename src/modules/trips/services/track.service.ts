import type { TrackOverview, Trip } from '../../../core/database/schema';
import type { Fix } from '../../../core/interfaces/location.interface';
import { createTripScorer, type RoutePoint } from '../../scoring';
import type { RemoteTripSource } from '../interfaces/remote-trip-source.interface';
import type { TimeRange } from '../interfaces/timeline.interface';
import type { TrackRepository } from '../repositories/track.repository';
import { DownloadError } from '../utils/download-error.util';
import { isInRange } from '../utils/timeline.util';
import { createTrackOverviewBuilder } from '../utils/track-overview.util';

/** The filters judge a fix by its neighbours, so a range is read with this margin at each end. */
const FILTER_MARGIN_MS = 30_000;

type TrackOwner = Pick<Trip, 'id' | 'sensitivity' | 'speedCapKmh'>;

export interface TrackService {
  /** Downloads and stores the track first if the trip was recorded on another phone. */
  loadOverview(trip: TrackOwner): Promise<TrackOverview>;
  /** Returns the stored points that pass the scoring filters. Without `range` it returns all. */
  listPoints(trip: TrackOwner, range?: TimeRange): Promise<RoutePoint[]>;
}

export function createTrackService(
  trackRepository: TrackRepository,
  remoteTripSource: RemoteTripSource,
): TrackService {
  const pendingOverviews = new Map<string, Promise<TrackOverview>>();

  async function downloadFixes(tripId: string): Promise<Fix[]> {
    try {
      return await remoteTripSource.fetchTrackPoints(tripId);
    } catch (error) {
      throw new DownloadError('track', tripId, error);
    }
  }

  async function findOrBuildOverview(trip: TrackOwner): Promise<TrackOverview> {
    const storedOverview = await trackRepository.findOverview(trip.id);
    if (storedOverview) {
      return storedOverview;
    }
    const storedFixes = await trackRepository.listFixes(trip.id);
    const downloadedFixes =
      storedFixes.length === 0 ? await downloadFixes(trip.id) : [];

    const builder = createTrackOverviewBuilder();
    filterFixes(trip, storedFixes.concat(downloadedFixes)).forEach(
      builder.addPoint,
    );
    const { overview } = builder.build();
    await trackRepository.saveTrack(trip.id, overview, downloadedFixes);
    return overview;
  }

  return {
    loadOverview(trip) {
      const overview =
        pendingOverviews.get(trip.id) ??
        findOrBuildOverview(trip).finally(() =>
          pendingOverviews.delete(trip.id),
        );
      pendingOverviews.set(trip.id, overview);
      return overview;
    },
    async listPoints(trip, range) {
      if (!range) {
        return filterFixes(trip, await trackRepository.listFixes(trip.id));
      }
      const fixes = await trackRepository.listFixes(trip.id, {
        startMs: range.startMs - FILTER_MARGIN_MS,
        endMs: range.endMs + FILTER_MARGIN_MS,
      });
      return filterFixes(trip, fixes).filter(({ timestampMs }) =>
        isInRange(timestampMs, range),
      );
    },
  };
}

function filterFixes(trip: TrackOwner, fixes: Fix[]): RoutePoint[] {
  const scorer = createTripScorer(trip);
  return fixes
    .flatMap(fix => scorer.addFix(fix).points)
    .concat(scorer.finish().points);
}
