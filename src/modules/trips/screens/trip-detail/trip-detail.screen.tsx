import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '../../../../navigation/types';
import {
  EmptyState,
  QueryContent,
  Screen,
} from '../../../../shared/components';
import { DarkThemeProvider } from '../../../../shared/theme';
import { TripScoreCard } from '../../../feedback/components/trip-score-card.component';
import { TripTipCard } from '../../../feedback/components/trip-tip-card.component';
import { DeleteTripButton } from '../../components/delete-trip-button.component';
import { EventList } from '../../components/event-list.component';
import { ExportFailureSheet } from '../../components/export-failure-sheet.component';
import { ExportSheet } from '../../components/export-sheet.component';
import { IncidentList } from '../../components/incident-list.component';
import { NoteField } from '../../components/note-field.component';
import { FullScreenPlayer } from '../../components/player/full-screen-player.component';
import { PlayerCard } from '../../components/player/player-card.component';
import { TripBanners } from '../../components/trip-banners.component';
import { TripDetailsSection } from '../../components/trip-details-section.component';
import { TripMap } from '../../components/trip-map.component';
import { TripStats } from '../../components/trip-stats.component';
import { useTripDetail } from '../../hooks/use-trip-detail.hook';
import type { TripDetail } from '../../interfaces/trip.interface';
import { styles } from './trip-detail.style';
import { useTripDetailViewModel } from './trip-detail.view-model';

export function TripDetailScreen({
  route,
}: ScreenProps<'TripDetail'>): ReactElement {
  const { tripId, timestampMs } = route.params;
  const query = useTripDetail(tripId);

  if (query.data && query.data.trip.endedAt !== null) {
    return (
      <FinishedTrip
        key={tripId}
        detail={query.data}
        initialTimestampMs={timestampMs}
      />
    );
  }
  return (
    <Screen title="Trip" hasBackButton>
      <QueryContent query={query} errorTitle="Couldn't open this trip">
        {detail =>
          detail ? (
            <EmptyState
              icon="hourglass-outline"
              title="This trip isn't finished"
              message="It appears here as soon as it's saved."
            />
          ) : (
            <EmptyState
              icon="trash-outline"
              tone="neutral"
              title="This trip was deleted"
              message="Your other trips are in History."
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

interface FinishedTripProps {
  detail: TripDetail;
  initialTimestampMs?: number;
}

function FinishedTrip({
  detail,
  initialTimestampMs,
}: FinishedTripProps): ReactElement {
  const viewModel = useTripDetailViewModel(detail, initialTimestampMs);
  const { review, exporter, isFullScreen, setFullScreen, watchMoment } =
    viewModel;
  const { trip, events, incidents } = detail;
  // After a collision the footage comes before the score, and a driving tip is out of place.
  const hasImpact = incidents.some(({ source }) => source === 'impact');

  return (
    <View style={styles.fill}>
      {/* If it were flattened, each change of aria-hidden would re-attach the native map. */}
      <View aria-hidden={isFullScreen} collapsable={false} style={styles.fill}>
        <Screen
          title={viewModel.title}
          subtitle={viewModel.subtitle}
          hasBackButton
          actions={[
            {
              icon: 'share-outline',
              label: 'Export',
              onPress: viewModel.openExportSheet,
            },
          ]}
          fullWidthContent={<TripMap review={review} />}
          scrollRef={viewModel.scrollRef}
        >
          <IncidentList
            detail={detail}
            exporter={exporter}
            onWatch={watchMoment}
          />
          <TripBanners review={review} />
          {!hasImpact && <TripScoreCard trip={trip} />}
          <View ref={viewModel.playerRef} collapsable={false}>
            <PlayerCard
              review={review}
              isFullScreen={isFullScreen}
              onEnterFullScreen={() => setFullScreen(true)}
            />
          </View>
          <TripStats review={review} />
          {hasImpact && <TripScoreCard trip={trip} hasImpact />}
          {events.length > 0 && (
            <EventList
              detail={detail}
              exporter={exporter}
              onSelect={review.playback.seekTo}
              onWatch={watchMoment}
            />
          )}
          {!hasImpact && <TripTipCard trip={trip} events={events} />}
          <TripDetailsSection detail={detail} />
          <NoteField trip={trip} />
          <DeleteTripButton detail={detail} />
        </Screen>
      </View>
      {isFullScreen && (
        <DarkThemeProvider>
          <FullScreenPlayer
            review={review}
            onExit={() => setFullScreen(false)}
          />
        </DarkThemeProvider>
      )}
      {viewModel.isExportSheetOpen && (
        <ExportSheet
          review={review}
          exporter={exporter}
          onClose={viewModel.closeExportSheet}
        />
      )}
      <ExportFailureSheet exporter={exporter} />
    </View>
  );
}
