import type { ReactElement } from 'react';

import type { DrivingEvent, Trip } from '../../../core/database/schema';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { createTripTip } from '../utils/trip-tip.util';
import { TipCard } from './tip-card.component';

interface TripTipCardProps {
  trip: Trip;
  events: readonly DrivingEvent[];
}

export function TripTipCard({
  trip,
  events,
}: TripTipCardProps): ReactElement | null {
  const tip = createTripTip(trip, events, useUnitFormatter());
  return tip && <TipCard tip={tip} />;
}
