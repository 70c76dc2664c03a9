import { uniq } from 'es-toolkit/array';
import { type RefObject, useRef, useState } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ScreenScrollRef } from '../../../../shared/components';
import { useToday } from '../../../../shared/hooks/use-today.hook';
import { SIZE, SPACING } from '../../../../shared/theme';
import { formatShortDate } from '../../../../shared/utils/date-format.util';
import { formatClockTime } from '../../../../shared/utils/time-format.util';
import { TRIP_MAP_HEIGHT } from '../../components/trip-map.component';
import {
  type TripExporter,
  useTripExport,
} from '../../hooks/use-trip-export.hook';
import {
  type TripReview,
  useTripReview,
} from '../../hooks/use-trip-review.hook';
import type { TripDetail } from '../../interfaces/trip.interface';
import { sortIncidentsByUrgency } from '../../utils/moment.util';
import { formatTripTitle } from '../../utils/trip-title.util';

interface TripDetailViewModel {
  title: string;
  subtitle: string;
  review: TripReview;
  exporter: TripExporter;
  scrollRef: RefObject<ScreenScrollRef | null>;
  playerRef: RefObject<View | null>;
  isFullScreen: boolean;
  isExportSheetOpen: boolean;
  setFullScreen(isFullScreen: boolean): void;
  openExportSheet(): void;
  closeExportSheet(): void;
  /** Plays the moment and scrolls the player into view. */
  watchMoment(timestampMs: number): void;
}

/** Without `initialTimestampMs` the playhead starts at the most urgent incident, if there is one. */
export function useTripDetailViewModel(
  detail: TripDetail,
  initialTimestampMs?: number,
): TripDetailViewModel {
  const { trip, vehicle, incidents } = detail;
  const review = useTripReview(
    detail,
    initialTimestampMs ??
      sortIncidentsByUrgency(incidents)[0]?.timestampMs ??
      trip.startedAt,
  );
  const exporter = useTripExport(detail);
  const today = useToday();
  const insets = useSafeAreaInsets();
  const visibleHeight =
    useWindowDimensions().height - insets.top - SIZE.header - insets.bottom;
  const scrollRef = useRef<ScreenScrollRef>(null);
  const playerRef = useRef<View>(null);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [isExportSheetOpen, setIsExportSheetOpen] = useState(false);

  const times = uniq(
    [trip.startedAt, trip.endedAt ?? trip.startedAt].map(timestampMs =>
      formatClockTime(timestampMs, trip.utcOffsetMin),
    ),
  ).join('–');

  return {
    title: formatTripTitle(trip),
    subtitle: `${formatShortDate(trip.startDate, today)}, ${times} · ${vehicle.name}`,
    review,
    exporter,
    scrollRef,
    playerRef,
    isFullScreen,
    isExportSheetOpen,
    setFullScreen(value) {
      review.playback.reloadVideo();
      setIsFullScreen(value);
    },
    openExportSheet() {
      // The sheet exports what is at the playhead, which must not move on meanwhile.
      review.playback.pause();
      setIsExportSheetOpen(true);
    },
    closeExportSheet: () => setIsExportSheetOpen(false),
    watchMoment(timestampMs) {
      review.playback.reviewMoment(timestampMs);
      // Aligning the player with the bottom edge keeps as much of the map in view as fits.
      playerRef.current?.measure((_x, y, _width, height) => {
        const playerBottom = TRIP_MAP_HEIGHT + y + height + SPACING.gap;
        scrollRef.current?.scrollTo({
          y: Math.max(0, playerBottom - visibleHeight),
        });
      });
    },
  };
}
