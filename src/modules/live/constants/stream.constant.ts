import type { FrameRequest } from '../../../core/interfaces/camera.interface';

export interface FrameProfile extends FrameRequest {
  framesPerSecond: number;
}

/** Ordered from the highest bit rate to the lowest. */
export const FRAME_PROFILES: readonly FrameProfile[] = [
  { longEdgePx: 640, quality: 50, framesPerSecond: 10 },
  { longEdgePx: 480, quality: 30, framesPerSecond: 10 },
  { longEdgePx: 320, quality: 30, framesPerSecond: 5 },
  { longEdgePx: 320, quality: 20, framesPerSecond: 2 },
];

/** The first profile measured 1,065 kbit/s on motorway footage. */
export const FULL_QUALITY_BYTES_PER_MINUTE = 8_000_000;

export const TELEMETRY_INTERVAL_MS = 2_000;
export const RESUME_TIMEOUT_MS = 30_000;
export const DEADLINE_CHECK_INTERVAL_MS = 250;
