import type { Adapters } from '../../../core/interfaces/adapters.interface';
import type { Fix } from '../../../core/interfaces/location.interface';
import { TRACKING_NOTIFICATION } from '../constants/notification.constant';

const RETRY_DELAY_MS = 5_000;

export interface LocationSupervisor {
  /** Starts tracking, and starts it again after a failure or once the permission is back. */
  superviseTracking(nowMs: number, hasPermission: boolean): void;
  /** No fix is delivered after this call. Never rejects. */
  stopTracking(): Promise<void>;
}

export function createLocationSupervisor(
  { clock, crashReporter, location }: Adapters,
  onFix: (fix: Fix) => void,
): LocationSupervisor {
  let nextStartMs = 0;
  let hasStarted = false;
  let isStopped = false;
  let lastOperation = Promise.resolve();

  async function restartTracking(): Promise<void> {
    if (hasStarted) {
      await location.stopTracking();
    }
    hasStarted = true;
    await location.startTracking({
      notification: TRACKING_NOTIFICATION,
      onFix(fix) {
        if (!isStopped) {
          onFix(fix);
        }
      },
    });
  }

  return {
    superviseTracking(nowMs, hasPermission) {
      if (!hasPermission) {
        nextStartMs = 0;
      } else if (nowMs >= nextStartMs && !isStopped) {
        nextStartMs = Infinity;
        lastOperation = lastOperation.then(restartTracking).catch(error => {
          crashReporter.reportError(error);
          nextStartMs = clock.getNowMs() + RETRY_DELAY_MS;
        });
      }
    },
    stopTracking() {
      isStopped = true;
      return lastOperation
        .then(() => location.stopTracking())
        .catch(crashReporter.reportError);
    },
  };
}
