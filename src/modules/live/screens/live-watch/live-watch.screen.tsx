import type { ReactElement } from 'react';

import type { ScreenProps } from '../../../../navigation/types';
import {
  Banner,
  Button,
  EmptyState,
  Screen,
} from '../../../../shared/components';
import { DarkThemeProvider } from '../../../../shared/theme';
import { FullScreenStream } from '../../components/full-screen-stream.component';
import { StreamMap } from '../../components/stream-map.component';
import { StreamStats } from '../../components/stream-stats.component';
import { StreamVideo } from '../../components/stream-video.component';
import { styles } from './live-watch.style';
import { useLiveWatchViewModel } from './live-watch.view-model';

const FINAL_STATES = {
  ended: {
    icon: 'stop-circle-outline',
    tone: 'neutral',
    title: 'Stream ended',
    message:
      'The driver stopped sharing. If they go live again, it will play here.',
  },
  access_removed: {
    icon: 'lock-closed-outline',
    tone: 'danger',
    title: 'Access removed',
    message:
      'This driver no longer shares with you. To watch again, ask for a new invitation.',
  },
} as const;

function LiveWatchContent(props: ScreenProps<'LiveWatch'>): ReactElement {
  const {
    watch,
    title,
    subtitle,
    finalStatus,
    frameOrientation,
    canEnterFullScreen,
    isFullScreen,
    setIsFullScreen,
    isConnectionLost,
    retryConnection,
  } = useLiveWatchViewModel(props);
  const headerProps = { title, subtitle, hasBackButton: true };

  if (finalStatus) {
    return (
      <Screen {...headerProps} contentStyle={styles.centeredContent}>
        <EmptyState
          {...FINAL_STATES[finalStatus]}
          action={{
            label: 'Back to Live',
            onPress: () => props.navigation.popTo('Tabs', { screen: 'Live' }),
          }}
        />
      </Screen>
    );
  }
  if (isFullScreen) {
    return (
      <FullScreenStream watch={watch} onExit={() => setIsFullScreen(false)} />
    );
  }
  return (
    <Screen
      {...headerProps}
      actions={[
        {
          icon: 'expand-outline',
          label: 'Full screen',
          isDisabled: !canEnterFullScreen,
          onPress: () => setIsFullScreen(true),
        },
      ]}
      fullWidthContent={
        <StreamVideo
          watch={watch}
          style={
            frameOrientation === 'portrait'
              ? styles.portraitVideo
              : styles.landscapeVideo
          }
        />
      }
    >
      {isConnectionLost ? (
        <Banner
          tone="neutral"
          icon="information-circle-outline"
          message={
            retryConnection
              ? 'Check your connection, then try again.'
              : "The driver's phone is out of reach. If they go live again, it will play here."
          }
        />
      ) : (
        <StreamStats watch={watch} />
      )}
      {retryConnection && (
        <Button label="Try again" icon="refresh" onPress={retryConnection} />
      )}
      <StreamMap watch={watch} />
    </Screen>
  );
}

export function LiveWatchScreen(props: ScreenProps<'LiveWatch'>): ReactElement {
  return (
    <DarkThemeProvider>
      <LiveWatchContent {...props} />
    </DarkThemeProvider>
  );
}
