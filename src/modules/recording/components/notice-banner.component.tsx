import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useObservable } from '../../../core/state/use-observable.hook';
import { AppText, Icon, Touchable } from '../../../shared/components';
import {
  createThemedStyles,
  RADIUS,
  SIZE,
  SPACING,
} from '../../../shared/theme';
import { usePermissions } from '../../permissions/hooks/use-permissions.hook';
import { useStorageState } from '../../storage/hooks/use-storage-state.hook';
import { selectStorageWarning } from '../../storage/utils/storage-usage.util';
import { NOTICE_PRESENTATION } from '../constants/recording-notice.constant';
import type { ActiveTrip } from '../interfaces/recording.interface';
import { selectRecordingNotice } from '../utils/recording-notice.util';

interface NoticeBannerProps {
  trip: ActiveTrip;
  isUnsaved: boolean;
  onOpenStorage(): void;
}

/** Says what is not working. It goes away when its cause does, and never needs a tap. */
export function NoticeBanner({
  trip,
  isUnsaved,
  onOpenStorage,
}: NoticeBannerProps): ReactElement | null {
  const styles = useStyles();
  const { openSettings } = usePermissions();
  const status = useObservable(trip.status);
  const storageState = useStorageState();
  const storageWarning = storageState && selectStorageWarning(storageState);
  const notice = isUnsaved
    ? 'unsaved'
    : selectRecordingNotice(status, storageWarning);
  if (notice === null) {
    return null;
  }

  const { icon, tone, title, message, action } = NOTICE_PRESENTATION[notice];
  const actions = {
    settings: { label: 'Settings', onPress: openSettings },
    storage: { label: 'Storage', onPress: onOpenStorage },
  };
  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      <View accessible style={styles.content}>
        <Icon name={icon} size={22} color={tone} />
        <View style={styles.texts}>
          <AppText variant="title" color="onOverlay">
            {title}
          </AppText>
          <AppText variant="caption" color="onOverlayMuted">
            {message}
          </AppText>
        </View>
      </View>
      {action && (
        <Touchable onPress={actions[action].onPress} style={styles.action}>
          <AppText variant="label" color="onOverlay">
            {actions[action].label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 440,
    minHeight: SIZE.drivingTouchTarget,
    overflow: 'hidden',
    backgroundColor: colors.overlayPanel,
    borderRadius: RADIUS.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: 14,
    paddingVertical: SPACING.small,
  },
  texts: { flex: 1, gap: 1 },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZE.drivingTouchTarget,
    paddingHorizontal: SPACING.gap,
    backgroundColor: colors.overlayControl,
  },
}));
