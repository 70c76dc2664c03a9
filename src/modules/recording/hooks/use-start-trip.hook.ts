import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useObservableSelector } from '../../../core/state/use-observable.hook';
import { useFailureHandler } from '../../../shared/hooks/use-failure-handler.hook';
import { useActiveVehicle } from '../../vehicles/hooks/use-active-vehicle.hook';
import type { RecordingState } from '../interfaces/recording.interface';
import { useRecordingServices } from '../recording.context';

interface TripStarter {
  phase: RecordingState['phase'];
  isDisabled: boolean;
  isLocationDenied: boolean;
  /** Starts a trip, or returns to the one that is not finished. */
  openRecording(): void;
  dismissLocationDenial(): void;
}

export function useStartTrip(): TripStarter {
  const navigation = useNavigation();
  const { recorder } = useRecordingServices();
  const vehicle = useActiveVehicle();
  const phase = useObservableSelector(recorder.state, state => state.phase);
  const start = useMutation({
    mutationFn: recorder.startTrip,
    onError: useFailureHandler(
      "Couldn't start recording. Check that your phone has free space, and try again.",
    ),
  });

  // This also restores the screen when Android recreates the activity during a trip.
  useEffect(() => {
    if (phase === 'recording') {
      navigation.navigate('Recording');
    }
  }, [phase, navigation]);

  return {
    phase,
    isDisabled: phase === 'idle' && vehicle === null,
    isLocationDenied: start.data === 'location_denied',
    openRecording() {
      if (phase === 'idle' && vehicle) {
        start.mutate(vehicle);
      } else if (phase === 'recording' || phase === 'unsaved') {
        navigation.navigate('Recording');
      }
    },
    dismissLocationDenial: start.reset,
  };
}
