import {
  createObservable,
  type ReadonlyObservable,
} from '../../../core/state/observable';
import type { DriverAlert } from '../interfaces/recording.interface';
import type { RecordingDependencies } from '../interfaces/recording-dependencies.interface';

const ALERT_DURATION_MS = 4_000;

export interface DriverAlerts {
  currentAlert: ReadonlyObservable<DriverAlert | null>;
  showAlert(alert: DriverAlert): void;
  clearExpiredAlert(nowMs: number): void;
}

export function createDriverAlerts({
  adapters: { alertSound, clock },
  preferences,
}: RecordingDependencies): DriverAlerts {
  const currentAlert = createObservable<DriverAlert | null>(null);
  let expiresAtMs = 0;

  return {
    currentAlert,
    showAlert(alert) {
      // A collision also raises a harsh_brake, which must not replace the incident's alert.
      if (
        alert.kind === 'event' &&
        currentAlert.getValue()?.kind === 'incident'
      ) {
        return;
      }
      expiresAtMs = clock.getNowMs() + ALERT_DURATION_MS;
      currentAlert.setValue(alert);
      if (preferences.getPreferences().isAlertSoundEnabled) {
        alertSound.playAlert();
      }
    },
    clearExpiredAlert(nowMs) {
      if (nowMs >= expiresAtMs) {
        currentAlert.setValue(null);
      }
    },
  };
}
