import { once } from 'es-toolkit/function';

import type { Adapters } from '../../../core/interfaces/adapters.interface';
import type {
  Fix,
  TrackingOptions,
} from '../../../core/interfaces/location.interface';
import { createSerialQueue } from '../../../core/state/serial-queue';
import { TRACKING_NOTIFICATION } from '../constants/notification.constant';
import { waitWithTimeout } from '../utils/timeout.util';

const RETRY_DELAY_MS = 5_000;
const CALL_TIMEOUT_MS = 10_000;

interface LocationSupervisor {
  /** Starts tracking, and starts it again after a failure or once the permission is back. */
  superviseTracking(nowMs: number, hasPermission: boolean): void;
  requestRestart(): void;
  /** No fix is delivered after this call. Resolves in bounded time, and never rejects. */
  stopTracking(): Promise<void>;
}

export function createLocationSupervisor(
  { clock, crashReporter, location }: Adapters,
  onFix: (fix: Fix) => void,
): LocationSupervisor {
  const runSerially = createSerialQueue();
  const reportFirstError = once(crashReporter.reportError);
  let nextStartMs = 0;
  let isStopped = false;
  const options: TrackingOptions = {
    notification: TRACKING_NOTIFICATION,
    onFix(fix) {
      if (!isStopped) {
        onFix(fix);
      }
    },
  };

  function runCall(name: string, call: () => Promise<void>): Promise<void> {
    return runSerially(() =>
      waitWithTimeout(call(), { clock, timeoutMs: CALL_TIMEOUT_MS, name }),
    );
  }

  async function startTracking(): Promise<void> {
    if (!isStopped) {
      await location.startTracking(options);
    }
  }

  function requestRestart(): void {
    nextStartMs = 0;
  }

  return {
    superviseTracking(nowMs, hasPermission) {
      if (!hasPermission) {
        requestRestart();
      } else if (nowMs >= nextStartMs) {
        nextStartMs = Infinity;
        runCall('startTracking', startTracking).catch(error => {
          reportFirstError(error);
          nextStartMs = clock.getNowMs() + RETRY_DELAY_MS;
        });
      }
    },
    requestRestart,
    stopTracking() {
      isStopped = true;
      return runCall('stopTracking', () => location.stopTracking()).catch(
        crashReporter.reportError,
      );
    },
  };
}
