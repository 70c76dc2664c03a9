import { maxBy } from 'es-toolkit/array';
import { range, sum } from 'es-toolkit/math';

import type {
  Insight,
  ReportEvent,
  TripTiming,
} from '../interfaces/report.interface';
import { countTrips } from './event-summary.util';

const MS_PER_HOUR = 3_600_000;
const HOURS_PER_DAY = 24;
const WINDOW_HOUR_COUNT = 2;
const MIN_EVENT_COUNT = 4;
const MIN_TRIP_COUNT = 2;
const MIN_EVENT_SHARE = 0.5;
/** The window's share of events must be this many times its share of driving time. */
const MIN_CONCENTRATION = 1.5;

function toLocalHours(timestampMs: number, utcOffsetMin: number): number {
  return (timestampMs + utcOffsetMin * 60_000) / MS_PER_HOUR;
}

/** The hours driven in each hour of the day. */
function sumDrivingHours(trips: readonly TripTiming[]): number[] {
  const drivingHours = new Array<number>(HOURS_PER_DAY).fill(0);
  for (const { startedAt, durationS, utcOffsetMin } of trips) {
    const start = toLocalHours(startedAt, utcOffsetMin);
    const end = start + durationS / 3_600;
    for (let hour = Math.floor(start); hour < end; hour += 1) {
      drivingHours[hour % HOURS_PER_DAY] +=
        Math.min(end, hour + 1) - Math.max(start, hour);
    }
  }
  return drivingHours;
}

/** The two hours of the day that hold most of `events`, unless most of the driving is done then too. */
export function findTimeOfDayInsight(
  events: readonly ReportEvent[],
  trips: readonly TripTiming[],
): Insight | null {
  if (events.length < MIN_EVENT_COUNT) {
    return null;
  }
  const eventHours = events.map(
    event =>
      Math.floor(toLocalHours(event.timestampMs, event.utcOffsetMin)) %
      HOURS_PER_DAY,
  );
  const drivingHours = sumDrivingHours(trips);
  const windows = [...new Set(eventHours)].map(startHour => {
    const hours = range(WINDOW_HOUR_COUNT).map(
      offset => (startHour + offset) % HOURS_PER_DAY,
    );
    return {
      startHour,
      windowEvents: events.filter((_, index) =>
        hours.includes(eventHours[index]),
      ),
      drivingTimeShare:
        sum(hours.map(hour => drivingHours[hour])) / sum(drivingHours),
    };
  });
  const peak = maxBy(
    windows.filter(
      ({ windowEvents, drivingTimeShare }) =>
        windowEvents.length >= MIN_EVENT_COUNT &&
        countTrips(windowEvents) >= MIN_TRIP_COUNT &&
        windowEvents.length / events.length >=
          Math.max(MIN_EVENT_SHARE, MIN_CONCENTRATION * drivingTimeShare),
    ),
    ({ windowEvents }) => windowEvents.length,
  );
  if (!peak) {
    return null;
  }
  return {
    kind: 'timeOfDay',
    type: events[0].type,
    startHour: peak.startHour,
    endHour: (peak.startHour + WINDOW_HOUR_COUNT) % HOURS_PER_DAY,
    eventCount: peak.windowEvents.length,
    totalEventCount: events.length,
    drivingTimeShare: peak.drivingTimeShare,
  };
}
