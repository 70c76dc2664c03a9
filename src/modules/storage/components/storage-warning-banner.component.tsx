import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '../../../shared/components';
import { useStorageState } from '../hooks/use-storage-state.hook';
import type { StorageWarning } from '../interfaces/storage.interface';
import { selectStorageWarning } from '../utils/storage-usage.util';

const WARNING_BANNERS: Record<StorageWarning, ComponentProps<typeof Banner>> = {
  disk_full: {
    tone: 'danger',
    icon: 'videocam-off-outline',
    message:
      'Your phone has under 300 MB free, so trips record without video. Free some space to film again.',
  },
  disk_nearly_full: {
    icon: 'phone-portrait-outline',
    message:
      'Your phone has room for under 30 minutes of video. Free some space before you drive.',
  },
  protected_over_limit: {
    icon: 'lock-closed-outline',
    message:
      'Protected video alone is over your limit. Recording continues. Unprotect or delete some, or raise the limit.',
  },
  protected_near_limit: {
    icon: 'lock-closed-outline',
    message:
      'Protected video leaves room for under 30 minutes of new video. Unprotect or delete some, or raise the limit.',
  },
  over_limit: {
    icon: 'film-outline',
    message:
      "You're over your video limit and auto-delete is off. Recording continues until your phone is full.",
  },
};

interface StorageWarningBannerProps {
  onPress?: () => void;
}

export function StorageWarningBanner({
  onPress,
}: StorageWarningBannerProps): ReactElement | null {
  const state = useStorageState();
  const warning = state && selectStorageWarning(state);
  return warning && <Banner {...WARNING_BANNERS[warning]} onPress={onPress} />;
}
