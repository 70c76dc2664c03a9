import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../../core/adapters.context';
import { useObservableSelector } from '../../../core/state/use-observable.hook';
import { createThemedStyles } from '../../../shared/theme';
import type {
  ActiveTrip,
  VideoStatus,
} from '../interfaces/recording.interface';

const UNCOVERED_STATUSES: VideoStatus[] = ['starting', 'writing', 'stopped'];

/**
 * The preview stays mounted, because Android delivers no frames without it. During a pause or a
 * fault it is covered, so that its last frame does not look like a running recording.
 */
export function CameraView({ trip }: { trip: ActiveTrip }): ReactElement {
  const styles = useStyles();
  const { CameraPreview } = useAdapters().views;
  const isCovered = useObservableSelector(
    trip.status,
    ({ video }) => !UNCOVERED_STATUSES.includes(video),
  );
  return (
    <>
      <CameraPreview style={StyleSheet.absoluteFill} />
      {isCovered && <View style={[StyleSheet.absoluteFill, styles.cover]} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { backgroundColor: colors.border },
}));
