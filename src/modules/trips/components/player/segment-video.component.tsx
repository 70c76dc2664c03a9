import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAdapters } from '../../../../core/adapters.context';
import { useObservable } from '../../../../core/state/use-observable.hook';
import { AppText, Icon, type IconName } from '../../../../shared/components';
import { SIZE, SPACING, useTheme } from '../../../../shared/theme';
import type { Playback } from '../../services/playback.service';
import type { NoVideoReason } from '../../services/segment-loader.service';

const NOTICES: Record<
  NoVideoReason,
  { icon: IconName; title: string; message: string }
> = {
  gap: {
    icon: 'videocam-off-outline',
    title: 'No video here',
    message: "The camera wasn't recording at this time.",
  },
  deleted: {
    icon: 'trash-outline',
    title: 'This clip was deleted',
    message: 'The route and speeds are still here.',
  },
  other_phone: {
    icon: 'phone-portrait-outline',
    title: 'This clip is on another phone',
    message: 'Switch on backup on that phone to watch it here.',
  },
  offline: {
    icon: 'cloud-offline-outline',
    title: 'This clip is in your backup',
    message: 'Connect to the internet, then tap play.',
  },
  backup_unreachable: {
    icon: 'cloud-offline-outline',
    title: "Couldn't load your backup",
    message: 'Check your connection, then tap play.',
  },
  damaged: {
    icon: 'alert-circle-outline',
    title: "This clip won't play",
    message: 'The file is damaged, but you can still export it.',
  },
};

/** Fills its parent with the video at the playhead, or with the reason why there is none. */
export function SegmentVideo({
  playback,
}: {
  playback: Playback;
}): ReactElement {
  const { VideoPlayer } = useAdapters().views;
  const { colors } = useTheme();
  const video = useObservable(playback.video);
  const isPlaying = useObservable(playback.isPlaying);
  const isFileLoaded = useObservable(playback.isFileLoaded);

  if (video.status === 'unavailable') {
    const { icon, title, message } = NOTICES[video.reason];
    return (
      <View style={[StyleSheet.absoluteFill, styles.notice]}>
        <Icon name={icon} size={24} color="onOverlayMuted" />
        <AppText
          variant="title"
          color="onOverlay"
          align="center"
          maxFontSizeMultiplier={1.15}
        >
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="onOverlayMuted"
          align="center"
          maxFontSizeMultiplier={1.15}
        >
          {message}
        </AppText>
      </View>
    );
  }

  const isDownloading =
    video.status === 'authorizing' || ('url' in video.source && !isFileLoaded);
  return (
    <>
      {video.status === 'ready' && (
        <VideoPlayer
          {...playback.playerProps}
          source={video.source}
          isPaused={!isPlaying}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isDownloading && (
        <ActivityIndicator
          aria-label="Loading clip"
          color={colors.onOverlay}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.gap,
    paddingBottom: SIZE.touchTarget,
  },
});
