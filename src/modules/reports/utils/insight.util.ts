import { maxBy, orderBy } from 'es-toolkit/array';

import type { DrivingTotals } from '../../feedback/interfaces/feedback.interface';
import { EVENT_TYPES, type EventType } from '../../scoring';
import type {
  Insight,
  ReportEvent,
  TripTiming,
} from '../interfaces/report.interface';
import {
  calculateRatePer100Km,
  MIN_RATED_DISTANCE_M,
  summarizeEvents,
} from './event-summary.util';
import { findRepeatedLocationInsight } from './repeated-location.util';
import { findTimeOfDayInsight } from './time-of-day.util';

const MIN_COSTLIEST_EVENT_COUNT = 3;
const MIN_COMPARED_DISTANCE_M = 50_000;
const MIN_COMPARED_EVENT_COUNT = 5;
/** In standard deviations. Unchanged driving exceeds it about one time in ten. */
const MIN_CHANGE_Z_SCORE = 1.65;

export interface PeriodData {
  totals: DrivingTotals;
  events: readonly ReportEvent[];
}

function selectEvents({ events }: PeriodData, type: EventType): ReportEvent[] {
  return events.filter(event => event.type === type);
}

/** The event type whose rate changed most clearly, if chance is an unlikely cause. */
function findRateChangeInsight(
  current: PeriodData,
  previous: PeriodData,
): Insight | null {
  const { distanceM } = current.totals;
  const previousDistanceM = previous.totals.distanceM;
  if (Math.min(distanceM, previousDistanceM) < MIN_COMPARED_DISTANCE_M) {
    return null;
  }
  // At an unchanged rate, the events split binomially between the periods, by distance.
  const share = distanceM / (distanceM + previousDistanceM);
  const changes = EVENT_TYPES.map(type => {
    const eventCount = selectEvents(current, type).length;
    const previousEventCount = selectEvents(previous, type).length;
    const totalCount = eventCount + previousEventCount;
    const zScore =
      totalCount < MIN_COMPARED_EVENT_COUNT
        ? 0
        : Math.abs(eventCount - totalCount * share) /
          Math.sqrt(totalCount * share * (1 - share));
    return { type, eventCount, previousEventCount, zScore };
  });
  const change = maxBy(changes, ({ zScore }) => zScore);
  if (!change || change.zScore < MIN_CHANGE_Z_SCORE) {
    return null;
  }
  return {
    kind: 'rateChange',
    type: change.type,
    ratePer100Km: calculateRatePer100Km(change.eventCount, distanceM),
    previousRatePer100Km: calculateRatePer100Km(
      change.previousEventCount,
      previousDistanceM,
    ),
  };
}

/** At most one insight of each kind, and none that the data is too thin to support. */
export function findInsights(
  current: PeriodData,
  previous: PeriodData,
  trips: readonly TripTiming[],
): Insight[] {
  const { distanceM, tripCount } = current.totals;
  const summaries = orderBy(
    summarizeEvents(current.events, distanceM),
    ['pointsLost'],
    ['desc'],
  );
  const eventGroups = summaries.map(({ type }) => selectEvents(current, type));
  const candidates: (Insight | null | undefined)[] = [
    current.events.length === 0 && distanceM >= MIN_RATED_DISTANCE_M
      ? { kind: 'noEvents', tripCount, distanceM }
      : null,
    summaries[0].eventCount >= MIN_COSTLIEST_EVENT_COUNT
      ? { kind: 'costliestType', ...summaries[0] }
      : null,
    eventGroups
      .map(events => findTimeOfDayInsight(events, trips))
      .find(Boolean),
    eventGroups.map(findRepeatedLocationInsight).find(Boolean),
    findRateChangeInsight(current, previous),
  ];
  return candidates.flatMap(insight => insight ?? []);
}
