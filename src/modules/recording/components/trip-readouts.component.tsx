import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useObservableSelector } from '../../../core/state/use-observable.hook';
import { AppText } from '../../../shared/components';
import { createThemedStyles, SPACING } from '../../../shared/theme';
import { formatElapsedTime } from '../../../shared/utils/time-format.util';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { useRecordingLayout } from '../hooks/use-recording-layout.hook';
import type { ActiveTrip } from '../interfaces/recording.interface';

/** The figures are already far larger than the largest system text. */
const MAX_FIGURE_FONT_SCALE = 1.1;

function Readout({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  const styles = useStyles();
  const { isLandscape, isCompact } = useRecordingLayout();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={!isLandscape && styles.centered}
    >
      <AppText
        variant="heading"
        maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
        style={!isCompact && styles.total}
      >
        {value}
      </AppText>
      <AppText variant="caption" color="onOverlayMuted">
        {label}
      </AppText>
    </View>
  );
}

/** The only part of the Recording screen that a fix re-renders. */
export function TripReadouts({ trip }: { trip: ActiveTrip }): ReactElement {
  const styles = useStyles();
  const formatter = useUnitFormatter();
  const { isLandscape, isCompact } = useRecordingLayout();
  const speed = useObservableSelector(
    trip.readouts,
    ({ speedKmh }) => formatter.getSpeedParts(speedKmh).value,
  );
  const elapsedTime = useObservableSelector(trip.readouts, ({ elapsedS }) =>
    formatElapsedTime(elapsedS),
  );
  const distance = useObservableSelector(trip.readouts, ({ distanceM }) =>
    formatter.formatDistance(distanceM),
  );

  return (
    <View style={isLandscape ? styles.card : styles.centered}>
      <View
        accessible
        role="group"
        aria-label={`Speed: ${speed} ${formatter.speedUnit}`}
        style={styles.speedLine}
      >
        <AppText
          variant="display"
          maxFontSizeMultiplier={1}
          style={isCompact ? styles.compactSpeed : styles.speed}
        >
          {speed}
        </AppText>
        <AppText variant="header" maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}>
          {formatter.speedUnit}
        </AppText>
      </View>
      <View style={styles.totals}>
        <Readout label="Time" value={elapsedTime} />
        <Readout label="Distance" value={distance} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 24,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 6,
    backgroundColor: colors.overlayPanel,
    borderRadius: 20,
  },
  centered: { alignItems: 'center' },
  speedLine: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  speed: { fontSize: 92, lineHeight: 100, letterSpacing: -2 },
  compactSpeed: { fontSize: 60, lineHeight: 68, letterSpacing: -1 },
  totals: { flexDirection: 'row', gap: 28 },
  total: { fontSize: 26 },
}));
