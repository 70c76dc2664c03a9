import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import {
  Banner,
  Button,
  ConfirmSheet,
  showToast,
} from '../../../shared/components';
import { useFailureHandler } from '../../../shared/hooks/use-failure-handler.hook';
import type { TripDetail } from '../interfaces/trip.interface';
import { useTripServices } from '../trips.context';

function describeLoss(segmentCount: number): string {
  const contents =
    segmentCount === 0
      ? 'Its route, score and note'
      : `Its route, score, note and ${segmentCount} video ${segmentCount === 1 ? 'clip' : 'clips'}`;
  return `${contents} will be deleted for good, from this phone and from your account. The odometer stays as it is.`;
}

export function DeleteTripButton({
  detail: { trip, segments },
}: {
  detail: TripDetail;
}): ReactElement {
  const navigation = useNavigation();
  const { tripEditor } = useTripServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => tripEditor.deleteTrip(trip.id),
    onSuccess() {
      showToast('Trip deleted');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
    onError: useFailureHandler("Couldn't delete the trip. Try again."),
  });
  const remainingSegments = segments.filter(({ state }) => state !== 'deleted');
  const hasProtectedVideo = remainingSegments.some(
    segment => segment.protected || trip.protected,
  );

  return (
    <>
      <Button
        label="Delete"
        icon="trash-outline"
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete this trip?"
        message={describeLoss(remainingSegments.length)}
        confirmLabel="Delete trip"
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={deletion.mutate}
      >
        {hasProtectedVideo && (
          <Banner
            icon="lock-closed-outline"
            message="This trip has protected video. Export it first if you may need it."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
