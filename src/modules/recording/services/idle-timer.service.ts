import { GPS_TIMEOUT_MS } from './track-recorder.service';

const VIDEO_TIMEOUT_MS = 15 * 60_000;
const TRIP_TIMEOUT_MS = 60 * 60_000;

type IdleState = 'active' | 'video_timeout' | 'trip_timeout';

interface IdleInput {
  nowMs: number;
  hasGpsSignal: boolean;
  lastMovementMs: number | null;
}

/** Counts the time for which GPS has shown the vehicle stationary since it last moved. */
interface IdleTimer {
  advanceTimer(input: IdleInput): IdleState;
  resetTimer(): void;
}

export function createIdleTimer(): IdleTimer {
  let stationaryMs = 0;
  let previous: IdleInput | null = null;

  return {
    advanceTimer(input) {
      if (input.lastMovementMs !== previous?.lastMovementMs) {
        stationaryMs = 0;
      } else if (input.hasGpsSignal && previous.hasGpsSignal) {
        // Without fixes nothing calls this in the background, so a long interval is lost GPS.
        const intervalMs = input.nowMs - previous.nowMs;
        stationaryMs += intervalMs <= GPS_TIMEOUT_MS ? intervalMs : 0;
      }
      previous = input;

      if (!input.hasGpsSignal || stationaryMs < VIDEO_TIMEOUT_MS) {
        return 'active';
      }
      return stationaryMs < TRIP_TIMEOUT_MS ? 'video_timeout' : 'trip_timeout';
    },
    resetTimer() {
      stationaryMs = 0;
    },
  };
}
