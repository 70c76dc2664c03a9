import { orderBy } from 'es-toolkit/array';

import type { DrivingEvent, Incident } from '../../../core/database/schema';
import type { UnitFormatter } from '../../../shared/utils/unit-formatter.util';
import { EVENT_PRESENTATION } from '../../feedback/constants/event.constant';
import { describeEvent } from '../../feedback/utils/describe-event.util';
import type { MarkedMoment, Moment } from '../interfaces/moment.interface';
import type { TripDetail } from '../interfaces/trip.interface';
import { toPosition } from './trip-title.util';

export function toEventMoment(
  event: DrivingEvent,
  formatter: UnitFormatter,
): MarkedMoment {
  const { label, icon, tone } = EVENT_PRESENTATION[event.type];
  const measurement = describeEvent(event, formatter);
  return {
    id: event.id,
    timestampMs: event.timestampMs,
    position: { lat: event.lat, lng: event.lng },
    title: label,
    description: event.dismissed ? `${measurement} · Dismissed` : measurement,
    icon,
    tone: event.dismissed ? 'neutral' : tone,
  };
}

export function toIncidentMoment(
  incident: Incident,
  formatter: UnitFormatter,
): MarkedMoment {
  const { id, timestampMs, lat, lng, peakG, source } = incident;
  const moment = { id, timestampMs, position: toPosition(lat, lng) };
  if (source === 'manual') {
    return {
      ...moment,
      title: 'Saved clip',
      description: 'Saved while recording',
      icon: 'bookmark',
      tone: 'warning',
    };
  }
  return {
    ...moment,
    title: 'Possible collision',
    description:
      peakG === null
        ? 'Impact'
        : `Impact of ${formatter.formatNumber(peakG, 1)} g`,
    icon: 'warning',
    tone: 'danger',
  };
}

export function toPlayheadMoment(timestampMs: number): Moment {
  return {
    timestampMs,
    title: 'Selected moment',
    description: 'Chosen after the trip',
  };
}

/** Incidents come last, so that their markers are drawn above those of events. */
export function listMoments(
  { events, incidents }: Pick<TripDetail, 'events' | 'incidents'>,
  formatter: UnitFormatter,
): MarkedMoment[] {
  return [
    ...events.map(event => toEventMoment(event, formatter)),
    ...incidents.map(incident => toIncidentMoment(incident, formatter)),
  ];
}

/** Puts the strongest impact first, and saved clips after all impacts. */
export function sortIncidentsByUrgency(
  incidents: readonly Incident[],
): Incident[] {
  return orderBy(
    incidents,
    [({ peakG }) => peakG ?? 0, 'timestampMs'],
    ['desc', 'asc'],
  );
}
