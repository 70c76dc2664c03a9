import type { Incident } from '../../../core/database/schema';
import {
  createObservable,
  type ReadonlyObservable,
} from '../../../core/state/observable';
import type { ScoredEvent } from '../../scoring';
import type { DriverAlert } from '../interfaces/recording.interface';
import type { RecordingDependencies } from '../interfaces/recording-dependencies.interface';

const ALERT_DURATION_MS = 4_000;
/** The scorer confirms an event from later fixes, so one can surface after a tunnel. */
const MAX_EVENT_AGE_MS = 10_000;

interface DriverAlerts {
  currentAlert: ReadonlyObservable<DriverAlert | null>;
  showEventAlert(event: ScoredEvent): void;
  showIncidentAlert(source: Incident['source'], hasVideo: boolean): void;
  clearExpiredAlert(nowMs: number): void;
}

export function createDriverAlerts({
  adapters: { alertSound, clock },
  preferences,
}: RecordingDependencies): DriverAlerts {
  const currentAlert = createObservable<DriverAlert | null>(null);
  let expiresAtMs = 0;

  function showAlert(alert: DriverAlert): void {
    expiresAtMs = clock.getNowMs() + ALERT_DURATION_MS;
    currentAlert.setValue(alert);
    if (preferences.getPreferences().isAlertSoundEnabled) {
      alertSound.playAlert();
    }
  }

  return {
    currentAlert,
    showEventAlert({ type, timestampMs, durationMs }) {
      const ageMs = clock.getNowMs() - (timestampMs + durationMs);
      // A collision also raises a harsh_brake, which must not replace the incident's alert.
      const isIncidentShown = currentAlert.getValue()?.kind === 'incident';
      if (ageMs <= MAX_EVENT_AGE_MS && !isIncidentShown) {
        showAlert({ kind: 'event', type });
      }
    },
    showIncidentAlert: (source, hasVideo) =>
      showAlert({ kind: 'incident', source, hasVideo }),
    clearExpiredAlert(nowMs) {
      if (nowMs >= expiresAtMs) {
        currentAlert.setValue(null);
      }
    },
  };
}
