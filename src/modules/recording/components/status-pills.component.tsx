import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useObservable } from '../../../core/state/use-observable.hook';
import { OverlayPill } from '../../../shared/components';
import { SPACING } from '../../../shared/theme';
import type {
  ActiveTrip,
  GpsStatus,
  VideoStatus,
} from '../interfaces/recording.interface';

type PillProps = ComponentProps<typeof OverlayPill>;

const NO_VIDEO_PILL: PillProps = {
  label: 'No video',
  icon: 'videocam-off',
  iconColor: 'warning',
};
const PAUSED_PILL: PillProps = { label: 'Paused', icon: 'pause' };

const VIDEO_PILLS: Record<VideoStatus, PillProps> = {
  writing: {
    label: 'REC',
    icon: 'ellipse',
    iconColor: 'danger',
    iconSize: 11,
  },
  starting: { label: 'Starting', icon: 'ellipse-outline', iconSize: 11 },
  restarting: NO_VIDEO_PILL,
  camera_denied: NO_VIDEO_PILL,
  low_disk: NO_VIDEO_PILL,
  idle: PAUSED_PILL,
  background: PAUSED_PILL,
  stopped: { label: 'Stopped', icon: 'stop', iconSize: 12 },
};

const NO_GPS_PILL: PillProps = {
  label: 'No GPS',
  icon: 'navigate-outline',
  iconColor: 'warning',
};

const GPS_PILLS: Record<GpsStatus, PillProps> = {
  tracking: { label: 'GPS', icon: 'navigate', iconColor: 'success' },
  searching: { label: 'Locating', icon: 'navigate-outline' },
  lost: NO_GPS_PILL,
  denied: NO_GPS_PILL,
};

export function StatusPills({ trip }: { trip: ActiveTrip }): ReactElement {
  const { video, audio, gps } = useObservable(trip.status);
  const hasSound = audio === 'on';
  return (
    <View style={styles.row}>
      <OverlayPill {...VIDEO_PILLS[video]} style={styles.firstPill} />
      {video !== 'stopped' && <OverlayPill {...GPS_PILLS[gps]} />}
      {video === 'writing' && (
        <OverlayPill
          role="img"
          aria-label={`${trip.quality}, sound ${hasSound ? 'on' : 'off'}`}
          label={trip.quality}
          icon={hasSound ? 'mic-outline' : 'mic-off-outline'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.small,
  },
  firstPill: { marginRight: 'auto' },
});
