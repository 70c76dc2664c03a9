import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import { IconButton, type IconName, ListRow } from '../../../shared/components';
import type { Tone } from '../../../shared/theme';
import { formatRelativeDate } from '../../../shared/utils/date-format.util';
import type { LocalDate } from '../../../shared/utils/local-date.util';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { formatTripTitle } from '../../trips/utils/trip-title.util';
import type {
  BackupActivity,
  TripVideo,
} from '../interfaces/storage.interface';
import { describeBackup, describeProtection } from '../utils/storage-text.util';
import { summarizeVideo, type VideoSummary } from '../utils/trip-video.util';

interface TripVideoRowProps {
  video: TripVideo;
  today: LocalDate;
  backupActivity: BackupActivity;
  onOpen(): void;
  onDelete(): void;
}

function selectIcon(
  { segmentCount, protectedCount, uploadedCount }: VideoSummary,
  backupActivity: BackupActivity,
): { icon: IconName; tone: Tone } {
  if (protectedCount > 0) {
    return { icon: 'lock-closed', tone: 'warning' };
  }
  if (uploadedCount === segmentCount) {
    return { icon: 'cloud-done-outline', tone: 'success' };
  }
  return {
    icon: backupActivity === 'off' ? 'film-outline' : 'cloud-upload-outline',
    tone: 'primary',
  };
}

export function TripVideoRow({
  video: { trip, segments },
  today,
  backupActivity,
  onOpen,
  onDelete,
}: TripVideoRowProps): ReactElement {
  const { formatBytes } = useUnitFormatter();
  const summary = summarizeVideo(segments);
  const title = formatTripTitle(trip);
  const protection = describeProtection(summary);
  const details = [
    formatRelativeDate(trip.startDate, today),
    formatBytes(summary.localBytes),
    protection,
  ];
  // All four parts do not fit on one line.
  const subtitle = compact([
    compact(details).join(' · '),
    describeBackup(summary, backupActivity),
  ]).join(protection ? '\n' : ' · ');

  return (
    <ListRow
      {...selectIcon(summary, backupActivity)}
      title={title}
      subtitle={subtitle}
      onPress={onOpen}
      action={
        <IconButton
          icon="trash-outline"
          label={`Delete video of ${title}`}
          color="textMuted"
          onPress={onDelete}
        />
      }
    />
  );
}
