import { isEqual } from 'es-toolkit/predicate';

import type { Fix } from '../../../core/interfaces/location.interface';
import { createObservable } from '../../../core/state/observable';
import type {
  ActiveTrip,
  TripReadouts,
  TripStatus,
  VideoPauseReason,
} from '../interfaces/recording.interface';
import type { TripContext } from '../interfaces/trip-context.interface';
import type { DeviceMonitor } from './device-monitor.service';
import { createDriverAlerts } from './driver-alerts.service';
import { createIdleTimer } from './idle-timer.service';
import {
  createIncidentRecorder,
  type IncidentTrigger,
} from './incident-recorder.service';
import { createLocationSupervisor } from './location-supervisor.service';
import { createSegmentStore } from './segment-store.service';
import { createStatusNotifier } from './status-notifier.service';
import type { TrackAnalysis } from './track-analyzer.service';
import { createTrackRecorder } from './track-recorder.service';
import { createVideoSupervisor } from './video-supervisor.service';

const TICK_INTERVAL_MS = 500;
const MIN_FOCUS_LOCK_SPEED_KMH = 20;

interface SessionOptions {
  deviceMonitor: DeviceMonitor;
  onIdleTimeout(): void;
}

/** The sensors and the camera of one trip, from Record to Stop. */
interface TripSession extends Pick<
  ActiveTrip,
  'status' | 'readouts' | 'alert'
> {
  saveClip(): void;
  /** Releases every device, and resolves once the last writes are queued. Call it once. */
  stopSession(): Promise<TrackAnalysis>;
}

export function startTripSession(
  context: TripContext,
  { deviceMonitor, onIdleTimeout }: SessionOptions,
): TripSession {
  const { adapters, live, trip, writeQueue } = context;
  const { appLifecycle, clock, device, motion } = adapters;
  const status = createObservable<TripStatus>({
    video: 'starting',
    audio: 'off',
    gps: 'searching',
    isWriteFailing: false,
  });
  const readouts = createObservable<TripReadouts>({
    speedKmh: null,
    distanceM: 0,
    elapsedS: 0,
  });
  let isStopped = false;

  const alerts = createDriverAlerts(context);
  const idleTimer = createIdleTimer();
  const incidents = createIncidentRecorder(context);
  const location = createLocationSupervisor(adapters, handleFix);
  const track = createTrackRecorder(context, {
    onEvent: alerts.showEventAlert,
    onImpact: impact => handleIncident({ ...impact, source: 'impact' }),
  });
  const video = createVideoSupervisor(context, {
    segments: createSegmentStore(context),
    onChange: superviseTrip,
  });

  function handleFix(fix: Fix): void {
    track.addFix(fix);
    const { currentSpeedKmh: speedKmh, lastPoint } = track.getTotals();
    if (lastPoint) {
      const { lat, lng } = lastPoint;
      live.broadcast.updateTelemetry({ speedKmh, lat, lng });
    }
    superviseTrip();
  }

  function handleIncident(trigger: IncidentTrigger): void {
    const hasPosition = track.getGpsStatus(clock.getNowMs()) === 'tracking';
    incidents.recordIncident(
      trigger,
      hasPosition ? track.getTotals().lastPoint : null,
    );
    alerts.showIncidentAlert(
      trigger.source,
      status.getValue().video === 'writing',
    );
    // What follows an incident in a parked vehicle must be filmed too.
    idleTimer.resetTimer();
  }

  function selectPauseReason(isIdle: boolean): VideoPauseReason | null {
    const { hasCameraPermission, isDiskFull } = deviceMonitor.getConditions();
    if (!hasCameraPermission) {
      return 'camera_denied';
    }
    if (isDiskFull) {
      return 'low_disk';
    }
    if (!appLifecycle.isForeground.getValue()) {
      return 'background';
    }
    return isIdle ? 'idle' : null;
  }

  /** Checks every deadline. Fixes call it too, because Android stops timers in the background. */
  function superviseTrip(): void {
    if (isStopped) {
      return;
    }
    const nowMs = clock.getNowMs();
    const { currentSpeedKmh, distanceM, lastMovementMs } = track.getTotals();
    const { hasLocationPermission, hasMicrophonePermission } =
      deviceMonitor.getConditions();
    const gps = hasLocationPermission ? track.getGpsStatus(nowMs) : 'denied';
    const hasGpsSignal = gps === 'tracking';
    const speedKmh = hasGpsSignal ? currentSpeedKmh : null;

    const idleState = idleTimer.advanceTimer({
      nowMs,
      hasGpsSignal,
      lastMovementMs,
    });
    if (idleState === 'trip_timeout') {
      onIdleTimeout();
      return;
    }

    if (deviceMonitor.isRefreshDue(nowMs)) {
      deviceMonitor.refreshConditions().then(superviseTrip);
    }
    if (incidents.consumeDueRotation(nowMs)) {
      video.rotateSegment();
    }
    location.superviseTracking(nowMs, hasLocationPermission);
    alerts.clearExpiredAlert(nowMs);
    writeQueue.flush();

    const nextStatus: TripStatus = {
      ...video.superviseVideo({
        nowMs,
        pauseReason: selectPauseReason(idleState === 'video_timeout'),
        hasMicrophonePermission,
        isMoving: (speedKmh ?? 0) >= MIN_FOCUS_LOCK_SPEED_KMH,
      }),
      gps,
      isWriteFailing: writeQueue.isFailing(),
    };
    if (!isEqual(nextStatus, status.getValue())) {
      status.setValue(nextStatus);
    }
    const elapsedS = Math.max(0, Math.floor((nowMs - trip.startedAt) / 1_000));
    readouts.setValue({ speedKmh, distanceM, elapsedS });
  }

  function handleAppStateChange(isForeground: boolean): void {
    // Android drops the location listener and the keep-awake flag when it destroys the activity.
    if (isForeground) {
      location.requestRestart();
      device.setKeepAwake(true);
    }
    superviseTrip();
    deviceMonitor.refreshConditions().then(superviseTrip);
  }

  const subscriptions = [
    status.subscribe(createStatusNotifier(adapters)),
    clock.startInterval(superviseTrip, TICK_INTERVAL_MS),
    appLifecycle.isForeground.subscribe(handleAppStateChange),
    motion.startSampling(track.addMotionSamples),
  ];
  device.setKeepAwake(true);
  superviseTrip();

  return {
    status,
    readouts,
    alert: alerts.currentAlert,
    saveClip: () =>
      handleIncident({
        source: 'manual',
        timestampMs: clock.getNowMs(),
        peakG: null,
      }),
    async stopSession() {
      isStopped = true;
      status.setValue({ ...status.getValue(), video: 'stopped' });
      subscriptions.forEach(unsubscribe => unsubscribe());
      live.broadcast.stopBroadcast();
      const analysis = track.finishTrack();
      await Promise.all([video.stopVideo(), location.stopTracking()]);
      device.setKeepAwake(false);
      return analysis;
    },
  };
}
