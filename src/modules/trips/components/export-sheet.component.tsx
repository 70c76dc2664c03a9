import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useObservable } from '../../../core/state/use-observable.hook';
import { ListCard, ListRow, Sheet } from '../../../shared/components';
import { useTheme } from '../../../shared/theme';
import { formatClockTimeWithSeconds } from '../../../shared/utils/time-format.util';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import type { TripExporter } from '../hooks/use-trip-export.hook';
import type { TripReview } from '../hooks/use-trip-review.hook';
import { toPlayheadMoment } from '../utils/moment.util';
import { findSegmentAt, isSegmentAvailable } from '../utils/timeline.util';

interface ExportSheetProps {
  review: TripReview;
  exporter: TripExporter;
  onClose: () => void;
}

export function ExportSheet({
  review,
  exporter: { pendingRequest, startExport },
  onClose,
}: ExportSheetProps): ReactElement {
  const { moments, overview, playback, timeline, trip } = review;
  const { colors } = useTheme();
  const formatter = useUnitFormatter();
  const playheadMs = useObservable(playback.playheadMs);
  const segment = findSegmentAt(timeline, playheadMs);
  const moment =
    moments.find(({ timestampMs }) => timestampMs === playheadMs) ??
    toPlayheadMoment(playheadMs);
  const hasRoute = overview?.route.length !== 0;
  const spinner = (
    <ActivityIndicator aria-label="Preparing" color={colors.primary} />
  );

  return (
    <Sheet isOpen onClose={onClose} title="Export">
      <ListCard>
        <ListRow
          icon="document-text-outline"
          title={`Evidence for ${formatClockTimeWithSeconds(playheadMs, trip.utcOffsetMin)}`}
          subtitle="The clips around this moment, the route and a summary for an insurer"
          trailing={pendingRequest?.kind === 'evidence' && spinner}
          hasChevron
          onPress={() => startExport({ kind: 'evidence', moment })}
        />
        {segment && isSegmentAvailable(segment) ? (
          <ListRow
            icon="film-outline"
            title="Current clip"
            subtitle={`Clip ${segment.ordinal}, original file · ${formatter.formatBytes(segment.segment.sizeBytes)}`}
            trailing={pendingRequest?.kind === 'segment' && spinner}
            hasChevron
            onPress={() => startExport({ kind: 'segment', segment })}
          />
        ) : (
          <ListRow
            icon="film-outline"
            title="Current clip"
            subtitle="No video at this moment"
            isDisabled
          />
        )}
        <ListRow
          icon="map-outline"
          title="Route"
          subtitle={
            hasRoute ? 'A GPX file for map apps' : 'This trip has no route'
          }
          isDisabled={!hasRoute}
          trailing={pendingRequest?.kind === 'route' && spinner}
          hasChevron={hasRoute}
          onPress={() => startExport({ kind: 'route' })}
        />
      </ListCard>
    </Sheet>
  );
}
