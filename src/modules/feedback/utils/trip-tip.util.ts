import { maxBy } from 'es-toolkit/array';

import type { DrivingEvent, Trip } from '../../../core/database/schema';
import type { UnitFormatter } from '../../../shared/utils/unit-formatter.util';
import { EVENT_PENALTIES, EVENT_TYPES, type EventType } from '../../scoring';
import { EVENT_PRESENTATION } from '../constants/event.constant';
import type { Tip } from '../interfaces/feedback.interface';

function describeBehaviour(
  type: EventType,
  eventCount: number,
  topSpeed: string,
): string {
  const isSingle = eventCount === 1;
  const times = eventCount === 2 ? 'twice' : `${eventCount} times`;
  switch (type) {
    case 'harsh_brake':
      return isSingle
        ? `You braked hard from ${topSpeed}.`
        : `You braked hard ${times}, from up to ${topSpeed}.`;
    case 'harsh_accel':
      return isSingle
        ? `You sped up sharply to ${topSpeed}.`
        : `You sped up sharply ${times}.`;
    case 'speeding':
      return isSingle
        ? `You reached ${topSpeed}.`
        : `You were speeding ${times}, and reached ${topSpeed}.`;
    case 'phone_motion':
      return isSingle
        ? `Your phone was handled at up to ${topSpeed}.`
        : `Your phone was handled ${times}, at up to ${topSpeed}.`;
  }
}

/** Advice on the event type that cost `trip` the most, or praise. Null for an unscored trip. */
export function createTripTip(
  trip: Pick<Trip, 'score' | 'distanceM'>,
  events: readonly DrivingEvent[],
  formatter: UnitFormatter,
): Tip | null {
  if (trip.score === null) {
    return null;
  }
  const groups = EVENT_TYPES.map(type =>
    events.filter(event => event.type === type && !event.dismissed),
  ).filter(group => group.length > 0);
  const costliestGroup = maxBy(
    groups,
    group => group.length * EVENT_PENALTIES[group[0].type],
  );
  if (!costliestGroup) {
    const distance = formatter.formatDistance(trip.distanceM);
    return {
      title: 'Nicely driven',
      message:
        events.length === 0
          ? `${distance} without hard braking, fast acceleration, speeding or phone handling.`
          : `${distance} with nothing counted against your score.`,
      icon: 'ribbon-outline',
      tone: 'success',
    };
  }

  const [{ type }] = costliestGroup;
  const topSpeed = formatter.formatSpeed(
    Math.max(...costliestGroup.map(event => event.peakSpeedKmh)),
  );
  const { adviceTitle, advice } = EVENT_PRESENTATION[type];
  return {
    title: adviceTitle,
    message: `${describeBehaviour(type, costliestGroup.length, topSpeed)} ${advice}`,
    icon: 'bulb-outline',
    tone: 'primary',
  };
}
