import { groupBy } from 'es-toolkit/array';
import { sum, sumBy } from 'es-toolkit/math';

import type { Tone } from '../../../shared/theme';
import { calculatePointsLost, EVENT_TYPES } from '../../scoring';
import type {
  EventTypeSummary,
  ReportEvent,
} from '../interfaces/report.interface';

/** Less driving than this supports no rating and no praise. */
export const MIN_RATED_DISTANCE_M = 20_000;

export function calculateRatePer100Km(
  eventCount: number,
  distanceM: number,
): number {
  return (eventCount / distanceM) * 100_000;
}

/** The points that each event of one trip cost it. They share 100 if the score stopped at 0. */
function attributeTripPoints(
  tripEvents: readonly ReportEvent[],
): { event: ReportEvent; pointsLost: number }[] {
  const penalties = tripEvents.map(({ type, tripDistanceM }) =>
    calculatePointsLost(type, tripDistanceM),
  );
  const scale = Math.min(1, 100 / sum(penalties));
  return tripEvents.map((event, index) => ({
    event,
    pointsLost: penalties[index] * scale,
  }));
}

/** One summary for each event type. `distanceM` is that of all the period's scored trips. */
export function summarizeEvents(
  events: readonly ReportEvent[],
  distanceM: number,
): EventTypeSummary[] {
  const costs = Object.values(groupBy(events, event => event.tripId)).flatMap(
    attributeTripPoints,
  );
  return EVENT_TYPES.map(type => {
    const matchingCosts = costs.filter(({ event }) => event.type === type);
    return {
      type,
      eventCount: matchingCosts.length,
      pointsLost: sumBy(
        matchingCosts,
        ({ event, pointsLost }) =>
          (pointsLost * event.tripDistanceM) / distanceM,
      ),
    };
  });
}

/** Null when `distanceM` is too little to judge by. */
export function ratePointsLost(
  pointsLost: number,
  distanceM: number,
): { label: string; tone: Tone } | null {
  if (distanceM < MIN_RATED_DISTANCE_M) {
    return null;
  }
  if (pointsLost < 1) {
    return { label: 'Excellent', tone: 'success' };
  }
  if (pointsLost < 3) {
    return { label: 'Good', tone: 'primary' };
  }
  return pointsLost < 7
    ? { label: 'Fair', tone: 'warning' }
    : { label: 'Poor', tone: 'danger' };
}

export function countTrips(events: readonly ReportEvent[]): number {
  return new Set(events.map(event => event.tripId)).size;
}
