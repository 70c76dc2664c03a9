import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import {
  Banner,
  ConfirmSheet,
  ListCard,
  ListRow,
  showToast,
  ToggleRow,
} from '../../../shared/components';
import { useFailureHandler } from '../../../shared/hooks/use-failure-handler.hook';
import { useToday } from '../../../shared/hooks/use-today.hook';
import { formatRelativeDate } from '../../../shared/utils/date-format.util';
import { formatClockTime } from '../../../shared/utils/time-format.util';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { formatTripTitle } from '../../trips/utils/trip-title.util';
import type { TripVideo } from '../interfaces/storage.interface';
import { useStorageServices } from '../storage.context';
import { describeDeletion } from '../utils/storage-text.util';
import { summarizeVideo } from '../utils/trip-video.util';

interface DeleteVideoSheetProps {
  video: TripVideo;
  onClose(): void;
}

/** "Delete video only". It is open while mounted, so its choices reset for each trip. */
export function DeleteVideoSheet({
  video: { trip, segments },
  onClose,
}: DeleteVideoSheetProps): ReactElement {
  const formatter = useUnitFormatter();
  const today = useToday();
  const { deleteTripVideo } = useStorageServices();
  const { protectedCount, uploadedCount } = summarizeVideo(segments);
  const canKeepProtected =
    protectedCount > 0 &&
    segments.some(
      ({ isProtected, localUri }) => !isProtected && localUri !== null,
    );
  const [keepsProtected, setKeepsProtected] = useState(canKeepProtected);
  const [keepsCloudCopy, setKeepsCloudCopy] = useState(true);
  const options = { keepsProtected, keepsCloudCopy };

  const deletion = useMutation({
    mutationFn: () => deleteTripVideo(trip.id, options),
    onSuccess() {
      onClose();
      showToast('Video deleted', 'success');
    },
    onError: useFailureHandler("Couldn't delete all of the video. Try again."),
  });

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title="Delete video only?"
      message={`${describeDeletion(segments, options, formatter)} The trip's route and score stay.`}
      confirmLabel="Delete video"
      isLoading={deletion.isPending}
      onClose={onClose}
      onConfirm={() => deletion.mutate()}
    >
      {protectedCount > 0 && !keepsProtected && (
        <Banner
          icon="lock-closed"
          message="This includes protected video. Export it first if you may need it as evidence."
        />
      )}
      <ListCard>
        <ListRow
          title={formatTripTitle(trip)}
          subtitle={`${formatRelativeDate(trip.startDate, today)}, ${formatClockTime(trip.startedAt, trip.utcOffsetMin)} · ${formatter.formatDistance(trip.distanceM)}`}
        />
        {canKeepProtected && (
          <ToggleRow
            icon="lock-closed-outline"
            label="Keep protected clips"
            value={keepsProtected}
            onChange={setKeepsProtected}
          />
        )}
        {uploadedCount > 0 && (
          <ToggleRow
            icon="cloud-done-outline"
            label="Keep the cloud copy"
            value={keepsCloudCopy}
            onChange={setKeepsCloudCopy}
          />
        )}
      </ListCard>
    </ConfirmSheet>
  );
}
