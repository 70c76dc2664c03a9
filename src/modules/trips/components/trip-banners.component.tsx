import type { ReactElement } from 'react';

import { useAdapters } from '../../../core/adapters.context';
import type { Trip } from '../../../core/database/schema';
import { useObservable } from '../../../core/state/use-observable.hook';
import { Banner } from '../../../shared/components';
import { usePermissions } from '../../permissions/hooks/use-permissions.hook';
import type { TripReview } from '../hooks/use-trip-review.hook';

type MissingVideoReason = NonNullable<Trip['missingVideoReason']>;

const MISSING_VIDEO_CAUSES: Record<MissingVideoReason, string> = {
  camera_denied: 'camera access was off',
  camera_failed: "the camera wasn't available",
  low_disk: 'the phone was nearly full',
};

/** Explains whatever the trip lacks. */
export function TripBanners({ review }: { review: TripReview }): ReactElement {
  const { trip, timeline, overview, hasTrackError, reloadTrack } = review;
  return (
    <>
      {hasTrackError && <TrackErrorBanner onRetry={reloadTrack} />}
      {trip.state === 'interrupted' && (
        <Banner
          icon="flash-off-outline"
          message="This trip was interrupted. It was saved up to the moment recording stopped."
        />
      )}
      {trip.missingVideoReason && (
        <MissingVideoBanner
          reason={trip.missingVideoReason}
          hasSomeVideo={timeline.segments.length > 0}
        />
      )}
      {overview?.route.length === 0 && (
        <Banner
          icon="navigate-outline"
          message="This trip has no route or speeds because there was no GPS signal."
        />
      )}
    </>
  );
}

function TrackErrorBanner({ onRetry }: { onRetry: () => void }): ReactElement {
  const connectionType = useObservable(useAdapters().network.connectionType);
  return connectionType === 'offline' ? (
    <Banner
      icon="cloud-offline-outline"
      message="You're offline. The full route and speeds will download when you're back online."
    />
  ) : (
    <Banner
      message="Couldn't load the full route and speeds."
      actionLabel="Try again"
      onPress={onRetry}
    />
  );
}

interface MissingVideoBannerProps {
  reason: MissingVideoReason;
  hasSomeVideo: boolean;
}

function MissingVideoBanner({
  reason,
  hasSomeVideo,
}: MissingVideoBannerProps): ReactElement {
  const { statuses, openSettings } = usePermissions();
  const isStillDenied =
    reason === 'camera_denied' && statuses?.camera !== 'granted';
  return (
    <Banner
      icon="videocam-off-outline"
      message={`${hasSomeVideo ? 'Part of this' : 'This'} trip has no video because ${MISSING_VIDEO_CAUSES[reason]}.`}
      {...(isStillDenied && {
        actionLabel: 'Open settings',
        onPress: openSettings,
      })}
    />
  );
}
