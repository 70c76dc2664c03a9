import { maxBy, sortBy } from 'es-toolkit/array';

import {
  calculateDistanceM,
  METRES_PER_LATITUDE_DEGREE,
} from '../../../shared/utils/geo.util';
import type { Insight, ReportEvent } from '../interfaces/report.interface';
import { countTrips } from './event-summary.util';

const RADIUS_M = 100;
const RADIUS_DEGREES = RADIUS_M / METRES_PER_LATITUDE_DEGREE;
const MIN_TRIP_COUNT = 3;

/** For each event, the events within RADIUS_M of it. Only a band of latitudes is searched. */
function findNeighbourhoods(events: readonly ReportEvent[]): ReportEvent[][] {
  const sortedEvents = sortBy(events, ['lat']);
  let startIndex = 0;
  let endIndex = 0;
  return sortedEvents.map(centre => {
    while (sortedEvents[startIndex].lat < centre.lat - RADIUS_DEGREES) {
      startIndex += 1;
    }
    while (
      endIndex < sortedEvents.length &&
      sortedEvents[endIndex].lat <= centre.lat + RADIUS_DEGREES
    ) {
      endIndex += 1;
    }
    return sortedEvents
      .slice(startIndex, endIndex)
      .filter(event => calculateDistanceM(centre, event) <= RADIUS_M);
  });
}

/** The location at which `events`, all of one type, recur on the most trips. */
export function findRepeatedLocationInsight(
  events: readonly ReportEvent[],
): Insight | null {
  const cluster = maxBy(findNeighbourhoods(events), countTrips);
  if (!cluster || countTrips(cluster) < MIN_TRIP_COUNT) {
    return null;
  }
  return {
    kind: 'repeatedLocation',
    type: cluster[0].type,
    events: sortBy(cluster, ['timestampMs']),
    tripCount: countTrips(cluster),
  };
}
