import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon, type IconName, Touchable } from '../components';
import { createThemedStyles, RADIUS, SIZE, SPACING } from '../theme';
import type { MapScale } from './map-scale.util';

const BUTTON_ZOOM_FACTOR = 2;

interface MapControlsProps {
  onZoom: (factor: number) => void;
  /** Absent while the map shows its default view. */
  onReset?: () => void;
}

export function MapControls({
  onZoom,
  onReset,
}: MapControlsProps): ReactElement {
  return (
    <View style={useStyles().controls}>
      {onReset && (
        <MapButton
          icon="locate-outline"
          label="Recentre map"
          onPress={onReset}
        />
      )}
      <MapButton
        icon="add"
        label="Zoom in"
        onPress={() => onZoom(BUTTON_ZOOM_FACTOR)}
      />
      <MapButton
        icon="remove"
        label="Zoom out"
        onPress={() => onZoom(1 / BUTTON_ZOOM_FACTOR)}
      />
    </View>
  );
}

interface MapButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function MapButton({ icon, label, onPress }: MapButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={styles.button}>
        <Icon name={icon} size={18} color="textSecondary" />
      </View>
    </Touchable>
  );
}

export function ScaleBar({ label, lengthPx }: MapScale): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Map scale ${label}`}
      style={styles.scale}
    >
      <AppText
        variant="label"
        maxFontSizeMultiplier={1.2}
        style={styles.scaleLabel}
      >
        {label}
      </AppText>
      <View style={[styles.scaleBar, { width: lengthPx }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { position: 'absolute', right: 4, bottom: 4 },
  target: { width: SIZE.touchTarget, height: SIZE.touchTarget, padding: 5 },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.toggleTrack,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
  scale: {
    position: 'absolute',
    bottom: SPACING.small,
    left: SPACING.gap,
    pointerEvents: 'none',
  },
  scaleLabel: { marginBottom: -3, marginLeft: 5, fontSize: 11, lineHeight: 14 },
  scaleBar: {
    height: 5,
    borderColor: colors.textMuted,
    borderWidth: 1.5,
    borderTopWidth: 0,
  },
}));
