import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { createThemedStyles, RADIUS } from '../../theme';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 2;
const THUMB_SIZE = 26;
const THUMB_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: 150,
} as const;

/** The drawing of a switch. The enclosing row is the control. */
export function ToggleIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const translateX = isOn ? TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING : 0;
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View
        style={[
          styles.thumb,
          THUMB_TRANSITION,
          { transform: [{ translateX }] },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    backgroundColor: colors.toggleTrack,
    borderRadius: RADIUS.pill,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    backgroundColor: colors.toggleThumb,
    borderRadius: RADIUS.pill,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
