import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useObservable } from '../../../../core/state/use-observable.hook';
import { useAuthServices } from '../../../auth/auth.context';
import { useUnitFormatter } from '../../../preferences/hooks/use-unit-formatter.hook';
import { useStorageUsage } from '../../../storage/hooks/use-storage-usage.hook';

interface DeleteAccountViewModel {
  /** Null when this phone holds no protected video. */
  protectedVideoSize: string | null;
  isRecording: boolean;
  isConfirming: boolean;
  setIsConfirming(isConfirming: boolean): void;
  openHistory(filter: { isProtected: boolean }): void;
}

export function useDeleteAccountViewModel(): DeleteAccountViewModel {
  const navigation = useNavigation();
  const formatter = useUnitFormatter();
  const { protectedBytes } = useStorageUsage();
  const isRecording = useObservable(useAuthServices().session.isSignOutLocked);
  const [isConfirming, setIsConfirming] = useState(false);

  return {
    protectedVideoSize:
      protectedBytes > 0 ? formatter.formatBytes(protectedBytes) : null,
    isRecording,
    isConfirming,
    setIsConfirming,
    openHistory: params =>
      navigation.navigate('Tabs', { screen: 'History', params }, { pop: true }),
  };
}
