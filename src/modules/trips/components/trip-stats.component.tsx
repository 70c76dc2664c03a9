import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';

import { ListCard, StatRow } from '../../../shared/components';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import type { TripReview } from '../hooks/use-trip-review.hook';

export function TripStats({
  review: { trip, timeline },
}: {
  review: TripReview;
}): ReactElement {
  const formatter = useUnitFormatter();
  const videoBytes = sumBy(timeline.segments, ({ location, segment }) =>
    location === 'deleted' ? 0 : segment.sizeBytes,
  );
  return (
    <ListCard>
      <StatRow
        stats={[
          { label: 'Average', ...formatter.getSpeedParts(trip.avgSpeedKmh) },
          { label: 'Top speed', ...formatter.getSpeedParts(trip.maxSpeedKmh) },
          {
            label: 'Video',
            ...(videoBytes > 0
              ? formatter.getByteParts(videoBytes)
              : { value: 'None' }),
          },
        ]}
      />
    </ListCard>
  );
}
