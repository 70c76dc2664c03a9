import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { DrivingEvent } from '../../../core/database/schema';
import {
  AppText,
  ListCard,
  ListRow,
  Section,
  TextButton,
} from '../../../shared/components';
import { SPACING } from '../../../shared/theme';
import { formatClockTime } from '../../../shared/utils/time-format.util';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { calculatePointsLost, NORMALIZATION_DISTANCE_M } from '../../scoring';
import { useTripEdit } from '../hooks/use-trip-edit.hook';
import type { TripExporter } from '../hooks/use-trip-export.hook';
import type { TripDetail } from '../interfaces/trip.interface';
import { toEventMoment } from '../utils/moment.util';
import { EventSheet } from './event-sheet.component';
import { WatchButton } from './watch-button.component';

const COLLAPSED_EVENT_COUNT = 8;
/** Beyond it an event costs so little that one decimal could show 0.0. */
const LONG_TRIP_DISTANCE_M = 200_000;
/** On a narrower screen the row's text needs the space, and the event's sheet offers Watch. */
const MIN_WIDTH_FOR_WATCH_BUTTON = 350;

interface EventListProps {
  detail: TripDetail;
  exporter: TripExporter;
  onSelect: (timestampMs: number) => void;
  onWatch: (timestampMs: number) => void;
}

/** The "Why 93" list: every event with its measured values and the points that it cost. */
export function EventList({
  detail: { trip, events },
  exporter,
  onSelect,
  onWatch,
}: EventListProps): ReactElement {
  const formatter = useUnitFormatter();
  const applyEdit = useTripEdit();
  const { width, fontScale } = useWindowDimensions();
  const hasWatchButtons = width / fontScale >= MIN_WIDTH_FOR_WATCH_BUTTON;
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_EVENT_COUNT);
  const [selectedEvent, setSelectedEvent] = useState<DrivingEvent | null>(null);
  const normalizationDistance = formatter.formatOdometer(
    NORMALIZATION_DISTANCE_M / 1000,
  );

  function toggleDismissal({ id, dismissed }: DrivingEvent): void {
    applyEdit({
      apply: editor => editor.setEventDismissed(trip.id, id, !dismissed),
      confirmation: dismissed ? 'Event counts again' : 'Event dismissed',
    });
  }

  function renderEvent(event: DrivingEvent): ReactElement {
    const moment = toEventMoment(event, formatter);
    const time = formatClockTime(event.timestampMs, trip.utcOffsetMin);
    const pointsLost = formatter.formatNumber(
      calculatePointsLost(event.type, trip.distanceM),
      trip.distanceM > LONG_TRIP_DISTANCE_M ? 2 : 1,
    );
    return (
      <ListRow
        key={event.id}
        icon={moment.icon}
        tone={moment.tone}
        title={moment.title}
        subtitle={`${time} · ${moment.description}`}
        trailing={
          trip.score !== null &&
          !event.dismissed && <AppText variant="title">−{pointsLost}</AppText>
        }
        action={
          event.dismissed ? (
            <TextButton
              label="Undo"
              aria-label={`Undo dismissal of ${moment.title.toLowerCase()} at ${time}`}
              onPress={() => toggleDismissal(event)}
            />
          ) : (
            hasWatchButtons && (
              <WatchButton
                moment={moment}
                utcOffsetMin={trip.utcOffsetMin}
                onWatch={onWatch}
              />
            )
          )
        }
        onPress={() => {
          onSelect(event.timestampMs);
          setSelectedEvent(event);
        }}
      />
    );
  }

  return (
    <Section title={trip.score === null ? 'Events' : `Why ${trip.score}`}>
      <ListCard>
        {events.slice(0, visibleCount).map(renderEvent)}
        {events.length > visibleCount && (
          <TextButton
            label={`Show all ${events.length} events`}
            onPress={() => setVisibleCount(Infinity)}
          />
        )}
        <AppText variant="caption" style={styles.footnote}>
          {trip.distanceM > NORMALIZATION_DISTANCE_M &&
            `Trips over ${normalizationDistance} count events per ${normalizationDistance}. `}
          Tap an event to dismiss or export it.
        </AppText>
      </ListCard>
      {selectedEvent && (
        <EventSheet
          event={selectedEvent}
          utcOffsetMin={trip.utcOffsetMin}
          exporter={exporter}
          onWatch={onWatch}
          onToggleDismissal={toggleDismissal}
          onClose={() => setSelectedEvent(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.card, paddingVertical: SPACING.gap },
});
