import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ScreenProps } from '../../../../navigation/types';
import { DarkThemeProvider } from '../../../../shared/theme';
import { BroadcastStatus } from '../../../live/components/broadcast-status.component';
import { CameraView } from '../../components/camera-view.component';
import { ControlButton } from '../../components/control-button.component';
import { DriverAlertPill } from '../../components/driver-alert-pill.component';
import { GoLiveButton } from '../../components/go-live-button.component';
import { NoticeBanner } from '../../components/notice-banner.component';
import { StatusPills } from '../../components/status-pills.component';
import { TripReadouts } from '../../components/trip-readouts.component';
import { useRecordingLayout } from '../../hooks/use-recording-layout.hook';
import { getInsetStyles, useStyles } from './recording.style';
import { useRecordingViewModel } from './recording.view-model';

const STOP_LABELS = {
  recording: 'Stop',
  finalising: 'Saving…',
  unsaved: 'Save trip',
};

export function RecordingScreen(props: ScreenProps<'Recording'>): ReactElement {
  return (
    <DarkThemeProvider>
      <RecordingContent {...props} />
    </DarkThemeProvider>
  );
}

function RecordingContent({
  navigation,
}: ScreenProps<'Recording'>): ReactElement {
  const styles = useStyles();
  const { isLandscape } = useRecordingLayout();
  const insetStyles = getInsetStyles(useSafeAreaInsets(), isLandscape);
  const { state, stopTrip, saveClip, openStorage } =
    useRecordingViewModel(navigation);
  if (!('trip' in state)) {
    return <View style={styles.screen} />;
  }

  const { phase, trip } = state;
  return (
    <View style={[styles.screen, isLandscape && styles.landscapeScreen]}>
      <CameraView trip={trip} />
      <View style={[styles.overlay, insetStyles.overlay]}>
        <View style={styles.messages}>
          <StatusPills trip={trip} />
          <NoticeBanner
            trip={trip}
            isUnsaved={phase === 'unsaved'}
            onOpenStorage={openStorage}
          />
          {phase === 'recording' && <DriverAlertPill trip={trip} />}
          <BroadcastStatus />
        </View>
        {isLandscape && <TripReadouts trip={trip} />}
      </View>
      <View
        style={[
          isLandscape ? styles.landscapePanel : styles.portraitPanel,
          insetStyles.panel,
        ]}
      >
        {!isLandscape && <TripReadouts trip={trip} />}
        <View
          style={
            isLandscape ? styles.landscapeControls : styles.portraitControls
          }
        >
          <ControlButton
            label="Save clip"
            icon="lock-closed-outline"
            isDisabled={phase !== 'recording'}
            onPress={saveClip}
          />
          <ControlButton
            label={STOP_LABELS[phase]}
            icon={phase === 'unsaved' ? 'refresh' : 'stop'}
            variant="main"
            isLoading={phase === 'finalising'}
            onPress={stopTrip}
          />
          <GoLiveButton trip={trip} isDisabled={phase !== 'recording'} />
        </View>
      </View>
    </View>
  );
}
