import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../../shared/components';
import { useSyncStatus } from '../hooks/use-sync-status.hook';
import { describeSyncStatus } from '../utils/sync-description.util';

/** Renders nothing while sync is working normally. */
export function SyncBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { data: status } = useSyncStatus();
  const description = status && describeSyncStatus(status);
  if (!description?.bannerMessage) {
    return null;
  }
  return (
    <Banner
      message={description.bannerMessage}
      icon={description.icon}
      tone={description.tone}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
