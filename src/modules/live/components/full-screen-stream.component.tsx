import type { ReactElement } from 'react';
import { StatusBar, useWindowDimensions, View } from 'react-native';
import {
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { useObservableSelector } from '../../../core/state/use-observable.hook';
import { IconButton, OverlayPill } from '../../../shared/components';
import { createThemedStyles, SPACING } from '../../../shared/theme';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import type { WatchService } from '../interfaces/watch.interface';
import { StreamVideo } from './stream-video.component';

interface FullScreenStreamProps {
  watch: WatchService;
  onExit(): void;
}

export function FullScreenStream({
  watch,
  onExit,
}: FullScreenStreamProps): ReactElement {
  const styles = useStyles();
  const speedKmh = useObservableSelector(watch.state, state => state.speedKmh);
  const { formatSpeed } = useUnitFormatter();
  const { top, bottom } = useSafeAreaInsets();
  // Keeps the controls on the picture in a window wider than 16:9.
  const maxWidth = ((useWindowDimensions().height - top - bottom) * 16) / 9;
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar hidden />
      <View style={[styles.content, { maxWidth }]}>
        <StreamVideo watch={watch} style={styles.content} />
        {speedKmh !== null && (
          <OverlayPill
            icon="speedometer-outline"
            label={formatSpeed(speedKmh)}
            style={styles.speedPill}
          />
        )}
        <IconButton
          icon="contract-outline"
          label="Exit full screen"
          isOverlay
          onPress={onExit}
          style={styles.exitButton}
        />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.videoBackground },
  content: { flex: 1, alignSelf: 'center', width: '100%' },
  speedPill: { position: 'absolute', bottom: SPACING.gap, left: SPACING.gap },
  exitButton: { position: 'absolute', top: 6, right: SPACING.gap },
}));
