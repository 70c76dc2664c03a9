import type { ReactElement } from 'react';

import { IconButton } from '../../../shared/components';
import { formatClockTime } from '../../../shared/utils/time-format.util';
import type { Moment } from '../interfaces/moment.interface';

interface WatchButtonProps {
  moment: Moment;
  utcOffsetMin: number;
  onWatch: (timestampMs: number) => void;
}

export function WatchButton({
  moment: { timestampMs, title },
  utcOffsetMin,
  onWatch,
}: WatchButtonProps): ReactElement {
  return (
    <IconButton
      icon="play-circle"
      iconSize={28}
      color="primary"
      label={`Watch ${title.toLowerCase()} at ${formatClockTime(timestampMs, utcOffsetMin)}`}
      onPress={() => onWatch(timestampMs)}
    />
  );
}
