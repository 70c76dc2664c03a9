import { memo, type ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { useAdapters } from '../../../core/adapters.context';
import {
  useObservable,
  useObservableSelector,
} from '../../../core/state/use-observable.hook';
import { AppText, IconDisc, OverlayPill } from '../../../shared/components';
import { createThemedStyles, SPACING, useTheme } from '../../../shared/theme';
import type { WatchService } from '../interfaces/watch.interface';
import {
  describeWatchState,
  type WatchNotice,
} from '../utils/watch-description.util';

/** The only component that renders for each frame. */
function CurrentFrame({ watch }: { watch: WatchService }): ReactElement | null {
  const { LiveFrame } = useAdapters().views;
  const frame = useObservable(watch.frame);
  return frame && <LiveFrame frame={frame} style={StyleSheet.absoluteFill} />;
}

const MemoizedCurrentFrame = memo(CurrentFrame);

function Notice({ icon, tone, title, message }: WatchNotice): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.notice]}>
      {icon ? (
        <IconDisc icon={icon} tone={tone} size={48} />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={colors[tone]} />
      )}
      <AppText
        role="status"
        aria-live="polite"
        variant="header"
        color="onOverlay"
        align="center"
        style={styles.noticeTitle}
      >
        {title}
      </AppText>
      <AppText variant="bodySmall" color="onOverlayMuted" align="center">
        {message}
      </AppText>
    </View>
  );
}

interface StreamVideoProps {
  watch: WatchService;
  style: StyleProp<ViewStyle>;
}

export function StreamVideo({ watch, style }: StreamVideoProps): ReactElement {
  const styles = useStyles();
  const state = useObservable(watch.state);
  const hasFrame = useObservableSelector(watch.frame, Boolean);
  const notice = describeWatchState(state, hasFrame);
  return (
    <View style={[styles.video, style]}>
      {hasFrame && (
        <View
          accessible
          role="img"
          aria-label={notice ? 'Last picture received' : 'Live video'}
          style={StyleSheet.absoluteFill}
        >
          <MemoizedCurrentFrame watch={watch} />
        </View>
      )}
      {notice && <Notice {...notice} />}
      {state.status === 'live' && (
        <OverlayPill
          label="LIVE"
          backgroundColor="recording"
          style={styles.livePill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  video: { backgroundColor: colors.videoBackground },
  livePill: { position: 'absolute', top: SPACING.gap, left: SPACING.gap },
  notice: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.gutter,
    backgroundColor: colors.overlay,
  },
  noticeTitle: { marginTop: SPACING.small },
}));
