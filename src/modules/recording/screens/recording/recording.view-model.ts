import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { useObservable } from '../../../../core/state/use-observable.hook';
import type { ScreenProps } from '../../../../navigation/types';
import { showToast } from '../../../../shared/components';
import type { RecordingState } from '../../interfaces/recording.interface';
import { useRecordingServices } from '../../recording.context';

interface RecordingViewModel {
  state: RecordingState;
  stopTrip(): void;
  saveClip(): void;
  openStorage(): void;
}

export function useRecordingViewModel(
  navigation: ScreenProps<'Recording'>['navigation'],
): RecordingViewModel {
  const { recorder } = useRecordingServices();
  const state = useObservable(recorder.state);

  // Leaving would unmount the preview, and Android's camera with it.
  usePreventRemove(
    state.phase === 'recording' || state.phase === 'finalising',
    () => {
      if (state.phase === 'recording') {
        showToast('Still recording. Tap Stop to end the trip.', 'info');
      }
    },
  );

  useEffect(() => {
    if (state.phase !== 'idle') {
      return;
    }
    if (state.finishedTripId === null) {
      navigation.goBack();
    } else {
      navigation.replace('TripDetail', { tripId: state.finishedTripId });
    }
  }, [state, navigation]);

  return {
    state,
    stopTrip: recorder.stopTrip,
    saveClip: recorder.saveClip,
    openStorage: () => navigation.replace('Storage'),
  };
}
