import { addMinutes } from 'date-fns/addMinutes';

import type { Trip } from '../../../core/database/schema';
import type { LatLng } from '../../../shared/utils/geo.util';

/** About 100 m. */
const SHORT_COORDINATE_DECIMALS = 3;
const UNNAMED_END_LABEL = 'Unnamed place';

type TripEndFields = Pick<
  Trip,
  'startLabel' | 'startLat' | 'startLng' | 'endLabel' | 'endLat' | 'endLng'
>;

export interface TripEnd {
  label: string | null;
  /** Null when the trip has no usable fix. */
  position: LatLng | null;
}

export function getTripEnds(trip: TripEndFields): {
  start: TripEnd;
  end: TripEnd;
} {
  return {
    start: {
      label: trip.startLabel,
      position: toPosition(trip.startLat, trip.startLng),
    },
    end: {
      label: trip.endLabel,
      position: toPosition(trip.endLat, trip.endLng),
    },
  };
}

export function toPosition(
  lat: number | null,
  lng: number | null,
): LatLng | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function formatCoordinates(
  { lat, lng }: LatLng,
  decimals = SHORT_COORDINATE_DECIMALS,
): string {
  return `${lat.toFixed(decimals)}, ${lng.toFixed(decimals)}`;
}

/** Returns the end's name, or its short coordinates when it has none. */
export function formatTripEnd({ label, position }: TripEnd): string {
  return label ?? (position ? formatCoordinates(position) : 'Unknown');
}

/** Returns "Home → Office", or "Morning trip" when neither end has a name. */
export function formatTripTitle(
  trip: TripEndFields & Pick<Trip, 'startedAt' | 'utcOffsetMin'>,
): string {
  const { start, end } = getTripEnds(trip);
  if (start.label !== null || end.label !== null) {
    return `${formatTripEnd(start)} → ${formatTripEnd(end)}`;
  }
  const localHour = addMinutes(trip.startedAt, trip.utcOffsetMin).getUTCHours();
  return `${getDayPartName(localHour)} trip`;
}

/** Returns `trip` with labels from which `formatTripTitle` builds a title without coordinates. */
export function redactTripEnds(trip: Trip): Trip {
  return trip.startLabel === null && trip.endLabel === null
    ? trip
    : {
        ...trip,
        startLabel: trip.startLabel ?? UNNAMED_END_LABEL,
        endLabel: trip.endLabel ?? UNNAMED_END_LABEL,
      };
}

function getDayPartName(hour: number): string {
  if (hour < 5 || hour >= 22) {
    return 'Night';
  }
  if (hour < 12) {
    return 'Morning';
  }
  return hour < 17 ? 'Afternoon' : 'Evening';
}
