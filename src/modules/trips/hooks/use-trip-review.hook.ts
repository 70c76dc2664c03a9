import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';

import { useAdapters } from '../../../core/adapters.context';
import type { TrackOverview, Trip } from '../../../core/database/schema';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { TRIP_QUERY_KEYS } from '../constants/trip.constant';
import type { MarkedMoment } from '../interfaces/moment.interface';
import type { Timeline } from '../interfaces/timeline.interface';
import type { TripDetail } from '../interfaces/trip.interface';
import { createPlayback, type Playback } from '../services/playback.service';
import {
  createPlayheadSampler,
  type PlayheadSampler,
} from '../services/playhead-sampler.service';
import { useTripServices } from '../trips.context';
import { listMoments } from '../utils/moment.util';
import { buildTimeline } from '../utils/timeline.util';

/** What the map, the video and the chart share. None of it changes when the playhead moves. */
export interface TripReview {
  trip: Trip;
  timeline: Timeline;
  moments: MarkedMoment[];
  playback: Playback;
  sampler: PlayheadSampler;
  /** Undefined until the track is loaded. */
  overview: TrackOverview | undefined;
  hasTrackError: boolean;
  reloadTrack(): void;
}

function usePlayback(timeline: Timeline, initialTimestampMs: number): Playback {
  const { appLifecycle, network } = useAdapters();
  const { remoteTripSource } = useTripServices();
  const [playback] = useState(() =>
    createPlayback({ network, remoteTripSource }, timeline),
  );

  useLayoutEffect(
    () => playback.seekTo(initialTimestampMs),
    [playback, initialTimestampMs],
  );
  useEffect(() => playback.setTimeline(timeline), [playback, timeline]);
  useEffect(
    () => appLifecycle.isForeground.subscribe(playback.pause),
    [appLifecycle, playback],
  );
  // `pause` is the effect's cleanup: it runs when the screen loses focus or unmounts.
  useFocusEffect(useCallback(() => playback.pause, [playback]));

  return playback;
}

function usePlayheadSampler(
  { id, sensitivity, speedCapKmh }: Trip,
  { playheadMs }: Playback,
  overview: TrackOverview | undefined,
): PlayheadSampler {
  const { crashReporter } = useAdapters();
  const { tracks } = useTripServices();
  const sampler = useMemo(
    () =>
      createPlayheadSampler({
        playheadMs,
        route: overview?.route ?? [],
        listPoints: range =>
          tracks.listPoints({ id, sensitivity, speedCapKmh }, range),
        onError: crashReporter.reportError,
      }),
    [crashReporter, id, overview, playheadMs, sensitivity, speedCapKmh, tracks],
  );
  useEffect(() => sampler.startSampling(), [sampler]);
  return sampler;
}

export function useTripReview(
  { trip, events, incidents, segments }: TripDetail,
  initialTimestampMs: number,
): TripReview {
  const { tracks } = useTripServices();
  const formatter = useUnitFormatter();
  const {
    data: overview,
    isError,
    refetch,
  } = useQuery({
    queryKey: TRIP_QUERY_KEYS.overview(trip.id),
    queryFn: () => tracks.loadOverview(trip),
    staleTime: Infinity,
    retry: false,
  });
  const timeline = useMemo(
    () => buildTimeline({ trip, segments, incidents }),
    [trip, segments, incidents],
  );
  const moments = useMemo(
    () => listMoments({ events, incidents }, formatter),
    [events, incidents, formatter],
  );
  const playback = usePlayback(timeline, initialTimestampMs);
  const sampler = usePlayheadSampler(trip, playback, overview);

  return {
    trip,
    timeline,
    moments,
    playback,
    sampler,
    overview,
    hasTrackError: isError,
    reloadTrack: refetch,
  };
}
