import type { ReactElement } from 'react';

import {
  Badge,
  CardNotes,
  ListCard,
  ListRow,
} from '../../../shared/components';
import { formatCount } from '../../../shared/utils/count-format.util';
import { EVENT_PRESENTATION } from '../../feedback/constants/event.constant';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import type { EventTypeSummary } from '../interfaces/report.interface';
import {
  calculateRatePer100Km,
  MIN_RATED_DISTANCE_M,
  ratePointsLost,
} from '../utils/event-summary.util';

interface EventRatingsProps {
  summaries: readonly EventTypeSummary[];
  distanceM: number;
}

export function EventRatings({
  summaries,
  distanceM,
}: EventRatingsProps): ReactElement {
  const formatter = useUnitFormatter();
  return (
    <ListCard>
      {summaries.map(({ type, eventCount, pointsLost }) => {
        const { label, icon, tone } = EVENT_PRESENTATION[type];
        const rating = ratePointsLost(pointsLost, distanceM);
        // No-break spaces keep the rate on one line.
        const rate = formatter
          .formatRate(calculateRatePer100Km(eventCount, distanceM))
          .replace(/ /g, '\u00a0');
        const count =
          eventCount === 0 ? 'None' : formatCount(eventCount, 'time');
        return (
          <ListRow
            key={type}
            icon={icon}
            tone={tone}
            title={label}
            subtitle={rating && eventCount > 0 ? `${count} · ${rate}` : count}
            trailing={rating && <Badge {...rating} />}
          />
        );
      })}
      {distanceM < MIN_RATED_DISTANCE_M && (
        <CardNotes
          notes={[
            `Ratings appear after ${formatter.formatOdometer(MIN_RATED_DISTANCE_M / 1_000)} of driving.`,
          ]}
        />
      )}
    </ListCard>
  );
}
