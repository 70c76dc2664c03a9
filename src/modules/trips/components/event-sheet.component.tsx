import type { ReactElement } from 'react';

import type { DrivingEvent } from '../../../core/database/schema';
import { ListCard, ListRow, Sheet } from '../../../shared/components';
import { formatClockTimeWithSeconds } from '../../../shared/utils/time-format.util';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import type { EventType } from '../../scoring';
import type { TripExporter } from '../hooks/use-trip-export.hook';
import { toEventMoment } from '../utils/moment.util';
import { EvidenceButton } from './evidence-button.component';

const DISMISSAL_REASONS: Record<EventType, string> = {
  harsh_brake: 'I braked to avoid a danger',
  harsh_accel: 'I sped up to get clear of a danger',
  speeding: 'The speed reading was wrong',
  phone_motion: 'A passenger had my phone',
};

interface EventSheetProps {
  event: DrivingEvent;
  utcOffsetMin: number;
  exporter: TripExporter;
  onWatch: (timestampMs: number) => void;
  onToggleDismissal: (event: DrivingEvent) => void;
  onClose: () => void;
}

export function EventSheet({
  event,
  utcOffsetMin,
  exporter,
  onWatch,
  onToggleDismissal,
  onClose,
}: EventSheetProps): ReactElement {
  const moment = toEventMoment(event, useUnitFormatter());
  const time = formatClockTimeWithSeconds(event.timestampMs, utcOffsetMin);

  function toggleDismissal(): void {
    onClose();
    onToggleDismissal(event);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={moment.title}
      message={`${time} · ${moment.description}`}
    >
      <ListCard>
        <ListRow
          icon="play-outline"
          title="Watch"
          subtitle="See this moment in the trip"
          onPress={() => {
            onClose();
            onWatch(event.timestampMs);
          }}
        />
        {event.dismissed ? (
          <ListRow
            icon="arrow-undo-outline"
            title="Undo"
            subtitle="Count this event again"
            onPress={toggleDismissal}
          />
        ) : (
          <ListRow
            icon="remove-circle-outline"
            title="Dismiss"
            subtitle={`“${DISMISSAL_REASONS[event.type]}.” It stays listed and costs no points.`}
            onPress={toggleDismissal}
          />
        )}
      </ListCard>
      <EvidenceButton exporter={exporter} moment={moment} variant="secondary" />
    </Sheet>
  );
}
