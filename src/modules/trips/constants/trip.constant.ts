export const SEGMENT_DURATION_MS = 60_000;

/** A longer interval between two points is a GPS gap: no speed is drawn or reported inside it. */
export const MAX_POINT_INTERVAL_MS = 5_000;

export const TRIP_QUERY_KEYS = {
  detail: (tripId: string) => ['trips', tripId, 'detail'] as const,
  overview: (tripId: string) => ['trips', tripId, 'overview'] as const,
};

/** One press of a skip button, or one screen-reader step of the timeline. */
export const SEEK_STEP_MS = 10_000;
